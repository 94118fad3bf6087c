import { ActivityIndicator, View } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAppStore } from "../context/AppContext";
import usePhotoDrop from "../hooks/usePhotoDrop";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./DropTarget.styles";
import Icon from "./Icon";

/** Makes its screen accept dropped photos. It covers the screen during a drag, and while a dropped photo opens. */
export default function DropTarget() {
  const { isHovering, isOpening } = usePhotoDrop();
  const hasDialog = useAppStore("notices", (state) => state.dialogs.length > 0);
  const isVisible = isHovering || (isOpening && !hasDialog);
  if (!isVisible) return null;

  return (
    <Portal>
      <SafeAreaView style={styles.overlay}>
        <View style={styles.outline}>
          {isHovering ? (
            <View style={styles.card}>
              <Icon name="download-outline" size={36} tone="accent" />
              <AppText variant="title">Drop to open</AppText>
              <AppText tone="textMuted" style={styles.hint}>
                One photo opens in the editor. Several start a batch.
              </AppText>
            </View>
          ) : (
            <ActivityIndicator
              aria-label="Opening photo"
              size="large"
              color={colors.accent}
            />
          )}
        </View>
      </SafeAreaView>
    </Portal>
  );
}
