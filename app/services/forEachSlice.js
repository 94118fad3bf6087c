import { waitUntilIdle } from "./waitUntilIdle";

const SLICE_BYTE_COUNT = 4 * 1024 * 1024;

/** Passes the bytes of `parts` to the synchronous `writeSlice`, and lets the interface run between the slices of a large part. */
export async function forEachSlice(parts, writeSlice) {
  for (const part of parts) {
    for (let start = 0; start < part.length; start += SLICE_BYTE_COUNT) {
      if (start > 0) await waitUntilIdle();
      writeSlice(part.subarray(start, start + SLICE_BYTE_COUNT));
    }
  }
}
