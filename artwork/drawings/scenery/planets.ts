import type { Drawing } from '@/artwork/engine/characters/drawing';
import { getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

export function createPlanet({ color, ringColor }: { color: string; ringColor?: string }): Drawing {
  const hasRing = ringColor !== undefined;
  return {
    farRing: hasRing && {
      line: { center: [0, 0], radius: [128, 28] },
      stroke: getShadowColor(ringColor),
      width: 13,
    },
    globe: {
      shape: { center: [0, 0], radius: 76 },
      fill: color,
      shadowWidth: 18,
      markings: {
        bands: {
          line: ['-80,-62 0,-52 80,-66', '-70,44 0,52 70,42'],
          stroke: getHighlightColor(color, 0.4),
          width: 10,
        },
      },
    },
    nearRing: hasRing && { line: 'M-128,0a128,28 0 0 0 256,0', stroke: ringColor, width: 13 },
  };
}

export const MOON_CRATER: Drawing = {
  wall: {
    shape: { center: [0, 0], radius: [50, 18] },
    fill: '#d9b27c',
    markings: { floor: { shape: { center: [4, 8], radius: [50, 16] }, fill: '#eccd94' } },
  },
};
