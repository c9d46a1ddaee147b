import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { brown, butter, cocoa, glass, red, tan, teal, white, yellow } = COLORS;

interface KeepTowerOptions {
  height: number;
  stoneColor: string;
  roofColor: string;
}

/** The origin is the foot of a tower 100 units wide. The roof and flag add 190 units to `height`. */
export function createKeepTower({ height, stoneColor, roofColor }: KeepTowerOptions): Drawing {
  return {
    wall: {
      shape: [
        `M-50 0V${-height}H50V0Z`,
        { x: -62, y: -height, width: 124, height: 36, cornerRadius: 6 },
      ],
      fill: stoneColor,
      shadowWidth: 12,
    },
    stones: {
      shape: mapRange(Math.floor((height - 110) / 34), (index) => ({
        x: getItem([-36, 6, -18, 14], index),
        y: -28 - index * 34,
        width: 28,
        height: 13,
        cornerRadius: 4,
      })),
      fill: getShadowColor(stoneColor, 0.6),
    },
    top: {
      offset: [0, -height],
      parts: {
        pole: { line: '0,-120 0,-186', stroke: cocoa, width: 4 },
        flag: { shape: '0,-186! 30,-184 62,-170! 30,-162 0,-154!', fill: yellow },
        roof: { shape: '-72,2! -28,-60 0,-136! 28,-60 72,2!', fill: roofColor, shadowWidth: 10 },
        window: { shape: 'M-13 100V70A13 13 0 0 1 13 70V100Z', fill: butter },
      },
    },
  };
}

/** The origin is the foot of the gate of a castle 440 units wide and 520 tall. */
export function createKeep(stoneColor: string): Drawing {
  return {
    mainTower: { parts: createKeepTower({ height: 270, stoneColor, roofColor: red }), scale: 1.14 },
    wall: {
      shape: [
        'M-150 0V-140H150V0Z',
        ...mapRange(5, (index) => ({
          x: -102 + index * 44,
          y: -164,
          width: 28,
          height: 30,
          cornerRadius: 2,
        })),
      ],
      fill: getHighlightColor(stoneColor, 0.25),
      shadowWidth: 7,
    },
    sideTowers: {
      parts: createKeepTower({ height: 200, stoneColor, roofColor: teal }),
      copies: parseScaledCopies('-156,0,0.92 156,0,0.92'),
    },
    gate: {
      shape: 'M-42 0V-60A42 42 0 0 1 42 -60V0Z',
      fill: cocoa,
      markings: {
        portcullis: {
          line: [
            '-22,-104 -22,0',
            '0,-104 0,0',
            '22,-104 22,0',
            '-44,-66 44,-66',
            '-44,-36 44,-36',
          ],
          stroke: tan,
          width: 4,
        },
      },
    },
  };
}

export const KEEP_MOUNTAIN = '-260,0! -110,-190! -80,-170! 0,-310! 90,-170! 120,-186! 270,0!';

/** The origin is the base of a flask 100 units tall. */
export function createPotionFlask(color: string): Drawing {
  return {
    cork: { line: '0,-84 0,-96', stroke: brown, width: 16 },
    flask: {
      shape: [
        { center: [0, -34], radius: 35 },
        { x: -12, y: -88, width: 24, height: 30, cornerRadius: 4 },
      ],
      fill: glass,
      markings: {
        liquid: { shape: 'M-40 -44H40V4H-40Z', fill: color },
        bubbles: { shape: { dots: '-12,-26,5 10,-16,3 14,-34,4' }, fill: white },
      },
    },
  };
}

export const EMBER_COLORS = {
  envelope: '#962f2a',
  liner: '#fbeed6',
  accent: '#d9973a',
  tint: '#fbf0df',
};
export const ROYAL_BLUE_COLORS = {
  envelope: '#27397a',
  liner: '#fdf0cf',
  accent: '#d9a53c',
  tint: '#ebf0fa',
};
export const MOSS_COLORS = {
  envelope: '#1d5653',
  liner: '#f8efd2',
  accent: '#d9973a',
  tint: '#e8f3ee',
};
