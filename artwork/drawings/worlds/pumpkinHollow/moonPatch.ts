import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  BAT_SILHOUETTE,
  createPatchPumpkin,
  CURLY_TREE,
  NIGHTSHADE_COLORS,
  PUMPKIN_COLORS,
} from './scenery';

const { butter, forest, ink, orange, yellow } = COLORS;

interface PatchPalette {
  sky: string[];
  moon: string;
  cloud: string;
  silhouette: string;
  hills: string;
  field: string;
}

function createMoonPatch(palette: PatchPalette): Drawing {
  const { moon, silhouette } = palette;
  return {
    sky: createBackdrop(palette.sky),
    stars: createSparkles({
      points: '60,60,16 150,40,12 40,330,12 950,50,18 960,380,12 900,640,16 90,620,10',
      color: butter,
    }),
    halo: { shape: { center: [500, 380], radius: [440, 410] }, fill: moon, opacity: 0.16 },
    moon: {
      shape: { center: [500, 380], radius: [390, 362] },
      fill: moon,
      markings: {
        craters: {
          shape: {
            dots: '330,100,38 410,70,16 850,330,34 160,430,28 690,660,36 620,700,15 700,110,20',
          },
          fill: yellow,
          opacity: 0.25,
        },
      },
    },
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: parseScaledCopies('190,720,1.4 860,700,1.2'),
    },
    bats: {
      shape: BAT_SILHOUETTE,
      fill: silhouette,
      copies: [
        { offset: [150, 170], rotation: -20, scale: 1.2 },
        { offset: [820, 110], rotation: 16 },
        { offset: [900, 210], rotation: 24, scale: 0.7 },
      ],
    },
    hills: createGround({
      ridge: '-40,1010! 220,970 560,1020 820,970 1040,1000!',
      color: palette.hills,
    }),
    trees: {
      shape: CURLY_TREE,
      fill: silhouette,
      copies: [{ offset: [30, 1140] }, { offset: [976, 1140], isFlipped: true, scale: 0.94 }],
    },
    fence: {
      parts: {
        rails: {
          line: ['-20,1070 500,1078 1020,1066', '-20,1110 1020,1112'],
          stroke: silhouette,
          width: 9,
        },
        pickets: {
          shape: '-13,0! -14,-100! 0,-120! 14,-100! 13,0!',
          fill: silhouette,
          copies: mapRange(15, (index) => ({
            offset: [80 + index * 60, 1150],
            rotation: getItem([-5, 3, 0, 6, -2], index),
          })),
        },
      },
      opacity: 0.55,
    },
    field: createGround({ ridge: '-40,1140! 300,1126 700,1144 1040,1126!', color: palette.field }),
    vines: {
      line: [
        '-10,1220 90,1190 190,1216 220,1190 196,1180 210,1220 320,1200',
        '1010,1230 900,1200 810,1220 780,1196 806,1186 790,1226 680,1200',
      ],
      stroke: forest,
      width: 5,
    },
    farPumpkins: {
      parts: createPatchPumpkin({ color: orange }),
      copies: parseScaledCopies('80,1190,0.8 270,1166,0.45 730,1170,0.5 930,1196,0.85'),
    },
    hedge: createHedge({
      ridge: '-40,1376! 500,1400 1040,1376!',
      color: silhouette,
      backColor: forest,
      leafScale: 0.65,
    }),
    nearPumpkins: {
      parts: createPatchPumpkin({ color: orange, isCarved: true }),
      copies: parseScaledCopies('60,1404,0.9 944,1404,0.8'),
    },
  };
}

export const MOON_PATCH: Setting = {
  id: 'hollow-moon-patch',
  textAreas: [{ box: { x: 205, y: 160, width: 590, height: 435 } }],
  backdrops: [
    {
      name: 'Violet',
      swatch: ['#4b3088', '#f0853a'],
      colors: NIGHTSHADE_COLORS,
      inks: [{ titleColor: '#c4500f', bodyColor: '#3d2668' }],
      drawing: createMoonPatch({
        sky: ['#36246c', '#6a44a4', '#e08cb0', '#f9b98c'],
        moon: '#fff2c8',
        cloud: '#b08ad0',
        silhouette: '#291c48',
        hills: '#9468b4',
        field: '#86a866',
      }),
    },
    {
      name: 'Harvest',
      swatch: ['#f08a3c', '#fff6e0'],
      colors: PUMPKIN_COLORS,
      inks: [{ titleColor: '#63359c', bodyColor: ink }],
      drawing: createMoonPatch({
        sky: ['#e86f34', '#f7a04c', '#fbd28a', '#fbd28a'],
        moon: '#fff6e0',
        cloud: '#fbc88e',
        silhouette: '#47263f',
        hills: '#b9758a',
        field: '#8f9f58',
      }),
    },
  ],
};
