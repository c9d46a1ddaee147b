import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Point } from '@/artwork/engine/core/geometry';

const { coral, cream, yellow } = COLORS;

// A plant's origin is the base of its stem.

interface BlossomOptions {
  center: Point;
  radius: number;
  color: string;
  centerColor?: string;
}

export function createBlossom(options: BlossomOptions): Part {
  const { center, radius, color, centerColor = yellow } = options;
  return {
    parts: {
      petals: { shape: { center, radius, lobeCount: 6, lobeDepth: 0.36 }, fill: color },
      disc: { shape: { center, radius: radius * 0.3 }, fill: centerColor },
    },
  };
}

export function createLeaf(color: string): Drawing {
  return {
    blade: { shape: '0,0! -17,-30 0,-70! 17,-34', fill: color },
    veins: {
      line: ['0,-4 0,-54', '0,-18 -9,-28', '0,-28 9,-38'],
      stroke: getHighlightColor(color),
      width: 1.8,
    },
  };
}

export function createFlower({ color, stemColor }: { color: string; stemColor: string }): Drawing {
  return {
    stem: { line: '0,0 -4,-50 4,-100', stroke: stemColor, width: 4 },
    leaves: {
      parts: createLeaf(stemColor),
      copies: [
        { offset: [-2, -12], rotation: -44, scale: 0.6 },
        { offset: [-3, -28], rotation: 48, scale: 0.55 },
      ],
    },
    blossom: createBlossom({ center: [4, -104], radius: 27, color }),
  };
}

export function createGrass({ color, offsets }: { color: string; offsets: Point[] }): Part {
  return {
    line: ['-7,0 -9,-8 -14,-15', '0,0 0,-12 2,-22', '7,0 10,-7 16,-13'],
    stroke: color,
    width: 3.5,
    copies: offsets.map((offset) => ({ offset })),
  };
}

export function createFern(color: string): Drawing {
  const createLeaflets = (side: -1 | 1, fill: string): Part => ({
    shape: '0,0! -11,-34 0,-74! 11,-36',
    fill,
    copies: distributeAlong('2,-40 14,-150 80,-280', 11).map(({ offset, rotation, fraction }) => ({
      offset,
      rotation: rotation + 90 + side * (66 - fraction * 30),
      scale: 0.3 + Math.sin(0.7 + fraction * 2.35) * 0.75,
    })),
  });
  return {
    stem: { line: '0,0 14,-150 80,-280', stroke: color, width: 5 },
    leftLeaflets: createLeaflets(-1, color),
    rightLeaflets: createLeaflets(1, getHighlightColor(color, 0.1)),
  };
}

export function createSprig({
  color,
  hasBerries,
}: {
  color: string;
  hasBerries?: boolean;
}): Drawing {
  const berries: Drawing = {
    stalk: { line: '0,0 0,-38', stroke: getShadowColor(color), width: 2.8 },
    fruit: { shape: { dots: '-9,-38,9 9,-40,9 0,-54,9' }, fill: coral },
  };
  return {
    stem: { line: '0,0 6,-90 34,-180', stroke: getShadowColor(color), width: 4 },
    tip: { parts: createLeaf(color), offset: [33, -176], rotation: 22, scale: 0.8 },
    shoots: distributeAlong('0,-10 6,-90 34,-180', 6).map(({ offset, rotation }, index) => ({
      parts: hasBerries && index % 3 === 1 ? berries : createLeaf(color),
      offset,
      rotation: rotation + (index % 2 ? 140 : 40),
      scale: 0.9,
    })),
  };
}

export function createMushroom(color: string): Drawing {
  return {
    stem: { shape: '-12,-56! 12,-56! 19,-6 0,2 -19,-6', fill: cream, shadowWidth: 5 },
    cap: { shape: '-54,-48! -34,-90 2,-102 36,-88 54,-48! 0,-42', fill: color, shadowWidth: 7 },
    spots: { shape: { dots: '-26,-68,8 4,-86,7 28,-64,9 0,-58,5' }, fill: cream },
  };
}
