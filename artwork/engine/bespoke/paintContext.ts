import { createRandom, type Random } from '@/artwork/engine/core/random';

/** The state of one SVG document while it is painted. */
export interface PaintContext {
  random: Random;
  /** Returns an element id that is unique within the document. */
  createId: () => string;
}

export function createPaintContext(seed: string): PaintContext {
  let idCount = 0;
  return { random: createRandom(seed), createId: () => `element-${idCount++}` };
}
