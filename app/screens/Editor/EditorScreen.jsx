import { useAppStore } from "../../context/AppContext";
import EditorWorkspace from "./EditorWorkspace";
import useLeaveGuard from "./useLeaveGuard";

export default function EditorScreen() {
  const { photo, picture, session, commitSession } = useAppStore("editor");
  useLeaveGuard();

  // The key gives a photo that replaces the open one a fresh workspace.
  return (
    session && (
      <EditorWorkspace
        key={session.id}
        photo={photo}
        picture={picture}
        session={session}
        onChange={commitSession}
      />
    )
  );
}
