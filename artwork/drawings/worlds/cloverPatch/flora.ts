import { createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom } from '@/artwork/engine/core/random';

const { yellow } = COLORS;

interface PlantOptions {
  height: number;
  stemColor: string;
  head: Drawing;
}

export function createCloverHead(color: string): Drawing {
  return {
    leaflets: {
      shape: '0,0! -40,-44 -28,-78 0,-68! 28,-78 40,-44',
      fill: color,
      markings: {
        chevron: {
          line: ['-22,-32 0,-46! 22,-32', '0,-4 0,-60'],
          stroke: getHighlightColor(color, 0.4),
          width: 4,
        },
      },
      copies: [{}, { rotation: 112 }, { rotation: -112 }],
    },
  };
}

export function createDaisyHead(color: string): Drawing {
  return {
    petals: [getShadowColor(color, 0.6), color].map((fill, layer): Part => ({
      shape: { center: [0, -56], radius: [15, 36] },
      fill,
      copies: mapRange(9, (index) => ({ rotation: index * 40 + layer * 20 })),
    })),
    disc: { shape: { center: [0, 0], radius: 29 }, fill: yellow, shadowWidth: 7 },
  };
}

export function createTulipHead(color: string): Drawing {
  return {
    backPetal: { shape: '0,10! -30,-46 0,-104! 30,-46', fill: getShadowColor(color) },
    petals: {
      shape: '12,16! -44,-14 -50,-92! 4,-54',
      fill: color,
      shadowWidth: 7,
      copies: [{ isFlipped: true }, {}],
    },
  };
}

/** The origin is the base of the stem. */
export function createTallPlant({ height, stemColor, head }: PlantOptions): Drawing {
  return {
    stem: { line: `0,0 -14,${-height / 2} 0,${-height}`, stroke: stemColor, width: 10 },
    leaves: {
      parts: createLeaf(stemColor),
      copies: [
        { offset: [-12, -height * 0.3], rotation: 42, scale: 1.6 },
        { offset: [-13, -height * 0.55], rotation: -44, scale: 1.4 },
      ],
    },
    head: { parts: head, offset: [0, -height] },
  };
}

interface BladeOptions {
  baseY: number;
  height: number;
  color: string;
}

/** A row of grass blades across the card, taller towards the sides. */
export function createGrassBlades({ baseY, height, color }: BladeOptions): Part {
  const random = createRandom(`blades ${height}`);
  return {
    fill: color,
    offset: [0, baseY],
    shape: mapRange(30, (index) => {
      const x = index * 35 + random.getJitter(10);
      const tipY = -height * random.getNumber(0.6, 1) * (1 + 3 * (index / 29 - 0.5) ** 2);
      const lean = random.getJitter(60);
      return `${x - 20},0! ${x - 14 + lean * 0.3},${tipY * 0.55} ${x + lean},${tipY}! ${x + 14 + lean * 0.3},${tipY * 0.5} ${x + 20},0!`;
    }),
  };
}
