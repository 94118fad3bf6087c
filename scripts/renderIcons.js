// Renders the app icons and the splash image from the SVG marks in assets/.
const path = require("node:path");
const sharp = require("sharp");

const ASSETS_DIRECTORY = path.join(__dirname, "..", "assets");
const CANVAS_SIDE = 1024;

// Android masks an adaptive icon to a circle of 66/108 of its side, which the mark's corners must stay inside.
const ADAPTIVE_MARK_SIDE = 470;

const OUTPUTS = [
  { fileName: "icon.png", markName: "mark.svg", markSide: 700, isOpaque: true },
  {
    fileName: "adaptive-icon.png",
    markName: "mark.svg",
    markSide: ADAPTIVE_MARK_SIDE,
  },
  {
    fileName: "monochrome-icon.png",
    markName: "mark-monochrome.svg",
    markSide: ADAPTIVE_MARK_SIDE,
  },
  {
    fileName: "tinted-icon.png",
    markName: "mark-monochrome.svg",
    markSide: 700,
    isOpaque: true,
  },
  { fileName: "splash-icon.png", markName: "mark.svg", markSide: CANVAS_SIDE },
];

async function renderIcon({ fileName, markName, markSide, isOpaque = false }) {
  const margin = (CANVAS_SIDE - markSide) / 2;
  await sharp(path.join(ASSETS_DIRECTORY, markName))
    .resize(markSide)
    .flatten(isOpaque)
    .extend({
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      background: isOpaque ? "black" : "transparent",
    })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}

Promise.all(OUTPUTS.map(renderIcon));
