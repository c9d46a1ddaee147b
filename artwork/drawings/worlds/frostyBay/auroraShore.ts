import { createGround } from '@/artwork/drawings/scenery/ground';
import { createSprig } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Spline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { createSnowfall, createSnowflakes, createSnowPeak, createSnowyFir } from './snowScenery';

const { navy, white } = COLORS;

interface ShorePalette {
  sky: string[];
  ribbons: [string, string];
  peaks: string;
  sea: string;
  snow: string;
  firs: string;
}

const TEXT_BOX = { x: 140, y: 210, width: 720, height: 400 };

function createAuroraRibbon(curve: Spline, color: string): Part {
  const rays = distributeAlong(curve, 64).map(
    ({ offset: [x, y] }, index) => `${x},${y} ${x + 8},${y - 70 - 30 * Math.sin(index * 1.7)}`,
  );
  return {
    parts: {
      glow: [110, 76, 44].map((width) => ({
        line: curve,
        stroke: color,
        width,
        opacity: 0.2,
        offset: [0, 10 - width / 2],
      })),
      rays: { line: rays, stroke: color, width: 6, opacity: 0.3 },
      edge: { line: curve, stroke: color, width: 14, opacity: 0.7 },
    },
  };
}

function createAuroraShore(palette: ShorePalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    aurora: [
      createAuroraRibbon('-40,110 200,60 520,110 800,70 1040,130', palette.ribbons[1]),
      createAuroraRibbon('-40,250 160,160 400,150 640,120 860,160 1040,260', palette.ribbons[0]),
    ],
    peaks: {
      parts: createSnowPeak(palette.peaks),
      copies: [
        { offset: [480, 1030], scale: 0.7 },
        { offset: [130, 1030], scale: 1.1 },
        { offset: [850, 1030], scale: 1.2 },
      ],
    },
    sea: createGround({ ridge: '-40,1026! 1040,1026!', color: palette.sea, highlightWidth: 0 }),
    floes: {
      shape: '-60,0! -36,-12! 40,-12! 64,0! 30,8! -30,8!',
      fill: palette.snow,
      copies: [
        { offset: [250, 1060] },
        { offset: [540, 1090], scale: 1.2 },
        { offset: [760, 1054], scale: 0.7 },
      ],
    },
    firs: {
      parts: createSnowyFir(palette.firs),
      copies: [
        { offset: [20, 1150], scale: 1.2 },
        { offset: [112, 1150], scale: 0.7 },
        { offset: [980, 1150], scale: 1.1 },
      ],
    },
    snow: createGround({ ridge: '-40,1120! 240,1140 600,1150 1040,1116!', color: palette.snow }),
    drifts: {
      line: [
        '40,1210 110,1196 190,1208',
        '780,1196 860,1184 950,1198',
        '420,1186 480,1178 550,1186',
      ],
      stroke: white,
      width: 6,
    },
    snowfall: createSnowfall({
      seed: 'aurora',
      count: 120,
      area: { x: 0, y: 0, width: 1000, height: 1100 },
      excludedArea: TEXT_BOX,
    }),
    snowflakes: createSnowflakes('64,380,30 930,430,34 80,600,20 920,610,18 300,690,20 660,680,24'),
    snowbank: createGround({
      ridge: '-40,1290! 180,1310 500,1306 820,1310 1040,1286!',
      color: '#f8fbff',
      highlightWidth: 0,
    }),
    winterberries: {
      parts: createSprig({ color: palette.firs, hasBerries: true }),
      copies: [
        { offset: [20, 1420], rotation: 10, scale: 0.7 },
        { offset: [980, 1420], rotation: -10, scale: 0.7, isFlipped: true },
      ],
    },
  };
}

const SNOW_INKS = { titleColor: navy, bodyColor: navy };

export const AURORA_SHORE: Setting = {
  id: 'frosty-aurora-shore',
  textAreas: [
    { box: TEXT_BOX, content: 'body' },
    { box: { x: 170, y: 1322, width: 660, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Aurora',
      swatch: ['#1c2a5e', '#6fe6bd'],
      colors: { envelope: '#1c2a5e', liner: '#e6f4fa', accent: '#3fb89a', tint: '#eaf0f9' },
      inks: [{ titleColor: '#b6f4dc', bodyColor: white }, SNOW_INKS],
      drawing: createAuroraShore({
        sky: ['#161f4e', '#22366f', '#3f74a8', '#6fb0cc'],
        ribbons: ['#6fe6bd', '#b78cf0'],
        peaks: '#3f5f9f',
        sea: '#2f6aa0',
        snow: '#c8dff3',
        firs: '#2a7a78',
      }),
    },
    {
      name: 'Dawn',
      swatch: ['#fbe2e6', '#5aa3b4'],
      colors: { envelope: '#5d4494', liner: '#fdeef0', accent: '#ea7295', tint: '#f7f0fa' },
      inks: [{ titleColor: '#b23f74', bodyColor: '#43356f' }, SNOW_INKS],
      drawing: createAuroraShore({
        sky: ['#f3e4f6', '#feeee6', '#f4aebc', '#d894c4'],
        ribbons: ['#f590b4', '#7fd0d4'],
        peaks: '#5aa3b4',
        sea: '#3f8fa8',
        snow: '#d6e2f7',
        firs: '#2f7f80',
      }),
    },
  ],
};
