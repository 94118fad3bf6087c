import fc from "fast-check";
import {
  launchApp,
  listDialogMessages,
  listSavedBytes,
  listStoredPaths,
  openBatch,
} from "../../test/helpers/launchApp";
import {
  createQuartersPhoto,
  createSolidPhoto,
  createTruncatedJpeg,
} from "../../test/helpers/photoFixtures";
import { countResults } from "../utils/batchResults";
import { AppError, ErrorCode, getUserMessage } from "../utils/errors";

const listStatuses = (app) =>
  app.getState("batch").items.map((item) => item.status);

async function launchWithBatch(photoCount) {
  const app = await launchApp();
  await openBatch(app, Array(photoCount).fill(await createQuartersPhoto()));
  return app;
}

/** Calls `onSave()`, which may throw, before each write to the photo library. */
function interceptSaves(app, onSave) {
  const { photoLibrary } = app.services;
  const { savePhoto } = photoLibrary;
  jest.spyOn(photoLibrary, "savePhoto").mockImplementation(async (path) => {
    onSave();
    return savePhoto(path);
  });
}

test("the counts add up and match the library, whatever fails and whenever it is cancelled", async () => {
  const photoBytes = await createQuartersPhoto({ width: 16, height: 16 });
  const errorsByEvent = {
    diskFull: new AppError(ErrorCode.StorageFull, "Injected"),
    proRequired: new AppError(ErrorCode.ProRequired, "Injected"),
    unknownError: new TypeError("Injected"),
  };
  const eventArbitrary = fc.constantFrom(
    "none",
    "none",
    "corrupt",
    "cancel",
    ...Object.keys(errorsByEvent),
  );

  async function checkCounts(events) {
    const app = await launchApp();
    await openBatch(
      app,
      events.map((event) => (event === "corrupt" ? [1, 2, 3] : photoBytes)),
    );
    const saveEvents = events.filter((event) => event !== "corrupt");
    interceptSaves(app, () => {
      const event = saveEvents.shift();
      if (event === "cancel") app.getState("batch").cancelBatch();
      if (errorsByEvent[event]) throw errorsByEvent[event];
    });
    await app.getState("batch").runBatch();

    const { saved, failed, skipped } = countResults(
      app.getState("batch").items,
    );
    expect(saved + failed + skipped).toBe(events.length);
    expect(listSavedBytes(app)).toHaveLength(saved);
    expect(listStoredPaths(app, "cache")).toEqual([]);
  }

  const eventsArbitrary = fc.array(eventArbitrary, {
    minLength: 1,
    maxLength: 8,
  });
  await fc.assert(fc.asyncProperty(eventsArbitrary, checkCounts), {
    seed: 20270108,
    numRuns: 40,
  });
});

test.each([
  ["an empty file", async () => []],
  ["text named .jpg", async () => Buffer.from("Not a photo")],
  ["half a JPEG", createTruncatedJpeg],
])("%s fails, and the next photo is saved", async (_, createBytes) => {
  const app = await launchApp();
  await openBatch(app, [await createBytes(), await createQuartersPhoto()]);
  await app.getState("batch").runBatch();

  expect(listStatuses(app)).toEqual(["failed", "saved"]);
  expect(app.getState("batch").items[0].reason).toBe(
    "This photo couldn't be opened.",
  );
});

test("the free tier skips a photo above 12 MP at full size", async () => {
  const app = await launchApp();
  await openBatch(app, [await createSolidPhoto({ width: 4200, height: 3100 })]);
  await app.getState("batch").runBatch();

  expect(listStatuses(app)).toEqual(["skipped"]);
  expect(app.getState("batch").items[0].reason).toBe("Pro required");
});

test("cancelling finishes the photo in progress and skips the rest", async () => {
  const app = await launchWithBatch(3);
  interceptSaves(app, app.getState("batch").cancelBatch);
  await app.getState("batch").runBatch();

  expect(listStatuses(app)).toEqual(["saved", "skipped", "skipped"]);
  expect(app.getState("batch").items[2].reason).toBe("Cancelled");
});

test("a retry saves the failed photo and no other a second time", async () => {
  const app = await launchWithBatch(3);
  jest
    .spyOn(app.services.photoLibrary, "savePhoto")
    .mockRejectedValueOnce(new Error("Injected"));
  const { runBatch } = app.getState("batch");
  await runBatch();
  await runBatch(
    app.getState("batch").items.filter((item) => item.status === "failed"),
  );

  expect(listStatuses(app)).toEqual(["saved", "saved", "saved"]);
  expect(listSavedBytes(app)).toHaveLength(3);
});

test("a photo whose contact sheet picture failed to decode is attempted again in the run", async () => {
  const app = await launchApp();
  jest
    .spyOn(app.imaging, "loadPicture")
    .mockRejectedValueOnce(new Error("Out of memory"));
  await openBatch(app, [await createQuartersPhoto()]);
  await app.getState("batch").runBatch();
  expect(listStatuses(app)).toEqual(["saved"]);
});

test("permission is requested once for the whole batch", async () => {
  const app = await launchWithBatch(3);
  const requestWriteAccess = jest.spyOn(
    app.services.photoLibrary,
    "requestWriteAccess",
  );
  await app.getState("batch").runBatch();
  expect(requestWriteAccess).toHaveBeenCalledTimes(1);
});

test("denied permission shows the error and leaves the batch ready to start", async () => {
  const app = await launchWithBatch(2);
  jest
    .spyOn(app.services.photoLibrary, "requestWriteAccess")
    .mockResolvedValue(false);
  await app.getState("batch").runBatch();

  expect(listDialogMessages(app)).toEqual([
    getUserMessage({ code: ErrorCode.LibraryAccessDenied }),
  ]);
  expect(listStatuses(app)).toEqual(["pending", "pending"]);
  expect(app.getState("batch").isRunning).toBe(false);
});

test("two quick starts save each photo once", async () => {
  const app = await launchWithBatch(2);
  const { runBatch } = app.getState("batch");
  await Promise.all([runBatch(), runBatch()]);
  expect(listSavedBytes(app)).toHaveLength(2);
});

test("each photo's export is deleted before the next one is written", async () => {
  const app = await launchWithBatch(3);
  const exportCounts = [];
  interceptSaves(app, () =>
    exportCounts.push(listStoredPaths(app, "cache/exports").length),
  );
  await app.getState("batch").runBatch();
  expect(exportCounts).toEqual([1, 1, 1]);
});

test("closing during the run stops it and leaves no file", async () => {
  const app = await launchWithBatch(3);
  interceptSaves(app, app.getState("batch").closeBatch);
  await app.getState("batch").runBatch();

  expect(listSavedBytes(app)).toHaveLength(1);
  expect(listStoredPaths(app)).toEqual([]);
});
