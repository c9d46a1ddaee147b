import type { Composition } from './composition';

interface Entry {
  composition: Composition;
  themeIndex: number;
  /** The preferred position in the catalogue, from 0 to 1. */
  position: number;
}

function areDissimilar(first: Entry, second: Entry): boolean {
  return (
    first.themeIndex !== second.themeIndex &&
    first.composition.layout !== second.composition.layout &&
    first.composition.colorways[0]?.stock !== second.composition.colorways[0]?.stock
  );
}

/**
 * Spreads each theme's compositions evenly over one list. Where possible, neighbours differ in
 * theme, layout and stock.
 */
export function mixCompositions(compositionsByTheme: Composition[][]): Composition[] {
  const queue = compositionsByTheme
    .flatMap((compositions, themeIndex) =>
      compositions.map((composition, index): Entry => ({
        composition,
        themeIndex,
        position: (index + themeIndex / compositionsByTheme.length) / compositions.length,
      })),
    )
    .sort((first, second) => first.position - second.position);
  const mixed: Entry[] = [];
  while (queue.length > 0) {
    const previous = mixed.at(-1);
    const index = queue.findIndex((entry) => !previous || areDissimilar(previous, entry));
    mixed.push(...queue.splice(Math.max(0, index), 1));
  }
  return mixed.map((entry) => entry.composition);
}
