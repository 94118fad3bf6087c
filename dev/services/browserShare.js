import { del, get, set } from "idb-keyval";
import { downloadFile } from "./downloadFile";
import { createIncomingFiles } from "./incomingFiles";

const SHARE_EVENT = "matboard:share";
const COLD_SHARE_KEY = "coldShare";

/** Shares `items` (DOM Files, or strings for links) with the running app. */
export function sendShare(items) {
  window.dispatchEvent(new CustomEvent(SHARE_EVENT, { detail: items }));
}

/** Restarts the app with `items` waiting, as a share that launches it does. */
export async function sendColdShare(items) {
  await set(COLD_SHARE_KEY, items);
  window.location.reload();
}

async function deliverColdShare() {
  const items = await get(COLD_SHARE_KEY);
  if (!items) return;
  await del(COLD_SHARE_KEY);
  sendShare(items);
}

export function createBrowserShare(files) {
  return {
    subscribe(listener) {
      const handleShare = (event) =>
        listener(createIncomingFiles(event.detail));
      window.addEventListener(SHARE_EVENT, handleShare);
      deliverColdShare();
      return () => window.removeEventListener(SHARE_EVENT, handleShare);
    },

    async shareFile(path) {
      const { uri } = await downloadFile(files, path);
      URL.revokeObjectURL(uri);
    },
  };
}
