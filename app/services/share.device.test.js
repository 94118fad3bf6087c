import { delay } from "es-toolkit";
import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import * as Sharing from "expo-sharing";
import { describeOnPlatform } from "../../test/helpers/describeOnPlatform";
import { createShare } from "./share";

jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("expo-linking");
jest.mock("expo-sharing");

const SHARE_LINK = "matboard://expo-sharing";
const extensionDirectory = new Directory(Paths.cache, "expo-sharing");
const listener = jest.fn();
let share;

function setPayloads(values, shareType = "image") {
  Sharing.getSharedPayloads.mockReturnValue(
    values.map((value) => ({ value, shareType })),
  );
}

async function launchApp(launchUrl = null) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  share.subscribe(listener);
  await delay(0);
}

function openLink(url) {
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  handleLink({ url });
}

beforeEach(() => {
  jest.resetAllMocks();
  share = createShare({ getUri: async (path) => `file:///${path}` });
  setPayloads([]);
  // As in the library, clearing also deletes the shared copies.
  Sharing.clearSharedPayloads.mockImplementation(() => {
    setPayloads([]);
    if (extensionDirectory.exists) extensionDirectory.delete();
  });
});

it("delivers nothing after a normal launch", async () => {
  await launchApp();
  expect(listener).not.toHaveBeenCalled();
});

it("delivers a launching share with no items once, as an empty list", async () => {
  await launchApp(SHARE_LINK);
  await launchApp(SHARE_LINK);
  expect(listener.mock.calls).toEqual([[[]]]);
});

it("delivers a shared link as an empty list, without resolving it", async () => {
  setPayloads(["http://localhost/photo.jpg"], "url");
  await launchApp(SHARE_LINK);
  expect(listener).toHaveBeenCalledWith([]);
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();
});

it.each([
  `${SHARE_LINK}?uri=file:///photos/a.jpg`,
  `${SHARE_LINK}/photos/a.jpg`,
  "matboard://open?url=http://localhost/a.jpg",
  "file:///photos/a.jpg",
])("ignores the link %s", async (url) => {
  await launchApp(url);
  openLink(url);
  expect(listener).not.toHaveBeenCalled();
});

it("hands a saved file to the share sheet", async () => {
  await share.shareFile("a.jpg");
  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///a.jpg");
});

describeOnPlatform("ios", () => {
  function shareFromExtension(name) {
    const file = new File(extensionDirectory, name);
    file.create({ intermediates: true });
    file.write(Uint8Array.of(1, 2));
    setPayloads([file.uri]);
  }

  it("keeps the extension's copy after the payloads are cleared", async () => {
    shareFromExtension("Summer photo.jpg");
    await launchApp(SHARE_LINK);
    const [[file]] = listener.mock.lastCall;
    expect(file.name).toBe("Summer photo.jpg");
    expect(await new File(file.uri).bytes()).toEqual(Uint8Array.of(1, 2));
  });

  it("delivers a waiting share although the extension could not open the app", async () => {
    shareFromExtension("a.jpg");
    await launchApp();
    expect(listener).toHaveBeenCalledWith([
      expect.objectContaining({ name: "a.jpg" }),
    ]);
  });
});

describeOnPlatform("android", () => {
  it("delivers content URIs in order, also from a work profile", async () => {
    const uris = [
      "content://media/external/images/media/8",
      "content://10@media/external/images/media/7",
    ];
    setPayloads(uris);
    await launchApp(SHARE_LINK);
    expect(listener.mock.lastCall[0].map(({ uri }) => uri)).toEqual(uris);
  });

  it("delivers the same photo again while the app is open", async () => {
    const uri = "content://media/external/images/media/7";
    setPayloads([uri]);
    await launchApp(SHARE_LINK);
    setPayloads([uri]);
    openLink(SHARE_LINK);
    expect(listener).toHaveBeenNthCalledWith(2, [{ uri, name: "7" }]);
  });

  it.each([
    "file:///data/data/app.matboard/files/photos/a.jpg",
    "content://app.matboard.SharingFileProvider/expo_files/photos/a.jpg",
    "content://0@app.matboard.SharingFileProvider/expo_files/photos/a.jpg",
    "content://app%2Ematboard.SharingFileProvider/expo_files/photos/a.jpg",
    "http://localhost/a.jpg",
  ])("refuses an image at %s", async (uri) => {
    setPayloads([uri]);
    await launchApp(SHARE_LINK);
    expect(listener).toHaveBeenCalledWith([]);
  });
});
