import { useRef, useState } from "react";
import { MOCKUPS_BY_TAB } from "../../utils/mockups/mockupCatalog";
import { describeMockupLoss } from "../../utils/mockups/mockupCrop";
import { computeMockupLayout } from "../../utils/mockups/mockupLayout";
import {
  getSlideRatio,
  orderMockups,
  selectMockupSessions,
} from "../../utils/mockups/mockupSelection";
import { getPresetName, getPresetRatio } from "../../utils/presets";
import { listOutputSessions } from "../../utils/sizeSets";
import Chip from "../Chip";
import Mockup from "./Mockup";
import PreviewPane from "./PreviewPane";
import SlideStepper from "./SlideStepper";

/** The mockups of one tab. Other props go to PreviewPane. */
export default function MockupPane({ edit, tabName, ...paneProps }) {
  const [selectedMockup, setSelectedMockup] = useState(null);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const pagerRef = useRef(null);

  const sessions = listOutputSessions(edit.session);
  const mockups = orderMockups(MOCKUPS_BY_TAB[tabName], edit.session);
  const mockup = selectedMockup ?? mockups[0];
  const { mediaSession, avatarSession } = selectMockupSessions(
    mockup,
    sessions,
  );
  const ratio = mediaSession
    ? getSlideRatio(mediaSession)
    : getPresetRatio(mockup.presetId);
  const layout = computeMockupLayout(mockup, ratio);

  const slideCount = mediaSession?.slideCount ?? 1;
  const slideIndex = Math.min(scrolledIndex, slideCount - 1);
  const isSwipeable = slideCount > 1 && tabName === "Feed";
  const pagerProps = {
    ref: pagerRef,
    slideIndex,
    slideCount,
    onSlideChange: setScrolledIndex,
  };

  return (
    <PreviewPane
      {...paneProps}
      chipsLabel="Platform"
      chips={mockups.map((option) => (
        <Chip
          key={option.id}
          label={option.label}
          isSelected={option === mockup}
          onPress={() => setSelectedMockup(option)}
        />
      ))}
      summary={
        mediaSession
          ? describeMockupLoss(mockup, layout)
          : "Loses its corners to the circle."
      }
      details={[
        `Approximate ${mockup.label} layout`,
        sessions.length > 1 &&
          getPresetName((mediaSession ?? avatarSession).presetId),
        slideCount > 1 && !isSwipeable && "First slide",
      ]}
      controls={
        isSwipeable && (
          <SlideStepper
            slideIndex={slideIndex}
            slideCount={slideCount}
            onSelectSlide={(index) => pagerRef.current.scrollToSlide(index)}
          />
        )
      }
      renderStage={(availableSize) => (
        <Mockup
          edit={edit}
          mockup={mockup}
          layout={layout}
          mediaSession={mediaSession}
          avatarSession={avatarSession}
          pagerProps={isSwipeable ? pagerProps : null}
          availableSize={availableSize}
        />
      )}
    />
  );
}
