import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong, scatterItems } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { parseSpline, type Spline } from '@/artwork/engine/characters/splines';
import { mapRange, type Point, type Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import { createFlower } from './plants';
import { CLOUD } from './sky';

const { cream } = COLORS;

interface PennantOptions {
  wire: Spline;
  count: number;
  colors: string[];
}

export function createPennantString({ wire, count, colors }: PennantOptions): Part {
  return {
    parts: {
      wire: { line: wire, stroke: cream, width: 3 },
      pennants: distributeAlong(wire, count).map(({ offset, rotation }, index) => ({
        shape: '-25,0! 25,0! 0,56!',
        fill: getItem(colors, index),
        outset: 1,
        offset,
        rotation,
      })),
    },
  };
}

/** About 420 units tall. The origin is the base of the trunk. */
export function createShadeTree(color: string): Drawing {
  return {
    crown: {
      shape: { center: [0, -280], radius: [130, 144], lobeCount: 11, lobeDepth: 0.09 },
      fill: color,
      shadowWidth: 20,
      markings: {
        leaves: {
          shape: '0,0! -7,-13 0,-28! 7,-13',
          fill: getHighlightColor(color),
          copies: scatterItems(
            { seed: 'crown', count: 26, area: { x: -120, y: -400, width: 240, height: 240 } },
            ({ offset, random }) => ({ offset, rotation: random.getJitter(60) }),
          ),
        },
      },
    },
    trunk: {
      shape: [
        { tube: '0,0,32 2,-160,22 -4,-290,6' },
        { tube: '2,-150,14 40,-200,10 56,-246,5' },
        { tube: '0,-180,12 -36,-214,9 -52,-254,5' },
      ],
      fill: '#8a5a44',
    },
  };
}

/** A row of shrubs across the card, centred on `y`. */
export function createShrubRow({ y, color }: { y: number; color: string }): Part {
  return {
    shape: mapRange(8, (index): Shape => ({
      center: [index * 145, y + (index % 3) * 14],
      radius: [104, 84],
      lobeCount: 11,
      lobeDepth: 0.09,
    })),
    fill: color,
    highlightWidth: 12,
  };
}

export function createPicketFence({ baseY, color }: { baseY: number; color: string }): Part {
  return {
    offset: [0, baseY],
    parts: {
      rails: {
        line: ['-10,-100 1010,-100', '-10,-40 1010,-40'],
        stroke: getShadowColor(color, 0.7),
        width: 13,
      },
      pickets: {
        shape: '-18,0! -18,-126! 0,-150! 18,-126! 18,0!',
        fill: color,
        copies: mapRange(19, (index): Transform => ({ offset: [index * 56 - 4, 0] })),
      },
    },
  };
}

/** Draws one flower per `x,y,height` point. */
export function createFlowerBed({
  points,
  colors,
  stemColor,
}: {
  points: string;
  colors: string[];
  stemColor: string;
}): Part[] {
  return parseSpline(points).map(({ point, size }, index) => ({
    parts: createFlower({ color: getItem(colors, index), stemColor }),
    offset: point,
    rotation: index % 2 ? 9 : -9,
    scale: size / 130,
  }));
}

/** Draws one cloud per `x,y,width` point. */
export function createCloudGroup({ points, color }: { points: string; color: string }): Part {
  return {
    shape: CLOUD,
    fill: color,
    copies: parseSpline(points).map(({ point, size }, index) => ({
      offset: point,
      scale: size / 220,
      isFlipped: index % 2 === 1,
    })),
  };
}

export function createRayBurst({ center, color }: { center: Point; color: string }): Part {
  return {
    shape: '0,0! -110,-1400! 110,-1400!',
    fill: color,
    offset: center,
    copies: mapRange(20, (index) => ({ rotation: index * 18 })),
  };
}
