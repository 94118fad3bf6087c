import {
  applyFrameSettings,
  applySharedSettings,
  createBatchSettings,
  getSettingsPatch,
} from "./batchSettings";
import { createSession, NEUTRAL_COLOR } from "./session";
import { selectPadMode } from "./sessionEdits";
import { listPresetIds } from "./sizeSets";

const settings = {
  ...createBatchSettings({ lastColor: { ...NEUTRAL_COLOR, contrast: 20 } }),
  presetId: "instagram-square",
  extraPresetIds: ["x-post"],
};
const session = applyFrameSettings({
  session: createSession({ path: "photos/a.jpg", width: 400, height: 300 }),
  settings,
});

function changeSettings(itemSession, patch) {
  return applyFrameSettings({
    session: itemSession,
    settings: { ...settings, ...patch },
    previousSettings: settings,
  });
}

describe("applyFrameSettings", () => {
  test("keeps a photo's own padding when another setting changes", () => {
    const paddedSession = selectPadMode(session, "blur");
    expect(changeSettings(paddedSession, { format: "png" })).toBe(
      paddedSession,
    );
  });

  test("swaps the main size and an extra one", () => {
    const swapped = changeSettings(session, {
      presetId: "x-post",
      extraPresetIds: ["instagram-square"],
    });
    expect(listPresetIds(swapped)).toEqual(["x-post", "instagram-square"]);
  });
});

describe("getSettingsPatch, with color switched off", () => {
  const shownSession = applySharedSettings(session, {
    ...settings,
    isColorEnabled: false,
  });

  test("leaves the color alone when a panel changes something else", () => {
    expect(
      getSettingsPatch(shownSession, { ...shownSession, padColor: "#000000" }),
    ).toEqual({ padColor: "#000000" });
  });

  test("switches color on when one of its dials moves", () => {
    const color = { ...NEUTRAL_COLOR, brightness: 5 };
    expect(getSettingsPatch(shownSession, { ...shownSession, color })).toEqual({
      color,
      isColorEnabled: true,
    });
  });
});
