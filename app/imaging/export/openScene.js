import { partition } from "es-toolkit";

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

const needsBackdrop = (sessions) =>
  sessions.some((session) => session.padMode === "blur");

function getDecodeRequest(photo, sessions) {
  const [{ exportTier, format, color }] = sessions;
  const regions = sessions.map((session) =>
    getTileRegion(session, getSizeRect(getOutputSize(session))),
  );
  if (needsBackdrop(sessions)) regions.push(getBackdropRegion(photo));
  return {
    bounds: uniteRects(regions.map((region) => region.bounds)),
    reduction: Math.min(...regions.map(getReduction)),
    isLossless: format === "png",
    // Color is adjusted in the photo's own space, so an adjusted photo is converted by the renderer.
    prefersSrgb: exportTier !== "original" && !isColorActive(color),
  };
}

/** Groups the sizes of one save into those that the editor's open decode serves, and those that share a new one. */
export function groupSessionsByDecode(codec, photo, sessions) {
  const isServed = (group) =>
    codec.hasOpenDecode(photo, getDecodeRequest(photo, group));
  return isServed(sessions)
    ? [sessions]
    : partition(sessions, (session) => isServed([session]));
}

/**
 * Decodes `photo` once for all of `sessions`, which are sizes of one save, and loads what else they draw.
 * `iccBytes` is the profile that the files must carry. The caller closes `source`.
 */
export async function openScene(services, photo, sessions) {
  const [mainSession] = sessions;
  const isOriginalTier = mainSession.exportTier === "original";
  const overlayAssets = await loadOverlayAssets(
    services,
    mainSession,
    photo.metadata,
  );
  const source = await services.codec.decode(
    photo,
    getDecodeRequest(photo, sessions),
  );
  try {
    const backdrop = needsBackdrop(sessions)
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
