import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { HairStyle } from '@/artwork/drawings/species/child';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { brown, butter, cocoa, coral, orange, plum, red, silver, slate, tan, teal, white, yellow } =
  COLORS;

const BRAID_COLOR = '#2e1f28';

export const CORNROWS: HairStyle = {
  back: [{ center: [0, -12], radius: [83, 72] }],
  fringe: '-79,4! -68,-52 0,-82 68,-52 80,4! 56,-28 4,-40 -52,-28',
};

export const CORNROW_BRAIDS: Drawing = {
  partings: {
    line: [
      '-62,-24 -62,-44 -52,-64',
      '-38,-35 -36,-58 -26,-78',
      '-12,-40 -11,-62 -7,-83',
      '16,-40 15,-62 11,-83',
      '42,-35 40,-58 30,-77',
      '65,-22 64,-44 54,-63',
    ],
    stroke: '#8f5c42',
    width: 3,
  },
  plaits: {
    line: [
      '-50,-36 -49,-54 -40,-70',
      '-25,-44 -23,-62 -17,-78',
      '2,-46 2,-80',
      '29,-44 27,-62 21,-78',
      '54,-36 52,-54 43,-69',
    ],
    stroke: '#54404a',
    width: 9,
    dashArray: '0.5 11',
  },
  braids: {
    parts: {
      strands: {
        line: ['-80,30 -92,56 -96,84', '-68,48 -74,70 -74,94'],
        stroke: BRAID_COLOR,
        width: 14,
        dashArray: '1 9',
      },
      upperBeads: { shape: { dots: '-96,86,7 -74,96,7' }, fill: yellow },
      lowerBeads: { shape: { dots: '-97,98,6 -74,108,6' }, fill: coral },
    },
    copies: [{}, { isFlipped: true, offset: [3, 0] }],
  },
};

export const KNIGHT_ARMOR: Outfit = {
  sleeveColor: silver,
  trouserColor: silver,
  shoeColor: slate,
  limbWidth: 0.92,
  back: {
    cape: {
      shape: '-36,-190! 36,-190! 66,-50! -20,-36 -84,-48 -140,-44! -100,-120',
      fill: red,
      shadowWidth: 12,
    },
  },
  torso: {
    tabard: {
      shape: '-34,-196! 34,-196! 54,-140 62,-62! 0,-52! -62,-62! -54,-140',
      fill: '#3e6fc0',
      shadowWidth: 9,
      markings: {
        hem: { line: '-64,-64 0,-54! 64,-64', stroke: yellow, width: 12 },
        belt: { line: '-60,-100 0,-94 60,-100', stroke: cocoa, width: 12 },
      },
    },
    emblem: {
      shape: { center: [2, -140], radius: 25, tipCount: 9, innerRatio: 0.62 },
      fill: yellow,
    },
    buckle: { shape: { center: [2, -94], radius: 9 }, fill: yellow },
    pauldrons: {
      shape: '-26,-186! -60,-190 -78,-158! -40,-156!',
      fill: '#e2e8f0',
      shadowWidth: 5,
      copies: [{}, { isFlipped: true }],
    },
    shield: {
      shape: '-44,-42! 0,-52! 44,-42! 38,18 0,56! -38,18',
      fill: yellow,
      outset: 3,
      offset: [-92, -104],
      rotation: -8,
      markings: {
        field: {
          shape: '-36,-36! 0,-44! 36,-36! 31,14 0,46! -31,14',
          fill: white,
          markings: {
            chevrons: { line: ['-40,6 0,-22! 40,6', '-40,36 0,8! 40,36'], stroke: red, width: 13 },
          },
        },
      },
    },
  },
};

export const WOODEN_SWORD: Drawing = {
  sword: {
    rotation: 14,
    parts: {
      blade: {
        shape: '-12,-22! -12,-122! 0,-144! 12,-122! 12,-22!',
        fill: tan,
        shadowWidth: 5,
        outset: 2,
      },
      groove: { line: '0,-34 0,-116', stroke: brown, width: 2.5 },
      hilt: { line: ['-26,-22 26,-22', '0,-20 0,24'], stroke: cocoa, width: 11 },
    },
  },
};

export const WIZARD_CURLS: HairStyle = {
  back: [{ center: [0, -14], radius: [98, 72], lobeCount: 13, lobeDepth: 0.14 }],
  fringe:
    '-82,4! -70,-54 0,-80 70,-54 82,4! 66,-10 58,-30! 40,-24 26,-38! 6,-28 -12,-40! -32,-26 -50,-34! -62,-10',
};

export const WIZARD_FRECKLES: Drawing = {
  freckles: {
    shape: {
      dots: '-48,30,2.3 -38,26,2.3 -30,33,2.3 -42,39,2.3 -20,28,2 -4,18,1.8 14,17,1.8 32,28,2 42,33,2.3 50,26,2.3 59,31,2.3 52,40,2.3',
    },
    fill: '#b5683f',
  },
};

export const WIZARD_ROBE: Outfit = {
  sleeveColor: teal,
  trouserColor: plum,
  shoeColor: orange,
  limbWidth: 0.95,
  torso: {
    robe: {
      shape: '-32,-196! 32,-196! 58,-130 84,-48! 0,-36 -84,-48! -58,-130',
      fill: teal,
      shadowWidth: 12,
      markings: {
        stars: createSparkles({
          points: '-40,-76,13 4,-86,12 46,-74,13 -20,-152,11 24,-148,10',
          color: butter,
        }),
        hem: { line: '-86,-48 0,-37 86,-48', stroke: yellow, width: 16 },
      },
    },
    sash: { line: ['-58,-120 0,-112 58,-120', '26,-114 34,-92'], stroke: orange, width: 9 },
  },
};

export const WIZARD_HAT: Drawing = {
  cone: {
    shape: '-62,12! -36,-60 -14,-116 -60,-128! -6,-146 30,-100 62,12!',
    fill: teal,
    shadowWidth: 10,
    markings: {
      stars: createSparkles({ points: '-12,-40,15 22,-62,11 4,-100,10', color: butter }),
    },
  },
  brim: { shape: { tube: '-82,20,16 0,8,26 82,20,16' }, fill: yellow, shadowWidth: 5 },
  charm: { shape: { center: [-66, -120], radius: 14, tipCount: 5 }, fill: yellow, outset: 2 },
};

export const JESTER_CAP: Drawing = {
  sidePoints: {
    shape: { tube: '-20,-4,44 -44,-46,30 -76,-44,6' },
    fill: teal,
    shadowWidth: 5,
    copies: [{}, { isFlipped: true }],
  },
  middlePoint: { shape: '-26,4! -14,-50 4,-84! 18,-46 26,4!', fill: red, shadowWidth: 5 },
  band: { line: '-42,10 0,4 42,10', stroke: yellow, width: 15 },
  bells: { shape: { dots: '-80,-38,10 4,-88,10 80,-38,10' }, fill: yellow },
};

export const GNOME_LANTERN: Drawing = {
  handle: { line: '-6,30 6,-2 22,30', stroke: cocoa, width: 4 },
  pane: { shape: { x: -14, y: 32, width: 44, height: 52, cornerRadius: 10 }, fill: butter },
  flame: { shape: '8,42! 18,64 8,74 -2,64', fill: orange },
  frame: { line: ['-12,32 28,32', '-12,84 28,84'], stroke: cocoa, width: 9 },
};
