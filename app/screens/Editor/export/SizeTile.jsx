import AppText from "../../../components/AppText";
import PictureThumbnail from "../../../components/PictureThumbnail";
import Touchable from "../../../components/Touchable";
import { formatOutputSize } from "../../../utils/outputSize";
import { getPresetName } from "../../../utils/presets";
import styles from "./SizeTile.styles";

export default function SizeTile({ picture, session, onPress }) {
  const name = getPresetName(session.presetId);
  const size = formatOutputSize(session);
  return (
    <Touchable
      label={`Adjust ${name} ${size}`}
      onPress={onPress}
      style={styles.tile}
    >
      <PictureThumbnail
        picture={picture}
        session={session}
        width={104}
        height={88}
      />
      <AppText variant="micro" style={styles.name}>
        {name}
      </AppText>
      <AppText variant="micro" tone="textMuted">
        {size}
      </AppText>
    </Touchable>
  );
}
