// Layouts that repeat subjects without overlap.
import { insetBox, mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Box } from '@/domain/design';
import { createRuledLabel } from './backgrounds';
import { getFootprint } from './footprint';
import { CARD, type Layout, type LayoutElement, type MotifElement, type Theme } from './layout';
import {
  formatArch,
  formatBand,
  formatNotchedRectangle,
  formatOval,
  formatRectangle,
} from './outlines';
import { fitMotif, getThemeSubject } from './placement';
import { createPatternTiers, scatterMotifs } from './scatter';

interface Label {
  formatOutline: (box: Box) => string;
  panel: Box;
  textBox: Box;
}

function createLabelLayout({ formatOutline, panel, textBox }: Label): Layout {
  return (context) => ({
    elements: [
      ...scatterMotifs(context, {
        area: CARD,
        tiers: createPatternTiers(context.theme, 270),
        excludedBoxes: [insetBox(textBox, -10)],
      }),
      ...createRuledLabel(formatOutline, panel),
    ],
    textAreas: [{ box: textBox, surface: 'label' }],
  });
}

/** An arched label on a tossed all-over pattern. */
export const arrangeArchLabel = createLabelLayout({
  formatOutline: formatArch,
  panel: { x: 175, y: 300, width: 650, height: 790 },
  textBox: { x: 230, y: 490, width: 540, height: 545 },
});

/** An oval label on a tossed all-over pattern. */
export const arrangeOvalLabel = createLabelLayout({
  formatOutline: formatOval,
  panel: { x: 145, y: 270, width: 710, height: 860 },
  textBox: { x: 245, y: 445, width: 510, height: 510 },
});

/** A label with notched corners on a tossed all-over pattern. */
export const arrangeNotchedLabel = createLabelLayout({
  formatOutline: formatNotchedRectangle,
  panel: { x: 170, y: 350, width: 660, height: 700 },
  textBox: { x: 220, y: 415, width: 560, height: 570 },
});

/** A tossed pattern above a scalloped text band. */
export const arrangeHalfPattern: Layout = (context) => ({
  elements: [
    ...scatterMotifs(context, {
      area: { ...CARD, height: 850 },
      tiers: createPatternTiers(context.theme, 310),
    }),
    { type: 'panel', path: formatBand(880), surface: 'band' },
  ],
  textAreas: [{ box: { x: 80, y: 925, width: 840, height: 420 }, surface: 'band' }],
});

/** A symmetric folk-art frame of subjects around the text. */
export const arrangeMirrorFrame: Layout = (context) => {
  const { theme } = context;
  const box = { x: 230, y: 420, width: 540, height: 540 };
  const anchors: MotifElement[] = [
    { type: 'motif', subject: getItem(theme.focalSubjects, 1), center: [500, 210], size: 290 },
    { type: 'motif', subject: getItem(theme.focalSubjects, 0), center: [500, 1180], size: 370 },
  ];
  const frame = scatterMotifs(context, {
    area: { x: 50, y: 60, width: 430, height: 1280 },
    tiers: createPatternTiers(theme, 260),
    excludedBoxes: [insetBox(box, -20)],
    obstacles: anchors,
    isMirrored: true,
    boundary: insetBox(CARD, 26),
  });
  return { elements: [...frame, ...anchors], textAreas: [{ box }] };
};

const ROW = { baselines: [250, 520, 1345], maxWidth: 310, height: 220, stripHeight: 24 };

/** Stands as many ground subjects as fit on `baseline`, with equal gaps between them. */
function placeRow(
  theme: Theme,
  { baseline, firstIndex }: { baseline: number; firstIndex: number },
): MotifElement[] {
  const cell = { x: 0, y: baseline - ROW.height, width: ROW.maxWidth, height: ROW.height };
  const getWidth = ({ subject, size }: MotifElement): number => getFootprint(subject).width * size;
  const sumWidths = (motifs: MotifElement[]): number =>
    motifs.reduce((sum, motif) => sum + getWidth(motif), 0);
  const candidates = mapRange(8, (index) =>
    fitMotif(getThemeSubject(theme, 'groundSubjects', firstIndex + index), cell, {
      isGrounded: true,
    }),
  );
  const row = candidates.filter(
    (_, index) => sumWidths(candidates.slice(0, index + 1)) < CARD.width - 20,
  );
  const gap = (CARD.width - sumWidths(row)) / (row.length + 1);
  return row.map((motif, index) => {
    const left = gap * (index + 1) + sumWidths(row.slice(0, index));
    return { ...motif, center: [left + getWidth(motif) / 2, motif.center[1]] };
  });
}

/** Three rows of subjects on strips, two above the text. Requires `groundSubjects`. */
export const arrangeRows: Layout = ({ theme }) => {
  const motifs: MotifElement[] = [];
  for (const [rowIndex, baseline] of ROW.baselines.entries()) {
    const row = placeRow(theme, { baseline, firstIndex: motifs.length });
    motifs.push(...row.map((motif) => ({ ...motif, isFlipped: rowIndex % 2 === 1 })));
  }
  const strips = ROW.baselines.map((baseline) =>
    formatRectangle({ ...insetBox(CARD, -10), y: baseline - 14, height: ROW.stripHeight }),
  );
  const panel: LayoutElement = { type: 'panel', path: strips.join(''), surface: 'band' };
  return {
    elements: [panel, ...motifs],
    textAreas: [{ box: { x: 90, y: 580, width: 820, height: 510 } }],
  };
};
