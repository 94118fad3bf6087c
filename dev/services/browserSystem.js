import { noop } from "es-toolkit";
import { Asset } from "expo-asset";
import Constants from "expo-constants";

export function createBrowserSystem(standInStore) {
  return {
    appVersion: Constants.expoConfig.version,

    // The dev panel holds the permission switches, so it stands in for the system's settings page.
    openSettings: async () => standInStore.setState({ isPanelOpen: true }),

    // A desktop browser neither locks its screen during a batch nor has haptics.
    keepAwake: () => noop,
    playHapticTick: noop,

    async readTextAsset(assetModule) {
      const response = await fetch(Asset.fromModule(assetModule).uri);
      return response.text();
    },
  };
}
