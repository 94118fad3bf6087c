import { createIncomingFiles } from "./incomingFiles";

// Left alone, a browser navigates to a file that is dropped on a screen with no drop target.
function refuseFileDrag(event) {
  if (!event.dataTransfer.types.includes("Files")) return;
  event.preventDefault();
  event.dataTransfer.dropEffect = "none";
}

export function createBrowserDrop() {
  window.addEventListener("dragover", refuseFileDrag);

  return {
    subscribe({ onHoverChange, onDrop }) {
      const controller = new AbortController();
      // dragenter and dragleave fire for every element that the pointer crosses.
      let enteredElementCount = 0;

      function setEnteredElementCount(count) {
        enteredElementCount = Math.max(count, 0);
        onHoverChange(enteredElementCount > 0);
      }

      function addFileDragListener(type, listener) {
        const handleEvent = (event) => {
          if (!event.dataTransfer.types.includes("Files")) return;
          event.preventDefault();
          listener(event.dataTransfer);
        };
        window.addEventListener(type, handleEvent, {
          signal: controller.signal,
        });
      }

      addFileDragListener("dragenter", () =>
        setEnteredElementCount(enteredElementCount + 1),
      );
      addFileDragListener("dragleave", () =>
        setEnteredElementCount(enteredElementCount - 1),
      );
      addFileDragListener("dragover", (dataTransfer) => {
        dataTransfer.dropEffect = "copy";
      });
      addFileDragListener("drop", (dataTransfer) => {
        setEnteredElementCount(0);
        onDrop(createIncomingFiles(dataTransfer.files));
      });

      return () => controller.abort();
    },
  };
}
