import { Allura_400Regular } from '@expo-google-fonts/allura/400Regular';
import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Chewy_400Regular } from '@expo-google-fonts/chewy/400Regular';
import { Cinzel_400Regular } from '@expo-google-fonts/cinzel/400Regular';
import { CormorantGaramond_600SemiBold } from '@expo-google-fonts/cormorant-garamond/600SemiBold';
import { CormorantGaramond_600SemiBold_Italic } from '@expo-google-fonts/cormorant-garamond/600SemiBold_Italic';
import { Fraunces_500Medium_Italic } from '@expo-google-fonts/fraunces/500Medium_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Fraunces_900Black_Italic } from '@expo-google-fonts/fraunces/900Black_Italic';
import { GreatVibes_400Regular } from '@expo-google-fonts/great-vibes/400Regular';
import { IMFellEnglishSC_400Regular } from '@expo-google-fonts/im-fell-english-sc/400Regular';
import { Italiana_400Regular } from '@expo-google-fonts/italiana/400Regular';
import { Jost_500Medium } from '@expo-google-fonts/jost/500Medium';
import { LilitaOne_400Regular } from '@expo-google-fonts/lilita-one/400Regular';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import type { CardFontId } from '@/domain/cardFonts';

export const CARD_FONT_ASSETS: Record<CardFontId, number> = {
  Allura_400Regular,
  Caveat_600SemiBold,
  Chewy_400Regular,
  Cinzel_400Regular,
  CormorantGaramond_600SemiBold,
  CormorantGaramond_600SemiBold_Italic,
  Fraunces_500Medium_Italic,
  Fraunces_600SemiBold,
  Fraunces_900Black_Italic,
  GreatVibes_400Regular,
  IMFellEnglishSC_400Regular,
  Italiana_400Regular,
  Jost_500Medium,
  LilitaOne_400Regular,
  Nunito_700Bold,
  Pacifico_400Regular,
  YoungSerif_400Regular,
};
