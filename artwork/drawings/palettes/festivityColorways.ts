import { STOCKS } from '@/artwork/drawings/stocks';
import type { Colorway } from '@/artwork/engine/layered/composition';
import type { Palette } from '@/artwork/engine/techniques/palette';

const STOCK_PAIRINGS = {
  white: { name: 'White', stock: STOCKS.cotton },
  cream: { name: 'Cream', stock: STOCKS.cream },
  blush: { name: 'Blush', stock: STOCKS.blush },
  butter: { name: 'Butter', stock: STOCKS.butter },
  mint: { name: 'Mint', stock: STOCKS.mint, bandStock: STOCKS.teal },
  sky: { name: 'Sky', stock: STOCKS.sky, bandStock: STOCKS.cobalt },
  lilac: { name: 'Lilac', stock: STOCKS.lilac, bandStock: STOCKS.aubergine },
  sage: { name: 'Sage', stock: STOCKS.sage, bandStock: STOCKS.forest },
  kraft: { name: 'Kraft', stock: STOCKS.kraft, bandStock: STOCKS.forest },
  linen: { name: 'Linen', stock: STOCKS.linen, bandStock: STOCKS.denim },
  denim: { name: 'Denim', stock: STOCKS.denim, bandStock: STOCKS.linen },
  navy: { name: 'Navy', stock: STOCKS.navy },
  black: { name: 'Black', stock: STOCKS.charcoal, bandStock: STOCKS.butter },
  violet: { name: 'Violet', stock: STOCKS.aubergine, bandStock: STOCKS.lilac },
  plum: { name: 'Plum', stock: STOCKS.plum },
  forest: { name: 'Forest', stock: STOCKS.forest },
  green: { name: 'Green', stock: STOCKS.grass, bandStock: STOCKS.cream },
  cobalt: { name: 'Cobalt', stock: STOCKS.cobalt, bandStock: STOCKS.cream },
} satisfies Record<string, Omit<Colorway, 'palette'>>;

type FestivityColorways = Record<keyof typeof STOCK_PAIRINGS, Colorway>;

/** Returns `palette` on each stock pairing. The colourways share their motif bitmaps. */
export function createFestivityColorways(palette: Palette): FestivityColorways {
  const entries = Object.entries(STOCK_PAIRINGS).map(([key, stocks]) => [
    key,
    { ...stocks, palette },
  ]);
  return Object.fromEntries(entries) as FestivityColorways;
}
