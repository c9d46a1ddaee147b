import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { butter, coral, cream, ink, navy, orange, plum, red, rose, slate, teal, white, yellow } =
  COLORS;

export function createBraidedJacket({
  color,
  trouserColor,
}: {
  color: string;
  trouserColor: string;
}): Outfit {
  return {
    sleeveColor: color,
    trouserColor,
    shoeColor: ink,
    back: {
      coattails: {
        shape: '-44,-120! 44,-120! 72,-44! 20,-70! -20,-70! -72,-44!',
        fill: getShadowColor(color),
      },
    },
    torso: {
      jacket: {
        shape: TORSO,
        fill: color,
        shadowWidth: 9,
        markings: {
          trousers: {
            shape: { x: -70, y: -88, width: 140, height: 40, cornerRadius: 0 },
            fill: trouserColor,
          },
          belt: { line: '-60,-92 0,-86 60,-92', stroke: yellow, width: 9 },
        },
      },
      braid: {
        parts: {
          cord: { line: '-20,0 22,0', stroke: yellow, width: 4 },
          buttons: { shape: { dots: '-21,0,5 23,0,5' }, fill: butter },
        },
        copies: [{ offset: [0, -154] }, { offset: [0, -134] }, { offset: [0, -114] }],
      },
      epaulettes: {
        shape: { center: [-46, -178], radius: [19, 11], lobeCount: 8, lobeDepth: 0.2 },
        fill: yellow,
        copies: [{}, { isFlipped: true }],
      },
    },
  };
}

export function createHarlequinSuit({
  color,
  diamondColor,
}: {
  color: string;
  diamondColor: string;
}): Outfit {
  return {
    trouserColor: color,
    shoeColor: diamondColor,
    torso: {
      suit: {
        shape: TORSO,
        fill: color,
        shadowWidth: 8,
        markings: {
          diamonds: {
            shape: '0,-20! 14,0! 0,20! -14,0!',
            fill: diamondColor,
            copies: createStaggeredGrid({
              origin: [-44, -170],
              spacing: [44, 32],
              columnCount: 3,
              rowCount: 3,
            }),
          },
        },
      },
    },
  };
}

export const MAGICIAN_SUIT: Outfit = {
  sleeveColor: plum,
  gloveColor: white,
  back: {
    cape: {
      shape: '-40,-160! 40,-160! 92,-100 116,-34! 0,-40 -116,-34! -92,-100',
      fill: red,
      shadowWidth: 12,
    },
  },
  torso: {
    waistcoat: {
      shape: TORSO,
      fill: plum,
      shadowWidth: 8,
      markings: {
        shirt: { shape: '-26,-200! 28,-200! 2,-112!', fill: white },
        stars: createSparkles({
          points: '-32,-116,10 34,-124,10 22,-88,9 -14,-82,9',
          color: yellow,
        }),
      },
    },
  },
};

export function createShowHat(bandColor: string): Drawing {
  return {
    crown: {
      shape: '-40,4! -48,-78! 0,-84 48,-78! 40,4!',
      fill: '#3d3a5e',
      highlightWidth: 6,
      markings: { band: { line: '-50,-16 0,-12 50,-16', stroke: bandColor, width: 20 } },
    },
    brim: { shape: { tube: '-66,-2,12 0,6,15 66,-2,12' }, fill: '#3d3a5e' },
    star: { shape: { center: [0, -46], radius: 15, tipCount: 5 }, fill: yellow },
  };
}

export function createPlumedCap(color: string): Drawing {
  return {
    plume: { shape: '0,-40! -18,-78 4,-116! 18,-76', fill: rose, shadowWidth: 5 },
    cap: {
      shape: '-36,6! -40,-46! 0,-50 40,-46! 36,6! 0,10',
      fill: color,
      shadowWidth: 7,
      markings: { cord: { line: '-40,-30 0,-8 40,-30', stroke: yellow, width: 5 } },
    },
    badge: { shape: { center: [0, -38], radius: 9 }, fill: yellow },
  };
}

export function createRuff(color: string): Drawing {
  return {
    lowerFrill: {
      shape: { center: [0, 8], radius: [70, 25], lobeCount: 12, lobeDepth: 0.2 },
      fill: color,
      shadowWidth: 4,
    },
    upperFrill: {
      shape: { center: [0, 0], radius: [56, 15], lobeCount: 12, lobeDepth: 0.2 },
      fill: cream,
    },
  };
}

/** The origin is the centre of the ball, whose radius is 50. */
export const STAR_BALL: Drawing = {
  ball: {
    shape: { center: [0, 0], radius: 50 },
    fill: cream,
    shadowWidth: 7,
    markings: {
      panels: [red, teal, rose].map((fill, index): Part => ({
        shape: ['0,0! -14,-60! 20,-60!', '0,0! 14,60! -20,60!'],
        fill,
        rotation: index * 60,
      })),
      hub: { shape: { center: [0, 0], radius: 18 }, fill: navy },
      star: { shape: { center: [0, 0], radius: 13, tipCount: 5 }, fill: butter },
    },
  },
};

export const JUGGLING_BALLS: Drawing = {
  balls: distributeAlong('14,0 -10,-130 -116,-196 -220,-150', 5).map(({ offset }, index) => ({
    shape: { center: offset, radius: 19 },
    fill: getItem([red, yellow, teal, rose, orange], index),
    shadowWidth: 5,
  })),
};

export const SAXOPHONE: Drawing = {
  saxophone: {
    offset: [6, 0],
    rotation: -8,
    parts: {
      tube: {
        shape: {
          tube: '-34,-104,9 -4,-96,14 4,-50,22 4,50,32 34,84,36 64,52,38 76,6,62',
          hasFlatEnd: true,
        },
        fill: yellow,
        shadowWidth: 7,
      },
      bell: {
        shape: { center: [0, 0], radius: [35, 12] },
        fill: '#b9772a',
        offset: [76, 5],
        rotation: 14,
      },
      keys: { shape: { dots: '6,-56,5 7,-36,5 6,28,6 8,48,6' }, fill: white },
    },
  },
};

/** Hangs from the neck. */
export const MARCHING_DRUM: Drawing = {
  strap: { line: ['-26,0 -44,52', '22,0 40,52'], stroke: white, width: 7 },
  shell: {
    shape: '-60,48! 56,48! 56,104! -2,116 -60,104!',
    fill: red,
    shadowWidth: 8,
    markings: {
      cords: {
        line: 'M-60 58L-40 106L-22 62L-2 112L18 62L38 106L56 58',
        stroke: cream,
        width: 3.5,
      },
      hoop: { line: '-60,102 -2,113 56,102', stroke: yellow, width: 10 },
    },
  },
  rim: { shape: { center: [-2, 48], radius: [61, 17] }, fill: yellow },
  skin: { shape: { center: [-2, 46], radius: [53, 11] }, fill: white },
};

export const DRUM_MALLET: Drawing = {
  stick: { line: '-6,14 26,-58', stroke: butter, width: 7 },
  head: { shape: { center: [29, -64], radius: 15 }, fill: red, shadowWidth: 4 },
};

export const MICROPHONE: Drawing = {
  handle: { line: '0,30 0,-40', stroke: slate, width: 15 },
  microphone: {
    shape: { tube: '0,-50,34 0,-66,42' },
    fill: rose,
    shadowWidth: 5,
    markings: { band: { line: '-24,-54 24,-54', stroke: yellow, width: 5 } },
  },
};

/** Hangs from the neck. */
export const ACCORDION: Drawing = {
  accordion: {
    offset: [26, 56],
    rotation: -12,
    parts: {
      bellows: {
        shape: '-52,-36! 0,-46 52,-36! 46,38! 0,32 -46,38!',
        fill: cream,
        markings: {
          folds: {
            line: mapRange(6, (index) => `${index * 18 - 45},-50 ${index * 15 - 38},40`),
            stroke: coral,
            width: 7,
          },
        },
      },
      ends: {
        shape: [
          { x: -76, y: -42, width: 30, height: 86, cornerRadius: 8 },
          { x: 46, y: -42, width: 30, height: 86, cornerRadius: 8 },
        ],
        fill: red,
        shadowWidth: 5,
      },
      keys: {
        line: mapRange(5, (index) => `54,${index * 14 - 27} 68,${index * 14 - 27}`),
        stroke: white,
        width: 8,
      },
      buttons: { shape: { dots: '-61,-22,4 -61,-6,4' }, fill: yellow },
      paw: { shape: { center: [-76, 14], radius: [17, 15] }, fill: '#54424a' },
    },
  },
};
