import type { Transform } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  attachAccessory,
  type Appearance,
  type BaseCharacter,
  type BaseSpecies,
} from './character';
import type { Drawing, Part } from './drawing';
import { COLORS, getShadowColor } from './palette';
import type { Shape } from './shapes';
import { parseSpline, type Spline } from './splines';

/** The measurements of four legs in side view. */
interface Legs {
  hipX: number;
  shoulderX: number;
  length: number;
  thighWidth: number;
  ankleWidth: number;
  /** Without it the feet have toes. */
  hoofColor?: string;
}

/** A species that draws its own silhouette: a quadruped, a fish, a bird or a vehicle. */
export interface FreeformSpecies extends BaseSpecies {
  legs?: Legs;
  neckwearAnchor?: Transform;
  heldItemAnchor?: Transform;
  /** A species with `legs` adds `nearLegs` to its body's shape, so that they are shaded as one. */
  createBody: (appearance: Appearance & { nearLegs: Shape[] }) => Drawing;
}

export interface FreeformCharacter extends BaseCharacter {
  species: FreeformSpecies;
  isForelegRaised?: boolean;
}

const STANDARD_ANKLE_WIDTH = 40;

/** `swing` moves the foot forwards, by half the leg's length at 1. */
function createStandingLeg(legs: Legs, { x, swing }: { x: number; swing: number }): Spline {
  const { length, thighWidth, ankleWidth } = legs;
  const thigh = `${x},${-length},${thighWidth}`;
  const knee = `${x + swing * length * 0.35},${-length * 0.48},${(thighWidth + ankleWidth * 3) / 4}`;
  const ankle = `${x + swing * length * 0.5},-3,${ankleWidth}`;
  return `${thigh} ${knee} ${ankle}`;
}

function createRaisedForeleg({ shoulderX, length, thighWidth, ankleWidth }: Legs): Spline {
  const x = shoulderX + 10;
  const shoulder = `${x},${-length * 1.1},${thighWidth * 0.85}`;
  const forearm = `${x + length * 0.42},${-length * 1.04},${ankleWidth * 1.2}`;
  const knee = `${x + length * 0.53},${-length * 0.92},${ankleWidth * 1.1}`;
  const ankle = `${x + length * 0.5},${-length * 0.52},${ankleWidth}`;
  return `${shoulder} ${forearm} ${knee} ${ankle}`;
}

function poseLegs(legs: Legs, isForelegRaised = false): { near: Spline[]; far: Spline[] } {
  const { hipX, shoulderX, thighWidth } = legs;
  return {
    near: [
      createStandingLeg(legs, { x: hipX, swing: -0.3 }),
      createStandingLeg(legs, { x: shoulderX - 8, swing: -0.12 }),
    ],
    far: [
      createStandingLeg(legs, { x: hipX + thighWidth * 0.5, swing: 0.3 }),
      isForelegRaised
        ? createRaisedForeleg(legs)
        : createStandingLeg(legs, { x: shoulderX + thighWidth * 0.3, swing: 0.5 }),
    ],
  };
}

function createFoot(color: string, hoofColor: string | undefined): Drawing {
  if (hoofColor)
    return { hoof: { shape: '-18,-14! 18,-14! 21,6! -20,6!', fill: hoofColor, outset: 3 } };
  return {
    sole: { shape: { x: -21, y: -7, width: 44, height: 13, cornerRadius: 6 }, fill: color },
    toes: {
      shape: ['-11,6! -6,-3 -1,6!', '0,6! 5,-3 10,6!', '11,6! 16,-3 21,6!'],
      fill: COLORS.cream,
    },
  };
}

function attachFeet(legs: Spline[], foot: Drawing): Part[] {
  return legs.map((leg) => {
    const ankle = getItem(parseSpline(leg), -1);
    return { parts: foot, offset: ankle.point, scale: ankle.size / STANDARD_ANKLE_WIDTH };
  });
}

const createLegShape = (tube: Spline): Shape => ({ tube, hasFlatEnd: true });

export function createFreeform(character: FreeformCharacter): Drawing {
  const { species, expression, color = species.color, isForelegRaised } = character;
  const { legs } = species;
  const { near, far } = legs ? poseLegs(legs, isForelegRaised) : { near: [], far: [] };
  return {
    heldItem: attachAccessory(character.heldItem, species.heldItemAnchor),
    farLegs: { shape: far.map(createLegShape), fill: getShadowColor(color) },
    farFeet: attachFeet(far, createFoot(getShadowColor(color), legs?.hoofColor)),
    body: { parts: species.createBody({ color, expression, nearLegs: near.map(createLegShape) }) },
    nearFeet: attachFeet(near, createFoot(getShadowColor(color, 0.8), legs?.hoofColor)),
    neckwear: attachAccessory(character.neckwear, species.neckwearAnchor),
    hat: attachAccessory(character.hat, species.hatAnchor),
  };
}
