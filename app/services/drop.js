import { addDropListener, addHoverListener } from "../../modules/photo-drop";
import { createIncomingFile, isTrustedIncomingUri } from "./incomingFiles";

export function createDrop() {
  return {
    subscribe({ onHoverChange, onDrop }) {
      const subscriptions = [
        addHoverListener(({ isHovering }) => onHoverChange(isHovering)),
        addDropListener(({ files }) => {
          const trustedFiles = files.filter(({ uri }) =>
            isTrustedIncomingUri(uri),
          );
          onDrop(
            trustedFiles.map(({ uri, name }) => createIncomingFile(uri, name)),
          );
        }),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
