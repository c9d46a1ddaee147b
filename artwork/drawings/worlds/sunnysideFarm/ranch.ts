import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createRailFence } from './farmScenery';

const { cocoa, cream, white } = COLORS;

interface RanchPalette {
  bandana: string;
  sky: string[];
  sun: string;
  buttes: string;
  sand: string;
}

const ARCH = 'M84 1316V400C84 190 260 84 500 84C740 84 916 190 916 400V1316Z';

const PAISLEY: Drawing = {
  outline: { line: '0,22 -16,6 -8,-14 14,-26! 10,-8 16,8 0,22', stroke: cream, width: 3.5 },
  spots: { shape: { dots: '0,6,5 -26,-12,2.5 26,20,2.5 -20,26,2.5 28,-8,2.5' }, fill: cream },
};

function createRanch(palette: RanchPalette): Drawing {
  const motifs = mapRange(17, (row) =>
    mapRange(11, (column): Transform => ({
      offset: [40 + column * 92, 40 + row * 82.5],
      rotation: (row + column) % 2 ? 200 : 20,
    })),
  ).flat();
  return {
    bandana: createBackdrop([palette.bandana, palette.bandana]),
    paisleys: { parts: PAISLEY, copies: motifs },
    view: {
      shape: ARCH,
      fill: { gradient: palette.sky },
      markings: {
        sun: { shape: { center: [500, 1030], radius: 290 }, fill: palette.sun },
        clouds: {
          shape: CLOUD,
          fill: white,
          opacity: 0.6,
          copies: [
            { offset: [130, 740], scale: 0.8 },
            { offset: [870, 720], scale: 0.7 },
          ],
        },
        buttes: {
          shape:
            '60,1120! 60,850! 190,850! 210,960! 280,980! 330,1050! 680,1050! 720,930! 750,926! 760,820! 850,820! 866,930! 940,960! 940,1120!',
          fill: palette.buttes,
          outset: 6,
        },
        sand: createGround({ ridge: '-40,1106! 500,1096 1040,1106!', color: palette.sand }),
        fence: createRailFence({ baseY: 1130, color: '#b98555' }),
        pebbles: createPebbles({
          seed: 'ranch',
          count: 40,
          area: { x: 90, y: 1150, width: 820, height: 150 },
          color: getShadowColor(palette.sand),
        }),
      },
    },
    rope: { line: ARCH, stroke: '#b98048', width: 22 },
    ropeTwists: { line: ARCH, stroke: '#f0cf94', width: 14, dashArray: '8 19' },
    horseshoe: {
      offset: [500, 104],
      parts: {
        iron: { line: '-30,-46 -44,0 -28,38 0,48 28,38 44,0 30,-46', stroke: '#e9a92f', width: 25 },
        nailHoles: {
          shape: { dots: '-37,-26,4 -43,6,4 -26,38,4 37,-26,4 43,6,4 26,38,4' },
          fill: cocoa,
        },
      },
    },
    stars: {
      shape: [
        { center: [396, 150], radius: 18, tipCount: 5 },
        { center: [604, 150], radius: 18, tipCount: 5 },
      ],
      fill: palette.bandana,
      outset: 1,
    },
  };
}

export const RANCH: Setting = {
  id: 'farm-ranch',
  textAreas: [{ box: { x: 190, y: 226, width: 620, height: 430 } }],
  backdrops: [
    {
      name: 'Sunset',
      swatch: ['#b93a32', '#fbd29c'],
      colors: { envelope: '#9c2f2a', liner: '#fdf0d8', accent: '#e9a92f', tint: '#fcf0e2' },
      inks: [{ titleColor: '#b0362f', bodyColor: cocoa }],
      drawing: createRanch({
        bandana: '#b93a32',
        sky: ['#fff6e2', '#fff0d4', '#f8b98c', '#f8b98c'],
        sun: '#f5a25e',
        buttes: '#cf7a68',
        sand: '#ecc88c',
      }),
    },
    {
      name: 'Denim',
      swatch: ['#2f4a80', '#bfe3e6'],
      colors: { envelope: '#2f4a80', liner: '#f1f8f4', accent: '#e2503f', tint: '#ecf2f8' },
      inks: [{ titleColor: '#2f4a80', bodyColor: '#3c3f58' }],
      drawing: createRanch({
        bandana: '#2f4a80',
        sky: ['#f8fbf2', '#e6f4ee', '#b4dee4', '#b4dee4'],
        sun: '#7fc2cc',
        buttes: '#a99fc6',
        sand: '#e6cc98',
      }),
    },
  ],
};
