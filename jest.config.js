const iosPreset = require("jest-expo/ios/jest-preset");

const DEVICE_TEST_PATTERN = "\\.device\\.test\\.jsx?$";
const roots = ["app", "dev", "test"].map((name) => `<rootDir>/${name}`);

// These packages publish ES modules, which Jest cannot load untransformed.
const transformIgnorePatterns = iosPreset.transformIgnorePatterns.map(
  (pattern) =>
    pattern.replace(
      "(?!(",
      "(?!(@shopify/react-native-skia|reanimated-color-picker|nanoid|",
    ),
);

function createDeviceProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    testMatch: ["**/*.device.test.js?(x)"],
    resolver: "react-native-worklets/jest/resolver.js",
    transform: {
      "\\.(md|txt)$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      roots,
      testMatch: ["**/*.test.js"],
      testPathIgnorePatterns: ["/node_modules/", DEVICE_TEST_PATTERN],
    },
    createDeviceProject("ios"),
    createDeviceProject("android"),
  ],
};
