import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop, createSparkles } from '@/artwork/drawings/scenery/sky';
import { createPalm } from '@/artwork/drawings/scenery/trees';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { THEROPOD_FOOTPRINT } from './fossils';

const { butter, cream, tan, white } = COLORS;

interface CavePalette {
  rock: string;
  rim: string;
  sky: string[];
  hills: string;
  floor: string;
  crystals: [string, string];
}

const OPENING =
  '50,1060! 44,760 130,520 300,412 500,388 700,412 870,520 956,760 950,1060! 760,1100 500,1112 240,1100';

function createCrystalCluster(color: string): Drawing {
  return {
    crystals: {
      shape: '-18,0! -28,-110! 0,-150! 28,-110! 18,0!',
      fill: color,
      markings: { facet: { shape: '0,0! 0,-150! 30,-110! 20,0!', fill: white, opacity: 0.4 } },
      copies: [
        { offset: [-14, 0], rotation: -30, scale: 0.7 },
        { offset: [14, 0], rotation: 28, scale: 0.8 },
        {},
      ],
    },
  };
}

function createCrystalCave(palette: CavePalette): Drawing {
  return {
    rock: createBackdrop([palette.rock, palette.rock]),
    rim: { shape: OPENING, fill: palette.rim, outset: 26 },
    opening: {
      shape: OPENING,
      fill: { gradient: palette.sky },
      markings: {
        clouds: {
          shape: CLOUD,
          fill: white,
          opacity: 0.75,
          copies: [
            { offset: [210, 660], scale: 0.8 },
            { offset: [740, 570], scale: 0.7 },
          ],
        },
        mesas: {
          shape:
            '420,940! 470,830! 580,830! 610,880! 700,880! 740,720! 880,720! 920,830! 990,840! 990,940!',
          fill: '#ecc9bf',
          outset: 8,
        },
        hills: createGround({
          ridge: '-40,860! 200,840 480,920 760,910 1040,880!',
          color: palette.hills,
        }),
        palm: {
          parts: createPalm({ color: getShadowColor(palette.hills, 0.7), trunkColor: tan }),
          offset: [100, 960],
          scale: 0.55,
        },
        floor: createGround({ ridge: '-40,970! 500,986 1040,966!', color: palette.floor }),
        pebbles: createPebbles({
          seed: 'cave',
          count: 30,
          area: { x: 60, y: 1000, width: 880, height: 90 },
          color: getShadowColor(palette.floor),
        }),
      },
    },
    stalactites: {
      shape: '-30,-26! 30,-26! 12,20 0,56! -12,20',
      fill: palette.rim,
      outset: 3,
      copies: distributeAlong('100,556 170,474 300,412 500,388 700,412 830,474 900,556', 13).map(
        ({ offset }, index) => ({ offset, scale: index % 2 ? 0.5 : 0.85 }),
      ),
    },
    cavePaintings: {
      shape: THEROPOD_FOOTPRINT,
      fill: palette.rim,
      copies: [60, 916].flatMap((x) =>
        mapRange(4, (index): Transform => ({
          offset: [x + (index % 2) * 26, 190 + index * 76],
          rotation: index % 2 ? 14 : -14,
          scale: 0.75,
        })),
      ),
    },
    largeCrystals: {
      parts: createCrystalCluster(palette.crystals[0]),
      copies: [
        { offset: [40, 1420], rotation: 10, scale: 1.45 },
        { offset: [976, 1170], rotation: -20 },
        { offset: [1000, -10], rotation: 220 },
      ],
    },
    smallCrystals: {
      parts: createCrystalCluster(palette.crystals[1]),
      copies: [
        { offset: [960, 1420], rotation: -10, scale: 1.45 },
        { offset: [24, 1170], rotation: 20 },
        { offset: [0, -10], rotation: 140 },
      ],
    },
    sparkles: createSparkles({
      points: '190,50,9 170,400,15 830,396,10 800,46,15 130,1180,9 872,1184,15',
      color: butter,
    }),
  };
}

const CAVE_INKS = { titleColor: butter, bodyColor: cream };

export const CRYSTAL_CAVE: Setting = {
  id: 'dino-crystal-cave',
  textAreas: [
    { box: { x: 150, y: 74, width: 700, height: 270 }, content: 'heading' },
    { box: { x: 180, y: 1156, width: 640, height: 210 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Amethyst',
      swatch: ['#41295f', '#f59ab8'],
      colors: { envelope: '#41295f', liner: '#fbe9dd', accent: '#ea7295', tint: '#f3edf8' },
      inks: [CAVE_INKS, CAVE_INKS],
      drawing: createCrystalCave({
        rock: '#41295f',
        rim: '#6c4a8e',
        sky: ['#fdd3b8', '#fff3d6', '#fff3d6'],
        hills: '#c6dfb4',
        floor: '#f5dba6',
        crystals: ['#f088ae', '#62cbc6'],
      }),
    },
    {
      name: 'Emerald',
      swatch: ['#12464c', '#f9c13f'],
      colors: { envelope: '#12464c', liner: '#e8f5ea', accent: '#f0a53a', tint: '#e7f3f2' },
      inks: [CAVE_INKS, CAVE_INKS],
      drawing: createCrystalCave({
        rock: '#12464c',
        rim: '#27736f',
        sky: ['#bde6f0', '#f1faea', '#f1faea'],
        hills: '#cfe6b0',
        floor: '#f3e3b4',
        crystals: ['#f7b03c', '#7fd58c'],
      }),
    },
  ],
};
