import { fireEvent } from "@testing-library/react-native";
import { launchApp, saveEdit } from "../../../test/helpers/launchApp";
import { createQuartersPhoto } from "../../../test/helpers/photoFixtures";
import {
  findControl,
  findText,
  pressControl,
  renderApp,
  reportLayout,
} from "../../../test/helpers/renderApp";

test("a screen reader removes a recent edit without a long press", async () => {
  const app = await launchApp();
  await saveEdit(app);
  renderApp(app.services);
  await reportLayout(await findText("Recent edits"), {
    width: 358,
    height: 44,
  });

  fireEvent(await findControl(/^Recent edit,/), "accessibilityAction", {
    nativeEvent: { actionName: "remove" },
  });
  await pressControl("Remove");

  expect(await findText("No recent edits yet")).toBeOnTheScreen();
});

test("a photo that was picked while the system destroyed the app opens from Home", async () => {
  const { services } = await launchApp();
  const file = services.files.addIncomingFile(await createQuartersPhoto());
  renderApp({ ...services, picker: { getPendingPhotos: async () => [file] } });

  await pressControl("Resume");

  expect(await findControl("Save")).toBeOnTheScreen();
});
