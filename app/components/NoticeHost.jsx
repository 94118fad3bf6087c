import { useEffect } from "react";
import { Keyboard } from "react-native";
import { useAppStore } from "../context/AppContext";
import useAnnouncement from "../hooks/useAnnouncement";
import Prompt from "./Prompt";
import Toast from "./Toast";

function listDialogActions({ cancelLabel, confirmLabel }, answerDialog) {
  const cancelAction = {
    label: cancelLabel,
    variant: "secondary",
    onPress: () => answerDialog(false),
  };
  return confirmLabel
    ? [cancelAction, { label: confirmLabel, onPress: () => answerDialog(true) }]
    : [cancelAction];
}

export default function NoticeHost() {
  const { toast, dialogs, dismissToast, answerDialog } = useAppStore("notices");
  const [dialog] = dialogs;
  useAnnouncement(dialog?.message ?? toast?.message);

  // The dialog is centered in the whole window, where an open keyboard would cover its buttons.
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      {toast && <Toast toast={toast} onDismiss={dismissToast} />}
      {dialog && (
        <Prompt
          title={dialog.title}
          message={dialog.message}
          actions={listDialogActions(dialog, answerDialog)}
          onDismiss={() => answerDialog(false)}
        />
      )}
    </>
  );
}
