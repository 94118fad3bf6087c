/** As many columns as fit in `gridWidth` at `minTileWidth`, and at least two. */
export function getColumnCount({ gridWidth, minTileWidth, gap }) {
  return Math.max(2, Math.floor((gridWidth + gap) / (minTileWidth + gap)));
}

/** The width of equal tiles that fill `gridWidth`. */
export function getTileWidth({ gridWidth, minTileWidth, gap }) {
  const columnCount = getColumnCount({ gridWidth, minTileWidth, gap });
  return Math.floor((gridWidth - gap * (columnCount - 1)) / columnCount);
}
