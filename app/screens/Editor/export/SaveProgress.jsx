import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useAppStore } from "../../../context/AppContext";
import styles from "./SaveProgress.styles";

export default function SaveProgress() {
  const progress = useAppStore("editor", (state) => state.saveProgress);
  if (!progress) return null;
  return (
    <View style={styles.bar}>
      <ProgressBar
        aria-label="Saving"
        indeterminate={progress.totalCount === 1}
        progress={progress.completedCount / progress.totalCount}
        style={styles.bar}
      />
    </View>
  );
}
