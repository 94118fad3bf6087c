import {
  createGammaTransfer,
  fitTransfer,
  isSrgbTransfer,
  SRGB_TRANSFER,
} from "./transferCurves";

it("fits a tabulated gamma curve", () => {
  expect(fitTransfer((x) => x ** 1.8)).toEqual(createGammaTransfer(1.8));
});

it("recognizes a tabulated sRGB curve", () => {
  const decodeSrgb = (x) =>
    x < 0.04045 ? x / 12.92 : ((x + 0.055) / 1.055) ** 2.4;
  expect(fitTransfer(decodeSrgb)).toBe(SRGB_TRANSFER);
});

it("distinguishes gamma 2.2, whose shadows are darker, from sRGB", () => {
  expect(isSrgbTransfer(createGammaTransfer(2.2))).toBe(false);
});
