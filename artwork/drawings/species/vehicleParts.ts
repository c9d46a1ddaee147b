import type { Appearance } from '@/artwork/engine/characters/character';
import type { Drawing, Part } from '@/artwork/engine/characters/drawing';
import { createFace, type Expression } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange, type Point } from '@/artwork/engine/core/geometry';

const { butter, cream, glass, silver, slate, white, yellow } = COLORS;

/** The origin is the axle. */
function createWheel({ radius, hubColor }: { radius: number; hubColor: string }): Drawing {
  return {
    tyre: {
      shape: { center: [0, 0], radius, lobeCount: 16, lobeDepth: 0.06 },
      fill: slate,
      shadowWidth: 7,
    },
    rim: { shape: { center: [0, 0], radius: radius * 0.54 }, fill: cream },
    hub: { shape: { center: [0, 0], radius: radius * 0.24 }, fill: hubColor },
    bolts: {
      shape: { center: [0, radius * 0.39], radius: 2.4 },
      fill: slate,
      copies: mapRange(6, (index) => ({ rotation: index * 60 })),
    },
  };
}

export function createTruckCab({ color, expression }: Appearance): Drawing {
  return {
    chassis: { shape: { x: -186, y: -88, width: 370, height: 34, cornerRadius: 8 }, fill: slate },
    cab: {
      shape: 'M36,-62V-222Q36,-256 70,-256H136Q172,-256 182,-220L204,-140V-84Q204,-62 182,-62Z',
      fill: color,
      shadowWidth: 14,
    },
    window: {
      shape:
        'M54,-160V-216Q54,-238 76,-238H134Q158,-238 165,-214L181,-158Q186,-134 160,-134H78Q54,-134 54,-160Z',
      fill: glass,
      shadowWidth: 5,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        mouth: { offset: [2, 22], scale: 1.1 },
        browColor: slate,
      }),
      offset: [116, -192],
      scale: 0.92,
    },
    headlight: { shape: { center: [200, -112], radius: [10, 14] }, fill: butter },
    bumper: { line: '172,-66 212,-66', stroke: silver, width: 18 },
    doorHandle: { line: '56,-114 74,-114', stroke: cream, width: 6 },
  };
}

interface WheelRowOptions {
  radius: number;
  hubColor: string;
  axleXs: number[];
}

/** Wheels that stand on y = 0. */
export function createWheelRow({ axleXs, ...wheel }: WheelRowOptions): Part {
  return { parts: createWheel(wheel), copies: axleXs.map((x) => ({ offset: [x, -wheel.radius] })) };
}

interface FaceWindowOptions {
  shape: Shape;
  faceOffset: Point;
  expression: Expression;
  hasLashes?: boolean;
}

export function createFaceWindow({ shape, faceOffset, ...face }: FaceWindowOptions): Part {
  return {
    parts: {
      pane: { shape, fill: glass, shadowWidth: 5 },
      face: {
        parts: createFace({
          ...face,
          eyeDistance: 56,
          mouth: { offset: [2, 22], scale: 1.1 },
          browColor: slate,
        }),
        offset: faceOffset,
        scale: 0.92,
      },
    },
  };
}

/** `offset` is the centre of the base. */
export function createBeacon(color: string, offset: Point): Part {
  return {
    offset,
    parts: {
      lamp: { shape: 'M-19,-4V-20C-19,-44 19,-44 19,-20V-4Z', fill: color, shadowWidth: 5 },
      glint: { line: '4,-29 9,-24 10,-17', stroke: white, width: 3.5 },
      base: { line: '-21,-3 21,-3', stroke: silver, width: 9 },
      rays: { line: ['-30,-36 -42,-46', '0,-50 0,-64', '30,-36 42,-46'], stroke: yellow, width: 5 },
    },
  };
}
