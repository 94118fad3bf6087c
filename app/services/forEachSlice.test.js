import { forEachSlice } from "./forEachSlice";

const PARTS = [
  Buffer.from("head"),
  Buffer.alloc(9_000_000, "0123456"),
  Buffer.from("tail"),
];

let events;
beforeEach(() => {
  events = [];
  globalThis.requestIdleCallback = (callback) => {
    events.push("wait");
    setImmediate(callback);
  };
});

it("passes on every byte in order", async () => {
  const slices = [];
  await forEachSlice(PARTS, (slice) => slices.push(slice));
  expect(Buffer.compare(Buffer.concat(slices), Buffer.concat(PARTS))).toBe(0);
});

it("waits between the slices of a large part", async () => {
  await forEachSlice([PARTS[1]], () => events.push("write"));
  expect(events).toEqual(["write", "wait", "write", "wait", "write"]);
});
