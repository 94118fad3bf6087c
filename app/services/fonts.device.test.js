import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";

import { createFonts } from "./fonts";

jest.mock("expo-asset", () => ({ Asset: { loadAsync: jest.fn() } }));
jest.mock("../fontAssets", () => ({ FONT_ASSETS: { Serif: 7 } }));

beforeEach(() => {
  const file = new File(Paths.cache, "serif.ttf");
  file.write(Uint8Array.of(0, 1, 0, 0));
  Asset.loadAsync.mockReset().mockResolvedValue([{ localUri: file.uri }]);
});

it("reads a family's bytes from the local copy of its asset", async () => {
  const bytes = await createFonts().readFont("Serif");
  expect(Asset.loadAsync).toHaveBeenCalledWith(7);
  expect(Array.from(bytes)).toEqual([0, 1, 0, 0]);
});

it("reads each family once", async () => {
  const fonts = createFonts();
  await Promise.all([fonts.readFont("Serif"), fonts.readFont("Serif")]);
  expect(Asset.loadAsync).toHaveBeenCalledTimes(1);
});
