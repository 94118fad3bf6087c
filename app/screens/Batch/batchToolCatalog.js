import { PANEL_TOOLS } from "../Editor/toolCatalog";
import BatchColorPanel from "./panels/BatchColorPanel";
import BatchMetadataPanel from "./panels/BatchMetadataPanel";
import BatchPresetPanel from "./panels/BatchPresetPanel";
import BatchSizesPanel from "./panels/BatchSizesPanel";

const [PRESET, BORDER, WATERMARK, COLOR, METADATA] = PANEL_TOOLS;

/** The Editor's tools, with their own panel where a batch differs from a single photo. */
export const BATCH_TOOLS = [
  { ...PRESET, Panel: BatchPresetPanel },
  BORDER,
  WATERMARK,
  { ...COLOR, Panel: BatchColorPanel },
  { ...METADATA, Panel: BatchMetadataPanel },
  {
    label: "More sizes",
    shortLabel: "Sizes",
    icon: "duplicate-outline",
    Panel: BatchSizesPanel,
    isActive: (session) => session.extraSizes.length > 0,
  },
];
