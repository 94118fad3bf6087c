import { decodeFile } from "../decode/decodeFile";
import { prepareBackdrop, preparePicture } from "../decode/preparePicture";
import { resampleRegion } from "../decode/resampleRegion";
import { cropJpeg } from "../export/losslessExport";
import { renderRasterTile, renderTile } from "../export/renderTile";
import { encodeImage } from "../export/skiaEncoder";

/** What `runner.run(jobName, input)` can run: synchronous, stateless worklets of the form `(Skia, input) => result`. */
export const JOBS = {
  cropJpeg,
  decodeFile,
  encodeImage,
  prepareBackdrop,
  preparePicture,
  renderRasterTile,
  renderTile,
  resampleRegion,
};
