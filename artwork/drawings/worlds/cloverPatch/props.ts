import { createBlossom, createGrass } from '@/artwork/drawings/scenery/plants';
import { createAntennae } from '@/artwork/drawings/species/insectParts';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createDaisyHead, createTallPlant, createTulipHead } from './flora';

const {
  brown,
  butter,
  cocoa,
  cream,
  forest,
  lilac,
  orange,
  pink,
  plum,
  red,
  rose,
  tan,
  teal,
  white,
} = COLORS;

const LEAF_BANNER: Drawing = {
  stalk: { line: '-270,4 -310,10 -336,34', stroke: forest, width: 10 },
  blade: {
    shape: '-284,4! -170,-62 130,-62 310,-14! 150,58 -160,62',
    fill: '#3c8a5c',
    shadowWidth: 8,
    highlightWidth: 7,
  },
  blossom: createBlossom({ center: [-268, -14], radius: 32, color: white }),
};

/** A figure stands on the cap at y = -196. */
export const TOADSTOOL_SEAT: Prop = {
  id: 'clover-toadstool-seat',
  drawing: {
    stem: { shape: '-36,-110! 36,-110! 54,-14 0,4 -54,-14', fill: cream, shadowWidth: 12 },
    gills: { shape: { center: [0, -104], radius: [166, 22] }, fill: tan },
    cap: {
      shape: '-190,-112! -130,-184 0,-202 130,-184 190,-112! 0,-104',
      fill: red,
      outset: 3,
      shadowWidth: 12,
      markings: {
        spots: {
          shape: { dots: '-128,-146,18 -60,-170,14 -20,-132,17 56,-164,20 124,-134,15' },
          fill: cream,
        },
      },
    },
    grass: {
      ...createGrass({
        color: forest,
        offsets: [
          [-30, 2],
          [32, 2],
        ],
      }),
      scale: 1.8,
    },
  },
};

export const STRAW_HIVE: Prop = {
  id: 'clover-straw-hive',
  drawing: {
    stool: {
      line: ['-70,-50 -88,-4', '70,-50 88,-4', '-118,-56 118,-56'],
      stroke: brown,
      width: 18,
    },
    coils: [92, 96, 88, 72, 48, 14].map((halfWidth, index) => ({
      shape: { tube: `${-halfWidth},${-86 - index * 34},42 ${halfWidth},${-86 - index * 34},42` },
      fill: '#f0b955',
      shadowWidth: 7,
    })),
    entrance: { shape: 'M-28 -66v-24a28 28 0 0 1 56 0v24Z', fill: cocoa },
    blossoms: [
      createBlossom({ center: [66, -200], radius: 26, color: white }),
      createBlossom({ center: [94, -168], radius: 19, color: rose }),
    ],
  },
};

export const TULIP_POT: Prop = {
  id: 'clover-tulip-pot',
  drawing: {
    flowers: [createTulipHead(rose), createDaisyHead(white), createTulipHead(orange)].map(
      (head, index): Part => ({
        parts: createTallPlant({ height: index === 1 ? 340 : 230, stemColor: '#3c8a5c', head }),
        offset: [(index - 1) * 24, -110],
        rotation: (index - 1) * 20,
        scale: 0.72,
      }),
    ),
    pot: {
      shape: '-74,-110! 74,-110! 54,0! -54,0!',
      fill: '#d97a4e',
      shadowWidth: 12,
      markings: {
        pattern: {
          line: 'M-72 -52l18 -16l18 16l18 -16l18 16l18 -16l18 16l18 -16l18 16',
          stroke: cream,
          width: 5,
        },
      },
    },
    rim: {
      shape: { x: -86, y: -134, width: 172, height: 38, cornerRadius: 8 },
      fill: '#e58f5e',
      shadowWidth: 6,
    },
  },
};

export const PEA_POD_CRADLE: Prop = {
  id: 'clover-pea-pod-cradle',
  drawing: {
    tendril: {
      line: '-190,-130 -214,-180 -186,-210 -166,-188 -184,-178',
      stroke: '#3c8a5c',
      width: 7,
    },
    podBack: { shape: '-190,-130! 0,-136 196,-140! 0,-20', fill: '#3c8a5c' },
    blanket: {
      shape: { dots: '-100,-112,42 -40,-116,52 20,-118,52' },
      fill: pink,
      shadowWidth: 7,
      markings: {
        spots: {
          shape: { dots: '-104,-130,6 -60,-144,6 -30,-118,6 4,-148,6 -76,-110,6' },
          fill: white,
        },
      },
    },
    baby: {
      offset: [92, -152],
      rotation: 16,
      scale: 0.8,
      parts: {
        antennae: { ...createAntennae({ color: plum, tipColor: rose }), scale: 0.85 },
        head: { shape: { center: [0, 0], radius: [76, 68] }, fill: butter, shadowWidth: 7 },
        features: { parts: createFace({ expression: 'calm', eyeDistance: 56 }), offset: [0, -2] },
      },
    },
    podFront: {
      shape: '-194,-132! 0,-86 200,-142! 120,-28 0,0 -120,-26',
      fill: '#7fc05a',
      shadowWidth: 12,
      highlightWidth: 8,
    },
    blossom: createBlossom({ center: [0, -44], radius: 26, color: white }),
  },
};

export const BERRY_CUPCAKE: Prop = {
  id: 'clover-berry-cupcake',
  drawing: {
    candle: { line: '0,-180 0,-240', stroke: teal, width: 12 },
    flame: { shape: '0,-288! 12,-262 0,-250 -12,-262', fill: orange },
    paperCase: {
      shape: '-84,-92! 84,-92! 62,0! -62,0!',
      fill: lilac,
      shadowWidth: 9,
      markings: {
        pleats: {
          line: mapRange(6, (index) => `${index * 26 - 65},-92 ${index * 19 - 48},0`),
          stroke: white,
          width: 4,
        },
      },
    },
    frosting: ['-70,-108,50 70,-108,50', '-46,-144,46 46,-146,46', '-16,-176,40 18,-178,40'].map(
      (tube) => ({ shape: { tube }, fill: '#fff1ea', shadowWidth: 7 }),
    ),
    raspberries: {
      shape: [
        { center: [-54, -138], radius: 19, lobeCount: 8, lobeDepth: 0.2 },
        { center: [44, -112], radius: 19, lobeCount: 8, lobeDepth: 0.2 },
      ],
      fill: '#dd4668',
    },
    blueberries: {
      shape: { dots: '36,-166,12 -14,-112,12 74,-134,10' },
      fill: '#5560ab',
      highlightWidth: 3,
    },
  },
};

export const BUZZ_HEADLINE: Prop = {
  id: 'clover-buzz-headline',
  drawing: LEAF_BANNER,
  headlines: [
    {
      text: 'Buzz on over!',
      fontId: 'Pacifico_400Regular',
      fontSize: 68,
      x: 10,
      y: 20,
      fill: white,
    },
  ],
};

export const CUTE_BUG_HEADLINE: Prop = {
  id: 'clover-cute-bug-headline',
  drawing: LEAF_BANNER,
  headlines: [
    {
      text: 'Cute as a bug',
      fontId: 'Pacifico_400Regular',
      fontSize: 66,
      x: 4,
      y: 14,
      fill: butter,
    },
  ],
};
