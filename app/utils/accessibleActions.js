/**
 * View props that offer each of `actions` (`{ name, label, keys, run }`) to screen readers
 * and to a hardware keyboard, as the alternative to a gesture.
 */
export function createActionProps(actions) {
  return {
    tabIndex: 0,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction(event) {
      actions.find(({ name }) => name === event.nativeEvent.actionName)?.run();
    },
    onKeyDown(event) {
      const action = actions.find(({ keys }) =>
        keys.includes(event.nativeEvent.key),
      );
      if (!action) return;
      event.preventDefault();
      action.run();
    },
  };
}
