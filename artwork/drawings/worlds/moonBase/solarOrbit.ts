import { parseCopies } from '@/artwork/drawings/scenery/cardShapes';
import { createGround } from '@/artwork/drawings/scenery/ground';
import { createPlanet } from '@/artwork/drawings/scenery/planets';
import { createBackdrop, createSparkles, createStarField } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import type { Point } from '@/artwork/engine/core/geometry';

const { butter, coral, cream, lilac, mint, navy, rose, sky } = COLORS;

interface OrbitPalette {
  sky: string[];
  orbits: string;
  corona: string;
  rim: string;
  disc: string;
  asteroid: string;
}

const SUN_CENTER: Point = [500, 450];

function createOrbit(palette: OrbitPalette): Drawing {
  return {
    sky: createBackdrop(palette.sky),
    stars: createStarField({
      seed: 'orbit',
      count: 260,
      area: { x: 10, y: 10, width: 980, height: 1380 },
      excludedArea: { x: 200, y: 150, width: 600, height: 600 },
    }),
    orbits: {
      line: [480, 570, 690, 820].map((radius) => ({ center: SUN_CENTER, radius })),
      stroke: palette.orbits,
      width: 4,
      dashArray: '3 15',
    },
    corona: {
      shape: { center: SUN_CENTER, radius: 426, tipCount: 28, innerRatio: 0.89 },
      fill: palette.corona,
      outset: 5,
    },
    rim: { shape: { center: SUN_CENTER, radius: 382 }, fill: palette.rim },
    disc: { shape: { center: SUN_CENTER, radius: 364 }, fill: palette.disc },
    planets: [
      {
        parts: createPlanet({ color: coral, ringColor: butter }),
        offset: [112, 92],
        rotation: -28,
        scale: 0.72,
      },
      { parts: createPlanet({ color: mint }), offset: [904, 90], rotation: 20, scale: 0.64 },
      { parts: createPlanet({ color: rose }), offset: [70, 690], rotation: -10, scale: 0.46 },
      {
        parts: createPlanet({ color: sky, ringColor: lilac }),
        offset: [918, 720],
        rotation: 24,
        scale: 0.48,
      },
    ],
    sparkles: createSparkles({
      points: '36,260,15 966,250,20 60,900,18 946,920,22 50,1180,14 950,1170,20 250,36,12',
      color: butter,
    }),
    asteroid: createGround({ ridge: '-40,1350! 500,1262 1040,1350!', color: palette.asteroid }),
    craters: {
      shape: { center: [0, 0], radius: [46, 14] },
      fill: getShadowColor(palette.asteroid, 0.7),
      copies: parseCopies('90,1366,1 330,1376,0.7 560,1300,0.6 700,1378,1.1 920,1362,0.7'),
    },
  };
}

export const SOLAR_ORBIT: Setting = {
  id: 'moon-solar-orbit',
  textAreas: [{ box: { x: 204, y: 226, width: 592, height: 448 } }],
  backdrops: [
    {
      name: 'Deep Teal',
      swatch: ['#14485a', '#f9c13f'],
      colors: { envelope: '#14485a', liner: '#fcefc8', accent: '#f0853a', tint: '#e4f1f3' },
      inks: [{ titleColor: '#c8452c', bodyColor: navy }],
      drawing: createOrbit({
        sky: ['#0f3448', '#14485a', '#23707c'],
        orbits: '#6fb5b8',
        corona: '#f0853a',
        rim: '#f9c13f',
        disc: '#fff1c4',
        asteroid: '#8fd0c2',
      }),
    },
    {
      name: 'Periwinkle',
      swatch: ['#7478c8', '#f9b7bb'],
      colors: { envelope: '#454894', liner: '#fde9e6', accent: '#ea7295', tint: '#eeeefb' },
      inks: [{ titleColor: '#5a4fb0', bodyColor: navy }],
      drawing: createOrbit({
        sky: ['#5c62b4', '#7478c8', '#a98ad0'],
        orbits: cream,
        corona: '#f9b7bb',
        rim: butter,
        disc: '#fffaf0',
        asteroid: '#f8c9cf',
      }),
    },
  ],
};
