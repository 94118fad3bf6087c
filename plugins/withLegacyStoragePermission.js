const { withAndroidManifest } = require("expo/config-plugins");

const WRITE_PERMISSION = "android.permission.WRITE_EXTERNAL_STORAGE";

/** Limits the storage permission to Android 10 and earlier. Later versions save to the library without it. */
module.exports = function withLegacyStoragePermission(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const permission = manifestConfig.modResults.manifest[
      "uses-permission"
    ].find((element) => element.$["android:name"] === WRITE_PERMISSION);
    permission.$["android:maxSdkVersion"] = "29";
    return manifestConfig;
  });
};
