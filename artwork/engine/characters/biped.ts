import { getAngle, type Point } from '@/artwork/engine/core/geometry';
import { getItem } from '@/artwork/engine/core/random';
import {
  attachAccessory,
  type Appearance,
  type BaseCharacter,
  type BaseSpecies,
} from './character';
import type { Drawing, Part } from './drawing';
import type { Side } from './face';
import { POSES, type PoseName } from './poses';
import { parseSpline, type Spline } from './splines';

/** An upright animal or a child. The rig supplies the torso, limbs, outfit and pose. */
export interface BipedSpecies extends BaseSpecies {
  pawColor?: string;
  /** Multiples of the standard body. */
  proportions: { width: number; height: number; limbWidth: number };
  /** The origin, also that of `hatAnchor`, is the centre of a head about 160 units wide. */
  createHead: (appearance: Appearance) => Drawing;
  createTail?: (appearance: Appearance) => Drawing;
  /** In head coordinates, but drawn behind the body. */
  trailingHair?: Drawing;
}

/** Clothes for the standard body. A missing colour leaves that limb bare. */
export interface Outfit {
  torso: Drawing;
  sleeveColor?: string;
  gloveColor?: string;
  trouserColor?: string;
  shoeColor?: string;
  /** Replaces the species' `limbWidth`. */
  limbWidth?: number;
  /** Drawn behind the body. */
  back?: Drawing;
  /** Replaces the legs. */
  lowerBody?: Drawing;
  /** In head coordinates. */
  helmet?: { back: Drawing; front: Drawing };
}

export interface BipedCharacter extends BaseCharacter {
  species: BipedSpecies;
  outfit: Outfit;
  pose: PoseName;
}

interface Limb {
  tube: Spline;
  end: Point;
  /** Aligns a part's x axis with the last section of the limb. */
  endRotation: number;
  widthScale: number;
}

const HEAD_PIVOT_Y = -186;
const HEAD_CENTER_OFFSET: Point = [0, -68];
const NECKWEAR_Y = -172;
const MINIMUM_FOOT_SCALE = 0.9;

const getBodyColor = ({ color, species }: BipedCharacter): string => color ?? species.color;

/** Moves a limb of the standard body to the character's torso and scales it. */
function fitLimb(spline: Spline, { species: { proportions }, outfit }: BipedCharacter): Limb {
  const nodes = parseSpline(spline);
  const widthScale = outfit.limbWidth ?? proportions.limbWidth;
  const shiftX = getItem(nodes, 0).point[0] * (proportions.width - 1);
  const fitPoint = ([x, y]: Point): Point => [x + shiftX, y * proportions.height];
  const end = fitPoint(getItem(nodes, -1).point);
  return {
    tube: nodes
      .map(({ point, size }) => [...fitPoint(point), size * widthScale].join(','))
      .join(' '),
    end,
    endRotation: getAngle(fitPoint(getItem(nodes, -2).point), end) - 90,
    widthScale,
  };
}

function createLeg(character: BipedCharacter, side: Side): Part {
  const { species, outfit, pose } = character;
  const { tube, end, endRotation, widthScale } = fitLimb(POSES[pose].legs[side], character);
  const color = getBodyColor(character);
  return {
    parts: {
      leg: {
        shape: { tube, hasFlatEnd: true },
        fill: outfit.trouserColor ?? color,
        shadowWidth: 7,
      },
      foot: {
        shape: '-17,-6 4,-9 28,0 30,14 4,17 -17,14',
        fill: outfit.shoeColor ?? species.pawColor ?? color,
        shadowWidth: 5,
        offset: end,
        rotation: endRotation - 90,
        scale: Math.max(widthScale, MINIMUM_FOOT_SCALE),
        isFlipped: side === 'left',
      },
    },
  };
}

function createArm(character: BipedCharacter, side: Side): Part {
  const { species, outfit, pose, heldItem } = character;
  const { tube, end, endRotation, widthScale } = fitLimb(POSES[pose].arms[side], character);
  const color = getBodyColor(character);
  const thumb = { tube: side === 'left' ? '4,0,13 10,17,11' : '4,0,13 10,-17,11' };
  return {
    parts: {
      heldItem: side === 'right' && attachAccessory(heldItem, { offset: [end[0] + 9, end[1] - 6] }),
      hand: {
        shape: [{ center: [9, 0], radius: [18, 15] }, thumb],
        fill: outfit.gloveColor ?? species.pawColor ?? color,
        shadowWidth: 3,
        offset: end,
        rotation: endRotation,
        scale: widthScale,
      },
      arm: { shape: { tube, hasFlatEnd: true }, fill: outfit.sleeveColor ?? color, shadowWidth: 5 },
    },
  };
}

function assembleHead(character: BipedCharacter): Drawing {
  const { species, outfit, expression, hat } = character;
  const head: Drawing = {
    head: { parts: species.createHead({ color: getBodyColor(character), expression }) },
    hat: attachAccessory(hat, species.hatAnchor),
  };
  if (!outfit.helmet) return head;
  return {
    helmetBack: { parts: outfit.helmet.back },
    head: { parts: head, offset: [0, 6], scale: 0.92 },
    helmetFront: { parts: outfit.helmet.front },
  };
}

export function createBiped(character: BipedCharacter): Drawing {
  const { species, outfit, expression, neckwear } = character;
  const { width, height } = species.proportions;
  const { headRotation, bodyRotation, isLeftArmInFront } = POSES[character.pose];
  const attachToNeck = (parts: Drawing): Part => ({
    parts: { head: { parts, offset: HEAD_CENTER_OFFSET } },
    offset: [2, HEAD_PIVOT_Y * height],
    rotation: headRotation,
  });
  const tail = species.createTail?.({ color: getBodyColor(character), expression });
  const parts: Drawing = {
    outfitBack: outfit.back && { parts: outfit.back },
    trailingHair: species.trailingHair && attachToNeck(species.trailingHair),
    tail: tail && { parts: tail },
    legs: outfit.lowerBody
      ? { parts: outfit.lowerBody }
      : [createLeg(character, 'left'), createLeg(character, 'right')],
    rightArm: createArm(character, 'right'),
    leftArmBehind: !isLeftArmInFront && createArm(character, 'left'),
    torso: { parts: outfit.torso, stretch: [width, height] },
    leftArmInFront: isLeftArmInFront && createArm(character, 'left'),
    head: attachToNeck(assembleHead(character)),
    neckwear: attachAccessory(neckwear, { offset: [4, NECKWEAR_Y * height] }),
  };
  return { body: { parts, rotation: bodyRotation } };
}
