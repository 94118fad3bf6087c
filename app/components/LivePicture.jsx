import { Canvas, Picture } from "@shopify/react-native-skia";
import { PixelRatio } from "react-native";
import { isSharedValue, useDerivedValue } from "react-native-reanimated";

import { useServices } from "../context/AppContext";
import { recordLiveFrame } from "../imaging/render/recordLiveFrame";
import { FULL_RECT } from "../utils/normalizedRect";

/** The rect that the whole canvas occupies when its normalized `visibleRect` fills the view. */
function getWholeCanvasRect(visibleRect, viewWidth, viewHeight) {
  const width = viewWidth / visibleRect.w;
  const height = viewHeight / visibleRect.h;
  return {
    x: -visibleRect.x * width,
    y: -visibleRect.y * height,
    width,
    height,
  };
}

/**
 * Draws the shared value `liveSession` on the GPU, with no React render per frame.
 * - `frameRect` (a rect in points, or a shared value of one) draws it there, and dims the rest of the photo.
 * - `visibleRect` (normalized) shows only that part of the canvas, such as one slide.
 */
export default function LivePicture({
  picture,
  liveSession,
  width,
  height,
  frameRect,
  visibleRect = FULL_RECT,
}) {
  const { skia } = useServices();
  const pixelRatio = PixelRatio.get();
  const showsUncropped = frameRect !== undefined;
  const targetRect =
    frameRect ?? getWholeCanvasRect(visibleRect, width, height);

  // Frames are left to the garbage collector: the canvas may still be reading the previous one.
  const frame = useDerivedValue(() =>
    recordLiveFrame(skia, picture, liveSession.get(), {
      frameRect: isSharedValue(targetRect) ? targetRect.get() : targetRect,
      pixelRatio,
      showsUncropped,
    }),
  );

  return (
    <Canvas colorSpace="srgb" style={{ width, height, pointerEvents: "none" }}>
      <Picture picture={frame} />
    </Canvas>
  );
}
