import FinalPane from "./FinalPane";
import MockupPane from "./MockupPane";

/** Shared by the Preview screen and the sidebar. Each Pane takes `edit` and `tabName`. */
export const PREVIEW_TABS = [
  { name: "Final", icon: "image-outline", Pane: FinalPane },
  { name: "Profile", icon: "person-circle-outline", Pane: MockupPane },
  { name: "Feed", icon: "newspaper-outline", Pane: MockupPane, isTall: true },
  {
    name: "Immersive",
    icon: "phone-portrait-outline",
    Pane: MockupPane,
    isTall: true,
  },
  { name: "Masonry", icon: "grid-outline", Pane: MockupPane },
  { name: "Watch", icon: "play-circle-outline", Pane: MockupPane },
];
