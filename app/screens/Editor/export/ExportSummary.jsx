import { View } from "react-native";
import AppText from "../../../components/AppText";
import { canExportLosslessly } from "../../../imaging/lossless/planLosslessCrop";
import { ErrorCode, getUserMessage } from "../../../utils/errors";
import { describeEnlargement } from "../../../utils/exportSummary";
import { describeExportMetadata } from "../../../utils/metadataPolicy";
import { formatOutputSize } from "../../../utils/outputSize";
import { countOutputFiles, listOutputSessions } from "../../../utils/sizeSets";
import { findOversizedCanvas } from "../../../utils/tierLimits";
import styles from "./ExportSummary.styles";

export default function ExportSummary({ photo, session }) {
  const isLossless = listOutputSessions(session).every((output) =>
    canExportLosslessly(photo, output),
  );
  const sizeText =
    session.extraSizes.length > 0
      ? `${countOutputFiles(session)} pictures`
      : `${formatOutputSize(session)} px`;
  const warning = findOversizedCanvas(session)
    ? getUserMessage({ code: ErrorCode.CanvasTooLarge })
    : describeEnlargement(session);

  return (
    <View aria-live="polite" style={styles.summary}>
      <View style={styles.headline}>
        <AppText variant="value">{sizeText}</AppText>
        {isLossless && (
          <AppText variant="micro" tone="accent" style={styles.badge}>
            Lossless
          </AppText>
        )}
      </View>
      <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1.5}>
        {describeExportMetadata(session, photo.metadata)}
      </AppText>
      {warning && (
        <AppText variant="caption" maxFontSizeMultiplier={1.5}>
          {warning}
        </AppText>
      )}
    </View>
  );
}
