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

export type PoseName =
  'wave' | 'cheer' | 'skip' | 'offer' | 'float' | 'run' | 'jump' | 'handOnHip' | 'sit';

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
  run: {
    arms: {
      left: '-40,-166,32 -88,-160,30 -104,-128,27',
      right: '40,-166,32 80,-140,30 112,-164,27',
    },
    legs: { left: '-22,-84,46 -50,-48,37 -88,-52,31', right: '24,-84,46 52,-52,36 46,-16,31' },
    headRotation: -4,
    bodyRotation: 6,
  },
  jump: {
    arms: RAISED_ARMS,
    legs: { left: '-24,-84,46 -52,-56,36 -74,-34,31', right: '24,-84,46 54,-56,36 76,-34,31' },
    headRotation: 5,
  },
  handOnHip: {
    arms: { left: '-40,-168,32 -92,-140,30 -70,-112,27', right: RAISED_ARMS.right },
    legs: { left: '-26,-84,46 -36,-46,36 -44,-16,31', right: '26,-84,46 36,-46,36 44,-16,31' },
    headRotation: -6,
    isLeftArmInFront: true,
  },
  sit: {
    arms: { left: '-40,-168,32 -70,-140,30 -82,-110,27', right: RAISED_ARMS.right },
    legs: { left: '-22,-76,46 -62,-66,38 -96,-66,32', right: '22,-76,46 62,-66,38 96,-66,32' },
    headRotation: 6,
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
