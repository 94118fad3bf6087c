import Button from "../../components/Button";
import CropSheet from "../../components/CropSheet";
import { useAppStore } from "../../context/AppContext";
import useDetailedPicture from "./useDetailedPicture";
import useSizeSession from "./useSizeSession";

export default function ItemCropSheet({ item, presetId, onRemove, onClose }) {
  const adjustItem = useAppStore("batch", (state) => state.adjustItem);
  const detailedPicture = useDetailedPicture(item.photo);
  const session = useSizeSession(item.session, presetId);

  function finishAdjusting(sizeSession) {
    if (sizeSession !== session) adjustItem(item.id, sizeSession);
    onClose();
  }

  return (
    <CropSheet
      title={item.name}
      photo={item.photo}
      picture={detailedPicture ?? item.picture}
      session={session}
      hasPadding={session.presetId !== "original"}
      onDone={finishAdjusting}
      onDismiss={onClose}
      footer={<Button label="Remove" variant="danger" onPress={onRemove} />}
    />
  );
}
