const fs = require("node:fs");
const path = require("node:path");
const { groupBy, minBy, sortBy, uniq } = require("es-toolkit");

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

// These packages are published without the license file that they share with React Native.
const REACT_NATIVE_PART_PATTERN = /^(@react-native\/|metro-runtime$)/;

// Transitive dependencies that run only on the developer's machine or in a browser.
const UNSHIPPED_PACKAGE_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|devtools|env|fingerprint|image-utils|local-build-cache-provider|metro.*|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(@types\/|babel-)/,
  /^(commander|convert-source-map|debug|tinyglobby|ws|xml2js|yargs)$/,
  /^(expo-modules-autolinking|hermes-compiler|metro-source-map|react-devtools-core|sf-symbols-typescript)$/,
  /^(@egjs\/hammerjs|canvaskit-wasm|fontfaceobserver)$/,
  // Skia's prebuilt binaries, which EMBEDDED_WORKS covers.
  /^react-native-skia-/,
];

// Works that ship inside a package whose own license file does not mention them.
const EMBEDDED_WORKS = {
  Skia: "node_modules/canvaskit-wasm/LICENSE",
  Ionicons: "scripts/licenses/ionicons.txt",
  "Material Design Icons": "scripts/licenses/material-design-icons.txt",
};

function readManifest(directory) {
  return JSON.parse(fs.readFileSync(path.join(directory, "package.json")));
}

/** Reads a license file without its comment markers, heading markers and ruled lines. */
function readNotice(filePath) {
  return fs
    .readFileSync(filePath, "utf8")
    .replace(/\r/g, "")
    .replace(/^(\/\/|#+) ?/gm, "")
    .replace(/^\*(.*)\*$/gm, "$1")
    .replace(/^[ \t]*[-=*]{3,}[ \t]*$/gm, "")
    .replace(/[ \t]+$/gm, "")
    .trim();
}

function findPackageDirectory(name, parentDirectory) {
  const directory = path.join(parentDirectory, "node_modules", name);
  if (fs.existsSync(directory)) return directory;
  if (parentDirectory === ROOT_DIRECTORY) {
    throw new Error(`Package is not installed: name=${name}`);
  }
  return findPackageDirectory(name, path.dirname(parentDirectory));
}

function listShippedDirectories() {
  const directories = new Set([ROOT_DIRECTORY]);
  // A Set's iterator also visits the entries added during the loop.
  for (const directory of directories) {
    for (const name of Object.keys(
      readManifest(directory).dependencies ?? {},
    )) {
      if (UNSHIPPED_PACKAGE_PATTERNS.some((pattern) => pattern.test(name)))
        continue;
      directories.add(findPackageDirectory(name, directory));
    }
  }
  directories.delete(ROOT_DIRECTORY);
  return [...directories];
}

function describePackage(directory) {
  const { name, license, author } = readManifest(directory);
  const noticeDirectory = REACT_NATIVE_PART_PATTERN.test(name)
    ? findPackageDirectory("react-native", ROOT_DIRECTORY)
    : directory;
  const notices = fs
    .readdirSync(noticeDirectory)
    .filter((fileName) => NOTICE_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => readNotice(path.join(noticeDirectory, fileName)));
  const authorName = author?.name ?? author?.replace(/ [<(].*/, "");
  const credit = authorName ? ` by ${authorName}` : "";
  return {
    name,
    text:
      notices.join("\n\n") ||
      `Published${credit} under the ${license} licence, with no notice file.`,
  };
}

function createSection(works) {
  const names = uniq(works.map(({ name }) => name)).sort();
  if (names.length === 1) return { heading: names[0], body: works[0].text };
  return {
    heading: `${minBy(names, (name) => name.length)} and ${names.length - 1} more`,
    body: `Covers ${names.join(", ")}.\n\n${works[0].text}`,
  };
}

/** The text of app/docs/licenses.txt: one section for each distinct notice. */
function buildLicenseDocument() {
  const works = [
    ...listShippedDirectories().map(describePackage),
    ...Object.entries(EMBEDDED_WORKS).map(([name, filePath]) => ({
      name,
      text: readNotice(path.join(ROOT_DIRECTORY, filePath)),
    })),
  ];
  const worksByText = groupBy(works, ({ text }) => text.replace(/\s+/g, " "));
  const sections = sortBy(Object.values(worksByText).map(createSection), [
    ({ heading }) => heading.toLowerCase(),
  ]);
  const blocks = [
    "# Open-source licences",
    "Matboard is built with this software and these fonts, unmodified. Each package's source code is available under its name at npmjs.com.",
    ...sections.map(({ heading, body }) => `## ${heading}\n\n${body}`),
  ];
  return `${blocks.join("\n\n")}\n`;
}

module.exports = { buildLicenseDocument };
