import {
  launchApp,
  listDialogMessages,
  relaunchApp,
} from "../../test/helpers/launchApp";
import { ErrorCode, getUserMessage } from "../utils/errors";
import { createSession, DEFAULT_BORDER } from "../utils/session";

const border = { ...DEFAULT_BORDER, enabled: true, thicknessPct: 6 };

async function launchWithStyle() {
  const app = await launchApp();
  const session = createSession({
    path: "photos/a.jpg",
    width: 400,
    height: 300,
  });
  await app
    .getState("styles")
    .saveStyle("Studio", { ...session, border, padMode: "blur" });
  return { app, style: app.getState("styles").styles[0] };
}

async function listStylesAfterRestart(app) {
  return (await relaunchApp(app)).getState("styles").styles;
}

test("a saved style is there after a restart", async () => {
  const { app } = await launchWithStyle();
  expect(await listStylesAfterRestart(app)).toMatchObject([
    { name: "Studio", border, padMode: "blur" },
  ]);
});

test("renaming changes only the name", async () => {
  const { app, style } = await launchWithStyle();
  await app.getState("styles").renameStyle(style.id, "Prints");
  expect(await listStylesAfterRestart(app)).toEqual([
    { ...style, name: "Prints" },
  ]);
});

test("a deleted style stays deleted", async () => {
  const { app, style } = await launchWithStyle();
  await app.getState("styles").deleteStyle(style.id);
  expect(await listStylesAfterRestart(app)).toEqual([]);
});

test("a failed write is shown and changes nothing", async () => {
  const { app, style } = await launchWithStyle();
  jest
    .spyOn(app.services.storage, "setItem")
    .mockRejectedValue(new Error("Disk full"));

  expect(await app.getState("styles").renameStyle(style.id, "Prints")).toBe(
    false,
  );
  expect(app.getState("styles").styles).toEqual([style]);
  expect(listDialogMessages(app)).toEqual([
    getUserMessage({ code: ErrorCode.RecordWriteFailed }),
  ]);
});
