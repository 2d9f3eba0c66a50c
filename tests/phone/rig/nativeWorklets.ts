// The C++ half of react-native-worklets, after its sources in Common/cpp/worklets. The JavaScript half is the real
// one, so what may cross between runtimes, and how, is decided by the library and not by this file.
import { createHash } from 'node:crypto';
import worklets from 'react-native-worklets/package.json';
import type { Runtime, Runtimes } from '../../fakes/Runtimes';

type Global = Record<string, any>;
/** A value on its way: it can be made afresh in any runtime. */
type Serializable = { __serializableRef: true; make(global: Global): unknown };

const WORKER_RUNTIME_KIND = 3;
/** Where a Hermes bytecode file names the source that it was compiled from. */
const SOURCE_HASH_RANGE = [12, 32];

const serializable = (make: Serializable['make']): Serializable => ({ __serializableRef: true, make });
const asItIs = (value?: unknown) => serializable(() => value);
const isHostFunction = (fun: Function) => /^function \w+\(\) \{ \[native code\] \}$/.test(String(fun));

/** A function of the main runtime's is only a handle elsewhere. */
const handles = new WeakMap<Function, Serializable>();
const make = (value: Serializable | Function, global: Global) =>
  (typeof value === 'function' ? handles.get(value)! : value).make(global);

function remoteFunction(fun: Function): Serializable {
  const remote = serializable((global) => {
    if (global === globalThis) return fun;
    const handle = global.__remoteFunctionUnpacker(fun.name);
    handles.set(handle, remote);
    return handle;
  });
  return remote;
}

const object = (fields: Record<string, Serializable>) =>
  serializable((global) =>
    global.Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, make(field, global)])),
  );
const array = (items: Serializable[]) =>
  serializable((global) => global.Array.from(items, (item) => make(item, global)));

/** The library keeps what a worklet became in each runtime, closure and all, for as long as the sender keeps it. */
function worklet(fields: Record<string, Serializable>): Serializable {
  const retained = new Map<Global, unknown>();
  return serializable((global) => {
    if (!retained.has(global)) retained.set(global, global.__valueUnpacker(object(fields).make(global)));
    return retained.get(global);
  });
}

function arrayBuffer(buffer: ArrayBuffer): Serializable {
  const copy = new Uint8Array(buffer).slice();
  return serializable((global) => new global.Uint8Array(copy).buffer);
}

function view(typeName: string, buffer: ArrayBuffer, byteOffset: number, length: number): Serializable {
  const bytes = arrayBuffer(buffer);
  return serializable((global) => new global[typeName](bytes.make(global), byteOffset, length));
}

const serializers = {
  createSerializableUndefined: () => asItIs(),
  createSerializableNull: () => asItIs(null),
  createSerializableBoolean: asItIs,
  createSerializableNumber: asItIs,
  createSerializableString: asItIs,
  createSerializableHostObject: asItIs,
  createSerializableObject: object,
  createSerializableArray: array,
  createSerializableWorklet: worklet,
  createSerializableArrayBuffer: arrayBuffer,
  createSerializableArrayBufferView: view,
  createSerializableError: (_name: string, message: string) =>
    serializable((global) => new global.Error(message)),
  createSerializableNonWorkletFunction: (fun: Function) =>
    isHostFunction(fun) ? asItIs(fun) : remoteFunction(fun),
  createSerializableLEGACY(fields, original) {
    if (fields === null) return asItIs(null);
    return typeof original === 'function' && fields.__workletHash ? worklet(fields) : object(fields);
  },
};

/** V8 cannot run Hermes's bytecode, so this runs the source, provided that the bytecode was compiled from it. */
function evalBytecodeOn(runtime: Runtime, source: string) {
  return (bytecode: ArrayBuffer) => {
    const compiledFrom = Buffer.from(bytecode).subarray(...SOURCE_HASH_RANGE);
    if (!compiledFrom.equals(createHash('sha1').update(source).digest())) throw new Error('Wrong bytecode.');
    runtime.global.ranBytecode = true;
    return runtime.evaluate(source);
  };
}

/** What `WorkletsModule.installTurboModule` puts in `__workletsModuleProxy`. */
export function createWorkletsProxy(runtimes: Runtimes, workerSource: string, isDev: boolean) {
  const byHandle = new WeakMap<object, Runtime>();
  let unpackers: string[] = [];

  function furnish(runtime: Runtime): void {
    const { global } = runtime;
    for (const [name, create] of Object.entries(serializers)) global[`_${name}`] = create;
    Object.assign(global, {
      global,
      performance,
      HermesInternal: { enqueueJob: queueMicrotask },
      __DEV__: isDev,
      __RUNTIME_KIND: WORKER_RUNTIME_KIND,
      __RUNTIME_NAME: runtime.name,
      __workletsModuleProxy: proxy,
      evalBytecode: evalBytecodeOn(runtime, workerSource),
      _scheduleTimeoutCallback: (waitMs: number, id: number) =>
        runtimes.setTimer(runtime, waitMs, () => global.__runTimeoutCallback(id)),
    });
    for (const code of unpackers) runtime.evaluate(code)();
  }

  const proxy = {
    ...serializers,
    loadUnpackersWithCode(...codeAndMaps: string[]) {
      // Each comes with its place and its source map.
      unpackers = codeAndMaps.filter((_, index) => index % 3 === 0);
      Object.assign(globalThis, { _WORKLETS_VERSION_CPP: worklets.version });
    },
    /** Sets up the runtime for animations, which sound does not use. */
    runOnUISync() {},
    setDynamicFeatureFlag() {},
    getStaticFeatureFlag: () => false,
    createWorkletRuntime(name: string, initializer: Serializable) {
      const runtime = runtimes.create(name);
      furnish(runtime);
      (initializer.make(runtime.global) as Function)();
      const hostObject = new Proxy({}, { has: () => true });
      byHandle.set(hostObject, runtime);
      return hostObject;
    },
    scheduleOnRuntime(hostObject: object, job: Serializable) {
      const runtime = byHandle.get(hostObject)!;
      runtimes.schedule(runtime, () => (job.make(runtime.global) as Function)());
    },
    scheduleOnRN(handle: Function, args?: Serializable) {
      const fun = make(handle, globalThis) as Function;
      runtimes.schedule('main', () => fun(...((args?.make(globalThis) as unknown[]) ?? [])));
    },
  };
  return proxy;
}
