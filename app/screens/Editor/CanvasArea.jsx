import { View } from "react-native";
import AppText from "../../components/AppText";
import Choice from "../../components/Choice";
import CropCanvas from "../../components/crop/CropCanvas";
import Icon from "../../components/Icon";
import { useAppStore } from "../../context/AppContext";
import { flipSession, rotateSession } from "../../utils/orientationEdits";
import { formatOutputSize } from "../../utils/outputSize";
import { getPresetName } from "../../utils/presets";
import { hasSafeZones } from "../../utils/safeZones";
import styles from "./CanvasArea.styles";
import TransformButton from "./TransformButton";

/** The crop canvas, above its output size and its rotate and flip buttons. */
export default function CanvasArea({ edit }) {
  const { session, picture, commitSession } = edit;
  const showSafeZones = useAppStore(
    "preferences",
    (state) => state.showSafeZones,
  );
  const updatePreferences = useAppStore(
    "preferences",
    (state) => state.updatePreferences,
  );

  return (
    <View style={styles.area}>
      <CropCanvas edit={edit} showsSafeZones={showSafeZones} />
      <View style={styles.bar}>
        <View accessible style={styles.summary}>
          <AppText
            testID="output-size"
            variant="value"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {formatOutputSize(session)}
          </AppText>
          <AppText
            variant="micro"
            tone="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {`${session.exportTier === "social" ? "Social" : "Full size"} · ${getPresetName(session.presetId)}`}
          </AppText>
        </View>
        {hasSafeZones(session.presetId) && (
          <Choice
            role="switch"
            label="Safe zones"
            isSelected={showSafeZones}
            onPress={() => updatePreferences({ showSafeZones: !showSafeZones })}
            style={styles.toggle}
          >
            <Icon
              name="scan-outline"
              tone={showSafeZones ? "accent" : "text"}
            />
          </Choice>
        )}
        <TransformButton
          label="Rotate"
          glyph="rotate"
          onPress={() =>
            commitSession(rotateSession(session, 1, picture.saliencyMap))
          }
        />
        <TransformButton
          label="Flip horizontal"
          glyph="flipH"
          isActive={session.flipH}
          onPress={() => commitSession(flipSession(session, "flipH"))}
        />
        <TransformButton
          label="Flip vertical"
          glyph="flipV"
          isActive={session.flipV}
          onPress={() => commitSession(flipSession(session, "flipV"))}
        />
      </View>
    </View>
  );
}
