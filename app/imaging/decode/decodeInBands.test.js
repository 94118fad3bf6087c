import { range } from "es-toolkit";
import sharp from "sharp";

import { buildLargeJpeg } from "../../../test/helpers/buildLargeJpeg";
import { createExportFixture } from "../../../test/helpers/exportFixture";
import {
  getMeanDifference,
  readPixels,
} from "../../../test/helpers/inspectImage";
import { loadNativeLikeSkia } from "../../../test/helpers/nativeLikeSkia";
import { drawPixels } from "../../../test/helpers/renderFixtures";
import { ErrorCode } from "../../utils/errors";
import { roundRectOutward } from "../rects";
import { JOBS } from "../runner/jobs";
import { decodeInBands } from "./decodeInBands";
import { resampleRegion } from "./resampleRegion";

// From the top left, which is the stored image's partial MCU in the mirrored orientations.
const BOUNDS = { x: 0, y: 0, width: 400, height: 320 };

let fixture;
beforeAll(async () => {
  fixture = await createExportFixture({ skia: await loadNativeLikeSkia() });
});
afterEach(() => jest.restoreAllMocks());

/** The mean difference between BOUNDS at `size` as decoded in bands, and as sharp decodes and resizes it. */
async function measureError(source, divisor, size) {
  const { services, importBytes } = fixture;
  const photo = await importBytes(source);
  const { pieces, toImageRect } = await decodeInBands(services, photo, BOUNDS, {
    divisor,
  });
  const rect = toImageRect(BOUNDS);
  const image = resampleRegion(services.skia, {
    pieces,
    rect,
    bounds: roundRectOutward(rect),
    size,
  });

  const expected = await sharp(source, { autoOrient: true })
    .extract({ ...BOUNDS, left: BOUNDS.x, top: BOUNDS.y })
    .resize(size.width, size.height)
    .png()
    .toBuffer();
  return getMeanDifference(
    drawPixels(services.skia, size, (canvas) => canvas.drawImage(image, 0, 0)),
    await readPixels(expected),
  );
}

describe.each(range(1, 9))("in orientation %i", (orientation) => {
  it("decodes exactly the pixels that sharp does", async () => {
    expect(await measureError(buildLargeJpeg({ orientation }), 1, BOUNDS)).toBe(
      0,
    );
  });

  it("reduces the bands without moving them", async () => {
    const size = { width: 80, height: 64 };
    // A shift by one source pixel measures at least 1.4.
    expect(
      await measureError(buildLargeJpeg({ orientation }), 4, size),
    ).toBeLessThan(1.1);
  });
});

describe("an export of a JPEG with restart markers", () => {
  const OPTIONS = {
    presetId: "free",
    cropRect: { x: 0.1, y: 0.1, w: 0.2, h: 0.3 },
    isCropPlaced: true,
    format: "png",
  };
  const buildSource = () => buildLargeJpeg({ hasRestartMarkers: true });

  it("has the pixels of an export that is decoded whole", async () => {
    const actual = await fixture.exportBytes(buildSource(), OPTIONS);
    const expected = await fixture.exportBytes(buildLargeJpeg(), OPTIONS);
    expect(Buffer.compare(actual, expected)).toBe(0);
  });

  it("is decoded whole when a restart marker is damaged", async () => {
    const source = Buffer.from(buildSource());
    source[source.lastIndexOf(Buffer.from([0xff, 0xd1])) + 1] = 0xd2;
    const actual = await fixture.exportBytes(source, OPTIONS);
    const expected = await fixture.exportBytes(buildSource(), OPTIONS);
    expect(Buffer.compare(actual, expected)).toBe(0);
  });

  it("disposes the other bands when one fails to decode", async () => {
    const disposeSpies = [];
    jest.spyOn(JOBS, "decodeFile").mockImplementation(() => {
      if (disposeSpies.length === 2) throw new Error("Out of memory");
      const dispose = jest.fn();
      disposeSpies.push(dispose);

      return { dispose };
    });

    await expect(
      fixture.exportBytes(buildSource(), OPTIONS),
    ).rejects.toMatchObject({ code: ErrorCode.RenderFailed });

    expect(disposeSpies.map((spy) => spy.mock.calls.length)).toEqual([1, 1]);
  });
});
