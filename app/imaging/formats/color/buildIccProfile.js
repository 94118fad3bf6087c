import {
  encodeFixedNumbers,
  encodeIccProfile,
  encodeIntegers,
  encodeTagData,
} from "./encodeIcc";

// prettier-ignore
const D65_TO_D50 = [
  1.047882, 0.022919, -0.050201,
  0.029587, 0.990479, -0.017059,
  -0.009232, 0.015076, 0.751678,
];

function encodeCurve({ g, a, b, c, d }) {
  const functionType = 3;
  return encodeTagData(
    "para",
    encodeIntegers([functionType, 0], 2),
    encodeFixedNumbers([g, a, b, c, d]),
  );
}

function encodePrimary(toXyz, column) {
  const xyz = [toXyz[column], toXyz[column + 3], toXyz[column + 6]];
  return encodeTagData("XYZ ", encodeFixedNumbers(xyz));
}

/** Encodes an ICC v4 matrix profile for an RGB space with a D65 white point. `name` is ASCII. */
export function buildIccProfile({ name, toXyz, transfer }) {
  const curve = encodeCurve(transfer);
  return encodeIccProfile(name, ["mntr", "RGB ", "XYZ "], {
    chad: encodeTagData("sf32", encodeFixedNumbers(D65_TO_D50)),
    rXYZ: encodePrimary(toXyz, 0),
    gXYZ: encodePrimary(toXyz, 1),
    bXYZ: encodePrimary(toXyz, 2),
    rTRC: curve,
    gTRC: curve,
    bTRC: curve,
  });
}
