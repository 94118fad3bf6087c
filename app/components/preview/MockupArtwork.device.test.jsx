import { render } from "@testing-library/react-native";
import { MOCKUPS_BY_TAB } from "../../utils/mockups/mockupCatalog";
import { computeMockupLayout } from "../../utils/mockups/mockupLayout";
import { fitMockupScreen } from "../../utils/mockups/mockupScreen";
import MockupArtwork from "./MockupArtwork";

afterEach(() => jest.restoreAllMocks());

// On a phone, react-native-svg parses transforms, colors and references itself, and only logs a failure.
test.each(Object.values(MOCKUPS_BY_TAB).flat())(
  "the native SVG parser accepts the artwork of $id",
  (mockup) => {
    const warnSpy = jest.spyOn(console, "warn");
    const errorSpy = jest.spyOn(console, "error");
    const layout = computeMockupLayout(mockup, 4 / 5);
    const screen = fitMockupScreen(layout, { width: 358, height: 600 });

    render(<MockupArtwork mockup={mockup} layout={layout} screen={screen} />);

    expect([...warnSpy.mock.calls, ...errorSpy.mock.calls]).toEqual([]);
  },
);
