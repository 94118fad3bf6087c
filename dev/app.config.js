const { expo: appConfig } = require("../app.json");

// Native builds start from the repository root, so the icons and plugins, whose paths are relative to it, stay there.
const { icon, ios, android, plugins, ...sharedConfig } = appConfig;

module.exports = {
  ...sharedConfig,
  platforms: [...appConfig.platforms, "web"],
  ios: { supportsTablet: ios.supportsTablet },
  web: {
    output: "single",
    favicon: "../assets/icon.png",
    lang: "en-GB",
    themeColor: appConfig.backgroundColor,
  },
};
