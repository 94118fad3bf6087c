import { useAppStore } from "../../context/AppContext";
import { formatByteCount } from "../../utils/formatByteCount";
import useRecentActions from "../../hooks/useRecentActions";
import SettingsGroup from "./SettingsGroup";
import SettingsRow from "./SettingsRow";
import useStorageBytes from "./useStorageBytes";

function describeUsage(editCount, byteCount) {
  if (editCount === 0) return "Recent edits use no space";
  const subject =
    editCount === 1 ? "1 recent edit" : `${editCount} recent edits`;
  return byteCount === null
    ? subject
    : `${subject} · ${formatByteCount(byteCount)}`;
}

export default function StorageSettings() {
  const editCount = useAppStore("recents", (state) => state.entries.length);
  const byteCount = useStorageBytes();
  const { confirmClearEntries } = useRecentActions();

  return (
    <SettingsGroup title="Storage">
      <SettingsRow
        label={describeUsage(editCount, byteCount)}
        description="A recent edit keeps a copy of its photo, so that you can reopen it."
      />
      {editCount > 0 && (
        <SettingsRow
          label="Clear recent edits"
          tone="danger"
          onPress={confirmClearEntries}
        />
      )}
    </SettingsGroup>
  );
}
