import type { TextSlot } from '@/domain/design';

type TextStyle = Omit<TextSlot, 'field' | 'color'>;

export const SANS_CAPITALS: TextStyle = {
  fontId: 'Jost_500Medium',
  fontSize: 28,
  lineHeight: 1.35,
  trackingEm: 0.14,
  isUppercase: true,
  marginTop: 12,
};

export const SERIF_CAPITALS: TextStyle = {
  fontId: 'CormorantGaramond_600SemiBold',
  fontSize: 34,
  lineHeight: 1.2,
  trackingEm: 0.12,
  isUppercase: true,
  marginTop: 12,
};

export const SERIF_ITALIC: TextStyle = {
  fontId: 'CormorantGaramond_600SemiBold_Italic',
  fontSize: 40,
  lineHeight: 1.12,
  marginTop: 10,
};
