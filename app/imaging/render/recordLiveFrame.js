import { drawUncroppedPhoto } from "./drawPhoto";
import { renderSession } from "./renderSession";
import { withResources } from "./resourceScope";

/**
 * Records one frame of an on-screen canvas as an SkPicture. The session fills `frameRect`, which
 * is in points; with `showsUncropped`, the rest of the photo is dimmed around it.
 */
export function recordLiveFrame(Skia, picture, session, view) {
  "worklet";
  const { frameRect, pixelRatio, showsUncropped } = view;
  const size = {
    width: Math.max(1, Math.round(frameRect.width * pixelRatio)),
    height: Math.max(1, Math.round(frameRect.height * pixelRatio)),
  };
  return withResources((track) => {
    const recorder = track(Skia.PictureRecorder());
    const canvas = recorder.beginRecording();
    // The layout rounds to whole pixels, so the frame is drawn in physical pixels.
    canvas.scale(1 / pixelRatio, 1 / pixelRatio);
    canvas.translate(
      Math.round(frameRect.x * pixelRatio),
      Math.round(frameRect.y * pixelRatio),
    );
    if (showsUncropped && session.padMode === "none") {
      drawUncroppedPhoto(Skia, canvas, picture, session, size);
    }
    renderSession(Skia, canvas, picture, session, size);
    return recorder.finishRecordingAsPicture();
  });
}
