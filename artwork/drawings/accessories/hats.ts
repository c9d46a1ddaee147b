import { createBlossom } from '@/artwork/drawings/scenery/plants';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { coral, cream, green, lilac, navy, pink, red, rose, white, yellow } = COLORS;

// A hat's origin is the centre of its lower edge. It fits a head that is 160 units wide.

export function createPartyHat(color: string): Drawing {
  return {
    cone: {
      shape: '-32,2! 0,-82! 32,2! 0,10',
      fill: color,
      shadowWidth: 7,
      markings: {
        stripes: {
          line: ['-40,-4 40,-26', '-40,-28 40,-50', '-40,20 40,-2'],
          stroke: cream,
          width: 8,
        },
      },
    },
    pompom: {
      shape: { center: [0, -84], radius: 14, lobeCount: 8, lobeDepth: 0.22 },
      fill: yellow,
      shadowWidth: 3,
    },
  };
}

export const CROWN: Drawing = {
  band: {
    shape: '-32,4! -42,-44! -18,-24! 0,-54! 18,-24! 42,-44! 32,4! 0,9',
    fill: yellow,
    shadowWidth: 7,
  },
  tips: { shape: { dots: '-42,-46,6 0,-56,6 42,-46,6' }, fill: yellow },
  jewels: { shape: { dots: '0,-10,6 -20,-8,4 20,-8,4' }, fill: rose },
};

export const HARD_HAT: Drawing = {
  dome: { shape: '-60,12! -46,-32 0,-50 46,-32 60,12!', fill: yellow, shadowWidth: 10 },
  ridge: {
    shape: { x: -10, y: -57, width: 24, height: 48, cornerRadius: 8 },
    fill: getShadowColor(yellow, 0.6),
  },
  brim: { shape: { tube: '-66,13,14 10,12,16 84,14,12' }, fill: yellow, shadowWidth: 3 },
};

export const SAILOR_HAT: Drawing = {
  dome: { shape: '-40,-14! 0,-50 40,-14!', fill: white, shadowWidth: 10 },
  brim: {
    shape: '-46,8! -58,-24! 0,-22 58,-24! 46,8! 0,12',
    fill: white,
    shadowWidth: 5,
    markings: { stripe: { line: '-56,-9 0,-6 56,-9', stroke: navy, width: 6 } },
  },
  pompom: { shape: { center: [0, -53], radius: 9 }, fill: red },
};

export const FLOWER_CROWN: Drawing = {
  stem: { line: '-58,14 0,0 58,14', stroke: green, width: 6 },
  blossoms: [
    createBlossom({ center: [-52, 12], radius: 14, color: lilac }),
    createBlossom({ center: [52, 12], radius: 14, color: coral }),
    createBlossom({ center: [-27, 2], radius: 17, color: yellow, centerColor: white }),
    createBlossom({ center: [27, 2], radius: 17, color: pink }),
    createBlossom({ center: [0, -3], radius: 19, color: rose }),
  ],
};
