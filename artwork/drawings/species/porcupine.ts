import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { cocoa, cream, pink, tan } = COLORS;

function createQuillFan({
  length,
  count,
  color,
}: {
  length: number;
  count: number;
  color: string;
}): Part {
  return {
    shape: `-17,0! -12,${-length * 0.6} 0,${-length}! 12,${-length * 0.6} 17,0!`,
    fill: color,
    markings: {
      tip: { line: `0,${-length} 0,${-length * 0.88}`, stroke: cream, width: 26 },
      band: { line: `-14,${-length * 0.7} 14,${-length * 0.7}`, stroke: tan, width: 9 },
    },
    copies: mapRange(count, (index) => ({
      rotation: -122 + (index * 216) / (count - 1),
      scale: index % 2 ? 0.9 : 1,
    })),
  };
}

export const PORCUPINE: BipedSpecies = {
  name: 'porcupine',
  color: '#b98b68',
  pawColor: cocoa,
  portraitSize: 310,
  proportions: { width: 1.1, height: 0.88, limbWidth: 0.9 },
  hatAnchor: { offset: [2, -60], rotation: 4, scale: 0.85 },
  createTail: () => ({
    quills: {
      offset: [-6, -190],
      parts: {
        outer: createQuillFan({ length: 200, count: 23, color: '#4f3738' }),
        inner: createQuillFan({ length: 152, count: 18, color: '#74503f' }),
      },
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { dots: '-64,-44,18 64,-44,18' },
      fill: color,
      markings: { linings: { shape: { dots: '-66,-46,9 66,-46,9' }, fill: pink } },
    },
    head: {
      shape: '0,-66 58,-46 82,14 56,60 0,72 -56,60 -82,14 -58,-46',
      fill: color,
      shadowWidth: 8,
      markings: {
        mask: { shape: '4,-22! 40,-38 70,14 50,62 4,76 -44,62 -64,14 -34,-38', fill: '#f3d9b6' },
      },
    },
    face: { parts: createFace({ expression, eyeDistance: 62, mouth: null }), offset: [4, 2] },
    muzzle: { parts: createMuzzle(expression, cocoa), offset: [5, 24], scale: 1.15 },
  }),
};
