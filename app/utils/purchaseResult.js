/** Every call of the purchases service resolves to `{ status, purchaseRef?, storeMessage? }`. */
export const PurchaseStatus = {
  Owned: "owned",
  Pending: "pending",
  Cancelled: "cancelled",
  // The store has no record, as when nobody is signed in. This never removes Pro.
  NotFound: "notFound",
  // The store confirms that the account does not own Pro, as after a refund.
  Revoked: "revoked",
  Offline: "offline",
  Refused: "refused",
  Unverified: "unverified",
  NotConfigured: "notConfigured",
};

const NOTHING_TO_RESTORE =
  "Nothing to restore. This store account doesn't own Pro.";

const USER_MESSAGES = {
  [PurchaseStatus.Owned]: "Pro is unlocked.",
  [PurchaseStatus.Pending]:
    "Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.",
  [PurchaseStatus.Cancelled]: null,
  [PurchaseStatus.NotFound]: NOTHING_TO_RESTORE,
  [PurchaseStatus.Revoked]: NOTHING_TO_RESTORE,
  [PurchaseStatus.Offline]: "No connection, try again.",
  [PurchaseStatus.Refused]:
    "The store couldn't complete this. Please try again.",
  [PurchaseStatus.Unverified]:
    "The store's receipt couldn't be verified. Try Restore Purchases in a moment.",
  [PurchaseStatus.NotConfigured]:
    "Pro can't be bought in this version of Matboard.",
};

/** Returns the text to show after Buy or Restore Purchases, or null when the user cancelled. */
export function getPurchaseMessage({ status, storeMessage }) {
  return storeMessage || USER_MESSAGES[status];
}
