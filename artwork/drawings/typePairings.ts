import type { SlotStyle, TypePairing } from '@/artwork/engine/textBlocks';

type BodyStyles = Omit<TypePairing, 'style' | 'title'>;

const OVERLINE: SlotStyle = {
  fontId: 'Jost_500Medium',
  fontSize: 30,
  lineHeight: 1.3,
  trackingEm: 0.14,
  isUppercase: true,
};

const SERIF_BODY: BodyStyles = {
  overline: OVERLINE,
  dateTime: { fontId: 'Jost_500Medium', fontSize: 36, lineHeight: 1.25, marginTop: 26 },
  location: {
    fontId: 'CormorantGaramond_600SemiBold_Italic',
    fontSize: 44,
    lineHeight: 1.1,
    marginTop: 8,
  },
  host: { fontId: 'Jost_500Medium', fontSize: 29, lineHeight: 1.25, marginTop: 20 },
};

const SANS_BODY: BodyStyles = {
  overline: OVERLINE,
  dateTime: { fontId: 'Nunito_700Bold', fontSize: 37, lineHeight: 1.25, marginTop: 26 },
  location: { fontId: 'Jost_500Medium', fontSize: 34, lineHeight: 1.25, marginTop: 8 },
  host: { fontId: 'Jost_500Medium', fontSize: 29, lineHeight: 1.25, marginTop: 20 },
};

const TITLE = { marginTop: 20 };

export const TYPE_PAIRINGS = {
  copperplate: {
    ...SERIF_BODY,
    style: 'formal',
    title: { ...TITLE, fontId: 'GreatVibes_400Regular', fontSize: 144, lineHeight: 1.1 },
  },
  engraved: {
    ...SERIF_BODY,
    style: 'formal',
    title: {
      ...TITLE,
      fontId: 'Cinzel_400Regular',
      fontSize: 90,
      lineHeight: 1.12,
      trackingEm: 0.02,
    },
  },
  titling: {
    ...SERIF_BODY,
    style: 'formal',
    title: {
      ...TITLE,
      fontId: 'CormorantGaramond_600SemiBold',
      fontSize: 102,
      lineHeight: 1.06,
      trackingEm: 0.04,
      isUppercase: true,
    },
  },
  handwritten: {
    ...SERIF_BODY,
    style: 'warm',
    title: { ...TITLE, fontId: 'Allura_400Regular', fontSize: 150, lineHeight: 0.98 },
  },
  storybook: {
    ...SERIF_BODY,
    style: 'warm',
    title: { ...TITLE, fontId: 'Fraunces_500Medium_Italic', fontSize: 116, lineHeight: 1.08 },
  },
  oldStyle: {
    ...SERIF_BODY,
    style: 'warm',
    title: { ...TITLE, fontId: 'YoungSerif_400Regular', fontSize: 108, lineHeight: 1.1 },
  },
  retro: {
    ...SANS_BODY,
    style: 'playful',
    title: { ...TITLE, fontId: 'Fraunces_900Black_Italic', fontSize: 124, lineHeight: 1.04 },
  },
  brush: {
    ...SANS_BODY,
    style: 'playful',
    title: { ...TITLE, fontId: 'Pacifico_400Regular', fontSize: 108, lineHeight: 1.32 },
  },
  rounded: {
    ...SANS_BODY,
    style: 'playful',
    title: { ...TITLE, fontId: 'Chewy_400Regular', fontSize: 134, lineHeight: 1.04 },
  },
  poster: {
    ...SANS_BODY,
    style: 'playful',
    title: { ...TITLE, fontId: 'LilitaOne_400Regular', fontSize: 128, lineHeight: 1.04 },
  },
  classic: {
    ...SERIF_BODY,
    style: 'formal',
    title: {
      ...TITLE,
      fontId: 'CormorantGaramond_600SemiBold_Italic',
      fontSize: 136,
      lineHeight: 1,
    },
  },
  antique: {
    ...SERIF_BODY,
    style: 'warm',
    title: { ...TITLE, fontId: 'IMFellEnglishSC_400Regular', fontSize: 114, lineHeight: 1.04 },
  },
  editorial: {
    ...SANS_BODY,
    style: 'warm',
    title: { ...TITLE, fontId: 'Fraunces_600SemiBold', fontSize: 114, lineHeight: 1.06 },
  },
  marker: {
    ...SANS_BODY,
    style: 'playful',
    title: { ...TITLE, fontId: 'Caveat_600SemiBold', fontSize: 152, lineHeight: 0.98 },
  },
} satisfies Record<string, TypePairing>;
