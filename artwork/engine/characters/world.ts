import type { Transform } from '@/artwork/engine/core/geometry';
import type { CompositionListing } from '@/artwork/engine/listing';
import type { CompositionText } from '@/artwork/engine/occasion';
import type { InkColors, TextArea, TypePairing } from '@/artwork/engine/textBlocks';
import type { Box, DesignColors } from '@/domain/design';
import type { Painting } from './painting';
import type { Character, Prop } from './sprite';

export interface World {
  /** Shown to users. */
  name: string;
  /** Search tags of every design in this world. */
  tags: string[];
}

/** One colourway of a setting: a painting without characters that covers the card. */
export interface Backdrop extends Painting {
  /** Shown to users. In lower case, it ends the id of every colourway but the first. */
  name: string;
  swatch: [string, string];
  colors: DesignColors;
  /** One entry for each of the setting's `textAreas`. */
  inks: InkColors[];
}

/** A location in a world. Several compositions share its bitmaps. */
export interface Setting {
  /** Unique; it starts the names of its bitmaps. */
  id: string;
  textAreas: TextArea[];
  backdrops: Backdrop[];
}

/** `offset` is the position of the figure's origin on the card. */
export interface FigurePlacement extends Transform {
  figure: Character | Prop;
  /** Adds a ground shadow of this radius under the origin. */
  shadowRadius?: number;
}

/** A framed photo slot. Without a photo it shows `picture`, clipped to the slot, over `fill`. */
export interface PhotoPlacement {
  box: Box;
  outline: 'rectangle' | 'oval' | 'arch';
  frameColor: string;
  fill: string;
  picture: FigurePlacement[];
}

/** Characters and props in a setting. Each of the setting's backdrops makes it a design. */
export interface CharacterComposition extends CompositionListing, CompositionText {
  /** The character whose portrait this composition supplies. Each character leads exactly one. */
  leadCharacter?: Character;
  setting: Setting;
  /** The index of the backdrop that the catalogue shows first. Defaults to 0. */
  firstBackdropIndex?: number;
  /** Omits the other backdrops, such as a summer one from a winter holiday. */
  hasSingleBackdrop?: boolean;
  typePairing: TypePairing;
  /** Ordered from back to front. */
  placements: (FigurePlacement | PhotoPlacement)[];
}
