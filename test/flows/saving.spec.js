import { readImageInfo, readTags } from "../helpers/inspectImage";
import {
  CAMERA_AND_GPS_EXIF,
  createGpsPhoto,
  createSolidPhoto,
  LOCATION,
} from "../helpers/photoFixtures";
import {
  chooseOption,
  choosePreset,
  collectSavedFiles,
  expect,
  getControl,
  openApp,
  openPanel,
  openPhoto,
  pressButton,
  savePhoto,
  test,
} from "./support";
import { readSizeText } from "./support/measurements";

for (const [tier, expectedSize] of [
  ["Original full size", "2400×3000"],
  ["Social optimized", "1080×1350"],
]) {
  test(`a 4000×3000 photo at 4:5 saves as ${expectedSize} in ${tier}`, async ({
    page,
  }) => {
    await openApp(page);
    await openPhoto(
      page,
      await createSolidPhoto({ width: 4000, height: 3000 }),
    );
    await choosePreset(page, "Instagram Portrait 4:5 1080×1350");

    const bytes = await savePhoto(page, { tier, format: "JPEG" });

    expect(await readSizeText(bytes)).toBe(expectedSize);
  });
}

test.describe("a photo with camera and GPS data", () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await openPhoto(page, await createGpsPhoto({ width: 640, height: 480 }));
  });

  for (const format of ["JPEG", "PNG"]) {
    test(`keeps camera and date but no location in an Original ${format}`, async ({
      page,
    }) => {
      const tags = await readTags(await savePhoto(page, { format }));

      expect(tags).toMatchObject({
        Model: "Canon EOS R5",
        DateTimeOriginal: "2024:05:17 14:30:05",
      });
      expect(
        Object.keys(tags).filter((name) => name.startsWith("GPS")),
      ).toEqual([]);
    });
  }

  test("keeps its location when the user opts in", async ({ page }) => {
    await openPanel(page, "Metadata");
    await chooseOption(page, "Keep location");

    expect((await readTags(await savePhoto(page))).latitude).toBeCloseTo(
      LOCATION.latitude,
    );
  });

  test("keeps no metadata in Social, even with Keep location on", async ({
    page,
  }) => {
    await openPanel(page, "Metadata");
    await chooseOption(page, "Keep location");

    expect(
      await readTags(await savePhoto(page, { tier: "Social optimized" })),
    ).toEqual({});
  });

  test("shows its camera, lens, date and location in the Metadata panel", async ({
    page,
  }) => {
    await openPanel(page, "Metadata");

    for (const fact of [
      "Canon EOS R5",
      "RF50mm F1.8 STM",
      "17 May 2024, 14:30",
      "48.858° N",
    ]) {
      await expect(page.getByText(fact)).toBeVisible();
    }
  });

  test("opens Unlock from Strip all on the free tier, and keeps its setting", async ({
    page,
  }) => {
    await openPanel(page, "Metadata");
    await chooseOption(page, "Strip all");
    await expect(getControl(page, "button", "Restore Purchases")).toBeVisible();
    await pressButton(page, "Back");

    await expect(
      getControl(page, "radio", "Keep camera and date"),
    ).toBeChecked();
  });

  test("is labelled Lossless in the export sheet only as an Original JPEG", async ({
    page,
  }) => {
    await pressButton(page, "Save");
    await expect(page.getByText("Lossless")).toBeVisible();
    await chooseOption(page, "Social optimized");

    await expect(page.getByText("Lossless")).toBeHidden();
  });

  test("offers the photo library after a save", async ({ page }) => {
    await savePhoto(page);
    await pressButton(page, "Open Photos");

    await expect(getControl(page, "dialog", "Photo library")).toBeVisible();
  });

  test("hands the saved file to the share sheet", async ({ page }) => {
    const savedBytes = await savePhoto(page);

    const [sharedBytes] = await collectSavedFiles(page, 1, () =>
      pressButton(page, "Share"),
    );

    expect(sharedBytes.equals(savedBytes)).toBe(true);
  });
});

test("the Metadata panel says that all-zero GPS tags are no location", async ({
  page,
}) => {
  const zeroDegrees = "0/1 0/1 0/1";
  const IFD3 = {
    ...CAMERA_AND_GPS_EXIF.IFD3,
    GPSLatitude: zeroDegrees,
    GPSLongitude: zeroDegrees,
  };
  await openApp(page);
  await openPhoto(
    page,
    await createSolidPhoto({ exif: { ...CAMERA_AND_GPS_EXIF, IFD3 } }),
  );
  await openPanel(page, "Metadata");

  await chooseOption(page, "Keep location");

  await expect(
    page.getByText("Keeps camera and date. This photo has no location."),
  ).toBeVisible();
});

test("Strip all saves an Original without metadata for a Pro user", async ({
  page,
}) => {
  await openApp(page, "?pro=1");
  await openPhoto(page, await createGpsPhoto());
  await openPanel(page, "Metadata");
  await chooseOption(page, "Strip all");

  expect((await readImageInfo(await savePhoto(page))).hasExif).toBe(false);
});

test("a Pro preset opens Unlock on the free tier, and the edit is unchanged on return", async ({
  page,
}) => {
  await openApp(page);
  await openPhoto(page, await createSolidPhoto({ width: 400, height: 300 }));
  await choosePreset(page, "Instagram Portrait 4:5 1080×1350");
  await choosePreset(page, "X Header 3:1 1500×500");
  await pressButton(page, "Back");

  await expect(page.getByTestId("output-size")).toHaveText("240×300");
});

test("denied library access shows an error with a settings link and no toast", async ({
  page,
}) => {
  await openApp(page, "?library=denied");
  await openPhoto(page, await createSolidPhoto());
  await pressButton(page, "Save");
  await pressButton(page, "Save to Photos");

  await expect(getControl(page, "button", "Open Settings")).toBeVisible();
  await expect(getControl(page, "button", "Open Photos")).toBeHidden();
});
