import {
  addKeyCommandListener,
  setKeyCommands,
} from "../../modules/key-commands";
import { SHORTCUTS } from "../utils/shortcuts";

export function createKeyboard() {
  // iPadOS lists the active commands to the user, so they are set only while a screen handles them.
  let subscriberCount = 0;

  return {
    subscribe(listener) {
      const subscription = addKeyCommandListener(({ id }) => listener(id));
      subscriberCount += 1;
      if (subscriberCount === 1) setKeyCommands(SHORTCUTS);

      return () => {
        subscription.remove();
        subscriberCount -= 1;
        if (subscriberCount === 0) setKeyCommands([]);
      };
    },
  };
}
