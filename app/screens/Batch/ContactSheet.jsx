import { useState } from "react";
import { FlatList, View } from "react-native";
import AppText from "../../components/AppText";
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
const MAX_COLUMN_COUNT = 5;

// A small batch gets fewer columns, and so larger photos.
function getGrid(sheetWidth, itemCount) {
  const gridWidth = sheetWidth - 2 * SHEET_PADDING;
  const columnCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.ceil(Math.sqrt(itemCount)),
  );
  return {
    gridWidth,
    gap: TILE_GAP,
    minTileWidth: Math.max(MIN_TILE_WIDTH, gridWidth / columnCount - TILE_GAP),
  };
}

/** Every photo as it will be saved. With several sizes, a row of tabs chooses the one on show. */
export default function ContactSheet() {
  const { items, settings, isRunning } = useAppStore("batch");
  const [size, onLayout] = useLayoutSize();
  const [chosenPresetId, setChosenPresetId] = useState(null);
  const [adjustedId, setAdjustedId] = useState(null);

  const presetIds = [settings.presetId, ...settings.extraPresetIds];
  const shownPresetId = presetIds.includes(chosenPresetId)
    ? chosenPresetId
    : settings.presetId;
  const adjustedItem = items.find((item) => item.id === adjustedId);
  const grid = getGrid(size?.width ?? 0, items.length);
  const columnCount = getColumnCount(grid);

  return (
    <View
      role="group"
      aria-label="Contact sheet"
      onLayout={onLayout}
      style={styles.sheet}
    >
      {presetIds.length > 1 && (
        <ChipRow role="tablist" label="Size on show" contentStyle={styles.tabs}>
          {presetIds.map((presetId) => (
            <Chip
              key={presetId}
              role="tab"
              label={getPresetName(presetId)}
              isSelected={presetId === shownPresetId}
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
          ListFooterComponent={
            !isRunning && (
              <AppText variant="caption" tone="textMuted" style={styles.hint}>
                Tap a photo to adjust its crop or take it out.
              </AppText>
            )
          }
          renderItem={({ item, index }) => (
            <ContactTile
              item={item}
              number={index + 1}
              presetId={shownPresetId}
              width={getTileWidth(grid)}
              onPress={() => setAdjustedId(item.id)}
            />
          )}
        />
      )}
      {adjustedItem && (
        <ItemAdjuster
          item={adjustedItem}
          presetId={shownPresetId}
          onClose={() => setAdjustedId(null)}
        />
      )}
    </View>
  );
}
