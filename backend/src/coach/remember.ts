/**
 * Keeps the last result for each `owner` until one of its other inputs changes. A journal's lists
 * keep their identity between turns, and a result goes when its owner does.
 */
export function createMemory<T>(): (owner: object, inputs: unknown[], compute: () => T) => T {
  const kept = new WeakMap<object, { inputs: unknown[]; value: T }>();
  return (owner, inputs, compute) => {
    const known = kept.get(owner);
    if (known?.inputs.every((input, at) => input === inputs[at])) return known.value;
    const value = compute();
    kept.set(owner, { inputs, value });
    return value;
  };
}
