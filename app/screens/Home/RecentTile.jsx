import { compact } from "es-toolkit";
import { ActivityIndicator, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import { createActionProps } from "../../utils/accessibleActions";
import { getPresetName } from "../../utils/presets";
import { formatEditDate } from "./formatEditDate";
import styles from "./RecentTile.styles";
import StoredThumbnail from "./StoredThumbnail";

const UNAVAILABLE_TEXT = "Original unavailable";

function describeOutputs({ extraSizes, slideCount }) {
  if (extraSizes.length > 0) return `${extraSizes.length + 1} sizes`;
  return slideCount > 1 ? `${slideCount} slides` : null;
}

export default function RecentTile({
  entry,
  width,
  isOpening,
  onOpen,
  onRemove,
}) {
  const { session, isSourceAvailable } = entry;
  const presetName = getPresetName(session.presetId);
  const details = compact([
    formatEditDate(entry.exportedAt),
    describeOutputs(session),
  ]);

  return (
    <Touchable
      label={compact([
        "Recent edit",
        !isSourceAvailable && UNAVAILABLE_TEXT,
        presetName,
        ...details,
      ]).join(", ")}
      onPress={isSourceAvailable ? onOpen : onRemove}
      aria-busy={isOpening}
      onLongPress={onRemove}
      style={{ width }}
      {...createActionProps([
        {
          name: "remove",
          label: "Remove",
          keys: ["Delete", "Backspace"],
          run: onRemove,
        },
      ])}
    >
      <View aria-hidden style={[styles.mat, { height: width }]}>
        <StoredThumbnail
          uri={entry.thumbnailUri}
          isDimmed={isOpening || !isSourceAvailable}
        />
        {isOpening && (
          <ActivityIndicator color={colors.text} style={styles.notice} />
        )}
        {!isSourceAvailable && (
          <View style={styles.notice}>
            <Icon name="alert-circle-outline" />
            <AppText
              variant="caption"
              maxFontSizeMultiplier={1.5}
              style={styles.noticeText}
            >
              {UNAVAILABLE_TEXT}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={2}>
          {presetName}
        </AppText>
        <AppText variant="caption" tone="textMuted" numberOfLines={2}>
          {details.join(" · ")}
        </AppText>
      </View>
    </Touchable>
  );
}
