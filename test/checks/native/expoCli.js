const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const REPOSITORY_DIRECTORY = path.join(__dirname, "..", "..", "..");
const PREBUILD_INPUTS = [
  "app.json",
  "package.json",
  "assets",
  "modules",
  "plugins",
];

function runNodeScript(script, args, cwd = REPOSITORY_DIRECTORY) {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

function createScratchDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "matboard-"));
  process.on("exit", () =>
    fs.rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
}

/** Returns a scratch directory with the ios/ and android/ projects that `expo prebuild` generates. */
function generateProjects() {
  const projectDirectory = createScratchDirectory();
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(
      path.join(REPOSITORY_DIRECTORY, name),
      path.join(projectDirectory, name),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runNodeScript("expo/bin/cli", ["prebuild", "--no-install"], projectDirectory);
  return projectDirectory;
}

/** Returns a scratch directory with the iOS and Android release bundles and their source maps. */
function exportBundles() {
  const outputDirectory = createScratchDirectory();
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler =
    process.platform !== "linux" || process.arch === "x64";
  runNodeScript("expo/bin/cli", [
    "export",
    "--platform=ios",
    "--platform=android",
    "--source-maps",
    `--output-dir=${outputDirectory}`,
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]);
  return outputDirectory;
}

/** `platform` is "apple" or "android". */
function listLinkedModules(platform) {
  return JSON.parse(
    runNodeScript("expo/bin/autolinking", [
      "resolve",
      "--platform",
      platform,
      "--json",
    ]),
  ).modules;
}

module.exports = {
  REPOSITORY_DIRECTORY,
  exportBundles,
  generateProjects,
  listLinkedModules,
};
