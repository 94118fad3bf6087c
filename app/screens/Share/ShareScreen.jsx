import { useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Screen from "../../components/Screen";
import { useAppStore } from "../../context/AppContext";
import { describeInbox } from "./describeInbox";
import ShareAction from "./ShareAction";
import SharedPhotoGrid from "./SharedPhotoGrid";
import styles from "./ShareScreen.styles";

export default function ShareScreen() {
  const { photos, queuedFiles, failures, clearInbox } = useAppStore("inbox");
  const { width, height } = useWindowDimensions();
  const hasPhotos = photos.length + queuedFiles.length > 0;
  const hasColumns = hasPhotos && width > height;
  const { title, detail } = describeInbox({ photos, queuedFiles, failures });

  useEffect(() => {
    return () => {
      clearInbox();
    };
  }, [clearInbox]);

  return (
    <Screen title="Shared with Matboard">
      <View style={[styles.body, hasColumns && styles.landscapeBody]}>
        {hasPhotos ? (
          <SharedPhotoGrid />
        ) : (
          <Icon
            name="alert-circle-outline"
            size={44}
            tone="textMuted"
            style={styles.centeredText}
          />
        )}
        <View style={[styles.summary, hasColumns && styles.landscapeSummary]}>
          <AppText variant="title" style={styles.centeredText}>
            {title}
          </AppText>
          <AppText
            tone="textMuted"
            numberOfLines={4}
            style={styles.centeredText}
          >
            {detail}
          </AppText>
          <ShareAction style={styles.action} />
        </View>
      </View>
    </Screen>
  );
}
