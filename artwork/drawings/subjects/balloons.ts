import { includeParts, type Part, type Subject } from '@/artwork/engine/techniques/subject';

const createBalloonParts = (role: Part['role']): Part[] => [
  { name: 'knot', kind: 'detail', role, tone: -0.2, shape: { outline: 'M0 42 L7 54 L-7 54 Z' } },
  {
    name: 'envelope',
    kind: 'body',
    role,
    shape: { outline: 'M0 -50 C54 -50 52 24 0 46 C-52 24 -54 -50 0 -50 Z' },
  },
  {
    name: 'reflection',
    kind: 'highlight',
    role: 'cream',
    shape: { stroke: 'M-27 -14 Q-26 -32 -11 -38', width: 4 },
  },
];

export const balloons: Subject = {
  id: 'balloons',
  pixelSize: 800,
  maxTilt: 14,
  parts: [
    {
      name: 'left string',
      kind: 'stem',
      role: 'wood',
      tone: 0.3,
      shape: { stroke: 'M-28 22 Q-6 60 0 86 Q6 106 -10 124', width: 1.5 },
    },
    {
      name: 'right string',
      kind: 'stem',
      role: 'wood',
      tone: 0.3,
      shape: { stroke: 'M30 30 Q8 60 0 86 Q-4 104 12 118', width: 1.5 },
    },
    {
      name: 'centre string',
      kind: 'stem',
      role: 'wood',
      tone: 0.3,
      shape: { stroke: 'M2 -20 L0 86 Q-2 110 2 130', width: 1.5 },
    },
    ...includeParts(createBalloonParts('accent'), { offset: [4, -70] }),
    ...includeParts(createBalloonParts('contrast'), {
      offset: [44, -16],
      rotation: 16,
      scale: 0.92,
    }),
    ...includeParts(createBalloonParts('primary'), { offset: [-42, -26], rotation: -15 }),
  ],
};

const createBalloon = (role: Part['role']): Subject => ({
  id: `${role}Balloon`,
  pixelSize: 340,
  maxTilt: 35,
  parts: createBalloonParts(role),
});

/** One stringless balloon in each of five palette colours. */
export const SINGLE_BALLOONS = (
  ['primary', 'accent', 'secondary', 'contrast', 'cream'] as const
).map(createBalloon);
