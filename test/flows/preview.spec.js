import { createQuartersPhoto } from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  expect,
  getControl,
  openApp,
  openPhoto,
  pressButton,
  test,
} from "./support";
import { getBoxPoint, startMouseDrag } from "./support/gestures";
import {
  captureFrame,
  readColorAt,
  readQuarterAt,
} from "./support/measurements";
import {
  captureElement,
  createBandsPhoto,
  getPicture,
  openTab,
  readBandAt,
} from "./support/preview";

const TAB_NAMES = ["Final", "Profile", "Feed", "Immersive", "Masonry", "Watch"];

test.beforeEach(({ page }) => openApp(page));

test("every tab draws the edited picture, and Back returns to the Editor", async ({
  page,
}) => {
  await openPhoto(page, await createQuartersPhoto({ width: 600, height: 750 }));
  await pressButton(page, "Flip horizontal");
  await pressButton(page, "Preview");

  for (const name of TAB_NAMES) {
    await openTab(page, name);
    await expect(
      page.getByRole("tab", { selected: true }),
    ).toHaveAccessibleName(name);
    await expect
      .poll(async () =>
        readQuarterAt(await captureElement(page, getPicture(page)), 0.3, 0.3),
      )
      .toBe("topRight");
  }
  await pressButton(page, "Back");

  await getControl(page, "img", "Crop area").waitFor();
  await expect
    .poll(async () => readQuarterAt(await captureFrame(page), 0.3, 0.3))
    .toBe("topRight");
});

test("Instagram's grid cuts the sides of a 4:5 post and says so", async ({
  page,
}) => {
  await openPhoto(
    page,
    await createBandsPhoto({ width: 800, height: 1000, edgeWidth: 24 }),
  );
  await pressButton(page, "Preview");
  await expect.poll(() => readBandAt(page, 0.985)).toBe("blue");

  await openTab(page, "Profile");

  await expect(page.getByText("Loses 3% each side.")).toBeVisible();
  await expect.poll(() => readBandAt(page, 0.985)).toBe("green");
});

test("the chips start on the preset's platform and switch to another's crop", async ({
  page,
}) => {
  await openPhoto(page, await createQuartersPhoto({ width: 540, height: 960 }));
  await choosePreset(page, "TikTok Post 9:16 1080×1920");
  await pressButton(page, "Preview");
  await openTab(page, "Profile");
  await expect(getControl(page, "radio", "TikTok")).toBeChecked();

  await chooseOption(page, "X");

  await expect(page.getByText("Approximate X layout")).toBeVisible();
  const { width, height } = await getPicture(page).boundingBox();
  expect(width / height).toBeCloseTo(3, 1);
});

test("an avatar preset appears as the avatar and not as the post", async ({
  page,
}) => {
  await openPhoto(page, await createQuartersPhoto({ width: 400, height: 400 }));
  await choosePreset(page, "X Avatar 1:1 400×400");
  await pressButton(page, "Preview");

  await openTab(page, "Profile");

  const avatar = getControl(page, "img", "Your avatar");
  await expect
    .poll(async () =>
      readQuarterAt(await captureElement(page, avatar), 0.7, 0.7),
    )
    .toBe("bottomRight");
  await expect(getPicture(page)).toHaveCount(0);
});

test.describe("with a size set", () => {
  test.beforeEach(async ({ page }) => {
    await openPhoto(
      page,
      await createQuartersPhoto({ width: 800, height: 600 }),
    );
    await choosePreset(page, "Instagram Portrait 4:5 1080×1350");
    await pressButton(page, "Save");
    await pressButton(page, "More sizes");
    await page.getByRole("checkbox", { name: /^TikTok Post/ }).click();
    await page.getByRole("checkbox", { name: /^YouTube Thumbnail/ }).click();
    await pressButton(page, "Dismiss");
    await pressButton(page, "Preview");
  });

  test("each mockup uses the size that suits it", async ({ page }) => {
    const expectedSizes = {
      Feed: /Instagram Portrait/,
      Immersive: /TikTok Post/,
      Watch: /YouTube Thumbnail/,
    };

    for (const [tabName, expected] of Object.entries(expectedSizes)) {
      await openTab(page, tabName);
      await expect(getPicture(page)).toHaveAccessibleName(expected);
    }
  });

  test("Final shows the size that is chosen", async ({ page }) => {
    await chooseOption(page, "YouTube Thumbnail");

    const { width, height } = await getPicture(page).boundingBox();
    expect(width / height).toBeCloseTo(16 / 9, 1);
  });
});

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 1194, height: 834 } });

  test("a mockup in the sidebar follows a dial before it is released", async ({
    page,
  }) => {
    async function readChroma() {
      const screenshot = await captureElement(page, getPicture(page));
      const [red, green] = await readColorAt(screenshot, 0.25, 0.25);
      return red - green;
    }
    await openPhoto(
      page,
      await createQuartersPhoto({ width: 800, height: 600 }),
    );
    await openTab(page, "Watch");
    await expect.poll(readChroma).toBeGreaterThan(180);

    const dialBox = await getControl(
      page,
      "slider",
      "Saturation",
    ).boundingBox();
    await startMouseDrag(page, getBoxPoint(dialBox, 0.05), { x: 160, y: 0 });

    await expect.poll(readChroma).toBeLessThan(170);
    await expect(getControl(page, "button", "Undo")).toBeDisabled();
  });
});
