import { STOCKS } from '@/artwork/drawings/stocks';
import { assignIds } from '@/artwork/engine/layered/assignIds';
import type { Palette } from '@/artwork/engine/techniques/palette';

export const OUTDOOR_PALETTES = assignIds({
  hibiscus: {
    colors: {
      primary: '#ee4f5f',
      secondary: '#f79cb0',
      accent: '#f8c43c',
      contrast: '#35b3b8',
      foliage: '#2c9068',
      paleFoliage: '#97cc78',
      wood: '#96643e',
      ink: '#173a3a',
      cream: '#fdf6e8',
      blush: '#f58a3c',
    },
    colorNames: ['green', 'pink'],
    tintStock: STOCKS.blush,
    darkStock: STOCKS.forest,
    bandStock: STOCKS.teal,
    titleColor: '#b82a50',
  },
  mesa: {
    colors: {
      primary: '#d97a50',
      secondary: '#f096a6',
      accent: '#f0bd4c',
      contrast: '#84b8ae',
      foliage: '#528f66',
      paleFoliage: '#abc888',
      wood: '#8a6444',
      ink: '#2d3a33',
      cream: '#fdf6e8',
      blush: '#c398ba',
    },
    colorNames: ['green', 'orange'],
    tintStock: STOCKS.peach,
    darkStock: STOCKS.forest,
    bandStock: STOCKS.terracotta,
    titleColor: '#96432a',
  },
  pinewood: {
    colors: {
      primary: '#d9533a',
      secondary: '#f09440',
      accent: '#f4c24a',
      contrast: '#6496b6',
      foliage: '#3c8160',
      paleFoliage: '#a5c083',
      wood: '#8f5f3c',
      ink: '#242c34',
      cream: '#fdf6e8',
      blush: '#f3a597',
    },
    colorNames: ['green', 'orange'],
    tintStock: STOCKS.butter,
    darkStock: STOCKS.navy,
    bandStock: STOCKS.forest,
    titleColor: '#a23a24',
  },
} satisfies Record<string, Omit<Palette, 'id'>>);
