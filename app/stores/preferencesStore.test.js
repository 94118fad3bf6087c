import {
  launchApp,
  listDialogMessages,
  openEdit,
  relaunchApp,
  saveEdit,
} from "../../test/helpers/launchApp";
import { ErrorCode, getUserMessage } from "../utils/errors";
import {
  DEFAULT_BORDER,
  DEFAULT_WATERMARK,
  NEUTRAL_COLOR,
} from "../utils/session";
import { selectCustomRatio } from "../utils/sessionEdits";
import { applySizeSet } from "../utils/sizeSets";

const border = { ...DEFAULT_BORDER, enabled: true, thicknessPct: 6 };
const watermark = { ...DEFAULT_WATERMARK, enabled: true, text: "© Zoë" };

test("the last save's border and watermark, and not its color, prefill the next photo after a restart", async () => {
  const app = await launchApp();
  await saveEdit(app, {
    border,
    watermark,
    color: { ...NEUTRAL_COLOR, contrast: 9 },
  });
  expect(await openEdit(await relaunchApp(app))).toMatchObject({
    border,
    watermark,
    color: NEUTRAL_COLOR,
  });
});

test("keeping one photo's location does not keep the next one's", async () => {
  const app = await launchApp();
  await saveEdit(app, { metadataMode: "keepAll" });
  expect((await openEdit(app)).metadataMode).toBe("keepCameraDate");
});

test("saving a single size keeps the last size set", async () => {
  const app = await launchApp();
  const presetIds = ["instagram-portrait", "x-post"];
  const session = await openEdit(app);
  await app
    .getState("preferences")
    .rememberSavedSession(applySizeSet(session, presetIds));
  await app.getState("preferences").rememberSavedSession(session);
  expect(app.getState("preferences").lastSizeSet).toEqual(presetIds);
});

test("the last size set leaves out a custom ratio", async () => {
  const app = await launchApp();
  const presetIds = ["instagram-portrait", "x-post"];
  const session = selectCustomRatio(await openEdit(app), {
    ratioW: 5,
    ratioH: 7,
  });
  await app
    .getState("preferences")
    .rememberSavedSession(applySizeSet(session, presetIds));
  expect(app.getState("preferences").lastSizeSet).toEqual(presetIds);
});

test("a damaged preference takes its default and does not cost the others", async () => {
  const app = await launchApp();
  const data = {
    lastBorder: { thicknessPct: 900 },
    lastWatermark: watermark,
    keepLocation: "yes",
  };
  await app.services.storage.setItem(
    "preferences",
    JSON.stringify({ version: 1, data }),
  );

  expect((await relaunchApp(app)).getState("preferences")).toMatchObject({
    lastBorder: DEFAULT_BORDER,
    lastWatermark: watermark,
    keepLocation: false,
  });
});

test("a preference that cannot be stored is reverted, and the failure is shown", async () => {
  const app = await launchApp();
  await app.getState("preferences").updatePreferences({ keepLocation: true });
  jest
    .spyOn(app.services.storage, "setItem")
    .mockRejectedValue(new Error("Disk full"));
  await app.getState("preferences").updatePreferences({ keepLocation: false });

  expect(app.getState("preferences").keepLocation).toBe(true);
  expect(listDialogMessages(app)).toEqual([
    getUserMessage({ code: ErrorCode.RecordWriteFailed }),
  ]);
});
