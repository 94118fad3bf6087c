import { Platform } from "react-native";
import { addDropListener, addHoverListener } from "../../modules/photo-drop";
import { createDrop } from "./drop";

jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("../../modules/photo-drop", () => ({
  addDropListener: jest.fn(),
  addHoverListener: jest.fn(),
}));

const DROPPED_URI = Platform.select({
  ios: "file:///cache/PhotoDrop/1",
  android: "content://media/external/images/media/7",
});

function subscribeToDrop() {
  const callbacks = { onHoverChange: jest.fn(), onDrop: jest.fn() };
  const removeSubscription = jest.fn();
  addDropListener.mockReturnValue({ remove: removeSubscription });
  addHoverListener.mockReturnValue({ remove: removeSubscription });
  const unsubscribe = createDrop().subscribe(callbacks);
  const [sendDrop] = addDropListener.mock.lastCall;
  const [sendHover] = addHoverListener.mock.lastCall;
  return { ...callbacks, sendDrop, sendHover, unsubscribe, removeSubscription };
}

it("reports a drag over the window", () => {
  const { sendHover, onHoverChange } = subscribeToDrop();
  sendHover({ isHovering: true });
  expect(onHoverChange).toHaveBeenCalledWith(true);
});

it("delivers a dropped file, with a name when the sender gave none", () => {
  const { sendDrop, onDrop } = subscribeToDrop();
  sendDrop({ files: [{ uri: DROPPED_URI, name: "" }] });
  expect(onDrop).toHaveBeenCalledWith([{ uri: DROPPED_URI, name: "Photo" }]);
});

it("refuses a dropped web address", () => {
  const { sendDrop, onDrop } = subscribeToDrop();
  sendDrop({ files: [{ uri: "http://localhost/a.jpg", name: "a.jpg" }] });
  expect(onDrop).toHaveBeenCalledWith([]);
});

it("removes both native listeners on unsubscribe", () => {
  const { unsubscribe, removeSubscription } = subscribeToDrop();
  unsubscribe();
  expect(removeSubscription).toHaveBeenCalledTimes(2);
});
