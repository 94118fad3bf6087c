import * as v from "valibot";
import { createMemoryStorage } from "../../test/helpers/memoryServices";
import { ErrorCode } from "../utils/errors";
import { createStoredCollection } from "./storedCollection";
import { createStoredRecord, FORMAT_VERSION } from "./storedRecord";

const schema = v.object({ id: v.string(), count: v.number() });
const ENTRY = { id: "a", count: 1 };
const NEWER_TEXT = JSON.stringify({
  version: FORMAT_VERSION + 1,
  data: "a future shape",
});

describe("createStoredRecord", () => {
  function createRecord() {
    const storage = createMemoryStorage();
    return {
      storage,
      record: createStoredRecord({ storage, key: "key", schema }),
    };
  }

  test("stores the data with the format version", async () => {
    const { storage, record } = createRecord();
    await record.write(ENTRY);
    expect(JSON.parse(await storage.getItem("key"))).toEqual({
      version: FORMAT_VERSION,
      data: ENTRY,
    });
  });

  test("refuses data that the next read would discard", async () => {
    const { record } = createRecord();
    await record.write(ENTRY);
    await expect(record.write({ id: "a", count: NaN })).rejects.toMatchObject({
      code: ErrorCode.RecordWriteFailed,
    });
    expect(await record.read()).toEqual(ENTRY);
  });

  test("does not overwrite a record of a newer version", async () => {
    const { storage, record } = createRecord();
    await storage.setItem("key", NEWER_TEXT);
    expect(await record.read()).toBeNull();
    await record.write(ENTRY);
    expect(await storage.getItem("key")).toBe(NEWER_TEXT);
  });

  test("does not overwrite a record whose read failed", async () => {
    const { storage, record } = createRecord();
    await record.write(ENTRY);
    jest
      .spyOn(storage, "getItem")
      .mockRejectedValueOnce(new Error("I/O error"));
    await record.read();
    await record.write({ id: "a", count: 2 });
    expect(await record.read()).toEqual(ENTRY);
  });
});

describe("createStoredCollection", () => {
  async function createCollection(otherEntryText) {
    const storage = createMemoryStorage();
    const collection = createStoredCollection({
      storage,
      name: "things",
      schema,
    });
    await collection.write(ENTRY);
    await storage.setItem("things/b", otherEntryText);
    return { storage, collection };
  }

  test.each([
    ["truncated", '{"version":1,"data":{"id":"b","cou'],
    ["empty", ""],
    ["unversioned", '{"id":"b","count":2}'],
    ["invalid", '{"version":1,"data":{"id":"b","count":"two"}}'],
  ])("removes an entry that is %s and keeps the others", async (_, text) => {
    const { storage, collection } = await createCollection(text);
    expect(await collection.readAll()).toEqual({
      entries: [ENTRY],
      hasUnreadableData: false,
    });
    expect(await storage.getAllKeys()).toEqual(["things/a"]);
  });

  test("reports an entry of a newer version and leaves it stored", async () => {
    const { storage, collection } = await createCollection(NEWER_TEXT);
    expect(await collection.readAll()).toEqual({
      entries: [ENTRY],
      hasUnreadableData: true,
    });
    expect(await storage.getItem("things/b")).toBe(NEWER_TEXT);
  });
});
