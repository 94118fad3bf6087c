import Constants from "expo-constants";
import { getNetworkStateAsync } from "expo-network";
import { AppState, Platform } from "react-native";
import * as StoreBilling from "../../modules/store-billing";
import { describeOnPlatform } from "../../test/helpers/describeOnPlatform";
import { PurchaseStatus } from "../utils/purchaseResult";
import { createPurchases } from "./purchases";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));
jest.mock("../../modules/store-billing");

const {
  Cancelled,
  NotConfigured,
  NotFound,
  Offline,
  Owned,
  Pending,
  Refused,
  Revoked,
  Unverified,
} = PurchaseStatus;
const OK = Platform.select({ ios: "ok", android: 0 });
const PURCHASE = { reference: "ref-1", state: "purchased", isVerified: true };
const OWNED_RESULT = { status: Owned, purchaseRef: "ref-1" };

const onSheetChange = jest.fn();
const buy = () => createPurchases().buy({ onSheetChange });
const restore = () => createPurchases().restore({ onSheetChange });
const getStatus = () => createPurchases().getStatus();

function setPurchases(purchases) {
  StoreBilling.launchPurchase.mockResolvedValue({ code: OK, purchases });
  StoreBilling.queryPurchases.mockResolvedValue({ code: OK, purchases });
}

function setOnline(isInternetReachable) {
  getNetworkStateAsync.mockResolvedValue({ isInternetReachable });
}

beforeEach(() => {
  jest.resetAllMocks();
  Constants.expoConfig.extra = { proProductId: "pro", playLicenseKey: "key" };
  StoreBilling.loadProduct.mockResolvedValue({ code: OK, price: "4,99 €" });
  StoreBilling.syncPurchases.mockResolvedValue({ code: OK });
  StoreBilling.verifySignature.mockReturnValue(true);
  setPurchases([PURCHASE]);
  setOnline(true);
});

it("gives the store's own price", async () => {
  expect(await createPurchases().getPrice()).toBe("4,99 €");
});

it("sends the store only the product id", async () => {
  await buy();
  expect(StoreBilling.loadProduct.mock.calls).toEqual([["pro"]]);
  expect(StoreBilling.launchPurchase.mock.calls).toEqual([[]]);
});

it.each([buy, restore, getStatus])(
  "%p finishes a verified purchase",
  async (sendRequest) => {
    expect(await sendRequest()).toEqual(OWNED_RESULT);
    expect(StoreBilling.finishPurchase).toHaveBeenCalledWith("ref-1");
  },
);

it("neither grants nor finishes an unverified purchase", async () => {
  setPurchases([{ ...PURCHASE, isVerified: false }]);
  StoreBilling.verifySignature.mockReturnValue(false);
  expect(await buy()).toEqual({ status: Unverified });
  expect(StoreBilling.finishPurchase).not.toHaveBeenCalled();
});

it("reports when the payment sheet opens and closes", async () => {
  await buy();
  expect(onSheetChange.mock.calls).toEqual([[true], [false]]);
});

it.each([buy, restore])(
  "%p fails offline before any sheet opens",
  async (sendRequest) => {
    setOnline(false);
    expect(await sendRequest()).toEqual({ status: Offline });
    expect(onSheetChange).not.toHaveBeenCalled();
  },
);

it.each(
  Platform.select({
    ios: [
      ["userCancelled", Cancelled],
      ["networkError", Offline],
      ["pending", Pending],
    ],
    android: [
      [1, Cancelled],
      [2, Offline],
      [12, Offline],
    ],
  }),
)("maps code=%s to %s", async (code, status) => {
  StoreBilling.launchPurchase.mockResolvedValue({ code, message: "Debug" });
  expect(await buy()).toEqual({ status });
});

it("passes on the store's message with a refusal", async () => {
  const code = Platform.select({ ios: "failed", android: 3 });
  StoreBilling.loadProduct.mockResolvedValue({ code, message: "Not allowed" });
  expect(await buy()).toEqual({ status: Refused, storeMessage: "Not allowed" });
});

it("sends the status when the store reports a change", async () => {
  const listener = jest.fn();
  createPurchases().subscribe(listener);
  const [sendChange] = StoreBilling.addPurchasesChangeListener.mock.lastCall;
  await sendChange();
  expect(listener).toHaveBeenCalledWith(OWNED_RESULT);
});

it("sends the status when the app resumes", async () => {
  const listener = jest.fn();
  createPurchases().subscribe(listener);
  const [, sendAppState] = AppState.addEventListener.mock.lastCall;
  await sendAppState("active");
  expect(listener).toHaveBeenCalledWith(OWNED_RESULT);
});

describeOnPlatform("ios", () => {
  it("reports a refunded transaction as revoked", async () => {
    setPurchases([{ ...PURCHASE, state: "revoked" }]);
    expect(await getStatus()).toEqual({ status: Revoked });
  });

  it("does not take a missing transaction for a refund", async () => {
    setPurchases([]);
    expect(await getStatus()).toEqual({ status: NotFound });
  });

  it("asks for a sign-in only on restore", async () => {
    await getStatus();
    await restore();
    expect(StoreBilling.syncPurchases).toHaveBeenCalledTimes(1);
  });

  it("treats a dismissed sign-in as a cancel", async () => {
    StoreBilling.syncPurchases.mockResolvedValue({ code: "userCancelled" });
    expect(await restore()).toEqual({ status: Cancelled });
  });
});

describeOnPlatform("android", () => {
  it("unlocks a product that is already owned", async () => {
    StoreBilling.launchPurchase.mockResolvedValue({ code: 7, purchases: [] });
    expect(await buy()).toEqual(OWNED_RESULT);
  });

  it("does not acknowledge a pending purchase", async () => {
    setPurchases([{ ...PURCHASE, state: "pending" }]);
    expect(await buy()).toEqual({ status: Pending });
    expect(StoreBilling.finishPurchase).not.toHaveBeenCalled();
  });

  it("does not acknowledge twice", async () => {
    setPurchases([{ ...PURCHASE, isAcknowledged: true }]);
    await getStatus();
    expect(StoreBilling.finishPurchase).not.toHaveBeenCalled();
  });

  it.each([
    [true, Revoked],
    [false, Offline],
  ])("reads an empty list with isOnline=%s as %s", async (isOnline, status) => {
    setPurchases([]);
    setOnline(isOnline);
    expect(await getStatus()).toEqual({ status });
  });

  it("charges nobody in a build without the license key", async () => {
    Constants.expoConfig.extra.playLicenseKey = "";
    expect(await buy()).toEqual({ status: NotConfigured });
    expect(StoreBilling.launchPurchase).not.toHaveBeenCalled();
  });
});
