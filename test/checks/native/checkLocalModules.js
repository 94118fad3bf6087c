const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { describe, it } = require("node:test");
const kotlin = require("@ast-grep/lang-kotlin");
const swift = require("@ast-grep/lang-swift");
const { parse, registerDynamicLanguage } = require("@ast-grep/napi");
const { listLinkedModules, REPOSITORY_DIRECTORY } = require("./expoCli");

registerDynamicLanguage({ kotlin, swift });

const MODULES_DIRECTORY = path.join(REPOSITORY_DIRECTORY, "modules");

const PLATFORMS = [
  {
    name: "apple",
    directoryName: "ios",
    language: "swift",
    extension: ".swift",
    otherPlatformFunctions: ["verifySignature"],
    listClassNames: (linkedModule) =>
      linkedModule.modules.map((entry) => entry.class),
  },
  {
    name: "android",
    directoryName: "android/src",
    language: "kotlin",
    extension: ".kt",
    otherPlatformFunctions: ["syncPurchases"],
    listClassNames: (linkedModule) =>
      linkedModule.projects[0].modules.map((entry) => entry.classifier),
  },
];

function findMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

function readSourceFiles(directory, extension) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => ({
      name: path.basename(name),
      text: fs.readFileSync(path.join(directory, name), "utf8"),
    }));
}

// The parser recovers from bad syntax with an ERROR node, or with an empty node for a missing token.
function findSyntaxErrorLines(node) {
  const { start, end } = node.range();
  const isError = node.kind() === "ERROR" || start.index === end.index;
  return isError
    ? [start.line + 1]
    : node.children().flatMap(findSyntaxErrorLines);
}

function getDeclaredClassName(source) {
  const packageNames = findMatches(source, /^package (\S+)/gm);
  return [
    ...packageNames,
    ...findMatches(source, /class (\w+) ?: Module\b/g),
  ].join(".");
}

function listDeclaredNames(source) {
  const argumentLists = findMatches(
    source,
    /\b(?:Name|Events|Function|AsyncFunction)\(([^)]*)\)/g,
  );
  return findMatches(argumentLists.join(), /"(\w+)"/g).sort();
}

function listUsedNames(indexSource) {
  return [
    ...findMatches(
      indexSource,
      /(?:requireNativeModule|addListener)\("(\w+)"/g,
    ),
    ...findMatches(indexSource, /\.(?!addListener)(\w+)\(/g),
  ].sort();
}

function checkModule(moduleName, platform, linkedModules) {
  const sourceDirectory = path.join(
    MODULES_DIRECTORY,
    moduleName,
    platform.directoryName,
  );
  if (!fs.existsSync(sourceDirectory)) return;
  const sourceFiles = readSourceFiles(sourceDirectory, platform.extension);
  const definition = sourceFiles.find(({ name }) =>
    name.endsWith(`Module${platform.extension}`),
  ).text;

  describe(`${moduleName} (${platform.name})`, () => {
    for (const { name, text } of sourceFiles) {
      it(`${name} has no syntax error`, () => {
        assert.deepEqual(
          findSyntaxErrorLines(parse(platform.language, text).root()),
          [],
        );
      });
    }

    it("is autolinked under the class name that its source declares", () => {
      const linkedModule = linkedModules.find(
        ({ packageName }) => packageName === moduleName,
      );
      assert.ok(
        linkedModule,
        `Autolinking did not find moduleName=${moduleName}`,
      );
      assert.deepEqual(platform.listClassNames(linkedModule), [
        getDeclaredClassName(definition),
      ]);
    });

    it("declares exactly the name, functions and events that index.js uses", () => {
      const indexSource = fs.readFileSync(
        path.join(MODULES_DIRECTORY, moduleName, "index.js"),
        "utf8",
      );
      const usedNames = listUsedNames(indexSource).filter(
        (name) => !platform.otherPlatformFunctions.includes(name),
      );
      assert.deepEqual(listDeclaredNames(definition), usedNames);
    });
  });
}

function checkLocalModules() {
  for (const platform of PLATFORMS) {
    const linkedModules = listLinkedModules(platform.name);
    for (const moduleName of fs.readdirSync(MODULES_DIRECTORY)) {
      checkModule(moduleName, platform, linkedModules);
    }
  }
}

module.exports = { checkLocalModules };
