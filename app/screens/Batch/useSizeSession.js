import { useAppStore } from "../../context/AppContext";
import { applySharedSettings } from "../../utils/batchSettings";
import { listOutputSessions } from "../../utils/sizeSets";

/** The session that the batch saves for one size of an item, or null while `itemSession` is null. */
export default function useSizeSession(itemSession, presetId) {
  const settings = useAppStore("batch", (state) => state.settings);
  return (
    itemSession &&
    listOutputSessions(applySharedSettings(itemSession, settings)).find(
      (output) => output.presetId === presetId,
    )
  );
}
