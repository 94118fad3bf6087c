import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

function withTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "matboard-"));
  try {
    return callback(directory);
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

/** Runs ExifTool in a directory that holds `bytesByName`, and returns its standard output. */
function runExiftool(exiftoolArguments, bytesByName) {
  return withTemporaryDirectory((directory) => {
    for (const [name, bytes] of Object.entries(bytesByName)) {
      fs.writeFileSync(path.join(directory, name), bytes);
    }
    const options = { cwd: directory, maxBuffer: Infinity };
    return execFileSync("exiftool", exiftoolArguments, options);
  });
}

/** Every tag by "Group:Name", with duplicates, unknown tags and embedded files. */
export function readAllTags(image) {
  const options = ["-json", "-G1", "-a", "-u", "-n", "-ee"];
  const [{ SourceFile, ...tags }] = JSON.parse(
    runExiftool([...options, "image"], { image }),
  );
  return tags;
}

/** Tags `image` with `profile` and leaves its values as they are, which sharp cannot do. */
export function assignIccProfile(image, profile) {
  const options = ["-ICC_Profile<=profile", "-o", "-"];
  return runExiftool([...options, "image"], { image, profile });
}
