import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, cocoa, coral, cream, red, silver, tan, yellow } = COLORS;

const HAIR_COLOR = '#3f2a2c';

export const FOSSIL_HUNTER = createChild({
  skinColor: '#bd8156',
  hairColor: HAIR_COLOR,
  hasLashes: true,
  hairStyle: { back: [{ center: [0, -12], radius: [86, 72] }], fringe: HAIR_STYLES.puffs.fringe },
  features: {
    braids: {
      parts: {
        plait: {
          shape: [
            { dots: '-72,44,16 -70,66,16 -65,88,15 -62,108,13' },
            '-62,116! -76,146! -60,150 -46,144!',
          ],
          fill: HAIR_COLOR,
        },
        strands: {
          line: ['-82,50 -66,60', '-79,72 -62,82', '-73,94 -58,102'],
          stroke: '#6d4d47',
          width: 3,
        },
        tie: { line: '-70,121 -53,120', stroke: coral, width: 9 },
      },
      copies: [{}, { offset: [4, 0], isFlipped: true }],
    },
    glasses: {
      line: [
        { center: [-26, 9], radius: 23 },
        { center: [38, 9], radius: 23 },
        '-3,6 6,2 15,6',
        '-49,5 -74,0',
        '61,5 77,0',
      ],
      stroke: '#17807f',
      width: 5,
    },
  },
});

export const FIELD_HAT: Drawing = {
  crown: {
    shape: '-66,18! -54,-28 0,-44 54,-28 66,18!',
    fill: '#ecd19a',
    shadowWidth: 8,
    markings: { band: { line: '-70,4 0,-2 70,4', stroke: coral, width: 15 } },
  },
  brim: {
    shape: '-108,34! -66,10 0,4 66,10 108,34! 0,26',
    fill: '#ecd19a',
    outset: 3,
    shadowWidth: 5,
  },
};

export const FIELD_VEST: Outfit = {
  sleeveColor: yellow,
  trouserColor: '#3d7f72',
  shoeColor: cocoa,
  torso: {
    shirt: {
      shape: TORSO,
      fill: yellow,
      shadowWidth: 7,
      markings: { waistband: { shape: '-70,-92! 70,-92! 70,-40! -70,-40!', fill: '#3d7f72' } },
    },
    vest: {
      parts: {
        panel: {
          shape: '-16,-196! -36,-194! -56,-140 -62,-84! -14,-86!',
          fill: '#d9643f',
          shadowWidth: 5,
        },
        pocket: { shape: { x: -50, y: -122, width: 28, height: 26, cornerRadius: 5 }, fill: cream },
      },
      copies: [{}, { isFlipped: true }],
    },
  },
};

export const FOSSIL_BRUSH: Drawing = {
  brush: {
    rotation: 16,
    parts: {
      handle: { line: '0,22 0,-46', stroke: red, width: 13 },
      bristles: {
        shape: '-18,-56! -26,-104! 0,-110 26,-104! 18,-56!',
        fill: brown,
        markings: {
          hairs: {
            line: ['-9,-60 -13,-104', '0,-60 0,-106', '9,-60 13,-104'],
            stroke: tan,
            width: 3,
          },
        },
      },
      ferrule: { shape: { x: -20, y: -62, width: 40, height: 20, cornerRadius: 4 }, fill: silver },
    },
  },
};
