import * as libraryTypes from "@shopify/react-native-skia/lib/commonjs/skia/types";

import * as skiaEnums from "./skiaEnums";

test("every enum has the library's values", () => {
  expect({ ...libraryTypes }).toMatchObject({ ...skiaEnums });
});
