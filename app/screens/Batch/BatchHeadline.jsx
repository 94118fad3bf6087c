import AppText from "../../components/AppText";
import { useAppStore } from "../../context/AppContext";
import { formatPhotoCount } from "../../utils/batchResults";
import { getPresetName } from "../../utils/presets";
import styles from "./BatchHeadline.styles";

export default function BatchHeadline() {
  const { items, settings } = useAppStore("batch");
  const sizeCount = settings.extraPresetIds.length + 1;
  const sizeText =
    sizeCount > 1
      ? `${sizeCount} sizes each`
      : getPresetName(settings.presetId);

  return (
    <AppText
      variant="caption"
      tone="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={1.2}
      style={styles.headline}
    >
      {`${formatPhotoCount(items.length)} · ${sizeText}`}
    </AppText>
  );
}
