import { useState } from "react";
import { useWindowDimensions, View } from "react-native";
import Screen from "../../components/Screen";
import { useAppStore } from "../../context/AppContext";
import BatchFooter from "./BatchFooter";
import BatchHeadline from "./BatchHeadline";
import BatchProgress from "./BatchProgress";
import styles from "./BatchScreen.styles";
import { BATCH_TOOLS } from "./batchToolCatalog";
import BatchTools from "./BatchTools";
import ContactSheet from "./ContactSheet";
import useBatchLifetime from "./useBatchLifetime";
import useKeyboardVisibility from "./useKeyboardVisibility";

// On a shorter screen an open panel takes the room of the tier choice and the summary.
const MIN_SPACIOUS_HEIGHT = 700;

export default function BatchScreen() {
  const photoCount = useAppStore("batch", (state) => state.items.length);
  const isRunning = useAppStore("batch", (state) => state.isRunning);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isSpacious = height >= MIN_SPACIOUS_HEIGHT;
  const [chosenTool, setChosenTool] = useState(null);
  // A tablet's sidebar has room for a panel, so one is always open.
  const openTool =
    chosenTool ?? (isLandscape && isSpacious ? BATCH_TOOLS[0] : null);
  const isKeyboardVisible = useKeyboardVisibility();
  useBatchLifetime();

  return (
    <Screen title="Batch" actions={photoCount > 0 && <BatchHeadline />}>
      {photoCount > 0 && (
        <View style={isLandscape ? styles.row : styles.column}>
          <ContactSheet />
          <View
            style={isLandscape ? styles.sideControls : styles.bottomControls}
          >
            {isRunning ? (
              <BatchProgress />
            ) : (
              <>
                <BatchTools
                  openTool={openTool}
                  onOpenTool={setChosenTool}
                  isSidebar={isLandscape}
                />
                {!isKeyboardVisible && (
                  <BatchFooter isCompact={openTool !== null && !isSpacious} />
                )}
              </>
            )}
          </View>
        </View>
      )}
    </Screen>
  );
}
