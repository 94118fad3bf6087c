import { View } from "react-native";
import AppText from "../../components/AppText";
import Touchable from "../../components/Touchable";
import { useAppStore } from "../../context/AppContext";
import useLayoutSize from "../../hooks/useLayoutSize";
import useRecentActions from "../../hooks/useRecentActions";
import { getTileWidth } from "../../utils/gridLayout";
import styles, { COLUMN_GAP } from "./RecentGrid.styles";
import RecentTile from "./RecentTile";

const MIN_TILE_WIDTH = 160;

export default function RecentGrid() {
  const entries = useAppStore("recents", (state) => state.entries);
  const { openingId, openEntry, confirmRemoveEntry, confirmClearEntries } =
    useRecentActions();
  const [size, onLayout] = useLayoutSize();
  const gridWidth = size?.width ?? 0;
  const tileWidth = getTileWidth({
    gridWidth,
    minTileWidth: MIN_TILE_WIDTH,
    gap: COLUMN_GAP,
  });

  return (
    <View onLayout={onLayout}>
      <View style={styles.header}>
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          style={styles.title}
        >
          Recent edits
        </AppText>
        <Touchable
          label="Clear all"
          onPress={confirmClearEntries}
          style={styles.clearButton}
        >
          <AppText variant="label" tone="textMuted">
            Clear all
          </AppText>
        </Touchable>
      </View>
      <View style={styles.grid}>
        {gridWidth > 0 &&
          entries.map((entry) => (
            <RecentTile
              key={entry.id}
              entry={entry}
              width={tileWidth}
              isOpening={entry.id === openingId}
              onOpen={() => openEntry(entry)}
              onRemove={() => confirmRemoveEntry(entry)}
            />
          ))}
      </View>
    </View>
  );
}
