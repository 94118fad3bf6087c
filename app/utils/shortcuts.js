/**
 * The hardware keyboard shortcuts. Each is pressed with ⌘, or with Ctrl where there is no ⌘.
 * A shortcut with `yieldsToTextInput` is left to a focused text field, which has its own undo.
 */
export const SHORTCUTS = [
  {
    id: "save",
    title: "Save",
    key: "s",
    hasShift: false,
    yieldsToTextInput: false,
  },
  {
    id: "preview",
    title: "Preview",
    key: "p",
    hasShift: false,
    yieldsToTextInput: false,
  },
  {
    id: "undo",
    title: "Undo",
    key: "z",
    hasShift: false,
    yieldsToTextInput: true,
  },
  {
    id: "redo",
    title: "Redo",
    key: "z",
    hasShift: true,
    yieldsToTextInput: true,
  },
];
