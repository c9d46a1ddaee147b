// Layouts that frame the theme's primary subject.
import { insetBox } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createGingham, createRays } from './backgrounds';
import { CARD, type Layout, type MotifElement } from './layout';
import { formatArch, formatNotchedRectangle } from './outlines';
import { fitMotif, mirrorMotif } from './placement';
import { scatterFillers } from './scatter';

/** The primary subject in a thin frame, above the text; sparse without `backdrop`. */
export const arrangeMedallion: Layout = ({ theme }) => {
  const medallion = { x: 105, y: 75, width: 790, height: 790 };
  const corners = [130, 810].map((y): MotifElement => ({
    type: 'motif',
    subject: getItem(theme.fillers, 0),
    center: [130, y],
    size: 80,
  }));
  return {
    elements: [
      { type: 'rule', path: formatNotchedRectangle(insetBox(CARD, 40)), surface: 'base' },
      ...(theme.backdrop ? [fitMotif(theme.backdrop, medallion)] : []),
      ...corners,
      ...corners.map(mirrorMotif),
      fitMotif(theme.primarySubject, insetBox(medallion, 80)),
    ],
    textAreas: [{ box: { x: 100, y: 885, width: 800, height: 430 } }],
  };
};

/** The primary subject in an arched window, between the heading and the details. */
export const arrangeArchPoster: Layout = (context) => {
  const arch = { x: 130, y: 385, width: 740, height: 750 };
  const primary = fitMotif(context.theme.primarySubject, {
    x: 190,
    y: 460,
    width: 620,
    height: 650,
  });
  const fillers = scatterFillers(context, {
    area: { x: 185, y: 640, width: 630, height: 440 },
    obstacles: [primary],
  });
  return {
    elements: [
      { type: 'panel', path: formatArch(arch), surface: 'inset' },
      { type: 'rule', path: formatArch(insetBox(arch, -18)), surface: 'base' },
      ...fillers,
      primary,
    ],
    textAreas: [
      { box: { x: 80, y: 65, width: 840, height: 275 }, content: 'heading' },
      { box: { x: 80, y: 1175, width: 840, height: 185 }, content: 'details' },
    ],
  };
};

/** The primary subject on a sunburst above a slanted band. Uses `groundSubjects` if present. */
export const arrangeRays: Layout = (context) => {
  const { primarySubject, groundSubjects = [] } = context.theme;
  const motifs = [
    fitMotif(primarySubject, { x: 130, y: 110, width: 740, height: 810 }, { isGrounded: true }),
    ...groundSubjects
      .slice(0, 2)
      .map((subject, index) =>
        fitMotif(
          subject,
          { x: 30 + index * 670, y: 670 - index * 30, width: 270, height: 270 },
          { isGrounded: true },
        ),
      ),
  ];
  const fillers = scatterFillers(context, {
    area: { x: 60, y: 60, width: 880, height: 740 },
    obstacles: motifs,
  });
  return {
    elements: [
      createRays([500, 520]),
      { type: 'panel', path: 'M-10 900L1010 850V1410H-10Z', surface: 'band' },
      ...fillers,
      ...motifs,
    ],
    textAreas: [{ box: { x: 80, y: 955, width: 840, height: 400 }, surface: 'band' }],
  };
};

/** The primary subject and the text in a tall arch on gingham. */
export const arrangeGingham: Layout = (context) => {
  const panel = insetBox(CARD, 100);
  return {
    elements: [
      ...createGingham(),
      { type: 'panel', path: formatArch(panel), surface: 'label' },
      { type: 'rule', path: formatArch(insetBox(panel, 18)), surface: 'label' },
      fitMotif(
        context.theme.primarySubject,
        { x: 190, y: 170, width: 620, height: 630 },
        { isGrounded: true },
      ),
    ],
    textAreas: [{ box: { x: 155, y: 815, width: 690, height: 435 }, surface: 'label' }],
  };
};
