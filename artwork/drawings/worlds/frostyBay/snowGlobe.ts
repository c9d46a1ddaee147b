import { createGround } from '@/artwork/drawings/scenery/ground';
import { createSprig } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createSnowfall, createSnowflakes, createSnowyFir } from './snowScenery';

const { cream, navy, white } = COLORS;

interface GlobePalette {
  wall: string;
  sky: string[];
  firs: string;
  base: string;
  table: string;
}

const GLOBE = { center: [500, 740], radius: 400 } as const;

function createSnowGlobe(palette: GlobePalette): Drawing {
  return {
    wall: createBackdrop([palette.wall, palette.wall]),
    wallpaper: {
      ...createSnowflakes(
        '64,70,38 936,70,38 70,230,22 930,230,22 90,400,42 910,400,42 220,370,18 780,370,18 44,560,22 956,560,22 44,900,28 956,900,28 110,1060,36 890,1060,36',
      ),
      opacity: 0.75,
    },
    table: createGround({ ridge: '-40,1290! 1040,1290!', color: palette.table, highlightWidth: 0 }),
    globe: {
      shape: GLOBE,
      fill: { gradient: palette.sky },
      markings: {
        farDrift: createGround({
          ridge: '-40,880! 300,900 620,930 1040,860!',
          color: '#bdd8f0',
          highlightWidth: 0,
        }),
        firs: {
          parts: createSnowyFir(palette.firs),
          copies: [
            { offset: [180, 950], scale: 0.95 },
            { offset: [280, 960], scale: 0.6 },
            { offset: [820, 950], scale: 1.05 },
            { offset: [720, 960], scale: 0.55 },
          ],
        },
        snow: createGround({ ridge: '-40,960! 500,944 1040,960!', color: '#dcebf9' }),
        snowfall: createSnowfall({
          seed: 'globe',
          count: 110,
          area: { x: 100, y: 340, width: 800, height: 600 },
        }),
        snowflakes: createSnowflakes('300,480,24 690,470,28 800,590,18 500,400,18'),
      },
    },
    rim: { line: GLOBE, stroke: white, width: 10, opacity: 0.9 },
    glint: {
      line: ['M146 660A364 364 0 0 1 270 458', 'M300 436A364 364 0 0 1 330 418'],
      stroke: white,
      width: 15,
      opacity: 0.55,
    },
    base: {
      shape: '200,1096! 800,1096! 872,1350! 128,1350!',
      fill: palette.base,
      outset: 8,
      shadowWidth: 14,
    },
    trim: { line: ['196,1094 804,1094', '122,1358 878,1358'], stroke: '#efbd55', width: 28 },
    beading: {
      line: ['200,1094 800,1094', '126,1358 874,1358'],
      stroke: cream,
      width: 9,
      dashArray: '0.1 24',
    },
    sprigs: {
      parts: createSprig({ color: '#4fa07c', hasBerries: true }),
      copies: [
        { offset: [90, 1380], rotation: -20, scale: 0.9 },
        { offset: [910, 1380], rotation: 20, scale: 0.9, isFlipped: true },
      ],
    },
  };
}

const BASE_INKS = { titleColor: white, bodyColor: white };

export const SNOW_GLOBE: Setting = {
  id: 'frosty-snow-globe',
  textAreas: [
    { box: { x: 140, y: 56, width: 720, height: 260 }, content: 'heading' },
    { box: { x: 210, y: 1126, width: 580, height: 204 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Cranberry',
      swatch: ['#a32c3a', '#1f5a4a'],
      colors: { envelope: '#8f2533', liner: '#fdf3e2', accent: '#2f8a62', tint: '#fbeeee' },
      inks: [{ titleColor: cream, bodyColor: cream }, BASE_INKS],
      drawing: createSnowGlobe({
        wall: '#a32c3a',
        sky: ['#5fa9d6', '#9fd4ea', '#cdeaf4'],
        firs: '#3f9480',
        base: '#1f5a4a',
        table: '#7a1f30',
      }),
    },
    {
      name: 'Ice',
      swatch: ['#c6e6f0', '#2c3a78'],
      colors: { envelope: '#2c3a78', liner: '#e9f6fa', accent: '#efbd55', tint: '#ebf5f9' },
      inks: [{ titleColor: '#2c3a78', bodyColor: navy }, BASE_INKS],
      drawing: createSnowGlobe({
        wall: '#c0e3ef',
        sky: ['#7a78cc', '#b39fe0', '#f0c4dc'],
        firs: '#4a8fa0',
        base: '#2c3a78',
        table: '#93c4de',
      }),
    },
  ],
};
