import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import useOpenBatch from "../../hooks/useOpenBatch";
import useOpenEditor from "../../hooks/useOpenEditor";
import styles from "./HomeActions.styles";

/** Open photo and Batch: a bar within the thumb's reach, or a sidebar on a screen that is on its side. */
export default function HomeActions({ isSidebar, isSpacious }) {
  const { isOpening, pickAndOpenPhoto } = useOpenEditor();
  const { pickAndOpenFiles } = useOpenBatch();

  return (
    <View
      style={
        isSidebar
          ? [styles.sidebar, isSpacious && styles.spaciousSidebar]
          : styles.bar
      }
    >
      {isSidebar && (
        <View style={styles.introduction}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={1.1}
            style={isSpacious && styles.largeHeadline}
          >
            One photo,{"\n"}every platform.
          </AppText>
          {isSpacious && (
            <AppText tone="textMuted">
              Crop, frame and watermark at full quality. Your photos never leave
              this device.
            </AppText>
          )}
        </View>
      )}
      <Button
        label="Open photo"
        icon="image-outline"
        loading={isOpening}
        onPress={() => pickAndOpenPhoto()}
        style={!isSidebar && styles.primaryAction}
      />
      <Button
        label="Batch"
        icon="copy-outline"
        variant="secondary"
        onPress={pickAndOpenFiles}
        style={!isSidebar && styles.secondaryAction}
      />
    </View>
  );
}
