import { useEffect } from "react";
import { useSharedValue } from "react-native-reanimated";

/** A shared value that mirrors `session`. Gestures write to it per frame and commit when they end. */
export function useLiveSession(session) {
  const liveSession = useSharedValue(session);
  useEffect(() => {
    liveSession.set(session);
  }, [liveSession, session]);
  return liveSession;
}
