import { renderHook } from "@testing-library/react-native";
import useDoubleTapGuard, { DOUBLE_TAP_TIMEOUT_MS } from "./useDoubleTapGuard";

jest.useFakeTimers();

test.each([
  ["ignored before", DOUBLE_TAP_TIMEOUT_MS - 1, 0],
  ["handled after", DOUBLE_TAP_TIMEOUT_MS, 1],
])(
  "a press is %s the double-tap timeout",
  (_, elapsedMs, expectedCallCount) => {
    const onPress = jest.fn();
    const { result } = renderHook(() => useDoubleTapGuard(onPress));

    jest.advanceTimersByTime(elapsedMs);
    result.current();

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  },
);
