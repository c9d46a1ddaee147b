import type { Pigments } from '@/artwork/engine/bespoke/techniques/watercolour';
import type {
  OpenFlowerStyle,
  RoseColors,
} from '@/artwork/engine/bespoke/techniques/watercolourFlowers';
import type { SprigStyle } from '@/artwork/engine/bespoke/techniques/watercolourFoliage';

export const EUCALYPTUS: SprigStyle = {
  pigments: { dark: '#5f8a86', light: '#b4c9b4', drop: '#7d8fa8' },
  opacity: 0.58,
  leafCount: 8,
  leafLength: 56,
  leafWidth: 48,
  leafProfile: { sharpness: 0.55, skew: 1 },
  spread: 62,
};
export const OLIVE: SprigStyle = {
  pigments: { dark: '#4f6f45', light: '#b3bd72', drop: '#356157' },
  opacity: 0.7,
  leafCount: 9,
  leafLength: 78,
  leafWidth: 21,
  spread: 32,
};
export const PALE_OLIVE: SprigStyle = {
  ...OLIVE,
  pigments: { dark: '#9db8a8', light: '#d0dab8' },
  opacity: 0.4,
  leafCount: 7,
};
export const FERN: SprigStyle = {
  pigments: { dark: '#b39549', light: '#d9c58a' },
  opacity: 0.8,
  leafCount: 19,
  leafLength: 28,
  leafWidth: 8,
  spread: 42,
};
export const ROSE_LEAF: Pigments = { dark: '#27503f', light: '#7d9c62', drop: '#1f4650' };
export const BERRIES: Pigments[] = [
  { dark: '#3c4a73', light: '#8793b8' },
  { dark: '#a63458', light: '#e6a0a0' },
];
export const BLOSSOMS: Pigments[] = [
  { dark: '#6f84b8', light: '#bccbe8' },
  { dark: '#e08a8c', light: '#f8cfc4' },
];
export const BLUSH: RoseColors = { dark: '#b23f58', middle: '#e88f94', light: '#f9d2c6' };
export const PEACH: RoseColors = { dark: '#cf6a3e', middle: '#f2ac7f', light: '#fce3c2' };
export const WINE: RoseColors = { dark: '#5c1233', middle: '#a63458', light: '#dd8b9f' };
export const ANEMONE: OpenFlowerStyle = {
  pigments: { dark: '#b596ad', light: '#f3e2dc' },
  stamenColor: '#282a48',
  petalCount: 7,
  petalWidth: 0.82,
};
