import { useState } from "react";
import { ScrollView } from "react-native";
import { useAppStore } from "../../context/AppContext";
import { getTileWidth } from "../../utils/gridLayout";
import { fitRectInside } from "../../utils/math";
import styles, { TILE_GAP } from "./SharedPhotoGrid.styles";
import SharedPhotoTile from "./SharedPhotoTile";

const MIN_TILE_WIDTH = 100;

// A single photo is shown whole. Several are squares, which get smaller as their number grows.
function getTileSize(bounds, photos, tileCount) {
  if (tileCount === 1) {
    const ratio = photos[0] ? photos[0].width / photos[0].height : 1;
    const { width, height } = fitRectInside(ratio, bounds);
    return { width: Math.floor(width), height: Math.floor(height) };
  }
  const columnCount = Math.ceil(
    Math.sqrt((tileCount * bounds.width) / bounds.height),
  );
  const minTileWidth = Math.max(
    MIN_TILE_WIDTH,
    bounds.width / columnCount - TILE_GAP,
  );
  const width = getTileWidth({
    gridWidth: bounds.width,
    minTileWidth,
    gap: TILE_GAP,
  });
  return { width, height: width };
}

export default function SharedPhotoGrid() {
  const { photos, queuedFiles, thumbnailUriByPath, removePhoto } =
    useAppStore("inbox");
  const [bounds, setBounds] = useState(null);
  const tileSize =
    bounds && getTileSize(bounds, photos, photos.length + queuedFiles.length);

  function measureBounds({ nativeEvent: { layout } }) {
    if (layout.height > 0) setBounds(layout);
  }

  return (
    <ScrollView
      tabIndex={0}
      style={styles.scroller}
      contentContainerStyle={styles.grid}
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
