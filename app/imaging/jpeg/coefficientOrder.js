export const BLOCK_SIDE = 8;
export const BLOCK_LENGTH = 64;

function createZigzagOrder() {
  const order = [];
  for (let diagonal = 0; diagonal < 2 * BLOCK_SIDE - 1; diagonal++) {
    for (let step = 0; step <= diagonal; step++) {
      const row = diagonal % 2 === 1 ? step : diagonal - step;
      const column = diagonal - row;
      if (row < BLOCK_SIDE && column < BLOCK_SIDE) {
        order.push(row * BLOCK_SIDE + column);
      }
    }
  }
  return order;
}

/** The row-major index of each coefficient, in the zigzag order in which a JPEG stores them. */
export const ZIGZAG_ORDER = createZigzagOrder();

/**
 * What `plan` does to the coefficient at each zigzag index. Reversing an axis negates its odd
 * frequencies, and transposing swaps the two frequencies, so neither loses anything.
 */
export function createCoefficientMap({ reversesX, reversesY, transposes }) {
  "worklet";
  const targetIndexes = new Uint8Array(BLOCK_LENGTH);
  const negationMasks = new Int8Array(BLOCK_LENGTH);
  ZIGZAG_ORDER.forEach((rowMajorIndex, index) => {
    const frequencyX = rowMajorIndex % BLOCK_SIDE;
    const frequencyY = Math.floor(rowMajorIndex / BLOCK_SIDE);
    const negatesX = reversesX && frequencyX % 2 === 1;
    const negatesY = reversesY && frequencyY % 2 === 1;
    negationMasks[index] = negatesX === negatesY ? 0 : ~0;
    targetIndexes[index] = transposes
      ? ZIGZAG_ORDER.indexOf(frequencyX * BLOCK_SIDE + frequencyY)
      : index;
  });
  return { targetIndexes, negationMasks };
}
