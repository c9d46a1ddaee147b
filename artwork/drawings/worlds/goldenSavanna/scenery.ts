import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';

const { butter, cocoa, cream, forest, glass, ink, orange, silver, slate, yellow } = COLORS;

export const SAVANNA_ENVELOPES = {
  clay: { envelope: '#8f4226', liner: '#fcefd4', accent: '#dd9a36', tint: '#fbf0df' },
  sage: { envelope: '#3f6148', liner: '#f9f1dc', accent: '#c9963c', tint: '#edf2e6' },
  dusk: { envelope: '#46346e', liner: '#fde9d6', accent: '#e98a5c', tint: '#f1ebf6' },
};

/** A flat-topped tree 400 units wide and 330 tall. The origin is the base of its trunk. */
export function createAcacia({
  color,
  trunkColor,
}: {
  color: string;
  trunkColor: string;
}): Drawing {
  return {
    trunk: {
      shape: [
        '0,0,30 8,-110,20 -30,-190,14 -100,-250,8',
        '8,-110,18 50,-190,13 120,-236,7',
        '-20,-176,11 10,-230,9 10,-290,7',
      ].map((tube) => ({ tube })),
      fill: trunkColor,
    },
    lowerCrown: {
      shape: [
        { center: [-100, -258], radius: [104, 28], lobeCount: 12, lobeDepth: 0.16 },
        { center: [110, -246], radius: [98, 26], lobeCount: 12, lobeDepth: 0.16 },
      ],
      fill: color,
    },
    upperCrown: {
      shape: { center: [6, -296], radius: [146, 34], lobeCount: 15, lobeDepth: 0.15 },
      fill: getHighlightColor(color, 0.12),
    },
  };
}

/** A clump of long grass with seed heads, 190 units tall. */
export function createTussock({ color, seedColor }: { color: string; seedColor: string }): Drawing {
  return {
    stalks: { line: ['0,0 -8,-90 -26,-150', '6,0 18,-100 40,-164'], stroke: color, width: 3 },
    seedHeads: {
      shape: [
        { tube: '-20,-134,6 -30,-162,17 -44,-190,3' },
        { tube: '34,-148,6 44,-174,17 60,-200,3' },
      ],
      fill: seedColor,
    },
    blades: {
      shape: [
        '0,0,14 -2,-80,11 6,-150,1',
        '-8,0,13 -30,-66,10 -70,-112,1',
        '8,0,13 32,-60,10 76,-104,1',
        '-14,0,12 -46,-36,9 -90,-52,1',
        '14,0,12 50,-30,9 92,-42,1',
      ].map((tube) => ({ tube })),
      fill: color,
    },
  };
}

export function createSnowcap(color: string): Drawing {
  return {
    slopes: {
      shape: '-420,0! -220,-90 -90,-210! -30,-220 20,-210 80,-218! 220,-90 440,0!',
      fill: color,
      markings: {
        snow: {
          shape:
            '-170,-150! -100,-160! -76,-130! -36,-166! 4,-128! 44,-168! 90,-138! 110,-164! 170,-150! 90,-240! -90,-240!',
          fill: cream,
        },
      },
    },
  };
}

export const SAFARI_TRUCK_DRAWING: Drawing = {
  spareWheel: {
    shape: { x: -392, y: -226, width: 56, height: 132, cornerRadius: 22 },
    fill: slate,
  },
  windshield: { shape: '176,-220! 150,-340! 176,-340! 226,-220!', fill: glass, opacity: 0.8 },
  windshieldFrame: { line: '226,-220 176,-342! 150,-342', stroke: cocoa, width: 10 },
  body: {
    shape: '-350,-230! 220,-230! 340,-214 366,-180! 366,-76! -350,-76!',
    fill: '#3f9488',
    outset: 6,
    shadowWidth: 14,
    markings: {
      panel: {
        shape: { x: -360, y: -204, width: 740, height: 46, cornerRadius: 0 },
        fill: cream,
        markings: {
          stripes: {
            shape: '-10,-206! 14,-206! 2,-184 8,-154! -10,-180',
            fill: ink,
            copies: mapRange(19, (index): Transform => ({ offset: [index * 38 - 336, 0] })),
          },
        },
      },
      door: { line: '-70,-232 -70,-98! 96,-98! 110,-232', stroke: forest, width: 4 },
      handle: { line: '-50,-138 -20,-138', stroke: butter, width: 8 },
    },
  },
  headlamp: { shape: { center: [368, -172], radius: [15, 24] }, fill: yellow },
  bumpers: { line: ['340,-80 390,-80', '-372,-80 -330,-80'], stroke: silver, width: 22 },
  wheels: {
    copies: [{ offset: [-206, -70] }, { offset: [226, -70] }],
    parts: {
      fender: { line: 'M-88 0A88 88 0 0 1 88 0', stroke: forest, width: 18 },
      tire: {
        shape: { center: [0, 0], radius: 74, lobeCount: 18, lobeDepth: 0.06 },
        fill: '#3d364b',
      },
      rim: { shape: { center: [0, 0], radius: 38 }, fill: butter, shadowWidth: 5 },
      nuts: { shape: { dots: '0,0,11 0,-23,4 22,-7,4 -22,-7,4 14,19,4 -14,19,4' }, fill: orange },
    },
  },
};
