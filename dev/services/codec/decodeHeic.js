import libheif from "libheif-js/wasm-bundle";

/** The primary image of a HEIC file as upright RGBA `{ data, width, height }`, in the file's own color space. */
export async function decodeHeic(bytes) {
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(bytes);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    const width = image.get_width();
    const height = image.get_height();
    const target = {
      data: new Uint8ClampedArray(width * height * 4),
      width,
      height,
    };
    const decoded = await new Promise((resolve) =>
      image.display(target, resolve),
    );
    if (!decoded)
      throw new Error(
        `libheif cannot decode the image: width=${width}, height=${height}`,
      );
    return decoded;
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(decoder.decoder);
  }
}
