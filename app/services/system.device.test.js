import { Asset } from "expo-asset";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { describeOnPlatform } from "../../test/helpers/describeOnPlatform";
import { createSystem } from "./system";

jest.mock("expo-asset", () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.4" } }));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");

const system = createSystem();

it("reports the version of the app config", () => {
  expect(system.appVersion).toBe("2.3.4");
});

it("releases only the caller's own wake lock", () => {
  const releaseFirstLock = system.keepAwake();
  system.keepAwake();
  releaseFirstLock();
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});

it("reads a bundled text asset from its local copy", async () => {
  const file = new File(Paths.cache, "licenses.txt");
  file.write("MIT ©");
  Asset.fromModule.mockReturnValue({
    downloadAsync: async () => ({ localUri: file.uri }),
  });
  expect(await system.readTextAsset(1)).toBe("MIT ©");
});

describeOnPlatform("ios", () => {
  it("ticks with the selection feedback", () => {
    system.playHapticTick();
    expect(Haptics.selectionAsync).toHaveBeenCalled();
  });
});

describeOnPlatform("android", () => {
  it("ticks without the vibrator, which would need a permission", () => {
    system.playHapticTick();
    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(
      "clock-tick",
    );
    expect(Haptics.selectionAsync).not.toHaveBeenCalled();
  });
});
