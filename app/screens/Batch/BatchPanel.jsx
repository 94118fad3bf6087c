import { useAppStore } from "../../context/AppContext";
import useEdit from "../../hooks/useEdit";
import { getSettingsPatch } from "../../utils/batchSettings";

/** Runs an editor panel on one item's `session`, and applies what it changes to the whole batch. */
export default function BatchPanel({ tool, item, session }) {
  const updateSettings = useAppStore("batch", (state) => state.updateSettings);
  const edit = useEdit({
    photo: item.photo,
    picture: item.picture,
    session,
    onChange: (editedSession) =>
      updateSettings(getSettingsPatch(session, editedSession)),
  });
  return <tool.Panel edit={edit} />;
}
