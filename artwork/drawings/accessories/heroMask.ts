import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createBlush, createEye, type Expression } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const EYE_DISTANCE = 68;

/** The origin is midway between the eyes. The eye holes wind against the outline, so they stay open. */
export function createHeroMask(color: string): Drawing {
  const outline =
    'M0,-18Q40,-40 82,-28Q84,24 42,27Q18,27 0,12Q-18,27 -42,27Q-84,24 -82,-28Q-40,-40 0,-18Z';
  const eyeHoles =
    'M-52,0a18,17 0 1 0 36,0a18,17 0 1 0 -36,0ZM16,0a18,17 0 1 0 36,0a18,17 0 1 0 -36,0Z';
  return { mask: { shape: outline + eyeHoles, fill: color } };
}

/** Eyes behind a mask, without a mouth. The origin is midway between the eyes. */
export function createMaskedEyes(expression: Expression, maskColor: string): Drawing {
  return {
    cheeks: [
      createBlush({ center: [-56, 36], radius: 13 }),
      createBlush({ center: [56, 36], radius: 13 }),
    ],
    whites: { shape: { dots: '-34,0,20 34,0,20' }, fill: COLORS.white },
    leftEye: { parts: createEye({ expression }), offset: [2 - EYE_DISTANCE / 2, 0], scale: 1.15 },
    rightEye: {
      parts: createEye({ expression, side: 'right' }),
      offset: [EYE_DISTANCE / 2, 0],
      scale: 1.15,
    },
    mask: { parts: createHeroMask(maskColor) },
  };
}
