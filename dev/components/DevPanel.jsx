import Constants from "expo-constants";
import { Pressable } from "react-native";
import { useStore } from "zustand";
import DevDialog from "./DevDialog";
import styles from "./devStyles";

/** Steers the stand-ins. While closed, it is a thin handle at the top edge, above every control. */
export default function DevPanel({ standInStore, children }) {
  const isOpen = useStore(standInStore, (state) => state.isPanelOpen);

  if (isOpen) {
    return (
      <DevDialog
        title="Stand-ins"
        onClose={() => standInStore.setState({ isPanelOpen: false })}
      >
        {children}
      </DevDialog>
    );
  }

  return (
    <Pressable
      id="dev-panel-handle"
      role="button"
      aria-label="Dev panel"
      hitSlop={12}
      style={[styles.handle, { top: Constants.statusBarHeight }]}
      onPress={() => standInStore.setState({ isPanelOpen: true })}
    />
  );
}
