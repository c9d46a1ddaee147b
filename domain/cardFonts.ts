/** Each id is the name of a TrueType file in an `@expo-google-fonts` package. */
export const CARD_FONT_IDS = [
  'Allura_400Regular',
  'Caveat_600SemiBold',
  'Chewy_400Regular',
  'Cinzel_400Regular',
  'CormorantGaramond_600SemiBold',
  'CormorantGaramond_600SemiBold_Italic',
  'Fraunces_500Medium_Italic',
  'Fraunces_600SemiBold',
  'Fraunces_900Black_Italic',
  'GreatVibes_400Regular',
  'IMFellEnglishSC_400Regular',
  'Italiana_400Regular',
  'Jost_500Medium',
  'LilitaOne_400Regular',
  'Nunito_700Bold',
  'Pacifico_400Regular',
  'YoungSerif_400Regular',
] as const;

export type CardFontId = (typeof CARD_FONT_IDS)[number];
