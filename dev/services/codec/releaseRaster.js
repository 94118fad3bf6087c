/** Frees the pixels now. Left to the garbage collector, the tiles of one export add up to hundreds of megabytes. */
export function releaseRaster({ pixels }) {
  // An undelivered message is dropped with its buffers. ArrayBuffer.transfer does not free one that was posted here.
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(null, [pixels.buffer]);
  port1.close();
  port2.close();
}
