import {
  MAX_SCREEN_HEIGHT,
  TAB_BAR_HEIGHT,
  fitMockupScreen,
} from "./mockupScreen";

describe("fitMockupScreen", () => {
  const layout = { contentBottom: 500 - TAB_BAR_HEIGHT };

  test("is no larger than a phone when there is more room", () => {
    expect(fitMockupScreen(layout, { width: 900, height: 1200 })).toEqual({
      scale: 1,
      height: MAX_SCREEN_HEIGHT,
    });
  });

  test("shortens the screen before it scales it down", () => {
    expect(fitMockupScreen(layout, { width: 900, height: 550 })).toEqual({
      scale: 1,
      height: 550,
    });
  });

  test("scales down to keep the picture on the screen", () => {
    expect(fitMockupScreen(layout, { width: 900, height: 250 })).toEqual({
      scale: 0.5,
      height: 500,
    });
  });

  test("scales down to the available width", () => {
    expect(fitMockupScreen(layout, { width: 195, height: 300 })).toEqual({
      scale: 0.5,
      height: 600,
    });
  });
});
