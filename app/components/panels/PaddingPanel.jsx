import { selectPadMode } from "../../utils/sessionEdits";
import PaddingControls from "../PaddingControls";

export default function PaddingPanel({ edit }) {
  const { session, picture, liveSession, commitSession } = edit;

  function previewColor(padColor) {
    "worklet";
    liveSession.set({ ...liveSession.get(), padColor });
  }

  return (
    <PaddingControls
      session={session}
      onSelectMode={(padMode) =>
        commitSession(selectPadMode(session, padMode, picture.saliencyMap))
      }
      onPreviewColor={previewColor}
      onSelectColor={(padColor) => commitSession({ ...session, padColor })}
    />
  );
}
