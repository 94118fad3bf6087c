import { uniq } from "es-toolkit";

function describeFailures(failures) {
  return failures.length === 1
    ? `1 file couldn't be opened: ${failures[0].name}`
    : `${failures.length} files couldn't be opened.`;
}

/** Returns the `title` and the `detail` line under the thumbnails. */
export function describeInbox({ queuedFiles, photos, failures }) {
  const photoCount = photos.length + queuedFiles.length;
  if (photoCount === 0) {
    const reasons = uniq(failures.map(({ reason }) => reason));
    return { title: "Nothing to edit", detail: reasons.join(" ") };
  }

  const title = photoCount === 1 ? "1 photo" : `${photoCount} photos`;
  if (queuedFiles.length > 0) return { title, detail: "Opening…" };
  if (failures.length > 0) return { title, detail: describeFailures(failures) };
  if (photoCount > 1) return { title, detail: "Crop and frame them together." };

  const [{ width, height, format }] = photos;
  return { title, detail: `${width}×${height} · ${format.toUpperCase()}` };
}
