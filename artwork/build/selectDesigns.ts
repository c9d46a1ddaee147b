/** Returns the designs whose id matches the regular expression `pattern`. Throws if none does. */
export function selectDesigns<Design extends { id: string }>(
  designs: Design[],
  pattern = '.',
): Design[] {
  const expression = new RegExp(pattern);
  const matches = designs.filter((design) => expression.test(design.id));
  if (matches.length === 0) throw new Error(`No design id matches the pattern "${pattern}"`);
  return matches;
}
