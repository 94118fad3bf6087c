import { Image } from "expo-image";
import { ActivityIndicator, View } from "react-native";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import styles from "./SharedPhotoTile.styles";

/** Without a `photo`, the tile stands for one that is still loading. */
export default function SharedPhotoTile({
  photo,
  thumbnailUri,
  width,
  height,
  onRemove,
}) {
  return (
    <View style={[styles.tile, { width, height }]}>
      {photo ? (
        <Image
          accessible
          accessibilityLabel={`Shared photo, ${photo.name}`}
          source={thumbnailUri}
          cachePolicy="none"
          style={{ width, height }}
        />
      ) : (
        <ActivityIndicator
          aria-label="Loading photo"
          color={colors.textMuted}
        />
      )}
      {onRemove && (
        <Touchable
          label={`Remove ${photo.name}`}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeBadge}>
            <Icon name="close-outline" size={18} />
          </View>
        </Touchable>
      )}
    </View>
  );
}
