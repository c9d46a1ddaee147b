import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createEye } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, red, rose, teal, white, yellow } = COLORS;

const HAIR_COLOR = '#2c2028';

const BRAIDS = ['-66,-30 -96,20 -108,82', '-60,-20 -84,36 -90,100', '-54,0 -70,50 -71,110'];

const RANCHER_BASE = createChild({
  skinColor: '#84523a',
  hairColor: HAIR_COLOR,
  hasLashes: true,
  features: {
    eyesWithSclera: {
      parts: createEye({ expression: 'joy', hasSclera: true }),
      copies: [{ offset: [-25, 10] }, { offset: [38, 10] }],
    },
  },
  hairStyle: { back: [{ center: [0, -12], radius: [86, 72] }], fringe: HAIR_STYLES.puffs.fringe },
});

export const RANCHER: BipedSpecies = {
  ...RANCHER_BASE,
  tags: ['cowgirl'],
  portraitSize: 290,
  trailingHair: {
    boxBraids: {
      copies: [{}, { isFlipped: true }],
      parts: {
        braids: { line: BRAIDS, stroke: HAIR_COLOR, width: 15 },
        plaiting: { line: BRAIDS, stroke: '#5c4650', width: 7, dashArray: '2 12' },
        beads: { shape: { dots: '-108,86,9 -71,114,9' }, fill: yellow },
        middleBead: { shape: { dots: '-90,104,9' }, fill: rose },
      },
    },
  },
};

export const RANCH_HAT: Drawing = {
  crown: {
    shape: '-58,22! -50,-36 -28,-54 0,-44 28,-54 50,-36 58,22!',
    fill: '#e3b06c',
    shadowWidth: 8,
    markings: { band: { line: '-60,2 0,6 60,2', stroke: teal, width: 14 } },
  },
  brim: {
    shape: '-124,-14! -80,10 0,14 80,10 124,-14! 104,28 0,36 -104,28',
    fill: '#e3b06c',
    outset: 2,
    shadowWidth: 6,
  },
  badge: { shape: { center: [0, -14], radius: 16, tipCount: 5 }, fill: white, outset: 1 },
};

export function createBandana(color: string): Drawing {
  return {
    cloth: {
      shape: '-42,-8! 0,0 42,-8! 26,22 0,42! -26,22',
      fill: color,
      outset: 2,
      shadowWidth: 4,
    },
    spots: { shape: { dots: '-22,6,3 0,12,3 22,6,3 0,28,3' }, fill: white },
  };
}

export const COWBELL: Drawing = {
  collar: { line: '-52,-8 -26,4 0,6', stroke: red, width: 12 },
  clapper: { shape: { center: [0, 50], radius: 7 }, fill: brown },
  bell: { shape: '-12,8! 12,8! 21,44! -21,44!', fill: yellow, outset: 3, shadowWidth: 5 },
};
