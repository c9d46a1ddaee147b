import { z } from 'zod';
import { CARD_FONT_IDS } from './cardFonts';
import { cardTextSchema, TEXT_FIELDS, wordingSchema } from './cardText';
import {
  DESIGN_CATEGORIES,
  DESIGN_COLLECTIONS,
  DESIGN_KINDS,
  DESIGN_SUBCATEGORIES,
} from './designCategories';
import { instantSchema, type Instant } from './primitives';

/** All layer and text coordinates use this 5:7 canvas. */
export const CARD_SIZE = { width: 1000, height: 1400 } as const;

export const designIdSchema = z.string().regex(/^[a-z0-9-]{1,80}$/);

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/);

const boxSchema = z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() });
export type Box = z.infer<typeof boxSchema>;

const textSlotSchema = z.object({
  field: z.enum(TEXT_FIELDS),
  fontId: z.enum(CARD_FONT_IDS),
  color: colorSchema,
  /** The largest font size. Longer text wraps, then shrinks. */
  fontSize: z.number(),
  /** A multiple of the font size. */
  lineHeight: z.number(),
  trackingEm: z.number().optional(),
  isUppercase: z.boolean().optional(),
  /** The distance to the previous non-empty slot of the block. */
  marginTop: z.number().optional(),
});
export type TextSlot = z.infer<typeof textSlotSchema>;

/** Slots that are stacked and centred vertically in `box`. An empty slot takes no space. */
const textBlockSchema = z.object({
  box: boxSchema,
  align: z.enum(['left', 'center']),
  /** Degrees clockwise around the centre of `box`. */
  rotation: z.number().optional(),
  slots: z.array(textSlotSchema),
});
export type TextBlock = z.infer<typeof textBlockSchema>;

const photoSlotSchema = z.object({
  /** The photo covers this box. */
  box: boxSchema,
  /** The visible part of `box`, as SVG path data in canvas coordinates. */
  clipPath: z.string(),
  /** Degrees clockwise around the centre of `box`. It also turns `clipPath`. */
  rotation: z.number(),
});
export type PhotoSlot = z.infer<typeof photoSlotSchema>;

const designColorsSchema = z.object({
  /** Envelope paper, buttons and links. It has 4.5:1 contrast with white, `liner` and `tint`. */
  envelope: colorSchema,
  /** The pale envelope liner, also the ink of the address. */
  liner: colorSchema,
  /** The liner's pattern and the seal. */
  accent: colorSchema,
  /** The pale background behind the card. */
  tint: colorSchema,
});
export type DesignColors = z.infer<typeof designColorsSchema>;

/** The terms of artwork that is not our own. The design leaves the catalogue at `expiresAt`. */
const licenseSchema = z.object({ credit: z.string(), expiresAt: instantSchema.nullable() });
export type License = z.infer<typeof licenseSchema>;

// Fields that neighbouring designs share come first, which makes the index compress best.
const designListingSchema = z.object({
  /** The name of the theme, or of the characters' world. */
  theme: z.string(),
  collection: z.enum(DESIGN_COLLECTIONS).nullable(),
  kind: z.enum(DESIGN_KINDS),
  category: z.enum(DESIGN_CATEGORIES),
  subcategory: z.enum(DESIGN_SUBCATEGORIES).optional(),
  supportsPhoto: z.boolean(),
  /** Marks the best work, which the catalogue shows first. */
  isFeatured: z.boolean(),
  premium: z.boolean(),
  license: licenseSchema.optional(),
  /** Designs that share it have a similar arrangement. */
  layout: z.string(),
  tags: z.array(z.string()),
  /** The names of the characters in the artwork. The one in the portrait is first. */
  characters: z.array(z.string()),
  title: z.string(),
  /** Shared by the colourways of one composition. */
  compositionId: designIdSchema,
  id: designIdSchema,
  /** Null when the composition has a single colourway. */
  colorway: z.object({ name: z.string(), swatch: z.tuple([colorSchema, colorSchema]) }).nullable(),
});

/** One entry of the catalogue index. */
export const designSchema = designListingSchema.extend({
  svgTemplateUrl: z.string(),
  thumbUrl: z.string(),
  /** The face of the first of `characters`. One design of each character has it. */
  portraitUrl: z.string().optional(),
  /** Fills the design's tile while its thumbnail loads. */
  placeholderColor: colorSchema,
});
export type Design = z.infer<typeof designSchema>;

const designContentSchema = z.object({
  /** Describes the artwork for screen readers and for emails with images off. */
  altText: z.string(),
  colors: designColorsSchema,
  textBlocks: z.array(textBlockSchema),
  defaultWording: wordingSchema,
  /** The text in the thumbnail and the catalogue preview. */
  sampleText: cardTextSchema,
});

/** The response of `svgTemplateUrl`: everything that the live preview draws. */
export const designTemplateSchema = designContentSchema.extend({
  designId: designIdSchema,
  /** The layers below the photo slot, or all layers, flattened to one text-free bitmap. */
  artUrl: z.string(),
  /** Shown while `artUrl` loads. */
  placeholderUri: z.string(),
  /** `overlayUrl` is the bitmap above the photo. It also hides the photo outside `clipPath`. */
  photoSlot: photoSlotSchema.extend({ overlayUrl: z.string() }).optional(),
});
export type DesignTemplate = z.infer<typeof designTemplateSchema>;

export interface BitmapLayer {
  type: 'bitmap';
  /** Relative to the layer directory, such as `motifs/lemon-gouache-amalfi.webp`. */
  file: string;
  box: Box;
  /** Degrees clockwise around the centre of `box`, applied after `isFlipped`. */
  rotation?: number;
  /** Mirrors the bitmap horizontally. */
  isFlipped?: boolean;
  /** SVG path data in canvas coordinates. */
  clipPath?: string;
}

export interface ShapeLayer {
  type: 'shape';
  /** SVG path data in canvas coordinates. */
  path: string;
  fill?: string;
  stroke?: { color: string; width: number; dashArray?: string };
  opacity?: number;
}

/** A design has at most one. Without a photo it draws nothing, and the layers below show. */
export interface PhotoLayer extends PhotoSlot {
  type: 'photo';
}

export type Layer = BitmapLayer | ShapeLayer | PhotoLayer;

export function findPhotoLayer(layers: Layer[]): PhotoLayer | undefined {
  return layers.find((layer) => layer.type === 'photo');
}

/** A design as its artist defines it. */
export interface DesignDefinition
  extends z.infer<typeof designListingSchema>, z.infer<typeof designContentSchema> {
  /** Ordered from back to front. */
  layers: Layer[];
  /** Fills a square of `CARD_SIZE.width` with a character's face. */
  portraitLayer?: BitmapLayer;
}

/** A `designs/{id}` document. */
export interface DesignDocument extends DesignDefinition {
  /** A hash of the definition and its bitmaps. It is part of every immutable URL. */
  revision: string;
  placeholderColor: string;
  /** A WebP data URI of a few hundred bytes, shown blurred while the card image loads. */
  placeholderUri: string;
}

export function isLicenseExpired({ license }: Pick<Design, 'license'>, now: Instant): boolean {
  return !!license?.expiresAt && license.expiresAt <= now;
}
