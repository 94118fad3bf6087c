import { Asset } from "expo-asset";
import Constants from "expo-constants";
import { File } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Linking from "expo-linking";
import { nanoid } from "nanoid/non-secure";
import { Platform } from "react-native";

export function createSystem() {
  return {
    appVersion: Constants.expoConfig.version,

    openSettings: () => Linking.openSettings(),

    /** Keeps the screen on until the returned function is called. */
    keepAwake() {
      const tag = nanoid();
      activateKeepAwakeAsync(tag);
      return () => {
        deactivateKeepAwake(tag);
      };
    },

    playHapticTick() {
      // On Android, selectionAsync needs the VIBRATE permission and ignores the user's touch feedback setting.
      if (Platform.OS === "android") {
        Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick);
      } else {
        Haptics.selectionAsync();
      }
    },

    async readTextAsset(assetModule) {
      const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
      return new File(localUri).text();
    },
  };
}
