type UnknownFunction = (...parameters: unknown[]) => unknown;

/** The properties that the Babel plugin adds to a function with the 'worklet' directive. */
interface CompiledWorklet extends UnknownFunction {
  __closure: Record<string, unknown>;
  __initData: { code: string };
}

const hostValues = new WeakSet<object>();

/** Marks `value` as a stand-in for a JSI host object or function, which is shared by reference. */
export function markAsHostValue<Value extends object>(value: Value): Value {
  hostValues.add(value);
  return value;
}

function isCompiledWorklet(candidate: UnknownFunction): candidate is CompiledWorklet {
  return '__closure' in candidate && '__initData' in candidate;
}

function copyFunction(original: UnknownFunction): UnknownFunction {
  if (!isCompiledWorklet(original)) {
    throw new Error(`Function "${original.name}" has no 'worklet' directive.`);
  }
  // eslint-disable-next-line no-new-func -- worklets-core evaluates it in the global scope.
  const evaluated: UnknownFunction = new Function(`return (${original.__initData.code}\n);`)();
  return evaluated.bind({ __closure: copyValue(original.__closure) });
}

function copyValue(value: unknown): unknown {
  if (typeof value === 'function') {
    return hostValues.has(value) ? value : copyFunction(value as UnknownFunction);
  }
  if (typeof value !== 'object' || value === null || hostValues.has(value)) {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map(copyValue);
  }
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, copyValue(entry)]));
}

/**
 * Rebuilds `worklet` as worklets-core does for another runtime: from its source text, outside its
 * module, with a deep copy of its closure. Copied objects keep only their enumerable properties.
 * Throws for any captured function without the directive; the phone would throw only on a call.
 */
export function isolateWorklet<Worklet extends (...parameters: never[]) => unknown>(
  worklet: Worklet,
): Worklet {
  return copyValue(worklet) as Worklet;
}
