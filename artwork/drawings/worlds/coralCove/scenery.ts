import { createCoral } from '@/artwork/drawings/scenery/reef';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';

const { cream } = COLORS;

export const COVE_ENVELOPES = {
  lagoon: { envelope: '#176a7e', liner: '#fcf0d2', accent: '#f0806c', tint: '#e4f5f3' },
  deep: { envelope: '#27326e', liner: '#e3f1f6', accent: '#e9a23b', tint: '#e8ecf8' },
  orchid: { envelope: '#6a3f86', liner: '#fde8e6', accent: '#ea7295', tint: '#f6ecf7' },
};

/** A scallop 200 units wide whose origin is its hinge. */
export function createScallopShell({
  color,
  ribColor,
}: {
  color: string;
  ribColor: string;
}): Drawing {
  return {
    hinge: { shape: '-34,4! -26,-30! 26,-30! 34,4!', fill: ribColor, outset: 3 },
    valve: {
      shape:
        '0,0! -84,-52 -102,-92 -88,-112! -82,-142 -58,-148! -42,-170 -20,-166! 0,-178 20,-166! 42,-170 58,-148! 82,-142 88,-112! 102,-92 84,-52',
      fill: color,
      shadowWidth: 4,
      markings: {
        ribs: {
          line: ['0,0 88,-112', '0,0 58,-148', '0,0 20,-166'],
          stroke: ribColor,
          width: 3,
          copies: [{}, { isFlipped: true }],
        },
      },
    },
  };
}

/** A sea fan, corals and sponges, about 320 units wide and tall. The origin is on the sea floor. */
export function createReefCluster(colors: string[]): Drawing {
  const fanColor = getItem(colors, 0);
  const spongeColor = getItem(colors, 2);
  return {
    seaFan: {
      shape: [
        { center: [0, -200], radius: [104, 110], lobeCount: 13, lobeDepth: 0.1 },
        '-70,-130! 70,-130! 6,0! -6,0!',
      ],
      fill: fanColor,
      offset: [-50, -10],
      rotation: -4,
      markings: {
        veins: {
          line: ['0,0 0,-300', '0,-180 -16,-230', '0,-210 16,-260'],
          stroke: getHighlightColor(fanColor, 0.45),
          width: 4,
          copies: [-22, -11, 0, 11, 22].map((rotation) => ({ rotation })),
        },
      },
    },
    staghorn: {
      parts: createCoral(getItem(colors, 1)),
      offset: [30, -10],
      rotation: 10,
      scale: 1.05,
    },
    sponges: {
      shape: [
        { tube: '-50,0,26 -78,-110,40' },
        { tube: '-30,0,26 -30,-140,42' },
        { tube: '-10,0,24 14,-84,38' },
      ],
      fill: spongeColor,
      shadowWidth: 8,
    },
    oscula: {
      shape: [
        { center: [-80, -116], radius: [13, 7] },
        { center: [-30, -147], radius: [14, 7] },
        { center: [16, -90], radius: [12, 7] },
      ],
      fill: getShadowColor(spongeColor, 2),
    },
    brainCoral: {
      shape: { center: [64, -4], radius: [62, 46], lobeCount: 11, lobeDepth: 0.1 },
      fill: getItem(colors, 3),
      markings: {
        pores: {
          shape: { dots: '40,-22,6 66,-32,5 90,-18,6 62,-8,7 30,2,4 96,4,4' },
          fill: cream,
          opacity: 0.6,
        },
      },
    },
  };
}

export function createDistantShoal({
  color,
  copies,
}: {
  color: string;
  copies: Transform[];
}): Part {
  const fish: Part = {
    shape: ['-16,0! 2,-10 20,0 2,10', '-12,0! -28,-9! -28,9!'],
    fill: color,
    copies: parseSpline('0,0 -52,-28 -60,26 -112,-2 -124,50 -130,-50').map(({ point }) => ({
      offset: point,
    })),
  };
  return { parts: { fish }, copies };
}
