const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Long documents, such as the licence texts, ship as assets and stay out of the JavaScript bundle.
config.resolver.assetExts.push("md", "txt");

module.exports = config;
