import { createMemoryStorage } from "../../test/helpers/memoryServices";
import { PurchaseStatus } from "../utils/purchaseResult";
import { createEntitlementStore } from "./entitlementStore";

const {
  Cancelled,
  NotFound,
  Offline,
  Owned,
  Pending,
  Refused,
  Revoked,
  Unverified,
} = PurchaseStatus;
const OWNED_RESULT = { status: Owned, purchaseRef: "ref-1" };
const NOW = "2026-03-01T12:00:00.000Z";

function respondAfter(delayMs, result) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, result));
}

async function launchStore(purchaseOverrides, storage = createMemoryStorage()) {
  const purchases = {
    subscribe: jest.fn(),
    getStatus: async () => ({ status: NotFound }),
    buy: async () => OWNED_RESULT,
    restore: async () => OWNED_RESULT,
    ...purchaseOverrides,
  };
  const store = createEntitlementStore({ services: { purchases, storage } });
  await store.getState().loadEntitlement();
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function relaunchAfterPurchase(getStatus) {
  const storage = createMemoryStorage();
  const firstStore = await launchStore({}, storage);
  await firstStore.getState().buyPro();
  return launchStore({ getStatus }, storage);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

it("unlocks Pro after a purchase", async () => {
  const store = await launchStore();
  await store.getState().buyPro();
  expect(store.getState()).toMatchObject({
    isPro: true,
    purchaseRef: "ref-1",
    restoredAt: null,
  });
});

it("records the time of a restore", async () => {
  const store = await launchStore();
  await store.getState().restorePurchases();
  expect(store.getState()).toMatchObject({ isPro: true, restoredAt: NOW });
});

it.each([Cancelled, Offline, Pending, Refused, Unverified])(
  "stays free when a purchase ends as %s",
  async (status) => {
    const store = await launchStore({ buy: async () => ({ status }) });
    expect(await store.getState().buyPro()).toEqual({ status });
    expect(store.getState()).toMatchObject({
      isPro: false,
      activeRequest: null,
    });
  },
);

it("sends one request for two quick taps", async () => {
  const buy = jest.fn(async () => OWNED_RESULT);
  const store = await launchStore({ buy });
  await Promise.all([store.getState().buyPro(), store.getState().buyPro()]);
  expect(buy).toHaveBeenCalledTimes(1);
});

it("unlocks Pro when the store approves a pending purchase", async () => {
  const subscribe = jest.fn();
  const store = await launchStore({ subscribe });
  const [sendUpdate] = subscribe.mock.lastCall;
  await sendUpdate(OWNED_RESULT);
  expect(store.getState().isPro).toBe(true);
});

describe("a slow store", () => {
  const buy = () => respondAfter(20_000, OWNED_RESULT);

  it("times out as offline after 15 s", async () => {
    const store = await launchStore({ buy });
    const request = store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(14_999);
    expect(store.getState().activeRequest).toBe("buy");
    await jest.advanceTimersByTimeAsync(1);
    expect(await request).toEqual({ status: Offline });
  });

  it("still unlocks Pro with a late success", async () => {
    const store = await launchStore({ buy });
    store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(store.getState().isPro).toBe(true);
  });

  it("does not time out while the store's sheet is open", async () => {
    const store = await launchStore({
      buy({ onSheetChange }) {
        onSheetChange(true);
        return respondAfter(60_000, OWNED_RESULT);
      },
    });
    const request = store.getState().buyPro();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await request).toEqual(OWNED_RESULT);
  });
});

describe("the launch after a purchase", () => {
  it("has Pro before the store answers", async () => {
    const store = await relaunchAfterPurchase(() =>
      respondAfter(60_000, OWNED_RESULT),
    );
    expect(store.getState().isPro).toBe(true);
  });

  it.each([Offline, NotFound, Refused, Unverified])(
    "keeps Pro when the status is %s",
    async (status) => {
      const store = await relaunchAfterPurchase(async () => ({ status }));
      expect(store.getState().isPro).toBe(true);
    },
  );

  it("removes Pro after a refund", async () => {
    const store = await relaunchAfterPurchase(async () => ({
      status: Revoked,
    }));
    expect(store.getState()).toMatchObject({ isPro: false, purchaseRef: "" });
  });
});
