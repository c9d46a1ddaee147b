import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';

const { brown, coral, cream, lilac, mint, orange, red, rose, slate, tan, white } = COLORS;

function createFarmHeadline(id: string, text: string, fontSize: number): Prop {
  return {
    id,
    drawing: {},
    headlines: [
      {
        text,
        fontId: 'LilitaOne_400Regular',
        fontSize,
        x: 0,
        y: 0,
        trackingEm: 0.03,
        tilt: 3,
        arcRadius: 1800,
        fill: '#cf4234',
        shadowColor: white,
      },
    ],
  };
}

export const OINK_MOO_HEADLINE = createFarmHeadline('oink-moo-headline', 'OINK, BAA, MOO!', 108);

export const HAY_HEADLINE = createFarmHeadline('hip-hip-hay-headline', 'HIP, HIP, HAY!', 124);

export const HAY_BALE: Prop = {
  id: 'farm-hay-bale',
  drawing: {
    bale: {
      shape: { x: -130, y: -120, width: 260, height: 120, cornerRadius: 20 },
      fill: '#f0c25a',
      shadowWidth: 12,
      highlightWidth: 12,
    },
    straw: {
      line: [
        '-110,-92 -76,-94',
        '-40,-98 24,-96',
        '80,-90 116,-94',
        '-118,-56 -82,-54',
        '-30,-66 40,-68',
        '78,-50 142,-58',
        '-142,-22 -80,-28',
        '-36,-34 20,-32',
        '84,-22 112,-20',
        '-120,-112 -140,-128',
        '116,-114 136,-130',
      ],
      stroke: '#c98f35',
      width: 4,
    },
    twine: {
      line: ['-60,-119 -64,-60 -60,-2', '60,-119 64,-60 60,-2'],
      stroke: '#b8503a',
      width: 6,
    },
  },
};

export const MUD_PUDDLE: Prop = {
  id: 'farm-mud-puddle',
  drawing: {
    puddle: {
      shape: '-230,0 -160,-26 -60,-32 80,-34 200,-22 236,4 150,18 90,34 -60,30 -140,20',
      fill: '#94603f',
      highlightWidth: 8,
    },
    splashes: {
      shape: '0,0! -13,-44 0,-62 13,-44',
      fill: '#94603f',
      copies: [
        { offset: [-150, -40], rotation: -30 },
        { offset: [-200, -26], rotation: -58, scale: 0.7 },
        { offset: [180, -40], rotation: 34 },
        { offset: [222, -22], rotation: 62, scale: 0.7 },
      ],
    },
    ripples: { line: ['-150,-2 -90,10 -40,12', '70,12 130,4 160,-6'], stroke: tan, width: 4 },
  },
};

export const PAINTED_EGG_BASKET: Prop = {
  id: 'farm-egg-basket',
  drawing: {
    handle: { line: '-92,-84 -68,-196 0,-230 68,-196 92,-84', stroke: brown, width: 12 },
    eggs: [lilac, rose, '#62bfc0'].map((fill, index) => ({
      shape: '0,-58 28,-32 35,10 0,40 -35,10 -28,-32',
      fill,
      shadowWidth: 6,
      markings: {
        zigzag: { line: '-36,-8! -22,-22! -8,-8! 6,-22! 20,-8! 34,-22!', stroke: white, width: 6 },
      },
      offset: [index * 56 - 56, index === 1 ? -118 : -102],
      rotation: index * 16 - 16,
    })),
    basket: {
      shape: '-104,-84! 104,-84! 90,-22 62,0! -62,0! -90,-22',
      fill: '#dba766',
      shadowWidth: 10,
      markings: {
        weave: {
          line: ['-100,-60 100,-60', '-86,-40 100,-40', '-100,-20 100,-20'],
          stroke: brown,
          width: 6,
          dashArray: '16 14',
        },
      },
    },
    rim: { line: '-104,-82 104,-82', stroke: brown, width: 14 },
    bow: { parts: createBowTie(rose), offset: [0, -228], scale: 1.3 },
  },
};

export const PRODUCE_WAGON: Prop = {
  id: 'farm-wagon',
  drawing: {
    hitch: { line: '140,-66 230,-72', stroke: slate, width: 10 },
    hay: {
      shape: { center: [0, -140], radius: [150, 30], lobeCount: 18, lobeDepth: 0.2 },
      fill: '#f0c25a',
    },
    bed: {
      shape: { x: -156, y: -138, width: 312, height: 88, cornerRadius: 10 },
      fill: red,
      shadowWidth: 8,
      markings: {
        planks: { line: ['-160,-108 160,-108', '-160,-80 160,-80'], stroke: cream, width: 4 },
      },
    },
    wheels: {
      parts: {
        tire: { shape: { center: [0, 0], radius: 40 }, fill: slate },
        rim: { shape: { center: [0, 0], radius: 22 }, fill: cream },
        hub: { shape: { center: [0, 0], radius: 8 }, fill: orange },
      },
      copies: [{ offset: [-90, -40] }, { offset: [90, -40] }],
    },
  },
};

export const BLOOMING_CACTUS: Prop = {
  id: 'farm-cactus',
  drawing: {
    stems: {
      shape: [
        { tube: '0,-270,70 0,0,72', hasFlatEnd: true },
        { tube: '-20,-100,44 -76,-116,44 -84,-190,42' },
        { tube: '20,-140,44 74,-156,44 80,-226,42' },
      ],
      fill: '#4fa373',
      shadowWidth: 10,
    },
    ribs: {
      line: ['-13,-270 -13,-10', '14,-264 14,-10', '-83,-190 -76,-124', '80,-226 74,-164'],
      stroke: mint,
      width: 3,
      dashArray: '10 14',
    },
    blossoms: [
      createBlossom({ center: [10, -304], radius: 28, color: rose }),
      createBlossom({ center: [-86, -212], radius: 19, color: coral }),
    ],
  },
};
