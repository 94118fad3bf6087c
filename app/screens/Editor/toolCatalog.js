import { SHARED_TOOLS } from "../../components/panels/sharedTools";
import PresetPanel from "./preset/PresetPanel";

export const PANEL_TOOLS = {
  ...SHARED_TOOLS,
  preset: { ...SHARED_TOOLS.preset, Panel: PresetPanel },
};

export const EXPORT_TOOL = {
  label: "Export mode",
  shortLabel: "Export",
  icon: "options-outline",
};
