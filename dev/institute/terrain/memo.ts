/** Makes a value on first use, so that importing its module costs nothing. */
export function lazy<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}

export type Memo<Value> = (key: string | number, make: () => Value) => Value;

/** Keeps the values that were used last. */
export function createMemo<Value>(capacity: number): Memo<Value> {
  const values = new Map<string | number, Value>();
  return (key, make) => {
    const value = values.has(key) ? (values.get(key) as Value) : make();
    values.delete(key);
    values.set(key, value);
    if (values.size > capacity)
      values.delete(values.keys().next().value ?? key);
    return value;
  };
}
