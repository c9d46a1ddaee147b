import { TORSO } from '@/artwork/drawings/accessories/outfits';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, cocoa, cream, red, silver, slate, tan } = COLORS;

export function createSafetyVest({
  color,
  shirtColor,
}: {
  color: string;
  shirtColor: string;
}): Outfit {
  return {
    sleeveColor: shirtColor,
    trouserColor: slate,
    shoeColor: brown,
    torso: {
      vest: {
        shape: TORSO,
        fill: color,
        shadowWidth: 9,
        markings: {
          reflectors: {
            line: ['-30,-196 -32,-122', '34,-196 36,-122', '-64,-122 0,-116 64,-122'],
            stroke: cream,
            width: 10,
          },
          shirt: { shape: '-22,-200! 26,-200! 2,-144!', fill: shirtColor },
          trousers: {
            shape: { x: -70, y: -84, width: 140, height: 40, cornerRadius: 0 },
            fill: slate,
          },
          belt: { line: '-64,-90 0,-84 64,-90', stroke: cocoa, width: 13 },
        },
      },
      pencil: { line: '34,-86 38,-110', stroke: red, width: 6 },
      pouch: {
        shape: { x: 20, y: -94, width: 32, height: 34, cornerRadius: 8 },
        fill: tan,
        shadowWidth: 4,
      },
    },
  };
}

export const CLAW_HAMMER: Drawing = {
  handle: { line: '-6,24 18,-70', stroke: red, width: 12 },
  head: {
    shape: '-26,-70! -6,-94 50,-86! 52,-90! 66,-86! 58,-54! 44,-58! 44,-62! 0,-74',
    fill: getShadowColor(silver, 0.6),
    shadowWidth: 4,
    outset: 2,
  },
};

export const HAND_SAW: Drawing = {
  saw: {
    rotation: 18,
    parts: {
      teeth: {
        shape: '0,0! 11,-4! -1,-12!',
        fill: silver,
        copies: mapRange(10, (index) => ({ offset: [23 - index * 1.8, -24 - index * 12] })),
      },
      blade: {
        shape: '-20,-20! -18,-146! 6,-146! 24,-20!',
        fill: getShadowColor(silver, 0.4),
        shadowWidth: 5,
      },
      handle: {
        shape: { x: -24, y: -30, width: 50, height: 54, cornerRadius: 16 },
        fill: red,
        shadowWidth: 4,
      },
    },
  },
};

export const SITE_SHOVEL: Drawing = {
  shaft: { line: '-10,90 16,-70', stroke: brown, width: 10 },
  blade: {
    shape: '-14,-68! -6,-120 28,-150! 52,-110 46,-58!',
    fill: getShadowColor(silver, 0.4),
    shadowWidth: 7,
    outset: 2,
  },
  socket: { line: '15,-60 22,-102', stroke: slate, width: 8 },
  grip: { line: '-24,90 4,94', stroke: red, width: 11 },
};
