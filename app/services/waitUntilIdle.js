const TIMEOUT_MS = 10;

/** Lets the interface run before a synchronous step. Not a timer, because Android stops those in the background. */
export function waitUntilIdle() {
  return new Promise((resolve) =>
    requestIdleCallback(resolve, { timeout: TIMEOUT_MS }),
  );
}
