import { compact } from "es-toolkit";
import { ActivityIndicator, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import PictureThumbnail from "../../components/PictureThumbnail";
import Touchable from "../../components/Touchable";
import { useAppStore } from "../../context/AppContext";
import { isItemLoading } from "../../stores/batchItems";
import { colors } from "../../theme";
import { CANCELLED_RESULT, predictResult } from "../../utils/batchResults";
import styles, { TILE_PADDING } from "./ContactTile.styles";
import useSizeSession from "./useSizeSession";

function getBadge({ status, reason }, item) {
  if (status === "saved")
    return { icon: "checkmark", tone: "accent", text: "Saved" };
  if (status === "failed") {
    return {
      icon: "alert-circle-outline",
      tone: "danger",
      text: item.loadFailure ? "Unreadable" : "Not saved",
    };
  }
  if (status === "skipped") {
    const isCancelled = reason === CANCELLED_RESULT.reason;
    return isCancelled
      ? { icon: "remove-circle-outline", text: "Skipped" }
      : { icon: "lock-closed-outline", text: "Needs Pro" };
  }
  return null;
}

export default function ContactTile({
  item,
  number,
  presetId,
  width,
  onPress,
}) {
  const settings = useAppStore("batch", (state) => state.settings);
  const isRunning = useAppStore("batch", (state) => state.isRunning);
  const isEdited = useAppStore("batch", (state) => state.isEdited);
  const isPro = useAppStore("entitlement", (state) => state.isPro);
  const session = useSizeSession(item.session, presetId);

  const hasCurrentResult = item.status !== "pending" && !isEdited;
  const badge = getBadge(
    hasCurrentResult ? item : predictResult(item, settings, isPro),
    item,
  );
  const isLoading = isItemLoading(item);
  const pictureSide = width - 2 * TILE_PADDING;

  return (
    <Touchable
      label={compact([`Photo ${number}`, item.name, badge?.text]).join(", ")}
      accessibilityHint="Adjusts its crop, or removes it"
      // While the batch runs, the dimmed tiles are those that it has not reached.
      disabled={isLoading || (isRunning && item.status === "pending")}
      onPress={isRunning ? undefined : onPress}
      style={[styles.tile, { width, height: width }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.textMuted} />}
      {item.picture && (
        <PictureThumbnail
          picture={item.picture}
          session={session}
          width={pictureSide}
          height={pictureSide}
        />
      )}
      {item.loadFailure && (
        <AppText
          variant="micro"
          tone="textMuted"
          numberOfLines={2}
          style={styles.name}
        >
          {item.name}
        </AppText>
      )}
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge.icon} size={13} tone={badge.tone} />
          <AppText
            variant="micro"
            tone={badge.tone}
            maxFontSizeMultiplier={1.2}
          >
            {badge.text}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}
