import {
  encodeUints,
  insertPngChunk,
} from "../../../test/helpers/containerFixtures";
import { readPixels } from "../../../test/helpers/inspectImage";
import {
  createP3RedPhoto,
  createSolidPhoto,
} from "../../../test/helpers/photoFixtures";
import { probeImage } from "./probeImage";
import { removeColorProfile } from "./removeColorProfile";

it.each(["jpeg", "png", "webp"])(
  "makes a tagged %s decode to its stored values",
  async (format) => {
    const bytes = await createP3RedPhoto({ format });
    expect(await readPixels(removeColorProfile(bytes))).toEqual(
      await readPixels(bytes, { ignoreIcc: true }),
    );
  },
);

it.each(["jpeg", "webp"])("keeps the orientation of a %s", async (format) => {
  const bytes = await createP3RedPhoto({ format, orientation: 6 });
  expect(probeImage(removeColorProfile(bytes)).orientation).toBe(6);
});

it("removes a PNG's gamma", async () => {
  const bytes = await createSolidPhoto({ format: "png" });
  const tagged = insertPngChunk(bytes, "gAMA", encodeUints(4, 100_000));
  expect(removeColorProfile(tagged)).toEqual(bytes);
});

it("leaves a CMYK profile for the decoder", async () => {
  const bytes = await createSolidPhoto({ iccProfile: "cmyk" });
  expect(removeColorProfile(bytes)).toBe(bytes);
});

it("does not copy an untagged file", async () => {
  const bytes = await createSolidPhoto();
  expect(removeColorProfile(bytes)).toBe(bytes);
});
