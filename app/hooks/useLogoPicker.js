import { useEffect, useRef } from "react";
import { useAppStore, useImaging, useServices } from "../context/AppContext";

/** Returns a function that lets the user pick a logo, and passes its stored path to `onPick`. */
export default function useLogoPicker(onPick) {
  const { picker } = useServices();
  const imaging = useImaging();
  const showError = useAppStore("notices", (state) => state.showError);
  // The session can change during the import, and an older `onPick` would revert that change.
  const latestOnPick = useRef(onPick);
  useEffect(() => {
    latestOnPick.current = onPick;
  });

  async function importPickedLogo() {
    const [file] = await picker.pickPhotos({ limit: 1 });
    if (!file) return;
    const logoPath = await imaging.importLogo(file);
    latestOnPick.current(logoPath);
  }

  return () => importPickedLogo().catch(showError);
}
