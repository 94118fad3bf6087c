import {
  array,
  assert,
  constantFrom,
  nat,
  oneof,
  property,
  record,
} from "fast-check";
import sharp from "sharp";

import {
  createBox,
  createHeicContainer,
  createXmp,
  joinBytes,
} from "../../../test/helpers/containerFixtures";
import { containsText } from "../../../test/helpers/inspectImage";
import {
  createGpsPhoto,
  createSolidPhoto,
} from "../../../test/helpers/photoFixtures";
import { ErrorCode } from "../../utils/errors";
import { MAX_SOURCE_PIXELS } from "../../utils/tierLimits";
import { writeMetadata } from "../metadata/writeMetadata";
import { probeImage } from "./probeImage";
import { removeColorProfile } from "./removeColorProfile";

const FORMATS = ["jpeg", "png", "webp", "gif", "avif", "heic"];
const RUNS_PER_FORMAT = 1700;
const REFUSAL_CODES = [ErrorCode.PhotoUnreadable, ErrorCode.PhotoTooLarge];
const PLACE_NAME = "Montmartre";
// The directory entry that points to GPS tags: id 0x8825, type LONG, count 1.
const GPS_POINTER_ENTRY = Buffer.from("8825000400000001", "hex");

const MUTATORS = {
  overwrite: (head, tail, values) =>
    joinBytes(head, values, tail.subarray(values.length)),
  insert: (head, tail, values) => joinBytes(head, values, tail),
  remove: (head, tail, values) => joinBytes(head, tail.subarray(values.length)),
  truncate: (head) => head.slice(),
};

const mutationArbitrary = record({
  // Overwriting keeps the later structure in position, so it reaches the most code.
  kind: constantFrom(...Array(6).fill("overwrite"), ...Object.keys(MUTATORS)),
  position: nat(),
  values: array(oneof(nat(255), constantFrom(0, 0x80, 0xff)), {
    minLength: 1,
    maxLength: 4,
  }),
});

function applyMutation(bytes, { kind, position, values }) {
  const offset = position % (bytes.length + 1);
  return MUTATORS[kind](
    bytes.subarray(0, offset),
    bytes.subarray(offset),
    values,
  );
}

async function createSeedFile(format) {
  const options = {
    width: 16,
    height: 8,
    orientation: 6,
    iccProfile: "p3",
    xmp: createXmp(`aux:Lens="50mm" photoshop:City="${PLACE_NAME}"`),
  };
  if (format !== "heic") return createGpsPhoto({ ...options, format });
  const { exif, icc } = await sharp(await createGpsPhoto(options)).metadata();
  return createHeicContainer({
    tiffBytes: exif.subarray("Exif\0\0".length),
    properties: [createBox("colr", "prof", icc), createBox("irot", [3])],
  });
}

function probeOrRefuse(bytes) {
  try {
    return probeImage(bytes);
  } catch (error) {
    if (REFUSAL_CODES.includes(error.code)) return null;
    throw error;
  }
}

it.each(FORMATS)(
  "a mutated %s is refused, or read without leaking its location",
  async (format) => {
    const seedBytes = await createSeedFile(format);
    const encodedBytes = await createSolidPhoto({ width: 8, height: 8 });
    let acceptedCount = 0;

    function checkMutations(mutations) {
      const bytes = mutations.reduce(applyMutation, seedBytes);
      const photo = probeOrRefuse(bytes);
      if (!photo) return;
      acceptedCount += 1;
      expect(photo.width * photo.height).toBeGreaterThan(0);
      expect(photo.width * photo.height).toBeLessThanOrEqual(MAX_SOURCE_PIXELS);
      expect(removeColorProfile(bytes).length).toBeLessThanOrEqual(
        bytes.length,
      );
      const savedBytes = Buffer.concat(
        writeMetadata(encodedBytes, {
          metadata: photo.metadata,
          policy: { keepCameraDate: true, keepLocation: false },
          iccBytes: photo.colorProfile?.iccBytes,
        }),
      );
      expect(containsText(savedBytes, PLACE_NAME)).toBe(false);
      expect(Buffer.from(savedBytes).includes(GPS_POINTER_ENTRY)).toBe(false);
    }

    assert(
      property(
        array(mutationArbitrary, { minLength: 1, maxLength: 4 }),
        checkMutations,
      ),
      { seed: 1, numRuns: RUNS_PER_FORMAT, unbiased: true },
    );
    expect(acceptedCount).toBeGreaterThan(RUNS_PER_FORMAT / 10);
  },
);
