/** Runs the async `task` while holding an es-toolkit `mutex`. */
export async function runExclusively(mutex, task) {
  await mutex.acquire();
  try {
    await task();
  } finally {
    mutex.release();
  }
}
