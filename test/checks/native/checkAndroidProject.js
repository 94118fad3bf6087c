const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { before, describe, it } = require("node:test");
const { difference, partition, uniq } = require("es-toolkit");
const { AndroidConfig } = require("expo/config-plugins");
const { dependencies } = require("../../../package.json");
const { listLinkedModules, REPOSITORY_DIRECTORY } = require("./expoCli");

const {
  getMainActivityOrThrow,
  getMainApplicationOrThrow,
  readAndroidManifestAsync,
} = AndroidConfig.Manifest;

const WRITE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";
const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  WRITE_PERMISSION,
  "com.android.vending.BILLING",
];

const getName = (element) => element.$["android:name"];

// Gradle merges the libraries' manifests into the app's, so their permissions count too.
function listLibraryPermissions() {
  const libraryDirectories = [
    ...listLinkedModules("android").flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.keys(dependencies).map((name) =>
      path.join(REPOSITORY_DIRECTORY, "node_modules", name, "android"),
    ),
  ];
  return libraryDirectories
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs
        .readFileSync(manifestPath, "utf8")
        .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

function checkAndroidProject(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, "android/app/src/main");

  describe("the Android project", () => {
    let manifest;

    before(async () => {
      manifest = await readAndroidManifestAsync(
        path.join(mainDirectory, "AndroidManifest.xml"),
      );
    });

    it("has no media, camera, microphone, overlay or other unused permission", () => {
      const [removedElements, keptElements] = partition(
        manifest.manifest["uses-permission"],
        (element) => element.$["tools:node"] === "remove",
      );
      const declaredPermissions = uniq([
        ...keptElements.map(getName),
        ...listLibraryPermissions(),
      ]);
      assert.deepEqual(
        difference(declaredPermissions, removedElements.map(getName)).sort(),
        EXPECTED_PERMISSIONS,
      );
    });

    it("asks for storage access only up to Android 10", () => {
      const permission = manifest.manifest["uses-permission"].find(
        (element) => getName(element) === WRITE_PERMISSION,
      );
      assert.equal(permission.$["android:maxSdkVersion"], "29");
    });

    it("keeps the app's files out of backups", () => {
      assert.equal(
        getMainApplicationOrThrow(manifest).$["android:allowBackup"],
        "false",
      );
    });

    for (const action of [
      "android.intent.action.SEND",
      "android.intent.action.SEND_MULTIPLE",
    ]) {
      it(`receives ${action} for images only`, () => {
        const mimeTypes = getMainActivityOrThrow(manifest)
          ["intent-filter"].filter((filter) =>
            filter.action.map(getName).includes(action),
          )
          .flatMap((filter) =>
            filter.data.map((data) => data.$["android:mimeType"]),
          );
        assert.deepEqual(mimeTypes, ["image/*"]);
      });
    }

    it("allows every orientation", () => {
      assert.equal(
        getMainActivityOrThrow(manifest).$["android:screenOrientation"],
        "unspecified",
      );
    });

    it("keeps its activity when a hardware keyboard connects", () => {
      const configChanges =
        getMainActivityOrThrow(manifest).$["android:configChanges"].split("|");
      assert.deepEqual(
        difference(["keyboard", "keyboardHidden", "navigation"], configChanges),
        [],
      );
    });

    it("has an adaptive icon with a monochrome layer", () => {
      const icon = fs.readFileSync(
        path.join(mainDirectory, "res/mipmap-anydpi-v26/ic_launcher.xml"),
        "utf8",
      );
      assert.match(icon, /<foreground.*<monochrome/s);
    });
  });
}

module.exports = { checkAndroidProject };
