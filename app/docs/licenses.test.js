import fs from "node:fs";
import path from "node:path";
import { dependencies } from "../../package.json";
import { buildLicenseDocument } from "../../scripts/licenses/buildLicenseDocument";
import { parseDocument } from "../utils/parseDocument";

const licensesText = fs.readFileSync(
  path.join(__dirname, "licenses.txt"),
  "utf8",
);
const { sections } = parseDocument(licensesText);

function findNotice(packageName) {
  const section = sections.find(
    ({ heading, blocks: [{ text }] }) =>
      heading === packageName ||
      text
        .match(/^Covers (.*)\.$/)?.[1]
        .split(", ")
        .includes(packageName),
  );
  return section?.blocks.map(({ text }) => text).join("\n") ?? "";
}

describe("licenses.txt (regenerate with `npm run licenses`)", () => {
  test("matches the installed packages", () => {
    expect(licensesText).toBe(buildLicenseDocument());
  });

  test("has a copyright notice for every dependency in package.json", () => {
    const namesWithoutNotice = Object.keys(dependencies).filter(
      (name) => !/copyright/i.test(findNotice(name)),
    );

    expect(namesWithoutNotice).toEqual([]);
  });

  test("has a font's own license as well as its package's", () => {
    expect(findNotice("@expo-google-fonts/instrument-sans")).toMatch(
      /Instrument Sans Project Authors.*SIL OPEN FONT LICENSE/s,
    );
  });
});
