import type { LayoutId } from '@/artwork/engine/layouts';
import type { Theme } from '@/artwork/engine/layouts/layout';
import type { TechniqueId } from '@/artwork/engine/techniques/painters';
import type { Palette } from '@/artwork/engine/techniques/palette';
import type { Stock } from '@/artwork/engine/techniques/stock';
import type { DesignCategory, DesignKind, TextSlot } from '@/domain/design';

type TypographyStyle = 'formal' | 'warm' | 'playful';
export type SlotField = 'overline' | 'title' | 'dateTime' | 'location' | 'host';
export type SlotStyle = Omit<TextSlot, 'field' | 'color'>;

export interface TypePairing extends Record<SlotField, SlotStyle> {
  /** A search tag. */
  style: TypographyStyle;
}

export interface Colorway {
  /** Shown to users. In lower case, it ends the id of every colourway but the first. */
  name: string;
  palette: Palette;
  stock: Stock;
  /** Replaces the stock that the technique and the palette select for bands. */
  bandStock?: Stock;
}

/** Everything that determines the colours of one design. */
export interface Materials extends Omit<Colorway, 'name'> {
  technique: TechniqueId;
}

/** One arrangement of a theme. Each of its colourways is a design. */
export interface Composition {
  /** Also the seed of the arrangement. Events store it, so it must never change. */
  id: string;
  title: string;
  /** Shared by all colourways, so it names no colour that differs between them. */
  altText: string;
  /** Defaults to `invitation`. */
  kind?: DesignKind;
  category: DesignCategory;
  /** Added to the tags of the theme, the palette, the stock and the type pairing. */
  tags: string[];
  theme: Theme;
  layout: LayoutId;
  technique: TechniqueId;
  typePairing: TypePairing;
  colorways: Colorway[];
  wording: { overline: string; replyPrompt: string };
  /** `startsAt` is a local ISO date and time, such as `2027-05-15T14:00`. */
  sample: { title: string; startsAt: string; location: string; host: string };
}
