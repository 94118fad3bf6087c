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
};

const USER_MESSAGES = {
  [PurchaseStatus.Owned]: "Pro is unlocked.",
  [PurchaseStatus.Pending]:
    "Your purchase is waiting for approval. Pro unlocks as soon as the store confirms it.",
  [PurchaseStatus.Cancelled]: null,
  [PurchaseStatus.NotFound]:
    "Nothing to restore. This store account hasn't bought Pro.",
  [PurchaseStatus.Revoked]:
    "Nothing to restore. This store account no longer owns Pro.",
  [PurchaseStatus.Offline]: "No connection, try again.",
  [PurchaseStatus.Refused]:
    "The store couldn't complete this. Please try again.",
};

/** Returns the text to show after Buy or Restore Purchases, or null when the user cancelled. */
export function getPurchaseMessage({ status, storeMessage }) {
  return storeMessage || USER_MESSAGES[status];
}
