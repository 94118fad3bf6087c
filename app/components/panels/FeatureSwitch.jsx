import { View } from "react-native";
import { fitRectInside } from "../../utils/math";
import { getCanvasRatio } from "../../utils/outputSize";
import LivePicture from "../LivePicture";
import SwitchRow from "../SwitchRow";
import styles, { THUMBNAIL_BOUNDS } from "./FeatureSwitch.styles";

/** A panel's on/off switch, beside a live thumbnail of the result. */
export default function FeatureSwitch({ edit, ...switchProps }) {
  const { width, height } = fitRectInside(
    getCanvasRatio(edit.session),
    THUMBNAIL_BOUNDS,
  );
  return (
    <View style={styles.row}>
      <View role="img" aria-label="Live thumbnail" style={styles.thumbnail}>
        <LivePicture
          picture={edit.picture}
          liveSession={edit.liveSession}
          width={Math.ceil(width)}
          height={Math.ceil(height)}
        />
      </View>
      <SwitchRow style={styles.switch} {...switchProps} />
    </View>
  );
}
