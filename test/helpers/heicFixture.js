import { readFile } from "node:fs/promises";

/** `createQuartersPhoto` at 128×64, converted once with ImageMagick because sharp cannot write HEIC. */
export function readQuartersHeic() {
  return readFile(require.resolve("../fixtures/quarters.heic"));
}
