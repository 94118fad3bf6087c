/** Downloads the exact bytes at `path`. The caller owns the returned object URL. */
export async function downloadFile(files, path) {
  const name = path.split("/").at(-1);
  const type = name.endsWith(".png") ? "image/png" : "image/jpeg";
  // Stays a Blob throughout, so a large file is never copied on the UI thread.
  const response = await fetch(await files.getUri(path));
  const uri = URL.createObjectURL(new Blob([await response.blob()], { type }));

  const link = document.createElement("a");
  link.href = uri;
  link.download = name;
  link.click();

  return { name, uri };
}
