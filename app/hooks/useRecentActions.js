import { useState } from "react";
import { useStores } from "../context/AppContext";
import useOpenEditor from "./useOpenEditor";

const LIBRARY_REASSURANCE = "Nothing in your photo library is deleted.";

export default function useRecentActions() {
  const { notices, recents } = useStores();
  const { openStoredSession } = useOpenEditor();
  const [openingId, setOpeningId] = useState(null);

  async function openEntry(entry) {
    if (openingId) return;
    setOpeningId(entry.id);
    const isOpened = await openStoredSession(entry.session, { isSaved: true });
    if (!isOpened) await recents.getState().verifySource(entry);
    setOpeningId(null);
  }

  async function confirmRemoveEntry(entry) {
    const explanation = entry.isSourceAvailable
      ? "Matboard forgets this edit and its copy of the photo."
      : "Its original is gone or damaged, so it can't be opened.";
    const isConfirmed = await notices.getState().requestConfirmation({
      title: "Remove this edit?",
      message: `${explanation} ${LIBRARY_REASSURANCE}`,
      confirmLabel: "Remove",
    });
    if (isConfirmed) await recents.getState().removeRecentEdit(entry.id);
  }

  async function confirmClearEntries() {
    const isConfirmed = await notices.getState().requestConfirmation({
      title: "Clear all recent edits?",
      message: `Matboard forgets these edits and its copies of the photos. ${LIBRARY_REASSURANCE}`,
      confirmLabel: "Clear",
    });
    if (isConfirmed) await recents.getState().clearRecentEdits();
  }

  return { openingId, openEntry, confirmRemoveEntry, confirmClearEntries };
}
