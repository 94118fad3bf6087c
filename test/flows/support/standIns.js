import { pickFiles, pressButton } from "./actions";

/** Presses the button `name` in the dev panel, which then closes. */
export async function pressDevButton(page, name) {
  await pressButton(page, "Dev panel");
  await pressButton(page, name);
}

/** Shares `photos` (each a file's bytes) as another app would. */
export async function sharePhotos(page, photos, { isColdStart = false } = {}) {
  await pressButton(page, "Dev panel");
  await pickFiles(
    page,
    isColdStart ? "Photos at a cold start" : "Photos",
    photos,
  );
}

/** Drags `photos` over the window. Resolves to a function that ends the drag with "drop" or "dragleave". */
export async function dragPhotos(page, photos, mimeType = "image/jpeg") {
  const dataTransfer = await page.evaluateHandle(
    ({ byteArrays, type }) => {
      const transfer = new DataTransfer();
      for (const bytes of byteArrays) {
        transfer.items.add(
          new File([Uint8Array.from(bytes)], "dropped.jpg", { type }),
        );
      }
      return transfer;
    },
    { byteArrays: photos.map((bytes) => [...bytes]), type: mimeType },
  );
  await page.dispatchEvent("body", "dragenter", { dataTransfer });
  return (eventType) => page.dispatchEvent("body", eventType, { dataTransfer });
}

export async function dropPhotos(page, photos, mimeType) {
  const endDrag = await dragPhotos(page, photos, mimeType);
  await endDrag("drop");
}
