import {
  launchApp,
  listDialogMessages,
  listStoredPaths,
  openEdit,
  relaunchApp,
  saveEdit,
} from "../../test/helpers/launchApp";
import { ErrorCode, getUserMessage } from "../utils/errors";
import { MAX_RECENT_EDITS } from "./recentsStore";

const listSessions = (app) =>
  app.getState("recents").entries.map((entry) => entry.session);

async function refreshFirstEntry(app) {
  await app.getState("recents").refreshRecentEdits();
  return app.getState("recents").entries[0];
}

/** Fills the list without drawing thumbnails, and resolves to its sessions, newest first. */
async function fillRecents(app) {
  jest
    .spyOn(app.imaging, "writeThumbnail")
    .mockImplementation(({ path }) => app.services.files.writeBytes(path, [1]));
  for (let count = 0; count < MAX_RECENT_EDITS; count += 1) await saveEdit(app);
  return listSessions(app);
}

test("an edit reopened after a restart saves the same bytes and stays one entry", async () => {
  const firstApp = await launchApp();
  await saveEdit(firstApp, { flipH: true });

  const app = await relaunchApp(firstApp);
  await app
    .getState("editor")
    .openStoredSession(listSessions(app)[0], { isSaved: true });
  await app.getState("editor").saveSession();
  await app.getState("recents").refreshRecentEdits();

  const [firstFile, secondFile] = app.services.photoLibrary.savedPhotos;
  expect(secondFile.bytes).toEqual(firstFile.bytes);
  expect(listSessions(app)).toHaveLength(1);
  expect(listStoredPaths(app, "cache/thumbnails")).toHaveLength(1);
});

test("the eleventh edit evicts the oldest, with its files", async () => {
  const app = await launchApp();
  const earlierSessions = await fillRecents(app);
  const session = await saveEdit(app);

  const expectedSessions = [session, ...earlierSessions.slice(0, -1)];
  expect(listSessions(app)).toEqual(expectedSessions);
  expect(listStoredPaths(app, "photos").sort()).toEqual(
    expectedSessions.map(({ sourceUri }) => sourceUri).sort(),
  );
  expect(listStoredPaths(app, "cache/thumbnails")).toHaveLength(
    MAX_RECENT_EDITS,
  );
});

test("an eviction that did not finish is completed after a relaunch", async () => {
  const app = await launchApp();
  await fillRecents(app);
  const removeItem = jest
    .spyOn(app.services.storage, "removeItem")
    .mockRejectedValue(new Error("I/O error"));
  await saveEdit(app);
  removeItem.mockRestore();

  const relaunchedApp = await relaunchApp(app);
  await relaunchedApp.getState("recents").refreshRecentEdits();

  expect(listSessions(relaunchedApp)).toHaveLength(MAX_RECENT_EDITS);
});

test("a failed write is shown and evicts nothing", async () => {
  const app = await launchApp();
  const sessions = await fillRecents(app);
  const paths = listStoredPaths(app);
  jest
    .spyOn(app.services.storage, "setItem")
    .mockRejectedValue(new Error("Disk full"));
  await saveEdit(app);

  expect(listDialogMessages(app)).toContain(
    getUserMessage({ code: ErrorCode.RecentEditNotStored }),
  );
  expect(listSessions(app)).toEqual(sessions);
  expect(listStoredPaths(await relaunchApp(app))).toEqual(paths);
});

test("a failed removal is shown and keeps the entry with its photo", async () => {
  const app = await launchApp();
  const session = await saveEdit(app);
  jest
    .spyOn(app.services.storage, "removeItem")
    .mockRejectedValue(new Error("I/O error"));
  await app.getState("recents").removeRecentEdit(session.id);

  expect(listDialogMessages(app)).toEqual([
    getUserMessage({ code: ErrorCode.RecordWriteFailed }),
  ]);
  expect(listSessions(app)).toEqual([session]);
  expect(listStoredPaths(app, "photos")).toEqual([session.sourceUri]);
});

test("clearing leaves no entry and no file", async () => {
  const app = await launchApp();
  await fillRecents(app);
  await app.getState("recents").clearRecentEdits();

  expect(listStoredPaths(app)).toEqual([]);
  expect(listSessions(await relaunchApp(app))).toEqual([]);
});

test("a thumbnail that fails to draw does not cost the entry", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.imaging, "writeThumbnail")
    .mockRejectedValueOnce(new Error("Out of memory"));
  const session = await saveEdit(app);
  expect(listSessions(app)).toEqual([session]);
});

test("a thumbnail that finishes after its entry was removed is deleted", async () => {
  const app = await launchApp();
  let finishDrawing;
  const drawing = new Promise((resolve) => {
    finishDrawing = resolve;
  });
  jest
    .spyOn(app.imaging, "writeThumbnail")
    .mockImplementation(async ({ path }) => {
      await drawing;
      await app.services.files.writeBytes(path, [1]);
    });
  await openEdit(app);
  await app.getState("editor").saveSession();
  await app.getState("recents").clearRecentEdits();

  finishDrawing();
  await app.getState("recents").refreshRecentEdits();

  expect(listStoredPaths(app, "cache/thumbnails")).toEqual([]);
});

test("a purged thumbnail is drawn again", async () => {
  const app = await launchApp();
  const { files } = app.services;
  await saveEdit(app, { flipV: true });
  const [thumbnailPath] = listStoredPaths(app, "cache/thumbnails");
  const expectedBytes = await files.readBytes(thumbnailPath);
  await files.deletePath("cache");

  expect((await refreshFirstEntry(app)).thumbnailUri).toContain(thumbnailPath);
  expect(await files.readBytes(thumbnailPath)).toEqual(expectedBytes);
});

test("an entry whose original is gone is unavailable", async () => {
  const app = await launchApp();
  const session = await saveEdit(app);
  await app.services.files.deletePath(session.sourceUri);
  expect((await refreshFirstEntry(app)).isSourceAvailable).toBe(false);
});

test("an entry whose original is damaged is unavailable once it is verified", async () => {
  const app = await launchApp();
  const session = await saveEdit(app);
  await app.services.files.writeBytes(session.sourceUri, [1, 2, 3]);
  await app.getState("recents").verifySource(await refreshFirstEntry(app));
  expect((await refreshFirstEntry(app)).isSourceAvailable).toBe(false);
});

test("the measured storage counts the files of recent edits, and not the open photo", async () => {
  const app = await launchApp();
  await saveEdit(app);
  const expectedByteCount = Buffer.concat([
    ...app.services.files.bytesByPath.values(),
  ]).length;
  await openEdit(app);
  expect(await app.getState("recents").measureStorageBytes()).toBe(
    expectedByteCount,
  );
});
