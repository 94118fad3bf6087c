import {
  isBorderActive,
  isColorActive,
  isWatermarkActive,
} from "../../utils/session";
import BorderPanel from "./BorderPanel";
import ColorPanel from "./ColorPanel";
import MetadataPanel from "./MetadataPanel";
import WatermarkPanel from "./WatermarkPanel";

/** The tools that the Editor and Batch share. Each screen supplies its own Preset panel. */
export const SHARED_TOOLS = {
  preset: { label: "Preset", icon: "crop-outline", isActive: () => false },
  border: {
    label: "Border",
    icon: "square-outline",
    Panel: BorderPanel,
    isActive: (session) => isBorderActive(session.border),
  },
  watermark: {
    label: "Watermark",
    icon: "water-outline",
    Panel: WatermarkPanel,
    isActive: (session) => isWatermarkActive(session.watermark),
  },
  color: {
    label: "Colour",
    icon: "color-filter-outline",
    Panel: ColorPanel,
    isActive: (session) => isColorActive(session.color),
  },
  metadata: {
    label: "Metadata",
    icon: "information-circle-outline",
    Panel: MetadataPanel,
    isActive: (session) => session.metadataMode !== "keepCameraDate",
  },
};
