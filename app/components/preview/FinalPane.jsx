import { range } from "es-toolkit";
import { useState } from "react";
import { View } from "react-native";
import { FORMAT_NAMES, TIER_NAMES } from "../../utils/exportCatalog";
import { fitRectInside } from "../../utils/math";
import { formatOutputSize, getCanvasRatio } from "../../utils/outputSize";
import { getPresetName } from "../../utils/presets";
import { listOutputSessions } from "../../utils/sizeSets";
import Chip from "../Chip";
import styles from "./FinalPane.styles";
import OutputPicture from "./OutputPicture";
import PreviewPane from "./PreviewPane";

/** Each size as it will be saved; a carousel as its whole strip. Other props go to PreviewPane. */
export default function FinalPane({ edit, isWide, ...paneProps }) {
  const [selectedPresetId, setSelectedPresetId] = useState(null);
  const sessions = listOutputSessions(edit.session);
  const session =
    sessions.find(({ presetId }) => presetId === selectedPresetId) ??
    sessions[0];
  const { slideCount } = session;

  function renderStage(size) {
    const { width, height } = fitRectInside(getCanvasRatio(session), {
      ...size,
      x: 0,
      y: 0,
    });
    return (
      <View>
        <OutputPicture
          edit={edit}
          session={session}
          label={`Your picture, ${getPresetName(session.presetId)}`}
          width={width}
          height={height}
        />
        {range(1, slideCount).map((index) => (
          <View
            key={index}
            style={[
              styles.slideDivider,
              { left: (index * width) / slideCount },
            ]}
          />
        ))}
        <View style={styles.outline} />
      </View>
    );
  }

  return (
    <PreviewPane
      {...paneProps}
      // A landscape picture needs the width that a side column would take.
      isWide={isWide && getCanvasRatio(edit.session) <= 1}
      chipsLabel="Size"
      chips={sessions.map(({ presetId }) => (
        <Chip
          key={presetId}
          label={getPresetName(presetId)}
          isSelected={presetId === session.presetId}
          onPress={() => setSelectedPresetId(presetId)}
        />
      ))}
      summary={formatOutputSize(session)}
      details={[
        getPresetName(session.presetId),
        TIER_NAMES[session.exportTier],
        FORMAT_NAMES[session.format],
      ]}
      renderStage={renderStage}
    />
  );
}
