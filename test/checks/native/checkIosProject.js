const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { describe, it } = require("node:test");
const { default: plist } = require("@expo/plist");
const { IOSConfig } = require("expo/config-plugins");

const APP_TARGET = "Matboard";
const EXTENSION_TARGET = "expo-sharing-extension";

function listRequiredReasonApis(privacyManifest) {
  return privacyManifest.NSPrivacyAccessedAPITypes.map((entry) =>
    entry.NSPrivacyAccessedAPIType.replace("NSPrivacyAccessedAPICategory", ""),
  ).sort();
}

function listResourceNames(project, targetName) {
  const [, target] = IOSConfig.Target.findNativeTargetByName(
    project,
    targetName,
  );
  const resourcePhases = project.hash.project.objects.PBXResourcesBuildPhase;
  return target.buildPhases
    .flatMap(({ value }) => resourcePhases[value]?.files ?? [])
    .map(({ comment }) => comment.replace(" in Resources", ""));
}

function checkIosProject(projectDirectory) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);

  function readPlist(targetName, fileName) {
    const text = fs.readFileSync(
      path.join(projectDirectory, "ios", targetName, fileName),
      "utf8",
    );
    // The parser's objects have no prototype, which strict equality would report.
    return structuredClone(plist.parse(text));
  }

  describe("the iOS app", () => {
    const info = readPlist(APP_TARGET, "Info.plist");
    const usageKeys = Object.keys(info).filter((key) =>
      key.endsWith("UsageDescription"),
    );

    it("declares only the photo library permissions", () => {
      assert.deepEqual(usageKeys, [
        "NSPhotoLibraryAddUsageDescription",
        "NSPhotoLibraryUsageDescription",
      ]);
    });

    it("has its own text for each permission", () => {
      for (const key of usageKeys) assert.match(info[key], /^Matboard /);
    });

    it("adopts the scene life cycle, which the iOS 27 SDK requires at launch", () => {
      const [sceneConfiguration] =
        info.UIApplicationSceneManifest.UISceneConfigurations
          .UIWindowSceneSessionRoleApplication;
      assert.equal(
        sceneConfiguration.UISceneDelegateClassName,
        "EXExpoAppSceneDelegate",
      );
    });

    it("runs on iPad in every orientation and in split view", () => {
      assert.equal(info["UISupportedInterfaceOrientations~ipad"]?.length, 4);
      assert.equal(info.UIRequiresFullScreen, false);
    });

    it("declares no tracking and no collected data", () => {
      const privacyManifest = readPlist(APP_TARGET, "PrivacyInfo.xcprivacy");
      assert.equal(privacyManifest.NSPrivacyTracking, false);
      assert.deepEqual(privacyManifest.NSPrivacyCollectedDataTypes, []);
    });

    it("declares the required-reason APIs that its libraries use", () => {
      assert.deepEqual(
        listRequiredReasonApis(readPlist(APP_TARGET, "PrivacyInfo.xcprivacy")),
        ["DiskSpace", "FileTimestamp", "SystemBootTime", "UserDefaults"],
      );
    });
  });

  describe("the iOS share extension", () => {
    const appInfo = readPlist(APP_TARGET, "Info.plist");
    const info = readPlist(EXTENSION_TARGET, "Info.plist");

    it("accepts up to 50 images and nothing else", () => {
      assert.deepEqual(
        info.NSExtension.NSExtensionAttributes.NSExtensionActivationRule,
        {
          NSExtensionActivationSupportsImageWithMaxCount: 50,
        },
      );
    });

    it("opens a URL scheme that the app registers", () => {
      assert.equal(info.MainTargetUrlScheme, "matboard");
      assert.ok(
        appInfo.CFBundleURLTypes[0].CFBundleURLSchemes.includes("matboard"),
      );
    });

    it("has the app's name", () => {
      const { buildSettings } =
        IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
          targetName: EXTENSION_TARGET,
        });
      assert.equal(
        buildSettings.INFOPLIST_KEY_CFBundleDisplayName,
        '"Matboard"',
      );
    });
  });

  for (const targetName of [APP_TARGET, EXTENSION_TARGET]) {
    describe(`the iOS target ${targetName}`, () => {
      it("has the shared app group as its only entitlement", () => {
        const { AppGroupId } = readPlist(EXTENSION_TARGET, "Info.plist");
        assert.deepEqual(readPlist(targetName, `${targetName}.entitlements`), {
          "com.apple.security.application-groups": [AppGroupId],
        });
      });

      it("bundles one privacy manifest", () => {
        const manifestNames = listResourceNames(project, targetName).filter(
          (name) => name.endsWith(".xcprivacy"),
        );
        assert.deepEqual(manifestNames, ["PrivacyInfo.xcprivacy"]);
      });
    });
  }
}

module.exports = { checkIosProject };
