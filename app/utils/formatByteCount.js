/** Uses decimal units, as the storage settings of iOS and Android do. */
export function formatByteCount(byteCount) {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Number((byteCount / 1e6).toFixed(1));
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${Number((byteCount / 1e9).toFixed(1))} GB`;
}
