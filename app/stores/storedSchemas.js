// The shapes of stored data. docs/stored-data.md describes them and how to change them.
import * as v from "valibot";
import { getPresetName } from "../utils/presets";
import {
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
  MAX_SLIDE_COUNT,
  NEUTRAL_COLOR,
  RANGES,
} from "../utils/session";

function createRangeSchema({ min, max }) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

// A stored path is later deleted, so it must name a single file inside `directory`.
function createPathSchema(directory) {
  return v.pipe(
    v.string(),
    v.regex(new RegExp(`^${directory}/[\\w-]+\\.\\w+$`)),
  );
}

const idSchema = v.pipe(v.string(), v.regex(/^[\w-]+$/));
const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const fractionSchema = createRangeSchema({ min: 0, max: 1 });
const hexColorSchema = v.pipe(v.string(), v.hexColor());
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const padModeSchema = v.picklist(["none", "blur", "solid"]);
const exportTierSchema = v.picklist(["original", "social"]);
const formatSchema = v.picklist(["jpeg", "png"]);
const presetIdSchema = v.pipe(
  v.string(),
  v.check((presetId) => getPresetName(presetId) !== undefined),
);

const borderSchema = v.object({
  enabled: v.boolean(),
  radiusPct: createRangeSchema(RANGES.radiusPct),
  thicknessPct: createRangeSchema(RANGES.thicknessPct),
  color: hexColorSchema,
  showCaption: v.boolean(),
});

const watermarkSchema = v.object({
  enabled: v.boolean(),
  text: v.string(),
  secondLine: v.string(),
  fontId: v.picklist(["sans", "serif", "mono", "script"]),
  logoPath: v.nullable(createPathSchema("logos")),
  opacity: createRangeSchema(RANGES.opacity),
  marginPct: createRangeSchema(RANGES.marginPct),
  sizePct: createRangeSchema(RANGES.sizePct),
  layout: v.picklist(["single", "tileDiagonal", "tileVertical"]),
  anchor: v.pipe(createRangeSchema({ min: 0, max: 8 }), v.integer()),
  spacingPct: createRangeSchema(RANGES.spacingPct),
  color: hexColorSchema,
  keepClear: v.boolean(),
});

const colorSchema = v.object({
  brightness: createRangeSchema(RANGES.brightness),
  contrast: createRangeSchema(RANGES.contrast),
  saturation: createRangeSchema(RANGES.saturation),
});

const styleFields = {
  border: borderSchema,
  watermark: watermarkSchema,
  color: colorSchema,
  padMode: padModeSchema,
  padColor: hexColorSchema,
};

const sizeFields = {
  presetId: presetIdSchema,
  cropRect: v.object({
    x: fractionSchema,
    y: fractionSchema,
    w: v.pipe(fractionSchema, v.gtValue(0)),
    h: v.pipe(fractionSchema, v.gtValue(0)),
  }),
  isCropPlaced: v.boolean(),
  padMode: padModeSchema,
};

const exportFields = {
  metadataMode: v.picklist(["keepCameraDate", "keepAll", "stripAll"]),
  exportTier: exportTierSchema,
  format: formatSchema,
};

const sessionSchema = v.object({
  id: idSchema,
  sourceUri: createPathSchema("photos"),
  sourceWidth: countSchema,
  sourceHeight: countSchema,
  blockGrid: v.nullable(
    v.object({
      stepX: countSchema,
      stepY: countSchema,
      offsetX: v.number(),
      offsetY: v.number(),
    }),
  ),
  hasCameraData: v.boolean(),
  customRatio: v.object({ ratioW: countSchema, ratioH: countSchema }),
  slideCount: v.pipe(countSchema, v.maxValue(MAX_SLIDE_COUNT)),
  extraSizes: v.array(v.object(sizeFields)),
  rotation: v.picklist([0, 90, 180, 270]),
  straighten: createRangeSchema(RANGES.straighten),
  flipH: v.boolean(),
  flipV: v.boolean(),
  updatedAt: timestampSchema,
  ...sizeFields,
  ...styleFields,
  ...exportFields,
});

export const recentEditSchema = v.object({
  id: idSchema,
  sessionJson: v.pipe(v.string(), v.parseJson(), sessionSchema),
  thumbnailPath: createPathSchema("cache/thumbnails"),
  exportedAt: timestampSchema,
});

export const savedStyleSchema = v.object({
  id: idSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  createdAt: timestampSchema,
  ...styleFields,
});

const draftFields = { id: idSchema, updatedAt: timestampSchema };

export const draftSchema = v.variant("kind", [
  v.object({ ...draftFields, kind: v.literal("edit"), session: sessionSchema }),
  v.object({
    ...draftFields,
    kind: v.literal("batch"),
    settings: v.object({
      presetId: presetIdSchema,
      extraPresetIds: v.array(presetIdSchema),
      isColorEnabled: v.boolean(),
      ...styleFields,
      ...exportFields,
    }),
    items: v.pipe(
      v.array(v.object({ name: v.string(), session: sessionSchema })),
      v.nonEmpty(),
    ),
  }),
]);

// A missing or damaged preference takes its default and leaves the others as they are.
export const preferencesSchema = v.object({
  lastBorder: v.fallback(borderSchema, DEFAULT_BORDER),
  lastWatermark: v.fallback(watermarkSchema, DEFAULT_WATERMARK),
  lastColor: v.fallback(colorSchema, NEUTRAL_COLOR),
  keepLocation: v.fallback(v.boolean(), false),
  lastExportTier: v.fallback(exportTierSchema, "original"),
  lastFormat: v.fallback(formatSchema, "jpeg"),
  lastSizeSet: v.fallback(v.array(presetIdSchema), []),
  showSafeZones: v.fallback(v.boolean(), true),
});
