import type { Transform } from '@/artwork/engine/core/geometry';
import type { Drawing, Part } from './drawing';
import type { Expression } from './face';

/** Every species stands on the origin, faces right and is about 400 units tall. Negative y is up. */
export interface BaseSpecies {
  /** In lower case, such as `fox`. It is also a search tag. */
  name: string;
  /** Other words for the species, such as `bunny` for a rabbit. */
  tags?: string[];
  /**
   * The side of the square around the part named `face` that the portrait shows. Defaults to 270.
   * `fullFigure` suits a species that is recognised by its body, such as a vehicle.
   */
  portraitSize?: number | 'fullFigure';
  /** The default colour of the fur, skin or bodywork. */
  color: string;
  hatAnchor?: Transform;
}

/** What a species' drawing can depend on. */
export interface Appearance {
  color: string;
  expression: Expression;
}

export interface BaseCharacter {
  /** Unique, and shown to users. */
  name: string;
  expression: Expression;
  /** Replaces the species' colour. */
  color?: string;
  hat?: Drawing;
  neckwear?: Drawing;
  heldItem?: Drawing;
}

export function attachAccessory(
  accessory: Drawing | undefined,
  anchor: Transform | undefined,
): Part | undefined {
  if (!accessory) return undefined;
  if (!anchor) {
    const partNames = Object.keys(accessory).join(', ');
    throw new Error(`The species has no anchor for the accessory with parts ${partNames}`);
  }
  return { parts: accessory, ...anchor };
}
