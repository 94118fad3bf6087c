import { Platform } from "react-native";

/** Defines tests for only one of jest-expo's two presets. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
