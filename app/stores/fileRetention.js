import { compact, difference, uniq } from "es-toolkit";

// Files here stay while a store refers to them.
const RETAINED_DIRECTORIES = ["photos", "logos", "cache/thumbnails"];
// Files here never outlive a launch.
const TEMPORARY_DIRECTORIES = ["cache/exports", "cache/decodes"];

export function listSessionPaths(session) {
  return compact([session.sourceUri, session.watermark.logoPath]);
}

export function listRecentEditPaths(entry) {
  return [entry.thumbnailPath, ...listSessionPaths(entry.session)];
}

/** Takes the batch store's state, or a draft of it. */
export function listBatchPaths({ items, settings }) {
  return compact([
    settings?.watermark.logoPath,
    ...items.map((item) => item.photo?.path ?? item.session?.sourceUri),
  ]);
}

export function listDraftPaths(draft) {
  const paths =
    draft.kind === "edit"
      ? listSessionPaths(draft.session)
      : listBatchPaths(draft);
  return [draft.thumbnailPath, ...paths];
}

function listReferencedPaths(stores) {
  const { session, undoStack, redoStack } = stores.editor.getState();
  return [
    ...compact([session, ...undoStack, ...redoStack]).flatMap(listSessionPaths),
    ...listBatchPaths(stores.batch.getState()),
    ...stores.inbox.getState().photos.map((photo) => photo.path),
    ...stores.recents.getState().entries.flatMap(listRecentEditPaths),
    ...stores.draft.getState().drafts.flatMap(listDraftPaths),
    ...stores.styles.getState().styles.map((style) => style.watermark.logoPath),
    stores.preferences.getState().lastWatermark.logoPath,
  ];
}

/** No function here rejects: a file that cannot be deleted now is found again by the next launch's sweep. */
export function createFileRetention({ services, stores }) {
  const { files } = services;
  let protectedPaths = [];

  async function deleteUnreferencedFiles(paths) {
    const keptPaths = [...protectedPaths, ...listReferencedPaths(stores)];
    const unreferencedPaths = difference(uniq(compact(paths)), keptPaths);
    await Promise.allSettled(
      unreferencedPaths.map((path) => files.deletePath(path)),
    );
  }

  async function sweepDirectory(directory, hasUnreadableData) {
    const paths = await files.listDirectory(directory);
    // An unreadable record may refer to any file that is there at launch.
    if (hasUnreadableData) protectedPaths = [...protectedPaths, ...paths];
    await deleteUnreferencedFiles(paths);
  }

  /** Deletes what earlier launches left behind. Runs once, after the stores load and before any import. */
  async function sweepLeftoverFiles({ hasUnreadableData }) {
    const hasPendingFiles = stores.draft.getState().pendingFiles.length > 0;
    await Promise.allSettled([
      ...RETAINED_DIRECTORIES.map((directory) =>
        sweepDirectory(directory, hasUnreadableData),
      ),
      ...TEMPORARY_DIRECTORIES.map((directory) => files.deletePath(directory)),
      hasPendingFiles ? null : files.deleteIncomingCopies(),
    ]);
  }

  return { deleteUnreferencedFiles, sweepLeftoverFiles };
}
