import { CARDS } from '@/artwork/drawings/occasions/cards';
import { chocolateBox } from '@/artwork/drawings/subjects/heartGifts';
import {
  HEARTS_COLORWAYS,
  HEARTS_EMBROIDERY_SUBJECTS,
  HEARTS_LINOCUT_SUBJECTS,
  HEARTS_THEME,
} from '@/artwork/drawings/themes/hearts';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, denim, linen, mint, plum } = HEARTS_COLORWAYS;

export const DESIGNS = createLayeredDesigns(HEARTS_THEME, [
  {
    id: 'tweet-hearts',
    title: 'Tweet Hearts',
    altText: 'A painted pair of lovebirds in an arched window',
    occasion: CARDS.valentinesDay,
    isFeatured: true,
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [plum, blush],
    wording: { greeting: 'You’re So Tweet', footer: 'Happy Valentine’s Day' },
  },
  {
    id: 'sew-in-love',
    title: 'Sew in Love',
    altText:
      'Embroidered lace-edged hearts, roses and heart-tipped sprigs at two corners of a thin frame',
    occasion: CARDS.valentinesDay,
    isPremium: true,
    isFeatured: true,
    subjects: HEARTS_EMBROIDERY_SUBJECTS,
    layout: 'cornerSprays',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [linen, denim],
    wording: { greeting: 'Sew in Love', footer: 'with you, Valentine' },
  },
  {
    id: 'sweeter-than-chocolate',
    title: 'Sweeter Than Chocolate',
    altText: 'A painted box of chocolates in an arch on gingham',
    occasion: CARDS.valentinesDay,
    subjects: { primarySubject: chocolateBox },
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [blush, mint],
    wording: { greeting: 'Be Mine', footer: 'You’re sweeter than chocolate' },
  },
  {
    id: 'love-notes',
    title: 'Love Notes',
    altText:
      'Block-printed love letters, hearts with arrows and rosebuds above and below a slanted band',
    occasion: CARDS.valentinesDay,
    isPremium: true,
    subjects: HEARTS_LINOCUT_SUBJECTS,
    layout: 'patternBands',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [blush],
    wording: { greeting: 'Love You Lots', footer: 'Today and every day' },
  },
]);
