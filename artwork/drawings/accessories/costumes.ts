import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { SHIRT_STRIPES, TORSO } from './outfits';

const { cream, lilac, navy, silver, sky, white, yellow } = COLORS;

const HELMET: Shape = { center: [0, -14], radius: [118, 112] };

export function createSpacesuit(trimColor: string): Outfit {
  return {
    sleeveColor: white,
    trouserColor: white,
    gloveColor: trimColor,
    shoeColor: trimColor,
    limbWidth: 1.1,
    back: {
      airTank: {
        shape: { x: -80, y: -200, width: 120, height: 116, cornerRadius: 24 },
        fill: silver,
        shadowWidth: 10,
      },
    },
    torso: {
      suit: {
        shape: TORSO,
        fill: white,
        shadowWidth: 12,
        markings: { belt: { line: '-64,-96 0,-86 64,-96', stroke: trimColor, width: 11 } },
      },
      panel: { shape: { x: -20, y: -152, width: 54, height: 38, cornerRadius: 8 }, fill: navy },
      button: { shape: { center: [-6, -133], radius: 6 }, fill: yellow },
      gauges: { line: ['10,-139 24,-139', '10,-127 24,-127'], stroke: sky, width: 4 },
    },
    helmet: {
      back: { visor: { shape: HELMET, fill: '#a9d9ee' } },
      front: {
        rim: { line: HELMET, stroke: white, width: 8 },
        glint: { line: '50,-100 78,-80 94,-52', stroke: white, width: 7, opacity: 0.8 },
        collar: { shape: { tube: '-52,84,20 0,94,22 52,84,20' }, fill: trimColor, shadowWidth: 5 },
      },
    },
  };
}

export function createFairyCostume(color: string): Outfit {
  const createPetals = (rotations: number[], fill: string): Part => ({
    shape: '0,-6! 30,46 0,94! -30,46',
    fill,
    shadowWidth: 7,
    offset: [0, -138],
    copies: rotations.map((rotation) => ({ rotation })),
  });
  return {
    shoeColor: color,
    back: {
      wings: {
        shape: ['10,0! 80,-86 156,-96 146,-24', '10,0! 110,-4 130,50 70,56'],
        fill: '#e2f6f3',
        shadowWidth: 10,
        markings: {
          veins: { line: ['30,-8 90,-50 134,-76', '40,10 106,34'], stroke: white, width: 3 },
        },
        offset: [0, -150],
        copies: [{}, { isFlipped: true }],
      },
    },
    torso: {
      outerPetals: createPetals([-52, 52], color),
      innerPetals: createPetals([-27, 27], getHighlightColor(color, 0.35)),
      frontPetal: createPetals([0], color),
      bodice: {
        shape: '-32,-196! 32,-196! 40,-160 34,-122! -34,-122! -40,-160',
        fill: color,
        shadowWidth: 7,
      },
      sash: { line: '-35,-124 0,-119 35,-124', stroke: yellow, width: 8 },
      star: { shape: { center: [2, -154], radius: 11, tipCount: 5 }, fill: cream, outset: 1 },
    },
  };
}

export function createMermaidCostume(tailColor: string): Outfit {
  return {
    torso: {
      shirt: {
        shape: '-30,-196! 30,-196! 42,-160 48,-116! -48,-116! -42,-160',
        fill: lilac,
        shadowWidth: 7,
        markings: { stripes: SHIRT_STRIPES },
      },
    },
    lowerBody: {
      fins: {
        shape: ['-92,-30! -106,-80 -150,-102! -146,-54', '-92,-34! -140,-42 -176,-12! -126,-2'],
        fill: getHighlightColor(tailColor, 0.4),
        shadowWidth: 7,
      },
      tail: {
        shape: '-40,-124! 40,-124! 54,-70 16,-14 -50,-6 -104,-32! -58,-44 -42,-80',
        fill: tailColor,
        shadowWidth: 12,
        markings: {
          scales: {
            line: '-8,0 0,7 8,0',
            stroke: getHighlightColor(tailColor, 0.55),
            width: 2.6,
            copies: createStaggeredGrid({
              origin: [-56, -102],
              spacing: [22, 22],
              columnCount: 6,
              rowCount: 4,
            }),
          },
        },
      },
    },
  };
}
