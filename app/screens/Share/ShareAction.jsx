import { useNavigation } from "@react-navigation/native";
import Button from "../../components/Button";
import { useAppStore } from "../../context/AppContext";
import useShareActions from "./useShareActions";

export default function ShareAction({ style }) {
  const navigation = useNavigation();
  const { photos, queuedFiles } = useAppStore("inbox");
  const { isOpening, openEditor, openBatch } = useShareActions();
  const photoCount = photos.length + queuedFiles.length;
  const disabled = queuedFiles.length > 0 || isOpening;

  if (photoCount === 0) {
    return (
      <Button
        label="Close"
        variant="secondary"
        onPress={() => navigation.goBack()}
        style={style}
      />
    );
  }
  if (photoCount === 1) {
    return (
      <Button
        label="Edit"
        icon="crop-outline"
        loading={isOpening}
        disabled={disabled}
        onPress={openEditor}
        style={style}
      />
    );
  }
  return (
    <Button
      label="Batch"
      icon="copy-outline"
      disabled={disabled}
      onPress={openBatch}
      style={style}
    />
  );
}
