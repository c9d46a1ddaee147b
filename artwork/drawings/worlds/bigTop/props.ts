import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { STAR_BALL } from './costumes';

const { butter, coral, cream, ink, orange, red, rose, teal, white, yellow } = COLORS;

function createShowRibbon(color: string): Drawing {
  return {
    tails: {
      shape: '-220,-10! -320,8! -288,46! -306,94! -206,72!',
      fill: getShadowColor(color),
      copies: [{}, { isFlipped: true }],
    },
    band: {
      shape: '-252,-30! 0,-56 252,-30! 234,66! 0,42 -234,66!',
      fill: color,
      markings: {
        edges: {
          line: ['-252,-22 0,-48 252,-22', '-236,58 0,34 236,58'],
          stroke: butter,
          width: 3,
        },
      },
    },
  };
}

/** A figure stands on it at y = -122. */
export const STAR_PEDESTAL: Prop = {
  id: 'big-top-star-pedestal',
  drawing: {
    drum: {
      shape: '-150,-122! 150,-122! 180,-10! 0,8 -180,-10!',
      fill: cream,
      shadowWidth: 12,
      markings: {
        triangles: {
          shape: mapRange(
            5,
            (index) => `${index * 72 - 180},6! ${index * 62 - 124},-106! ${index * 72 - 108},6!`,
          ),
          fill: '#3f6fc0',
        },
        stars: {
          shape: mapRange(5, (index): Shape => ({
            center: [index * 69 - 138, -38],
            radius: 14,
            tipCount: 5,
          })),
          fill: yellow,
        },
        hoop: { line: '-182,-12 0,6 182,-12', stroke: red, width: 26 },
      },
    },
    rim: { shape: { center: [0, -116], radius: [158, 25] }, fill: red },
    top: { shape: { center: [0, -123], radius: [150, 18] }, fill: coral },
  },
};

export const BALANCE_BALL: Prop = {
  id: 'big-top-balance-ball',
  drawing: { ball: { parts: STAR_BALL, offset: [0, -85], rotation: 14, scale: 1.7 } },
};

export const FAIR_TREATS: Prop = {
  id: 'big-top-fair-treats',
  drawing: {
    cottonCandy: {
      offset: [56, 0],
      rotation: 12,
      parts: {
        cone: {
          shape: '0,0! -22,-150! 22,-150!',
          fill: white,
          markings: {
            stripes: {
              line: ['-20,-40 20,-60', '-24,-80 24,-100', '-26,-120 26,-140'],
              stroke: teal,
              width: 8,
            },
          },
        },
        floss: {
          shape: { center: [0, -212], radius: [66, 80], lobeCount: 8, lobeDepth: 0.12 },
          fill: '#f9a8c4',
          shadowWidth: 10,
          highlightWidth: 10,
        },
      },
    },
    popcorn: parseSpline(
      '-24,-204 10,-206 -50,-180 -14,-182 26,-182 -62,-154 -28,-156 8,-156 44,-156',
    ).map(({ point }, index): Part => ({
      shape: { center: point, radius: 24, lobeCount: 5, lobeDepth: 0.26 },
      fill: index % 2 ? butter : cream,
      shadowWidth: 4,
    })),
    carton: {
      shape: '-78,-146! 62,-146! 42,0! -58,0!',
      fill: white,
      shadowWidth: 7,
      markings: {
        stripes: {
          line: mapRange(4, (index) => `${index * 38 - 65},-150 ${index * 28 - 50},4`),
          stroke: red,
          width: 16,
        },
        label: { shape: { center: [-8, -72], radius: 30 }, fill: yellow },
        star: { shape: { center: [-8, -72], radius: 20, tipCount: 5 }, fill: red },
      },
    },
  },
};

export const CONJURING_HAT: Prop = {
  id: 'big-top-conjuring-hat',
  drawing: {
    crown: {
      shape: '-74,-140! 74,-140! 84,-4! 0,4 -84,-4!',
      fill: '#3d3a5e',
      highlightWidth: 8,
      markings: { band: { line: '-84,-108 0,-100 84,-108', stroke: rose, width: 28 } },
    },
    brim: { shape: { center: [0, -142], radius: [122, 24] }, fill: '#55527e' },
    opening: { shape: { center: [0, -144], radius: [72, 12] }, fill: ink },
    cards: {
      parts: {
        card: {
          shape: { x: -30, y: -42, width: 60, height: 84, cornerRadius: 7 },
          fill: white,
          shadowWidth: 4,
        },
        heart: { shape: '0,18! -17,-4 -9,-15 0,-8! 9,-15 17,-4', fill: red },
      },
      copies: [
        { offset: [-30, -204], rotation: -20 },
        { offset: [44, -262], rotation: 18 },
        { offset: [-10, -356], rotation: -10 },
      ],
    },
    sparkles: createSparkles({
      points: '40,-186,20 -56,-290,24 66,-356,22 104,-206,18 30,-436,26 -70,-408,18',
      color: yellow,
    }),
  },
};

export const FLOATING_NOTES: Prop = {
  id: 'big-top-floating-notes',
  drawing: {
    notes: parseSpline('-80,40,-12 10,-40,8 90,30,14').map(({ point, size }, index) => ({
      shape:
        index === 1
          ? [{ dots: '-22,24,15 30,14,15' }, 'M-14 24V-44L45 -56V14H38V-36L-7 -27V24Z']
          : [{ dots: '-8,24,16' }, 'M1 24V-50Q40 -36 32 -4Q26 -24 8 -26V24Z'],
      fill: getItem([rose, orange, teal], index),
      outset: 1,
      offset: point,
      rotation: size,
    })),
  },
};

export const SHOWTIME_HEADLINE: Prop = {
  id: 'big-top-showtime-headline',
  drawing: createShowRibbon('#d6453a'),
  headlines: [
    {
      text: 'SHOWTIME!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 70,
      x: 0,
      y: 17,
      trackingEm: 0.06,
      arcRadius: 1150,
      fill: white,
    },
  ],
};

export const TA_DA_HEADLINE: Prop = {
  id: 'big-top-ta-da-headline',
  drawing: {
    ...createShowRibbon('#1f8583'),
    stars: {
      shape: { center: [-186, 8], radius: 22, tipCount: 5 },
      fill: butter,
      copies: [{}, { isFlipped: true }],
    },
  },
  headlines: [
    {
      text: 'TA-DA!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 76,
      x: 0,
      y: 19,
      trackingEm: 0.1,
      arcRadius: 1150,
      fill: white,
    },
  ],
};
