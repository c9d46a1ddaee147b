import { PICNIC_TABLE } from '@/artwork/drawings/scenery/party';
import { createMushroom } from '@/artwork/drawings/scenery/plants';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { LARGE_ACORN } from './campGear';

const { brown, butter, cocoa, coral, cream, forest, orange, red, tan, teal, yellow } = COLORS;

function createTrailSign(id: string, text: string, fontSize: number): Prop {
  return {
    id,
    drawing: {
      ropes: { line: ['-290,-70 -290,-190', '290,-70 290,-190'], stroke: tan, width: 8 },
      plank: {
        shape: '-400,-78! 396,-84! 380,-40! 404,-20! 392,70! -394,76! -404,24! -382,6!',
        fill: '#7d4c34',
        outset: 4,
        shadowWidth: 10,
        markings: {
          grain: {
            line: ['-380,-56 -100,-62 160,-56', '-160,58 120,54 380,56'],
            stroke: brown,
            width: 4,
          },
        },
      },
      nails: { shape: { dots: '-290,-66,7 290,-68,7' }, fill: tan },
    },
    headlines: [
      {
        text,
        fontId: 'Chewy_400Regular',
        fontSize,
        x: 0,
        y: 36,
        trackingEm: 0.05,
        tilt: 2,
        fill: [cream, butter],
        shadowColor: cocoa,
      },
    ],
  };
}

export const HAPPY_CAMPER_SIGN = createTrailSign('happy-camper-sign', 'HAPPY CAMPER', 108);

export const SMORE_FUN_SIGN = createTrailSign('smore-fun-sign', 'S’MORE FUN!', 116);

export const PUP_TENT: Prop = {
  id: 'bramble-tent',
  drawing: {
    pole: { line: '-50,-280 -50,-356', stroke: cocoa, width: 7 },
    pennant: { shape: '-48,-356! 20,-336! -48,-314!', fill: yellow },
    side: {
      shape: '-50,-290! 110,-270! 236,-8! 110,0!',
      fill: '#d95f45',
      markings: { stripes: { line: ['4,-290 150,0', '64,-290 198,0'], stroke: cream, width: 16 } },
    },
    front: { shape: '-50,-290! 20,-140 112,0! -212,0! -120,-140', fill: coral, shadowWidth: 12 },
    doorway: {
      shape: '-50,-232! -20,-100 42,0! -142,0! -80,-100',
      fill: '#6b3a36',
      markings: { pillow: { shape: { center: [-50, 0], radius: [60, 30] }, fill: teal } },
    },
    flaps: {
      shape: '0,-232! -30,-100 -92,0! -98,-76!',
      fill: cream,
      shadowWidth: 4,
      offset: [-50, 0],
      copies: [{}, { isFlipped: true }],
    },
  },
};

export const LOG_FIRE: Prop = {
  id: 'bramble-campfire',
  drawing: {
    outerFlame: {
      shape: '0,-26 -60,-54 -62,-130! -36,-108! -22,-160 8,-204! 34,-130! 58,-152! 66,-66',
      fill: '#ee6a38',
    },
    innerFlame: { shape: '0,-30 -34,-56 -26,-100! -12,-86! 6,-138! 36,-64', fill: yellow },
    logs: {
      parts: {
        log: { shape: { tube: '-76,0,30 76,0,30' }, fill: '#8a5a3c', shadowWidth: 6 },
        cutEnd: { shape: { center: [78, 0], radius: [10, 13] }, fill: tan },
      },
      offset: [0, -28],
      copies: [{ rotation: 12 }, { rotation: -12, isFlipped: true }],
    },
    stones: {
      shape: { center: [0, 0], radius: [20, 13] },
      fill: '#b4b1c0',
      shadowWidth: 4,
      copies: distributeAlong('-110,-6 0,4 110,-6', 6),
    },
    sparks: { shape: { dots: '-40,-190,4 44,-200,5 -12,-232,3' }, fill: yellow },
  },
};

export const TREE_STUMP: Prop = {
  id: 'bramble-stump',
  drawing: {
    trunk: {
      shape: '-104,-110! 104,-110! 110,-40 144,0! 70,-4! 30,10! -30,0! -144,4! -110,-40',
      fill: '#94603f',
      shadowWidth: 12,
      markings: {
        bark: {
          line: ['-70,-84 -76,-24', '-24,-74 -22,-30', '28,-76 30,-14', '74,-84 80,-34'],
          stroke: cocoa,
          width: 4,
        },
      },
    },
    top: { shape: { center: [0, -110], radius: [105, 24] }, fill: '#f0cf9c' },
    rings: {
      line: [
        { center: [0, -110], radius: [74, 15] },
        { center: [0, -110], radius: [38, 7] },
      ],
      stroke: '#d3a46c',
      width: 3,
    },
    mushroom: { parts: createMushroom(red), offset: [116, 8], rotation: 10, scale: 0.7 },
  },
};

export const TOADSTOOL_HOUSE: Prop = {
  id: 'bramble-toadstool-house',
  drawing: {
    stem: {
      shape: '-70,-200! 70,-200! 96,-60 84,0! -84,0! -96,-60',
      fill: '#fbe6c4',
      shadowWidth: 12,
    },
    chimney: { shape: { x: 70, y: -352, width: 32, height: 70, cornerRadius: 5 }, fill: brown },
    cap: {
      shape: '-166,-192 -110,-300 0,-356 110,-300 166,-192 0,-172',
      fill: red,
      shadowWidth: 16,
      markings: {
        spots: {
          shape: { dots: '-96,-240,24 -20,-306,22 20,-226,27 92,-272,18 130,-210,14 -44,-200,10' },
          fill: cream,
        },
      },
    },
    door: { shape: 'M-52 0V-76A34 34 0 0 1 16 -76V0Z', fill: teal, shadowWidth: 6 },
    pane: { shape: { dots: '2,-48,5 52,-118,21' }, fill: yellow },
    mullions: {
      line: [{ center: [52, -118], radius: 21 }, '31,-118 73,-118', '52,-139 52,-97'],
      stroke: brown,
      width: 4,
    },
  },
};

export const HARVEST_TABLE: Prop = {
  id: 'bramble-harvest-table',
  drawing: {
    table: { parts: PICNIC_TABLE },
    pumpkinStem: { line: '-96,-206 -92,-230 -80,-238', stroke: forest, width: 10 },
    pumpkin: [-126, -66, -96].map((x) => ({
      shape: { center: [x, -172], radius: [34, 42] },
      fill: orange,
      shadowWidth: 7,
    })),
    pie: {
      shape: '-16,-162! 8,-196 50,-206 92,-196 116,-162!',
      fill: '#b8443f',
      markings: {
        lattice: {
          line: mapRange(
            5,
            (index) => `${index * 28 - 20},-160! ${index * 28 + 10},-210! ${index * 28 + 40},-160!`,
          ),
          stroke: '#f3c47e',
          width: 7,
        },
      },
    },
    dish: { shape: '-18,-160! 118,-160! 102,-130! -2,-130!', fill: teal },
    crust: {
      shape: { center: [0, 0], radius: 10 },
      fill: '#f3c47e',
      copies: distributeAlong('-24,-162 124,-162', 9),
    },
    apple: { shape: { dots: '142,-150,19 154,-150,19' }, fill: red },
    appleStem: { line: '148,-166 152,-180', stroke: forest, width: 5 },
  },
};

export const ACORN_BASKET: Prop = {
  id: 'bramble-acorn-basket',
  drawing: {
    handle: { line: '-84,-90 -62,-190 0,-220 62,-190 84,-90', stroke: brown, width: 12 },
    acorns: {
      parts: LARGE_ACORN,
      copies: [
        { offset: [-12, -84] },
        { offset: [-46, -56], rotation: -20 },
        { offset: [24, -64], rotation: 20 },
      ],
    },
    basket: {
      shape: '-98,-90! 98,-90! 86,-24 60,0! -60,0! -86,-24',
      fill: '#cf9558',
      shadowWidth: 10,
      markings: {
        weave: {
          line: ['-100,-64 100,-64', '-86,-42 100,-42', '-100,-20 100,-20'],
          stroke: '#9a6540',
          width: 7,
          dashArray: '16 14',
        },
      },
    },
    rim: { line: '-98,-88 98,-88', stroke: brown, width: 16 },
  },
};
