import { useState } from "react";
import { useWindowDimensions } from "react-native";
import useIsLargeText from "../../hooks/useIsLargeText";
import BatchFooter from "./BatchFooter";
import { BATCH_TOOLS } from "./batchToolCatalog";
import BatchTools from "./BatchTools";
import useKeyboardVisibility from "./useKeyboardVisibility";

// On a shorter screen an open panel takes the room of the tier choice; with large text, of the status too.
const MIN_SPACIOUS_HEIGHT = 700;

export default function BatchControls({ isSidebar }) {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isSpacious = height >= MIN_SPACIOUS_HEIGHT && !isLargeText;
  const isKeyboardVisible = useKeyboardVisibility();
  const [chosenTool, setChosenTool] = useState(null);
  // A tablet's sidebar has room for a panel, so one is always open.
  const openTool =
    chosenTool ?? (isSidebar && isSpacious ? BATCH_TOOLS[0] : null);
  const isPanelClosed = openTool === null;

  return (
    <>
      <BatchTools
        openTool={openTool}
        onOpenTool={setChosenTool}
        isSidebar={isSidebar}
      />
      {!isKeyboardVisible && (
        <BatchFooter
          showsStatus={isPanelClosed || !isLargeText}
          showsTiers={isPanelClosed || isSpacious}
          canShrink={isPanelClosed}
        />
      )}
    </>
  );
}
