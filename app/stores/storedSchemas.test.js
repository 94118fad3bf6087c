import { isEqual } from "es-toolkit";
import fc from "fast-check";
import VERSION_1_PRESET_IDS from "../../test/fixtures/presetIdsVersion1.json";
import VERSION_1_RECORDS from "../../test/fixtures/storedDataVersion1.json";
import {
  launchApp,
  listStoredPaths,
  relaunchApp,
  saveEdit,
} from "../../test/helpers/launchApp";
import {
  createMemoryFiles,
  createMemoryStorage,
} from "../../test/helpers/memoryServices";
import {
  createGpsPhoto,
  createQuartersPhoto,
} from "../../test/helpers/photoFixtures";
import { sessionArbitrary } from "../../test/helpers/storedSessionArbitrary";
import { findPreset } from "../utils/presets";

test("any session comes back equal after a restart", async () => {
  async function checkRoundTrip(session) {
    const app = await launchApp();
    jest.spyOn(app.imaging, "writeThumbnail").mockResolvedValue();
    await app.getState("recents").addRecentEdit({ session });

    const [entry] = (await relaunchApp(app)).getState("recents").entries;
    // JSON writes -0 as 0, which isEqual accepts and toEqual does not.
    expect(isEqual(entry.session, session)).toBe(true);
  }

  await fc.assert(fc.asyncProperty(sessionArbitrary, checkRoundTrip), {
    seed: 20270108,
    numRuns: 300,
  });
});

test("a recent edit opens after the app's directory has moved", async () => {
  const files = createMemoryFiles();
  const mountFiles = (root) => ({
    ...files,
    getUri: async (path) => `${root}/${path}`,
  });
  const firstApp = await launchApp({
    files: mountFiles("file:///container-a"),
  });
  const session = await saveEdit(firstApp, { flipH: true });
  await firstApp.getState("recents").refreshRecentEdits();

  const app = await relaunchApp(firstApp, {
    files: mountFiles("file:///container-b"),
  });
  await app.getState("recents").refreshRecentEdits();
  const [entry] = app.getState("recents").entries;
  await app
    .getState("editor")
    .openStoredSession(entry.session, { isSaved: true });

  expect(JSON.stringify(entry)).not.toContain("container-a");
  expect(entry.thumbnailUri).toContain("container-b");
  expect(app.getState("editor").session).toEqual(session);
});

// The fixtures are what release 1.0 left on people's devices. Never edit them: migrate the data instead.
describe("data of format version 1", () => {
  const PHOTO_PATHS = [
    "photos/photo-1.jpg",
    "photos/photo-2.jpg",
    "photos/photo-3.jpg",
  ];
  const LOGO_PATH = "logos/logo-1.png";
  const getData = (key) => VERSION_1_RECORDS[key].data;
  let app;

  beforeEach(async () => {
    const storage = createMemoryStorage();
    const files = createMemoryFiles();
    for (const [key, record] of Object.entries(VERSION_1_RECORDS)) {
      await storage.setItem(key, JSON.stringify(record));
    }
    const photoBytes = await createGpsPhoto({ width: 400, height: 300 });
    for (const path of PHOTO_PATHS) await files.writeBytes(path, photoBytes);
    await files.writeBytes(
      LOGO_PATH,
      await createQuartersPhoto({ format: "png" }),
    );
    app = await launchApp({ storage, files });
  });

  test("loads with every value", () => {
    const session = JSON.parse(getData("recents/session-1").sessionJson);
    expect(app.getState("recents").entries).toMatchObject([{ session }]);
    expect(app.getState("draft").drafts).toMatchObject([
      getData("drafts/draft-1"),
      getData("drafts/draft-2"),
    ]);
    expect(app.getState("styles").styles).toMatchObject([
      getData("styles/style-1"),
    ]);
    expect(app.getState("preferences")).toMatchObject(getData("preferences"));
    expect(app.getState("entitlement")).toMatchObject(getData("entitlement"));
  });

  test("keeps its files through the launch", () => {
    expect(listStoredPaths(app)).toEqual([...PHOTO_PATHS, LOGO_PATH]);
  });

  test("has a recent edit that opens and saves at its sizes", async () => {
    const [{ session }] = app.getState("recents").entries;
    await app.getState("editor").openStoredSession(session, { isSaved: true });
    const savedFiles = await app.getState("editor").saveSession();
    expect(savedFiles.map(({ width, height }) => `${width}×${height}`)).toEqual(
      ["160×200", "160×200", "400×400"],
    );
  });

  test("can name only presets that still exist", () => {
    expect(
      VERSION_1_PRESET_IDS.filter((presetId) => !findPreset(presetId)),
    ).toEqual([]);
  });
});
