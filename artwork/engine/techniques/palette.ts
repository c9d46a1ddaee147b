import type { Stock } from './stock';

export type PaletteRole =
  | 'primary'
  | 'secondary'
  | 'accent'
  | 'contrast'
  | 'foliage'
  | 'paleFoliage'
  | 'wood'
  | 'cream'
  | 'ink'
  | 'blush';

export interface Palette {
  id: string;
  colors: Record<PaletteRole, string>;
  /** Search tags. */
  colorNames: string[];
  /** The pastel stock for insets, and the hue of the envelope liner. */
  tintStock: Stock;
  /** The only stock for foil, whose unstamped areas are painted in this stock's colour. */
  darkStock: Stock;
  /** The saturated stock for text bands. */
  bandStock: Stock;
  /** The title colour on light stocks. */
  titleColor: string;
}
