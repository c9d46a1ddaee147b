import {
  includeParts,
  MIRRORED,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { jumpingGirl } from './jumpingChildren';
import { repeatWithStep } from './repeats';
import { createRoundedRectangle } from './roundedRectangle';

const TOWER_PARTS: Part[] = [
  {
    name: 'flagpole',
    kind: 'detail',
    role: 'wood',
    shape: { stroke: 'M0 -76 L0 -100', width: 1.8 },
  },
  {
    name: 'flag',
    kind: 'dot',
    role: 'accent',
    shape: { outline: 'M0 -101 Q9 -101 20 -95 Q9 -90 0 -88 Z' },
  },
  {
    name: 'column',
    kind: 'body',
    role: 'primary',
    shape: createRoundedRectangle({ x: -15, y: -44, width: 30, height: 108 }, 10),
  },
  {
    name: 'column ring',
    kind: 'body',
    role: 'accent',
    shape: createRoundedRectangle({ x: -17, y: 0, width: 34, height: 15 }, 7.5),
    copies: repeatWithStep({ count: 3, start: [0, -22], step: [0, 29] }),
  },
  {
    name: 'turret',
    kind: 'body',
    role: 'secondary',
    shape: { outline: 'M-19 -44 Q-12 -66 -3 -82 Q0 -86 3 -82 Q12 -66 19 -44 Z' },
  },
  {
    name: 'turret reflection',
    kind: 'highlight',
    role: 'secondary',
    tone: 0.6,
    shape: { stroke: 'M-10 -55 Q-7 -65 -2 -73', width: 2.4 },
  },
  {
    name: 'turret ring',
    kind: 'body',
    role: 'blush',
    shape: createRoundedRectangle({ x: -21, y: -50, width: 42, height: 14 }, 7),
  },
];

const NET_WINDOW_PARTS: Part[] = [
  {
    name: 'window',
    kind: 'detail',
    role: 'contrast',
    tone: -0.5,
    shape: createRoundedRectangle({ x: -10, y: -20, width: 20, height: 44 }, 4),
  },
  {
    name: 'vertical cord',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M0 -20 L0 24', width: 0.9 },
    copies: repeatWithStep({ count: 3, start: [-5, 0], step: [5, 0] }),
  },
  {
    name: 'horizontal cord',
    kind: 'detail',
    role: 'cream',
    shape: { stroke: 'M-10 0 L10 0', width: 0.9 },
    copies: repeatWithStep({ count: 7, start: [0, -14.5], step: [0, 5.5] }),
  },
];

export const bounceHouse: Subject = {
  id: 'bounceHouse',
  pixelSize: 800,
  maxTilt: 6,
  parts: [
    {
      name: 'flagpole',
      kind: 'detail',
      role: 'wood',
      shape: { stroke: 'M0 -88 L0 -116', width: 1.8 },
    },
    {
      name: 'flag',
      kind: 'dot',
      role: 'primary',
      shape: { outline: 'M0 -117 Q12 -117 25 -110 Q12 -104 0 -102 Z' },
    },
    {
      name: 'dome',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M-60 -44 C-56 -78 -22 -80 0 -97 C22 -80 56 -78 60 -44 Z' },
    },
    {
      name: 'side stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M38 -44 C36 -70 14 -80 0 -97 C22 -80 56 -78 60 -44 Z' },
      copies: MIRRORED,
    },
    {
      name: 'middle stripe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-13 -44 Q-12 -72 0 -97 Q12 -72 13 -44 Z' },
    },
    { name: 'finial', kind: 'dot', role: 'accent', shape: { radius: 5, center: [0, -96] } },
    {
      name: 'wall',
      kind: 'body',
      role: 'contrast',
      shape: createRoundedRectangle({ x: -72, y: -40, width: 144, height: 104 }, 4),
    },
    ...includeParts(NET_WINDOW_PARTS, { offset: [-53, 20] }, { offset: [53, 20] }),
    {
      name: 'door arch',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-41 64 L-41 12 C-41 -38 41 -38 41 12 L41 64 Z' },
    },
    {
      name: 'doorway',
      kind: 'detail',
      role: 'contrast',
      tone: 0.78,
      shape: { outline: 'M-33 64 L-33 12 C-33 -27 33 -27 33 12 L33 64 Z' },
    },
    ...includeParts(jumpingGirl.parts, { offset: [2, 22], scale: 0.41 }),
    {
      name: 'valance',
      kind: 'dot',
      role: 'blush',
      shape: { radius: 8 },
      copies: repeatWithStep({ count: 8, start: [-56, -35], step: [16, 0] }),
    },
    {
      name: 'beam',
      kind: 'body',
      role: 'foliage',
      shape: createRoundedRectangle({ x: -70, y: -51, width: 140, height: 16 }, 8),
    },
    {
      name: 'beam spot',
      kind: 'detail',
      role: 'cream',
      shape: { radius: 2.4 },
      copies: repeatWithStep({ count: 7, start: [-48, -43], step: [16, 0] }),
    },
    ...includeParts(TOWER_PARTS, { offset: [-81, 0] }, { offset: [81, 0], isFlipped: true }),
    {
      name: 'lower tube',
      kind: 'body',
      role: 'secondary',
      shape: createRoundedRectangle({ x: -104, y: 73, width: 208, height: 18 }, 9),
    },
    {
      name: 'upper tube',
      kind: 'body',
      role: 'foliage',
      shape: createRoundedRectangle({ x: -102, y: 59, width: 204, height: 17 }, 8.5),
    },
    {
      name: 'tube reflection',
      kind: 'highlight',
      role: 'foliage',
      tone: 0.6,
      shape: { stroke: 'M48 64 L90 64', width: 2.4 },
      copies: MIRRORED,
    },
    {
      name: 'ramp',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-28 60 L28 60 Q34 60 36 68 L43 88 Q44 96 36 96 L-36 96 Q-44 96 -43 88 L-36 68 Q-34 60 -28 60 Z',
      },
    },
    {
      name: 'ramp stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M7 60 L19 60 L26 96 L9 96 Z' },
      copies: MIRRORED,
    },
  ],
};
