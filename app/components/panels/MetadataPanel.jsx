import { View } from "react-native";
import { useAppStore } from "../../context/AppContext";
import useProGate from "../../hooks/useProGate";
import { TIER_NAMES } from "../../utils/exportCatalog";
import { describeExportMetadata } from "../../utils/metadataPolicy";
import { listProLocks } from "../../utils/tierLimits";
import AppText from "../AppText";
import OptionRow from "../OptionRow";
import RememberLocationSwitch from "../RememberLocationSwitch";
import MetadataFacts from "./MetadataFacts";
import styles from "./Panel.styles";

const MODE_LABELS = {
  keepCameraDate: "Keep camera and date",
  keepAll: "Keep location",
  stripAll: "Strip all",
};

/** With `describesPhoto` false it speaks of photos in general, as a batch needs. */
export default function MetadataPanel({ edit, describesPhoto = true }) {
  const { session, commitSession } = edit;
  const metadata = describesPhoto ? edit.photo.metadata : null;
  const getGateProps = useProGate();
  const keepLocation = useAppStore(
    "preferences",
    (state) => state.keepLocation,
  );

  return (
    <View style={styles.panel}>
      {metadata && <MetadataFacts metadata={metadata} />}
      <View
        role="radiogroup"
        aria-label="What the saved file keeps"
        style={styles.panel}
      >
        {Object.entries(MODE_LABELS).map(([metadataMode, label]) => {
          const changed = { ...session, metadataMode };
          return (
            <OptionRow
              key={metadataMode}
              label={label}
              isSelected={metadataMode === session.metadataMode}
              {...getGateProps(listProLocks(changed).includes("stripAll"), () =>
                commitSession(changed),
              )}
            />
          );
        })}
      </View>
      <AppText variant="caption" tone="textMuted">
        {`Saving as ${TIER_NAMES[session.exportTier]}. ${describeExportMetadata(session, metadata)}`}
      </AppText>
      {(session.metadataMode === "keepAll" || keepLocation) && (
        <RememberLocationSwitch />
      )}
    </View>
  );
}
