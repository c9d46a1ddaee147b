import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBlossom, createFern, createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { THEROPOD_FOOTPRINT } from './fossils';

const { butter, cocoa, coral, mint, orange, tan } = COLORS;

interface EggPalette {
  jungle: string[];
  farFerns: string;
  nearFerns: string;
  spots: string;
  ground: string;
  blossoms: string;
}

function createGiantEgg(palette: EggPalette): Drawing {
  const mirrored: Transform[] = [{}, { offset: [1000, 0], isFlipped: true }];
  return {
    jungle: createBackdrop(palette.jungle),
    ferns: {
      copies: mirrored,
      parts: {
        far: {
          parts: createFern(palette.farFerns),
          copies: mapRange(6, (index): Transform => ({
            offset: [-50, 130 + index * 200],
            rotation: 56 - index * 4,
            scale: 1.35,
          })),
        },
        near: {
          parts: createFern(palette.nearFerns),
          copies: mapRange(4, (index): Transform => ({
            offset: [-20, 290 + index * 290],
            rotation: 14,
            scale: 0.95,
          })),
        },
        blossoms: [
          createBlossom({ center: [170, 110], radius: 36, color: palette.blossoms }),
          createBlossom({ center: [56, 330], radius: 28, color: butter, centerColor: orange }),
          createBlossom({ center: [60, 820], radius: 32, color: palette.blossoms }),
        ],
      },
    },
    ground: createGround({
      ridge: '-40,1080! 200,990 500,950 800,990 1040,1080!',
      color: palette.ground,
    }),
    egg: {
      shape:
        'M500 40C720 40 890 370 890 610C890 850 720 990 500 990C280 990 110 850 110 610C110 370 280 40 500 40Z',
      fill: '#fff9ee',
      shadowWidth: 20,
      markings: {
        spots: {
          shape: {
            dots: '420,90,34 560,116,22 650,110,36 340,170,14 490,150,10 130,560,36 160,720,24 868,500,30 860,700,42 230,840,40 760,840,26 380,900,18 620,900,30 510,830,12',
          },
          fill: palette.spots,
        },
        crack: {
          line: '250,220! 330,236! 380,196! 440,232! 500,192! 560,232! 620,196! 680,236! 750,214!',
          stroke: tan,
          width: 6,
        },
      },
    },
    nest: {
      shape: '170,880! 500,946 830,880! 770,990 500,1034 230,990',
      fill: '#d9ad6c',
      outset: 10,
      shadowWidth: 14,
    },
    straw: ['160,890 500,962 840,890', '210,960 500,1010 790,960'].map((curve, row) => ({
      line: '-44,4 0,-3 44,4',
      stroke: row ? '#b98550' : butter,
      width: 6,
      copies: distributeAlong(curve, 15).map(({ offset, rotation }, index) => ({
        offset,
        rotation: rotation + (index % 2 ? 20 : -16),
      })),
    })),
    footprints: {
      shape: THEROPOD_FOOTPRINT,
      fill: getShadowColor(palette.ground, 0.6),
      copies: mapRange(8, (index): Transform => ({
        offset: [190 + index * 90, 1356 + (index % 2) * 18],
        rotation: 90,
        scale: 0.5,
      })),
    },
    grass: createGrass({
      color: palette.nearFerns,
      offsets: [
        [70, 1150],
        [300, 1100],
        [520, 1180],
        [730, 1100],
        [940, 1170],
      ],
    }),
    cornerFerns: {
      parts: {
        fern: {
          parts: createFern(palette.nearFerns),
          copies: [
            { offset: [-10, 1420], scale: 0.75 },
            { offset: [-20, 1420], rotation: 46, scale: 0.6 },
          ],
        },
      },
      copies: mirrored,
    },
  };
}

export const GIANT_EGG: Setting = {
  id: 'dino-giant-egg',
  textAreas: [{ box: { x: 215, y: 280, width: 570, height: 460 } }],
  backdrops: [
    {
      name: 'Jungle',
      swatch: ['#1c5548', '#a6dec6'],
      colors: { envelope: '#1c5548', liner: '#f6f1d8', accent: '#f0853a', tint: '#e8f3ec' },
      inks: [{ titleColor: '#1c7560', bodyColor: cocoa }],
      drawing: createGiantEgg({
        jungle: ['#17463f', '#226450'],
        farFerns: '#2c7359',
        nearFerns: '#66b070',
        spots: mint,
        ground: '#f1dc9f',
        blossoms: coral,
      }),
    },
    {
      name: 'Blush',
      swatch: ['#f7bfc0', '#74498c'],
      colors: { envelope: '#9f3860', liner: '#fdebe6', accent: '#2a9d9a', tint: '#fdeff0' },
      inks: [{ titleColor: '#c23f6e', bodyColor: '#573670' }],
      drawing: createGiantEgg({
        jungle: ['#f6b4bd', '#fbd3bd'],
        farFerns: '#ea94a8',
        nearFerns: '#4fa89b',
        spots: '#dccbf0',
        ground: '#d5ecd4',
        blossoms: '#9a6cc0',
      }),
    },
  ],
};
