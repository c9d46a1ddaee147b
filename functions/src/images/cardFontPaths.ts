import type { CardFontId } from '@/domain/cardFonts';

export const CARD_FONT_PATHS: Record<CardFontId, string> = {
  Allura_400Regular: require.resolve('@expo-google-fonts/allura/400Regular/Allura_400Regular.ttf'),
  Caveat_600SemiBold:
    require.resolve('@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf'),
  Chewy_400Regular: require.resolve('@expo-google-fonts/chewy/400Regular/Chewy_400Regular.ttf'),
  Cinzel_400Regular: require.resolve('@expo-google-fonts/cinzel/400Regular/Cinzel_400Regular.ttf'),
  CormorantGaramond_600SemiBold:
    require.resolve('@expo-google-fonts/cormorant-garamond/600SemiBold/CormorantGaramond_600SemiBold.ttf'),
  CormorantGaramond_600SemiBold_Italic:
    require.resolve('@expo-google-fonts/cormorant-garamond/600SemiBold_Italic/CormorantGaramond_600SemiBold_Italic.ttf'),
  Fraunces_500Medium_Italic:
    require.resolve('@expo-google-fonts/fraunces/500Medium_Italic/Fraunces_500Medium_Italic.ttf'),
  Fraunces_600SemiBold:
    require.resolve('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf'),
  Fraunces_900Black_Italic:
    require.resolve('@expo-google-fonts/fraunces/900Black_Italic/Fraunces_900Black_Italic.ttf'),
  GreatVibes_400Regular:
    require.resolve('@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf'),
  IMFellEnglishSC_400Regular:
    require.resolve('@expo-google-fonts/im-fell-english-sc/400Regular/IMFellEnglishSC_400Regular.ttf'),
  Italiana_400Regular:
    require.resolve('@expo-google-fonts/italiana/400Regular/Italiana_400Regular.ttf'),
  Jost_500Medium: require.resolve('@expo-google-fonts/jost/500Medium/Jost_500Medium.ttf'),
  LilitaOne_400Regular:
    require.resolve('@expo-google-fonts/lilita-one/400Regular/LilitaOne_400Regular.ttf'),
  Nunito_700Bold: require.resolve('@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf'),
  Pacifico_400Regular:
    require.resolve('@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf'),
  YoungSerif_400Regular:
    require.resolve('@expo-google-fonts/young-serif/400Regular/YoungSerif_400Regular.ttf'),
};
