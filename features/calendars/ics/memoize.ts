const MAX_ENTRY_COUNT = 1000;

/** Remembers recent results of the pure function `compute`. Callers must not modify them. */
export function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      if (valuesByKey.size >= MAX_ENTRY_COUNT) valuesByKey.clear();
      value = compute(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
