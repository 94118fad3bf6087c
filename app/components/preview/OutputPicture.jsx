import { View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import LivePicture from "../LivePicture";

/** Draws `session`, one of the sizes that `edit` saves, and follows the dials while they move. */
export default function OutputPicture({
  edit,
  session,
  label,
  width,
  height,
  visibleRect,
}) {
  const { picture, liveSession } = edit;

  const liveOutputSession = useDerivedValue(() => {
    const live = liveSession.get();
    // A Free crop changes ratio during a drag, but this view is resized only when the drag ends.
    const followsCrop =
      live.presetId === session.presetId && live.presetId !== "free";
    const { border, watermark, color, padColor } = live;
    return followsCrop
      ? live
      : { ...session, border, watermark, color, padColor };
  });

  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      <LivePicture
        picture={picture}
        liveSession={liveOutputSession}
        width={width}
        height={height}
        visibleRect={visibleRect}
      />
    </View>
  );
}
