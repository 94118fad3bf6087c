import { LoadSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import canvasKitUri from "canvaskit-wasm/bin/full/canvaskit.wasm";
import BrowserControls from "./components/BrowserControls";
import DevPanel from "./components/DevPanel";
import SavedPhotosDialog from "./components/SavedPhotosDialog";
import StoreControls from "./components/StoreControls";
import StoreSignInDialog from "./components/StoreSignInDialog";
import { keepCanvasesSrgb } from "./keepCanvasesSrgb";
import { createStandInStore } from "./standInStore";

export async function createDevApp() {
  await LoadSkiaWeb({ locateFile: () => canvasKitUri });
  keepCanvasesSrgb();

  // Skia's web build reads the CanvasKit global on import, so these modules must evaluate after it has loaded.
  const { default: App } = require("../app/App");
  const { createBrowserServices } = require("./services/browserServices");

  const standInStore = createStandInStore(window.location.search);
  const services = createBrowserServices(standInStore);

  return function BrowserApp() {
    return (
      <>
        <App services={services} />
        <StoreSignInDialog standInStore={standInStore} />
        <SavedPhotosDialog standInStore={standInStore} />
        <DevPanel standInStore={standInStore}>
          <StoreControls standInStore={standInStore} />
          <BrowserControls standInStore={standInStore} />
        </DevPanel>
      </>
    );
  };
}
