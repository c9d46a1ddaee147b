import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { getItem } from '@/artwork/engine/core/random';
import { ICING_DRIPS } from './scenery';

const { brown, cream, glass, green, mint, orange, pink, red, rose, teal, white, yellow } = COLORS;

export const BATTER_BOWL: Prop = {
  id: 'sprinkle-batter-bowl',
  drawing: {
    spoon: { line: '20,-130 92,-240', stroke: brown, width: 16 },
    batter: {
      shape: '-104,-124! -70,-160 -24,-166 -4,-192! 30,-164 76,-156 104,-124!',
      fill: cream,
      shadowWidth: 7,
    },
    bowl: {
      shape: [
        'M-124 -130H124Q120 -20 44 -10H-44Q-120 -20 -124 -130Z',
        { x: -54, y: -16, width: 108, height: 16, cornerRadius: 6 },
      ],
      fill: '#8f76cf',
      shadowWidth: 14,
      markings: {
        dots: { line: '-120,-86 0,-72 120,-86', stroke: white, width: 15, dashArray: '0.5 30' },
      },
    },
    drip: {
      shape: [{ tube: '-60,-130,28 -60,-98,17' }, { tube: '-38,-130,22 -38,-114,15' }],
      fill: cream,
    },
    eggs: {
      shape: [
        { center: [-112, -21], radius: [27, 21] },
        { center: [108, -26], radius: [21, 26] },
      ],
      fill: white,
      shadowWidth: 6,
    },
  },
};

export const MACARON_TOWER: Prop = {
  id: 'sprinkle-macaron-tower',
  drawing: {
    macarons: [rose, yellow, '#6cc7b0', '#a98ae0'].map((fill, index) => ({
      parts: {
        filling: { line: '-60,-36 60,-36', stroke: cream, width: 18 },
        shells: {
          shape: ['-72,-44! -56,-68 0,-74 56,-68 72,-44!', '-72,-28! -56,-5 0,0 56,-5 72,-28!'],
          fill,
          shadowWidth: 6,
        },
        ruffles: {
          line: ['-68,-45 68,-45', '-68,-27 68,-27'],
          stroke: fill,
          width: 10,
          dashArray: '1 8',
        },
      },
      offset: [index % 2 ? 8 : -4, -index * 72],
      rotation: index ? getItem([-3, 4], index) : 0,
    })),
  },
};

export const BAMBOO_STEAMER: Prop = {
  id: 'sprinkle-bamboo-steamer',
  drawing: {
    basket: {
      shape: 'M-220 -90H220V-20Q0 30 -220 -20Z',
      fill: '#dfa95e',
      shadowWidth: 10,
      markings: {
        bands: { line: 'M-220 -52Q0 -2 220 -52', stroke: brown, width: 4 },
        ties: {
          line: ['-130,-52 -130,-16', '0,-44 0,-8', '130,-52 130,-16'],
          stroke: cream,
          width: 7,
        },
      },
    },
    rim: { shape: { center: [0, -90], radius: [222, 34] }, fill: '#f1cb88' },
    leaf: {
      shape: { center: [0, -90], radius: [196, 25], lobeCount: 16, lobeDepth: 0.12 },
      fill: green,
    },
  },
};

export const TALL_MILKSHAKE: Prop = {
  id: 'sprinkle-milkshake',
  drawing: {
    straw: { line: '24,-250 50,-350! 84,-362', stroke: teal, width: 12 },
    cream: {
      shape: { dots: '-44,-246,30 0,-250,36 44,-246,30 -20,-282,28 18,-284,27' },
      fill: white,
      shadowWidth: 8,
    },
    cherry: { shape: { center: [-2, -320], radius: 18 }, fill: red, shadowWidth: 4 },
    foot: { shape: '-14,-50! 14,-50! 20,-18 56,0! -56,0! -20,-18', fill: glass, shadowWidth: 5 },
    shake: {
      shape: '-74,-236! 74,-236! 54,-130 30,-48! -30,-48! -54,-130',
      fill: '#f277a0',
      shadowWidth: 10,
      markings: {
        flutes: {
          line: ['-40,-220 -16,-60', '0,-220 0,-60', '40,-220 16,-60'],
          stroke: white,
          width: 6,
          opacity: 0.45,
        },
      },
    },
    rim: { line: '-74,-234 74,-234', stroke: glass, width: 13 },
  },
};

export const TOWERING_CAKE: Prop = {
  id: 'sprinkle-towering-cake',
  drawing: {
    candle: { line: '0,-330 0,-376', stroke: teal, width: 12 },
    flame: { shape: '0,-424! 13,-396 0,-384 -13,-396', fill: orange },
    tiers: ['#8a5644', '#f48fb0', '#f9cf62'].map((fill, index) => ({
      shape: {
        x: -140 + index * 32,
        y: -122 - index * 108,
        width: 280 - index * 64,
        height: 110,
        cornerRadius: 16,
      },
      fill,
      shadowWidth: 11,
      markings: {
        icing: {
          shape: ICING_DRIPS,
          fill: white,
          offset: [-190 - index * 22, -124 - index * 108],
          scale: 0.44,
        },
        pearls: {
          line: `-140,${-24 - index * 108} 140,${-24 - index * 108}`,
          stroke: mint,
          width: 12,
          dashArray: '0.5 18',
        },
      },
    })),
    cherries: {
      shape: { dots: '-124,-132,12 124,-132,12 -92,-240,12 92,-240,12 -48,-348,12 48,-348,12' },
      fill: red,
    },
    plate: { line: '-160,-8 160,-8', stroke: teal, width: 16 },
  },
};

export const TREAT_TIME_LETTERING: Prop = {
  id: 'sprinkle-treat-time',
  drawing: {},
  headlines: [
    {
      text: 'Treat Time!',
      fontId: 'Pacifico_400Regular',
      fontSize: 112,
      x: 0,
      y: 0,
      fill: '#a82a5c',
      shadowColor: white,
    },
  ],
};

export const YUM_LETTERING: Prop = {
  id: 'sprinkle-yum',
  drawing: {},
  headlines: [
    {
      text: 'YUM, YUM!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 116,
      x: 0,
      y: 0,
      tilt: 5,
      trackingEm: 0.03,
      fill: ['#c9305c', '#6b44a0', '#17706e'],
      shadowColor: white,
    },
  ],
};

export const FLOATING_HEART_SWEETS: Prop = {
  id: 'sprinkle-candy-hearts',
  drawing: {
    hearts: parseScaledCopies(
      '0,0,1.7 -190,20,0.9 190,-20,0.95 -290,110,0.5 -130,-120,0.5 130,-140,0.45',
    ).map((transform, index) => ({
      shape: 'M0 56C-96 -6 -46 -84 0 -34C46 -84 96 -6 0 56Z',
      fill: getItem([red, white, rose], index),
      shadowWidth: 8,
      markings: { glint: { line: '24,-36 38,-32 45,-18', stroke: pink, width: 6 } },
      rotation: index % 2 ? -14 : 8,
      ...transform,
    })),
  },
};
