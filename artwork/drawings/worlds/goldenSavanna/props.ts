import { createArchedRibbon } from '@/artwork/drawings/props/archedRibbon';
import { createCake } from '@/artwork/drawings/scenery/party';
import { createBlossom, createLeaf } from '@/artwork/drawings/scenery/plants';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createTussock, SAFARI_TRUCK_DRAWING } from './scenery';

const { brown, cocoa, coral, cream, ink, teal, white } = COLORS;

export const WILD_ONE_RIBBON = createArchedRibbon({
  id: 'savanna-wild-one-ribbon',
  text: 'Our Wild One',
  fontId: 'Fraunces_900Black_Italic',
  fontSize: 72,
  ribbonColor: '#3f7a5c',
  textColor: cream,
});

export const PARTY_ANIMALS_RIBBON = createArchedRibbon({
  id: 'savanna-party-animals-ribbon',
  text: 'PARTY ANIMALS',
  fontId: 'LilitaOne_400Regular',
  fontSize: 70,
  ribbonColor: '#cf5a36',
  textColor: cream,
});

export const SAFARI_TRUCK: Prop = { id: 'savanna-truck', drawing: SAFARI_TRUCK_DRAWING };

/** Its flat top is 100 units above the origin. */
export const LOOKOUT_ROCK: Prop = {
  id: 'savanna-lookout-rock',
  drawing: {
    boulder: {
      shape: '-220,4! -206,-70 -150,-112 0,-116 150,-112 204,-66 222,4!',
      fill: '#ab8a7c',
      shadowWidth: 14,
      highlightWidth: 22,
      markings: {
        cracks: {
          line: ['-120,-70 -96,-44! -106,-14', '110,-76 90,-50! 120,-30'],
          stroke: '#86655e',
          width: 4,
        },
      },
    },
    stone: { shape: '150,8! 170,-36 226,-40 258,8!', fill: '#c4a592', shadowWidth: 8 },
    tussock: {
      parts: createTussock({ color: '#62844a', seedColor: cream }),
      offset: [-206, 8],
      scale: 0.55,
    },
  },
};

export const GIRAFFE_NUMERAL: Prop = {
  id: 'savanna-giraffe-numeral',
  drawing: {
    numeral: {
      shape: 'M-96 0V-56H-44V-290L-96 -262L-118 -322L-24 -384H48V-56H98V0Z',
      fill: '#f3bd55',
      outset: 5,
      shadowWidth: 10,
      markings: {
        patches: {
          shape: { center: [0, 0], radius: 17, tipCount: 3, innerRatio: 0.85 },
          fill: '#b5622f',
          outset: 4,
          copies: createStaggeredGrid({
            origin: [-132, -364],
            spacing: [56, 49],
            columnCount: 5,
            rowCount: 8,
          }).map((copy, index) => ({ ...copy, rotation: index * 41 })),
        },
      },
    },
    leaves: {
      parts: createLeaf('#4f8a5c'),
      copies: [
        { offset: [-80, 0], rotation: -62, scale: 1.3 },
        { offset: [-80, 0], rotation: -20, scale: 1.4 },
        { offset: [86, 0], rotation: 50, scale: 1.2 },
      ],
    },
    blossoms: [
      createBlossom({ center: [-80, -12], radius: 26, color: coral }),
      createBlossom({ center: [84, -8], radius: 19, color: white }),
    ],
  },
};

export const ZEBRA_CAKE: Prop = {
  id: 'savanna-zebra-cake',
  drawing: {
    stump: {
      shape: '-104,-76! 104,-76! 108,-20 124,4! -124,4! -108,-20',
      fill: '#96624a',
      shadowWidth: 12,
      markings: {
        bark: { line: ['-56,-60 -60,-14', '0,-50 2,-4', '58,-62 62,-22'], stroke: cocoa, width: 4 },
      },
    },
    cake: { parts: createCake({ color: teal, candleCount: 3 }), offset: [0, -78], scale: 1.4 },
    stripedTier: {
      shape: { x: -102, y: -166, width: 204, height: 80, cornerRadius: 14 },
      fill: white,
      shadowWidth: 7,
      markings: {
        stripes: {
          shape: '-9,-42! 11,-42! 3,-10 6,26! -8,-8',
          fill: ink,
          copies: mapRange(8, (index): Transform => ({
            offset: [index * 25 - 88, -126],
            rotation: (index % 2) * 180,
          })),
        },
      },
    },
  },
};

export const WOVEN_BASSINET: Prop = {
  id: 'savanna-woven-bassinet',
  drawing: {
    stand: {
      line: ['-70,-90 60,-12', '70,-90 -60,-12', '-112,-24 0,-4 112,-24'],
      stroke: '#96624a',
      width: 12,
    },
    pillow: { shape: { center: [-30, -176], radius: [56, 26] }, fill: white, shadowWidth: 5 },
    hood: {
      shape: '-134,-170! -116,-256 -30,-292! -44,-170!',
      fill: '#d9a662',
      shadowWidth: 8,
      markings: {
        ribs: { line: ['-44,-170 -84,-284', '-44,-170 -130,-232'], stroke: brown, width: 4 },
      },
    },
    basket: {
      shape: '-134,-172! 134,-172! 108,-96 0,-76 -108,-96',
      fill: '#e6bb78',
      shadowWidth: 10,
      markings: {
        weave: {
          line: '-8,0 8,0',
          stroke: brown,
          width: 4,
          copies: createStaggeredGrid({
            origin: [-126, -152],
            spacing: [32, 17],
            columnCount: 9,
            rowCount: 5,
          }),
        },
      },
    },
    rim: { line: '-136,-172 136,-172', stroke: cream, width: 14 },
    blanket: {
      shape: '10,-186! 60,-194 104,-182! 98,-116! 56,-108 16,-116!',
      fill: '#7fb8a4',
      shadowWidth: 5,
      markings: {
        spots: {
          shape: { dots: '36,-166,5 76,-168,5 56,-146,5 34,-128,5 80,-130,5' },
          fill: cream,
        },
      },
    },
  },
};
