import type { Point } from '@/artwork/engine/core/geometry';
import type { Random } from '@/artwork/engine/core/random';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import type { Subject } from '@/artwork/engine/techniques/subject';
import type { TextArea } from '@/artwork/engine/textBlocks';
import { CARD_SIZE, type Box, type PhotoLayer } from '@/domain/design';

export const CARD: Box = { x: 0, y: 0, ...CARD_SIZE };

/** Subjects that belong together, by their function in a layout. */
export interface ThemeSubjects {
  /** The large subject of a scene or poster. */
  primarySubject: Subject;
  /** The medium subjects of clusters and patterns, the most prominent first. */
  focalSubjects: Subject[];
  /** Small subjects for gaps. */
  fillers: Subject[];
  /** Subjects drawn with the stem down. Cluster layouts require them. */
  sprigs?: Subject[];
  /** Subjects that hang from a thread, the largest first. */
  pendants?: Subject[];
  /** Subjects that stand on a ground line. */
  groundSubjects?: Subject[];
  /** A subject that spans the top edge of the `stage` layout. */
  banner?: Subject;
  /** A round subject behind the primary subject of the `medallion` layout. */
  backdrop?: Subject;
}

export interface Theme extends ThemeSubjects {
  /** Shown to users. */
  name: string;
  /** Search tags of every design with this theme. */
  tags: string[];
}

/** `base` is the card's stock. `label` and `band` carry text; `inset` carries a subject. */
export type Surface = 'base' | 'label' | 'band' | 'inset';

export interface MotifElement {
  type: 'motif';
  subject: Subject;
  center: Point;
  /** The length of the longest side. */
  size: number;
  rotation?: number;
  isFlipped?: boolean;
}

/** An opaque shape in a palette colour, or in the nearest ink of a foil or risograph print. */
export interface FillElement {
  type: 'fill';
  path: string;
  role: PaletteRole;
  /** Lightens the colour, so that motifs contrast with it. */
  isPale?: boolean;
}

/** A layer before a colourway gives it files and colours. */
export type LayoutElement =
  | MotifElement
  | PhotoLayer
  /** A cut-out of the stock of `surface`. */
  | { type: 'panel'; path: string; surface: Surface }
  /** A line in the title colour of `surface`. */
  | { type: 'rule'; path: string; surface: Surface }
  /** A translucent shape that is slightly darker or lighter than the base stock. */
  | { type: 'tint'; path: string }
  /** A translucent shape in a palette colour. */
  | { type: 'wash'; path: string; role: PaletteRole }
  /** An opaque shape in the title colour of `surface`. */
  | { type: 'ink'; path: string; surface: Surface }
  | FillElement;

interface SurfaceTextArea extends TextArea {
  /** Defaults to `base`. */
  surface?: Surface;
}

interface Arrangement {
  /** Ordered from back to front. */
  elements: LayoutElement[];
  textAreas: SurfaceTextArea[];
}

export interface LayoutContext {
  theme: Theme;
  random: Random;
  /** The number that a numeral layout shows. */
  age?: number;
}

export type Layout = (context: LayoutContext) => Arrangement;
