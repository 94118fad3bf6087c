/** A copy of `source` with one random fault of the kinds that damaged JPEGs have. */
export function mutateBytes(source, getRandomInteger) {
  const bytes = Array.from(source);
  const offset = getRandomInteger(bytes.length);
  const mutations = [
    () => bytes.splice(offset, 1, getRandomInteger(256)),
    () => bytes.splice(offset, 1, bytes[offset] ^ (1 << getRandomInteger(8))),
    () => bytes.splice(offset, 2, 0xff, 0xc0 + getRandomInteger(64)),
    () => bytes.splice(offset, 2, 0, 0),
    () => bytes.splice(offset, 0, getRandomInteger(256)),
    () => bytes.splice(offset, 1 + getRandomInteger(16)),
    () => bytes.splice(offset),
  ];
  mutations[getRandomInteger(mutations.length)]();
  return Uint8Array.from(bytes);
}
