import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import AppNavigator from "./AppNavigator";
import NoticeHost from "./components/NoticeHost";
import { AppContext } from "./context/AppContext";
import useAppReady from "./hooks/useAppReady";
import { createImaging } from "./imaging/createImaging";
import { createStores, loadStores } from "./stores/createStores";
import { paperTheme } from "./theme";

function startApp(services) {
  const imaging = createImaging(services);
  const stores = createStores(services, imaging);
  return {
    context: { services, imaging, stores },
    storesLoaded: loadStores(stores),
  };
}

export default function App({ services }) {
  const [{ context, storesLoaded }] = useState(() => startApp(services));
  const isReady = useAppReady(storesLoaded);
  if (!isReady) return null;

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <AppNavigator />
            <NoticeHost />
          </PaperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
