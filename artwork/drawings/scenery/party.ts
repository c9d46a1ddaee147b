import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { distributeAlong, scatterItems, type Scatter } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Spline } from '@/artwork/engine/characters/splines';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import type { Box } from '@/domain/design';

const { brown, butter, coral, cream, orange, pink, red, rose, tan, teal, white, yellow } = COLORS;

function createCakeTier(box: Box, color: string): Part {
  const drips = mapRange(7, (index): Shape => ({
    center: [box.x + 10 + index * 21, box.y + 4],
    radius: [13, index % 2 ? 24 : 17],
  }));
  return {
    shape: { ...box, cornerRadius: 12 },
    fill: color,
    shadowWidth: 7,
    markings: { icing: { shape: drips, fill: white } },
  };
}

export function createCake({
  color,
  candleCount,
}: {
  color: string;
  candleCount: number;
}): Drawing {
  return {
    lowerTier: createCakeTier({ x: -72, y: -62, width: 144, height: 58 }, color),
    upperTier: createCakeTier({ x: -52, y: -110, width: 104, height: 50 }, color),
    cherries: { shape: { dots: '-62,-66,8 62,-66,8' }, fill: red },
    plate: { line: '-84,-2 84,-2', stroke: white, width: 10 },
    candles: mapRange(candleCount, (index): Part => {
      const centeredIndex = index - (candleCount - 1) / 2;
      return {
        parts: {
          wax: { line: '0,0 0,-26', stroke: index % 2 ? red : teal, width: 7 },
          flame: { shape: '0,-54! 7,-38 0,-32 -7,-38', fill: orange },
        },
        offset: [centeredIndex * 20, -110],
        rotation: centeredIndex * 4,
      };
    }),
  };
}

export function createGift(color: string): Drawing {
  return {
    box: {
      shape: { x: -38, y: -62, width: 76, height: 62, cornerRadius: 4 },
      fill: color,
      shadowWidth: 10,
    },
    lid: {
      shape: { x: -43, y: -72, width: 86, height: 18, cornerRadius: 4 },
      fill: getHighlightColor(color, 0.15),
    },
    ribbon: {
      line: ['0,-4 0,-72', '0,-72! -18,-96 -28,-82 0,-72!', '0,-72! 18,-96 28,-82 0,-72!'],
      stroke: cream,
      width: 7,
    },
  };
}

export function createConfetti(scatter: Scatter): Part[] {
  const strip = { line: '-6,0 0,-2 6,0', width: 6 };
  const dot = { line: '0,0 1,0', width: 11 };
  return scatterItems(scatter, ({ offset, index, random }) => ({
    ...(index % 3 ? strip : dot),
    stroke: getItem([coral, yellow, teal, white, rose], index),
    offset,
    rotation: random.getNumber(0, 180),
  }));
}

export function createStringLights({ wire, bulbCount }: { wire: Spline; bulbCount: number }): Part {
  const bulb: Drawing = {
    outerGlow: { shape: { center: [0, 10], radius: 20 }, fill: butter, opacity: 0.15 },
    innerGlow: { shape: { center: [0, 10], radius: 14 }, fill: butter, opacity: 0.15 },
    bulb: { shape: { center: [0, 10], radius: [7, 9] }, fill: butter },
  };
  return {
    parts: {
      wire: { line: wire, stroke: tan, width: 2 },
      bulbs: { parts: bulb, copies: distributeAlong(wire, bulbCount) },
    },
  };
}

/** The origin is on the ground, midway between the legs. */
export const PICNIC_TABLE: Drawing = {
  legs: { line: ['-130,-60 -140,0', '130,-60 140,0'], stroke: brown, width: 20 },
  frill: {
    shape: { center: [0, 0], radius: 15 },
    fill: pink,
    copies: distributeAlong('-200,-48 0,-40 200,-48', 14),
  },
  cloth: {
    shape: '-174,-140! 174,-140! 200,-48! 0,-40 -200,-48!',
    fill: white,
    shadowWidth: 10,
    markings: {
      verticalStripes: {
        line: mapRange(10, (index) => `${index * 36 - 162},-150 ${index * 40.5 - 182},-36`),
        stroke: coral,
        width: 17,
        opacity: 0.3,
      },
      horizontalStripes: {
        line: ['-210,-124 210,-124', '-210,-92 210,-92', '-210,-60 210,-60'],
        stroke: coral,
        width: 17,
        opacity: 0.3,
      },
    },
  },
};
