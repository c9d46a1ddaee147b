import type { LayoutId } from '@/artwork/engine/layouts';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';
import type { CompositionListing } from '@/artwork/engine/listing';
import type { CompositionText } from '@/artwork/engine/occasion';
import type { TechniqueId } from '@/artwork/engine/techniques/painters';
import type { Palette } from '@/artwork/engine/techniques/palette';
import type { Stock } from '@/artwork/engine/techniques/stock';
import type { TypePairing } from '@/artwork/engine/textBlocks';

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

/** One arrangement of a theme, seeded by its `id`. Each of its colourways is a design. */
export interface Composition extends CompositionListing, CompositionText {
  /** Replaces some of the theme's subjects. */
  subjects?: Partial<ThemeSubjects>;
  layout: LayoutId;
  /** The number that a numeral layout shows. */
  age?: number;
  technique: TechniqueId;
  typePairing: TypePairing;
  colorways: Colorway[];
}
