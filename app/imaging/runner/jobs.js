import { decodeFile } from "../decode/decodeFile";
import { prepareBackdrop, preparePicture } from "../decode/preparePicture";
import { resampleRegion } from "../decode/resampleRegion";
import { renderRasterTile, renderTile } from "../export/renderTile";
import { encodeImage } from "../export/skiaEncoder";
import { findScanMarkers } from "../jpeg/findScanMarkers";
import { indexChunk } from "../jpeg/indexChunk";
import { writeRuns } from "../jpeg/writeRuns";
import { cropBlocks } from "../lossless/cropBlocks";

/** What `runner.run(jobName, input)` can run: synchronous, stateless worklets of the form `(Skia, input) => result`. */
export const JOBS = {
  cropBlocks,
  decodeFile,
  encodeImage,
  findScanMarkers,
  indexChunk,
  prepareBackdrop,
  preparePicture,
  renderRasterTile,
  renderTile,
  resampleRegion,
  writeRuns,
};
