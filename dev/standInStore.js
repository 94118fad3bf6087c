import { createStore } from "zustand/vanilla";
import { PurchaseStatus } from "../app/utils/purchaseResult";

export const STORE_MODES = [
  "success",
  "cancel",
  "offline",
  "refuse",
  "slow",
  "pending",
  "empty",
];

const ACCOUNT_STATUS_BY_SWITCH = {
  1: PurchaseStatus.Owned,
  0: PurchaseStatus.Revoked,
};

/** The state that the stand-ins share with the dev panel. `queryString` holds the address switches. */
export function createStandInStore(queryString = "") {
  const switches = new URLSearchParams(queryString);
  return createStore(() => ({
    storeMode: switches.get("store") ?? "success",
    accountStatus:
      ACCOUNT_STATUS_BY_SWITCH[switches.get("pro")] ?? PurchaseStatus.NotFound,
    // While the sign-in dialog is open: the function that closes it with `isSignedIn`.
    finishSignIn: null,
    isLibraryDenied: switches.get("library") === "denied",
    isPickerDenied: switches.get("picker") === "denied",
    isStorageFull: switches.get("storage") === "full",
    savedPhotos: [],
    isLibraryOpen: false,
    isPanelOpen: false,
  }));
}
