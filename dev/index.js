import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { lazy, Suspense } from "react";
import { Platform } from "react-native";

// Each half loads on demand, because neither platform can evaluate the other's libraries.
const DevApp = lazy(async () => {
  const { createDevApp } =
    Platform.OS === "web"
      ? await import("./browserApp")
      : await import("./expoGoApp");
  return { default: await createDevApp() };
});

registerRootComponent(function DevRoot() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
