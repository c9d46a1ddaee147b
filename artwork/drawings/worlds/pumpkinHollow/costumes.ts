import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { HairStyle } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, butter, cocoa, cream, ink, lime, orange, plum, red, rose, tan, teal, yellow } =
  COLORS;

export const LONG_CURLS: HairStyle = {
  back: [{ center: [0, -8], radius: [98, 76], lobeCount: 12, lobeDepth: 0.12 }],
  fringe: '-84,20! -72,-52 0,-84 72,-52 84,20! 66,0 58,-24! 34,-26 16,-46! -10,-28 -44,-26! -62,-4',
  trailing: {
    outline:
      '0,-80 84,-50 102,-6! 120,24 110,48! 128,82 108,106! 102,138 66,138! 0,130 -66,140! -104,142 -112,110! -134,84 -114,50! -124,22 -102,-6! -84,-50',
    strands: [
      '-96,30 -106,48 -92,60 -88,48',
      '-102,82 -108,102 -88,112 -84,96',
      '96,30 104,48 92,60 88,48',
      '100,84 102,104 84,112 82,96',
    ],
  },
};

export const WITCH_HAT: Drawing = {
  cone: {
    shape: '-58,14! -30,-64 6,-124 50,-132 84,-98! 40,-98 40,-50 60,14!',
    fill: '#6b44a0',
    shadowWidth: 10,
    markings: { band: { line: '-60,-8 0,-10 60,-8', stroke: orange, width: 24 } },
  },
  brim: {
    shape: '-132,30! -66,2 0,0 66,2 132,24! 66,32 0,26 -66,34',
    fill: '#6b44a0',
    shadowWidth: 5,
    highlightWidth: 4,
  },
  marigold: createBlossom({ center: [-34, -10], radius: 21, color: yellow, centerColor: red }),
};

export const WITCH_DRESS: Outfit = {
  sleeveColor: '#6b44a0',
  trouserColor: lime,
  shoeColor: ink,
  torso: {
    petticoat: {
      shape: { center: [0, -72], radius: [98, 24], lobeCount: 14, lobeDepth: 0.2 },
      fill: orange,
    },
    dress: {
      shape:
        '-32,-196! 32,-196! 46,-136 92,-78! 60,-84! 46,-62! 20,-78! 0,-58! -20,-78! -46,-62! -60,-84! -92,-78! -46,-136',
      fill: '#8557bd',
      shadowWidth: 10,
      markings: {
        stars: createSparkles({ points: '-42,-96,10 0,-98,10 42,-96,10', color: butter }),
      },
    },
    sash: { line: '-44,-132 0,-126 44,-132', stroke: orange, width: 11 },
    buttons: { shape: { dots: '2,-164,4 2,-148,4' }, fill: butter },
  },
};

export const BROOM: Drawing = {
  broom: {
    rotation: 8,
    parts: {
      handle: { line: '0,-110 0,110', stroke: brown, width: 9 },
      bristles: {
        shape: '-12,100! 12,100! 34,150 38,196! 18,184! 8,200! -6,186! -20,198! -38,192! -32,148',
        fill: yellow,
        shadowWidth: 7,
      },
      binding: { line: '-16,114 16,114', stroke: red, width: 8 },
    },
  },
};

export const TREAT_PAIL: Drawing = {
  handle: { line: '-30,52 -22,8 0,-4 22,8 30,52', stroke: plum, width: 4 },
  sweets: [
    { shape: { dots: '-14,42,12' }, fill: lime },
    { shape: { dots: '10,40,13' }, fill: rose },
  ],
  pail: { shape: '-32,44! 32,44! 42,76 24,104 -24,104 -42,76', fill: orange, shadowWidth: 7 },
  carving: {
    shape: ['-22,72! -14,58! -6,72!', '6,72! 14,58! 22,72!', '-20,82! 0,86 20,82! 0,97'],
    fill: cocoa,
  },
};

export const SKELETON_TOP_HAT: Drawing = {
  crown: {
    shape: '-36,2! -44,-66! 44,-66! 36,2!',
    fill: teal,
    shadowWidth: 7,
    markings: { band: { line: '-44,-14 44,-14', stroke: yellow, width: 15 } },
  },
  brim: { line: '-58,0 0,4 58,0', stroke: teal, width: 13 },
};

export const SWIRL_LOLLIPOP: Drawing = {
  stick: { line: '-4,20 14,-60', stroke: tan, width: 7 },
  candy: { shape: { center: [20, -84], radius: 36 }, fill: orange, shadowWidth: 5 },
  swirl: {
    line: '20,-84 28,-90 20,-100 6,-88 16,-70 38,-76 40,-102 18,-114',
    stroke: cream,
    width: 6,
  },
};
