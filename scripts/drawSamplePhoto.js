const sharp = require("sharp");

const WIDTH = 4000;
const HEIGHT = 3000;
const RIDGE_COLORS = ["#e58a78", "#b9606c", "#84476a", "#53335a", "#2a1f3d"];

// A sum of sines with falling amplitudes gives a mountain's outline, the same on every run.
function getRidgeY(x, ridgeIndex) {
  let y = 1750 + ridgeIndex * 250;
  for (let octave = 0; octave < 7; octave += 1) {
    const phase = ridgeIndex * 2.4 + octave * (ridgeIndex + 1.3);
    y += (150 / 2 ** octave) * Math.sin((x / 520) * 2.1 ** octave + phase);
  }
  return y;
}

function drawRidge(color, ridgeIndex) {
  const points = Array.from(
    { length: WIDTH / 8 + 1 },
    (_, index) => `${index * 8},${getRidgeY(index * 8, ridgeIndex)}`,
  );
  return `<polygon fill="${color}" points="0,${HEIGHT} ${points.join(" ")} ${WIDTH},${HEIGHT}"/>`;
}

/** A JPEG of mountains at dusk, for screenshots. */
function drawSamplePhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#2c2450"/><stop offset=".28" stop-color="#a4506b"/>
      <stop offset=".5" stop-color="#ff9466"/><stop offset=".66" stop-color="#ffd9a3"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#ffe9c7" stop-opacity=".7"/><stop offset="1" stop-color="#ff9466" stop-opacity="0"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="2150" cy="1300" r="1100" fill="url(#glow)"/>
    <circle cx="2150" cy="1300" r="270" fill="#fff3dc"/>
    ${RIDGE_COLORS.map(drawRidge).join("")}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

module.exports = { drawSamplePhoto };
