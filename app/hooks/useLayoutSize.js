import { useState } from "react";

/** Returns `[size, onLayout]` for a view. `size` is null until the view has been measured. */
export default function useLayoutSize() {
  const [size, setSize] = useState(null);

  function onLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can measure 0 × 0, and keeps its last size.
    if (width > 0) setSize({ width, height });
  }

  return [size, onLayout];
}
