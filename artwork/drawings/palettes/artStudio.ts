import { STOCKS } from '@/artwork/drawings/stocks';
import { assignIds } from '@/artwork/engine/layered/assignIds';
import type { Palette } from '@/artwork/engine/techniques/palette';

export const ART_STUDIO_PALETTES = assignIds({
  posterPaint: {
    colors: {
      primary: '#ea4f48',
      secondary: '#f6953c',
      accent: '#f9c935',
      contrast: '#3d93d8',
      foliage: '#35a476',
      paleFoliage: '#a9dcb8',
      wood: '#b9773a',
      ink: '#2a2850',
      cream: '#fdf6e8',
      blush: '#f48fb8',
    },
    colorNames: ['rainbow', 'red', 'blue'],
    tintStock: STOCKS.butter,
    darkStock: STOCKS.navy,
    bandStock: STOCKS.cobalt,
    titleColor: '#c22f52',
  },
} satisfies Record<string, Omit<Palette, 'id'>>);
