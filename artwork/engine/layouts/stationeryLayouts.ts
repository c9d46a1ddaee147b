// Layouts that imitate a piece of stationery.
import { insetBox, mapRange, offsetPolar } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Box } from '@/domain/design';
import { createFills, createRuledLabel, createStripes } from './backgrounds';
import { listCompanions, placeSubjects, placeTrio, surroundMotifs } from './groups';
import { CARD, type Layout } from './layout';
import {
  formatCircle,
  formatNotchedRectangle,
  formatRectangle,
  formatScallopedRectangle,
  formatStamp,
} from './outlines';
import { clearTextBox, fitMotif, placeSprig } from './placement';

/** A scalloped label on stripes, with groups of subjects over two opposite corners. */
export const arrangeScallopFrame: Layout = (context) => {
  const { primarySubject, focalSubjects } = context.theme;
  const label = { x: 125, y: 190, width: 750, height: 1020 };
  const box = { x: 175, y: 455, width: 650, height: 470 };
  const motifs = [
    ...placeSubjects(context, focalSubjects, [
      [175, 215, 340],
      [440, 165, 240],
      [850, 200, 220],
      [160, 1200, 240],
      [420, 1245, 230],
    ]),
    fitMotif(primarySubject, { x: 545, y: 945, width: 430, height: 425 }),
  ];
  return {
    elements: [
      createStripes(),
      { type: 'panel', path: formatScallopedRectangle(insetBox(label, -20)), surface: 'band' },
      ...createRuledLabel(formatRectangle, label),
      ...clearTextBox(motifs, box),
    ],
    textAreas: [{ box, surface: 'label' }],
  };
};

/** An admission ticket: three subjects above the perforation, the text below it. */
export const arrangeTicket: Layout = (context) => {
  const notch = 'a44 44 0 0 0';
  const ticket = `M134 80H866${notch} 44 44V716${notch} 0 88V1276${notch} -44 44H134${notch} -44 -44V804${notch} 0 -88V124${notch} 44 -44Z`;
  const picture = { x: 135, y: 125, width: 730, height: 595 };
  const perforation = mapRange(23, (_, fraction) => formatCircle([165 + fraction * 670, 760], 5));
  return {
    elements: [
      { type: 'panel', path: formatRectangle(insetBox(CARD, -10)), surface: 'band' },
      { type: 'panel', path: ticket, surface: 'base' },
      { type: 'fill', path: formatNotchedRectangle(picture), role: 'accent', isPale: true },
      { type: 'ink', path: perforation.join(''), surface: 'base' },
      {
        type: 'rule',
        path: [picture, { ...picture, y: 800, height: 475 }].map(formatNotchedRectangle).join(''),
        surface: 'base',
      },
      ...surroundMotifs(context, placeTrio(context.theme, insetBox(picture, 32)), {
        area: insetBox(picture, 30),
      }),
    ],
    textAreas: [{ box: { x: 175, y: 830, width: 650, height: 415 } }],
  };
};

const SMALL_STAMPS: Box[] = [
  { x: 665, y: 95, width: 250, height: 255 },
  { x: 650, y: 365, width: 250, height: 255 },
  { x: 668, y: 635, width: 250, height: 255 },
];

/** Four perforated postage stamps and a postmark inside an airmail border, above the text. */
export const arrangePostageStamps: Layout = (context) => {
  const { theme } = context;
  const largeStamp = { x: 85, y: 110, width: 550, height: 750 };
  const stamps = [...SMALL_STAMPS.slice(0, 2), largeStamp, ...SMALL_STAMPS.slice(2)];
  const stripes = mapRange(20, (index) => `M0 ${index * 124}l1000 -1000v70L0 ${index * 124 + 70}Z`);
  const waves = mapRange(3, (index) => `M232 ${138 + index * 24}q30 -20 60 0t60 0t60 0t60 0`);
  const primary = fitMotif(theme.primarySubject, { x: 130, y: 225, width: 460, height: 570 });
  return {
    elements: [
      ...createFills(stripes, { roles: ['primary', 'contrast'] }),
      { type: 'panel', path: formatRectangle(insetBox(CARD, 32)), surface: 'base' },
      { type: 'panel', path: stamps.map(formatStamp).join(''), surface: 'label' },
      ...createFills(
        stamps.map((stamp) => formatRectangle(insetBox(stamp, 26))),
        { isPale: true },
      ),
      ...surroundMotifs(context, [primary], { area: insetBox(largeStamp, 44) }),
      ...SMALL_STAMPS.map((stamp, index) =>
        fitMotif(getItem(listCompanions(theme), index), insetBox(stamp, 38)),
      ),
      {
        type: 'rule',
        path: [formatCircle([150, 160], 78), formatCircle([150, 160], 64), ...waves].join(''),
        surface: 'label',
      },
    ],
    textAreas: [{ box: { x: 100, y: 925, width: 800, height: 400 } }],
  };
};

/** Subjects burst from an open envelope that carries the text. Uses `sprigs` if present. */
export const arrangeEnvelope: Layout = (context) => {
  const { theme } = context;
  const sprigs = theme.sprigs
    ? mapRange(9, (index, fraction) => {
        const angle = (fraction - 0.5) * 96;
        return placeSprig(context, {
          index,
          base: offsetPolar([500, 720], angle, 270),
          angle: angle * 0.8,
          size: 380,
        });
      })
    : [];
  const focalMotifs = placeSubjects(context, theme.focalSubjects, [
    [190, 400, 230],
    [815, 390, 230],
    [235, 660, 290],
    [765, 660, 290],
    [395, 790, 250],
    [605, 790, 250],
  ]);
  const primary = fitMotif(theme.primarySubject, { x: 265, y: 170, width: 470, height: 570 });
  return {
    elements: [
      { type: 'panel', path: 'M80 730L500 370L920 730V1000H80Z', surface: 'band' },
      { type: 'fill', path: 'M118 736L500 408L882 736V1000H118Z', role: 'secondary', isPale: true },
      ...surroundMotifs(context, [...sprigs, primary, ...focalMotifs], {
        area: { x: 30, y: 35, width: 940, height: 620 },
      }),
      { type: 'panel', path: 'M80 730L500 900L920 730V1340H80Z', surface: 'band' },
      { type: 'rule', path: 'M102 763L500 924L898 763V1318H102Z', surface: 'band' },
    ],
    textAreas: [{ box: { x: 130, y: 945, width: 740, height: 352 }, surface: 'band' }],
  };
};
