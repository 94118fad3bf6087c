/** Frees the pixels now. Left to the garbage collector, the tiles of one export add up to hundreds of megabytes. */
export function releaseRaster({ pixels }) {
  pixels.buffer.transfer(0);
}
