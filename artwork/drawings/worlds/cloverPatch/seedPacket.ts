import { createGround } from '@/artwork/drawings/scenery/ground';
import { createFlowerBed, createRayBurst } from '@/artwork/drawings/scenery/parkland';
import { createBackdrop } from '@/artwork/drawings/scenery/sky';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import type { Shape } from '@/artwork/engine/characters/shapes';
import type { Setting } from '@/artwork/engine/characters/world';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createRandom, getItem } from '@/artwork/engine/core/random';
import { createCloverHead, createDaisyHead, createGrassBlades } from './flora';

const { butter, coral, forest, plum, rose, white } = COLORS;

interface PacketPalette {
  ground: string;
  clovers: string[];
  blossom: string;
  paper: string;
  trim: string;
  skyGradient: string[];
  grass: string;
  lawn: string;
}

const PACKET_SURROUND = '40,30! 960,30! 960,1370! 40,1370! 40,30!';
const PICTURE_WINDOW: Shape = { x: 142, y: 392, width: 716, height: 650, cornerRadius: 130 };

function createSeedPacket(palette: PacketPalette): Drawing {
  const random = createRandom('seed packet');
  return {
    ground: createBackdrop([palette.ground, palette.ground]),
    clovers: distributeAlong(PACKET_SURROUND, 38).map(({ offset: [x, y] }, index): Part => ({
      parts: createCloverHead(getItem(palette.clovers, index)),
      offset: [x + random.getJitter(22), y + random.getJitter(16)],
      rotation: random.getJitter(180),
      scale: random.getNumber(0.7, 0.95),
    })),
    packet: {
      shape: { x: 104, y: 70, width: 792, height: 1254, cornerRadius: 16 },
      fill: palette.paper,
      markings: {
        flap: {
          shape: [
            '100,60! 900,60! 900,108! 100,108!',
            ...mapRange(18, (index): Shape => ({ center: [126 + index * 44, 106], radius: 22 })),
          ],
          fill: palette.trim,
        },
        foot: { line: '100,1314 900,1314', stroke: palette.trim, width: 28 },
      },
    },
    picture: {
      shape: PICTURE_WINDOW,
      fill: { gradient: palette.skyGradient },
      markings: {
        rays: { ...createRayBurst({ center: [500, 960], color: white }), opacity: 0.22 },
        grass: createGrassBlades({ baseY: 970, height: 170, color: palette.grass }),
        lawn: createGround({ ridge: '-40,976! 500,936 1040,976!', color: palette.lawn }),
        flowers: createFlowerBed({
          points: '184,970,200 236,970,130 770,970,130 816,970,200',
          colors: [coral, white, white, rose],
          stemColor: forest,
        }),
      },
    },
    pictureFrame: { line: PICTURE_WINDOW, stroke: palette.trim, width: 10 },
    daisies: {
      parts: createDaisyHead(palette.blossom),
      copies: [
        { offset: [76, 420], scale: 0.8 },
        { offset: [930, 76], scale: 0.85 },
        { offset: [926, 1010], scale: 0.72 },
        { offset: [70, 1326], scale: 0.9 },
        { offset: [40, 860], scale: 0.5 },
        { offset: [962, 560], scale: 0.5 },
      ],
    },
  };
}

export const SEED_PACKET: Setting = {
  id: 'clover-seed-packet',
  textAreas: [
    { box: { x: 150, y: 140, width: 700, height: 238 }, content: 'heading' },
    { box: { x: 160, y: 1060, width: 680, height: 230 }, content: 'details' },
  ],
  backdrops: [
    {
      name: 'Clover',
      swatch: ['#2b6b57', '#f47c64'],
      colors: { envelope: '#2b6b57', liner: '#fff3dc', accent: '#f47c64', tint: '#eef5e8' },
      inks: [
        { titleColor: '#c8472f', bodyColor: '#245243' },
        { titleColor: forest, bodyColor: '#245243' },
      ],
      drawing: createSeedPacket({
        ground: '#1f4f42',
        clovers: ['#4a9a66', '#7ab85f', '#357d5c'],
        blossom: white,
        paper: '#fff6e0',
        trim: coral,
        skyGradient: ['#8fd0e6', '#dcf2e6'],
        grass: '#a9d7a4',
        lawn: '#6cb36a',
      }),
    },
    {
      name: 'Blush',
      swatch: ['#f6b9c4', '#8a62ad'],
      colors: { envelope: '#74498c', liner: '#fde6ea', accent: '#ea7295', tint: '#fdf0f2' },
      inks: [
        { titleColor: plum, bodyColor: '#54385f' },
        { titleColor: plum, bodyColor: '#54385f' },
      ],
      drawing: createSeedPacket({
        ground: '#f6b9c4',
        clovers: ['#86c7a8', '#ec8fa8', '#5fae94'],
        blossom: butter,
        paper: white,
        trim: '#9a74c0',
        skyGradient: ['#a9dfcf', '#f0f8de'],
        grass: '#9fd5b4',
        lawn: '#5fae94',
      }),
    },
  ],
};
