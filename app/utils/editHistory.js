// A history is `{ session, undoStack, redoStack }`. The top of each stack is its last element.

const MAX_UNDO_STEPS = 50;

export function recordEdit({ session, undoStack }, editedSession) {
  return {
    session: editedSession,
    undoStack: [...undoStack, session].slice(-MAX_UNDO_STEPS),
    redoStack: [],
  };
}

export function undoEdit({ session, undoStack, redoStack }) {
  if (undoStack.length === 0) return { session, undoStack, redoStack };
  return {
    session: undoStack.at(-1),
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, session],
  };
}

export function redoEdit({ session, undoStack, redoStack }) {
  if (redoStack.length === 0) return { session, undoStack, redoStack };
  return {
    session: redoStack.at(-1),
    undoStack: [...undoStack, session],
    redoStack: redoStack.slice(0, -1),
  };
}
