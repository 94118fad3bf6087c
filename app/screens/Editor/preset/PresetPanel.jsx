import { useState } from "react";
import { View } from "react-native";
import Dial from "../../../components/Dial";
import PaddingPanel from "../../../components/panels/PaddingPanel";
import PresetStrip from "../../../components/PresetStrip";
import { DIALS } from "../../../utils/dialCatalog";
import {
  selectCustomRatio,
  selectPreset,
  selectSlideCount,
} from "../../../utils/sessionEdits";
import CarouselStepper from "./CarouselStepper";
import CustomRatioPrompt from "./CustomRatioPrompt";

const BASIC_IDS = ["original", "free", "custom"];

export default function PresetPanel({ edit }) {
  const { session, picture, commitSession } = edit;
  const [isRatioPromptOpen, setIsRatioPromptOpen] = useState(false);

  function choosePreset(presetId) {
    if (presetId === "custom") setIsRatioPromptOpen(true);
    else commitSession(selectPreset(session, presetId, picture.saliencyMap));
  }

  function chooseRatio(ratio) {
    commitSession(selectCustomRatio(session, ratio, picture.saliencyMap));
    setIsRatioPromptOpen(false);
  }

  return (
    <View>
      <PresetStrip
        basicIds={BASIC_IDS}
        presetId={session.presetId}
        onSelect={choosePreset}
      />
      <PaddingPanel edit={edit} />
      <Dial dial={DIALS.straighten} edit={edit} />
      <CarouselStepper
        slideCount={session.slideCount}
        onChange={(slideCount) =>
          commitSession(
            selectSlideCount(session, slideCount, picture.saliencyMap),
          )
        }
      />
      {isRatioPromptOpen && (
        <CustomRatioPrompt
          ratio={session.customRatio}
          onApply={chooseRatio}
          onDismiss={() => setIsRatioPromptOpen(false)}
        />
      )}
    </View>
  );
}
