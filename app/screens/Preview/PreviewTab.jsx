import { useIsFocused } from "@react-navigation/native";

/** A tab in the background keeps its selection but releases its canvases. */
export default function PreviewTab({ tab: { name, Pane }, edit, isWide }) {
  const isFocused = useIsFocused();
  return (
    <Pane edit={edit} tabName={name} isWide={isWide} isVisible={isFocused} />
  );
}
