import { readFrame } from "../../app/imaging/jpeg/readFrame";
import { cropJpegLosslessly } from "../../app/imaging/lossless/cropJpegLosslessly";
import { createTestRunner } from "./createTestRunner";
import { createMemoryFiles } from "./memoryServices";

/** The services and the fields of a Photo that work on a JPEG's coefficients needs. No probe checks `bytes`. */
export function storeJpeg(bytes) {
  const files = createMemoryFiles();
  const path = "photos/source.jpg";
  files.bytesByPath.set(path, new Uint8Array(bytes));
  const jpegFrame = readFrame(bytes);
  return {
    services: { files, runner: createTestRunner(null) },
    photo: {
      path,
      byteLength: bytes.length,
      jpegFrame,
      width: jpegFrame?.width,
      height: jpegFrame?.height,
    },
  };
}

export function cropJpegBytes(bytes, plan) {
  const { services, photo } = storeJpeg(bytes);
  return cropJpegLosslessly(services, photo, plan);
}
