import { range } from "es-toolkit";
import { createTestServices } from "../../test/helpers/createTestServices";
import { readImageInfo } from "../../test/helpers/inspectImage";
import { createSolidPhoto } from "../../test/helpers/photoFixtures";
import { createImaging } from "../imaging/createImaging";
import { createStores } from "./createStores";
import { countInboxItems } from "./inboxStore";

let files;
let stores;
let photoBytes;

const getInbox = () => stores.inbox.getState();

function sharePhotos(count) {
  return getInbox().receiveFiles(
    range(count).map(() => files.addIncomingFile(photoBytes)),
  );
}

beforeEach(async () => {
  const services = await createTestServices();
  files = services.files;
  stores = createStores(services, createImaging(services));
  photoBytes = await createSolidPhoto({ width: 256, height: 8 });
});

it("adds a second share to the first", async () => {
  await Promise.all([sharePhotos(1), sharePhotos(2)]);
  expect(getInbox().photos).toHaveLength(3);
});

it("gives a shared photo a thumbnail of its own shape", async () => {
  await sharePhotos(1);
  const [uri] = Object.values(getInbox().thumbnailUriByPath);
  const bytes = Buffer.from(await (await fetch(uri)).arrayBuffer());
  expect(await readImageInfo(bytes)).toMatchObject({ width: 256, height: 8 });
});

it("lists an unreadable file as a failure", async () => {
  await getInbox().receiveFiles([files.addIncomingFile([], "empty.jpg")]);
  expect(getInbox().failures).toEqual([
    { name: "empty.jpg", reason: "This photo couldn't be opened." },
  ]);
});

it.each([
  [0, "no photos"],
  [51, "up to 50 photos"],
])(
  "refuses a share of %i photos and keeps no copy",
  async (count, expectedText) => {
    await sharePhotos(count);
    expect(stores.notices.getState().dialogs[0].message).toContain(
      expectedText,
    );
    expect(files.incomingBytesByUri.size + files.bytesByPath.size).toBe(0);
  },
);

it("deletes the copy of a removed photo", async () => {
  await sharePhotos(2);
  const [removedPhoto, keptPhoto] = getInbox().photos;
  await getInbox().removePhoto(removedPhoto);
  expect([...files.bytesByPath.keys()]).toEqual([keptPhoto.path]);
});

it("keeps only the photo that the editor took when it is cleared", async () => {
  await sharePhotos(2);
  const [photo] = getInbox().photos;
  await stores.editor.getState().openPhoto(photo);
  await getInbox().clearInbox();
  expect(await files.listDirectory("photos")).toEqual([photo.path]);
});

it("leaves nothing behind when it is cleared during an import", async () => {
  await Promise.all([sharePhotos(3), getInbox().clearInbox()]);
  expect(countInboxItems(getInbox())).toBe(0);
  expect(files.incomingBytesByUri.size + files.bytesByPath.size).toBe(0);
});
