// Usage: npm run check:photos -- DIRECTORY. See docs/formats.md.
const { spawnSync } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");
const { Worker } = require("node:worker_threads");

const PHOTO_NAME_PATTERN = /\.(jpe?g|png|webp|gif|hei[cf]|avif)$/i;
// A worker holds over 1 GB while it checks a 24 MP photo.
const MAX_WORKER_COUNT = 3;

/** Largest first, so that no worker is left alone with a slow photo at the end. */
function listPhotoPaths(directory) {
  return fs
    .readdirSync(directory)
    .filter((name) => PHOTO_NAME_PATTERN.test(name))
    .map((name) => path.resolve(directory, name))
    .sort((a, b) => fs.statSync(b).size - fs.statSync(a).size);
}

function printResult(photoPath, { colorDifferences, failures }) {
  const status = failures.length === 0 ? "pass" : "FAIL";
  const figures = colorDifferences.map((value) => value.toFixed(2).padStart(6));
  console.log(`${status} ${figures.join("")}  ${path.basename(photoPath)}`);
  for (const failure of failures) console.log(`       ${failure}`);
}

/** Checks photos from the shared `pendingPaths` until none is left, and returns how many passed. */
async function runWorker(pendingPaths) {
  const worker = new Worker(require.resolve("./photos/worker"));
  let passCount = 0;
  while (pendingPaths.length > 0) {
    const photoPath = pendingPaths.shift();
    worker.postMessage(photoPath);
    const [result] = await once(worker, "message");
    printResult(photoPath, result);
    if (result.failures.length === 0) passCount += 1;
  }
  await worker.terminate();
  return passCount;
}

async function checkPhotos(directory) {
  if (!directory) throw new Error("Usage: npm run check:photos -- DIRECTORY");
  if (!fs.existsSync(directory)) {
    console.log(`Skipped, no photo was checked: ${directory} does not exist.`);
    return;
  }
  if (spawnSync("exiftool", ["-ver"]).error) {
    throw new Error("exiftool was not found on PATH");
  }
  const pendingPaths = listPhotoPaths(directory);
  const photoCount = pendingPaths.length;
  if (photoCount === 0) throw new Error(`No photos: directory=${directory}`);

  console.log(
    "Mean colour difference (of 255): Original JPEG, Original PNG, Social JPEG, Social PNG",
  );
  // sharp's documentation asks that the main thread load it before any worker does.
  require("sharp");
  const workerCount = Math.min(os.availableParallelism(), MAX_WORKER_COUNT);
  const passCounts = await Promise.all(
    Array.from({ length: workerCount }, () => runWorker(pendingPaths)),
  );
  const passCount = passCounts.reduce((sum, count) => sum + count);
  console.log(`${passCount} of ${photoCount} photos passed.`);
  if (passCount < photoCount) process.exitCode = 1;
}

checkPhotos(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
