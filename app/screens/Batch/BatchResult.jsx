import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import { useAppStore } from "../../context/AppContext";
import useAnnouncement from "../../hooks/useAnnouncement";
import { countResults, formatResultLine } from "../../utils/batchResults";
import BatchDetails from "./BatchDetails";
import styles from "./BatchResult.styles";

export default function BatchResult() {
  const resultLine = useAppStore("batch", (state) =>
    formatResultLine(countResults(state.items)),
  );
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  useAnnouncement(resultLine);

  return (
    <View style={styles.card}>
      <AppText
        role="status"
        variant="value"
        maxFontSizeMultiplier={1.5}
        style={styles.line}
      >
        {resultLine}
      </AppText>
      <Button
        label="Details"
        variant="link"
        isCompact
        onPress={() => setIsDetailsOpen(true)}
      />
      {isDetailsOpen && (
        <BatchDetails onDismiss={() => setIsDetailsOpen(false)} />
      )}
    </View>
  );
}
