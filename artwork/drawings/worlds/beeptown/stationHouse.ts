import { createCardBand, parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createBrickPatches, createStreetTrees } from '@/artwork/drawings/scenery/townscape';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';

const { butter, cream, navy, slate, white, yellow } = COLORS;

interface StationPalette {
  sky: string;
  wall: string;
  trim: string;
  interior: string[];
  forecourt: string;
}

const SIGN = { x: 130, y: 180, width: 740, height: 440, cornerRadius: 40 };
const DOORWAY = 'M120,1220V860Q120,680 340,680H660Q880,680 880,860V1220';
const PARAPET = 'M-20,140H330V100H400C400,-4 600,-4 600,100H670V140H1020';

const WALL_LANTERN: Drawing = {
  glow: { shape: { center: [0, 0], radius: 46 }, fill: butter, opacity: 0.3 },
  pane: { shape: '-20,-22! 20,-22! 14,26! -14,26!', fill: butter },
  casing: {
    line: ['-24,-24! 0,-42! 24,-24! -24,-24!', '-15,28 15,28', '0,28 0,48'],
    stroke: slate,
    width: 8,
  },
};

function createStation(palette: StationPalette): Drawing {
  return {
    sky: createBackdrop([palette.sky, white]),
    clouds: { shape: CLOUD, fill: white, copies: parseCopies('140,100,0.8 860,90,0.7') },
    wall: { shape: `${PARAPET}V1240H-20Z`, fill: palette.wall },
    bricks: createBrickPatches(
      '56,230,0.9 940,300,0.9 50,470,0.9 944,540,0.9 96,680,0.9 900,680,0.8 40,1000,0.9 950,980,0.9',
      getHighlightColor(palette.wall, 0.22),
    ),
    coping: { line: PARAPET, stroke: cream, width: 20 },
    belfry: {
      shape: 'M452,156V100C452,40 548,40 548,100V156Z',
      fill: getShadowColor(palette.wall, 1.8),
    },
    bell: {
      shape: [
        'M466,134Q478,122 478,102C478,72 522,72 522,102Q522,122 534,134Z',
        { center: [500, 138], radius: 9 },
      ],
      fill: yellow,
      shadowWidth: 5,
    },
    sign: { shape: SIGN, fill: '#fffaf0' },
    signFrame: { line: SIGN, stroke: palette.trim, width: 16 },
    garage: {
      shape: `${DOORWAY}Z`,
      fill: { gradient: palette.interior },
      markings: {
        shutter: createCardBand({ top: 670, bottom: 780, color: palette.trim }),
        shutterPanes: { line: '250,738 780,738', stroke: white, width: 30, dashArray: '56 55' },
      },
    },
    arch: { line: DOORWAY, stroke: cream, width: 30 },
    lanterns: { parts: WALL_LANTERN, copies: parseCopies('52,820,1 948,820,1') },
    forecourt: createCardBand({ top: 1210, bottom: 1420, color: palette.forecourt }),
    bayLines: { line: ['130,1220 30,1410', '870,1220 970,1410'], stroke: butter, width: 10 },
    shrubs: createStreetTrees('44,1196,0.8 956,1196,0.8', COLORS.green),
    planters: {
      shape: '-38,-52! 38,-52! 28,0! -28,0!',
      fill: palette.trim,
      shadowWidth: 7,
      copies: parseCopies('44,1232,1 956,1232,1'),
    },
  };
}

export const STATION_HOUSE: Setting = {
  id: 'beeptown-station-house',
  textAreas: [{ box: { x: 166, y: 204, width: 668, height: 394 } }],
  backdrops: [
    {
      name: 'Brick',
      swatch: ['#cf5541', '#f9c13f'],
      colors: { envelope: '#a53426', liner: '#fdf0d0', accent: '#f9c13f', tint: '#fceee8' },
      inks: [{ titleColor: '#c8382a', bodyColor: navy }],
      drawing: createStation({
        sky: '#a5daf0',
        wall: '#cf5541',
        trim: yellow,
        interior: ['#9ccfdc', '#d8eff0'],
        forecourt: '#b4b6c8',
      }),
    },
    {
      name: 'Harbor Blue',
      swatch: ['#3d6cab', '#f47c64'],
      colors: { envelope: '#2a4f88', liner: '#fdf0d0', accent: '#f47c64', tint: '#eaf1fa' },
      inks: [{ titleColor: '#2a5aa0', bodyColor: navy }],
      drawing: createStation({
        sky: '#fbd9b8',
        wall: '#3d6cab',
        trim: COLORS.coral,
        interior: ['#f6cd90', '#fdebc4'],
        forecourt: '#c4b8b8',
      }),
    },
  ],
};
