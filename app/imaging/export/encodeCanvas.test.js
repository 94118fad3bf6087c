import { encodeCanvas } from "./encodeCanvas";

// X takes avatars of up to 2,000,000 bytes.
const SOCIAL_JPEG = {
  presetId: "x-avatar",
  exportTier: "social",
  format: "jpeg",
};

/** The quality that `encodeCanvas` settles on, when each step of quality costs `bytesPerStep`. */
async function findQuality(session, bytesPerStep) {
  const encoder = {
    encode: async ({ quality }) => new Uint8Array(quality * bytesPerStep),
  };
  return (await encodeCanvas(encoder, session)).length / bytesPerStep;
}

it("encodes a Social JPEG at quality 85", async () => {
  expect(await findQuality(SOCIAL_JPEG, 10)).toBe(85);
});

it("lowers the quality no further than the byte limit needs", async () => {
  expect(await findQuality(SOCIAL_JPEG, 26_000)).toBe(76);
});

it("stops at quality 60 when nothing fits", async () => {
  expect(await findQuality(SOCIAL_JPEG, 40_000)).toBe(60);
});

it("encodes an Original JPEG at quality 95 whatever its size", async () => {
  expect(
    await findQuality({ ...SOCIAL_JPEG, exportTier: "original" }, 40_000),
  ).toBe(95);
});

it("encodes a PNG over the byte limit only once", async () => {
  const encode = jest.fn(async () => new Uint8Array(3_000_000));
  await encodeCanvas({ encode }, { ...SOCIAL_JPEG, format: "png" });
  expect(encode).toHaveBeenCalledTimes(1);
});
