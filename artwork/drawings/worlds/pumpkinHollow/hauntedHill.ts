import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import {
  BAT_SILHOUETTE,
  CANDY_CORN_KERNEL,
  createOrbWeb,
  createPatchPumpkin,
  CURLY_TREE,
  NIGHTSHADE_COLORS,
  SWAMP_COLORS,
} from './scenery';

const { butter, cream, ink, orange } = COLORS;

interface HillPalette {
  sky: string[];
  cloud: string;
  wall: string;
  roof: string;
  hill: string;
  ground: string;
}

const ARCHED_WINDOW: Drawing = {
  pane: { shape: 'M-24 34V-12A24 24 0 0 1 24 -12V34Z', fill: butter },
  bars: { line: ['0,-36 0,34', '-24,2 24,2', '-28,36 28,36'], stroke: ink, width: 4 },
};

function createCrookedHouse({ wall, roof }: HillPalette): Drawing {
  return {
    chimney: { shape: '-190,-260! -204,-390! -160,-396! -156,-260!', fill: roof },
    wings: {
      shape: '-230,0! -250,-230! 250,-210! 232,0!',
      fill: getShadowColor(wall, 0.5),
      markings: {
        boards: {
          line: mapRange(7, (index) => `-260,${-20 - index * 30} 260,${-14 - index * 29}`),
          stroke: getShadowColor(wall),
          width: 3,
        },
      },
    },
    wingRoof: {
      shape: '-286,-218! -226,-270 -200,-336! 196,-316! 226,-250 286,-198!',
      fill: roof,
      highlightWidth: 6,
    },
    tower: { shape: '-84,0! -96,-410! 108,-420! 84,0!', fill: wall, shadowWidth: 12 },
    spire: {
      shape: '-132,-400! -44,-480 10,-570 62,-596! 50,-540 84,-470 144,-412!',
      fill: roof,
      highlightWidth: 6,
    },
    windows: {
      parts: ARCHED_WINDOW,
      copies: [
        { offset: [6, -340], scale: 1.2, rotation: 3 },
        { offset: [2, -216], rotation: -3 },
        { offset: [-166, -130], scale: 1.15, rotation: -4 },
        { offset: [166, -120], scale: 1.15, rotation: 4 },
      ],
    },
    door: { shape: 'M-44 0V-90A44 44 0 0 1 44 -90V0Z', fill: orange, shadowWidth: 7 },
  };
}

function createHauntedHill(palette: HillPalette): Drawing {
  const { ground } = palette;
  return {
    sky: createBackdrop(palette.sky),
    moon: { shape: { center: [800, 370], radius: 150 }, fill: '#fff2c8' },
    stars: createSparkles({
      points: '60,60,16 130,170,14 940,60,18 890,160,12 330,270,10 540,250,14',
      color: cream,
    }),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: parseScaledCopies('130,400,1.3 950,500,1 420,640,1.2'),
    },
    bats: {
      shape: BAT_SILHOUETTE,
      fill: ground,
      copies: [
        { offset: [890, 290], rotation: 14, scale: 0.8 },
        { offset: [70, 250], rotation: -16, scale: 0.7 },
      ],
    },
    house: { parts: createCrookedHouse(palette), offset: [720, 760], scale: 0.88 },
    tree: { shape: CURLY_TREE, fill: palette.roof, offset: [36, 820], scale: 0.98 },
    hill: createGround({ ridge: '-40,790! 300,770 720,744 1040,776!', color: palette.hill }),
    ground: createHedge({
      ridge: '-40,900! 500,916 1040,900!',
      color: ground,
      backColor: palette.roof,
      leafScale: 0.45,
    }),
    webs: {
      parts: createOrbWeb({ color: palette.wall, ringCount: 3 }),
      opacity: 0.7,
      copies: parseScaledCopies('0,1400,0.95 1000,1400,0.95'),
    },
    lanterns: {
      parts: createPatchPumpkin({ color: orange, isCarved: true }),
      copies: parseScaledCopies('70,990,0.9 934,990,0.8'),
    },
    candy: {
      parts: CANDY_CORN_KERNEL,
      copies: [
        { offset: [70, 1110], rotation: -24, scale: 0.8 },
        { offset: [930, 1110], rotation: 24, scale: 0.8 },
      ],
    },
  };
}

export const HAUNTED_HILL: Setting = {
  id: 'hollow-haunted-hill',
  textAreas: [{ box: { x: 170, y: 945, width: 660, height: 400 } }],
  backdrops: [
    {
      name: 'Twilight',
      swatch: ['#8e62c0', '#251a42'],
      colors: NIGHTSHADE_COLORS,
      inks: [{ titleColor: '#fba445', bodyColor: cream }],
      drawing: createHauntedHill({
        sky: ['#47308a', '#b878c0', '#fbc09a', '#fbc09a'],
        cloud: '#d6a2d2',
        wall: '#7c68b0',
        roof: '#3b2a62',
        hill: '#8fb06a',
        ground: '#251a42',
      }),
    },
    {
      name: 'Fog',
      swatch: ['#3f9a96', '#12303a'],
      colors: SWAMP_COLORS,
      inks: [{ titleColor: '#cfe672', bodyColor: cream }],
      drawing: createHauntedHill({
        sky: ['#175460', '#54aca0', '#e0f0b8', '#e0f0b8'],
        cloud: '#9cd4b8',
        wall: '#a06a8c',
        roof: '#24434f',
        hill: '#c9a35c',
        ground: '#12303a',
      }),
    },
  ],
};
