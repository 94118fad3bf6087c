import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { PixelRatio } from "react-native";

import { useServices } from "../context/AppContext";
import { useWatermarkAssets } from "../hooks/useWatermarkAssets";
import { renderDataUri } from "../imaging/render/renderDataUri";
import { fitRectInside } from "../utils/math";
import { getCanvasRatio } from "../utils/outputSize";

function getPixelSize(session, width, height) {
  const bounds = { x: 0, y: 0, width, height };
  const rect = fitRectInside(getCanvasRatio(session), bounds);
  return {
    width: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(rect.width)),
    height: Math.max(1, PixelRatio.getPixelSizeForLayoutSize(rect.height)),
  };
}

/** A still render of `session`, centered in `width` × `height`. It holds no GPU context, so grids can use it. */
export default function PictureThumbnail({ picture, session, width, height }) {
  const { skia } = useServices();
  const loadedPicture = useWatermarkAssets(picture, session.watermark);
  const [uri, setUri] = useState(null);

  useEffect(() => {
    // One task per thumbnail lets touches through while a grid redraws.
    const timer = setTimeout(() => {
      const size = getPixelSize(session, width, height);
      setUri(renderDataUri(skia, loadedPicture, session, size));
    });
    return () => clearTimeout(timer);
  }, [skia, loadedPicture, session, width, height]);

  return (
    <Image
      source={uri}
      alt=""
      accessibilityLabel=""
      contentFit="contain"
      cachePolicy="none"
      style={{ width, height }}
    />
  );
}
