import { memoize, Mutex, once, range } from "es-toolkit";

import { getMetadataPolicy } from "../../utils/metadataPolicy";
import { getSlideSize } from "../../utils/outputSize";
import { listOutputSessions } from "../../utils/sizeSets";
import { writeMetadata } from "../metadata/writeMetadata";
import { mapConcurrently } from "../runner/mapConcurrently";
import { encodeCanvas } from "./encodeCanvas";
import { exportLosslessly } from "./losslessExport";
import { groupSessionsByDecode, openScene } from "./openScene";
import { renderSlide } from "./renderSlide";

// A Social file is drawn while the one before it is encoded. Two Original canvases could exhaust memory.
const CONCURRENT_FILE_COUNT = { original: 1, social: 2 };

/**
 * Produces every file of `editSession` from at most one new decode, and awaits
 * `onFile({ parts, session, slideIndex, isLossless })` for each in order.
 */
export async function renderFiles(services, photo, editSession, onFile) {
  const { codec, runner } = services;
  const sessions = listOutputSessions(editSession);
  const outputs = sessions.flatMap((session) =>
    range(session.slideCount).map((slideIndex) => ({ session, slideIndex })),
  );
  // Files that were drawn together would also be encoded together, with the other runtimes idle.
  const drawingMutex = new Mutex();
  const sessionGroups = groupSessionsByDecode(codec, photo, sessions);
  const openScenes = [];
  let drawnCount = 0;
  let lastDelivery = null;

  const loadScene = memoize(async (sessionGroup) => {
    const scene = await openScene(services, photo, sessionGroup);
    openScenes.push(scene);
    return scene;
  });
  const closeSources = once(() =>
    openScenes.forEach(({ source }) => source.close()),
  );

  async function renderOutput(output) {
    const scene = await loadScene(
      sessionGroups.find((group) => group.includes(output.session)),
    );
    const encoder = await codec.createEncoder(getSlideSize(output.session));
    try {
      await drawingMutex.acquire();
      await renderSlide({ ...output, runner, scene, encoder }).finally(() =>
        drawingMutex.release(),
      );
      drawnCount += 1;
      // Encoding takes memory of its own, so the sources are released first.
      if (drawnCount === outputs.length) closeSources();
      const bytes = await encodeCanvas(encoder, output.session);
      return { bytes, iccBytes: scene.iccBytes, isLossless: false };
    } finally {
      encoder.close();
    }
  }

  async function deliverOutput(output, previousDelivery) {
    const { bytes, iccBytes, isLossless } =
      (await exportLosslessly(services, photo, output.session)) ??
      (await renderOutput(output));
    const policy = getMetadataPolicy(output.session);
    const parts = writeMetadata(bytes, {
      metadata: photo.metadata,
      policy,
      iccBytes,
    });
    await previousDelivery;
    await onFile({ ...output, isLossless, parts });
  }

  await mapConcurrently(
    outputs,
    CONCURRENT_FILE_COUNT[editSession.exportTier],
    (output) => {
      lastDelivery = deliverOutput(output, lastDelivery);
      return lastDelivery;
    },
  ).finally(closeSources);
}
