import { useAppStore } from "../../context/AppContext";
import useOpenBatch from "../../hooks/useOpenBatch";
import useOpenEditor from "../../hooks/useOpenEditor";
import { formatPhotoCount } from "../../utils/batchResults";
import { formatEditDate } from "./formatEditDate";
import OfferCard from "./OfferCard";

/** Offers the work that was open when the system killed the app. */
export default function DraftOffers() {
  const {
    drafts,
    pendingFiles,
    removeDraft,
    takePendingFiles,
    discardPendingFiles,
  } = useAppStore("draft");
  const requestConfirmation = useAppStore(
    "notices",
    (state) => state.requestConfirmation,
  );
  const editor = useOpenEditor();
  const batch = useOpenBatch();

  async function resumeEdit(draft) {
    const isOpened = await editor.openStoredSession(draft.session, {
      isSaved: false,
    });
    if (isOpened) await removeDraft(draft);
  }

  async function resumeBatch(draft) {
    batch.openDraft(draft);
    await removeDraft(draft);
  }

  function resumePendingFiles() {
    const files = takePendingFiles();
    return files.length === 1
      ? editor.openFile(files[0])
      : batch.openFiles(files);
  }

  async function confirmDiscardDraft(draft) {
    const isConfirmed = await requestConfirmation({
      title: "Discard unsaved work?",
      message:
        "Your changes will be lost. Nothing in your photo library is deleted.",
      confirmLabel: "Discard",
    });
    if (isConfirmed) await removeDraft(draft);
  }

  return (
    <>
      {pendingFiles.length > 0 && (
        <OfferCard
          title={`You picked ${formatPhotoCount(pendingFiles.length)}`}
          description="Matboard was closed while you were choosing."
          onResume={resumePendingFiles}
          onDiscard={discardPendingFiles}
        />
      )}
      {drafts.map((draft) => (
        <OfferCard
          key={draft.id}
          title={
            draft.kind === "edit"
              ? "Unsaved edit"
              : `Unfinished batch, ${formatPhotoCount(draft.items.length)} left`
          }
          description={`Kept from ${formatEditDate(draft.updatedAt)}`}
          thumbnailUri={draft.thumbnailUri}
          onResume={() =>
            draft.kind === "edit" ? resumeEdit(draft) : resumeBatch(draft)
          }
          onDiscard={() => confirmDiscardDraft(draft)}
        />
      ))}
    </>
  );
}
