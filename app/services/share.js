import { Directory, File, Paths } from "expo-file-system";
import * as Linking from "expo-linking";
import * as Sharing from "expo-sharing";
import { nanoid } from "nanoid/non-secure";
import {
  createIncomingFile,
  isContentUri,
  isTrustedIncomingUri,
  SHARE_DIRECTORY_NAME,
} from "./incomingFiles";

// The link only signals that a share is waiting. Any app can send it, so nothing is ever read from it.
const SHARE_LINK_PATTERN = /^[\w.+-]+:\/\/expo-sharing$/;

function takeSharedFile(uri) {
  const file = new File(uri);
  const { name } = file;
  if (isContentUri(uri) || !file.exists) return createIncomingFile(uri, name);

  // clearSharedPayloads deletes the share extension's copies.
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  file.moveSync(new File(directory, nanoid()));
  return createIncomingFile(file.uri, name);
}

// Synchronous, so that no second share arrives between reading and clearing. The payloads are never
// resolved, because expo-sharing resolves a link by fetching it.
function takeSharedFiles() {
  try {
    return Sharing.getSharedPayloads()
      .filter(
        ({ shareType, value }) =>
          shareType === "image" && isTrustedIncomingUri(value),
      )
      .map(({ value }) => takeSharedFile(value));
  } finally {
    Sharing.clearSharedPayloads();
  }
}

export function createShare(files) {
  let hasCheckedLaunch = false;

  // The launch link stays the same for the life of the process, so it counts only once.
  async function deliverLaunchShare(listener) {
    const isFirstCheck = !hasCheckedLaunch;
    hasCheckedLaunch = true;
    const isLaunchedByShare =
      isFirstCheck && SHARE_LINK_PATTERN.test(await Linking.getInitialURL());
    const sharedFiles = takeSharedFiles();
    if (isLaunchedByShare || sharedFiles.length > 0) listener(sharedFiles);
  }

  return {
    subscribe(listener) {
      const subscription = Linking.addEventListener("url", ({ url }) => {
        if (SHARE_LINK_PATTERN.test(url)) listener(takeSharedFiles());
      });
      deliverLaunchShare(listener);
      return () => subscription.remove();
    },

    async shareFile(path) {
      await Sharing.shareAsync(await files.getUri(path));
    },
  };
}
