import { STOCKS } from '@/artwork/drawings/stocks';
import { assignIds } from '@/artwork/engine/layered/assignIds';
import type { Palette } from '@/artwork/engine/techniques/palette';

interface InkPair extends Pick<Palette, 'colorNames' | 'tintStock' | 'bandStock'> {
  lineInk: string;
  secondInk: string;
}

/** Gives every role one of the two inks, so that a layout's fills and text match the motifs. */
function createInkPalette({ lineInk, secondInk, ...fields }: InkPair): Omit<Palette, 'id'> {
  return {
    ...fields,
    colors: {
      primary: secondInk,
      secondary: secondInk,
      accent: secondInk,
      contrast: lineInk,
      foliage: lineInk,
      paleFoliage: secondInk,
      wood: lineInk,
      ink: lineInk,
      cream: STOCKS.cotton.color,
      blush: secondInk,
    },
    darkStock: fields.bandStock,
    titleColor: lineInk,
  };
}

export const INK_PALETTES = assignIds({
  indigoInk: createInkPalette({
    lineInk: '#263a6b',
    secondInk: '#e2bd6a',
    colorNames: ['blue', 'gold'],
    tintStock: STOCKS.sky,
    bandStock: STOCKS.navy,
  }),
  claretInk: createInkPalette({
    lineInk: '#7d2f44',
    secondInk: '#f5c0ba',
    colorNames: ['pink', 'burgundy'],
    tintStock: STOCKS.blush,
    bandStock: STOCKS.plum,
  }),
  fernInk: createInkPalette({
    lineInk: '#35594a',
    secondInk: '#dfe6c8',
    colorNames: ['green'],
    tintStock: STOCKS.sage,
    bandStock: STOCKS.forest,
  }),
  harborInk: createInkPalette({
    lineInk: '#1f4a63',
    secondInk: '#f0917a',
    colorNames: ['blue', 'coral'],
    tintStock: STOCKS.sky,
    bandStock: STOCKS.slate,
  }),
});
