/** Keeps the images among `items` (DOM Files, or strings for links), as the device's services do. */
export function createIncomingFiles(items) {
  return [...items]
    .filter((item) => item instanceof File && item.type.startsWith("image/"))
    .map((file) => ({ uri: URL.createObjectURL(file), name: file.name }));
}
