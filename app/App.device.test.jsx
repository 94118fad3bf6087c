import { fireEventAsync, screen } from "@testing-library/react-native";
import { readImageInfo, readTags } from "../test/helpers/inspectImage";
import { launchApp } from "../test/helpers/launchApp";
import { createGpsPhoto } from "../test/helpers/photoFixtures";
import {
  findControl,
  findText,
  pressControl,
  renderApp,
  reportLayout,
} from "../test/helpers/renderApp";

let services;

beforeEach(async () => {
  ({ services } = await launchApp());
  renderApp(services, [await createGpsPhoto({ width: 400, height: 300 })]);
  await pressControl("Open photo");
  await findControl("Rotate");
  await reportLayout(screen.getByTestId("crop-canvas"), {
    width: 390,
    height: 400,
  });
  await findControl("Crop area");
});

async function savePhoto() {
  await pressControl("Save");
  await pressControl("Save to Photos");
  await findText("Open Photos");
  return services.photoLibrary.savedPhotos[0].bytes;
}

test("a picked photo is cropped to a preset and saved", async () => {
  await pressControl("Instagram Portrait 4:5 1080×1350");

  expect(await readImageInfo(await savePhoto())).toMatchObject({
    width: 240,
    height: 300,
  });
});

test("a default save keeps the camera and drops the location", async () => {
  const { Model, latitude } = await readTags(await savePhoto());

  expect({ Model, latitude }).toEqual({
    Model: "Canon EOS R5",
    latitude: undefined,
  });
});

test("a screen reader can step a dial", async () => {
  await fireEventAsync(await findControl("Brightness"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(await findControl("Brightness")).toHaveAccessibilityValue({
    text: "+1",
  });
});
