import { act, render, screen } from "@testing-library/react-native";
import { Dimensions, Keyboard } from "react-native";
import { PaperProvider } from "react-native-paper";
import { describeOnPlatform } from "../../test/helpers/describeOnPlatform";
import { AppContext } from "../context/AppContext";
import { createNoticesStore } from "../stores/noticesStore";
import NoticeHost from "./NoticeHost";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

async function showDialog() {
  const notices = createNoticesStore({ services: {} });
  render(
    <AppContext value={{ stores: { notices } }}>
      <PaperProvider>
        <NoticeHost />
      </PaperProvider>
    </AppContext>,
  );
  await act(async () => {
    notices.getState().requestConfirmation({ title: "Discard your edits?" });
  });
}

test("a dialog dismisses the keyboard", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  await showDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describeOnPlatform("ios", () => {
  test("a dialog's outer layer is no wider than its content on an iPad", async () => {
    Dimensions.set({
      window: { width: 1194, height: 834, scale: 2, fontScale: 1 },
    });

    await showDialog();

    expect(screen.getByTestId("modal-surface-outer-layer")).toHaveStyle({
      width: 380,
    });
  });
});
