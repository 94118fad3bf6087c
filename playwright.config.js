const { defineConfig } = require("@playwright/test");
const { getLaunchOptions } = require("./test/helpers/chromium");

const BUILD_PORT = 8090;
// Set MATBOARD_URL to test a running `npm run dev` instead of a fresh production build.
const MATBOARD_URL = process.env.MATBOARD_URL;

module.exports = defineConfig({
  testDir: "test/flows",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A flow that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: MATBOARD_URL ?? `http://localhost:${BUILD_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: getLaunchOptions(),
    screenshot: "only-on-failure",
  },
  webServer: MATBOARD_URL
    ? undefined
    : {
        command: `node test/helpers/serveWebBuild.js ${BUILD_PORT}`,
        port: BUILD_PORT,
        timeout: 900_000,
      },
});
