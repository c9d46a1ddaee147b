import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createBrickPatches, createTowerRow } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';

const { butter, cream, navy } = COLORS;

interface RooftopPalette {
  sky: string[];
  clouds: string;
  farTowers: string;
  nearTowers: string[];
  windows: string;
  roof: string;
  wall: string;
}

function createRooftop(palette: RooftopPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    searchlights: {
      shape: ['250,1100! -60,-20! 190,-20!', '750,1100! 810,-20! 1060,-20!'],
      fill: cream,
      opacity: 0.12,
    },
    stars: createSparkles({
      points: '270,70,16 470,100,20 660,56,14 60,300,20 944,340,15 780,120,14',
      color: cream,
    }),
    moon: { shape: { center: [892, 100], radius: 66 }, fill: butter, shadowWidth: 9 },
    clouds: { shape: CLOUD, fill: palette.clouds, copies: parseCopies('90,140,1 970,270,0.8') },
    farTowers: createTowerRow({
      towers:
        '80,760,100 190,820,90 290,770,100 400,850,100 510,790,90 610,840,100 720,780,100 830,740,100',
      bottom: 1200,
      colors: [palette.farTowers],
    }),
    nearTowers: createTowerRow({
      towers:
        '-16,600,124 110,880,116 230,990,120 354,1030,140 500,1010,130 640,980,120 770,890,116 890,620,124',
      bottom: 1200,
      colors: palette.nearTowers,
      windowColor: palette.windows,
    }),
    parapet: createCardBand({ top: 1150, bottom: 1200, color: getShadowColor(palette.roof) }),
    roof: createCardBand({ top: 1186, bottom: 1310, color: palette.roof }),
    wall: createCardBand({ top: 1306, bottom: 1420, color: palette.wall }),
    coping: { line: '-20,1304 1020,1304', stroke: getHighlightColor(palette.roof, 0.5), width: 20 },
    bricks: createBrickPatches('56,1356,0.9 930,1356,0.9', getHighlightColor(palette.wall, 0.18)),
  };
}

export const NIGHT_ROOFTOP = createRooftop({
  sky: ['#1b2558', '#28408a', '#5390ca', '#9fdce0'],
  clouds: '#3d549e',
  farTowers: '#5486c4',
  nearTowers: ['#2f4690', '#3f62ac'],
  windows: butter,
  roof: '#b9c4e4',
  wall: '#252a5c',
});

const WALL_INKS = { titleColor: cream, bodyColor: cream };

export const HERO_ROOFTOP: Setting = {
  id: 'cape-rooftop',
  textAreas: [
    { box: { x: 150, y: 180, width: 700, height: 420 }, content: 'body' },
    { box: { x: 150, y: 1324, width: 700, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Night',
      swatch: ['#28408a', '#fde296'],
      colors: { envelope: '#243672', liner: '#fdefc0', accent: '#f47c64', tint: '#e9eefa' },
      inks: [{ titleColor: '#fdd465', bodyColor: cream }, WALL_INKS],
      drawing: NIGHT_ROOFTOP,
    },
    {
      name: 'Sunrise',
      swatch: ['#fcd4a8', '#9a6cb8'],
      colors: { envelope: '#5d3580', liner: '#fde9cf', accent: '#f47c64', tint: '#fcefe8' },
      inks: [{ titleColor: '#6a2f94', bodyColor: navy }, WALL_INKS],
      drawing: createRooftop({
        sky: ['#f9b8b0', '#fde0b8', '#fff0c0', '#fff0c0'],
        clouds: '#fff1e2',
        farTowers: '#f5c4b0',
        nearTowers: ['#b48ac8', '#d9a0c0'],
        windows: cream,
        roof: '#f3d3c4',
        wall: '#56346f',
      }),
    },
  ],
};
