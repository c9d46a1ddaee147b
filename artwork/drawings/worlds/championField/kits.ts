import { SHIRT_STRIPES, TORSO } from '@/artwork/drawings/accessories/outfits';
import { createSparkles } from '@/artwork/drawings/scenery/sky';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, glass, mint, navy, red, silver, teal, white, yellow } = COLORS;

interface KitOptions {
  color: string;
  trimColor: string;
  shortsColor: string;
}

export function createTeamKit({ color, trimColor, shortsColor }: KitOptions): Outfit {
  return {
    shoeColor: color,
    torso: {
      shorts: {
        shape: '-56,-104! 56,-104! 68,-62! 16,-46! 0,-62! -16,-46! -66,-60!',
        fill: shortsColor,
        outset: 2,
        shadowWidth: 6,
      },
      jersey: {
        shape: '-32,-198 32,-198 54,-146 59,-92! 0,-86 -59,-92! -54,-146',
        fill: color,
        shadowWidth: 9,
        markings: {
          trim: {
            line: ['-26,-190 2,-164! 30,-190', '-48,-160 -48,-86', '48,-160 48,-86'],
            stroke: trimColor,
            width: 7,
          },
          badge: { shape: { center: [2, -126], radius: 21, tipCount: 5 }, fill: trimColor },
        },
      },
    },
  };
}

export const LEOTARD: Outfit = {
  shoeColor: white,
  sleeveColor: '#9a6cd0',
  torso: {
    leotard: {
      shape: TORSO,
      fill: '#9a6cd0',
      shadowWidth: 9,
      markings: {
        sash: { line: '-60,-96 0,-122 56,-176', stroke: mint, width: 15 },
        sequins: createSparkles({ points: '-22,-150,10 26,-104,12 0,-80,8', color: butter }),
      },
    },
  },
};

export const BASEBALL_UNIFORM: Outfit = {
  sleeveColor: red,
  trouserColor: white,
  shoeColor: navy,
  torso: {
    shirt: {
      shape: TORSO,
      fill: white,
      shadowWidth: 8,
      markings: {
        pinstripes: {
          line: mapRange(7, (index) => `M${index * 16 - 48} -200v110`),
          stroke: '#7f9fd0',
          width: 2,
        },
        belt: { line: '-60,-94 0,-86 60,-94', stroke: navy, width: 10 },
        badge: { shape: { center: [22, -140], radius: 14, tipCount: 5 }, fill: red },
      },
    },
  },
};

export const BASEBALL_CAP: Drawing = {
  dome: { shape: '-62,6! -46,-40 0,-56 46,-40 62,6! 0,0', fill: red, shadowWidth: 7 },
  visor: { shape: '-40,4! 30,-10 104,4! 50,18', fill: navy },
  badge: { shape: { center: [4, -28], radius: 14, tipCount: 5 }, fill: white },
};

export const SWIMSUIT: Outfit = {
  torso: {
    suit: { shape: TORSO, fill: red, shadowWidth: 8, markings: { stripes: SHIRT_STRIPES } },
    swimRing: {
      shape: { tube: '-62,-104,40 0,-90,44 62,-104,40' },
      fill: yellow,
      shadowWidth: 7,
      markings: {
        bands: { line: ['-40,-124 -46,-70', '40,-124 46,-70'], stroke: white, width: 18 },
      },
    },
  },
};

export const SWIM_CAP: Drawing = {
  cap: { shape: '-72,14! -50,-22 0,-36 50,-22 72,14! 0,4', fill: yellow, shadowWidth: 5 },
  strap: { line: '-68,4 0,-6 68,4', stroke: navy, width: 7 },
  lenses: { shape: { dots: '-20,-8,16 24,-8,16' }, fill: glass },
  rims: { line: { dots: '-20,-8,17 24,-8,17' }, stroke: teal, width: 6 },
};

export const KARATE_UNIFORM: Outfit = {
  sleeveColor: white,
  trouserColor: white,
  limbWidth: 1.12,
  torso: {
    jacket: {
      shape: '-32,-198 32,-198 56,-140 64,-70! 0,-62 -64,-70! -56,-140',
      fill: white,
      shadowWidth: 9,
      markings: {
        lapels: { line: ['30,-194 -20,-110', '-28,-194 2,-148'], stroke: silver, width: 7 },
        belt: { line: '-64,-108 0,-102 64,-108', stroke: red, width: 14 },
      },
    },
    beltEnds: { line: '-20,-68 0,-104! 24,-70', stroke: getShadowColor(red, 0.6), width: 11 },
  },
};

export function createSweatband(color: string): Drawing {
  return {
    band: { line: '-66,6 0,-4 66,6', stroke: color, width: 22 },
    stripe: { line: '-70,6 0,-4 70,6', stroke: white, width: 5 },
  };
}

/** Legs in mid-stride. The leading leg has a below-knee running blade. */
export function createBladeRunnerLegs(skinColor: string): Drawing {
  return {
    legs: {
      shape: [{ tube: '-20,-84,35 -46,-46,28 -86,-54,23' }, { tube: '20,-86,35 58,-70,29' }],
      fill: skinColor,
      shadowWidth: 5,
    },
    shoe: { shape: { tube: '-92,-60,24 -102,-30,20' }, fill: yellow, shadowWidth: 4 },
    blade: { line: '68,-46 52,-28 52,-8 72,-2 94,-8', stroke: '#363a58', width: 10 },
    socket: { shape: { tube: '60,-68,31 70,-46,21' }, fill: teal, shadowWidth: 4 },
  };
}
