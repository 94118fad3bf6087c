/**
 * Calls `callback(track)` and then disposes every Skia object passed to `track`, newest first.
 * `track` returns its argument.
 */
export function withResources(callback) {
  "worklet";
  const resources = [];
  try {
    return callback((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    // Native factories return null on failure; native ParagraphBuilder and MaskFilter lack dispose.
    resources.reverse().forEach((resource) => resource?.dispose?.());
  }
}
