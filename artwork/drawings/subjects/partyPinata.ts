import { repeatAlong, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';

export const partyPinata: Subject = {
  id: 'partyPinata',
  pixelSize: 800,
  maxTilt: 14,
  parts: [
    {
      name: 'warm tail streamer',
      kind: 'stem',
      role: 'primary',
      shape: { stroke: 'M-68 4 C-96 -8 -84 30 -100 40', width: 4.5 },
    },
    {
      name: 'gold tail streamer',
      kind: 'stem',
      role: 'accent',
      shape: { stroke: 'M-68 6 C-88 6 -76 38 -90 54', width: 4.5 },
    },
    {
      name: 'cool tail streamer',
      kind: 'stem',
      role: 'contrast',
      shape: { stroke: 'M-68 2 C-92 -24 -92 12 -106 16', width: 4.5 },
    },
    {
      name: 'far ear',
      kind: 'body',
      role: 'contrast',
      shape: { blade: 'pointed', length: 50, width: 22 },
      copies: [{ offset: [46, -76], rotation: 10 }],
    },
    {
      name: 'near ear',
      kind: 'body',
      role: 'primary',
      shape: { blade: 'pointed', length: 54, width: 24 },
      copies: [{ offset: [28, -74], rotation: -14 }],
    },
    {
      name: 'inner ear',
      kind: 'detail',
      role: 'cream',
      shape: { blade: 'pointed', length: 34, width: 9 },
      copies: [{ offset: [26, -82], rotation: -14 }],
    },
    {
      name: 'hoof',
      kind: 'body',
      role: 'ink',
      tone: 0.25,
      shape: {
        outline:
          'M-11 90 L11 90 Q15 90 15 94 L15 104 Q15 108 11 108 L-11 108 Q-15 108 -15 104 L-15 94 Q-15 90 -11 90 Z',
      },
      copies: repeatAt([-50, 0], [38, 0]),
    },
    {
      name: 'ankle fringe',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M-17 74 L17 74 L17 91 Q11.3 101.2 5.7 91 Q0 101.2 -5.7 91 Q-11.3 101.2 -17 91 Z',
      },
      copies: repeatAt([-50, 0], [38, 0]),
    },
    {
      name: 'knee fringe',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-18 56 L18 56 L18 75 Q12 85.8 6 75 Q0 85.8 -6 75 Q-12 85.8 -18 75 Z' },
      copies: repeatAt([-50, 0], [38, 0]),
    },
    {
      name: 'belly fringe',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-71 38 L59 38 L59 56 Q53.1 66.6 47.2 56 Q41.3 66.6 35.4 56 Q29.5 66.6 23.5 56 Q17.6 66.6 11.7 56 Q5.8 66.6 -0.1 56 Q-6 66.6 -11.9 56 Q-17.8 66.6 -23.7 56 Q-29.6 66.6 -35.5 56 Q-41.5 66.6 -47.4 56 Q-53.3 66.6 -59.2 56 Q-65.1 66.6 -71 56 Z',
      },
    },
    {
      name: 'lower body fringe',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-72 26 L60 26 L60 41 Q54 51.8 48 41 Q42 51.8 36 41 Q30 51.8 24 41 Q18 51.8 12 41 Q6 51.8 0 41 Q-6 51.8 -12 41 Q-18 51.8 -24 41 Q-30 51.8 -36 41 Q-42 51.8 -48 41 Q-54 51.8 -60 41 Q-66 51.8 -72 41 Z',
      },
    },
    {
      name: 'middle body fringe',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-72 10 L60 10 L60 28 Q54 38.8 48 28 Q42 38.8 36 28 Q30 38.8 24 28 Q18 38.8 12 28 Q6 38.8 0 28 Q-6 38.8 -12 28 Q-18 38.8 -24 28 Q-30 38.8 -36 28 Q-42 38.8 -48 28 Q-54 38.8 -60 28 Q-66 38.8 -72 28 Z',
      },
    },
    {
      name: 'back fringe',
      kind: 'body',
      role: 'primary',
      shape: {
        outline:
          'M-72 -6 L60 -6 L60 12 Q54 22.8 48 12 Q42 22.8 36 12 Q30 22.8 24 12 Q18 22.8 12 12 Q6 22.8 0 12 Q-6 22.8 -12 12 Q-18 22.8 -24 12 Q-30 22.8 -36 12 Q-42 22.8 -48 12 Q-54 22.8 -60 12 Q-66 22.8 -72 12 Z',
      },
    },
    {
      name: 'lower neck fringe',
      kind: 'body',
      role: 'accent',
      shape: {
        outline: 'M12 -24 L60 -24 L60 -5 Q54 5.8 48 -5 Q42 5.8 36 -5 Q30 5.8 24 -5 Q18 5.8 12 -5 Z',
      },
    },
    {
      name: 'upper neck fringe',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M12 -46 L60 -46 L60 -22 Q54 -11.2 48 -22 Q42 -11.2 36 -22 Q30 -11.2 24 -22 Q18 -11.2 12 -22 Z',
      },
    },
    {
      name: 'head',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M11 -42 L11 -68 Q12 -86 32 -85 L54 -83 L84 -70 L82 -38 L59 -40 Q53 -30 47 -40 Q41 -30 35 -41 Q29 -30 23 -41 Q17 -31 11 -42 Z',
      },
    },
    {
      name: 'muzzle',
      kind: 'body',
      role: 'cream',
      shape: { outline: 'M76 -74 C112 -70 110 -32 74 -37 Q68 -56 76 -74 Z' },
    },
    {
      name: 'bridle',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M75 -72 Q67 -56 73 -39', width: 4 },
    },
    {
      name: 'mane',
      kind: 'dot',
      role: 'accent',
      shape: { radius: 6.5 },
      copies: repeatAlong({ path: 'M8 -44 Q2 -90 40 -86', count: 6 }),
    },
    {
      name: 'eye',
      kind: 'detail',
      role: 'ink',
      shape: { radius: 3.8, radiusY: 4.6, center: [52, -64] },
    },
    {
      name: 'cheek',
      kind: 'detail',
      role: 'primary',
      tone: 0.3,
      shape: { radius: 6, center: [44, -51] },
    },
    { name: 'nostril', kind: 'detail', role: 'ink', shape: { radius: 2.2, center: [92, -60] } },
    {
      name: 'smile',
      kind: 'detail',
      role: 'ink',
      shape: { stroke: 'M81 -50 Q88 -43 95 -49', width: 2 },
    },
    {
      name: 'tassel',
      kind: 'dot',
      role: 'cream',
      shape: { radius: 4.6 },
      copies: repeatAlong({ path: 'M-56 0 C-56 52 4 52 4 0', count: 9 }),
    },
    {
      name: 'saddle',
      kind: 'body',
      role: 'accent',
      shape: { outline: 'M-53 -9 L1 -9 C4 46 -56 46 -53 -9 Z' },
    },
    {
      name: 'saddle star',
      kind: 'detail',
      role: 'primary',
      tone: -0.15,
      shape: { starPointCount: 5, outerRadius: 14, innerRadius: 6.5 },
      copies: repeatAt([-26, 9]),
    },
  ],
};
