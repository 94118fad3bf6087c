import {
  importLogo,
  launchApp,
  listDialogMessages,
  listStoredPaths,
  openEdit,
  relaunchApp,
  saveEdit,
} from "../../test/helpers/launchApp";
import { ErrorCode, getUserMessage } from "../utils/errors";
import { DEFAULT_WATERMARK } from "../utils/session";

const createLogoWatermark = async (app) => ({
  ...DEFAULT_WATERMARK,
  enabled: true,
  logoPath: await importLogo(app),
});

test("closing an edit that was never saved deletes its photo and logo", async () => {
  const app = await launchApp();
  await openEdit(app, { watermark: await createLogoWatermark(app) });
  await app.getState("editor").closeSession();
  expect(listStoredPaths(app)).toEqual([]);
});

test("removing the recent edit of the open photo keeps the photo", async () => {
  const app = await launchApp();
  const session = await openEdit(app);
  await app.getState("editor").saveSession();
  await app.getState("recents").clearRecentEdits();
  expect(listStoredPaths(app, "photos")).toEqual([session.sourceUri]);
});

describe("a logo", () => {
  const RELEASE_BY_OWNER = {
    "recent edit": (app) => app.getState("recents").clearRecentEdits(),
    style: (app) =>
      app.getState("styles").deleteStyle(app.getState("styles").styles[0].id),
    "remembered watermark": (app) =>
      app
        .getState("preferences")
        .updatePreferences({ lastWatermark: DEFAULT_WATERMARK }),
  };

  test.each(Object.keys(RELEASE_BY_OWNER))(
    "is kept by a %s alone, and deleted with it",
    async (lastOwner) => {
      const firstApp = await launchApp();
      const session = await saveEdit(firstApp, {
        watermark: await createLogoWatermark(firstApp),
      });
      await firstApp.getState("styles").saveStyle("Studio", session);
      for (const [owner, release] of Object.entries(RELEASE_BY_OWNER)) {
        if (owner !== lastOwner) await release(firstApp);
      }

      const app = await relaunchApp(firstApp);
      expect(listStoredPaths(app, "logos")).toEqual([
        session.watermark.logoPath,
      ]);
      await RELEASE_BY_OWNER[lastOwner](app);
      expect(listStoredPaths(app, "logos")).toEqual([]);
    },
  );
});

describe("the next launch", () => {
  test("deletes every leftover file and keeps those of recent edits", async () => {
    const app = await launchApp();
    const { files } = app.services;
    await saveEdit(app);
    const expectedPaths = listStoredPaths(app);
    await openEdit(app);
    await importLogo(app);
    files.addIncomingFile([1]);
    for (const path of [
      "cache/exports/a.jpg",
      "cache/thumbnails/c.jpg",
      "photos/d.jpg.partial",
    ]) {
      await files.writeBytes(path, [1]);
    }

    expect(listStoredPaths(await relaunchApp(app))).toEqual(expectedPaths);
    expect(files.incomingBytesByUri.size).toBe(0);
  });

  test("starts even when a leftover file cannot be deleted", async () => {
    const app = await launchApp();
    await saveEdit(app);
    await openEdit(app);
    jest
      .spyOn(app.services.files, "deletePath")
      .mockRejectedValue(new Error("I/O error"));
    expect((await relaunchApp(app)).getState("recents").entries).toHaveLength(
      1,
    );
  });

  test.each(["getItem", "getAllKeys"])(
    "loses nothing when %s fails",
    async (methodName) => {
      const firstApp = await launchApp();
      const session = await saveEdit(firstApp, {
        watermark: await createLogoWatermark(firstApp),
      });
      const expectedPaths = listStoredPaths(firstApp);

      const failingRead = jest
        .spyOn(firstApp.services.storage, methodName)
        .mockRejectedValue(new Error("I/O error"));
      const failingApp = await relaunchApp(firstApp);
      expect(listDialogMessages(failingApp)).toEqual([
        getUserMessage({ code: ErrorCode.StoredDataUnreadable }),
      ]);
      await saveEdit(failingApp, { watermark: DEFAULT_WATERMARK });
      await failingApp.getState("recents").clearRecentEdits();
      failingRead.mockRestore();

      const app = await relaunchApp(failingApp);
      expect(app.getState("recents").entries).toMatchObject([{ session }]);
      expect(listStoredPaths(app)).toEqual(expectedPaths);
    },
  );

  test("keeps the files of a record that a newer release wrote", async () => {
    const app = await launchApp();
    await app.services.storage.setItem(
      "recents/a",
      '{"version":2,"data":{"photoId":"a"}}',
    );
    await app.services.files.writeBytes("photos/a.jpg", [1]);
    expect(listStoredPaths(await relaunchApp(app))).toEqual(["photos/a.jpg"]);
  });
});
