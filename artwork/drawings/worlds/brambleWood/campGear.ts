import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createChild } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { brown, butter, cocoa, cream, navy, orange, red, slate, tan, teal, white, yellow } = COLORS;

const HAIR_COLOR = '#d2602e';

export const CAMPER = createChild({
  skinColor: '#fde0c8',
  hairColor: HAIR_COLOR,
  hairStyle: {
    back: [{ center: [0, -30], radius: [100, 80], lobeCount: 13, lobeDepth: 0.13 }],
    fringe: '-80,-6! -66,-58 0,-84 66,-58 80,-6! 50,-44 0,-48 -50,-44',
  },
  features: {
    curls: {
      shape: { dots: '-66,-30,18 -42,-46,21 -10,-50,22 24,-50,21 52,-44,19 70,-26,15' },
      fill: HAIR_COLOR,
    },
    ringlets: {
      line: '-9,4 -6,-7 6,-7 8,3 0,5',
      stroke: '#f0975a',
      width: 3,
      copies: [
        ...distributeAlong('-84,-24 -48,-78 0,-92 48,-78 84,-24', 7),
        ...distributeAlong('-54,-48 0,-54 60,-48', 4),
      ],
    },
    freckles: {
      shape: {
        dots: '-38,28,2 -29,32,2 -46,34,2 -37,38,1.8 48,28,2 40,32,2 57,33,2 49,38,1.8 2,18,1.5 11,18,1.5',
      },
      fill: '#b8683e',
    },
  },
});

export const CAMP_SHIRT: Outfit = {
  sleeveColor: teal,
  trouserColor: '#8a6242',
  shoeColor: red,
  back: {
    rucksack: {
      shape: { x: -84, y: -182, width: 80, height: 104, cornerRadius: 24 },
      fill: yellow,
      shadowWidth: 8,
    },
  },
  torso: {
    shirt: {
      shape: TORSO,
      fill: teal,
      shadowWidth: 7,
      markings: {
        plaid: {
          line: [
            '-30,-200 -34,-80',
            '0,-200 0,-80',
            '30,-200 34,-80',
            '-60,-166 60,-166',
            '-60,-138 60,-138',
            '-60,-110 60,-110',
          ],
          stroke: navy,
          width: 11,
          opacity: 0.3,
        },
        straps: {
          line: ['-30,-196 -32,-150 -56,-118', '32,-196 36,-150 56,-118'],
          stroke: yellow,
          width: 11,
        },
        waistband: { shape: '-70,-90! 70,-90! 70,-40! -70,-40!', fill: '#8a6242' },
      },
    },
  },
};

export const MARSHMALLOW_STICK: Drawing = {
  stick: {
    rotation: 42,
    parts: {
      twig: { line: '0,26 0,-146', stroke: brown, width: 6 },
      marshmallows: {
        shape: { x: -17, y: -15, width: 34, height: 30, cornerRadius: 9 },
        fill: white,
        markings: { crust: { shape: { center: [18, 0], radius: [14, 24] }, fill: tan } },
        copies: [{ offset: [0, -118] }, { offset: [0, -84] }],
      },
    },
  },
};

export const CAMP_LANTERN: Drawing = {
  lantern: {
    offset: [8, 6],
    parts: {
      handle: { line: '-20,36 -16,6 0,-2 16,6 20,36', stroke: slate, width: 4 },
      globe: { shape: { x: -24, y: 38, width: 48, height: 54, cornerRadius: 16 }, fill: butter },
      flame: { shape: '0,50! 10,74 0,84 -10,74', fill: orange },
      frame: {
        shape: [
          '-28,42! -16,26! 16,26! 28,42!',
          { x: -28, y: 88, width: 56, height: 14, cornerRadius: 5 },
        ],
        fill: red,
      },
    },
  },
};

export const LARGE_ACORN: Drawing = {
  acorn: {
    offset: [12, -4],
    parts: {
      nut: { shape: '-32,-56! 32,-56! 26,-16 0,4! -26,-16', fill: '#e9ab4c', shadowWidth: 7 },
      cap: {
        shape: ['-39,-48! -28,-74 0,-82 28,-74 39,-48!', { tube: '0,-78,9 6,-98,7' }],
        fill: '#7d5038',
        markings: {
          scales: {
            line: [
              '-28,-58 -19,-53 -10,-58! 0,-53 10,-58! 19,-53 28,-58',
              '-18,-70 -9,-65 0,-70! 9,-65 18,-70',
            ],
            stroke: tan,
            width: 2.5,
          },
        },
      },
    },
  },
};

/** Attaches at the neck, because a held item is drawn behind the torso. */
export const SLUNG_BANJO: Drawing = {
  banjo: {
    offset: [-6, 74],
    rotation: -22,
    parts: {
      neck: {
        shape: [
          { x: 20, y: -8, width: 140, height: 16, cornerRadius: 3 },
          { x: 152, y: -14, width: 38, height: 28, cornerRadius: 8 },
          { dots: '162,-18,5 180,-18,5 162,18,5 180,18,5' },
        ],
        fill: '#c98a4e',
      },
      rim: { shape: { center: [0, 0], radius: 44 }, fill: yellow, shadowWidth: 4 },
      drumhead: { shape: { center: [0, 0], radius: 34 }, fill: cream },
      strings: { line: ['-16,-4 156,-4', '-16,4 156,4'], stroke: cocoa, width: 1.6 },
      bridge: { line: '-16,-12 -16,12', stroke: cocoa, width: 6 },
      paws: { shape: { dots: '-36,-8,17 130,8,13' }, fill: '#3f3a4d' },
    },
  },
};
