import { CARDS } from '@/artwork/drawings/occasions/cards';
import {
  SLEEPOVER_COLORWAYS,
  SLEEPOVER_EMBROIDERY_SUBJECTS,
  SLEEPOVER_PAMPER_SUBJECTS,
  SLEEPOVER_THEME,
} from '@/artwork/drawings/themes/sleepover';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, denim, lilac, linen, mint, navy } = SLEEPOVER_COLORWAYS;

export const DESIGNS = createLayeredDesigns(SLEEPOVER_THEME, [
  {
    id: 'dreamy-birthday',
    title: 'Dreamy Birthday',
    altText:
      'A painted blanket fort full of pillows inside a border of sleep masks, popcorn and pillows',
    occasion: CARDS.childBirthday,
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [navy, lilac],
    wording: { greeting: 'Happy Birthday!', footer: 'Hope it’s a total dream' },
  },
  {
    id: 'cozy-hideout',
    title: 'Cozy Hideout',
    altText: 'A painted blanket fort full of pillows in an arch on gingham',
    occasion: CARDS.getWell,
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [lilac, mint, blush],
    wording: { greeting: 'Get Cozy', footer: 'and feel better soon' },
  },
  {
    id: 'snug-wishes',
    title: 'Snug Wishes',
    altText: 'Embroidered bunny slippers, sleep masks and pillows above a scalloped band',
    occasion: CARDS.getWell,
    isPremium: true,
    subjects: SLEEPOVER_EMBROIDERY_SUBJECTS,
    layout: 'halfPattern',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [linen, denim],
    wording: { greeting: 'Rest Up', footer: 'Slippers on, feet up' },
  },
  {
    id: 'thanks-for-staying-over',
    title: 'Thanks for Staying Over',
    altText:
      'A cut-paper pair of bunny slippers in a heart filled with sleep masks, nail polish and bunny slippers',
    occasion: CARDS.thankYou,
    subjects: SLEEPOVER_PAMPER_SUBJECTS,
    layout: 'heart',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [mint, navy],
    wording: { greeting: 'Thank You!', footer: 'for the best night ever' },
  },
]);
