import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Calls `onBack` instead of leaving the screen, for as long as that screen is the visible one. */
export default function useAndroidBack(onBack) {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isFocused, onBack]);
}
