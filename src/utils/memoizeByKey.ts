/** Caches the result of `createValue` by the identity of its first argument, for as long as that lives. */
export function memoizeByKey<Key extends object, Rest extends unknown[], Value>(
  createValue: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key, ...rest) => {
    const value = valuesByKey.get(key) ?? createValue(key, ...rest);
    valuesByKey.set(key, value);
    return value;
  };
}
