import {
  launchApp,
  listStoredPaths,
  openBatch,
  openEdit,
  relaunchApp,
  saveEdit,
} from "../../test/helpers/launchApp";
import { createQuartersPhoto } from "../../test/helpers/photoFixtures";

async function listDraftsAfterKill(app) {
  return (await relaunchApp(app)).getState("draft").drafts;
}

async function launchWithKilledEdit() {
  const killedApp = await launchApp();
  const session = await openEdit(killedApp, { flipH: true });
  const app = await relaunchApp(killedApp);
  return { app, session, draft: app.getState("draft").drafts[0] };
}

describe("an unsaved edit", () => {
  test("is offered, with its photo, on every launch until it is answered", async () => {
    const { app, session } = await launchWithKilledEdit();
    await saveEdit(app, { flipV: true });

    expect(await listDraftsAfterKill(app)).toMatchObject([
      { kind: "edit", session },
    ]);
    expect(listStoredPaths(app, "photos")).toContain(session.sourceUri);
  });

  test("is offered once when it is resumed and killed again", async () => {
    const { app, session, draft } = await launchWithKilledEdit();
    await app
      .getState("editor")
      .openStoredSession(draft.session, { isSaved: false });
    await app.getState("draft").removeDraft(draft);

    expect(await listDraftsAfterKill(app)).toMatchObject([{ session }]);
    expect(listStoredPaths(app)).toEqual([session.sourceUri]);
  });

  test("leaves no file when its offer is discarded", async () => {
    const { app, draft } = await launchWithKilledEdit();
    await app.getState("draft").refreshDraftThumbnails();
    await app.getState("draft").removeDraft(draft);

    expect(listStoredPaths(app)).toEqual([]);
    expect(await listDraftsAfterKill(app)).toEqual([]);
  });

  test.each(["saveSession", "closeSession", "undo"])(
    "is not offered after %s",
    async (actionName) => {
      const app = await launchApp();
      await openEdit(app, { flipH: true });
      await app.getState("editor")[actionName]();
      expect(await listDraftsAfterKill(app)).toEqual([]);
    },
  );

  test("does not change the recent edit that it started from", async () => {
    const killedApp = await launchApp();
    const session = await saveEdit(killedApp);
    await killedApp
      .getState("editor")
      .openStoredSession(session, { isSaved: true });
    killedApp.getState("editor").commitSession({ ...session, flipH: true });

    const app = await relaunchApp(killedApp);
    await app.getState("draft").removeDraft(app.getState("draft").drafts[0]);
    expect(app.getState("recents").entries).toMatchObject([{ session }]);
    expect(listStoredPaths(app, "photos")).toEqual([session.sourceUri]);
  });
});

test("a batch killed during its run resumes with the photos that it had not saved", async () => {
  const killedApp = await launchApp();
  const bytes = await createQuartersPhoto();
  await openBatch(killedApp, [bytes, bytes, bytes]);
  killedApp.getState("batch").updateSettings({ presetId: "instagram-square" });
  const expectedItems = killedApp.getState("batch").items.slice(1);
  const { exportSession } = killedApp.imaging;
  await new Promise((onSecondExport) => {
    jest
      .spyOn(killedApp.imaging, "exportSession")
      .mockImplementationOnce(exportSession)
      .mockImplementationOnce(() => new Promise(() => onSecondExport()));
    killedApp.getState("batch").runBatch();
  });

  const app = await relaunchApp(killedApp);
  await app.getState("batch").openDraft(app.getState("draft").drafts[0]);
  const savedItems = await app.getState("batch").runBatch();

  expect(savedItems).toMatchObject(
    expectedItems.map(({ name, session }) => ({ name, session })),
  );
  expect(app.services.photoLibrary.savedPhotos).toHaveLength(3);
});

test("the picker's pending selection survives the launch until it is discarded", async () => {
  const killedApp = await launchApp();
  const { files } = killedApp.services;
  const file = files.addIncomingFile(await createQuartersPhoto());

  const app = await relaunchApp(killedApp, {
    picker: { getPendingPhotos: async () => [file] },
  });
  expect(app.getState("draft").pendingFiles).toEqual([file]);
  expect(files.incomingBytesByUri.has(file.uri)).toBe(true);

  await app.getState("draft").discardPendingFiles();
  expect(files.incomingBytesByUri.has(file.uri)).toBe(false);
});
