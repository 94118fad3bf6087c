import appConfig from "../../app.json";
import { readTags } from "../helpers/inspectImage";
import {
  LOCATION,
  createGpsPhoto,
  createGradientPhoto,
} from "../helpers/photoFixtures";
import {
  expect,
  getControl,
  openApp,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";

async function openSettings(page, query) {
  await openApp(page, query);
  await pressButton(page, "Settings");
}

test("Settings shows the app's version", async ({ page }) => {
  await openSettings(page);

  await expect(
    page.getByText(`Matboard ${appConfig.expo.version}`),
  ).toBeVisible();
});

test("a free user reaches Unlock from Settings", async ({ page }) => {
  await openSettings(page);

  await pressButton(page, "Unlock Pro");

  await expect(page.getByRole("button", { name: /^Buy/ })).toBeVisible();
});

test("restoring from Settings shows that Pro is active", async ({ page }) => {
  await openSettings(page, "?store=success");

  await pressButton(page, "Restore Purchases");
  await page.getByLabel("E-mail code").fill("123456");
  await pressButton(page, "Confirm");

  await expect(page.getByText("Pro is active")).toBeVisible();
});

test("restoring from Settings while offline says that there is no connection", async ({
  page,
}) => {
  await openSettings(page, "?store=offline");

  await pressButton(page, "Restore Purchases");

  await expect(page.getByText("No connection, try again.")).toBeVisible();
});

test("remembered location applies to a new photo after a restart", async ({
  page,
}) => {
  await openSettings(page);
  await getControl(page, "switch", "Remember for new photos").click();

  await openApp(page);
  await openPhoto(page, await createGpsPhoto());
  const tags = await readTags(await savePhoto(page));

  expect(tags.latitude).toBeCloseTo(LOCATION.latitude);
});

test.describe("with one recent edit", () => {
  let photoBytes;

  test.beforeEach(async ({ page }) => {
    photoBytes = await createGradientPhoto({ width: 1200, height: 900 });
    await openApp(page);
    await openPhoto(page, photoBytes);
    await savePhoto(page);
    await pressButton(page, "Close");
    await pressButton(page, "Settings");
  });

  test("the space in use includes the copy of the photo", async ({ page }) => {
    const usage = await page.getByText(/^1 recent edit · /).textContent();

    const kilobytes = Number(usage.match(/(\d+) KB$/)[1]);
    expect(kilobytes * 1000).toBeGreaterThanOrEqual(photoBytes.length);
  });

  test("cancelling the confirmation keeps it", async ({ page }) => {
    await pressButton(page, "Clear recent edits");
    await pressButton(page, "Cancel");
    await pressButton(page, "Back");

    await expect(
      page.getByRole("button", { name: /^Recent edit/ }),
    ).toHaveCount(1);
  });

  test("clearing frees the space", async ({ page }) => {
    await pressButton(page, "Clear recent edits");
    await pressButton(page, "Clear");

    await expect(page.getByText("Recent edits use no space")).toBeVisible();
  });
});

for (const [title, heading] of [
  ["Privacy policy", "What stays on your device"],
  ["Terms of use", "Your pictures are yours"],
]) {
  test(`${title} opens inside the app`, async ({ page }) => {
    await openSettings(page);

    await pressButton(page, title);

    await expect(getControl(page, "heading", heading)).toBeVisible();
  });
}

test("a licence expands to its copyright notice", async ({ page }) => {
  await openSettings(page);
  await pressButton(page, "Open-source licences");

  await pressButton(page, "@expo-google-fonts/instrument-sans");

  await expect(
    page.getByText(/Copyright .* Instrument Sans Project Authors/),
  ).toBeVisible();
});
