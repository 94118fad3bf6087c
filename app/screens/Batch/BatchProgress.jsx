import { useEffect } from "react";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { useAppStore, useServices } from "../../context/AppContext";
import { countResults } from "../../utils/batchResults";
import styles from "./BatchProgress.styles";

/** Shown while the batch runs. It keeps the screen awake, because a locked phone suspends the app. */
export default function BatchProgress() {
  const { system } = useServices();
  const { items, isCancelling, cancelBatch } = useAppStore("batch");
  const finishedCount = items.length - countResults(items).pending;
  const currentNumber = Math.min(finishedCount + 1, items.length);

  useEffect(() => system.keepAwake(), [system]);

  return (
    <View style={styles.container}>
      {/* Cancel is in the top row, out of reach of a double tap on Start batch. */}
      <View style={styles.header}>
        <AppText
          variant="title"
          maxFontSizeMultiplier={1.5}
          style={styles.count}
        >
          {`Saving ${currentNumber} of ${items.length}`}
        </AppText>
        <Button
          label="Cancel"
          variant="secondary"
          disabled={isCancelling}
          onPress={cancelBatch}
        />
      </View>
      <View style={styles.bar}>
        <ProgressBar
          aria-label="Batch progress"
          progress={finishedCount / items.length}
          style={styles.bar}
        />
      </View>
      <AppText variant="caption" tone="textMuted">
        {isCancelling
          ? "Stopping after this photo."
          : "Keep Matboard open until it finishes."}
      </AppText>
    </View>
  );
}
