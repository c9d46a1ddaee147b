import { createGround, createHedge } from '@/artwork/drawings/scenery/ground';
import { createFlowerBed } from '@/artwork/drawings/scenery/parkland';
import { createLeaf } from '@/artwork/drawings/scenery/plants';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { parseSpline } from '@/artwork/engine/characters/splines';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Point } from '@/artwork/engine/core/geometry';
import { createCloverHead, createGrassBlades, createTallPlant } from './flora';

const { butter, cocoa, coral, cream, green, pink, white } = COLORS;

interface FlowerPalette {
  skyGradient: string[];
  petal: string;
  disc: string;
  seeds: string;
  stem: string;
  farGrass: string;
  ground: string;
  band: string;
}

const FLOWER_CENTER: Point = [500, 410];

function createPetalRing(color: string, rotation: number): Part {
  return {
    shape: '-44,-290! -56,-390 0,-484! 56,-390 44,-290!',
    fill: color,
    markings: {
      creases: {
        line: ['-14,-320 -16,-400', '14,-320 14,-380'],
        stroke: getShadowColor(color, 0.5),
        width: 4,
      },
    },
    offset: FLOWER_CENTER,
    stretch: [1.06, 0.9],
    copies: mapRange(18, (index) => ({ rotation: rotation + index * 20 })),
  };
}

function createGiantFlower(palette: FlowerPalette): Drawing {
  return {
    backdrop: createBackdrop(palette.skyGradient),
    farGrass: createGrassBlades({ baseY: 1220, height: 230, color: palette.farGrass }),
    stem: {
      shape: { tube: '500,760,46 488,1000,46 500,1230,52' },
      fill: palette.stem,
    },
    leaves: {
      parts: createLeaf(palette.farGrass),
      copies: [
        { offset: [486, 1040], rotation: -68, scale: 4 },
        { offset: [492, 1000], rotation: 72, scale: 3.8 },
      ],
    },
    clovers: parseSpline('40,1230,330 966,1230,290').map(({ point, size }) => ({
      parts: createTallPlant({
        height: size,
        stemColor: '#4a9a66',
        head: createCloverHead('#4a9a66'),
      }),
      offset: point,
      scale: 0.9,
    })),
    ground: createGround({ ridge: '-40,1210! 500,1186 1040,1210!', color: palette.ground }),
    backPetals: createPetalRing(getShadowColor(palette.petal, 0.6), 10),
    frontPetals: createPetalRing(palette.petal, 0),
    disc: {
      shape: { center: FLOWER_CENTER, radius: [372, 312], lobeCount: 44, lobeDepth: 0.02 },
      fill: palette.disc,
      shadowWidth: 14,
    },
    seeds: {
      line: { center: FLOWER_CENTER, radius: [350, 290] },
      stroke: palette.seeds,
      width: 10,
      dashArray: '0.1 24',
    },
    band: createHedge({
      ridge: '-40,1324! 500,1320 1040,1324!',
      color: palette.band,
      backColor: '#4a9a66',
      leafScale: 0.36,
    }),
    flowers: createFlowerBed({
      points: '44,1410,120 110,1416,84 890,1416,84 956,1410,120',
      colors: [pink, white, white, coral],
      stemColor: green,
    }),
  };
}

const BAND_INKS = { titleColor: cream, bodyColor: cream };

export const GIANT_FLOWER: Setting = {
  id: 'clover-giant-flower',
  textAreas: [
    { box: { x: 225, y: 222, width: 550, height: 372 }, content: 'body' },
    { box: { x: 170, y: 1328, width: 660, height: 64 }, content: 'name' },
  ],
  backdrops: [
    {
      name: 'Sunflower',
      swatch: ['#f9c13f', '#5a3a30'],
      colors: { envelope: '#5a3a30', liner: '#fdeec0', accent: '#e0a020', tint: '#fdf6de' },
      inks: [{ titleColor: butter, bodyColor: cream }, BAND_INKS],
      drawing: createGiantFlower({
        skyGradient: ['#6fc0e2', '#b9e5f0', '#eaf7e4'],
        petal: '#fbc93f',
        disc: '#5a3a30',
        seeds: '#b98452',
        stem: '#9fd2a8',
        farGrass: '#b9e0b8',
        ground: '#c99e72',
        band: '#245243',
      }),
    },
    {
      name: 'Daisy',
      swatch: ['#f29aa8', '#fde296'],
      colors: { envelope: '#b8436a', liner: '#fff3c8', accent: '#4a9a66', tint: '#fdf0ee' },
      inks: [{ titleColor: '#b5325a', bodyColor: cocoa }, BAND_INKS],
      drawing: createGiantFlower({
        skyGradient: ['#ee8ba2', '#f8b9b8', '#fde6d2'],
        petal: white,
        disc: '#fde08a',
        seeds: '#eeae3d',
        stem: '#b4d2a4',
        farGrass: '#d5dfb4',
        ground: '#dcb48e',
        band: '#5b3560',
      }),
    },
  ],
};
