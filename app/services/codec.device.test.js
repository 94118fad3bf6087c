import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator } from "expo-image-manipulator";

import { decodeWithSkia } from "../imaging/decode/skiaDecoder";
import { ErrorCode } from "../utils/errors";
import { createCodec } from "./codec";

jest.mock("@shopify/react-native-skia", () => ({ Skia: {} }));
jest.mock("expo-image", () => ({
  Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("../imaging/decode/skiaDecoder", () => ({
  decodeWithSkia: jest.fn(),
}));

const FULL_SIZE = { width: 8000, height: 6000 };
const SCREEN_DENSITY = 2;
const SAVED_BYTES = Uint8Array.of(1, 2, 3);

const unreleasedObjects = new Set();
const saveImage = jest.fn();

function createSharedObject(fields) {
  const sharedObject = {
    ...fields,
    release: () => unreleasedObjects.delete(sharedObject),
  };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

/** Like the native context, it accumulates transformations and renders the result so far. */
function createManipulatorContext(source) {
  let rect = source.pixelSize ?? FULL_SIZE;
  const context = createSharedObject({
    crop(cropRect) {
      rect = cropRect;
      return context;
    },
    async renderAsync() {
      const renderedRect = rect;
      return createSharedObject({
        ...renderedRect,
        saveAsync: (options) => saveImage(renderedRect, options),
      });
    },
  });
  return context;
}

function transcodePhoto(plan) {
  createCodec({ getUri: async (path) => `file:///${path}` }).decode();
  const [{ transcode }] = decodeWithSkia.mock.lastCall;
  const getCropRect = ({ width, height }) => ({
    x: width / 2,
    y: 0,
    width: width / 2,
    height,
  });
  return transcode("photos/a.heic", {
    longSide: 2000,
    format: "jpeg",
    getCropRect,
    ...plan,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  Image.loadAsync.mockImplementation(async (_, { maxWidth }) => {
    const pixelSize = {
      width: maxWidth,
      height: (maxWidth * FULL_SIZE.height) / FULL_SIZE.width,
    };
    return createSharedObject({
      pixelSize,
      width: pixelSize.width / SCREEN_DENSITY,
      height: pixelSize.height / SCREEN_DENSITY,
    });
  });
  saveImage.mockImplementation(async () => {
    const file = new File(Paths.cache, "manipulated");
    file.write(SAVED_BYTES);
    return { uri: file.uri };
  });
});

it("downsamples while decoding, and crops in the decoded image's pixels", async () => {
  expect(await transcodePhoto()).toEqual({
    bytes: SAVED_BYTES,
    decodedSize: { width: 2000, height: 1500 },
  });
  expect(saveImage).toHaveBeenCalledWith(
    { originX: 1000, originY: 0, width: 1000, height: 1500 },
    { format: "jpeg", compress: 1 },
  );
});

it("hands the file straight to the manipulator for full size", async () => {
  expect((await transcodePhoto({ longSide: null })).decodedSize).toEqual(
    FULL_SIZE,
  );
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    "file:///photos/a.heic",
  );
});

it("leaves no copy of the photo on disk", async () => {
  await transcodePhoto();
  expect(Paths.cache.list()).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});

it("releases every native image, also after a failure", async () => {
  await transcodePhoto();
  saveImage.mockRejectedValue(new Error("Cannot write"));
  await expect(transcodePhoto()).rejects.toThrow();
  expect(unreleasedObjects.size).toBe(0);
});

it("reports a photo that the system cannot decode", async () => {
  Image.loadAsync.mockRejectedValue(new Error("Failed to load an image"));
  await expect(transcodePhoto()).rejects.toMatchObject({
    code: ErrorCode.PhotoUnreadable,
  });
});

it("reports a full disk", async () => {
  saveImage.mockRejectedValue(
    new Error("open failed: ENOSPC (No space left on device)"),
  );
  await expect(transcodePhoto()).rejects.toMatchObject({
    code: ErrorCode.StorageFull,
  });
});
