import { useState } from "react";
import { FlatList, View } from "react-native";
import Chip from "../../components/Chip";
import ChipRow from "../../components/ChipRow";
import { useAppStore } from "../../context/AppContext";
import useLayoutSize from "../../hooks/useLayoutSize";
import { getColumnCount, getTileWidth } from "../../utils/gridLayout";
import { getPresetName } from "../../utils/presets";
import styles, { SHEET_PADDING, TILE_GAP } from "./ContactSheet.styles";
import ContactTile from "./ContactTile";
import ItemAdjuster from "./ItemAdjuster";

const MIN_TILE_WIDTH = 88;
const MAX_SMALL_BATCH_SIZE = 4;

function getGrid(sheetWidth, itemCount) {
  const gridWidth = sheetWidth - 2 * SHEET_PADDING;
  // Tiles grow with the screen, so a tablet shows larger photos as well as more of them.
  const minTileWidth = Math.max(MIN_TILE_WIDTH, 60 + gridWidth / 7);
  return {
    gridWidth,
    gap: TILE_GAP,
    minTileWidth:
      itemCount <= MAX_SMALL_BATCH_SIZE ? gridWidth / 2 : minTileWidth,
  };
}

/** Every photo as it will be saved. With several sizes, a row of tabs chooses the one on show. */
export default function ContactSheet() {
  const { items, settings } = useAppStore("batch");
  const [size, onLayout] = useLayoutSize();
  const [chosenPresetId, setChosenPresetId] = useState(null);
  const [adjustedId, setAdjustedId] = useState(null);

  const presetIds = [settings.presetId, ...settings.extraPresetIds];
  const sizeIndex = Math.max(0, presetIds.indexOf(chosenPresetId));
  const adjustedItem = items.find((item) => item.id === adjustedId);
  const grid = getGrid(size?.width ?? 0, items.length);
  const columnCount = getColumnCount(grid);

  return (
    <View onLayout={onLayout} style={styles.sheet}>
      {presetIds.length > 1 && (
        <ChipRow role="tablist" label="Size on show" contentStyle={styles.tabs}>
          {presetIds.map((presetId, index) => (
            <Chip
              key={presetId}
              role="tab"
              label={getPresetName(presetId)}
              isSelected={index === sizeIndex}
              onPress={() => setChosenPresetId(presetId)}
            />
          ))}
        </ChipRow>
      )}
      {grid.gridWidth > 0 && (
        <FlatList
          key={columnCount}
          data={items}
          numColumns={columnCount}
          // Every mounted tile is drawn again when a setting changes.
          initialNumToRender={3}
          windowSize={3}
          columnWrapperStyle={styles.tileRow}
          contentContainerStyle={styles.content}
          renderItem={({ item, index }) => (
            <ContactTile
              item={item}
              number={index + 1}
              sizeIndex={sizeIndex}
              width={getTileWidth(grid)}
              onPress={() => setAdjustedId(item.id)}
            />
          )}
        />
      )}
      {adjustedItem && (
        <ItemAdjuster
          item={adjustedItem}
          sizeIndex={sizeIndex}
          onClose={() => setAdjustedId(null)}
        />
      )}
    </View>
  );
}
