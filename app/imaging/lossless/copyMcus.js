import { completeTable, TableClass } from "../jpeg/huffmanTable";
import { openIndexedCutter } from "../jpeg/indexedCutter";
import { mapCutRects } from "../jpeg/mapJpegBands";

/** Whether the MCUs inside the crop have the same bits in the output as in the source. */
export function canCopyMcus(
  { restartInterval, components },
  { reversesX, reversesY, transposes },
) {
  const hasEveryCode = ({ dcTable, acTable }) =>
    completeTable(dcTable, TableClass.DC) === dcTable &&
    completeTable(acTable, TableClass.AC) === acTable;
  return (
    restartInterval === 0 &&
    !(reversesX || reversesY || transposes) &&
    components.every(hasEveryCode)
  );
}

/** The whole MCUs of `rect`, and the strips of partial ones to their right and below them. */
function splitOffEdges({ x, y, width, height }, { mcuWidth, mcuHeight }) {
  const innerRect = {
    x,
    y,
    width: width - (width % mcuWidth),
    height: height - (height % mcuHeight),
  };
  const edgeRects = [
    { ...innerRect, x: x + innerRect.width, width: width % mcuWidth },
    { x, y: y + innerRect.height, width, height: height % mcuHeight },
  ];
  return {
    innerRect,
    edgeRects: edgeRects.filter((rect) => rect.width > 0 && rect.height > 0),
  };
}

/** The Parts of `rect`, or null for a damaged file. Only its edges go through `cropBand`; the rest is not read again. */
export async function copyMcus(services, { photo, rect }, cropBand) {
  const { jpegFrame } = photo;
  const cutter = await openIndexedCutter(services, photo, rect);
  if (!cutter) return null;

  const { innerRect, edgeRects } = splitOffEdges(rect, jpegFrame);
  const edges = { jpegFrame, cutter, rects: edgeRects, margin: 0 };
  const [edgeParts, innerParts] = await Promise.all([
    mapCutRects(services.runner, edges, cropBand),
    cutter.listParts(innerRect),
  ]);
  return edgeParts && [...innerParts, ...edgeParts];
}
