// In a browser a worklet is an ordinary function, so only these tests show that one would run on a phone.
import { readdirSync, readFileSync } from "node:fs";

import { createImaging } from "../app/imaging/createImaging";
import { renderSession } from "../app/imaging/render/renderSession";
import { createRunnerPool } from "../app/imaging/runner/createRunnerPool";
import {
  createSession,
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
} from "../app/utils/session";
import { selectPadMode, selectPreset } from "../app/utils/sessionEdits";
import { buildLargeJpeg } from "./helpers/buildLargeJpeg";
import { createTestServices } from "./helpers/createTestServices";
import { createExportFixture } from "./helpers/exportFixture";
import { getMeanDifference } from "./helpers/inspectImage";
import { loadNativeLikeSkia } from "./helpers/nativeLikeSkia";
import {
  CAMERA_EXIF,
  createGradientPhoto,
  createSolidPhoto,
} from "./helpers/photoFixtures";
import {
  createScene,
  drawPixels,
  EVERY_FEATURE_OPTIONS,
} from "./helpers/renderFixtures";
import {
  createWorkletRuntimeModel,
  loadPhoneModule,
} from "./helpers/workletRuntime";

const runtime = createWorkletRuntimeModel();

let skia;
beforeAll(async () => {
  skia = await loadNativeLikeSkia();
});

function listWorkletModules(directory) {
  return readdirSync(directory, { recursive: true })
    .map((name) => `${directory}/${name}`)
    .filter((path) => path.endsWith(".js") && !path.endsWith(".test.js"))
    .filter((path) => readFileSync(path, "utf8").includes('"worklet"'));
}

describe("the runtime model", () => {
  test("refuses a worklet that calls an ordinary function", () => {
    const getAnswer = () => 42;
    function callOrdinaryFunction() {
      "worklet";
      return getAnswer();
    }
    expect(() => runtime.load(callOrdinaryFunction)).toThrow("not a worklet");
  });

  test("refuses a worklet that uses a global that Hermes lacks", () => {
    function createDecoder() {
      "worklet";
      return new TextDecoder();
    }
    expect(() => runtime.load(createDecoder)).toThrow("TextDecoder");
  });
});

test.each(["app/imaging", "app/utils"].flatMap(listWorkletModules))(
  "every worklet that %s exports can be rebuilt on a runtime",
  (modulePath) => {
    const worklets = Object.values(loadPhoneModule(modulePath)).filter(
      (value) => value?.__workletHash,
    );
    expect(() => worklets.forEach(runtime.load)).not.toThrow();
  },
);

test("a live frame that is recorded on a runtime shows the session", async () => {
  const { recordLiveFrame } = loadPhoneModule(
    "app/imaging/render/recordLiveFrame.js",
  );
  const { picture, session, size } = await createScene(
    skia,
    EVERY_FEATURE_OPTIONS,
  );
  const view = {
    frameRect: { x: 0, y: 0, ...size },
    pixelRatio: 1,
    showsUncropped: true,
  };

  const frame = runtime.run(recordLiveFrame, skia, picture, session, view);

  const actual = drawPixels(skia, size, (canvas) => canvas.drawPicture(frame));
  const expected = drawPixels(skia, size, (canvas) =>
    renderSession(skia, canvas, picture, session, size),
  );
  expect(getMeanDifference(actual, expected)).toBe(0);
});

describe("an export whose jobs run on a runtime", () => {
  async function exportPhoto(editSession, runJob) {
    const services = await createTestServices({
      skia,
      runner: createRunnerPool([runJob]),
    });
    const { files } = services;
    const imaging = createImaging(services);
    const bytes = await createGradientPhoto({
      width: 320,
      height: 240,
      orientation: 6,
      exif: CAMERA_EXIF,
      iccProfile: "p3",
    });
    const photo = await imaging.importPhoto(files.addIncomingFile(bytes));
    const logoPath = await imaging.importLogo(
      files.addIncomingFile(await createSolidPhoto({ format: "png" })),
    );
    const { saliencyMap } = await imaging.loadPicture(photo);
    const session = editSession(
      selectPreset(createSession(photo), "instagram-portrait", saliencyMap),
      logoPath,
    );
    const [{ path, isLossless }] = await imaging.exportSession({
      photo,
      session,
      isPro: false,
    });
    return { isLossless, bytes: await files.readBytes(path) };
  }

  const applyEveryFeature = (session, logoPath) => ({
    ...selectPadMode(session, "blur", null),
    color: { brightness: 10, contrast: 10, saturation: 10 },
    border: {
      ...DEFAULT_BORDER,
      enabled: true,
      radiusPct: 5,
      showCaption: true,
    },
    watermark: { ...DEFAULT_WATERMARK, enabled: true, text: "Ada", logoPath },
  });

  test.each([
    [
      "a lossless crop",
      (session) => ({
        ...session,
        presetId: "free",
        cropRect: { x: 0, y: 0, w: 0.51, h: 0.51 },
      }),
      true,
    ],
    [
      "a styled PNG",
      (...args) => ({ ...applyEveryFeature(...args), format: "png" }),
      false,
    ],
    [
      "a Social JPEG",
      (session) => ({ ...session, exportTier: "social" }),
      false,
    ],
  ])("gives the same file for %s", async (_, editSession, isLossless) => {
    const { JOBS } = loadPhoneModule("app/imaging/runner/jobs.js");

    const actual = await exportPhoto(editSession, (jobName, input) =>
      runtime.run(JOBS[jobName], skia, input),
    );

    const expected = await exportPhoto(editSession, (jobName, input) =>
      JOBS[jobName](skia, input),
    );
    expect(actual.isLossless).toBe(isLossless);
    expect(Buffer.compare(actual.bytes, expected.bytes)).toBe(0);
  });
});

test.each([
  ["indexed and cropped", false, "jpeg"],
  ["cut at its restart markers and decoded", true, "png"],
])(
  "a JPEG that is %s on a runtime gives the same file",
  async (_, hasRestartMarkers, format) => {
    const { JOBS } = loadPhoneModule("app/imaging/runner/jobs.js");
    const runJob = (jobName, input) => runtime.run(JOBS[jobName], skia, input);
    async function exportCrop(overrides) {
      const { exportBytes } = await createExportFixture({ skia, ...overrides });
      return exportBytes(
        buildLargeJpeg({ hasRestartMarkers, orientation: 5 }),
        {
          presetId: "free",
          cropRect: { x: 0, y: 0, w: 0.1, h: 0.1 },
          isCropPlaced: true,
          format,
        },
      );
    }

    const actual = await exportCrop({
      runner: createRunnerPool([runJob, runJob]),
    });

    expect(Buffer.compare(actual, await exportCrop())).toBe(0);
  },
);
