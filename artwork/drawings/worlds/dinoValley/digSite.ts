import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import { createVolcano } from '@/artwork/drawings/scenery/volcano';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createAmmonite, createFossilSkull, FOSSIL_BONE, THEROPOD_FOOTPRINT } from './fossils';

const { brown, butter, coral, cream, white } = COLORS;

interface DigPalette {
  sky: string[];
  sun: string;
  farMesas: string;
  nearMesas: string;
  sand: string;
  strata: [string, string, string];
  plants: string;
}

function createDigSite(palette: DigPalette): Drawing {
  const [topsoil, clay, bedrock] = palette.strata;
  return {
    sky: createBackdrop(palette.sky),
    sun: { shape: { center: [500, 560], radius: 270 }, fill: palette.sun },
    clouds: {
      shape: CLOUD,
      fill: white,
      opacity: 0.7,
      copies: [{ offset: [90, 320] }, { offset: [930, 290], scale: 0.8 }],
    },
    farMesas: {
      shape:
        '-20,720! -20,470! 120,470! 150,560! 220,570! 260,650! 640,660! 680,600! 760,596! 790,720!',
      fill: palette.farMesas,
      outset: 8,
      markings: {
        layers: {
          line: ['-20,510 200,516', '-20,600 300,606'],
          stroke: palette.nearMesas,
          width: 10,
          opacity: 0.5,
        },
      },
    },
    volcano: {
      parts: createVolcano({ color: palette.nearMesas, lavaColor: coral }),
      offset: [890, 480],
    },
    palm: {
      parts: createPalm({ color: palette.plants, trunkColor: brown }),
      offset: [10, 720],
      scale: 0.78,
    },
    sand: createGround({ ridge: '-40,696! 300,686 700,698 1040,684!', color: palette.sand }),
    pebbles: createPebbles({
      seed: 'dig',
      count: 36,
      area: { x: 0, y: 710, width: 1000, height: 80 },
      color: topsoil,
    }),
    strata: [
      createGround({
        ridge: '-40,806! 240,816 520,806 800,818 1040,804!',
        color: topsoil,
        highlightWidth: 0,
      }),
      createGround({
        ridge: '-40,846! 200,838 480,850 760,840 1040,852!',
        color: clay,
        highlightWidth: 0,
      }),
      createGround({
        ridge: '-40,890! 260,876 540,880 800,874 1040,892!',
        color: bedrock,
        highlightWidth: 0,
      }),
    ],
    stones: [0, 880].map((x) =>
      createPebbles({
        seed: `stones ${x}`,
        count: 30,
        area: { x, y: 900, width: 120, height: 490 },
        color: topsoil,
      }),
    ),
    skull: { parts: createFossilSkull(bedrock), offset: [84, 1324], rotation: -16, scale: 0.85 },
    ammonites: {
      parts: createAmmonite(bedrock),
      copies: [{ offset: [70, 970] }, { offset: [926, 1326], rotation: 120, scale: 1.15 }],
    },
    bones: {
      shape: FOSSIL_BONE,
      fill: cream,
      copies: [
        { offset: [66, 1190], rotation: 60, scale: 0.85 },
        { offset: [930, 956], rotation: -36, scale: 0.85 },
        { offset: [260, 1366], rotation: 8, scale: 0.6 },
        { offset: [770, 1366], rotation: -10, scale: 0.6 },
      ],
    },
    ribs: {
      line: [
        '0,-76 6,0 0,80',
        ...mapRange(
          5,
          (index) =>
            `${index * 5 - 42},${index * 27 - 36} 4,${index * 27 - 56} ${48 - index * 5},${index * 27 - 36}`,
        ),
      ],
      stroke: cream,
      width: 9,
      offset: [932, 1140],
      rotation: 8,
    },
    footprints: {
      shape: THEROPOD_FOOTPRINT,
      fill: topsoil,
      copies: [
        { offset: [76, 1084], rotation: 20, scale: 0.8 },
        ...mapRange(4, (index): Transform => ({
          offset: [386 + index * 84, 1358 + (index % 2) * 14],
          rotation: 90,
          scale: 0.55,
        })),
      ],
    },
  };
}

export const DIG_SITE: Setting = {
  id: 'dino-dig-site',
  textAreas: [{ box: { x: 160, y: 904, width: 690, height: 420 } }],
  backdrops: [
    {
      name: 'Canyon',
      swatch: ['#fde3b4', '#6a3a2c'],
      colors: { envelope: '#8a4630', liner: '#fdeccb', accent: '#e08a3c', tint: '#fcf1e0' },
      inks: [{ titleColor: butter, bodyColor: cream }],
      drawing: createDigSite({
        sky: ['#fff2d6', '#fbcfa0', '#fbcfa0'],
        sun: '#ffeab4',
        farMesas: '#f0ae88',
        nearMesas: '#cf8a7c',
        sand: '#f6d79a',
        strata: ['#d9955a', '#a95c3c', '#63372b'],
        plants: '#4c9468',
      }),
    },
    {
      name: 'Lagoon',
      swatch: ['#bfe7ea', '#3d3566'],
      colors: { envelope: '#3d3566', liner: '#e2f4f1', accent: '#2a9d9a', tint: '#e9f5f4' },
      inks: [{ titleColor: '#aeeacf', bodyColor: cream }],
      drawing: createDigSite({
        sky: ['#b5e2ec', '#e6f6e6', '#e6f6e6'],
        sun: '#fbf9dc',
        farMesas: '#b6cfdc',
        nearMesas: '#9ba3cf',
        sand: '#dde6a4',
        strata: ['#9d86b8', '#675590', '#393160'],
        plants: '#2f8f7a',
      }),
    },
  ],
};
