import { createSparkles } from '@/artwork/drawings/scenery/sky';
import { createStitchedRibbon, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { createPotionFlask } from './scenery';

const { brown, cocoa, coral, cream, lilac, orange, red, rose, tan, teal, white, yellow } = COLORS;

export const JEWEL_CHEST: Prop = {
  id: 'keep-jewel-chest',
  drawing: {
    lid: {
      shape: 'M-104 -110L-116 -190Q0 -250 116 -190L104 -110Z',
      fill: cocoa,
      markings: {
        rim: { line: 'M-104 -110L-116 -190Q0 -250 116 -190L104 -110', stroke: brown, width: 26 },
      },
    },
    coins: {
      shape: { center: [0, -116], radius: [100, 46], lobeCount: 16, lobeDepth: 0.14 },
      fill: yellow,
      highlightWidth: 8,
    },
    gems: [rose, teal, lilac].map((fill, index) => ({
      shape: '-12,-14! 12,-14! 21,-3! 0,20! -21,-3!',
      fill,
      offset: [-54 + index * 54, index === 1 ? -152 : -132],
      rotation: index * 20 - 20,
    })),
    box: {
      shape: { x: -112, y: -112, width: 224, height: 112, cornerRadius: 8 },
      fill: brown,
      shadowWidth: 12,
      markings: {
        planks: { line: ['-112,-70 112,-70', '-112,-36 112,-36'], stroke: cocoa, width: 3 },
        straps: {
          line: ['-76,-112 -76,0', '76,-112 76,0', '-112,-108 112,-108'],
          stroke: yellow,
          width: 17,
        },
      },
    },
    lock: { shape: { center: [0, -78], radius: 21 }, fill: yellow },
    keyhole: { line: '0,-84 0,-72', stroke: cocoa, width: 8 },
  },
};

export const SPECKLED_EGG_NEST: Prop = {
  id: 'keep-egg-nest',
  drawing: {
    eggs: [lilac, coral].map((fill, index) => ({
      shape: '0,-150 44,-110 54,-46 0,-4 -54,-46 -44,-110',
      fill,
      shadowWidth: 10,
      markings: {
        scales: {
          line: '-9,0 0,9 9,0',
          stroke: cream,
          width: 3.5,
          copies: createStaggeredGrid({
            origin: [-44, -122],
            spacing: [30, 24],
            columnCount: 4,
            rowCount: 4,
          }),
        },
      },
      offset: [index * 76 - 38, -16],
      rotation: index * 24 - 12,
      scale: 1 - index * 0.14,
    })),
    nest: { shape: '-116,-52! 0,-38 116,-52! 84,-6 0,4 -84,-6', fill: brown, shadowWidth: 8 },
    twigs: {
      line: ['-124,-44 -40,-26 40,-32', '-80,-18 10,-10 90,-24', '20,-22 80,-34 126,-54'],
      stroke: tan,
      width: 5,
    },
  },
};

export const SPELLBOOK_STACK: Prop = {
  id: 'keep-spellbooks',
  drawing: {
    books: [red, '#3e6fc0', teal].map((fill, index) => ({
      shape: { x: -104, y: -46, width: 208, height: 46, cornerRadius: 10 },
      fill,
      shadowWidth: 5,
      markings: {
        pages: { shape: { x: -76, y: -36, width: 190, height: 26, cornerRadius: 10 }, fill: cream },
        leaves: { line: ['-60,-27 104,-27', '-40,-19 104,-19'], stroke: tan, width: 2 },
      },
      offset: [index % 2 ? 10 : 0, -index * 45],
      scale: 1 - index * 0.06,
      isFlipped: index === 1,
    })),
    potion: { parts: createPotionFlask(rose), offset: [0, -130], scale: 1.3 },
    sparkles: createSparkles({ points: '-40,-280,14 10,-310,20 50,-268,11', color: yellow }),
  },
};

export const TURRET_CAKE: Prop = {
  id: 'keep-turret-cake',
  drawing: {
    stool: {
      line: ['-70,-60 -84,-6', '70,-60 84,-6', '-112,-66 112,-66'],
      stroke: brown,
      width: 20,
    },
    candles: {
      parts: {
        wax: { line: '0,0 0,-44', stroke: teal, width: 9 },
        flame: { shape: '0,-82! 10,-60 0,-50 -10,-60', fill: orange },
      },
      copies: parseScaledCopies('-32,-236,1 0,-244,1 32,-236,1'),
    },
    tiers: {
      shape: 'M-94 0V-100H-62V-82H-42V-100H-10V-82H10V-100H42V-82H62V-100H94V0Z',
      fill: cream,
      shadowWidth: 10,
      markings: { piping: { line: '-94,-66 94,-66', stroke: red, width: 10, dashArray: '0.5 15' } },
      copies: parseScaledCopies('0,-158,0.5 0,-164,0.74 0,-76,1'),
    },
    gate: { shape: 'M-22 -76V-106A22 22 0 0 1 22 -106V-76Z', fill: cocoa },
  },
};

export const ARCHERY_TARGET: Prop = {
  id: 'keep-archery-target',
  drawing: {
    legs: { line: ['-30,-120 -70,-4', '30,-120 70,-4'], stroke: brown, width: 15 },
    rings: [tan, white, '#3e6fc0', red, yellow].map((fill, index) => ({
      shape: { center: [0, -160], radius: 98 - index * 19 },
      fill,
      shadowWidth: index ? 0 : 7,
    })),
    arrow: { line: '0,-160 96,-224', stroke: cocoa, width: 6 },
    fletching: { shape: '78,-212! 88,-242! 114,-256! 106,-230! 130,-222! 104,-206!', fill: teal },
  },
};

export const HEAR_YE_RIBBON: Prop = {
  id: 'keep-hear-ye',
  drawing: createStitchedRibbon('#c9423a'),
  headlines: [
    {
      text: 'Hear Ye, Hear Ye!',
      fontId: 'YoungSerif_400Regular',
      fontSize: 60,
      x: 0,
      y: -4,
      arcRadius: 1100,
      fill: cream,
    },
  ],
};

export const QUEST_RIBBON: Prop = {
  id: 'keep-quest-awaits',
  drawing: createStitchedRibbon('#23827f'),
  headlines: [
    {
      text: 'A Quest Awaits!',
      fontId: 'YoungSerif_400Regular',
      fontSize: 62,
      x: 0,
      y: -4,
      arcRadius: 1100,
      fill: cream,
    },
  ],
};
