import { getColorDistance } from "../../helpers/inspectImage";
import { createPhoto } from "../../helpers/photoFixtures";
import { getControl } from "./actions";
import { readColorAt } from "./measurements";

const BAND_COLORS = {
  red: [220, 30, 30],
  green: [30, 180, 60],
  blue: [30, 60, 220],
};

/** A red, a green and a blue column. The outer two are `edgeWidth` wide. */
export function createBandsPhoto({ width, height, edgeWidth }) {
  function getColor(x) {
    if (x < edgeWidth) return BAND_COLORS.red;
    return x < width - edgeWidth ? BAND_COLORS.green : BAND_COLORS.blue;
  }
  return createPhoto({ width, height, getColor, format: "png" });
}

export function getPicture(page) {
  return getControl(page, "img", "Your picture");
}

export function openTab(page, name) {
  return getControl(page, "tab", name).click();
}

export async function captureElement(page, locator) {
  return page.screenshot({ clip: await locator.boundingBox() });
}

/** The name of the band that shows at the fraction `x` of the previewed picture. */
export async function readBandAt(page, x) {
  const color = await readColorAt(
    await captureElement(page, getPicture(page)),
    x,
    0.5,
  );
  return Object.keys(BAND_COLORS).find(
    (name) => getColorDistance(color, BAND_COLORS[name]) < 20,
  );
}
