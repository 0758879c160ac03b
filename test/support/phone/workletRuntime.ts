// The native half of react-native-worklets-core, after its cpp/WKTJsiWorklet.h and cpp/wrappers/.
import { types } from 'node:util';
import vm from 'node:vm';

/** A separate global scope: worklets see no module and none of React Native's globals. */
const workletContext = vm.createContext();
const hostValues = new WeakSet<object>();
const pendingJsCalls: (() => void)[] = [];

/** Marks a JSI host object or function, which crosses between runtimes by reference. */
export function markAsHostValue<Value extends object>(value: Value): Value {
  hostValues.add(value);
  return value;
}

function shareFunction(original) {
  if (!original.__initData) {
    return () => {
      throw new Error(`Regular javascript function '${original.name}' cannot be shared.`);
    };
  }
  // Hermes evaluates worklet source without block scoping.
  const source = original.__initData.code.replace(/\b(const|let)\b/g, 'var');
  const worklet = vm.runInContext(`(${source}\n)`, workletContext);
  const closure = shareValue(original.__closure);
  return (...args) => worklet.apply({ __closure: closure }, args);
}

/** Copies `value` for another runtime. A worklet is rebuilt from the source that Babel emitted. */
export function shareValue(value) {
  if (Object(value) !== value || hostValues.has(value)) return value;
  if (typeof value === 'function') return shareFunction(value);
  if (Array.isArray(value)) return Array.from(value, shareValue);
  if (types.isAnyArrayBuffer(value)) {
    throw new Error('Array buffers are not supported as shared values.');
  }
  // Only enumerable properties survive, so a typed array or a class instance becomes plain data.
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, shareValue(item)]));
}

/** Runs the calls that worklets have posted to the JavaScript thread. */
export function flushJsCalls(): void {
  pendingJsCalls.splice(0).forEach((call) => call());
}

export const workletsApi = {
  createSharedValue(initialValue) {
    let currentValue = shareValue(initialValue);
    return markAsHostValue({
      get value() {
        return currentValue;
      },
      set value(nextValue) {
        currentValue = shareValue(nextValue);
      },
    });
  },
  createRunOnJS: (callback) =>
    markAsHostValue((...args) => {
      const sharedArgs = shareValue(args);
      pendingJsCalls.push(() => callback(...sharedArgs));
    }),
};
