/** Returns a function that calls `create` on its first call and returns that result from then on. */
export function memoize<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
