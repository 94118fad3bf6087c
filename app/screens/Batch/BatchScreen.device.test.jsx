import { act, fireEvent, screen } from "@testing-library/react-native";
import { launchApp } from "../../../test/helpers/launchApp";
import { createQuartersPhoto } from "../../../test/helpers/photoFixtures";
import {
  findControl,
  findText,
  pressControl,
  renderApp,
  reportLayout,
} from "../../../test/helpers/renderApp";

const UNREADABLE_BYTES = [1, 2, 3];

async function renderBatch(services, photos) {
  renderApp(services, photos);
  await pressControl("Batch");
  await findText(/Location is removed/);
}

test("an unreadable photo is marked before the run", async () => {
  await renderBatch((await launchApp()).services, [UNREADABLE_BYTES]);
  await reportLayout(screen.getByLabelText("Contact sheet"), {
    width: 390,
    height: 400,
  });
  expect(await findControl(/^Photo 1/)).toHaveAccessibleName(/Unreadable/);
});

test("the screen stays awake for the run and no longer", async () => {
  const events = [];
  function keepAwake() {
    events.push("keep awake");
    return () => events.push("release");
  }
  const { services } = await launchApp({ system: { keepAwake } });
  jest
    .spyOn(services.photoLibrary, "savePhoto")
    .mockImplementation(async () => events.push("save"));
  let grantAccess;
  jest.spyOn(services.photoLibrary, "requestWriteAccess").mockReturnValue(
    new Promise((resolve) => {
      grantAccess = () => resolve(true);
    }),
  );
  await renderBatch(services, [await createQuartersPhoto(), UNREADABLE_BYTES]);

  fireEvent.press(await findControl("Start batch"));
  await act(async () => grantAccess());
  await findText("Saved 1 · Failed 1 · Skipped 0");

  expect(events).toEqual(["keep awake", "save", "release"]);
});
