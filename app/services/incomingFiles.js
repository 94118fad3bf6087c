import Constants from "expo-constants";
import { Platform } from "react-native";

export const SHARE_DIRECTORY_NAME = "ReceivedShares";

// The optional prefix is the sender's user id, which a work profile adds.
const CONTENT_AUTHORITY_PATTERN = /^content:\/\/(?:\d+@)?([\w.-]+)\//;

export function isContentUri(uri) {
  return uri.startsWith("content:");
}

/**
 * Whether a shared or dropped `uri` may be read. On iOS it is a copy that the app's own native code made.
 * On Android the sender chooses it, so a file path, an address or a URI of the app's own providers is refused.
 */
export function isTrustedIncomingUri(uri) {
  if (Platform.OS === "ios") return uri.startsWith("file://");
  const authority = CONTENT_AUTHORITY_PATTERN.exec(uri)?.[1];
  return (
    authority !== undefined &&
    !authority.startsWith(`${Constants.expoConfig.android.package}.`)
  );
}

export function createIncomingFile(uri, name) {
  return { uri, name: name || "Photo" };
}
