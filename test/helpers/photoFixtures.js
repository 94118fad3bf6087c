import sharp from "sharp";

/** Colors of the four quarters as they appear on screen, whatever the stored orientation. */
export const QUARTER_COLORS = {
  topLeft: [220, 30, 30],
  topRight: [30, 180, 60],
  bottomLeft: [30, 60, 220],
  bottomRight: [240, 220, 40],
};

/** In sharp's notation: IFD0 is the image directory, IFD2 the Exif directory and IFD3 the GPS directory. */
export const CAMERA_EXIF = {
  IFD0: {
    Make: "Canon",
    Model: "Canon EOS R5",
    Artist: "Ada Example",
    Copyright: "Ada Example 2024",
    Software: "Firmware 1.8",
  },
  IFD2: {
    DateTimeOriginal: "2024:05:17 14:30:05",
    OffsetTimeOriginal: "+02:00",
    ExposureTime: "1/250",
    FNumber: "28/10",
    ISOSpeedRatings: "200",
    FocalLength: "50/1",
    LensModel: "RF50mm F1.8 STM",
    BodySerialNumber: "SERIAL-0123456",
  },
};

export const LOCATION = { latitude: 48.8584, longitude: 2.2945 };

export const CAMERA_AND_GPS_EXIF = {
  ...CAMERA_EXIF,
  IFD3: {
    GPSLatitudeRef: "N",
    GPSLatitude: "48/1 51/1 3024/100",
    GPSLongitudeRef: "E",
    GPSLongitude: "2/1 17/1 4020/100",
  },
};

// For each EXIF orientation, the upright position of the stored pixel (x, y).
const UPRIGHT_POSITIONS = {
  1: (x, y) => [x, y],
  2: (x, y, maxX) => [maxX - x, y],
  3: (x, y, maxX, maxY) => [maxX - x, maxY - y],
  4: (x, y, maxX, maxY) => [x, maxY - y],
  5: (x, y) => [y, x],
  6: (x, y, maxX) => [maxX - y, x],
  7: (x, y, maxX, maxY) => [maxX - y, maxY - x],
  8: (x, y, maxX, maxY) => [y, maxY - x],
};

function createStoredImage({ width, height, orientation, getColor }) {
  const [storedWidth, storedHeight] =
    orientation >= 5 ? [height, width] : [width, height];
  const channels = getColor(0, 0).length;
  const pixels = Buffer.alloc(width * height * channels);
  const getUprightPosition = UPRIGHT_POSITIONS[orientation];
  let offset = 0;
  for (let y = 0; y < storedHeight; y += 1) {
    for (let x = 0; x < storedWidth; x += 1) {
      const position = getUprightPosition(x, y, width - 1, height - 1);
      const color = getColor(position[0], position[1]);
      for (let channel = 0; channel < channels; channel += 1) {
        pixels[offset + channel] = color[channel];
      }
      offset += channels;
    }
  }
  return sharp(pixels, {
    raw: { width: storedWidth, height: storedHeight, channels },
  });
}

async function encodeImage(image, options) {
  const { format = "jpeg", orientation = 1, encoderOptions } = options;
  if (options.exif) image.withExif(options.exif);
  if (options.xmp) image.withXmp(options.xmp);
  if (orientation !== 1) image.withMetadata({ orientation });
  if (options.iccProfile) image.withIccProfile(options.iccProfile);
  // Giving PNG a quality would make sharp reduce it to a palette.
  const qualityOptions = format === "png" ? {} : { quality: 95 };
  image.toFormat(format, { ...qualityOptions, ...encoderOptions });
  return new Uint8Array(await image.toBuffer());
}

/**
 * Encodes a photo whose upright pixel (x, y) is `getColor(x, y)`, an sRGB or sRGB-and-alpha array.
 * `width` and `height` are upright. Every builder in this file also takes these options:
 * `format` ("jpeg", "png", "webp", "gif", "avif"), `orientation` (1 to 8), `exif`, `xmp`,
 * `iccProfile` ("p3", "srgb": pixels are converted to it) and sharp's `encoderOptions`.
 */
export function createPhoto(options) {
  const { width = 64, height = 32, orientation = 1, getColor } = options;
  return encodeImage(
    createStoredImage({ width, height, orientation, getColor }),
    options,
  );
}

export function createQuartersPhoto(options = {}) {
  const { width = 64, height = 32 } = options;
  const { topLeft, topRight, bottomLeft, bottomRight } = QUARTER_COLORS;
  function getColor(x, y) {
    if (y < height / 2) return x < width / 2 ? topLeft : topRight;
    return x < width / 2 ? bottomLeft : bottomRight;
  }
  return createPhoto({ ...options, getColor });
}

/** `color` is [r, g, b] or [r, g, b, a], each 0 to 255. Fast at any size. */
export function createSolidPhoto(options = {}) {
  const { width = 64, height = 32, color = [128, 128, 128] } = options;
  const [r, g, b, alpha = 255] = color;
  const isTransposed = options.orientation >= 5;
  const image = sharp({
    create: {
      width: isTransposed ? height : width,
      height: isTransposed ? width : height,
      channels: color.length,
      background: { r, g, b, alpha: alpha / 255 },
    },
  });
  return encodeImage(image, options);
}

/** Quarters with camera, date, serial number and GPS tags. */
export function createGpsPhoto(options = {}) {
  return createQuartersPhoto({ ...options, exif: CAMERA_AND_GPS_EXIF });
}

/** sRGB's pure red, stored as about (234, 51, 35) and tagged Display P3. */
export function createP3RedPhoto(options = {}) {
  return createSolidPhoto({ ...options, color: [255, 0, 0], iccProfile: "p3" });
}

/** Vertical black and white stripes, each one pixel wide. */
export function createStripesPhoto(options = {}) {
  const colors = [
    [0, 0, 0],
    [255, 255, 255],
  ];
  return createPhoto({ ...options, getColor: (x) => colors[x % 2] });
}

/** Red rises from left to right and green from top to bottom. */
export function createGradientPhoto(options = {}) {
  const { width = 64, height = 32 } = options;
  return createPhoto({
    ...options,
    getColor: (x, y) => [(x * 256) / width, (y * 256) / height, 128],
  });
}

/** The first half of a JPEG: sound headers, and a scan that stops early. */
export async function createTruncatedJpeg() {
  const bytes = await createGradientPhoto({ width: 512, height: 512 });
  return bytes.slice(0, bytes.length / 2);
}
