import {
  includeParts,
  repeatAround,
  repeatAt,
  type Part,
  type Subject,
} from '@/artwork/engine/techniques/subject';

export const gumballMachine: Subject = {
  id: 'gumballMachine',
  pixelSize: 520,
  maxTilt: 14,
  parts: [
    {
      name: 'globe',
      kind: 'body',
      role: 'contrast',
      tone: 0.8,
      shape: { radius: 62, center: [0, -36] },
    },
    {
      name: 'warm gumball',
      kind: 'dot',
      role: 'primary',
      shape: { radius: 12 },
      copies: repeatAt([-38, -14], [12, 4], [14, -42], [-22, -58]),
    },
    {
      name: 'gold gumball',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 12 },
      copies: repeatAt([-14, 4], [24, -18], [-40, -40], [34, -58]),
    },
    {
      name: 'cool gumball',
      kind: 'dot',
      role: 'contrast',
      shape: { radius: 12 },
      copies: repeatAt([-14, -36], [42, -34], [34, 2]),
    },
    {
      name: 'pale gumball',
      kind: 'dot',
      role: 'secondary',
      shape: { radius: 12 },
      copies: repeatAt([-4, -17], [-32, 4], [4, -64]),
    },
    {
      name: 'reflection',
      kind: 'highlight',
      role: 'cream',
      shape: { stroke: 'M-46 -60 Q-38 -80 -20 -86', width: 5 },
    },
    { name: 'knob', kind: 'dot', role: 'accent', shape: { radius: 9, center: [0, -112] } },
    {
      name: 'lid',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-32 -88 C-26 -114 26 -114 32 -88 Z' },
    },
    {
      name: 'stand',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-38 18 L38 18 L52 94 L-52 94 Z' },
    },
    {
      name: 'trim',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-41 -6 L41 -6 Q46 -6 46 -1 L46 1 Q46 6 41 6 L-41 6 Q-46 6 -46 1 L-46 -1 Q-46 -6 -41 -6 Z',
      },
      copies: [{ offset: [0, 18] }, { offset: [0, 96], scale: 1.25 }],
    },
    { name: 'coin dial', kind: 'dot', role: 'cream', shape: { radius: 14, center: [0, 44] } },
    {
      name: 'crank',
      kind: 'detail',
      role: 'ink',
      tone: 0.2,
      shape: { stroke: 'M-8 48 L8 40', width: 4.5 },
    },
    {
      name: 'chute',
      kind: 'detail',
      role: 'ink',
      tone: 0.15,
      shape: { outline: 'M-13 86 L-13 76 C-13 62 13 62 13 76 L13 86 Z' },
    },
  ],
};

const createMacaronParts = (role: Part['role']): Part[] => [
  {
    name: 'filling',
    kind: 'body',
    role: 'cream',
    shape: {
      outline:
        'M-47 -8 L47 -8 Q54 -8 54 -1 L54 1 Q54 8 47 8 L-47 8 Q-54 8 -54 1 L-54 -1 Q-54 -8 -47 -8 Z',
    },
  },
  {
    name: 'upper shell',
    kind: 'body',
    role,
    tone: 0.1,
    shape: { outline: 'M-58 -5 Q-64 -10 -57 -14 C-52 -36 52 -36 57 -14 Q64 -10 58 -5 Z' },
  },
  {
    name: 'lower shell',
    kind: 'body',
    role,
    shape: { outline: 'M-58 5 Q-64 10 -57 14 C-52 34 52 34 57 14 Q64 10 58 5 Z' },
  },
  {
    name: 'ruffle',
    kind: 'detail',
    role,
    tone: -0.35,
    shape: { stroke: 'M-52 0 L52 0', width: 2 },
    copies: repeatAt([0, -12], [0, 12]),
  },
];

export const macaronTrio: Subject = {
  id: 'macaronTrio',
  pixelSize: 420,
  maxTilt: 16,
  parts: [
    ...includeParts(createMacaronParts('contrast'), { offset: [0, 58] }),
    ...includeParts(createMacaronParts('accent'), { offset: [6, 1], rotation: 4 }),
    ...includeParts(createMacaronParts('primary'), { offset: [-3, -56], rotation: -6 }),
  ],
};

export const twistCandy: Subject = {
  id: 'twistCandy',
  pixelSize: 360,
  maxTilt: 60,
  parts: [
    {
      name: 'twist',
      kind: 'petal',
      role: 'contrast',
      shape: { outline: 'M0 0 L-32 -58 Q-18 -52 -12 -62 Q0 -54 12 -62 Q18 -52 32 -58 Z' },
      copies: [
        { offset: [38, 0], rotation: 90 },
        { offset: [-38, 0], rotation: -90 },
      ],
    },
    { name: 'candy', kind: 'body', role: 'accent', shape: { radius: 52, radiusY: 40 } },
    {
      name: 'center stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M4 -40 L20 -37 Q14 6 -4 40 L-20 37 Q-2 4 4 -40 Z' },
    },
    {
      name: 'side stripe',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M-20 -29 Q-24 -2 -35 18', width: 7 },
      copies: repeatAround({ count: 2 }),
    },
  ],
};

export const jellyBeans: Subject = {
  id: 'jellyBeans',
  pixelSize: 160,
  maxTilt: 180,
  parts: [
    {
      name: 'warm bean',
      kind: 'body',
      role: 'primary',
      shape: {
        outline: 'M-44 -6 C-40 -36 -16 -20 0 -20 C16 -20 40 -36 44 -6 C44 36 -44 36 -44 -6 Z',
      },
      copies: [{ offset: [-36, -40], rotation: -30 }],
    },
    {
      name: 'cool bean',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline: 'M-44 -6 C-40 -36 -16 -20 0 -20 C16 -20 40 -36 44 -6 C44 36 -44 36 -44 -6 Z',
      },
      copies: [{ offset: [38, 36], rotation: 120 }],
    },
  ],
};
