import { createGround } from '@/artwork/drawings/scenery/ground';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  BAT_SILHOUETTE,
  CANDY_CORN_KERNEL,
  createOrbWeb,
  createPatchPumpkin,
  NIGHTSHADE_COLORS,
  PUMPKIN_COLORS,
} from './scenery';

const { cream, ink, lilac, lime, orange, white } = COLORS;

interface CobwebPalette {
  paper: string;
  border: string;
  disc: string;
  web: string;
  mound: string;
}

const WRAPPED_SWEET: Drawing = {
  wrapper: { shape: ['0,0! -36,-16! -36,16!', '0,0! 36,-16! 36,16!'], fill: lilac },
  sweet: {
    shape: { center: [0, 0], radius: [21, 17] },
    fill: lime,
    markings: { stripes: { line: ['-12,-18 -4,18', '4,-18 12,18'], stroke: white, width: 4 } },
  },
};
const TINY_GHOST: Drawing = {
  sheet: { shape: '0,-28 20,-16 24,26! 12,18! 0,28! -12,18! -24,26! -20,-16', fill: white },
  eyes: { shape: { dots: '-7,-8,3.4 7,-8,3.4 0,3,3' }, fill: ink },
};
const BORDER_OFFSETS: Point[] = [
  ...mapRange(11, (index): Point => [45 + index * 91, 44]),
  ...mapRange(13, (index): Point => [955, 138 + index * 93.7]),
  ...mapRange(11, (index): Point => [955 - index * 91, 1356]),
  ...mapRange(13, (index): Point => [45, 1262 - index * 93.7]),
];

function createCobweb({ paper, border, disc, web, mound }: CobwebPalette): Drawing {
  return {
    border: createBackdrop([border, border]),
    treats: BORDER_OFFSETS.map((offset, index) => ({
      parts: getItem([CANDY_CORN_KERNEL, WRAPPED_SWEET, TINY_GHOST], index),
      offset,
      rotation: index % 2 ? 22 : -22,
      scale: 0.95,
    })),
    paper: { shape: { x: 90, y: 88, width: 820, height: 1224, cornerRadius: 44 }, fill: paper },
    disc: {
      shape: { center: [500, 715], radius: [380, 360] },
      fill: disc,
      markings: {
        web: { parts: createOrbWeb({ color: web, ringCount: 6 }), offset: [500, 700] },
        mound: createGround({ ridge: '-40,1020! 500,960 1040,1020!', color: mound }),
      },
    },
    bats: {
      shape: BAT_SILHOUETTE,
      fill: mound,
      copies: [
        { offset: [170, 410], rotation: -24, scale: 0.85 },
        { offset: [830, 410], rotation: 24, scale: 0.85 },
      ],
    },
    pumpkins: {
      parts: createPatchPumpkin({ color: orange, isCarved: true }),
      copies: [
        { offset: [176, 1066], rotation: -6, scale: 0.85 },
        { offset: [824, 1066], rotation: 6, scale: 0.85 },
      ],
    },
  };
}

const CREAM_PAPER_INKS = { titleColor: '#cf5410', bodyColor: ink };
const DARK_PAPER_INKS = { titleColor: '#fba445', bodyColor: cream };

export const CANDY_COBWEB: Setting = {
  id: 'hollow-cobweb',
  textAreas: [
    { box: { x: 150, y: 110, width: 700, height: 228 }, content: 'heading' },
    { box: { x: 160, y: 1088, width: 680, height: 208 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Cream',
      swatch: ['#fff3dc', '#2e2442'],
      colors: PUMPKIN_COLORS,
      inks: [CREAM_PAPER_INKS, CREAM_PAPER_INKS],
      drawing: createCobweb({
        paper: cream,
        border: '#2e2442',
        disc: '#bea2e6',
        web: '#efe4fb',
        mound: '#7f5cb4',
      }),
    },
    {
      name: 'Midnight',
      swatch: ['#251c3e', '#8fd0b0'],
      colors: NIGHTSHADE_COLORS,
      inks: [DARK_PAPER_INKS, DARK_PAPER_INKS],
      drawing: createCobweb({
        paper: '#251c3e',
        border: '#6b44a0',
        disc: '#86ccb2',
        web: '#dcf5e4',
        mound: '#3f9088',
      }),
    },
  ],
};
