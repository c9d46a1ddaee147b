import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createBiped, type BipedCharacter, type Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cream, silver, slate, white, yellow } = COLORS;

export const HERO_EMBLEMS = {
  heart: '0,-7! 9,-14 16,-3 0,15! -16,-3 -9,-14',
  leaf: '-12,14! -12,-6 14,-15! 10,8',
  mountain: '-17,11! -5,-14! 3,0! 8,-6! 17,11!',
  moon: 'M5,-16C-20,-16 -20,18 4,16Q12,15 16,8C0,12 -8,-6 5,-16Z',
  sun: { center: [0, 0], radius: 18, tipCount: 9, innerRatio: 0.62 },
  flower: { center: [0, 0], radius: 16, lobeCount: 6, lobeDepth: 0.4 },
  drop: '0,-17! 11,5 0,15 -11,5',
  sparkle: { center: [0, 0], radius: 18, tipCount: 4, innerRatio: 0.4 },
} satisfies Record<string, Shape>;

export function createHeroBadge(shape: Shape, color: string): Drawing {
  return {
    disc: { shape: { center: [0, 0], radius: 24 }, fill: cream },
    emblem: { shape, fill: color },
  };
}

export function createHeroCape(color: string): Drawing {
  return {
    cape: {
      shape:
        '36,-196! 70,-130 84,-50! 20,-58 -50,-44 -104,-74 -150,-84 -186,-134! -116,-160 -40,-198!',
      fill: color,
      shadowWidth: 14,
      markings: {
        folds: {
          line: ['-56,-172 -104,-132 -146,-110', '-54,-140 -76,-100 -96,-78'],
          stroke: getShadowColor(color),
          width: 5,
        },
      },
    },
  };
}

interface HeroSuitOptions {
  suitColor: string;
  capeColor: string;
  emblem: Shape;
  bodyWidth?: number;
}

/** `bodyWidth` is the species' width proportion. The badge is narrowed by it so that it stays round. */
export function createHeroSuit({
  suitColor,
  capeColor,
  emblem,
  bodyWidth = 1,
}: HeroSuitOptions): Outfit {
  return {
    sleeveColor: suitColor,
    trouserColor: suitColor,
    shoeColor: capeColor,
    back: {
      cape: { parts: createHeroCape(capeColor), stretch: [Math.max(1, bodyWidth * 0.85), 1] },
    },
    torso: {
      suit: {
        shape: TORSO,
        fill: suitColor,
        shadowWidth: 10,
        markings: { belt: { line: '-64,-92 0,-84 64,-92', stroke: capeColor, width: 14 } },
      },
      buckle: { shape: { x: -8, y: -94, width: 22, height: 20, cornerRadius: 6 }, fill: cream },
      collar: { line: '-40,-186 2,-172 42,-186', stroke: capeColor, width: 14 },
      badge: {
        parts: createHeroBadge(emblem, getShadowColor(capeColor, 0.4)),
        offset: [3, -132],
        stretch: [1 / bodyWidth, 1],
      },
    },
  };
}

/** Seats `rider` in a sports wheelchair, whose wheels stand on the origin. */
export function createWheelchairHero(
  rider: Omit<BipedCharacter, 'name' | 'expression'>,
): FreeformSpecies {
  const { trouserColor = slate, shoeColor = slate } = rider.outfit;
  const lowerBody: Drawing = {
    legs: {
      copies: [{ offset: [22, -6] }, {}],
      parts: {
        leg: {
          shape: { tube: '0,-78,42 62,-76,36 78,-54,31 80,-4,27' },
          fill: trouserColor,
          shadowWidth: 7,
        },
        shoe: { shape: '64,-8 86,-10 110,0 112,14 86,17 64,14', fill: shoeColor, shadowWidth: 5 },
      },
    },
  };
  return {
    name: 'child',
    tags: ['wheelchair'],
    color: rider.species.color,
    createBody: ({ expression }) => ({
      farWheel: {
        line: { center: [12, -78], radius: 70 },
        stroke: getShadowColor(silver),
        width: 10,
      },
      rider: {
        parts: createBiped({
          ...rider,
          name: 'rider',
          expression,
          outfit: { ...rider.outfit, lowerBody },
        }),
        offset: [0, -56],
      },
      frame: {
        line: ['-62,-186! -54,-106! 52,-106! 64,-42! 126,-48!', '64,-42 78,-16'],
        stroke: slate,
        width: 11,
      },
      caster: {
        shape: { center: [80, -15], radius: 15 },
        fill: slate,
        markings: { hub: { shape: { center: [80, -15], radius: 6 }, fill: yellow } },
      },
      wheel: {
        offset: [-28, -78],
        parts: {
          guard: { shape: { center: [0, 0], radius: 70 }, fill: white, opacity: 0.85 },
          spokes: {
            line: '-68,0 68,0',
            stroke: getShadowColor(silver),
            width: 3,
            copies: mapRange(6, (index) => ({ rotation: index * 30 })),
          },
          tyre: { line: { center: [0, 0], radius: 72 }, stroke: slate, width: 13 },
          pushRim: { line: { center: [0, 0], radius: 56 }, stroke: shoeColor, width: 6 },
          hub: { shape: HERO_EMBLEMS.sun, fill: yellow, scale: 1.3 },
        },
      },
    }),
  };
}
