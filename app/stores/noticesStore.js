import { createStore } from "zustand/vanilla";
import { getUserMessage, isPermissionError } from "../utils/errors";

/** The toast and the queue of dialogs that NoticeHost shows above every screen. */
export function createNoticesStore({ services }) {
  return createStore((set, get) => ({
    toast: null,
    dialogs: [],

    showToast({ message, actions = [] }) {
      set({ toast: { message, actions } });
    },

    dismissToast() {
      set({ toast: null });
    },

    /** Resolves to true if the user chooses `confirmLabel`. */
    requestConfirmation({ cancelLabel = "Cancel", ...content }) {
      return new Promise((resolve) => {
        set({
          dialogs: [...get().dialogs, { ...content, cancelLabel, resolve }],
        });
      });
    },

    answerDialog(isConfirmed) {
      const [dialog, ...dialogs] = get().dialogs;
      set({ dialogs });
      dialog?.resolve(isConfirmed);
    },

    showError(error, title) {
      const message = getUserMessage(error);
      if (get().dialogs.some((dialog) => dialog.message === message)) return;
      const confirmLabel = isPermissionError(error)
        ? "Open Settings"
        : undefined;
      get()
        .requestConfirmation({
          title,
          message,
          confirmLabel,
          cancelLabel: confirmLabel ? "Not now" : "OK",
        })
        .then((isConfirmed) => isConfirmed && services.system.openSettings());
    },
  }));
}
