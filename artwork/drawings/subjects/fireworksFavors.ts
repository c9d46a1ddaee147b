import { MIRRORED, repeatAt, type Subject } from '@/artwork/engine/techniques/subject';
import { repeatWithStep } from './repeats';

export const fringedHorn: Subject = {
  id: 'fringedHorn',
  pixelSize: 420,
  maxTilt: 180,
  parts: [
    {
      name: 'side streamer',
      kind: 'detail',
      role: 'primary',
      shape: { stroke: 'M12 -60 C14 -96 52 -104 48 -84 C44 -72 24 -94 54 -112', width: 5 },
      copies: MIRRORED,
    },
    {
      name: 'centre streamer',
      kind: 'detail',
      role: 'contrast',
      shape: { stroke: 'M0 -60 C-16 -82 16 -88 2 -102 Q-8 -112 4 -122', width: 5 },
    },
    {
      name: 'confetti',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 9, innerRadius: 4 },
      copies: repeatAt([-22, -114], [24, -116], [56, -62], [-56, -62]),
    },
    {
      name: 'cone',
      kind: 'body',
      role: 'secondary',
      shape: { outline: 'M-32 -58 L32 -58 L7 80 L-7 80 Z' },
    },
    {
      name: 'wide stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-28 -34 L30 -48 L27 -30 L-25 -17 Z' },
    },
    {
      name: 'middle stripe',
      kind: 'detail',
      role: 'cream',
      shape: { outline: 'M-21 2 L23 -10 L21 4 L-19 15 Z' },
    },
    {
      name: 'narrow stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-16 32 L17 23 L15 38 L-13 46 Z' },
    },
    {
      name: 'rim',
      kind: 'body',
      role: 'contrast',
      shape: {
        outline:
          'M-31 -65 L31 -65 Q37 -65 37 -59 L37 -58 Q37 -52 31 -52 L-31 -52 Q-37 -52 -37 -58 L-37 -59 Q-37 -65 -31 -65 Z',
      },
    },
    {
      name: 'mouthpiece',
      kind: 'body',
      role: 'accent',
      shape: {
        outline:
          'M-4 74 L4 74 Q9 74 9 79 L9 97 Q9 102 4 102 L-4 102 Q-9 102 -9 97 L-9 79 Q-9 74 -4 74 Z',
      },
    },
  ],
};

export const stripedSkyrocket: Subject = {
  id: 'stripedSkyrocket',
  pixelSize: 420,
  maxTilt: 40,
  parts: [
    {
      name: 'stick',
      kind: 'detail',
      role: 'wood',
      tone: 0.2,
      shape: { stroke: 'M14 20 L14 104', width: 5 },
    },
    {
      name: 'fuse',
      kind: 'detail',
      role: 'blush',
      shape: { stroke: 'M-6 26 Q-4 52 -24 62', width: 3 },
    },
    {
      name: 'fuse spark',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 8, outerRadius: 24, innerRadius: 8 },
      copies: repeatAt([-28, 68]),
    },
    {
      name: 'tube',
      kind: 'body',
      role: 'cream',
      shape: {
        outline:
          'M-20 -52 L20 -52 Q24 -52 24 -48 L24 28 Q24 32 20 32 L-20 32 Q-24 32 -24 28 L-24 -48 Q-24 -52 -20 -52 Z',
      },
    },
    {
      name: 'stripe',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M-24 0 L24 -14 L24 0 L-24 14 Z' },
      copies: repeatWithStep({ count: 3, start: [0, -36], step: [0, 26] }),
    },
    {
      name: 'nose cone',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-36 -48 L0 -108 L36 -48 Q0 -40 -36 -48 Z' },
    },
    {
      name: 'star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 13, innerRadius: 6 },
      copies: repeatAt([0, -66]),
    },
  ],
};
