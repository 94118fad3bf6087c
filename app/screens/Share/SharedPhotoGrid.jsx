import { useState } from "react";
import { ScrollView } from "react-native";
import { useAppStore } from "../../context/AppContext";
import { getTileSize } from "./getTileSize";
import styles from "./SharedPhotoGrid.styles";
import SharedPhotoTile from "./SharedPhotoTile";

export default function SharedPhotoGrid() {
  const { photos, queuedFiles, thumbnailUriByPath, removePhoto } =
    useAppStore("inbox");
  const [bounds, setBounds] = useState(null);
  const tileCount = photos.length + queuedFiles.length;
  const tileSize = bounds && getTileSize(bounds, photos, tileCount);

  function measureBounds({ nativeEvent: { layout } }) {
    if (layout.height > 0) setBounds(layout);
  }

  return (
    <ScrollView
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={tileCount === 1 ? styles.singlePhoto : styles.grid}
      onLayout={measureBounds}
    >
      {tileSize &&
        photos.map((photo) => (
          <SharedPhotoTile
            key={photo.path}
            photo={photo}
            thumbnailUri={thumbnailUriByPath[photo.path]}
            onRemove={photos.length > 1 ? () => removePhoto(photo) : undefined}
            {...tileSize}
          />
        ))}
      {tileSize &&
        queuedFiles.map((file, index) => (
          <SharedPhotoTile key={index} {...tileSize} />
        ))}
    </ScrollView>
  );
}
