// CanvasKit, changed to behave as the native binding does wherever the two differ.
// The differences were read from @shopify/react-native-skia's cpp/api directory.
import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web";

import { createPremultipliedSurface } from "../../dev/services/premultipliedSurface";
import { loadCanvasKit } from "./loadSkia";

export const MAX_TEXTURE_SIDE = 4096;

const CLASSES_WITHOUT_DISPOSE = [
  "JsiSkCanvas",
  "JsiSkFontMgr",
  "JsiSkMaskFilter",
  "JsiSkParagraphBuilder",
];

// Maps each host object to { target, liveStates, isDisposed, isOnGpu, imageSide }.
const hostStates = new WeakMap();

/** Native surfaces are premultiplied, and have no color space, so an image's values pass through unconverted. */
function removeColorManagement(CanvasKit) {
  const makeSurface = (width, height) =>
    createPremultipliedSurface(CanvasKit, {
      width,
      height,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    });

  // Every CanvasKit surface is sRGB, so labeling the image sRGB has the same effect.
  function decodeUnconverted(bytes) {
    const tagged = CanvasKit.MakeImageFromEncoded(bytes);
    if (!tagged) return null;
    const info = {
      ...tagged.getImageInfo(),
      colorType: CanvasKit.ColorType.RGBA_8888,
    };
    const pixels = tagged.readPixels(0, 0, {
      ...info,
      colorSpace: tagged.getColorSpace(),
    });
    tagged.delete();
    return (
      pixels &&
      CanvasKit.MakeImage(
        { ...info, colorSpace: CanvasKit.ColorSpace.SRGB },
        pixels,
        info.width * 4,
      )
    );
  }

  return Object.create(CanvasKit, {
    MakeImageFromEncoded: { value: decodeUnconverted },
    MakeSurface: { value: makeSurface },
  });
}

function unwrapArgument(value) {
  if (Array.isArray(value)) return value.map(unwrapArgument);
  const state = hostStates.get(value);
  if (state?.isDisposed)
    throw new Error("Attempted to access a disposed object.");
  return state?.target ?? value;
}

function assertFitsTexture(side) {
  if (side > MAX_TEXTURE_SIDE) {
    throw new Error(
      `Texture limit exceeded: side=${side}, limit=${MAX_TEXTURE_SIDE}`,
    );
  }
}

function callMethod(target, methodName, args) {
  if (args.includes(undefined)) {
    throw new TypeError(`Explicit undefined argument: method=${methodName}`);
  }
  if (methodName === "MakeOffscreen")
    assertFitsTexture(Math.max(args[0], args[1]));
  if (methodName === "fromBytes") {
    return target.fromBytes(new Uint8Array(args[0].buffer).slice());
  }
  if (methodName !== "encodeToBytes") return target[methodName](...args);
  try {
    return target.encodeToBytes(...args);
  } catch {
    return null;
  }
}

function disposeState(state) {
  if (!state.isDisposed) state.target.dispose();
  state.isDisposed = true;
  state.liveStates.delete(state);
}

function createHostObject(
  target,
  { liveStates, isOnGpu = false, imageSide = 0 },
) {
  const className = target.constructor.name;
  const state = { target, liveStates, isOnGpu, imageSide, isDisposed: false };
  if (className === "JsiSkImage")
    state.imageSide = Math.max(target.width(), target.height());
  const hasDispose =
    "dispose" in target && !CLASSES_WITHOUT_DISPOSE.includes(className);
  if (hasDispose) liveStates.add(state);

  function invokeMethod(hostObject, methodName, args) {
    // An image reaches a canvas directly, or through a shader and then a paint.
    const argumentSide = Math.max(
      0,
      ...args.flat().map((value) => hostStates.get(value)?.imageSide ?? 0),
    );
    if (methodName === "setShader") state.imageSide = argumentSide;
    if (className === "JsiSkCanvas" && isOnGpu) assertFitsTexture(argumentSide);

    const result = callMethod(
      unwrapArgument(hostObject),
      methodName,
      args.map(unwrapArgument),
    );
    if (result === target) return hostObject;
    if (!result?.CanvasKit) return result;
    return createHostObject(result, {
      liveStates,
      // The app records pictures only for the screen.
      isOnGpu:
        isOnGpu || ["MakeOffscreen", "PictureRecorder"].includes(methodName),
      imageSide: Math.max(state.imageSide, argumentSide),
    });
  }

  const hostObject = new Proxy(
    {},
    {
      get(_, name) {
        const value = target[name];
        if (name === "dispose")
          return hasDispose ? () => disposeState(state) : undefined;
        if (["ref", "CanvasKit", "constructor"].includes(name))
          return undefined;
        if (typeof value === "function")
          return (...args) => invokeMethod(hostObject, name, args);
        return value?.CanvasKit
          ? createHostObject(value, { liveStates })
          : value;
      },
    },
  );
  hostStates.set(hostObject, state);
  return hostObject;
}

export async function loadNativeLikeSkia() {
  const api = JsiSkApi(removeColorManagement(await loadCanvasKit()));
  return createHostObject(api, { liveStates: new Set() });
}

export function isHostObject(value) {
  return hostStates.has(value);
}

/** The type of every object that `nativeLikeSkia` has created and that is not yet disposed. */
export function listLiveObjects(nativeLikeSkia) {
  const { liveStates } = hostStates.get(nativeLikeSkia);
  return Array.from(liveStates, (state) => state.target.__typename__);
}
