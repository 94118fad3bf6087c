import { useLiveSession } from "./useLiveSession";
import { useWatermarkAssets } from "./useWatermarkAssets";

/**
 * What the canvas and the panels work on. A gesture writes `liveSession` on the UI thread
 * and calls `commitSession(session, mergeKey)` once, when it ends.
 */
export default function useEdit({ photo, picture, session, onChange }) {
  const liveSession = useLiveSession(session);
  const loadedPicture = useWatermarkAssets(picture, session.watermark);

  return {
    photo,
    picture: loadedPicture,
    session,
    liveSession,
    commitSession: onChange,
    /** `group` is "border", "watermark" or "color". */
    commitSettings: (group, changes, mergeKey) =>
      onChange(
        { ...session, [group]: { ...session[group], ...changes } },
        mergeKey,
      ),
  };
}
