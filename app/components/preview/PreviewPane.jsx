import { ScrollView, View } from "react-native";
import useLayoutSize from "../../hooks/useLayoutSize";
import AppText from "../AppText";
import ChipRow from "../ChipRow";
import styles from "./PreviewPane.styles";

// Past this, the summary would leave a small phone no room for the picture.
const MAX_FONT_SCALE = 1.6;

/**
 * Arranges a picture with its chips and summary: stacked, or side by side when `isWide`.
 * `renderStage(size)` draws the picture in the space left over, and only while `isVisible`.
 */
export default function PreviewPane({
  chipsLabel,
  chips,
  summary,
  details,
  controls,
  renderStage,
  isWide = false,
  isVisible = true,
}) {
  const [stageSize, onStageLayout] = useLayoutSize();
  const hasRoom = stageSize?.height > 0;
  const hasChoice = chips.length > 1;
  const textStyle = !isWide && styles.centeredText;

  const stage = (
    <View style={styles.stage} onLayout={onStageLayout}>
      <View style={styles.stageContent}>
        {isVisible && hasRoom && renderStage(stageSize)}
      </View>
    </View>
  );
  const caption = (
    <View style={isWide ? styles.sideCaption : styles.caption}>
      {controls}
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={textStyle}
      >
        {summary}
      </AppText>
      <AppText
        variant="caption"
        tone="textMuted"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={textStyle}
      >
        {details.filter(Boolean).join(" · ")}
      </AppText>
    </View>
  );

  if (isWide) {
    return (
      <View style={styles.widePane}>
        {stage}
        <ScrollView
          style={styles.side}
          contentContainerStyle={styles.sideContent}
        >
          {hasChoice && (
            <View
              role="radiogroup"
              aria-label={chipsLabel}
              style={styles.wrappedChips}
            >
              {chips}
            </View>
          )}
          {caption}
        </ScrollView>
      </View>
    );
  }
  return (
    <View style={styles.pane}>
      {hasChoice && (
        <ChipRow label={chipsLabel} contentStyle={styles.chips}>
          {chips}
        </ChipRow>
      )}
      {stage}
      {caption}
    </View>
  );
}
