import { getOutputSize } from "../../utils/outputSize";
import { isColorActive } from "../../utils/session";
import { describePicture } from "../decode/loadPicture";
import { getReduction, getSizeRect, scaleSize, uniteRects } from "../rects";
import { loadOverlayAssets } from "./overlayAssets";
import { getTileRegion } from "./planTiles";

const BACKDROP_INPUT_SHORT_SIDE = 128;

function getBackdropRegion(photo) {
  const rect = getSizeRect(photo);
  const scale = Math.min(
    1,
    BACKDROP_INPUT_SHORT_SIDE / Math.min(photo.width, photo.height),
  );
  return { rect, bounds: rect, size: scaleSize(photo, scale) };
}

async function loadBackdrop(runner, source, photo) {
  const image = await source.readRegion(getBackdropRegion(photo));
  return runner.run("prepareBackdrop", { image, hasAlpha: photo.hasAlpha });
}

/**
 * Decodes `photo` once for all of `sessions`, which are the sizes of one save, and loads what else they draw.
 * `iccBytes` is the profile that the files must carry. The caller closes `source`.
 */
export async function openScene(services, photo, sessions) {
  const [mainSession] = sessions;
  const isOriginalTier = mainSession.exportTier === "original";
  const needsBackdrop = sessions.some((session) => session.padMode === "blur");
  const regions = sessions.map((session) =>
    getTileRegion(session, getSizeRect(getOutputSize(session))),
  );
  if (needsBackdrop) regions.push(getBackdropRegion(photo));

  const overlayAssets = await loadOverlayAssets(
    services,
    mainSession,
    photo.metadata,
  );
  const source = await services.codec.decode(photo, {
    bounds: uniteRects(regions.map((region) => region.bounds)),
    reduction: Math.min(...regions.map(getReduction)),
    isLossless: mainSession.format === "png",
    // Color is adjusted in the photo's own space, so an adjusted photo is converted by the renderer.
    prefersSrgb: !isOriginalTier && !isColorActive(mainSession.color),
  });
  try {
    const backdrop = needsBackdrop
      ? await loadBackdrop(services.runner, source, photo)
      : null;
    const iccBytes = (isOriginalTier && source.colorProfile?.iccBytes) || null;
    return {
      source,
      iccBytes,
      assets: { ...overlayAssets, backdrop },
      picture: {
        ...describePicture(photo, source.colorProfile),
        keepsColorProfile: iccBytes !== null,
      },
    };
  } catch (error) {
    source.close();
    throw error;
  }
}
