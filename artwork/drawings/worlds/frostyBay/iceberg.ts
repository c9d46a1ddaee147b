import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { createSnowfall, createSnowflakes, createSnowPeak } from './snowScenery';

const { butter, ink, sky, white } = COLORS;

interface IcebergPalette {
  sky: string[];
  sun: string;
  bergs: string;
  surface: string;
  depths: string;
  submergedIce: string;
  kelp: string;
}

const SMALL_FISH: Drawing = {
  body: {
    shape: [{ center: [0, 0], radius: [25, 14] }, '-18,0! -42,-15! -42,15!'],
    fill: '#fbb45c',
  },
  eye: { shape: { dots: '13,-3,3' }, fill: ink },
};

function createIceberg(palette: IcebergPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    sun: { shape: { center: [500, 600], radius: 310 }, fill: palette.sun },
    bergs: {
      parts: createSnowPeak(palette.bergs),
      copies: [
        { offset: [220, 650], scale: 0.55 },
        { offset: [40, 650] },
        { offset: [940, 650], scale: 0.9 },
      ],
    },
    snowfall: createSnowfall({
      seed: 'iceberg',
      count: 60,
      area: { x: 0, y: 0, width: 1000, height: 620 },
    }),
    snowflakes: createSnowflakes('60,250,28 940,270,32 170,330,16 830,340,18'),
    surface: createGround({
      ridge: '-40,646! 1040,646!',
      color: palette.surface,
      highlightWidth: 0,
    }),
    floeEdge: {
      shape: '30,750! 970,750! 940,880! 60,880!',
      fill: '#a9d6ee',
      markings: {
        facets: {
          shape: [
            '120,790! 230,800! 170,880!',
            '420,810! 540,810! 500,880!',
            '740,800! 860,790! 790,880!',
          ],
          fill: white,
          opacity: 0.45,
        },
      },
    },
    floe: {
      shape:
        '26,752! 130,690! 380,672! 700,676! 890,694! 974,752! 880,806! 560,822! 300,818! 110,802!',
      fill: '#e9f4fc',
      outset: 4,
    },
    depths: {
      shape: `M-20 850${'q26 26 52 0'.repeat(20)}V1420H-20Z`,
      fill: palette.depths,
      markings: {
        submergedIce: {
          shape: '60,840! 940,840! 900,1080! 820,1290! 620,1360! 480,1392! 200,1310! 110,1120!',
          fill: palette.submergedIce,
        },
      },
    },
    foam: { line: `M-20 850${'q26 26 52 0'.repeat(20)}`, stroke: white, width: 6 },
    kelp: {
      parts: {
        fronds: {
          shape: [
            { tube: '30,1410,26 14,1320,30 44,1240,24 24,1150,4' },
            { tube: '76,1410,22 94,1350,26 76,1296,20 98,1240,4' },
            { tube: '130,1410,18 126,1370,20 150,1330,4' },
          ],
          fill: palette.kelp,
        },
      },
      copies: [{}, { offset: [1000, 0], isFlipped: true }],
    },
    fish: {
      parts: SMALL_FISH,
      copies: [
        { offset: [70, 970] },
        { offset: [96, 1030], scale: 0.75 },
        { offset: [50, 1076], scale: 0.85 },
        { offset: [930, 1050], isFlipped: true },
        { offset: [910, 1110], scale: 0.75, isFlipped: true },
        { offset: [760, 1368], scale: 0.8, isFlipped: true },
      ],
    },
    bubbles: {
      line: { dots: '930,980,11 952,944,7 924,916,5 96,1170,9 112,1136,5 250,1366,8 280,1350,5' },
      stroke: sky,
      width: 3,
    },
  };
}

export const ICEBERG: Setting = {
  id: 'frosty-iceberg',
  textAreas: [{ box: { x: 150, y: 900, width: 700, height: 424 } }],
  backdrops: [
    {
      name: 'Glacier',
      swatch: ['#b4e0f2', '#1d4578'],
      colors: { envelope: '#1d4578', liner: '#e9f4fc', accent: '#f47c64', tint: '#eaf4fb' },
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createIceberg({
        sky: ['#d8f0f8', '#84c6e8', '#84c6e8', '#84c6e8'],
        sun: '#fbe09a',
        bergs: '#6faad8',
        surface: '#4796cc',
        depths: '#193c6c',
        submergedIce: '#24558c',
        kelp: '#35a094',
      }),
    },
    {
      name: 'Sunset',
      swatch: ['#f9c4b8', '#14555f'],
      colors: { envelope: '#14555f', liner: '#fdeee6', accent: '#ea7295', tint: '#fcf0ee' },
      inks: [{ titleColor: '#ffd2cc', bodyColor: white }],
      drawing: createIceberg({
        sky: ['#fee8d4', '#f3a3b0', '#f3a3b0', '#f3a3b0'],
        sun: '#fcd0a4',
        bergs: '#b094cf',
        surface: '#48a8b0',
        depths: '#104853',
        submergedIce: '#1a626c',
        kelp: '#e8829c',
      }),
    },
  ],
};
