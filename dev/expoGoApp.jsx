import { noop } from "es-toolkit";
import App from "../app/App";
import { createFiles } from "../app/services/files";
import { createSdkServices } from "../app/services/sdkServices";
import DevPanel from "./components/DevPanel";
import StoreControls from "./components/StoreControls";
import StoreSignInDialog from "./components/StoreSignInDialog";
import { createStandInPurchases } from "./services/standInPurchases";
import { createStandInStore } from "./standInStore";

// Expo Go has neither the local modules nor the share extension, so no share, drop or shortcut ever arrives.
const INACTIVE_EVENT_SOURCE = { subscribe: () => noop };

export function createDevApp() {
  const standInStore = createStandInStore();
  const sdkServices = createSdkServices(
    createFiles({ excludeFromBackup: noop }),
  );
  const services = {
    ...sdkServices,
    share: { ...sdkServices.share, ...INACTIVE_EVENT_SOURCE },
    drop: INACTIVE_EVENT_SOURCE,
    keyboard: INACTIVE_EVENT_SOURCE,
    purchases: createStandInPurchases(standInStore),
  };

  return function ExpoGoApp() {
    return (
      <>
        <App services={services} />
        <StoreSignInDialog standInStore={standInStore} />
        <DevPanel standInStore={standInStore}>
          <StoreControls standInStore={standInStore} />
        </DevPanel>
      </>
    );
  };
}
