import { useEffect, useState } from "react";
import { useAppStore, useStores } from "../../context/AppContext";

/** The bytes that recent edits take, or null until they are measured. */
export default function useStorageBytes() {
  const { notices, recents } = useStores();
  const entries = useAppStore("recents", (state) => state.entries);
  const [byteCount, setByteCount] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    recents
      .getState()
      .measureStorageBytes()
      .then((measuredCount) => {
        if (isCurrent) setByteCount(measuredCount);
      }, notices.getState().showError);
    return () => {
      isCurrent = false;
    };
  }, [entries, notices, recents]);

  return byteCount;
}
