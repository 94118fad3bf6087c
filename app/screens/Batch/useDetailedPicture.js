import { useEffect, useState } from "react";
import { useAppStore, useImaging } from "../../context/AppContext";
import { schedulePictureDisposal } from "../../stores/pictureDisposal";

/** The editor-sized picture of `photo`, held while the caller is mounted. Null until it has loaded. */
export default function useDetailedPicture(photo) {
  const imaging = useImaging();
  const showError = useAppStore("notices", (state) => state.showError);
  const [picture, setPicture] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    const loading = imaging.loadPicture(photo).catch((error) => {
      if (isCurrent) showError(error);
      return null;
    });
    loading.then((loadedPicture) => isCurrent && setPicture(loadedPicture));
    return () => {
      isCurrent = false;
      loading.then(
        (loadedPicture) =>
          loadedPicture && schedulePictureDisposal(imaging, loadedPicture),
      );
    };
  }, [imaging, photo, showError]);

  return picture;
}
