// Writes the README's picture from the app that `npm run dev` is serving.
require("@babel/register");
const path = require("node:path");
const { chromium } = require("@playwright/test");
const sharp = require("sharp");
const {
  chooseOption,
  choosePreset,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
} = require("../test/flows/support/actions");
const { getLaunchOptions } = require("../test/helpers/chromium");
const { drawSamplePhoto } = require("./drawSamplePhoto");

const OUTPUT_PATH = path.join(__dirname, "../docs/screens.webp");
const ANIMATION_DURATION_MS = 1500;

async function captureScreens(page) {
  const screenshots = [];
  async function captureScreen() {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    screenshots.push(
      await page.screenshot({ style: "#dev-panel-handle { display: none }" }),
    );
  }

  await openApp(page);
  await openPhoto(page, await drawSamplePhoto());
  await choosePreset(page, "Instagram Portrait 4:5 1080×1350");
  await pressButton(page, "Go to Instagram");
  await captureScreen();

  await openPanel(page, "Watermark");
  await getControl(page, "textbox", "Watermark text").fill("Matboard");
  await chooseOption(page, "Signature");
  await openPanel(page, "Border");
  await chooseOption(page, "Soft");
  await captureScreen();

  await pressButton(page, "Preview");
  await getControl(page, "tab", "Feed").click();
  await captureScreen();

  await pressButton(page, "Back");
  await pressButton(page, "Save");
  await chooseOption(page, "Social optimized");
  await pressButton(page, "More sizes");
  for (const name of [/^Instagram Story/, /^YouTube Thumbnail/]) {
    await page.getByRole("checkbox", { name }).dispatchEvent("click");
  }
  await captureScreen();
  return screenshots;
}

async function writeScreenshots() {
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    baseURL: "http://localhost:8081",
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
  });
  const screenshots = await captureScreens(page).finally(() => browser.close());
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 18, background: "#34312e" },
  })
    .webp({ quality: 88 })
    .toFile(OUTPUT_PATH);
}

writeScreenshots();
