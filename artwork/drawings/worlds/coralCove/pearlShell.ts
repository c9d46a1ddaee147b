import { createGround, createPebbles } from '@/artwork/drawings/scenery/ground';
import { createBubbles, createKelp, STARFISH } from '@/artwork/drawings/scenery/reef';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { createStaggeredGrid, distributeAlong } from '@/artwork/engine/characters/placement';
import type { Setting } from '@/artwork/engine/characters/world';
import { COVE_ENVELOPES, createReefCluster, createScallopShell } from './scenery';

const { butter, coral, lilac, pink, rose, white, yellow } = COLORS;

interface PearlShellPalette {
  water: string[];
  scales: string;
  rim: string;
  nacre: string;
  kelp: string;
  sand: string;
  corals: string[];
}

const PEARL_STRAND = '170,560 108,400 170,236 320,128 500,96 680,128 830,236 892,400 830,560';

function createPearlShell(palette: PearlShellPalette): Drawing {
  return {
    water: createBackdrop(palette.water),
    scales: {
      line: 'M-50 0A50 50 0 0 0 50 0',
      stroke: palette.scales,
      width: 4,
      copies: createStaggeredGrid({
        origin: [-50, -20],
        spacing: [100, 50],
        columnCount: 12,
        rowCount: 26,
      }),
    },
    kelp: {
      parts: createKelp(palette.kelp),
      copies: [
        { offset: [24, 1300], scale: 1.65 },
        { offset: [976, 1300], scale: 1.65, isFlipped: true },
        { offset: [110, 1300], rotation: 5, scale: 1.1 },
        { offset: [890, 1300], rotation: -5, scale: 1.1, isFlipped: true },
      ],
    },
    shell: {
      parts: createScallopShell({ color: palette.rim, ribColor: getShadowColor(palette.rim, 0.8) }),
      offset: [500, 770],
      stretch: [4.7, 4.2],
    },
    nacre: { shape: `${PEARL_STRAND} 660,672 500,716 340,672`, fill: palette.nacre },
    pearls: {
      parts: {
        shade: { shape: { center: [-1, 3], radius: 15 }, fill: getShadowColor(palette.rim, 1.2) },
        pearl: { shape: { center: [0, 0], radius: 14 }, fill: white },
      },
      copies: distributeAlong(`500,716 340,672 ${PEARL_STRAND} 660,672 500,716`, 64).map(
        ({ offset }) => ({ offset }),
      ),
    },
    reef: {
      parts: createReefCluster(palette.corals),
      copies: [
        { offset: [80, 1290], scale: 0.95 },
        { offset: [920, 1290], scale: 0.95, isFlipped: true },
      ],
    },
    sand: createGround({
      ridge: '-40,1280! 240,1276 500,1290 800,1272 1040,1284!',
      color: palette.sand,
    }),
    pebbles: createPebbles({
      seed: 'pearl shell',
      count: 30,
      area: { x: 0, y: 1310, width: 1000, height: 80 },
      color: getShadowColor(palette.sand, 0.7),
    }),
    starfish: {
      parts: STARFISH,
      copies: [
        { offset: [70, 1350], rotation: 14 },
        { offset: [936, 1356], rotation: -10, scale: 0.8 },
      ],
    },
    bubbles: createBubbles('60,70,24 118,44,12 44,140,10 936,64,20 884,40,9 960,136,13'),
  };
}

export const COVE_PEARL_SHELL: Setting = {
  id: 'cove-pearl-shell',
  textAreas: [{ box: { x: 205, y: 200, width: 590, height: 410 } }],
  backdrops: [
    {
      name: 'Teal',
      swatch: ['#1c6f80', '#f9b7bb'],
      colors: COVE_ENVELOPES.lagoon,
      inks: [{ titleColor: '#c03f6c', bodyColor: '#17505f' }],
      drawing: createPearlShell({
        water: ['#175f74', '#1c7484', '#238a92'],
        scales: '#2f9099',
        rim: pink,
        nacre: '#fff6ec',
        kelp: '#55bfa8',
        sand: '#f8dfa9',
        corals: [rose, coral, yellow, lilac],
      }),
    },
    {
      name: 'Orchid',
      swatch: ['#e6d6f4', '#8fd8cc'],
      colors: COVE_ENVELOPES.orchid,
      inks: [{ titleColor: '#7d45a0', bodyColor: '#3d3566' }],
      drawing: createPearlShell({
        water: ['#cdb6ec', '#e6d2f2', '#fadde6'],
        scales: '#f6ecfb',
        rim: '#9cded2',
        nacre: '#fffaf4',
        kelp: '#7ccbbb',
        sand: '#fdeed2',
        corals: ['#a878d8', rose, butter, '#7ccbbb'],
      }),
    },
  ],
};
