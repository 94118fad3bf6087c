import { Image } from "expo-image";
import styles from "./StoredThumbnail.styles";

export default function StoredThumbnail({ uri, isDimmed = false }) {
  if (!uri) return null;
  return (
    <Image
      accessibilityLabel=""
      source={{ uri }}
      contentFit="contain"
      // A disk cache would keep a copy of the picture after its edit is removed.
      cachePolicy="memory"
      style={[styles.image, isDimmed && styles.dimmedImage]}
    />
  );
}
