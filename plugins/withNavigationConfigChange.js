const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * A keyboard with arrow keys can change Android's "navigation" configuration when it connects or sleeps.
 * Expo's template does not list that change, so it would restart the activity and close the open edit.
 */
module.exports = function withNavigationConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(
      manifestConfig.modResults,
    );
    if (!attributes["android:configChanges"].includes("navigation")) {
      attributes["android:configChanges"] += "|navigation";
    }
    return manifestConfig;
  });
};
