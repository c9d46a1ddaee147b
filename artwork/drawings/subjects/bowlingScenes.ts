import {
  includeParts,
  MIRRORED,
  repeatAt,
  type Subject,
} from '@/artwork/engine/techniques/subject';
import { bowlingPin, createMarbledBall, createPartyPin } from './bowlingEquipment';
import { repeatInArc } from './repeats';

export const retroStarburst: Subject = {
  id: 'retroStarburst',
  pixelSize: 160,
  maxTilt: 30,
  parts: [
    {
      name: 'short rays',
      kind: 'detail',
      role: 'contrast',
      shape: { starPointCount: 4, outerRadius: 72, innerRadius: 18 },
      copies: [{ rotation: 45 }],
    },
    {
      name: 'long rays',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 4, outerRadius: 100, innerRadius: 26 },
    },
  ],
};

export const bowlingStrike: Subject = {
  id: 'bowlingStrike',
  pixelSize: 800,
  maxTilt: 8,
  parts: [
    {
      name: 'outer burst',
      kind: 'body',
      role: 'secondary',
      shape: {
        outline:
          'M-4 -116 L18 -78 L62 -108 L60 -58 L108 -56 L80 -16 L110 18 L70 32 L76 78 L30 64 L-20 90 L-42 56 L-96 62 L-76 20 L-110 -14 L-72 -36 L-84 -88 L-34 -74 Z',
      },
    },
    {
      name: 'inner burst',
      kind: 'body',
      role: 'accent',
      shape: { starPointCount: 9, outerRadius: 76, innerRadius: 46 },
      copies: [{ offset: [0, -4], rotation: 8 }],
    },
    ...includeParts(
      bowlingPin.parts,
      { offset: [-82, 44], rotation: -24, scale: 0.46 },
      { offset: [-52, -50], rotation: -52, scale: 0.5 },
      { offset: [8, -66], rotation: 14, scale: 0.54 },
      { offset: [68, -24], rotation: 62, scale: 0.5 },
      { offset: [64, 56], rotation: 26, scale: 0.5 },
    ),
    ...includeParts(createMarbledBall('contrast'), {
      offset: [-10, 52],
      rotation: -10,
      scale: 0.57,
    }),
  ],
};

export const bowlingLane: Subject = {
  id: 'bowlingLane',
  pixelSize: 800,
  maxTilt: 0,
  parts: [
    {
      name: 'marquee',
      kind: 'body',
      role: 'primary',
      shape: { outline: 'M-74 0 L-74 -42 C-74 -132 74 -132 74 -42 L74 0 Z' },
    },
    {
      name: 'pit',
      kind: 'detail',
      role: 'ink',
      tone: 0.06,
      shape: { outline: 'M-58 0 L-58 -42 C-58 -111 58 -111 58 -42 L58 0 Z' },
    },
    {
      name: 'arch bulb',
      kind: 'dot',
      role: 'accent',
      tone: 0.2,
      shape: { radius: 4 },
      copies: repeatInArc({
        count: 13,
        startAngle: -90,
        endAngle: 90,
        center: [0, -36],
        radius: 66,
      }),
    },
    {
      name: 'post bulb',
      kind: 'dot',
      role: 'accent',
      tone: 0.2,
      shape: { radius: 4, center: [66, -19] },
      copies: MIRRORED,
    },
    {
      name: 'pit star',
      kind: 'detail',
      role: 'accent',
      shape: { starPointCount: 5, outerRadius: 6, innerRadius: 2.8 },
      copies: [
        { offset: [0, -81], scale: 1.3 },
        { offset: [-22, -75], scale: 0.8 },
        { offset: [22, -75], scale: 0.8 },
      ],
    },
    {
      name: 'gutter',
      kind: 'body',
      role: 'contrast',
      shape: { outline: 'M-74 -8 L74 -8 L108 100 L-108 100 Z' },
    },
    {
      name: 'gutter channel',
      kind: 'detail',
      role: 'contrast',
      tone: -0.35,
      shape: { outline: 'M56 -8 L64 -8 L97 100 L86 100 Z' },
      copies: MIRRORED,
    },
    {
      name: 'lane',
      kind: 'body',
      role: 'wood',
      tone: 0.3,
      shape: { outline: 'M-56 -8 L56 -8 L86 100 L-86 100 Z' },
    },
    {
      name: 'inner board',
      kind: 'detail',
      role: 'wood',
      tone: 0.05,
      shape: { outline: 'M6 -8 L19 -8 L29 100 L10 100 Z' },
      copies: MIRRORED,
    },
    {
      name: 'outer board',
      kind: 'detail',
      role: 'wood',
      tone: 0.05,
      shape: { outline: 'M31 -8 L44 -8 L67 100 L48 100 Z' },
      copies: MIRRORED,
    },
    {
      name: 'arrow',
      kind: 'detail',
      role: 'primary',
      shape: { outline: 'M0 -6 L4.5 4 L-4.5 4 Z' },
      copies: repeatAt([0, 26], [-17, 31], [17, 31], [-35, 36], [35, 36], [-53, 41], [53, 41]),
    },
    ...includeParts(
      bowlingPin.parts,
      { offset: [-43, -30], scale: 0.27 },
      { offset: [43, -30], scale: 0.27 },
      { offset: [-30, -29], scale: 0.3 },
      { offset: [30, -29], scale: 0.3 },
      { offset: [-16, -27], scale: 0.33 },
      { offset: [16, -27], scale: 0.33 },
      { offset: [0, -25], scale: 0.37 },
    ),
    {
      name: 'motion line',
      kind: 'detail',
      role: 'cream',
      shape: { stroke: 'M0 0 Q-12 8 -18 20', width: 2.6 },
      copies: repeatAt([-14, 58], [-11, 74]),
    },
    ...includeParts(createMarbledBall('secondary'), { offset: [22, 64], scale: 0.34 }),
  ],
};

export const partyPinTrio: Subject = {
  id: 'partyPinTrio',
  pixelSize: 760,
  maxTilt: 6,
  parts: [
    ...includeParts(createPartyPin('contrast'), { offset: [-62, 9], rotation: -9, scale: 0.88 }),
    ...includeParts(createPartyPin('accent'), {
      offset: [62, 9],
      rotation: 9,
      scale: 0.88,
      isFlipped: true,
    }),
    ...includeParts(createPartyPin('secondary'), { offset: [0, -2], scale: 1.04 }),
  ],
};
