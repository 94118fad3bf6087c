import { collectSavedFiles, pressButton } from "./actions";

export function getResultLine(page) {
  return page.getByText(/^Saved \d+ · /);
}

/** Presses Start batch, and resolves to the bytes of the `fileCount` files that it saves. */
export function startBatch(page, fileCount) {
  return collectSavedFiles(page, fileCount, () =>
    pressButton(page, "Start batch"),
  );
}
