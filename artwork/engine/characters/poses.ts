import type { Spline } from './splines';

/** The `x,y,width` points of each limb, from the torso outwards. Sides are as the viewer sees them. */
interface LimbPair {
  left: Spline;
  right: Spline;
}

interface Pose {
  arms: LimbPair;
  legs: LimbPair;
  headRotation: number;
  bodyRotation?: number;
  isLeftArmInFront?: boolean;
}

export type PoseName = 'wave' | 'cheer' | 'skip' | 'offer' | 'float';

const STANDING_LEGS: LimbPair = {
  left: '-26,-84,46 -28,-46,36 -29,-16,31',
  right: '26,-84,46 29,-46,36 30,-16,31',
};

const RAISED_ARMS: LimbPair = {
  left: '-40,-166,32 -84,-174,30 -114,-200,27',
  right: '40,-166,32 86,-178,30 116,-208,27',
};

export const POSES: Record<PoseName, Pose> = {
  wave: {
    arms: {
      left: '-40,-168,32 -70,-140,30 -82,-110,27',
      right: '40,-166,32 84,-172,30 114,-200,27',
    },
    legs: STANDING_LEGS,
    headRotation: -7,
  },
  cheer: { arms: RAISED_ARMS, legs: STANDING_LEGS, headRotation: -4, bodyRotation: -5 },
  skip: {
    arms: RAISED_ARMS,
    legs: { left: '-22,-84,46 -16,-46,36 -16,-16,31', right: '24,-84,46 58,-62,36 82,-42,31' },
    headRotation: -4,
    bodyRotation: -5,
  },
  offer: {
    arms: {
      left: '-44,-166,32 -62,-128,30 -34,-116,27',
      right: '40,-166,32 74,-142,30 106,-148,27',
    },
    legs: STANDING_LEGS,
    headRotation: 7,
    isLeftArmInFront: true,
  },
  float: {
    arms: {
      left: '-40,-166,34 -84,-152,32 -118,-158,29',
      right: '40,-166,34 92,-164,32 128,-190,29',
    },
    legs: { left: '-24,-84,46 -42,-48,38 -72,-32,33', right: '26,-84,46 52,-54,38 44,-18,33' },
    headRotation: -5,
  },
};
