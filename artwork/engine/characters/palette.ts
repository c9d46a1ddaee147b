import {
  formatColor,
  mapChannels,
  mixColors,
  parseColor,
  type Rgb,
} from '@/artwork/engine/core/color';

/** The colours that all characters and scenes share, so that any of them can appear together. */
export const COLORS = {
  ink: '#35283f',
  white: '#fffdf7',
  cream: '#fff3dc',
  coral: '#f47c64',
  red: '#e2503f',
  yellow: '#f9c13f',
  butter: '#fde296',
  orange: '#f0853a',
  pink: '#f9b7bb',
  rose: '#ea7295',
  teal: '#2a9d9a',
  mint: '#a6dec6',
  lime: '#b9d269',
  green: '#6db36a',
  forest: '#2b6b57',
  sky: '#93cdea',
  navy: '#243262',
  lilac: '#bda4e2',
  plum: '#74498c',
  brown: '#ab714a',
  cocoa: '#5f3d35',
  tan: '#e6b784',
  slate: '#4b4d68',
  silver: '#c6d0de',
  glass: '#e9f7f6',
  mouth: '#7c2c42',
  tongue: '#f7878a',
} as const;

function getShadowFactors([red, green, blue]: Rgb): Rgb {
  if (Math.min(red, green, blue) > 235) return [0.88, 0.83, 0.92];
  return red > green && red > blue ? [0.91, 0.75, 0.76] : [0.7, 0.77, 0.86];
}

/** Darkens `color` with a hue shift: near-white towards lilac, warm towards red, cool towards blue. */
export function getShadowColor(color: string, strength = 1): string {
  const channels = parseColor(color);
  const factors = getShadowFactors(channels);
  const shadowColor = formatColor(mapChannels((channel) => channels[channel] * factors[channel]));
  return mixColors(color, shadowColor, strength);
}

/** Lightens `color` towards pale yellow. */
export function getHighlightColor(color: string, strength = 0.3): string {
  return mixColors(color, '#fff8dc', strength);
}
