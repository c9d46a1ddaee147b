// Functions that walk the parts of a drawing.
import { transformPoints, type Point } from '@/artwork/engine/core/geometry';
import type { Drawing, Part } from './drawing';

function listParts(drawing: Drawing): [name: string, part: Part][] {
  return Object.entries(drawing).flatMap(([name, parts]) =>
    [parts || []].flat().map((part): [string, Part] => [name, part]),
  );
}

function removePartEffects(part: Part): Part {
  if ('parts' in part) return { ...part, parts: removeEffects(part.parts) };
  if ('line' in part) return part;
  const { markings, shadowWidth, highlightWidth, edgeBlur, ...outline } = part;
  return { ...outline, fill: '#000000' };
}

/** Keeps only what determines the bounds. Markings extend beyond the shape that clips them. */
export function removeEffects(drawing: Drawing): Drawing {
  return { outlines: listParts(drawing).map(([, part]) => removePartEffects(part)) };
}

/** Returns the origin of the first part named `partName`, in the coordinates of `drawing`. */
export function findPartOrigin(drawing: Drawing, partName: string): Point | undefined {
  for (const [name, part] of listParts(drawing)) {
    if (name === partName) return part.offset ?? [0, 0];
    const origin = 'parts' in part && findPartOrigin(part.parts, partName);
    if (origin) return transformPoints([origin], part)[0];
  }
  return undefined;
}
