import { View } from "react-native";
import AppText from "../../components/AppText";
import { useAppStore } from "../../context/AppContext";
import { isItemLoading } from "../../stores/batchItems";
import {
  countResults,
  formatPhotoCount,
  predictResult,
} from "../../utils/batchResults";
import { describeExportMetadata } from "../../utils/metadataPolicy";

/** What metadata the files would hold, and what the free tier would skip. */
export default function BatchSummary() {
  const { items, settings } = useAppStore("batch");
  const isPro = useAppStore("entitlement", (state) => state.isPro);
  const loadingIndex = items.findIndex(isItemLoading);
  const { skipped } = countResults(
    items.map((item) => predictResult(item, settings, isPro)),
  );

  return (
    <View>
      <AppText variant="caption" tone="textMuted" maxFontSizeMultiplier={1.5}>
        {loadingIndex >= 0
          ? `Opening photo ${loadingIndex + 1} of ${items.length}…`
          : describeExportMetadata(settings, null)}
      </AppText>
      {skipped > 0 && (
        <AppText variant="caption" maxFontSizeMultiplier={1.5}>
          {`${formatPhotoCount(skipped)} will be skipped: full size above 12 MP needs Pro.`}
        </AppText>
      )}
    </View>
  );
}
