import { DIRT_PILE, TRAFFIC_CONE } from '@/artwork/drawings/scenery/buildingSite';
import { parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createCake, createConfetti, createGift } from '@/artwork/drawings/scenery/party';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, coral, cream, orange, red, rose, silver, slate, teal, white, yellow } = COLORS;

export const CONE_PAIR: Prop = {
  id: 'site-cone-pair',
  drawing: { cones: { parts: TRAFFIC_CONE, copies: parseCopies('-40,-6,1.5 50,0,1.1') } },
};

export const CANDLE_HEAP: Prop = {
  id: 'site-candle-heap',
  drawing: {
    candles: [teal, rose, yellow].map((stroke, index) => ({
      offset: [index * 44 - 44, index % 2 ? -128 : -104],
      rotation: index * 10 - 10,
      parts: {
        wax: { line: '0,10 0,-50', stroke, width: 14 },
        flame: { shape: '0,-100! 12,-72 0,-62 -12,-72', fill: orange },
      },
    })),
    heap: { parts: DIRT_PILE, stretch: [1, 1.15] },
    sprinkles: createConfetti({
      seed: 'heap',
      count: 14,
      area: { x: -66, y: -76, width: 140, height: 64 },
    }),
  },
};

export const ROAD_BARRIER: Prop = {
  id: 'site-road-barrier',
  drawing: {
    legs: {
      line: ['-76,-150 -76,-4', '76,-150 76,-4', '-98,-4 -54,-4', '54,-4 98,-4'],
      stroke: slate,
      width: 12,
    },
    lamps: { shape: { dots: '-76,-172,19 76,-172,19' }, fill: yellow, shadowWidth: 5 },
    boards: {
      shape: { x: -112, y: -148, width: 224, height: 42, cornerRadius: 7 },
      fill: white,
      copies: [{}, { offset: [0, 62] }],
      markings: {
        stripes: {
          line: mapRange(5, (index) => `${index * 56 - 130},-96 ${index * 56 - 80},-158`),
          stroke: '#f4703a',
          width: 22,
        },
      },
    },
  },
};

export const GIFT_BARROW: Prop = {
  id: 'site-gift-barrow',
  drawing: {
    gifts: [
      { parts: createGift(rose), offset: [-34, -112], rotation: -10, scale: 1.15 },
      { parts: createGift(yellow), offset: [52, -114], rotation: 12, scale: 0.9 },
    ],
    frame: { line: ['-160,-130! -70,-62! 80,-36!', '-60,-62 -70,-5'], stroke: brown, width: 12 },
    tray: {
      shape: '-104,-128! 124,-128! 70,-56! -70,-56!',
      fill: teal,
      shadowWidth: 10,
      outset: 4,
    },
    tyre: { shape: { center: [80, -36], radius: 36 }, fill: slate },
    hub: { shape: { center: [80, -36], radius: 15 }, fill: cream },
  },
};

export const CONE_CAKE: Prop = {
  id: 'site-cone-cake',
  drawing: {
    cake: { parts: createCake({ color: '#9a6040', candleCount: 0 }), scale: 1.5 },
    sprinkles: createConfetti({
      seed: 'cone cake',
      count: 12,
      area: { x: -92, y: -44, width: 184, height: 24 },
    }),
    topper: { parts: TRAFFIC_CONE, offset: [0, -162], scale: 0.9 },
  },
};

export const BRICK_STACK: Prop = {
  id: 'site-brick-stack',
  drawing: {
    bricks: {
      shape: { x: -34, y: -34, width: 68, height: 33, cornerRadius: 5 },
      fill: coral,
      shadowWidth: 6,
      copies: parseCopies('-72,0,1 0,0,1 72,0,1 -36,-36,1 36,-36,1 0,-72,1'),
    },
    trowel: { shape: '-44,-108! 14,-132! 22,-108!', fill: silver, outset: 2 },
    handle: { line: '20,-122 34,-138 66,-146', stroke: teal, width: 11 },
  },
};

const HEADLINE_STYLE = {
  fontId: 'LilitaOne_400Regular',
  x: 0,
  y: 0,
  fontSize: 104,
  trackingEm: 0.04,
  tilt: 3,
} as const;

function createHangingSign(color: string): Drawing {
  return {
    cables: { line: ['-270,-110 -270,-260', '270,-110 270,-260'], stroke: silver, width: 7 },
    frame: {
      shape: { x: -372, y: -122, width: 744, height: 172, cornerRadius: 24 },
      fill: yellow,
      markings: {
        hazardStripes: {
          line: mapRange(15, (index) => `${index * 64 - 380},-130 ${index * 64 - 570},60`),
          stroke: slate,
          width: 22,
        },
      },
    },
    board: { shape: { x: -354, y: -104, width: 708, height: 136, cornerRadius: 12 }, fill: color },
  };
}

export const PARTY_ZONE_HEADLINE: Prop = {
  id: 'site-party-zone-headline',
  drawing: createHangingSign(yellow),
  headlines: [{ ...HEADLINE_STYLE, text: 'PARTY ZONE', fill: '#34364f' }],
};

export const LETS_BUILD_HEADLINE: Prop = {
  id: 'site-lets-build-headline',
  drawing: createHangingSign(white),
  headlines: [
    { ...HEADLINE_STYLE, text: 'LET’S BUILD!', fill: [red, orange, teal], shadowColor: slate },
  ],
};
