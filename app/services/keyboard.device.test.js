import {
  addKeyCommandListener,
  setKeyCommands,
} from "../../modules/key-commands";
import { SHORTCUTS } from "../utils/shortcuts";
import { createKeyboard } from "./keyboard";

jest.mock("../../modules/key-commands", () => ({
  addKeyCommandListener: jest.fn(() => ({ remove: jest.fn() })),
  setKeyCommands: jest.fn(),
}));

it("reports a pressed command by its id", () => {
  const listener = jest.fn();
  createKeyboard().subscribe(listener);
  const [sendCommand] = addKeyCommandListener.mock.lastCall;
  sendCommand({ id: "redo" });
  expect(listener).toHaveBeenCalledWith("redo");
});

it("keeps the commands active while one subscriber remains", () => {
  const keyboard = createKeyboard();
  const unsubscribe = keyboard.subscribe(jest.fn());
  keyboard.subscribe(jest.fn());
  unsubscribe();
  expect(setKeyCommands).toHaveBeenLastCalledWith(SHORTCUTS);
});

it("removes the commands with the last subscriber", () => {
  const unsubscribe = createKeyboard().subscribe(jest.fn());
  unsubscribe();
  expect(setKeyCommands).toHaveBeenLastCalledWith([]);
});
