import fc from "fast-check";
import { resizeCrop } from "../../app/utils/cropGeometry";
import {
  flipSession,
  rotateSession,
  straightenSession,
} from "../../app/utils/orientationEdits";
import { PRESETS } from "../../app/utils/presets";
import {
  createSession,
  MAX_SLIDE_COUNT,
  MAX_WATERMARK_LENGTH,
  RANGES,
} from "../../app/utils/session";
import {
  selectCustomRatio,
  selectPadMode,
  selectPreset,
  selectSlideCount,
} from "../../app/utils/sessionEdits";
import { toggleExtraSize } from "../../app/utils/sizeSets";
import { WATERMARK_FONTS } from "../../app/utils/watermarkFonts";

const createRecord = (fields) => fc.record(fields, { noNullPrototype: true });
const createCount = (max) => fc.integer({ min: 1, max });
const createNumber = ({ min, max }) => fc.double({ min, max, noNaN: true });
const createEdit = (editSession, argument) =>
  argument.map((value) => (session) => editSession(session, value));
const mergeGroup = (group) => (session, values) => ({
  ...session,
  [group]: { ...session[group], ...values },
});

const presetId = fc.constantFrom(...PRESETS.map((preset) => preset.id));
const hexColor = fc.stringMatching(/^#[0-9a-f]{6}$/);
const text = fc.string({ unit: "grapheme", maxLength: MAX_WATERMARK_LENGTH });

const photo = createRecord({
  path: fc.constant("photos/photo.jpg"),
  width: createCount(15_000),
  height: createCount(15_000),
  blockGrid: fc.constantFrom(null, {
    stepX: 16,
    stepY: 8,
    offsetX: 3,
    offsetY: 0,
  }),
  metadata: fc.constantFrom({}, { camera: "Camera" }),
});

const border = createRecord({
  enabled: fc.boolean(),
  radiusPct: createNumber(RANGES.radiusPct),
  thicknessPct: createNumber(RANGES.thicknessPct),
  color: hexColor,
  showCaption: fc.boolean(),
});

const watermark = createRecord({
  enabled: fc.boolean(),
  text,
  secondLine: text,
  fontId: fc.constantFrom(...WATERMARK_FONTS.map((font) => font.id)),
  logoPath: fc.constantFrom(null, "logos/logo.png"),
  opacity: createNumber(RANGES.opacity),
  marginPct: createNumber(RANGES.marginPct),
  sizePct: createNumber(RANGES.sizePct),
  layout: fc.constantFrom("single", "tileDiagonal", "tileVertical"),
  anchor: fc.nat(8),
  spacingPct: createNumber(RANGES.spacingPct),
  color: hexColor,
  keepClear: fc.boolean(),
});

const color = createRecord({
  brightness: createNumber(RANGES.brightness),
  contrast: createNumber(RANGES.contrast),
  saturation: createNumber(RANGES.saturation),
});

const outputSettings = createRecord({
  padColor: hexColor,
  metadataMode: fc.constantFrom("keepCameraDate", "keepAll", "stripAll"),
  exportTier: fc.constantFrom("original", "social"),
  format: fc.constantFrom("jpeg", "png"),
});

const edit = fc.oneof(
  createEdit(
    selectPreset,
    fc.oneof(presetId, fc.constantFrom("original", "free")),
  ),
  createEdit(
    selectCustomRatio,
    createRecord({ ratioW: createCount(99), ratioH: createCount(99) }),
  ),
  createEdit(selectPadMode, fc.constantFrom("none", "blur", "solid")),
  createEdit(selectSlideCount, createCount(MAX_SLIDE_COUNT)),
  createEdit(toggleExtraSize, presetId),
  createEdit(resizeCrop, createNumber({ min: 0.1, max: 1 })),
  createEdit(rotateSession, createCount(3)),
  createEdit(flipSession, fc.constantFrom("flipH", "flipV")),
  createEdit(straightenSession, createNumber(RANGES.straighten)),
  createEdit(mergeGroup("border"), border),
  createEdit(mergeGroup("watermark"), watermark),
  createEdit(mergeGroup("color"), color),
  createEdit(
    (session, settings) => ({ ...session, ...settings }),
    outputSettings,
  ),
);

/** Sessions made by the editor's own edits, so they hold every field that `createSession` has. */
export const sessionArbitrary = fc
  .tuple(photo, fc.array(edit, { minLength: 1, maxLength: 16 }))
  .map(([sourcePhoto, edits]) =>
    edits.reduce(
      (session, applyEdit) => applyEdit(session),
      createSession(sourcePhoto),
    ),
  );
