import { SHARED_TOOLS } from "../../components/panels/sharedTools";
import BatchColorPanel from "./panels/BatchColorPanel";
import BatchMetadataPanel from "./panels/BatchMetadataPanel";
import BatchPresetPanel from "./panels/BatchPresetPanel";
import BatchSizesPanel from "./panels/BatchSizesPanel";

/** The Editor's tools, with their own panel where a batch differs from a single photo. */
export const BATCH_TOOLS = [
  { ...SHARED_TOOLS.preset, Panel: BatchPresetPanel },
  SHARED_TOOLS.border,
  SHARED_TOOLS.watermark,
  { ...SHARED_TOOLS.color, Panel: BatchColorPanel },
  { ...SHARED_TOOLS.metadata, Panel: BatchMetadataPanel },
  {
    label: "More sizes",
    shortLabel: "Sizes",
    icon: "duplicate-outline",
    Panel: BatchSizesPanel,
    isActive: (session) => session.extraSizes.length > 0,
  },
];
