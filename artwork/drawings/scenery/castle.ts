import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { lilac, plum, rose, teal, yellow } = COLORS;

const OPENING_COLOR = '#9a78c2';

interface TowerOptions {
  x: number;
  width: number;
  height: number;
  roofColor: string;
}

function createTower({ x, width, height, roofColor }: TowerOptions): Part {
  const roof: Drawing = {
    flagpole: { line: '0,-60 0,-93', stroke: plum, width: 2.5 },
    flag: { shape: '0,-93! 30,-85! 0,-76!', fill: yellow },
    cone: { shape: '-33,0! -13,-30 0,-65! 13,-30 33,0!', fill: roofColor, shadowWidth: 7 },
  };
  return {
    offset: [x, -height],
    parts: {
      wall: {
        shape: { x: -width / 2, y: 0, width, height, cornerRadius: 3 },
        fill: '#fff6f0',
        shadowWidth: 10,
      },
      roof: { parts: roof, scale: width / 50 },
      window: { shape: '-9,50! -9,32 0,22! 9,32 9,50!', fill: OPENING_COLOR },
    },
  };
}

/** The origin is the foot of the gate. */
export const CASTLE: Drawing = {
  farTowers: [
    createTower({ x: -36, width: 46, height: 190, roofColor: lilac }),
    createTower({ x: 24, width: 58, height: 236, roofColor: rose }),
  ],
  wall: {
    shape: [
      { x: -90, y: -104, width: 180, height: 104, cornerRadius: 2 },
      ...[-56, -24, 8, 40].map((x) => ({ x, y: -120, width: 18, height: 20, cornerRadius: 2 })),
    ],
    fill: '#fde3e2',
    shadowWidth: 7,
  },
  nearTowers: [
    createTower({ x: -94, width: 52, height: 136, roofColor: rose }),
    createTower({ x: 94, width: 52, height: 146, roofColor: teal }),
  ],
  gate: { shape: '-26,0! -26,-40 0,-68! 26,-40 26,0!', fill: OPENING_COLOR },
  bushes: { shape: { dots: '-119,2,20 -91,7,15 98,5,16 121,0,21' }, fill: '#7c6dba' },
};
