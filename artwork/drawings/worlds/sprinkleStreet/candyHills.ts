import { createGround } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { createSprinkleScatter } from '@/artwork/drawings/species/snackLimbs';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import {
  createGumdrop,
  createLollipopTree,
  ICING_DRIPS,
  RASPBERRY_COLORS,
  SPEARMINT_COLORS,
} from './scenery';

const { butter, cocoa, coral, cream, forest, orange, pink, red, rose, teal, white, yellow } =
  COLORS;

interface CandyPalette {
  sky: string[];
  icing: string;
  cloud: string;
  scoops: [string, string];
  hill: string;
  lawn: string;
}

const CANDY_PATH = '560,1040! 610,1040! 640,1120 850,1260 900,1420! 120,1420! 300,1250 540,1130';

function createScoopHill(color: string): Drawing {
  return {
    scoop: {
      shape: 'M-220 0Q-190 -290 0 -290Q190 -290 220 0Z',
      fill: color,
      shadowWidth: 16,
      markings: {
        topping: {
          shape:
            '-200,-310! 200,-310! 170,-190 120,-206 84,-160 44,-204 0,-176 -44,-210 -92,-164 -126,-208 -170,-190',
          fill: white,
        },
      },
    },
    stalk: { line: '0,-320 6,-346 22,-358', stroke: forest, width: 4 },
    cherry: { shape: { center: [0, -306], radius: 23 }, fill: red },
  };
}

function createCandyHills(palette: CandyPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    icing: { shape: ICING_DRIPS, fill: palette.icing, offset: [0, -8], shadowWidth: 8 },
    sprinkles: createSprinkleScatter({
      seed: 'icing',
      count: 30,
      area: { x: 0, y: 4, width: 1000, height: 22 },
    }),
    clouds: {
      shape: CLOUD,
      fill: palette.cloud,
      copies: parseScaledCopies('24,340,1 984,440,1.05 80,640,0.8'),
    },
    scoops: [
      { parts: createScoopHill(palette.scoops[0]), offset: [270, 1080], scale: 1.05 },
      { parts: createScoopHill(palette.scoops[1]), offset: [730, 1080], scale: 1.2 },
    ],
    hill: createGround({ ridge: '-40,1030! 260,1060 600,1036 1040,1050!', color: palette.hill }),
    lawn: createGround({ ridge: '-40,1150! 300,1130 700,1160 1040,1130!', color: palette.lawn }),
    path: {
      shape: CANDY_PATH,
      fill: cream,
      markings: {
        stripes: {
          line: [
            '300,1086 900,1076',
            '200,1170 560,1160 900,1180',
            '100,1280 520,1256 950,1286',
            '60,1400 520,1370 960,1400',
          ],
          stroke: pink,
          width: 34,
        },
      },
    },
    lollipops: [
      { parts: createLollipopTree(rose), offset: [60, 1170], rotation: -3, scale: 1.3 },
      { parts: createLollipopTree(orange), offset: [170, 1110], rotation: 4, scale: 0.62 },
      { parts: createLollipopTree(teal), offset: [950, 1170], rotation: 2, scale: 1.2 },
    ],
    gumdrops: [
      { parts: createGumdrop('#a47cd8'), copies: parseScaledCopies('40,1390,1.5 900,1180,0.6') },
      { parts: createGumdrop(yellow), copies: parseScaledCopies('130,1408,1 970,1350,1.1') },
      { parts: createGumdrop(coral), copies: parseScaledCopies('920,1410,1.2 100,1196,0.7') },
    ],
  };
}

export const CANDY_HILLS: Setting = {
  id: 'sprinkle-candy-hills',
  textAreas: [{ box: { x: 165, y: 165, width: 670, height: 440 } }],
  backdrops: [
    {
      name: 'Lemon',
      swatch: ['#fff0b8', '#f48fb0'],
      colors: SPEARMINT_COLORS,
      inks: [{ titleColor: '#cc3a6c', bodyColor: cocoa }],
      drawing: createCandyHills({
        sky: ['#ffedaa', '#fff7dc', '#fdd6b8', '#fdd6b8'],
        icing: '#7a4a3a',
        cloud: '#fbc9d6',
        scoops: ['#c9b2ec', '#f7b0c4'],
        hill: '#62bba4',
        lawn: '#93d6b8',
      }),
    },
    {
      name: 'Grape',
      swatch: ['#53358c', '#f9a8bf'],
      colors: RASPBERRY_COLORS,
      inks: [{ titleColor: butter, bodyColor: white }],
      drawing: createCandyHills({
        sky: ['#432c7c', '#58399a', '#b672bc', '#f8b0c0'],
        icing: '#f79ab8',
        cloud: '#a480d2',
        scoops: ['#8cc4ea', '#c8a8ea'],
        hill: '#c9669c',
        lawn: '#e98fb4',
      }),
    },
  ],
};
