import { createPlane } from "./planes";

/** Adds the plane's gradient products to each cell's structure tensor. */
function accumulateTensor(tensor, { width, height, values }, cellSide) {
  const { sumsXX, sumsXY, sumsYY, columnCount } = tensor;
  for (let y = 0; y < height; y += 1) {
    const upStep = y > 0 ? width : 0;
    const downStep = y + 1 < height ? width : 0;
    const firstCellIndex = Math.floor(y / cellSide) * columnCount;
    for (let x = 0; x < width; x += 1) {
      const index = y * width + x;
      const gradientX =
        values[x + 1 < width ? index + 1 : index] -
        values[x > 0 ? index - 1 : index];
      const gradientY = values[index + downStep] - values[index - upStep];
      const cellIndex = firstCellIndex + ((x / cellSide) | 0);
      sumsXX[cellIndex] += gradientX * gradientX;
      sumsXY[cellIndex] += gradientX * gradientY;
      sumsYY[cellIndex] += gradientY * gradientY;
    }
  }
}

/**
 * Root-mean-square gradients of `planes` in square cells of `cellSide` pixels: `horizontal`, `vertical`,
 * `edge` (in the strongest direction) and `corner` (in the weakest, so 0 along a straight line).
 */
export function measureStructure(planes, cellSide) {
  const size = {
    width: Math.ceil(planes[0].width / cellSide),
    height: Math.ceil(planes[0].height / cellSide),
  };
  const tensor = {
    sumsXX: createPlane(size).values,
    sumsXY: createPlane(size).values,
    sumsYY: createPlane(size).values,
    columnCount: size.width,
  };
  for (const plane of planes) accumulateTensor(tensor, plane, cellSide);

  const structure = {
    horizontal: createPlane(size),
    vertical: createPlane(size),
    edge: createPlane(size),
    corner: createPlane(size),
  };
  // The gradients are differences across two pixels.
  const divisor = (2 * cellSide) ** 2;
  for (let index = 0; index < tensor.sumsXX.length; index += 1) {
    const xx = tensor.sumsXX[index] / divisor;
    const xy = tensor.sumsXY[index] / divisor;
    const yy = tensor.sumsYY[index] / divisor;
    // The tensor's eigenvalues are mean ± spread.
    const mean = (xx + yy) / 2;
    const spread = Math.sqrt((xx - mean) * (xx - mean) + xy * xy);
    structure.horizontal.values[index] = Math.sqrt(xx);
    structure.vertical.values[index] = Math.sqrt(yy);
    structure.edge.values[index] = Math.sqrt(mean + spread);
    structure.corner.values[index] = Math.sqrt(Math.max(0, mean - spread));
  }
  return structure;
}
