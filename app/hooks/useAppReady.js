import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { FONT_ASSETS } from "../fontAssets";

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts have loaded and `storesLoaded` has resolved. */
export default function useAppReady(storesLoaded) {
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_ASSETS,
    ...Ionicons.font,
  });
  const [areStoresLoaded, setAreStoresLoaded] = useState(false);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    storesLoaded.then(() => setAreStoresLoaded(true));
  }, [storesLoaded]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
