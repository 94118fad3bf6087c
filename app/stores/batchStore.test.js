import { range } from "es-toolkit";
import {
  getColorDistance,
  getPixel,
  readImageInfo,
  readPixels,
  readTags,
} from "../../test/helpers/inspectImage";
import {
  launchApp,
  listSavedBytes,
  listStoredPaths,
  openBatch,
  openEdit,
  saveEdit,
} from "../../test/helpers/launchApp";
import {
  CAMERA_AND_GPS_EXIF,
  createPhoto,
  createQuartersPhoto,
  createSolidPhoto,
  QUARTER_COLORS,
} from "../../test/helpers/photoFixtures";
import {
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
  NEUTRAL_COLOR,
} from "../utils/session";
import { selectPreset } from "../utils/sessionEdits";

const watermark = {
  ...DEFAULT_WATERMARK,
  enabled: true,
  text: "HIH",
  opacity: 1,
  sizePct: 12,
};

const createBlackPhoto = (width, height) =>
  createSolidPhoto({ width, height, color: [0, 0, 0] });

async function runBatch(app, settings) {
  app.getState("batch").updateSettings(settings);
  await app.getState("batch").runBatch();
  return listSavedBytes(app);
}

async function countBrightRows(bytes) {
  const pixels = await readPixels(bytes);
  const isRowBright = (y) =>
    range(pixels.width).some((x) => getPixel(pixels, x, y)[0] > 128);
  return range(pixels.height).filter(isRowBright).length;
}

test("one photo gives the same file through the editor and through a batch", async () => {
  const app = await launchApp();
  const bytes = await createPhoto({
    width: 900,
    height: 300,
    exif: CAMERA_AND_GPS_EXIF,
    getColor: (x, y) =>
      x > 620 && x < 760 && y > 80 && y < 220 ? [230, 40, 30] : [70, 110, 90],
  });
  const border = {
    ...DEFAULT_BORDER,
    enabled: true,
    thicknessPct: 4,
    radiusPct: 8,
  };
  const session = await openEdit(
    app,
    { border, watermark, color: { ...NEUTRAL_COLOR, contrast: 20 } },
    bytes,
  );
  const editor = app.getState("editor");
  const croppedSession = selectPreset(
    session,
    "instagram-portrait",
    editor.picture.saliencyMap,
  );
  editor.commitSession(croppedSession);
  await editor.saveSession();

  await openBatch(app, [bytes]);
  const [editorBytes, batchBytes] = await runBatch(app, {
    presetId: "instagram-portrait",
  });

  expect(croppedSession.cropRect.x).toBeGreaterThan(0.5);
  expect(batchBytes).toEqual(editorBytes);
  expect((await readTags(batchBytes)).Make).toBe("Canon");
});

test("a landscape and a portrait photo get watermark text of the same height", async () => {
  const app = await launchApp();
  await openBatch(app, [
    await createBlackPhoto(300, 200),
    await createBlackPhoto(200, 300),
  ]);
  const [landscapeBytes, portraitBytes] = await runBatch(app, {
    watermark,
    format: "png",
  });

  const textHeight = await countBrightRows(landscapeBytes);
  expect(textHeight).toBeGreaterThan(10);
  expect(await countBrightRows(portraitBytes)).toBe(textHeight);
});

test("a change of the watermark's layout reaches the second photo", async () => {
  const app = await launchApp();
  const bytes = await createBlackPhoto(200, 200);
  await openBatch(app, [bytes, bytes]);
  app.getState("batch").updateSettings({ watermark });
  const [firstBytes, secondBytes] = await runBatch(app, {
    watermark: { ...watermark, layout: "tileDiagonal" },
  });

  expect(secondBytes).toEqual(firstBytes);
  expect(await countBrightRows(secondBytes)).toBeGreaterThan(100);
});

test("the last save's color can be switched off", async () => {
  const app = await launchApp();
  await saveEdit(app, { color: { ...NEUTRAL_COLOR, brightness: 40 } });
  await openBatch(app, [
    await createSolidPhoto({ color: [90, 90, 90], format: "png" }),
  ]);
  const [, bytes] = await runBatch(app, {
    isColorEnabled: false,
    format: "png",
  });
  expect(getPixel(await readPixels(bytes), 5, 5)).toEqual([90, 90, 90, 255]);
});

test("an adjusted crop applies to its photo alone", async () => {
  const app = await launchApp();
  const bytes = await createQuartersPhoto({ format: "png" });
  await openBatch(app, [bytes, bytes]);
  app.getState("batch").updateSettings({ presetId: "instagram-square" });
  const { items, adjustItem } = app.getState("batch");
  adjustItem(items[1].id, {
    ...items[1].session,
    cropRect: { x: 0.5, y: 0, w: 0.5, h: 1 },
    isCropPlaced: true,
  });

  const [firstPixels, secondPixels] = await Promise.all(
    (await runBatch(app, { format: "png" })).map((file) => readPixels(file)),
  );
  expect(
    getColorDistance(getPixel(firstPixels, 0, 0), QUARTER_COLORS.topLeft),
  ).toBe(0);
  expect(
    getColorDistance(getPixel(secondPixels, 0, 0), QUARTER_COLORS.topRight),
  ).toBe(0);
});

test("more sizes saves every photo in each size, in order", async () => {
  const app = await launchApp();
  await openBatch(app, [
    await createBlackPhoto(300, 200),
    await createBlackPhoto(100, 300),
  ]);
  const savedFiles = await runBatch(app, {
    presetId: "instagram-square",
    extraPresetIds: ["instagram-portrait"],
  });

  const sizes = await Promise.all(savedFiles.map(readImageInfo));
  expect(sizes.map(({ width, height }) => `${width}×${height}`)).toEqual([
    "200×200",
    "160×200",
    "100×100",
    "100×125",
  ]);
});

test("a finished batch adds no recent edit, and leaves no file when it closes", async () => {
  const app = await launchApp();
  await openBatch(app, [await createQuartersPhoto()]);
  await app.getState("batch").runBatch();
  await app.getState("batch").closeBatch();

  expect(app.getState("recents").entries).toEqual([]);
  expect(listStoredPaths(app)).toEqual([]);
});

test("taking a photo out deletes its copy", async () => {
  const app = await launchApp();
  const bytes = await createQuartersPhoto();
  await openBatch(app, [bytes, bytes]);
  const { items, removeItem } = app.getState("batch");
  await removeItem(items[0].id);
  expect(listStoredPaths(app)).toEqual([items[1].photo.path]);
});

test("closing while photos load leaves no copy, imported or not", async () => {
  const app = await launchApp();
  const { loadPicture } = app.imaging;
  jest
    .spyOn(app.imaging, "loadPicture")
    .mockImplementation((...loadArguments) => {
      app.getState("batch").closeBatch();
      return loadPicture(...loadArguments);
    });
  const bytes = await createQuartersPhoto();
  await openBatch(app, [bytes, bytes, bytes]);

  expect(listStoredPaths(app)).toEqual([]);
  expect(app.services.files.incomingBytesByUri.size).toBe(0);
});
