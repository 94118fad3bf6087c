const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A layer may import from its own row and from the rows below it.
const LAYERS = [
  ["screens"],
  ["components", "hooks"],
  ["context"],
  ["stores"],
  ["imaging"],
  ["utils"],
].map((row) => row.map((directory) => `./app/${directory}`));

const layerZones = LAYERS.map((row, index) => ({
  target: row,
  from: [...LAYERS.slice(0, index).flat(), "./app/services"],
}));

const DEVICE_IO_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-asset",
  "expo-file-system",
  "expo-haptics",
  "expo-image-manipulator",
  "expo-image-picker",
  "expo-intent-launcher",
  "expo-keep-awake",
  "expo-linking",
  "expo-media-library",
  "expo-network",
  "expo-sharing",
];

// The web globals that Hermes, React Native and Expo provide on a phone.
const PHONE_GLOBALS = [
  "AbortController",
  "TextDecoder",
  "TextEncoder",
  "URL",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "queueMicrotask",
  "requestAnimationFrame",
  "requestIdleCallback",
  "setInterval",
  "setTimeout",
];
const forbiddenGlobals = [
  ...Object.keys(globals.browser),
  "Buffer",
  "__DEV__",
].filter((name) => !PHONE_GLOBALS.includes(name));

const TEST_FILES = ["**/*.test.{js,jsx}"];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"]),
  expoConfig,
  {
    rules: {
      "max-lines": ["error", 250],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["app/**", "modules/**", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-globals": ["error", ...forbiddenGlobals],
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: ".", from: ["./dev", "./test", "./bench"] },
          ],
        },
      ],
    },
  },
  {
    files: ["app/**"],
    ignores: ["app/services/**", ...TEST_FILES],
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: DEVICE_IO_PACKAGES, patterns: ["**/modules/*"] },
      ],
    },
  },
  {
    // The worklets plugin captures a function's closure where it is defined, so hoisting does not apply.
    files: ["app/imaging/**", "app/utils/**", "app/hooks/**"],
    rules: { "no-use-before-define": "error" },
  },
  {
    files: [
      ...TEST_FILES,
      "test/**",
      "bench/**",
      "plugins/**",
      "scripts/**",
      "**/*.config.js",
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
