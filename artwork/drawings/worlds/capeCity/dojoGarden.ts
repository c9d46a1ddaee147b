import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBlossom } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';

const { butter, cocoa, coral, cream, ink, pink, white } = COLORS;

interface DojoPalette {
  sky: string[];
  disc: string;
  hills: string;
  pagoda: string;
  bamboo: string;
  tiles: string;
  timber: string;
  screen: string;
}

const BAMBOO_LEAVES = [
  '0,0! 40,-26 96,-22! 46,-2',
  '0,0! 44,6 82,40! 34,26',
  '0,0! 20,-42 60,-70! 40,-26',
];

function createBamboo(color: string): Drawing {
  return {
    canes: {
      line: ['30,800 24,-20', '78,800 92,-20'],
      stroke: color,
      width: 22,
      dashArray: '96 25',
    },
    leaves: {
      shape: BAMBOO_LEAVES,
      fill: getHighlightColor(color, 0.2),
      copies: parseCopies('92,80,1 28,210,0.8 86,440,0.8'),
    },
  };
}

function createDojo(palette: DojoPalette): Drawing {
  const mirroredCopies: Transform[] = [{}, { offset: [1000, 0], isFlipped: true }];
  return {
    sky: createBackdrop(palette.sky),
    disc: { shape: { center: [500, 450], radius: 290 }, fill: palette.disc },
    mist: {
      line: ['130,300 270,300', '180,334 330,334', '720,240 860,240'],
      stroke: white,
      width: 20,
      opacity: 0.35,
    },
    pagoda: {
      shape: [
        'M-110,-70Q-60,-76 -40,-112H40Q60,-76 110,-70Q90,-52 56,-54V0H-56V-54Q-90,-52 -110,-70Z',
        'M-4,-110V-170H4V-110Z',
      ],
      fill: palette.pagoda,
      copies: parseCopies('880,700,1.1 880,590,0.9 880,500,0.7'),
    },
    hills: createGround({
      ridge: '-40,640! 160,620 460,710 800,680 1040,660!',
      color: palette.hills,
    }),
    bamboo: { parts: createBamboo(palette.bamboo) },
    branch: {
      line: ['1020,150 920,100 800,40', '940,110 900,190', '900,90 910,20'],
      stroke: cocoa,
      width: 10,
    },
    blossoms: parseSpline(
      '800,42,24 856,80,20 912,24,24 900,190,24 960,120,28 936,160,14 980,50,18 950,290,11',
    ).map(({ point, size }) =>
      createBlossom({ center: point, radius: size, color: pink, centerColor: coral }),
    ),
    screen: createCardBand({ top: 820, bottom: 1420, color: palette.screen }),
    lattice: {
      line: ['M64,860V1400', ...mapRange(6, (index) => `M0,${930 + index * 84}H124`)],
      stroke: palette.timber,
      width: 6,
      copies: mirroredCopies,
    },
    beams: {
      line: ['M128,850V1410M872,850V1410M-10,1386H1010M-10,872H1010'],
      stroke: palette.timber,
      width: 24,
    },
    roof: createCardBand({ top: 776, bottom: 850, color: palette.tiles }),
    tiles: {
      line: mapRange(21, (index) => `${index * 50},796 ${index * 52 - 20},850`),
      stroke: getHighlightColor(palette.tiles, 0.2),
      width: 24,
    },
    ridge: { line: '-20,782 1020,782', stroke: getHighlightColor(palette.tiles, 0.4), width: 26 },
    lanterns: {
      copies: parseCopies('66,980,1 934,980,1'),
      parts: {
        cord: { line: '0,-110 0,84', stroke: ink, width: 4 },
        paper: {
          shape: { center: [0, 0], radius: [46, 56] },
          fill: coral,
          shadowWidth: 9,
          markings: {
            ribs: {
              line: ['-50,-28 0,-22 50,-28', '-50,0 0,6 50,0', '-50,26 0,32 50,26'],
              stroke: butter,
              width: 3,
            },
          },
        },
        caps: { line: ['-18,-56 18,-56', '-18,56 18,56'], stroke: ink, width: 11 },
      },
    },
  };
}

export const DOJO_GARDEN: Setting = {
  id: 'cape-dojo-garden',
  textAreas: [{ box: { x: 168, y: 914, width: 664, height: 432 } }],
  backdrops: [
    {
      name: 'Moonlit',
      swatch: ['#27336c', '#fdeeb8'],
      colors: { envelope: '#27336c', liner: '#fdefc0', accent: '#f47c64', tint: '#ebedf9' },
      inks: [{ titleColor: '#b8342a', bodyColor: ink }],
      drawing: createDojo({
        sky: ['#1f2858', '#46559c', '#8a86c4', '#8a86c4'],
        disc: '#fdeeb8',
        hills: '#4f7f98',
        pagoda: '#2c3570',
        bamboo: '#4fa088',
        tiles: '#2c3260',
        timber: '#7a4636',
        screen: '#fdf0d0',
      }),
    },
    {
      name: 'Jade',
      swatch: ['#cfeadb', '#1f4f4c'],
      colors: { envelope: '#1f5550', liner: '#fdefd8', accent: '#e2503f', tint: '#e9f5ee' },
      inks: [{ titleColor: butter, bodyColor: cream }],
      drawing: createDojo({
        sky: ['#a9dcd0', '#dff2e0', cream, cream],
        disc: '#fffaf0',
        hills: '#9ccb9c',
        pagoda: '#d9705a',
        bamboo: '#5aa45e',
        tiles: '#a83c30',
        timber: '#c98f56',
        screen: '#1f4f4c',
      }),
    },
  ],
};
