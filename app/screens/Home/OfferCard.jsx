import { View } from "react-native";
import Button from "../../components/Button";
import Icon from "../../components/Icon";
import RowText from "../../components/RowText";
import styles from "./OfferCard.styles";
import StoredThumbnail from "./StoredThumbnail";

export default function OfferCard({
  title,
  description,
  thumbnailUri,
  onResume,
  onDiscard,
}) {
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.summary}>
        <View aria-hidden style={styles.thumbnail}>
          {thumbnailUri ? (
            <StoredThumbnail uri={thumbnailUri} />
          ) : (
            <Icon name="images-outline" tone="textMuted" style={styles.icon} />
          )}
        </View>
        <RowText label={title} description={description} />
      </View>
      <View style={styles.actions}>
        <Button
          label="Discard"
          variant="secondary"
          isCompact
          onPress={onDiscard}
          style={styles.action}
        />
        <Button
          label="Resume"
          variant="link"
          isCompact
          onPress={onResume}
          style={[styles.action, styles.resumeAction]}
        />
      </View>
    </View>
  );
}
