import { STYLE_TOOLS } from "../../components/panels/styleTools";
import PresetPanel from "./preset/PresetPanel";

export const PANEL_TOOLS = [
  {
    label: "Preset",
    icon: "crop-outline",
    Panel: PresetPanel,
    isActive: () => false,
  },
  ...Object.values(STYLE_TOOLS),
];

export const EXPORT_TOOL = {
  label: "Export mode",
  shortLabel: "Export",
  icon: "options-outline",
};
