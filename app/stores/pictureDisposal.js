// The UI thread can still draw a picture for a few frames after its canvas unmounts.
const PICTURE_DISPOSAL_DELAY_MS = 500;

export function schedulePictureDisposal(imaging, picture) {
  setTimeout(() => imaging.disposePicture(picture), PICTURE_DISPOSAL_DELAY_MS);
}
