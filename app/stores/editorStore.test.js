import {
  launchApp,
  listSavedBytes,
  listStoredPaths,
  openEdit,
  saveEdit,
} from "../../test/helpers/launchApp";
import { AppError, ErrorCode } from "../utils/errors";
import { hasUnsavedEdits } from "./editorStore";

let app;
const getEditor = () => app.getState("editor");

beforeEach(async () => {
  app = await launchApp();
});

test("two quick saves write one file", async () => {
  await openEdit(app);
  await Promise.all([getEditor().saveSession(), getEditor().saveSession()]);
  expect(listSavedBytes(app)).toHaveLength(1);
});

test("undoing the only change leaves nothing unsaved", async () => {
  await openEdit(app, { flipH: true });
  getEditor().undo();
  expect(hasUnsavedEdits(getEditor())).toBe(false);
});

test("a change made during a save counts as unsaved", async () => {
  const session = await openEdit(app);
  const saving = getEditor().saveSession();
  getEditor().commitSession({ ...session, flipV: true });
  await saving;
  expect(hasUnsavedEdits(getEditor())).toBe(true);
});

test("a commit that changes nothing adds no undo step", async () => {
  await openEdit(app, {});
  expect(getEditor().undoStack).toEqual([]);
});

test("a late commit from a replaced edit is ignored", async () => {
  const replacedSession = await openEdit(app);
  const session = await openEdit(app);
  getEditor().commitSession({ ...replacedSession, flipH: true });
  expect(getEditor().session).toBe(session);
});

test("closing deletes the exported copy that Share used", async () => {
  await saveEdit(app);
  expect(listStoredPaths(app, "cache/exports")).toEqual([]);
});

describe("after the library refuses a save", () => {
  let session;

  beforeEach(async () => {
    await saveEdit(app);
    session = await openEdit(app, { flipH: true });
    const error = new AppError(
      ErrorCode.StorageFull,
      "No space left on device",
    );
    jest
      .spyOn(app.services.photoLibrary, "savePhoto")
      .mockRejectedValueOnce(error);
    await expect(getEditor().saveSession()).rejects.toMatchObject({
      code: ErrorCode.StorageFull,
    });
  });

  test("the edit is still open and unsaved", () => {
    expect([getEditor().session, hasUnsavedEdits(getEditor())]).toEqual([
      session,
      true,
    ]);
  });

  test("the recent edits are unchanged", () => {
    expect(app.getState("recents").entries).toHaveLength(1);
  });

  test("the next save works", async () => {
    expect(await getEditor().saveSession()).toHaveLength(1);
  });
});
