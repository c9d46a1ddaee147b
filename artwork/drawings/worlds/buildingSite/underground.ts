import { HARD_HAT } from '@/artwork/drawings/accessories/hats';
import { parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createTowerRow } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';

const { butter, cream, ink, pink, silver, teal, white, yellow } = COLORS;

interface SoilPalette {
  sky: string[];
  clouds: string;
  skyline: string;
  windows: string;
  heaps: string;
  topsoil: string;
  subsoil: string;
  bedrock: string;
}

const BURIED_BONE: Shape[] = [
  { tube: '-34,0,15 34,0,15' },
  { dots: '-38,-9,12 -38,9,12 38,-9,12 38,9,12' },
];

const EARTHWORM: Drawing = {
  body: {
    shape: { tube: '-30,70,12 4,56,20 -14,20,22 8,-10,24 6,-40,30' },
    fill: pink,
    shadowWidth: 4,
  },
  eyes: { shape: { dots: '0,-42,2.8 13,-42,2.8' }, fill: ink },
  smile: { line: '2,-34 7,-31 12,-34', stroke: ink, width: 2 },
  hat: { parts: HARD_HAT, offset: [5, -56], scale: 0.3 },
};

function createUnderground(palette: SoilPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    clouds: {
      shape: CLOUD,
      fill: palette.clouds,
      copies: parseCopies('60,120,0.9 950,250,1 140,330,0.6 900,70,0.5'),
    },
    skyline: createTowerRow({
      towers:
        '-10,440,110 110,520,100 220,470,110 350,560,110 480,500,100 600,550,110 730,460,110 860,410,140',
      bottom: 780,
      colors: [palette.skyline],
      windowColor: palette.windows,
    }),
    heaps: createGround({
      ridge: '-40,680! 80,630 240,710 500,720 760,706 910,636 1040,680!',
      color: palette.heaps,
    }),
    topsoil: createGround({ ridge: '-40,756! 300,748 700,754 1040,746!', color: palette.topsoil }),
    gravel: createPebbles({
      seed: 'topsoil',
      count: 60,
      area: { x: 0, y: 770, width: 1000, height: 70 },
      color: getShadowColor(palette.topsoil),
    }),
    subsoil: createGround({
      ridge: '-40,846! 200,836 460,852 760,836 1040,850!',
      color: palette.subsoil,
      highlightWidth: 0,
    }),
    cavern: {
      shape: '150,906 500,884 850,906 896,1130 860,1352 500,1378 140,1352 104,1130',
      fill: palette.bedrock,
      stretch: [0.96, 1],
      offset: [20, 0],
    },
    pipe: {
      line: 'M1020,900H976Q950,900 950,926V1050Q950,1076 976,1076H1020',
      stroke: teal,
      width: 28,
    },
    pipeJoints: { line: ['932,950 968,950', '932,1030 968,1030'], stroke: silver, width: 11 },
    bones: {
      shape: BURIED_BONE,
      fill: cream,
      copies: [
        { offset: [62, 922], rotation: -34, scale: 0.9 },
        { offset: [940, 1340], rotation: -50, scale: 0.8 },
      ],
    },
    worm: { parts: EARTHWORM, offset: [58, 1150], scale: 1.2 },
    stones: {
      shape: {
        dots: '30,1010,13 74,1024,8 40,1300,18 84,1362,12 26,1370,8 960,1140,15 930,1260,9 976,1250,7 200,872,8 800,868,9',
      },
      fill: getHighlightColor(palette.subsoil),
    },
    gem: {
      shape: '-22,-6! -12,-20! 12,-20! 22,-6! 0,22!',
      fill: yellow,
      shadowWidth: 5,
      offset: [946, 1200],
      rotation: 14,
    },
  };
}

export const UNDERGROUND_DIG: Setting = {
  id: 'site-underground',
  textAreas: [{ box: { x: 170, y: 920, width: 660, height: 420 } }],
  backdrops: [
    {
      name: 'Day Shift',
      swatch: ['#9fd8ee', '#5a382c'],
      colors: { envelope: '#5f3d35', liner: '#fdeab4', accent: '#f0913a', tint: '#f8f0e2' },
      inks: [{ titleColor: yellow, bodyColor: cream }],
      drawing: createUnderground({
        sky: ['#8fd0ec', '#d5eff3', cream, cream],
        clouds: white,
        skyline: '#b4dae4',
        windows: '#e3f3f3',
        heaps: '#d6a168',
        topsoil: '#efc88e',
        subsoil: '#a86c44',
        bedrock: '#553429',
      }),
    },
    {
      name: 'Night Shift',
      swatch: ['#39468c', '#f9c13f'],
      colors: { envelope: '#303a78', liner: '#fdeab4', accent: '#f0913a', tint: '#eceef9' },
      inks: [{ titleColor: '#b8402a', bodyColor: '#4a3028' }],
      drawing: createUnderground({
        sky: ['#2c3878', '#7a80c4', '#f3b9a8', '#f3b9a8'],
        clouds: '#7f86c8',
        skyline: '#7072b6',
        windows: butter,
        heaps: '#b48a84',
        topsoil: '#e0b48c',
        subsoil: '#6f4644',
        bedrock: '#fbe8c4',
      }),
    },
  ],
};
