import { createImaging } from "../../app/imaging/createImaging";
import { createStores, loadStores } from "../../app/stores/createStores";
import { PurchaseStatus } from "../../app/utils/purchaseResult";
import { createTestServices } from "./createTestServices";
import { createQuartersPhoto } from "./photoFixtures";

/** Starts everything below the screens as the app does, on the free tier. `overrides` replaces services. */
export async function launchApp(overrides = {}) {
  const services = await createTestServices({
    picker: { getPendingPhotos: async () => [] },
    purchases: {
      subscribe: () => () => {},
      getStatus: async () => ({ status: PurchaseStatus.Offline }),
    },
    ...overrides,
  });
  const imaging = createImaging(services);
  const stores = createStores(services, imaging);
  await loadStores(stores);
  return {
    services,
    imaging,
    stores,
    getState: (storeName) => stores[storeName].getState(),
  };
}

/** Launches again on the same device, with no chance for `app` to clean up: as after the system killed it. */
export function relaunchApp(app, overrides = {}) {
  const { files, storage, photoLibrary } = app.services;
  return launchApp({ files, storage, photoLibrary, ...overrides });
}

/** Opens `bytes`, by default a small photo, in the editor and applies `changes` to its session. */
export async function openEdit(app, changes = {}, bytes = undefined) {
  const file = app.services.files.addIncomingFile(
    bytes ?? (await createQuartersPhoto()),
  );
  const { openPhoto, commitSession } = app.getState("editor");
  await openPhoto(await app.imaging.importPhoto(file));
  commitSession({ ...app.getState("editor").session, ...changes });
  return app.getState("editor").session;
}

/** Opens and saves an edit, returns to Home, and resolves to its session. */
export async function saveEdit(app, changes, bytes) {
  const session = await openEdit(app, changes, bytes);
  await app.getState("editor").saveSession();
  await app.getState("editor").closeSession();
  await app.getState("recents").refreshRecentEdits();
  return session;
}

export async function importLogo(app) {
  const bytes = await createQuartersPhoto({ format: "png" });
  return app.imaging.importLogo(
    app.services.files.addIncomingFile(bytes, "logo.png"),
  );
}

export function listStoredPaths(app, directory = "") {
  return [...app.services.files.bytesByPath.keys()].filter((path) =>
    path.startsWith(directory),
  );
}

export function listDialogMessages(app) {
  return app.getState("notices").dialogs.map((dialog) => dialog.message);
}

/** Opens a batch of `photos`, each a file's bytes, and resolves when all are loaded. */
export function openBatch(app, photos) {
  const files = photos.map((bytes, index) =>
    app.services.files.addIncomingFile(bytes, `photo-${index + 1}.jpg`),
  );
  return app.getState("batch").openFiles(files);
}

export function listSavedBytes(app) {
  return app.services.photoLibrary.savedPhotos.map((photo) => photo.bytes);
}
