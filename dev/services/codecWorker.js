import { transfer } from "comlink";

import { createCanvasEncoder } from "./codec/canvasEncoder";
import { decodeVideoFrame } from "./codec/decodeVideoFrame";
import { exposeWorker } from "./exposeWorker";

const encodersById = new Map();

exposeWorker({
  async decode(buffer, options) {
    const videoFrame = await decodeVideoFrame(buffer, options);
    return transfer(videoFrame, [videoFrame]);
  },

  createEncoder(size) {
    const encoderId = crypto.randomUUID();
    encodersById.set(encoderId, createCanvasEncoder(size));
    return encoderId;
  },

  writeTile: (encoderId, raster, position) =>
    encodersById.get(encoderId).writeTile(raster, position),

  async encode(encoderId, options) {
    const bytes = await encodersById.get(encoderId).encode(options);
    return transfer(bytes, [bytes.buffer]);
  },

  closeEncoder(encoderId) {
    // The encoder is missing when the worker that created it has died.
    encodersById.get(encoderId)?.close();
    encodersById.delete(encoderId);
  },
});
