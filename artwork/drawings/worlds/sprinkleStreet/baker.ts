import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createDress } from '@/artwork/drawings/accessories/outfits';
import type { BipedSpecies, Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye, createMouth } from '@/artwork/engine/characters/face';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

const { coral, ink, pink, rose, slate, teal, white } = COLORS;

const HAIR_COLOR = '#7d4d30';
const SKIN_COLOR = '#fbd9c2';

const ALMOND_EYE: Drawing = {
  sclera: {
    shape: '-13,4! -7,-9 5,-11 14,-1! 7,9 -5,10',
    fill: white,
    markings: { pupil: { parts: createEye({ expression: 'joy' }), scale: 1.2 } },
  },
  upperLid: { line: '-13,4 -7,-9 5,-11 14,-2! 18,-4', stroke: ink, width: 2.8 },
  brow: { line: '-9,-25 2,-27 13,-21', stroke: HAIR_COLOR, width: 3.4 },
};

/** A girl with Down syndrome: a round face, upturned almond eyes, a small nose and small, low ears. */
export const BAKER_CHILD: BipedSpecies = {
  name: 'child',
  tags: ['baker', 'chef'],
  color: SKIN_COLOR,
  proportions: { width: 0.92, height: 0.96, limbWidth: 0.8 },
  hatAnchor: { offset: [0, -70], rotation: -4 },
  createHead: ({ color, expression }) => ({
    pigtails: {
      parts: {
        hair: {
          shape: '-74,-40! -112,-50 -140,-14 -136,26 -150,48! -108,40 -90,0',
          fill: HAIR_COLOR,
          shadowWidth: 7,
        },
        strand: {
          line: '-104,-32 -122,-6 -122,26',
          stroke: getHighlightColor(HAIR_COLOR),
          width: 3,
        },
      },
      copies: [{}, { isFlipped: true }],
    },
    backHair: { shape: { center: [0, -12], radius: [86, 72] }, fill: HAIR_COLOR },
    ears: { shape: { dots: '-79,24,12 81,23,12' }, fill: getShadowColor(color, 0.3) },
    head: {
      shape: '0,-70 62,-48 80,14 60,60 2,74 -58,60 -78,14 -62,-48',
      fill: color,
      shadowWidth: 5,
    },
    fringe: {
      shape: '-81,10! -70,-52 0,-82 70,-52 82,10! 60,-28! 28,-28! 22,-42! 14,-28! -56,-28!',
      fill: HAIR_COLOR,
    },
    ribbons: {
      parts: createBowTie(rose),
      copies: [
        { offset: [-84, -40], rotation: -56, scale: 0.62 },
        { offset: [84, -40], rotation: 56, scale: 0.62 },
      ],
    },
    face: {
      offset: [3, 10],
      parts: {
        cheeks: [
          createBlush({ center: [-48, 26], color: '#f9a09c' }),
          createBlush({ center: [48, 26], color: '#f9a09c' }),
        ],
        eyes: {
          parts: ALMOND_EYE,
          copies: [
            { offset: [32, 0], rotation: -2 },
            { offset: [-32, 0], rotation: 2, isFlipped: true },
          ],
        },
        nose: { line: '-6,17 0,20 6,17', stroke: getShadowColor(color, 1.8), width: 3 },
        mouth: { parts: createMouth(expression), offset: [0, 33], stretch: [1.15, 0.95] },
      },
    },
  }),
};

export const BAKER_HAT: Drawing = {
  puff: { shape: { dots: '-44,-48,32 0,-66,38 44,-48,32 0,-34,34' }, fill: white, shadowWidth: 9 },
  band: {
    shape: '-52,10! -50,-24! 0,-28 50,-24! 52,10! 0,4',
    fill: white,
    shadowWidth: 4,
    markings: { stripe: { line: '-54,-4 0,-10 54,-4', stroke: pink, width: 8 } },
  },
};

export const BAKER_APRON: Outfit = {
  sleeveColor: teal,
  shoeColor: rose,
  torso: {
    ...createDress(teal).torso,
    apron: {
      shape: '-24,-164! 26,-164! 30,-128! 52,-76 0,-62 -50,-76 -28,-128!',
      fill: white,
      shadowWidth: 5,
    },
    waistband: { line: '-58,-130 0,-125 58,-130', stroke: rose, width: 8 },
    pocket: { shape: '1,-78! -17,-96 -10,-110 1,-102! 12,-110 19,-96', fill: rose },
  },
};

export const BAKER_WHISK: Drawing = {
  whisk: {
    rotation: 56,
    parts: {
      wires: {
        line: ['0,-34! -22,-84 0,-112 22,-84 0,-34!', '0,-34! -9,-84 0,-112 9,-84 0,-34!'],
        stroke: slate,
        width: 3.5,
      },
      handle: { line: '0,20 0,-34', stroke: coral, width: 12 },
      batter: {
        shape: { center: [2, -106], radius: [20, 14], lobeCount: 6, lobeDepth: 0.2 },
        fill: pink,
      },
    },
  },
};
