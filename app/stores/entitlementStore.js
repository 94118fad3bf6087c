import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { PurchaseStatus } from "../utils/purchaseResult";
import { createStoredRecord } from "./storedRecord";

const STORE_TIMEOUT_MS = 15_000;

const FREE_ENTITLEMENT = { isPro: false, purchaseRef: "", restoredAt: null };

const entitlementSchema = v.object({
  isPro: v.boolean(),
  purchaseRef: v.string(),
  restoredAt: v.nullable(v.string()),
});

/**
 * Resolves to the result of `sendRequest`, or to Offline after STORE_TIMEOUT_MS. The request goes on
 * after a timeout. The timer does not run while the store's own sheet waits for the user.
 */
function sendWithTimeout(sendRequest) {
  let timerId;
  return new Promise((resolve, reject) => {
    function onSheetChange(isSheetOpen) {
      clearTimeout(timerId);
      if (isSheetOpen) return;
      timerId = setTimeout(
        () => resolve({ status: PurchaseStatus.Offline }),
        STORE_TIMEOUT_MS,
      );
    }
    onSheetChange(false);
    sendRequest({ onSheetChange }).then(resolve, reject);
  }).finally(() => clearTimeout(timerId));
}

export function createEntitlementStore({ services, stores }) {
  const { purchases, storage } = services;
  const record = createStoredRecord({
    storage,
    key: "entitlement",
    schema: entitlementSchema,
  });

  return createStore((set, get) => {
    async function saveEntitlement(entitlement) {
      set(entitlement);
      try {
        await record.write(entitlement);
      } catch (error) {
        stores.notices.getState().showError(error);
      }
    }

    async function applyResult(
      { status, purchaseRef },
      restoredAt = get().restoredAt,
    ) {
      const current = get();
      if (status === PurchaseStatus.Revoked && current.isPro) {
        await saveEntitlement(FREE_ENTITLEMENT);
      }
      const isUnchanged =
        current.isPro &&
        current.purchaseRef === purchaseRef &&
        current.restoredAt === restoredAt;
      if (status === PurchaseStatus.Owned && !isUnchanged) {
        await saveEntitlement({ isPro: true, purchaseRef, restoredAt });
      }
    }

    async function runRequest(activeRequest, sendRequest) {
      if (get().activeRequest) return { status: PurchaseStatus.Cancelled };
      set({ activeRequest });
      try {
        return await sendWithTimeout(sendRequest);
      } finally {
        set({ activeRequest: null });
      }
    }

    return {
      ...FREE_ENTITLEMENT,
      // The store's localized price, or null while it is unknown.
      price: null,
      // "buy", "restore" or null.
      activeRequest: null,

      /** Resolves once the stored entitlement is read. The store's answer is applied when it arrives. */
      async loadEntitlement() {
        set((await record.read()) ?? FREE_ENTITLEMENT);
        purchases.subscribe(applyResult);
        purchases.getStatus().then(applyResult);
      },

      async loadPrice() {
        set({ price: await purchases.getPrice() });
      },

      buyPro: () =>
        runRequest("buy", async (callbacks) => {
          const result = await purchases.buy(callbacks);
          await applyResult(result);
          return result;
        }),

      restorePurchases: () =>
        runRequest("restore", async (callbacks) => {
          const result = await purchases.restore(callbacks);
          await applyResult(result, new Date().toISOString());
          return result;
        }),
    };
  });
}
