import { useEffect, useState } from "react";

import { useAppStore, useImaging } from "../context/AppContext";

// One decode per logo, however many thumbnails show it. An entry is dropped with its last user,
// and the image is left to the garbage collector, because the UI thread may still be drawing it.
const logoEntries = new Map();

function retainLogo(logoPath, loadImage) {
  if (!logoEntries.has(logoPath)) {
    logoEntries.set(logoPath, { promise: loadImage(), referenceCount: 0 });
  }
  const entry = logoEntries.get(logoPath);
  entry.referenceCount += 1;
  return entry.promise;
}

function releaseLogo(logoPath) {
  const entry = logoEntries.get(logoPath);
  entry.referenceCount -= 1;
  if (entry.referenceCount === 0) logoEntries.delete(logoPath);
}

/** The SkImage at `logoPath`, or null when there is no logo or it has not loaded. */
export function useLogoImage(logoPath) {
  const imaging = useImaging();
  const showError = useAppStore("notices", (state) => state.showError);
  const [logo, setLogo] = useState({ path: null, image: null });

  useEffect(() => {
    if (logoPath === null) return undefined;
    let isCurrent = true;
    const loadImage = () =>
      imaging.loadLogo(logoPath).catch((error) => {
        showError(error);
        return null;
      });
    retainLogo(logoPath, loadImage).then((image) => {
      if (isCurrent) setLogo({ path: logoPath, image });
    });
    return () => {
      isCurrent = false;
      releaseLogo(logoPath);
    };
  }, [imaging, logoPath, showError]);

  return logo.path === logoPath ? logo.image : null;
}
