import {
  createBox,
  createHeicContainer,
  encodeUints,
} from "../../../../test/helpers/containerFixtures";
import { readHeif } from "./heif";

const QUARTER_TURN = createBox("irot", [1]);
const HORIZONTAL_FLIP = createBox("imir", [1]);

it("takes the size from the clean aperture", () => {
  const aperture = createBox("clap", encodeUints(4, 122, 2, 31, 1, 0, 1, 0, 1));
  const bytes = createHeicContainer({ properties: [aperture] });
  expect(readHeif(bytes)).toMatchObject({ width: 61, height: 31 });
});

it.each([
  ["a turn, then a flip", [QUARTER_TURN, HORIZONTAL_FLIP], 7],
  ["a flip, then a turn", [HORIZONTAL_FLIP, QUARTER_TURN], 5],
])("applies %s in that order", (_, properties, expected) => {
  expect(readHeif(createHeicContainer({ properties })).orientation).toBe(
    expected,
  );
});

it("is incomplete when a tile of the grid is cut short", () => {
  const bytes = createHeicContainer();
  expect(readHeif(bytes).isComplete).toBe(true);
  expect(readHeif(bytes.slice(0, -1)).isComplete).toBe(false);
});

it("finds the TIFF header inside the Exif item", () => {
  const { exifBytes } = readHeif(createHeicContainer({ tiffBytes: [7, 8, 9] }));
  expect([...exifBytes]).toEqual([7, 8, 9]);
});

it("reads nclx color codes", () => {
  const colorBox = createBox("colr", "nclx", encodeUints(2, 12, 13, 6), [0x80]);
  expect(
    readHeif(createHeicContainer({ properties: [colorBox] })).cicp,
  ).toEqual({ primariesCode: 12, transferCode: 13 });
});
