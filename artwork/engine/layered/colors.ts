import {
  formatColor,
  getContrastRatio,
  mapChannels,
  mixColors,
  parseColor,
} from '@/artwork/engine/core/color';
import { mapRange } from '@/artwork/engine/core/geometry';
import type { FillElement, Surface } from '@/artwork/engine/layouts/layout';
import type { PaletteRole } from '@/artwork/engine/techniques/palette';
import type { Stock } from '@/artwork/engine/techniques/stock';
import type { InkColors } from '@/artwork/engine/textBlocks';
import type { DesignColors } from '@/domain/design';
import type { Materials } from './composition';

const FOIL_INKS: InkColors = { titleColor: '#e9c97a', bodyColor: '#f0e3c0' };
const DARK_STOCK_INKS: InkColors = { titleColor: '#fffaf0', bodyColor: '#fff6e2' };
const RISOGRAPH_INKS: InkColors = { titleColor: '#1c62ac', bodyColor: '#ad1d4e' };
const RISOGRAPH_PINK = '#ff5c8d';
const FOIL_GOLD = '#d4a94e';
const RISOGRAPH_BLUE = '#2f7fd0';
const RISOGRAPH_FILLS: Partial<Record<PaletteRole, string>> = {
  primary: RISOGRAPH_PINK,
  secondary: '#ff9d7a',
  accent: '#ffd23c',
  cream: '#fdf6e8',
};
/** The fraction of gold in a foil fill; the remainder is the stock's colour. */
const FOIL_COVERAGE: Partial<Record<PaletteRole, number>> = {
  primary: 1,
  accent: 0.8,
  paleFoliage: 0.15,
  cream: 0,
};
const DEFAULT_FOIL_COVERAGE = 0.5;
const PALE_FOIL_FACTOR = 0.12;
const PALE_WHITE_FRACTION = 0.6;
const TINT_GAMMA = 2.3;
const MIN_ACCENT_CONTRAST = 1.4;
const MIN_ENVELOPE_CONTRAST = 4.6;

/** The white paper of labels. */
export const COTTON_STOCK: Stock = {
  id: 'cotton',
  color: '#fcfaf3',
  colorName: 'white',
  texture: 'cotton',
  isDark: false,
};

export function getSurfaceStock(
  { technique, palette, stock, bandStock }: Materials,
  surface: Surface,
): Stock {
  if (technique === 'foil') return stock;
  switch (surface) {
    case 'base':
      return stock;
    case 'label':
      return COTTON_STOCK;
    case 'band':
      return bandStock ?? (stock.isDark ? palette.tintStock : palette.bandStock);
    case 'inset': {
      const isOpaque = ['gouache', 'paperCut', 'embroidery', 'collage'].includes(technique);
      return isOpaque && !stock.isDark ? palette.darkStock : palette.tintStock;
    }
  }
}

export function getInkColors(materials: Materials, surface: Surface): InkColors {
  const { technique, palette } = materials;
  const stock = getSurfaceStock(materials, surface);
  if (technique === 'foil') return FOIL_INKS;
  if (stock.isDark) return DARK_STOCK_INKS;
  if (technique === 'risograph') return RISOGRAPH_INKS;
  const { ink } = palette.colors;
  return { titleColor: stock.texture === 'kraft' ? ink : palette.titleColor, bodyColor: ink };
}

/** Stocks take a tint of their own hue, because a second hue turns them grey-brown. */
export function getTintStyle({ stock, technique }: Materials): { fill: string; opacity: number } {
  if (stock.isDark) return { fill: '#ffffff', opacity: 0.1 };
  if (technique === 'risograph') return { fill: RISOGRAPH_PINK, opacity: 0.26 };
  const channels = parseColor(stock.color);
  const saturated = mapChannels((channel) => 255 * (channels[channel] / 255) ** TINT_GAMMA);
  return { fill: formatColor(saturated), opacity: 0.55 };
}

export function getFillColor(
  { technique, palette, stock }: Materials,
  { role, isPale }: FillElement,
): string {
  if (technique === 'foil') {
    const coverage = FOIL_COVERAGE[role] ?? DEFAULT_FOIL_COVERAGE;
    return mixColors(stock.color, FOIL_GOLD, isPale ? coverage * PALE_FOIL_FACTOR : coverage);
  }
  const color =
    technique === 'risograph' ? (RISOGRAPH_FILLS[role] ?? RISOGRAPH_BLUE) : palette.colors[role];
  return isPale ? mixColors(color, COTTON_STOCK.color, PALE_WHITE_FRACTION) : color;
}

/** Returns the most prominent colour of the motifs. */
export function getMotifColor({ technique, palette }: Materials): string {
  if (technique === 'foil') return FOIL_GOLD;
  return technique === 'risograph' ? RISOGRAPH_PINK : palette.colors.primary;
}

export function getDesignColors(materials: Materials): DesignColors {
  const { palette, stock } = materials;
  const liner = mixColors(palette.tintStock.color, '#ffffff', 0.3);
  const tint = mixColors(palette.tintStock.color, '#ffffff', 0.55);
  const artColor = stock.isDark ? stock.color : getInkColors(materials, 'label').titleColor;
  const shades = mapRange(21, (_, fraction) => mixColors(artColor, '#000000', fraction));
  const envelope = shades.find((shade) => getContrastRatio(shade, liner) >= MIN_ENVELOPE_CONTRAST);
  if (!envelope) throw new Error(`tintStock of palette "${palette.id}" is too dark for a liner`);
  const motifColor = getMotifColor(materials);
  const isVisibleOnLiner = getContrastRatio(motifColor, liner) >= MIN_ACCENT_CONTRAST;
  return { envelope, liner, accent: isVisibleOnLiner ? motifColor : palette.colors.accent, tint };
}
