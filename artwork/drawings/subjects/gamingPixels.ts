import type { Transform } from '@/artwork/engine/core/geometry';
import { repeatAround, type Subject } from '@/artwork/engine/techniques/subject';

const PIXEL_PITCH = 20;
const HEART_MAP = [
  '.xx...xx.',
  'xoox.xxx#',
  'xoxxxxxx#',
  'xxxxxxxx#',
  '.xxxxxx#.',
  '..xxxx#..',
  '...xx#...',
  '....#....',
];
const TROPHY_MAP = [
  '..xxxxx..',
  '##xoxxx##',
  '#.xoxxx.#',
  '##xxxxx##',
  '..xxxxx..',
  '...xxx...',
  '....#....',
  '...xxx...',
  '..=====..',
];
const GEM_MAP = ['..o..', '.oxx.', 'oxxx#', '.xx#.', '..#..'];

/** Returns one instance for each `symbol` in `rows`, with the map centred on the origin. */
function repeatAtPixels(rows: string[], symbol: string): Transform[] {
  return rows.flatMap((row, rowIndex) =>
    row.split('').flatMap((cell, columnIndex): Transform[] => {
      const x = (columnIndex - row.length / 2) * PIXEL_PITCH;
      const y = (rowIndex - rows.length / 2) * PIXEL_PITCH;
      return cell === symbol ? [{ offset: [x, y] }] : [];
    }),
  );
}

export const pixelHeart: Subject = {
  id: 'pixelHeart',
  pixelSize: 400,
  maxTilt: 12,
  parts: [
    {
      name: 'pixel',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(HEART_MAP, 'x'),
    },
    {
      name: 'shaded pixel',
      kind: 'detail',
      role: 'primary',
      tone: -0.35,
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(HEART_MAP, '#'),
    },
    {
      name: 'lit pixel',
      kind: 'detail',
      role: 'blush',
      tone: 0.3,
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(HEART_MAP, 'o'),
    },
  ],
};

export const pixelTrophy: Subject = {
  id: 'pixelTrophy',
  pixelSize: 400,
  maxTilt: 12,
  parts: [
    {
      name: 'pixel',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(TROPHY_MAP, 'x'),
    },
    {
      name: 'shaded pixel',
      kind: 'detail',
      role: 'wood',
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(TROPHY_MAP, '#'),
    },
    {
      name: 'lit pixel',
      kind: 'detail',
      role: 'accent',
      tone: 0.7,
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(TROPHY_MAP, 'o'),
    },
    {
      name: 'base pixel',
      kind: 'detail',
      role: 'secondary',
      shape: { outline: 'M0 0 L19.4 0 L19.4 19.4 L0 19.4 Z' },
      copies: repeatAtPixels(TROPHY_MAP, '='),
    },
  ],
};

export const pixelGem: Subject = {
  id: 'pixelGem',
  pixelSize: 150,
  maxTilt: 0,
  parts: [
    {
      name: 'pixel',
      kind: 'detail',
      role: 'contrast',
      shape: { outline: 'M0 0 L20 0 L20 20 L0 20 Z' },
      copies: repeatAtPixels(GEM_MAP, 'x'),
    },
    {
      name: 'shaded pixel',
      kind: 'detail',
      role: 'contrast',
      tone: -0.3,
      shape: { outline: 'M0 0 L20 0 L20 20 L0 20 Z' },
      copies: repeatAtPixels(GEM_MAP, '#'),
    },
    {
      name: 'lit pixel',
      kind: 'detail',
      role: 'contrast',
      tone: 0.6,
      shape: { outline: 'M0 0 L20 0 L20 20 L0 20 Z' },
      copies: repeatAtPixels(GEM_MAP, 'o'),
    },
  ],
};

export const pixelSparkle: Subject = {
  id: 'pixelSparkle',
  pixelSize: 140,
  maxTilt: 0,
  parts: [
    {
      name: 'arm',
      kind: 'detail',
      role: 'accent',
      shape: { outline: 'M-16 -90 L16 -90 L16 -24 L-16 -24 Z' },
      copies: repeatAround({ count: 4 }),
    },
  ],
};
