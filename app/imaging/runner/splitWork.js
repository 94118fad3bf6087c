import { range } from "es-toolkit";

/** How many jobs of at most `maxJobSize` to make of `totalSize`: a multiple of `runtimeCount`, so that none works alone at the end. */
export function countJobs(totalSize, maxJobSize, runtimeCount) {
  return runtimeCount * Math.ceil(totalSize / (runtimeCount * maxJobSize));
}

/** Splits an integer interval into at most `maxCount` nonempty parts `{ start, length }` of nearly equal length. */
export function splitInterval(start, length, maxCount) {
  const count = Math.min(maxCount, length);
  const getEdge = (index) => start + Math.round((index * length) / count);
  return range(count).map((index) => ({
    start: getEdge(index),
    length: getEdge(index + 1) - getEdge(index),
  }));
}
