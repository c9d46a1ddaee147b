import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { getItem } from '@/artwork/engine/core/random';
import { createBlossom, createLeaf, createSprig } from './plants';

const { butter, coral, pink } = COLORS;

const LEAF_COLORS = ['#4c8a62', '#7fa968', '#e0a53f', '#37735a', '#a9bd72', '#d9773f'];
const LEFT_EDGE = '0,326 -274,266 -380,0 -280,-268 0,-342';
const RIGHT_EDGE = '280,-268 380,0 274,266';
const SPRIG_CURVE = '-292,260 -390,0 -290,-278 -30,-352';

/** Different values of `variation` keep the two halves from being exact mirror images. */
function createHalfWreath(variation: number): Drawing {
  return {
    sprigs: distributeAlong(SPRIG_CURVE, 11).map(({ offset, rotation }, index) => ({
      parts: createSprig({
        color: getItem(LEAF_COLORS, index + variation * 2),
        hasBerries: index % 3 === 0,
      }),
      offset,
      rotation: rotation + 24 + Math.sin(index * 2.4 + variation) * 14,
      scale: 0.72,
    })),
    leaves: distributeAlong(LEFT_EDGE, 42).map(({ offset, rotation }, index) => ({
      parts: createLeaf(getItem(LEAF_COLORS, index * 5 + Math.floor(index / 4) + variation)),
      offset,
      rotation: rotation + (index % 2 ? 122 : 54),
      scale: 0.6 + (index % 3) * 0.08,
    })),
    blossoms: distributeAlong(LEFT_EDGE, 6 - variation).map(({ offset }, index) =>
      createBlossom({
        center: offset,
        radius: index % 2 ? 25 : 19,
        color: index % 2 ? pink : coral,
        centerColor: butter,
      }),
    ),
  };
}

/** Autumn leaves around a cream panel for text. The origin is the centre. */
export const AUTUMN_WREATH: Drawing = {
  panel: { shape: `${LEFT_EDGE} ${RIGHT_EDGE}`, fill: '#fff5e0' },
  leftHalf: { parts: createHalfWreath(0) },
  rightHalf: { parts: createHalfWreath(1), isFlipped: true },
};
