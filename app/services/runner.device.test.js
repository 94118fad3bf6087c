import { Skia } from "@shopify/react-native-skia";
import { delay, range } from "es-toolkit";
import { createWorkletRuntime, runOnRuntimeAsync } from "react-native-worklets";

import { JOBS } from "../imaging/runner/jobs";
import { ErrorCode } from "../utils/errors";
import { createRunner } from "./runner";

const mockReadFactoryMethod = jest.fn();

jest.mock("@shopify/react-native-skia", () => ({
  Skia: {
    Surface: {
      get Make() {
        return mockReadFactoryMethod();
      },
    },
  },
}));

// As in the library, a runtime runs its initializer before createWorkletRuntime returns.
jest.mock("react-native-worklets", () => ({
  createWorkletRuntime: jest.fn(({ name, initializer }) => {
    initializer();
    return { name };
  }),
  runOnRuntimeAsync: jest.fn(),
  runOnUISync: (worklet) => worklet(),
}));

beforeEach(() => jest.clearAllMocks());

it("runs a job as a worklet, with Skia and its input", async () => {
  runOnRuntimeAsync.mockResolvedValue("encoded");
  expect(await createRunner().run("encodeImage", { quality: 85 })).toBe(
    "encoded",
  );

  const [, worklet, skia, input] = runOnRuntimeAsync.mock.calls[0];
  expect([worklet, input]).toEqual([JOBS.encodeImage, { quality: 85 }]);
  expect(skia).toBe(Skia);
});

it("uses Skia's factories from the UI runtime and from each of its own before any job", () => {
  const { runtimeCount } = createRunner();
  expect(mockReadFactoryMethod).toHaveBeenCalledTimes(runtimeCount + 1);
});

it("gives each runtime one job at a time", async () => {
  runOnRuntimeAsync.mockReturnValue(new Promise(() => {}));
  const runner = createRunner();
  range(runner.runtimeCount + 2).forEach(() => runner.run("renderTile", {}));
  await delay(0);

  const runtimeNames = runOnRuntimeAsync.mock.calls.map(
    ([runtime]) => runtime.name,
  );
  expect(runtimeNames.sort()).toEqual([
    "imaging-0",
    "imaging-1",
    "imaging-2",
    "imaging-3",
  ]);
});

it("reports a failed job as a render failure", async () => {
  runOnRuntimeAsync.mockRejectedValue(new Error("std::bad_alloc"));
  await expect(createRunner().run("renderTile", {})).rejects.toMatchObject({
    code: ErrorCode.RenderFailed,
  });
});

it("keeps using its runtimes after a job has failed on each", async () => {
  const runner = createRunner();
  runOnRuntimeAsync.mockRejectedValue(new Error("std::bad_alloc"));
  await Promise.allSettled(
    range(runner.runtimeCount).map(() => runner.run("renderTile", {})),
  );

  runOnRuntimeAsync.mockResolvedValue("tile");
  expect(await runner.run("renderTile", {})).toBe("tile");
  expect(createWorkletRuntime).toHaveBeenCalledTimes(runner.runtimeCount);
});
