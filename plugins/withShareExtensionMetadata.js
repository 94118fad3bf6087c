const fs = require("node:fs");
const path = require("node:path");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "expo-sharing-extension";
const PRIVACY_MANIFEST_NAME = "PrivacyInfo.xcprivacy";

function setDisplayName(project, target, displayName) {
  const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList,
  );
  for (const [, { buildSettings }] of configurations) {
    buildSettings.INFOPLIST_KEY_CFBundleDisplayName = `"${displayName}"`;
  }
}

function addPrivacyManifest(project, targetUuid, target) {
  // The xcode package finds a build phase by its comment, and expo-sharing gives this phase another one.
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  const phase = target.buildPhases.find(({ value }) => value in resourcePhases);
  phase.comment = "Resources";
  resourcePhases[`${phase.value}_comment`] = "Resources";

  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    targetUuid,
    groupName: TARGET_NAME,
    filepath: PRIVACY_MANIFEST_NAME,
    isBuildFile: true,
  });
}

/**
 * Gives expo-sharing's extension the app's name, and the privacy manifest that App Store Connect expects
 * of each binary. Mods run in reverse order, so app.json must list this plugin before expo-sharing.
 */
module.exports = function withShareExtensionMetadata(config) {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(
      project,
      TARGET_NAME,
    );

    fs.copyFileSync(
      path.join(__dirname, "ShareExtensionPrivacyInfo.xcprivacy"),
      path.join(
        projectConfig.modRequest.platformProjectRoot,
        TARGET_NAME,
        PRIVACY_MANIFEST_NAME,
      ),
    );
    addPrivacyManifest(project, targetUuid, target);
    setDisplayName(project, target, config.name);
    return projectConfig;
  });
};
