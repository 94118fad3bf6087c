import BorderPanel from "../../components/panels/BorderPanel";
import ColorPanel from "../../components/panels/ColorPanel";
import MetadataPanel from "../../components/panels/MetadataPanel";
import WatermarkPanel from "../../components/panels/WatermarkPanel";
import {
  isBorderActive,
  isColorActive,
  isWatermarkActive,
} from "../../utils/session";
import PresetPanel from "./preset/PresetPanel";

export const PANEL_TOOLS = [
  {
    label: "Preset",
    icon: "crop-outline",
    Panel: PresetPanel,
    isActive: () => false,
  },
  {
    label: "Border",
    icon: "square-outline",
    Panel: BorderPanel,
    isActive: (session) => isBorderActive(session.border),
  },
  {
    label: "Watermark",
    icon: "water-outline",
    Panel: WatermarkPanel,
    isActive: (session) => isWatermarkActive(session.watermark),
  },
  {
    label: "Colour",
    icon: "color-filter-outline",
    Panel: ColorPanel,
    isActive: (session) => isColorActive(session.color),
  },
  {
    label: "Metadata",
    icon: "information-circle-outline",
    Panel: MetadataPanel,
    isActive: (session) => session.metadataMode !== "keepCameraDate",
  },
];

export const EXPORT_TOOL = {
  label: "Export mode",
  shortLabel: "Export",
  icon: "options-outline",
};
