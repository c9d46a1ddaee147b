import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cream, white, yellow } = COLORS;

/** The outline of the standard body's torso. */
export const TORSO = '-30,-198 30,-198 54,-140 58,-84 0,-54 -58,-84 -54,-140';

export const SHIRT_STRIPES: Part = {
  line: '-70,-186 0,-176 70,-186',
  stroke: cream,
  width: 8,
  copies: mapRange(6, (index) => ({ offset: [0, index * 21] })),
};

export function createSweater(color: string): Outfit {
  return {
    sleeveColor: color,
    torso: {
      sweater: {
        shape: '-32,-198 32,-198 56,-140 63,-76! 0,-64 -63,-76! -56,-140',
        fill: color,
        shadowWidth: 10,
        markings: { stripes: SHIRT_STRIPES },
      },
    },
  };
}

export function createDress(color: string): Outfit {
  return {
    shoeColor: getShadowColor(color),
    torso: {
      laceHem: {
        shape: { center: [0, 0], radius: 11 },
        fill: white,
        copies: distributeAlong('-84,-64 0,-48 84,-64', 9),
      },
      dress: {
        shape: '-32,-196! 32,-196! 58,-136 84,-66! 0,-50 -84,-66! -58,-136',
        fill: color,
        shadowWidth: 12,
        markings: {
          spots: {
            shape: { center: [0, 0], radius: 4.2 },
            fill: cream,
            copies: createStaggeredGrid({
              origin: [-78, -160],
              spacing: [29, 23],
              columnCount: 6,
              rowCount: 5,
            }),
          },
        },
      },
      collar: {
        shape: ['2,-186! -14,-162 -38,-168 -38,-192!', '2,-186! 18,-162 40,-168 38,-192!'],
        fill: white,
      },
    },
  };
}

export function createOveralls({
  color,
  shirtColor,
}: {
  color: string;
  shirtColor: string;
}): Outfit {
  return {
    sleeveColor: shirtColor,
    trouserColor: color,
    torso: {
      shirt: { shape: TORSO, fill: shirtColor, shadowWidth: 7 },
      bib: {
        shape: '-30,-152! 34,-152! 38,-118 59,-108! 56,-76 0,-52 -56,-76 -59,-108! -36,-118',
        fill: color,
      },
      straps: { line: ['-24,-150 -28,-190', '28,-150 30,-190'], stroke: color, width: 10 },
      buttons: { shape: { dots: '-21,-143,5 25,-143,5' }, fill: yellow },
      pocket: {
        line: '-14,-124 20,-124! 16,-102 3,-97 -10,-102 -14,-124',
        stroke: cream,
        width: 2,
        dashArray: '4 5',
      },
    },
  };
}
