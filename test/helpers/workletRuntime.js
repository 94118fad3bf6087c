// A model of a worklet runtime. Functions reach it as on a phone: as source text and a copied closure.
import { createRequire } from "node:module";
import path from "node:path";
import { types } from "node:util";
import vm from "node:vm";

import { parseSync, transformFileSync, traverse } from "@babel/core";
import { memoize } from "es-toolkit";

import { isHostObject } from "./nativeLikeSkia";

const PROJECT_ROOT = path.resolve(__dirname, "../..");

// The ECMAScript globals of Hermes. React Native's polyfills, such as timers and TextDecoder, are not installed.
const HERMES_GLOBALS = `
  Array ArrayBuffer BigInt Boolean DataView Date Error Float32Array Float64Array Function Infinity
  Int16Array Int32Array Int8Array JSON Map Math NaN Number Object Promise Proxy RangeError Reflect
  RegExp Set String Symbol TypeError Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap
  WeakSet globalThis isFinite isNaN parseFloat parseInt undefined`
  .trim()
  .split(/\s+/);

const evaluatePhoneModule = memoize((filename) => {
  const { code } = transformFileSync(filename, {
    cwd: PROJECT_ROOT,
    envName: "production",
    caller: {
      name: "metro",
      bundler: "metro",
      platform: "ios",
      engine: "hermes",
      isDev: false,
    },
  });
  const requireModule = (specifier) =>
    specifier.startsWith(".")
      ? evaluatePhoneModule(createRequire(filename).resolve(specifier))
      : require(specifier);
  const moduleExports = {};
  new Function("exports", "require", code)(moduleExports, requireModule);
  return moduleExports;
});

/** The exports of `modulePath`, relative to the project root, compiled as for a phone's release build. */
export function loadPhoneModule(modulePath) {
  return evaluatePhoneModule(path.join(PROJECT_ROOT, modulePath));
}

// Checked on the source, so that branches that no test runs are covered too.
function assertOnlyHermesGlobals(source, valuePath) {
  traverse(parseSync(source, { configFile: false }), {
    Program({ scope }) {
      const name = Object.keys(scope.globals).find(
        (key) => !HERMES_GLOBALS.includes(key),
      );
      if (name)
        throw new Error(`Unavailable global: name=${name}, path=${valuePath}`);
    },
  });
}

/** Returns `copyValue(value, valuePath)`, which rebuilds a value from the constructors of `realm`. */
function createCopier(realm, evaluateSource) {
  const copiedWorklets = new Map();

  function copyWorklet(worklet, valuePath) {
    if (!worklet.__initData)
      throw new Error(`Function is not a worklet: path=${valuePath}`);
    for (const [name, value] of Object.entries(worklet.__closure)) {
      if (value === undefined)
        throw new Error(
          `Captured before its definition: path=${valuePath}.${name}`,
        );
    }
    const source = `(${worklet.__initData.code})`;
    assertOnlyHermesGlobals(source, valuePath);
    const receiver = { __closure: copyValue(worklet.__closure, valuePath) };
    receiver._recur = evaluateSource(source).bind(receiver);
    copiedWorklets.set(worklet, receiver._recur);
    return receiver._recur;
  }

  function copyValue(value, valuePath) {
    if (typeof value === "function")
      return copiedWorklets.get(value) ?? copyWorklet(value, valuePath);
    if (value === null || typeof value !== "object" || isHostObject(value))
      return value;
    if (Array.isArray(value)) {
      return realm.Array.from(value, (item, index) =>
        copyValue(item, `${valuePath}[${index}]`),
      );
    }
    if (types.isTypedArray(value))
      return new realm[value[Symbol.toStringTag]](value);
    if (types.isRegExp(value))
      return new realm.RegExp(value.source, value.flags);
    if (value.constructor.name !== "Object") {
      throw new Error(
        `Cannot copy a class instance: class=${value.constructor.name}, path=${valuePath}`,
      );
    }
    return realm.Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        key,
        copyValue(item, `${valuePath}.${key}`),
      ]),
    );
  }
  return copyValue;
}

/** `load(worklet)` rebuilds it and all that it captures, or throws. `run(worklet, ...args)` also calls it. */
export function createWorkletRuntimeModel() {
  const context = vm.createContext();
  const evaluateSource = (source) => vm.runInContext(source, context);
  const realm = evaluateSource("globalThis");
  for (const name of Object.getOwnPropertyNames(realm)) {
    if (!HERMES_GLOBALS.includes(name)) delete realm[name];
  }
  const copyIn = createCopier(realm, evaluateSource);
  const copyOut = createCopier(globalThis);
  const load = (worklet) => copyIn(worklet, worklet.name);
  return {
    load,
    run: (worklet, ...args) =>
      copyOut(load(worklet)(...copyIn(args, "arguments")), "result"),
  };
}
