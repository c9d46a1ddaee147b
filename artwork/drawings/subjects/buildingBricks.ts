import { getItem } from '@/artwork/engine/core/random';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import { includeParts, type Part, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

const STUD_PITCH = 20;
const BRICK_HEIGHT = 23;
const BRICK_ROLES: PaletteRole[] = [
  'accent',
  'primary',
  'contrast',
  'foliage',
  'wood',
  'secondary',
  'blush',
];

/** Returns a brick in side view, with its top left corner at the origin. */
function createToyBrick(role: PaletteRole, studCount: number): Part[] {
  const width = studCount * STUD_PITCH;
  return [
    {
      name: 'stud',
      kind: 'dot',
      role,
      shape: createRoundedRectangle({ x: -6, y: -5.5, width: 12, height: 8 }, 1.5),
      copies: repeatWithStep({
        count: studCount,
        start: [STUD_PITCH / 2, 0],
        step: [STUD_PITCH, 0],
      }),
    },
    {
      name: 'brick',
      kind: 'body',
      role,
      shape: createRoundedRectangle({ x: 0, y: 0, width, height: BRICK_HEIGHT }, 2),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role,
      tone: 0.6,
      shape: { stroke: 'M4 12 L4 4.5 L15 4.5', width: 1.8 },
    },
  ];
}

/** Stacks centred rows, the lowest first. Each row lists the stud counts of its bricks. */
function stackToyBricks(rows: number[][]): Part[] {
  const getWidth = (studCounts: number[]): number =>
    studCounts.reduce((width, studCount) => width + studCount * STUD_PITCH, 0);
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((studCount, index) =>
      includeParts(createToyBrick(getItem(BRICK_ROLES, rowIndex * 3 + index), studCount), {
        offset: [getWidth(row.slice(0, index)) - getWidth(row) / 2, -rowIndex * BRICK_HEIGHT],
      }),
    ),
  );
}

export const brickCake: Subject = {
  id: 'brickCake',
  pixelSize: 700,
  maxTilt: 4,
  parts: [
    ...stackToyBricks([[3, 2, 2], [2, 2, 3], [3, 2], [2, 3], [2, 1], [3]]),
    ...includeParts(
      [
        {
          name: 'candle',
          kind: 'dot',
          role: 'cream',
          shape: createRoundedRectangle({ x: -6, y: -32, width: 12, height: 32 }, 2),
        },
        {
          name: 'candle stripe',
          kind: 'detail',
          role: 'primary',
          shape: { outline: 'M-6 0 L6 -5 L6 0 L-6 5 Z' },
          copies: repeatWithStep({ count: 3, start: [0, -25], step: [0, 9.5] }),
        },
        {
          name: 'flame',
          kind: 'dot',
          role: 'accent',
          shape: { outline: 'M0 -58 C12 -44 9 -34 0 -34 C-9 -34 -12 -44 0 -58 Z' },
        },
        {
          name: 'flame core',
          kind: 'detail',
          role: 'wood',
          shape: { radius: 3, radiusY: 5, center: [0, -41] },
        },
      ],
      ...repeatWithStep({ count: 3, start: [-20, -115], step: [20, 0] }),
    ),
  ],
};

export const brickSteps: Subject = {
  id: 'brickSteps',
  pixelSize: 400,
  maxTilt: 20,
  parts: [
    ...includeParts(createToyBrick('contrast', 4), { offset: [0, 0] }),
    ...includeParts(createToyBrick('accent', 3), { offset: [0, -23] }),
    ...includeParts(createToyBrick('foliage', 2), { offset: [0, -46] }),
  ],
};

function createIsometricBrick(role: PaletteRole): Part[] {
  const studs = [
    ...repeatWithStep({ count: 3, start: [-16, -42], step: [32, 16] }),
    ...repeatWithStep({ count: 3, start: [-48, -26], step: [32, 16] }),
  ];
  return [
    {
      name: 'brick',
      kind: 'body',
      role,
      shape: { outline: 'M-80 -24 L-16 -56 L80 -8 L80 34 L16 66 L-80 18 Z' },
    },
    {
      name: 'top face',
      kind: 'detail',
      role,
      tone: 0.28,
      shape: { outline: 'M-79 -24 L-16 -55 L79 -8 L16 24 Z' },
    },
    {
      name: 'end face',
      kind: 'detail',
      role,
      tone: -0.3,
      shape: { outline: 'M16 24 L79 -8 L79 33 L16 65 Z' },
    },
    {
      name: 'stud side',
      kind: 'detail',
      role,
      tone: -0.25,
      shape: { outline: 'M-15 -9 L15 -9 L15 1 C15 11 -15 11 -15 1 Z' },
      copies: studs,
    },
    {
      name: 'stud top',
      kind: 'detail',
      role,
      tone: 0.5,
      shape: { radius: 15, radiusY: 7.5, center: [0, -9] },
      copies: studs,
    },
  ];
}

export const toyBrick: Subject = {
  id: 'toyBrick',
  pixelSize: 400,
  maxTilt: 30,
  parts: createIsometricBrick('primary'),
};

export const smallToyBrick: Subject = {
  id: 'smallToyBrick',
  pixelSize: 160,
  maxTilt: 40,
  parts: createIsometricBrick('contrast'),
};
