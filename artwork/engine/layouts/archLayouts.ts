// Layouts whose motifs form an arch around the text.
import {
  getAngleAt,
  getPointAt,
  mapRange,
  offsetPolar,
  samplePath,
  type Point,
} from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Layout, LayoutContext, MotifElement } from './layout';
import { clearTextBox, mirrorMotif, placeSprig, placeTilted } from './placement';

interface Strand {
  list: 'focalSubjects' | 'fillers';
  count: number;
  size: number;
  /** The distance from `ARCH_LINE` towards the text. */
  inset: number;
  /** The distance by which motifs alternate to either side of the strand. */
  spread: number;
}

const ARCH_LINE = samplePath('M70 1380 L70 560 Q70 130 500 130 Q930 130 930 560 L930 1380');
const TEXT_BOX = { x: 235, y: 430, width: 530, height: 690 };

const BALLOON_STRANDS: Strand[] = [
  { list: 'focalSubjects', count: 22, size: 250, inset: -70, spread: 15 },
  { list: 'focalSubjects', count: 24, size: 195, inset: 45, spread: 18 },
  { list: 'fillers', count: 14, size: 72, inset: -10, spread: 25 },
];

const FLORAL_STRANDS: Strand[] = [
  { list: 'fillers', count: 22, size: 78, inset: 10, spread: 60 },
  { list: 'focalSubjects', count: 13, size: 195, inset: 10, spread: 14 },
];

function getArchPoint(fraction: number, inset: number): Point {
  return offsetPolar(getPointAt(ARCH_LINE, fraction), getAngleAt(ARCH_LINE, fraction) + 90, inset);
}

function placeStrands(context: LayoutContext, strands: Strand[]): MotifElement[] {
  return strands.flatMap(({ list, count, size, inset, spread }, strandIndex) =>
    mapRange(count, (index, fraction) =>
      placeTilted(context, {
        subject: getItem(context.theme[list], index + strandIndex * 2),
        center: getArchPoint(fraction, inset + (index % 2 ? spread : -spread)),
        size: size * context.random.getNumber(0.85, 1.1),
      }),
    ),
  );
}

/** A dense arch of overlapping focal subjects around the text; suits round subjects. */
export const arrangeBalloonArch: Layout = (context) => ({
  elements: clearTextBox(placeStrands(context, BALLOON_STRANDS), TEXT_BOX),
  textAreas: [{ box: TEXT_BOX }],
});

/** An arch of foliage and focal subjects around the text. Requires `sprigs`. */
export const arrangeFloralArch: Layout = (context) => {
  const leftSprigs = mapRange(32, (index, fraction) =>
    placeSprig(context, {
      index,
      base: getArchPoint(fraction / 2, 0),
      angle: getAngleAt(ARCH_LINE, fraction / 2) + getItem([20, -48, 6, -20], index),
      size: 270,
    }),
  );
  const motifs = [
    ...leftSprigs,
    ...leftSprigs.map(mirrorMotif),
    ...placeStrands(context, FLORAL_STRANDS),
  ];
  return { elements: clearTextBox(motifs, TEXT_BOX), textAreas: [{ box: TEXT_BOX }] };
};
