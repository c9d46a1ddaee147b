import { formatPanel } from '@/artwork/drawings/scenery/cardShapes';
import { createPlanet } from '@/artwork/drawings/scenery/planets';
import { createBackdrop, createSparkles, createStarField } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';

const { butter, coral, cream, mint, navy, silver, white } = COLORS;

interface PadPalette {
  sky: string[];
  gantry: string;
  farSmoke: string;
  middleSmoke: string;
  nearSmoke: string;
}

function createLaunchPad(palette: PadPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    stars: createStarField({
      seed: 'launch',
      count: 130,
      area: { x: 10, y: 10, width: 980, height: 560 },
      excludedArea: { x: 400, y: 300, width: 200, height: 200 },
    }),
    sparkles: createSparkles({
      points: '60,70,18 940,70,22 190,240,13 820,250,16 950,500,14',
      color: butter,
    }),
    planet: {
      parts: createPlanet({ color: mint, ringColor: cream }),
      offset: [904, 340],
      rotation: -20,
      scale: 0.52,
    },
    radar: {
      offset: [910, 800],
      parts: {
        stand: { shape: '-34,40! 0,-110! 34,40!', fill: silver },
        dish: {
          offset: [0, -116],
          rotation: -32,
          parts: {
            feed: { line: '-40,-30! 0,-80! 40,-30!', stroke: silver, width: 5 },
            bowl: { shape: 'M-80,-34H80C60,30 -60,30 -80,-34Z', fill: white, shadowWidth: 9 },
            tip: { shape: { center: [0, -82], radius: 10 }, fill: coral },
          },
        },
      },
    },
    gantryBraces: {
      line: mapRange(12, (index) => `${index % 2 ? 104 : 34},${330 + index * 48}!`).join(' '),
      stroke: getShadowColor(palette.gantry, 0.5),
      width: 7,
    },
    gantry: {
      line: [
        '34,900 34,330',
        '104,900 104,330',
        '14,330 150,330',
        '14,522 140,522',
        '14,714 140,714',
        '68,330 68,260',
      ],
      stroke: palette.gantry,
      width: 13,
    },
    gantryLamp: { shape: { center: [68, 252], radius: 14 }, fill: butter },
    farSmoke: {
      shape: {
        dots: '0,830,110 150,850,90 290,870,90 500,920,140 710,870,90 850,850,86 1000,830,100',
      },
      fill: palette.farSmoke,
    },
    pad: {
      shape: { x: 140, y: 800, width: 720, height: 120, cornerRadius: 18 },
      fill: '#5d6390',
      markings: {
        lights: { line: '170,838 840,838', stroke: butter, width: 14, dashArray: '0.1 44' },
        surface: { line: '140,804 860,804', stroke: silver, width: 26 },
      },
    },
    middleSmoke: {
      shape: [
        {
          dots: '-10,900,100 120,910,84 250,940,76 380,950,84 510,950,76 630,950,84 760,940,78 880,910,84 1010,900,100',
        },
        formatPanel([-20, 950], [1020, 1420]),
      ],
      fill: palette.middleSmoke,
    },
    nearSmoke: {
      shape: [
        {
          dots: '130,1030,96 270,990,84 420,990,88 580,990,88 730,990,84 870,1030,96 100,1170,84 900,1170,84 150,1290,84 850,1290,84 300,1310,76 440,1316,70 560,1316,70 700,1310,76',
        },
        formatPanel([120, 990], [880, 1320]),
      ],
      fill: palette.nearSmoke,
    },
    smokeSparkles: createSparkles({
      points: '44,1352,20 958,1352,24 960,930,16 40,930,20',
      color: white,
    }),
  };
}

export const LAUNCH_PAD: Setting = {
  id: 'moon-launch-pad',
  textAreas: [{ box: { x: 160, y: 956, width: 680, height: 388 } }],
  backdrops: [
    {
      name: 'Cobalt',
      swatch: ['#2f62b0', '#fffdf7'],
      colors: { envelope: '#24488f', liner: '#e3f1fb', accent: '#ee7a5f', tint: '#e8f1fb' },
      inks: [{ titleColor: '#d2452f', bodyColor: navy }],
      drawing: createLaunchPad({
        sky: ['#1f3c86', '#3f7cc8', '#9fd4f0', '#9fd4f0'],
        gantry: coral,
        farSmoke: '#a9d0ee',
        middleSmoke: '#c6e2f5',
        nearSmoke: white,
      }),
    },
    {
      name: 'Dusk',
      swatch: ['#5b3d8f', '#f9b7a0'],
      colors: { envelope: '#50357e', liner: '#fde6d8', accent: '#ea7295', tint: '#f8ecf2' },
      inks: [{ titleColor: '#7a3d9a', bodyColor: navy }],
      drawing: createLaunchPad({
        sky: ['#33286c', '#8a4f9c', '#f79a86', '#f79a86'],
        gantry: '#f9c13f',
        farSmoke: '#f3a3a4',
        middleSmoke: '#fbc8b4',
        nearSmoke: '#fff6e6',
      }),
    },
  ],
};
