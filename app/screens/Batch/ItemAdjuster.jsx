import Prompt from "../../components/Prompt";
import { useAppStore } from "../../context/AppContext";
import ItemCropSheet from "./ItemCropSheet";

/** What a tap on a tile opens: its crop, or the reason why it did not load. Both offer to take it out. */
export default function ItemAdjuster({ item, presetId, onClose }) {
  const removeItem = useAppStore("batch", (state) => state.removeItem);
  const handleRemove = () => removeItem(item.id);

  if (!item.loadFailure) {
    return (
      <ItemCropSheet
        item={item}
        presetId={presetId}
        onRemove={handleRemove}
        onClose={onClose}
      />
    );
  }
  return (
    <Prompt
      title={item.name}
      message={item.loadFailure}
      actions={[
        { label: "Keep", variant: "secondary", onPress: onClose },
        { label: "Remove", onPress: handleRemove },
      ]}
      onDismiss={onClose}
    />
  );
}
