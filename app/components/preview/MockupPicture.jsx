import { View } from "react-native";
import { getMockupCrop, getStripRect } from "../../utils/mockups/mockupCrop";
import { intersectRects, getScaledBox } from "../../utils/mockups/rects";
import { getPresetName } from "../../utils/presets";
import styles from "./MockupPicture.styles";
import OutputPicture from "./OutputPicture";
import SlidePager from "./SlidePager";

/** The user's picture as the platform crops it. Without `pagerProps`, a carousel shows its first slide. */
export default function MockupPicture({
  edit,
  session,
  layout,
  scale,
  pagerProps,
}) {
  const { mediaRect, pictureRect, mediaRadius = 0 } = layout;
  const { slideCount, presetId } = session;
  const { width, height } = getScaledBox(
    intersectRects(mediaRect, pictureRect),
    scale,
  );

  function renderSlide(index) {
    const slideName = slideCount > 1 ? `, slide ${index + 1}` : "";
    return (
      <OutputPicture
        edit={edit}
        session={session}
        label={`Your picture, ${getPresetName(presetId)}${slideName}`}
        width={width}
        height={height}
        visibleRect={getStripRect(getMockupCrop(layout), index, slideCount)}
      />
    );
  }

  return (
    <View
      style={[
        styles.media,
        getScaledBox(mediaRect, scale),
        { borderRadius: mediaRadius * scale },
      ]}
    >
      {pagerProps ? (
        <SlidePager
          {...pagerProps}
          width={width}
          height={height}
          renderSlide={renderSlide}
        />
      ) : (
        renderSlide(0)
      )}
    </View>
  );
}
