type WithIds<Entries> = { [Key in keyof Entries]: Entries[Key] & { id: string } };

/** Copies each key of `entries` into the `id` of its value. */
export function assignIds<Entries extends Record<string, object>>(
  entries: Entries,
): WithIds<Entries> {
  const pairs = Object.entries(entries).map(([id, value]) => [id, { ...value, id }]);
  return Object.fromEntries(pairs) as WithIds<Entries>;
}
