/** Calls one method of the IndexedDB store that stands in for the app's directories. */
function callFileStore(page, methodName, ...methodArguments) {
  return page.evaluate(
    async (call) => {
      const waitForRequest = (request) =>
        new Promise((resolve, reject) => {
          request.onsuccess = () => resolve(request.result);
          request.onerror = () => reject(request.error);
        });
      const database = await waitForRequest(indexedDB.open("matboard-files"));
      const fileStore = database
        .transaction("files", "readwrite")
        .objectStore("files");
      return waitForRequest(
        fileStore[call.methodName](...call.methodArguments),
      );
    },
    { methodName, methodArguments },
  );
}

export async function listStoredFiles(page, directory = "") {
  const paths = await callFileStore(page, "getAllKeys");
  return paths.filter((path) => path.startsWith(directory));
}

export async function deleteStoredFiles(page, directory) {
  for (const path of await listStoredFiles(page, directory)) {
    await callFileStore(page, "delete", path);
  }
}
