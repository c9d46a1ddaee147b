import type { Appearance } from '@/artwork/engine/characters/character';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, coral, cream, glass, red, silver, slate, teal, yellow } = COLORS;

/** The origin is the axle. */
function createWheel({ radius, hubColor }: { radius: number; hubColor: string }): Drawing {
  return {
    tyre: {
      shape: { center: [0, 0], radius, lobeCount: 16, lobeDepth: 0.06 },
      fill: slate,
      shadowWidth: 7,
    },
    rim: { shape: { center: [0, 0], radius: radius * 0.54 }, fill: cream },
    hub: { shape: { center: [0, 0], radius: radius * 0.24 }, fill: hubColor },
    bolts: {
      shape: { center: [0, radius * 0.39], radius: 2.4 },
      fill: slate,
      copies: mapRange(6, (index) => ({ rotation: index * 60 })),
    },
  };
}

function createCab({ color, expression }: Appearance): Drawing {
  return {
    chassis: { shape: { x: -186, y: -88, width: 370, height: 34, cornerRadius: 8 }, fill: slate },
    cab: {
      shape: 'M36,-62V-222Q36,-256 70,-256H136Q172,-256 182,-220L204,-140V-84Q204,-62 182,-62Z',
      fill: color,
      shadowWidth: 14,
    },
    window: {
      shape:
        'M54,-160V-216Q54,-238 76,-238H134Q158,-238 165,-214L181,-158Q186,-134 160,-134H78Q54,-134 54,-160Z',
      fill: glass,
      shadowWidth: 5,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        mouth: { offset: [2, 22], scale: 1.1 },
        browColor: slate,
      }),
      offset: [116, -192],
      scale: 0.92,
    },
    headlight: { shape: { center: [200, -112], radius: [10, 14] }, fill: butter },
    bumper: { line: '172,-66 212,-66', stroke: silver, width: 18 },
    doorHandle: { line: '56,-114 74,-114', stroke: cream, width: 6 },
  };
}

export const DUMP_TRUCK: FreeformSpecies = {
  name: 'dump truck',
  color: red,
  hatAnchor: { offset: [108, -268], rotation: 4, scale: 0.95 },
  heldItemAnchor: { offset: [-99, -202], rotation: -7, scale: 1.1 },
  createBody: ({ color, expression }) => ({
    bed: {
      offset: [-170, -92],
      rotation: -7,
      parts: {
        side: { shape: '-34,-108! 196,-108! 190,4! 0,4!', fill: yellow, shadowWidth: 14 },
        ribs: {
          line: ['26,-80 36,-20', '72,-80 76,-20', '116,-80 116,-20', '160,-80 156,-20'],
          stroke: getShadowColor(yellow),
          width: 9,
        },
        rim: { line: '-36,-108 200,-108', stroke: getHighlightColor(yellow), width: 16 },
      },
    },
    cab: { parts: createCab({ color, expression }) },
    wheels: {
      parts: createWheel({ radius: 52, hubColor: color }),
      copies: [{ offset: [-112, -52] }, { offset: [112, -52] }],
    },
  }),
};

export const MIXER_TRUCK: FreeformSpecies = {
  name: 'mixer truck',
  color: teal,
  hatAnchor: { offset: [108, -256], rotation: 8, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    struts: { line: ['-140,-84 -134,-150', '0,-84 -4,-130'], stroke: slate, width: 16 },
    mixer: {
      offset: [-76, -182],
      rotation: 18,
      parts: {
        drum: {
          shape: '-116,-38! -30,-82 60,-74 104,0 60,74 -30,82 -116,38!',
          fill: cream,
          shadowWidth: 16,
          markings: {
            stripes: {
              line: ['-90,-80 -56,0 -70,90', '-26,-90 8,0 -6,90', '38,-90 72,0 58,90'],
              stroke: coral,
              width: 24,
            },
          },
        },
        rim: { line: '-118,-40 -118,40', stroke: color, width: 18 },
      },
    },
    cab: { parts: createCab({ color, expression }) },
    wheels: {
      parts: createWheel({ radius: 42, hubColor: color }),
      copies: [{ offset: [-136, -42] }, { offset: [-48, -42] }, { offset: [118, -42] }],
    },
  }),
};
