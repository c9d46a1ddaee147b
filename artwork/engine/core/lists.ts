/** Returns the first item of every list, then the second item of every list, and so on. */
export function interleaveLists<Item>(lists: (readonly Item[])[]): Item[] {
  const maxLength = Math.max(0, ...lists.map((list) => list.length));
  return Array.from({ length: maxLength }).flatMap((_, index) =>
    lists.flatMap((list) => list.slice(index, index + 1)),
  );
}
