// Groups of motifs that require none of a theme's optional lists.
import { insetBox, mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Subject } from '@/artwork/engine/techniques/subject';
import type { Box } from '@/domain/design';
import { scatterDots } from './backgrounds';
import type { LayoutContext, LayoutElement, MotifElement, Theme } from './layout';
import type { Mask } from './mask';
import { fitMotif } from './placement';
import { scatterFillers } from './scatter';

/** Returns the ground subjects and then the focal subjects, without the primary subject if possible. */
export function listCompanions({
  primarySubject,
  groundSubjects = [],
  focalSubjects,
}: Theme): Subject[] {
  const companions = [...new Set([...groundSubjects, ...focalSubjects])].filter(
    (subject) => subject !== primarySubject,
  );
  return companions.length > 0 ? companions : focalSubjects;
}

/** Stands `count` companions on the bottom edge of `box`, in cells of equal width. */
export function placeStandingRow(
  theme: Theme,
  { box, count, firstIndex = 0 }: { box: Box; count: number; firstIndex?: number },
): MotifElement[] {
  const pitch = box.width / count;
  return mapRange(count, (index) =>
    fitMotif(
      getItem(listCompanions(theme), firstIndex + index),
      { ...box, x: box.x + (index + 0.04) * pitch, width: pitch * 0.92 },
      { isGrounded: true },
    ),
  );
}

/** Stands one companion at each end of the bottom edge of `box`. */
export function placeCompanionPair(theme: Theme, box: Box): MotifElement[] {
  const width = box.width * 0.27;
  const height = Math.min(box.height, width * 1.2);
  return [box.x, box.x + box.width - width].flatMap((x, firstIndex) =>
    placeStandingRow(theme, {
      box: { x, y: box.y + box.height - height, width, height },
      count: 1,
      firstIndex,
    }),
  );
}

/** Stands the primary subject between two companions on the bottom edge of `box`. */
export function placeTrio(theme: Theme, box: Box): MotifElement[] {
  const primaryBox = { ...box, x: box.x + box.width * 0.23, width: box.width * 0.54 };
  return [
    fitMotif(theme.primarySubject, primaryBox, { isGrounded: true }),
    ...placeCompanionPair(theme, box),
  ];
}

/** Cycles through `subjects` at `positions`, each slightly tilted. */
export function placeSubjects(
  { random }: LayoutContext,
  subjects: Subject[],
  positions: (readonly [x: number, y: number, size: number])[],
): MotifElement[] {
  return positions.map(([x, y, size], index) => {
    const subject = getItem(subjects, index);
    return {
      type: 'motif',
      subject,
      center: [x, y],
      size,
      rotation: random.getJitter(Math.min(18, subject.maxTilt)),
    };
  });
}

/** Returns `motifs` in front of fillers and dots that occupy the rest of `area`. */
export function surroundMotifs(
  context: LayoutContext,
  motifs: MotifElement[],
  { area, textBox, mask }: { area: Box; textBox?: Box; mask?: Mask },
): LayoutElement[] {
  const fillers = scatterFillers(context, {
    area,
    boundary: area,
    mask,
    obstacles: motifs,
    excludedBoxes: textBox ? [insetBox(textBox, -16)] : [],
  });
  const obstacles = [...fillers, ...motifs];
  return [...scatterDots(context, { area, obstacles, textBox, mask }), ...obstacles];
}
