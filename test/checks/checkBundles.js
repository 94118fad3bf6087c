// Exports the iOS and Android release bundles and checks what went into them.
const assert = require("node:assert/strict");
const fs = require("node:fs");
const path = require("node:path");
const { describe, it } = require("node:test");
const devWorkspace = require("../../dev/package.json");
const { devDependencies } = require("../../package.json");
const { exportBundles } = require("./native/expoCli");

const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|bench)\/|\.test\.jsx?$/;
const DEVELOPMENT_PACKAGES = Object.keys({
  ...devDependencies,
  ...devWorkspace.dependencies,
});

const outputDirectory = exportBundles();

function readJson(relativePath) {
  return JSON.parse(
    fs.readFileSync(path.join(outputDirectory, relativePath), "utf8"),
  );
}

for (const platform of ["ios", "android"]) {
  describe(`the ${platform} bundle`, () => {
    const bundlePath = readJson("metadata.json").fileMetadata[platform].bundle;
    const { sources } = readJson(`${bundlePath}.map`);

    // This also shows that the source paths have the form that the patterns below expect.
    it("holds the app and the device's services", () => {
      assert.ok(sources.includes("/app/App.jsx"));
      assert.ok(sources.includes("/app/services/deviceServices.js"));
    });

    it("holds nothing from dev/, test/ or bench/", () => {
      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });

    it("holds no development package", () => {
      const bundledPackages = DEVELOPMENT_PACKAGES.filter((name) =>
        sources.some((source) => source.includes(`/node_modules/${name}/`)),
      );
      assert.deepEqual(bundledPackages, []);
    });
  });
}
