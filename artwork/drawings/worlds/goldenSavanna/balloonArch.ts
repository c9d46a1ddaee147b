import { createGround } from '@/artwork/drawings/scenery/ground';
import { createFern } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, offsetPolar } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';
import { createTussock, SAVANNA_ENVELOPES } from './scenery';

const { cocoa, white } = COLORS;

interface BalloonArchPalette {
  wall: string;
  arch: string;
  floor: string;
  balloons: string[];
  leaves: string[];
}

const ARCH = 'M110 1240V480A390 390 0 0 1 890 480V1240Z';
const GARLANDS = [
  { spline: '50,620 70,340 200,130 420,50 560,50', count: 26 },
  { spline: '850,170 930,330 950,560', count: 11 },
];

function createGarland(colors: string[]): Part[] {
  const random = createRandom('balloon garland');
  return GARLANDS.flatMap(({ spline, count }) => distributeAlong(spline, count)).map(
    ({ offset, rotation }, index): Part => {
      const color = getItem(colors, index);
      return {
        offset: offsetPolar(offset, rotation, index % 2 ? 30 : -22),
        scale: index % 3 === 2 ? 0.55 : random.getNumber(0.85, 1.15),
        parts: {
          balloon: {
            shape: { center: [0, 0], radius: 50 },
            fill: getShadowColor(color, 0.55),
            markings: { litSide: { shape: { center: [7, -8], radius: 49 }, fill: color } },
          },
          glint: { line: '12,-34 26,-26 33,-12', stroke: white, width: 6, opacity: 0.6 },
        },
      };
    },
  );
}

function createFanPalm(color: string): Drawing {
  return {
    stem: { line: '0,0 0,-200', stroke: color, width: 7 },
    blades: {
      shape: '0,0! -14,-90 0,-160! 14,-90',
      fill: color,
      offset: [0, -190],
      copies: mapRange(11, (index) => ({ rotation: index * 16 - 80 })),
    },
  };
}

function createBalloonArch(palette: BalloonArchPalette): Drawing {
  return {
    wall: createBackdrop([palette.wall, palette.wall]),
    rosettes: {
      line: ['-12,-8 -16,4 -6,13', '4,-14 15,-6 13,8'],
      stroke: getShadowColor(palette.wall, 0.45),
      width: 7,
      copies: createStaggeredGrid({
        origin: [0, 20],
        spacing: [86, 70],
        columnCount: 13,
        rowCount: 18,
      }).map((copy, index) => ({ ...copy, rotation: index * 67 })),
    },
    arch: { shape: ARCH, fill: { gradient: ['#fffaf0', '#fffaf0', palette.arch] } },
    archTrim: { line: ARCH, stroke: '#d9a84e', width: 7 },
    sprays: {
      parts: createFern(getItem(palette.leaves, 0)),
      copies: [
        { offset: [540, 50], rotation: 78, scale: 0.75 },
        { offset: [190, 130], rotation: -60, scale: 0.7 },
        { offset: [880, 220], rotation: -30, scale: 0.7, isFlipped: true },
        { offset: [50, 590], rotation: 160, scale: 0.7 },
        { offset: [950, 530], rotation: -160, scale: 0.7, isFlipped: true },
      ],
    },
    garland: createGarland(palette.balloons),
    palms: {
      offset: [500, 1230],
      copies: [{}, { isFlipped: true }],
      parts: {
        tall: {
          parts: createFanPalm(getItem(palette.leaves, 1)),
          offset: [-470, 0],
          rotation: 4,
          scale: 1.15,
        },
        short: {
          parts: createFanPalm(getItem(palette.leaves, 0)),
          offset: [-460, 10],
          rotation: 24,
          scale: 0.75,
        },
      },
    },
    floor: createGround({
      ridge: '-40,1206! 1040,1206!',
      color: palette.floor,
      highlightWidth: 10,
    }),
    tussocks: {
      parts: createTussock({ color: getItem(palette.leaves, 0), seedColor: '#d9a84e' }),
      copies: [
        { offset: [50, 1410], scale: 0.95 },
        { offset: [950, 1410], scale: 0.95, isFlipped: true },
      ],
    },
  };
}

const SAGE_INKS = { titleColor: '#3f6b4c', bodyColor: '#4f3d30' };
const BLUSH_INKS = { titleColor: '#b04e48', bodyColor: cocoa };

export const SAVANNA_BALLOON_ARCH: Setting = {
  id: 'savanna-balloon-arch',
  textAreas: [
    { box: { x: 205, y: 236, width: 610, height: 410 }, content: 'body' },
    { box: { x: 170, y: 1316, width: 660, height: 66 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Sage',
      swatch: ['#b4c7a0', '#e6b85a'],
      colors: SAVANNA_ENVELOPES.sage,
      inks: [SAGE_INKS, SAGE_INKS],
      drawing: createBalloonArch({
        wall: '#b9cba6',
        arch: '#d5e2c4',
        floor: '#efdfbc',
        balloons: ['#5f8a66', '#fbf0da', '#e6b85a', '#93b48a', '#cf9a6c'],
        leaves: ['#3f6b4c', '#6f9a68'],
      }),
    },
    {
      name: 'Blush',
      swatch: ['#f5c9bc', '#cf7658'],
      colors: SAVANNA_ENVELOPES.clay,
      inks: [BLUSH_INKS, BLUSH_INKS],
      drawing: createBalloonArch({
        wall: '#f6cfc2',
        arch: '#f9d9cc',
        floor: '#f7e6cc',
        balloons: ['#d9806a', '#fff3e4', '#eabd62', '#f2a7a4', '#c98a8e'],
        leaves: ['#6f8f68', '#c99a62'],
      }),
    },
  ],
};
