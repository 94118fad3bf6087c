import { useEffect, useRef } from "react";

export const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Wraps the `onPress` of a control that mounts under the finger, so that it ignores the second tap of a double tap. */
export default function useDoubleTapGuard(onPress) {
  const acceptsPresses = useRef(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      acceptsPresses.current = true;
    }, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return function handlePress() {
    if (acceptsPresses.current) onPress();
  };
}
