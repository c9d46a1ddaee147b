import { formatPanel, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { CLAW_HAMMER, HAND_SAW } from './workwear';

const { cream, slate, white, yellow } = COLORS;

interface BlueprintPalette {
  border: string;
  stripes: string;
  paper: string;
  lines: string;
  girder: string;
}

const SHEET = { x: 44, y: 44, width: 912, height: 1312, cornerRadius: 22 };

const HOUSE_PLAN: Shape[] = [
  'M110,1230V900H370V1230M86,916L240,760L394,916M310,830V770H346V866M150,950H214V1020H150ZM266,950H330V1020H266ZM206,1230V1100H276V1230',
  { center: [240, 850], radius: 22 },
];
const TOWER_PLAN =
  'M660,1230V800H870V1230M700,800V750H830V800M765,750V690M660,900H870M660,1000H870M660,1100H870M730,800V1230M800,800V1230M908,800V1230M896,800H920M896,1230H920';

function createBlueprint(palette: BlueprintPalette): Drawing {
  return {
    border: createBackdrop([palette.border, palette.border]),
    hazardStripes: {
      line: mapRange(25, (index) => `${index * 100 + 20},-20 ${index * 100 - 1420},1420`),
      stroke: palette.stripes,
      width: 34,
    },
    sheet: {
      shape: SHEET,
      fill: palette.paper,
      markings: {
        grid: {
          line: mapRange(28, (index) => `M${index * 50},0V1400M0,${index * 50}H1000`),
          stroke: palette.lines,
          width: 2,
          opacity: 0.13,
        },
        plans: { line: [...HOUSE_PLAN, TOWER_PLAN], stroke: palette.lines, width: 4, opacity: 0.5 },
      },
    },
    sheetEdge: { line: SHEET, stroke: white, width: 8 },
    hammer: { parts: CLAW_HAMMER, offset: [104, 190], rotation: 14, scale: 1.15 },
    saw: { parts: HAND_SAW, offset: [896, 206], rotation: -52, scale: 1.05 },
    ruler: {
      shape: { x: 330, y: 88, width: 340, height: 44, cornerRadius: 6 },
      fill: yellow,
      shadowWidth: 4,
      markings: {
        ticks: {
          line: mapRange(16, (index) => `M${350 + index * 20},88v${index % 3 ? 13 : 24}`),
          stroke: slate,
          width: 3,
        },
      },
    },
    nuts: {
      line: { center: [0, 0], radius: 15, tipCount: 3, innerRatio: 1 },
      stroke: palette.lines,
      width: 8,
      copies: parseCopies('270,110,1 728,110,1 92,420,1 908,480,1 100,640,0.8'),
    },
    girder: { shape: formatPanel([-20, 1256], [1020, 1326]), fill: palette.girder },
    flanges: {
      line: ['-20,1258 1020,1258', '-20,1326 1020,1326'],
      stroke: getShadowColor(palette.girder),
      width: 16,
    },
    rivets: { line: '30,1292 1000,1292', stroke: cream, width: 14, dashArray: '0.1 67' },
  };
}

export const SITE_BLUEPRINT: Setting = {
  id: 'site-blueprint',
  textAreas: [{ box: { x: 160, y: 190, width: 680, height: 440 } }],
  backdrops: [
    {
      name: 'Blueprint',
      swatch: ['#2a5ea6', '#f9c13f'],
      colors: { envelope: '#24508f', liner: '#fdeab4', accent: '#f0913a', tint: '#e8f0fa' },
      inks: [{ titleColor: '#fdd465', bodyColor: white }],
      drawing: createBlueprint({
        border: yellow,
        stripes: '#34364f',
        paper: '#2a62ac',
        lines: '#dcecfb',
        girder: '#ee6f4a',
      }),
    },
    {
      name: 'Pink',
      swatch: ['#f49ab2', '#fff6e6'],
      colors: { envelope: '#9a3558', liner: '#fde9e6', accent: '#2a9d9a', tint: '#fdeff1' },
      inks: [{ titleColor: '#c93f6c', bodyColor: slate }],
      drawing: createBlueprint({
        border: '#f7a8bc',
        stripes: slate,
        paper: '#fdeee2',
        lines: '#d9829c',
        girder: '#4db3aa',
      }),
    },
  ],
};
