import { once, range } from "es-toolkit";

import { getMetadataPolicy } from "../../utils/metadataPolicy";
import { getSlideSize } from "../../utils/outputSize";
import { listOutputSessions } from "../../utils/sizeSets";
import { writeMetadata } from "../metadata/writeMetadata";
import { encodeCanvas } from "./encodeCanvas";
import { exportLosslessly } from "./losslessExport";
import { openScene } from "./openScene";
import { renderSlide } from "./renderSlide";

/**
 * Produces every file of `editSession` in order, from at most one decode, and awaits
 * `onFile({ bytes, session, slideIndex, isLossless })` for each before it starts the next.
 */
export async function renderFiles(services, photo, editSession, onFile) {
  const { codec, runner } = services;
  const sessions = listOutputSessions(editSession);
  const outputs = sessions.flatMap((session) =>
    range(session.slideCount).map((slideIndex) => ({ session, slideIndex })),
  );
  let scene = null;
  const closeSource = once(() => scene?.source.close());

  async function renderOutput(output) {
    scene ??= await openScene(services, photo, sessions);
    const encoder = await codec.createEncoder(getSlideSize(output.session));
    try {
      await renderSlide({ ...output, runner, scene, encoder });
      // Encoding takes memory of its own, so the source is released first.
      if (output === outputs.at(-1)) closeSource();
      const bytes = await encodeCanvas(encoder, output.session);
      return { bytes, iccBytes: scene.iccBytes, isLossless: false };
    } finally {
      encoder.close();
    }
  }

  try {
    for (const output of outputs) {
      const { bytes, iccBytes, isLossless } =
        (await exportLosslessly(services, photo, output.session)) ??
        (await renderOutput(output));
      const policy = getMetadataPolicy(output.session);
      await onFile({
        ...output,
        isLossless,
        bytes: writeMetadata(bytes, {
          metadata: photo.metadata,
          policy,
          iccBytes,
        }),
      });
    }
  } finally {
    closeSource();
  }
}
