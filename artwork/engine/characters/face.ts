import type { Point, Transform } from '@/artwork/engine/core/geometry';
import type { Drawing, Part } from './drawing';
import { COLORS } from './palette';

const { ink, white } = COLORS;

/** As the viewer sees it. */
export type Side = 'left' | 'right';
type EyeState = 'open' | 'arched' | 'lowered';

const EXPRESSIONS = {
  smile: { left: 'open', right: 'open', isMouthOpen: false },
  joy: { left: 'open', right: 'open', isMouthOpen: true },
  laugh: { left: 'arched', right: 'arched', isMouthOpen: true },
  calm: { left: 'lowered', right: 'lowered', isMouthOpen: false },
  wink: { left: 'open', right: 'arched', isMouthOpen: true },
} satisfies Record<string, Record<Side, EyeState> & { isMouthOpen: boolean }>;

export type Expression = keyof typeof EXPRESSIONS;

interface EyeOptions {
  expression: Expression;
  side?: Side;
  hasLashes?: boolean;
  hasSclera?: boolean;
}

export function createEye({
  expression,
  side = 'left',
  hasLashes,
  hasSclera,
}: EyeOptions): Drawing {
  switch (EXPRESSIONS[expression][side]) {
    case 'arched':
      return { lid: { line: '-10,4 0,-5 10,4', stroke: ink, width: 4.2 } };
    case 'lowered':
      return {
        lid: { line: '-11,-1 0,7 11,-1', stroke: ink, width: 3.8 },
        lashes: hasLashes && {
          line: ['-9,4 -14,9', '-3,7 -5,13', '5,7 6,13'],
          stroke: ink,
          width: 2.4,
        },
      };
    case 'open':
      return {
        sclera: hasSclera && { shape: { center: [-2.2, -0.6], radius: [11.2, 12.6] }, fill: white },
        pupil: { shape: { center: [0, 0], radius: [8.4, 10.4] }, fill: ink },
        glints: { shape: { dots: '2.6,-4,3 -3,4.4,1.2' }, fill: white },
        lashes: hasLashes && {
          line: ['-6,-5 -14,-9', '-7,-1 -15,-2'],
          stroke: ink,
          width: 2.4,
          isFlipped: side === 'right',
        },
      };
  }
}

export function createMouth(expression: Expression): Drawing {
  if (!EXPRESSIONS[expression].isMouthOpen)
    return { lips: { line: '-13,0 0,7 13,-1', stroke: ink, width: 3.4 } };
  return {
    mouth: {
      shape: 'M-13,-3Q0,2 13,-4Q18,-5 17,1C15,24 -15,24 -17,2Q-18,-4 -13,-3Z',
      fill: COLORS.mouth,
      markings: { tongue: { shape: { center: [2, 18], radius: [11, 9] }, fill: COLORS.tongue } },
    },
  };
}

interface BlushOptions {
  center: Point;
  radius?: number;
  color?: string;
}

export function createBlush({ center, radius = 15, color = '#f98585' }: BlushOptions): Part {
  return { shape: { center, radius: [radius, radius * 0.78] }, fill: color, edgeBlur: 3 };
}

interface FaceOptions extends Omit<EyeOptions, 'side'> {
  eyeDistance: number;
  /** `null` omits the mouth, for a species with a muzzle or a beak. */
  mouth?: Transform | null;
  /** Without it the face has no brows. */
  browColor?: string;
  blushColor?: string;
}

/** The origin is midway between the eyes. */
export function createFace(options: FaceOptions): Drawing {
  const { eyeDistance, mouth = { offset: [0, 22] }, browColor, blushColor, ...eye } = options;
  const eyeX = eyeDistance / 2;
  return {
    leftCheek: createBlush({ center: [-eyeX - 15, 24], color: blushColor }),
    rightCheek: createBlush({ center: [eyeX + 15, 24], color: blushColor }),
    leftEye: { parts: createEye({ ...eye, side: 'left' }), offset: [-eyeX, 0] },
    rightEye: { parts: createEye({ ...eye, side: 'right' }), offset: [eyeX, 0] },
    brows: browColor !== undefined && {
      line: '-7,1 0,-2 7,1',
      stroke: browColor,
      width: 3.6,
      copies: [
        { offset: [-eyeX - 1, -25], rotation: -12 },
        { offset: [eyeX + 1, -27], rotation: 12 },
      ],
    },
    mouth: mouth !== null && { parts: createMouth(eye.expression), ...mouth },
  };
}

/** A mammal's nose and split upper lip. The origin is the centre of the nose. */
export function createMuzzle(expression: Expression, noseColor: string = ink): Drawing {
  return {
    mouth: EXPRESSIONS[expression].isMouthOpen && {
      shape: '-12,19! 0,14! 12,19! 8,31 0,35 -8,31',
      fill: COLORS.mouth,
      markings: { tongue: { shape: { center: [0, 34], radius: [9, 8] }, fill: COLORS.tongue } },
    },
    upperLip: { line: ['0,4 0,13', '-18,13 -9,19 0,13! 9,19 18,13'], stroke: ink, width: 2.8 },
    nose: { shape: '-11,-4 0,-7 11,-4 6,5 0,8 -6,5', fill: noseColor },
    glint: { shape: { center: [3, -3], radius: [3.5, 1.6] }, fill: white, opacity: 0.5 },
  };
}
