import { assignIds } from '@/artwork/engine/layered/assignIds';
import { COTTON_STOCK } from '@/artwork/engine/layered/colors';
import type { Stock } from '@/artwork/engine/techniques/stock';

export const STOCKS = assignIds({
  cotton: COTTON_STOCK,
  cream: { color: '#f7edd6', colorName: 'cream', texture: 'cotton', isDark: false },
  kraft: { color: '#d9bb90', colorName: 'brown', texture: 'kraft', isDark: false },
  linen: { color: '#ebe1d0', colorName: 'beige', texture: 'linen', isDark: false },
  blush: { color: '#f8dfd8', colorName: 'pink', texture: 'cotton', isDark: false },
  mint: { color: '#dcebdf', colorName: 'green', texture: 'cotton', isDark: false },
  sky: { color: '#d7e7f1', colorName: 'blue', texture: 'cotton', isDark: false },
  butter: { color: '#fbe9b9', colorName: 'yellow', texture: 'cotton', isDark: false },
  lilac: { color: '#e8def3', colorName: 'purple', texture: 'cotton', isDark: false },
  peach: { color: '#fbdcc0', colorName: 'peach', texture: 'cotton', isDark: false },
  sage: { color: '#d3dcc3', colorName: 'green', texture: 'cotton', isDark: false },
  charcoal: { color: '#1f1d22', colorName: 'black', texture: 'cotton', isDark: true },
  terracotta: { color: '#98472b', colorName: 'orange', texture: 'cotton', isDark: true },
  magenta: { color: '#a3215f', colorName: 'pink', texture: 'cotton', isDark: true },
  navy: { color: '#1b2848', colorName: 'blue', texture: 'cotton', isDark: true },
  forest: { color: '#11302e', colorName: 'green', texture: 'cotton', isDark: true },
  plum: { color: '#451a2c', colorName: 'burgundy', texture: 'cotton', isDark: true },
  coral: { color: '#b93a2d', colorName: 'red', texture: 'cotton', isDark: true },
  teal: { color: '#136c6e', colorName: 'teal', texture: 'cotton', isDark: true },
  cobalt: { color: '#2060a8', colorName: 'blue', texture: 'cotton', isDark: true },
  crimson: { color: '#97232f', colorName: 'red', texture: 'cotton', isDark: true },
  slate: { color: '#44677a', colorName: 'blue', texture: 'cotton', isDark: true },
  denim: { color: '#2c3d5e', colorName: 'blue', texture: 'linen', isDark: true },
  aubergine: { color: '#33214d', colorName: 'purple', texture: 'cotton', isDark: true },
  grass: { color: '#276b3f', colorName: 'green', texture: 'cotton', isDark: true },
} satisfies Record<string, Omit<Stock, 'id'>>);
