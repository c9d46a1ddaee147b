import { createGround } from '@/artwork/drawings/scenery/ground';
import { createGrass } from '@/artwork/drawings/scenery/plants';
import { createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { FIR_TREE } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';

const { butter, cream, white } = COLORS;

interface CampPalette {
  sky: string[];
  stars: string;
  mountains: string;
  farTrees: string;
  nearTrees: string;
  lake: string;
  lawn: string;
  blanket: string;
  trim: string;
}

function createCampsite(palette: CampPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    stars: createSparkles({
      points:
        '50,60,12 140,270,14 330,290,8 500,30,12 700,280,9 950,90,16 44,340,8 600,330,11 850,30,8',
      color: palette.stars,
    }),
    moon: { shape: { center: [880, 320], radius: 56 }, fill: butter },
    mountains: {
      shape: '-20,640! -20,500! 170,350! 330,490! 500,380! 620,480! 740,360! 1020,560! 1020,640!',
      fill: palette.mountains,
      shadowWidth: 14,
      markings: {
        snowcaps: {
          shape:
            '0,330! 1000,330! 820,430! 770,410! 744,440! 712,410! 670,440! 540,424! 506,450! 476,426! 430,440! 240,424! 200,402! 172,432! 140,404! 80,424!',
          fill: white,
          opacity: 0.75,
        },
      },
    },
    farTrees: {
      shape: FIR_TREE,
      fill: palette.farTrees,
      copies: mapRange(24, (index): Transform => ({
        offset: [index * 44, 622],
        scale: 0.26 + (index % 3) * 0.06,
      })),
    },
    lake: createGround({ ridge: '-40,616! 1040,616!', color: palette.lake, highlightWidth: 0 }),
    ripples: {
      line: ['180,640 280,640', '420,660 560,660', '660,638 790,638'],
      stroke: white,
      width: 4,
      opacity: 0.6,
    },
    nearTrees: {
      shape: FIR_TREE,
      fill: palette.nearTrees,
      shadowWidth: 12,
      copies: [
        { offset: [10, 710], scale: 1.25 },
        { offset: [104, 704], scale: 0.75 },
        { offset: [990, 710], scale: 1.15 },
      ],
    },
    lawn: createGround({ ridge: '-40,676! 240,692 600,698 1040,674!', color: palette.lawn }),
    grass: createGrass({
      color: palette.nearTrees,
      offsets: [
        [50, 780],
        [250, 730],
        [520, 812],
        [760, 730],
        [950, 800],
        [20, 1000],
        [980, 1100],
      ],
    }),
    fringe: {
      line: '0,0 0,-20',
      stroke: cream,
      width: 6,
      copies: mapRange(63, (index): Transform => ({ offset: [index * 16, 852] })),
    },
    blanket: createGround({
      ridge: '-40,850! 1040,850!',
      color: palette.blanket,
      highlightWidth: 0,
    }),
    plaid: ['44,860 44,1420', '956,860 956,1420', '-20,880 1020,880', '-20,1372 1020,1372'].map(
      (line) => ({ line, stroke: palette.trim, width: 34, opacity: 0.55 }),
    ),
    pinstripes: {
      line: ['88,854 88,1420', '912,854 912,1420', '-20,914 1020,914', '-20,1338 1020,1338'],
      stroke: butter,
      width: 4,
      dashArray: '14 10',
    },
    treeMotifs: {
      shape: FIR_TREE,
      fill: cream,
      copies: [44, 956].flatMap((x) =>
        mapRange(5, (index): Transform => ({ offset: [x, 990 + index * 80], scale: 0.15 })),
      ),
    },
  };
}

export const CAMPSITE: Setting = {
  id: 'bramble-campsite',
  textAreas: [{ box: { x: 130, y: 930, width: 740, height: 394 } }],
  backdrops: [
    {
      name: 'Moonlit',
      swatch: ['#26346b', '#8f2f2f'],
      colors: { envelope: '#26346b', liner: '#fbeed6', accent: '#d9573f', tint: '#eceef7' },
      inks: [{ titleColor: butter, bodyColor: cream }],
      drawing: createCampsite({
        sky: ['#1e2a5c', '#4a5a9c', '#8a84b8', '#8a84b8'],
        stars: butter,
        mountains: '#6b76b0',
        farTrees: '#35537a',
        nearTrees: '#2a6660',
        lake: '#7fa5cc',
        lawn: '#8db47a',
        blanket: '#8a2c2f',
        trim: '#2b1f3a',
      }),
    },
    {
      name: 'Sunrise',
      swatch: ['#fbd7ae', '#245548'],
      colors: { envelope: '#245548', liner: '#fdf0d8', accent: '#e58a45', tint: '#fdf2e4' },
      inks: [{ titleColor: butter, bodyColor: cream }],
      drawing: createCampsite({
        sky: ['#f9c7a4', '#fff0cf', '#fff0cf', '#fff0cf'],
        stars: white,
        mountains: '#c9b6d4',
        farTrees: '#8db8a4',
        nearTrees: '#4a8d6a',
        lake: '#b2dfe0',
        lawn: '#c3d281',
        blanket: '#245548',
        trim: '#e08a3c',
      }),
    },
  ],
};
