import { transfer } from "comlink";

import { createCanvasEncoder } from "./codec/canvasEncoder";
import { decodeFrame } from "./codec/decodeFrame";
import { readFrameRegion } from "./codec/readFrameRegion";
import { exposeWorker } from "./exposeWorker";

// The decoded photos and the encoders that the page holds open.
const handles = new Map();

function addHandle(handle) {
  const handleId = crypto.randomUUID();
  handles.set(handleId, handle);
  return handleId;
}

exposeWorker({
  async decode(uri, photo, request) {
    const response = await fetch(uri);
    const frame = await decodeFrame(
      await response.arrayBuffer(),
      photo,
      request,
    );
    const handleId = addHandle({
      readRegion: (region) => readFrameRegion(frame, photo, region),
      close: () => frame.image.close(),
    });
    return { handleId, isSrgb: frame.isSrgb };
  },

  readRegion(handleId, region) {
    const raster = handles.get(handleId).readRegion(region);
    return transfer(raster, [raster.pixels.buffer]);
  },

  createEncoder: (size) => addHandle(createCanvasEncoder(size)),

  writeTile: (handleId, raster, position) =>
    handles.get(handleId).writeTile(raster, position),

  async encode(handleId, options) {
    const bytes = await handles.get(handleId).encode(options);
    return transfer(bytes, [bytes.buffer]);
  },

  close(handleId) {
    // The handle is missing when the worker that issued it has died.
    handles.get(handleId)?.close();
    handles.delete(handleId);
  },
});
