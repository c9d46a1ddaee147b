import { createArchedRibbon } from '@/artwork/drawings/props/archedRibbon';
import { createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Prop } from '@/artwork/engine/characters/sprite';
import { mapRange } from '@/artwork/engine/core/geometry';
import { RIPE_BANANA } from './costumes';
import { BONGO_DRAWING, createJungleBlooms, JUNGLE_BOUGH } from './scenery';

const { brown, cocoa, cream, forest, ink, lime, orange, red, rose, white, yellow } = COLORS;

export const GO_WILD_RIBBON = createArchedRibbon({
  id: 'jungle-go-wild-ribbon',
  text: 'Let’s Go Wild!',
  fontId: 'Chewy_400Regular',
  fontSize: 80,
  ribbonColor: '#e2603a',
  textColor: white,
});

export const GO_BANANAS_RIBBON = createArchedRibbon({
  id: 'jungle-go-bananas-ribbon',
  text: 'GO BANANAS!',
  fontId: 'LilitaOne_400Regular',
  fontSize: 76,
  ribbonColor: '#fbcf45',
  textColor: cocoa,
});

export const SLOTH_BOUGH: Prop = { id: 'jungle-sloth-bough', drawing: JUNGLE_BOUGH };

export const JUNGLE_BONGOS: Prop = { id: 'jungle-bongos', drawing: BONGO_DRAWING };

/** Its top is 110 units above the origin. */
export const FALLEN_TRUNK: Prop = {
  id: 'jungle-fallen-trunk',
  drawing: {
    trunk: {
      shape: { x: -270, y: -114, width: 520, height: 116, cornerRadius: 40 },
      fill: '#96623e',
      shadowWidth: 16,
      highlightWidth: 8,
      markings: {
        bark: {
          line: ['-220,-76 -90,-80', '-150,-44 20,-42', '10,-80 160,-76', '90,-34 180,-38'],
          stroke: cocoa,
          width: 4,
        },
      },
    },
    cutEnd: { shape: { center: [236, -56], radius: [38, 57] }, fill: '#efcf9c' },
    growthRings: {
      line: [
        { center: [236, -56], radius: [23, 37] },
        { center: [236, -56], radius: [9, 16] },
      ],
      stroke: brown,
      width: 3.5,
    },
    leaves: {
      parts: createLeaf(forest),
      offset: [-236, -6],
      copies: [
        { rotation: -70, scale: 1.2 },
        { rotation: -20, scale: 1.3 },
        { rotation: 70, scale: 1.1 },
      ],
    },
    bloom: createJungleBlooms({ points: '-236,-22,34', color: rose }),
  },
};

export const FRUIT_FEAST: Prop = {
  id: 'jungle-fruit-feast',
  drawing: {
    pineappleCrown: {
      shape: '0,0! -15,-50 0,-104! 15,-50',
      fill: '#2f8058',
      offset: [-30, -206],
      copies: [-50, -25, 0, 25, 50].map((rotation) => ({
        rotation,
        scale: 1 - Math.abs(rotation) / 200,
      })),
    },
    pineapple: {
      shape: { center: [-30, -140], radius: [56, 78] },
      fill: yellow,
      shadowWidth: 10,
      markings: {
        lattice: {
          line: mapRange(6, (index) => `-70,${index * 34 - 140} 70,${index * 34 - 30}`),
          stroke: '#d9862c',
          width: 3.5,
          offset: [-30, -140],
          copies: [{}, { isFlipped: true }],
        },
      },
    },
    bananas: {
      parts: RIPE_BANANA,
      copies: [
        { offset: [44, -90], rotation: -4, scale: 1.2 },
        { offset: [62, -82], rotation: 24, scale: 1.2 },
      ],
    },
    mangoes: [red, orange, lime].map((fill, index): Part => ({
      shape: { center: [index * 62 - 92, -84], radius: [36, 32] },
      fill,
      shadowWidth: 7,
    })),
    bowl: {
      shape: '-146,-74! 146,-74! 110,-16 60,2! -60,2! -110,-16',
      fill: '#a5633e',
      shadowWidth: 10,
      markings: {
        zigzag: { line: `M-132 -52${'l16 20l16 -20'.repeat(9)}`, stroke: cream, width: 5 },
      },
    },
  },
};

export const MORPHO_PAIR: Prop = {
  id: 'jungle-morpho-pair',
  drawing: {
    butterflies: ['#4aa5ea', yellow].map((fill, index): Part => ({
      offset: [index * 84, index * -96],
      rotation: index * 44 - 20,
      scale: 1 - index * 0.3,
      parts: {
        wings: {
          shape: ['0,0! 18,-40 54,-46 50,-8', '0,0! 40,2 40,32 14,32'],
          fill,
          shadowWidth: 4,
          markings: { spots: { shape: { dots: '38,-28,7 28,17,5' }, fill: white } },
          copies: [{}, { isFlipped: true }],
        },
        body: { line: '0,-16 0,22', stroke: ink, width: 8 },
        antennae: { line: '-10,-38 0,-16! 10,-38', stroke: ink, width: 2.5 },
      },
    })),
  },
};
