import { View } from "react-native";
import { Portal } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import usePhotoDrop from "../hooks/usePhotoDrop";
import AppText from "./AppText";
import styles from "./DropTarget.styles";
import Icon from "./Icon";

/** Makes its screen accept dropped photos, and covers the screen while a drag is over it. */
export default function DropTarget() {
  const { isHovering } = usePhotoDrop();
  if (!isHovering) return null;

  return (
    <Portal>
      <SafeAreaView style={styles.overlay}>
        <View style={styles.outline}>
          <View style={styles.card}>
            <Icon name="download-outline" size={36} tone="accent" />
            <AppText variant="title">Drop to open</AppText>
            <AppText tone="textMuted" style={styles.hint}>
              One photo opens in the editor. Several start a batch.
            </AppText>
          </View>
        </View>
      </SafeAreaView>
    </Portal>
  );
}
