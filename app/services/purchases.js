import Constants from "expo-constants";
import { getNetworkStateAsync } from "expo-network";
import { AppState, Platform } from "react-native";
import * as StoreBilling from "../../modules/store-billing";
import { PurchaseStatus } from "../utils/purchaseResult";

// Strings come from the iOS module. Numbers are Play Billing's BillingResponseCode.
const OK_CODES = ["ok", 0];
const ALREADY_OWNED_CODE = 7;
const STATUS_BY_CODE = new Map([
  ["pending", PurchaseStatus.Pending],
  ["userCancelled", PurchaseStatus.Cancelled],
  ["networkError", PurchaseStatus.Offline],
  [1, PurchaseStatus.Cancelled], // USER_CANCELED
  [-1, PurchaseStatus.Offline], // SERVICE_DISCONNECTED
  [2, PurchaseStatus.Offline], // SERVICE_UNAVAILABLE
  [12, PurchaseStatus.Offline], // NETWORK_ERROR
]);

const isOk = (response) => OK_CODES.includes(response.code);

function getFailureResult({ code, message }) {
  const status = STATUS_BY_CODE.get(code);
  return status
    ? { status }
    : { status: PurchaseStatus.Refused, storeMessage: message };
}

async function isOffline() {
  return !(await getNetworkStateAsync()).isInternetReachable;
}

export function createPurchases() {
  const { proProductId, playLicenseKey } = Constants.expoConfig.extra;
  const isAndroid = Platform.OS === "android";

  function isVerified(purchase) {
    return isAndroid
      ? StoreBilling.verifySignature(
          playLicenseKey,
          purchase.signedData,
          purchase.signature,
        )
      : purchase.isVerified;
  }

  async function getStatusWithoutPurchase() {
    if (!isAndroid) return PurchaseStatus.NotFound;
    // Play reports a refund only by no longer listing the purchase, and offline its list is just a cache.
    return (await isOffline())
      ? PurchaseStatus.Offline
      : PurchaseStatus.Revoked;
  }

  async function processResponse(response) {
    if (!isOk(response)) return getFailureResult(response);
    const [purchase] = response.purchases;
    if (!purchase) return { status: await getStatusWithoutPurchase() };
    if (purchase.state === "pending") return { status: PurchaseStatus.Pending };
    if (!isVerified(purchase)) return { status: PurchaseStatus.Unverified };

    // Not awaited: Pro need not wait for it, and a failure is retried at the next launch or resume.
    if (!purchase.isAcknowledged)
      StoreBilling.finishPurchase(purchase.reference);
    return purchase.state === "revoked"
      ? { status: PurchaseStatus.Revoked }
      : { status: PurchaseStatus.Owned, purchaseRef: purchase.reference };
  }

  async function getStatus() {
    return processResponse(await StoreBilling.queryPurchases(proProductId));
  }

  return {
    getStatus,

    async getPrice() {
      return (await StoreBilling.loadProduct(proProductId)).price ?? null;
    },

    async buy({ onSheetChange }) {
      // Without the key no purchase would verify, so the user must not be charged.
      if (isAndroid && !playLicenseKey)
        return { status: PurchaseStatus.NotConfigured };
      if (await isOffline()) return { status: PurchaseStatus.Offline };
      const productResponse = await StoreBilling.loadProduct(proProductId);
      if (!isOk(productResponse)) return getFailureResult(productResponse);

      onSheetChange(true);
      const response = await StoreBilling.launchPurchase();
      onSheetChange(false);
      return response.code === ALREADY_OWNED_CODE
        ? getStatus()
        : processResponse(response);
    },

    async restore({ onSheetChange }) {
      if (await isOffline()) return { status: PurchaseStatus.Offline };
      if (isAndroid) return getStatus();

      onSheetChange(true);
      const response = await StoreBilling.syncPurchases();
      onSheetChange(false);
      return isOk(response) ? getStatus() : getFailureResult(response);
    },

    subscribe(listener) {
      const sendStatus = async () => listener(await getStatus());
      const subscriptions = [
        StoreBilling.addPurchasesChangeListener(sendStatus),
        // Play sends no event for a refund, or for a payment that completed while the app was in the background.
        AppState.addEventListener(
          "change",
          (state) => state === "active" && sendStatus(),
        ),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
