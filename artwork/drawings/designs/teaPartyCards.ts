import { CARDS } from '@/artwork/drawings/occasions/cards';
import { roseTeacup, teacupStack } from '@/artwork/drawings/subjects/teaChina';
import { teaRose } from '@/artwork/drawings/subjects/teaPosies';
import { macaronStack } from '@/artwork/drawings/subjects/teaTreats';
import {
  TEA_PARTY_COLORWAYS,
  TEA_PARTY_EMBROIDERY_SUBJECTS,
  TEA_PARTY_FLORAL_SUBJECTS,
  TEA_PARTY_THEME,
} from '@/artwork/drawings/themes/teaParty';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, denim, linen, navy, white } = TEA_PARTY_COLORWAYS;

export const DESIGNS = createLayeredDesigns(TEA_PARTY_THEME, [
  {
    id: 'a-cup-of-comfort',
    title: 'A Cup of Comfort',
    altText: 'A symmetric frame of embroidered teacups and roses',
    occasion: CARDS.getWell,
    subjects: TEA_PARTY_EMBROIDERY_SUBJECTS,
    layout: 'mirrorFrame',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [denim, linen],
    wording: { greeting: 'Feel Better', footer: 'Sending a warm cup of comfort' },
  },
  {
    id: 'tea-rrific-mom',
    title: 'Tea-rrific Mom',
    altText: 'A painted teapot bursting from an envelope with macarons, teacups and roses',
    occasion: CARDS.mothersDay,
    subjects: {
      ...TEA_PARTY_FLORAL_SUBJECTS,
      focalSubjects: [macaronStack, macaronStack, roseTeacup, roseTeacup, teaRose, teaRose],
    },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [navy, blush],
    wording: { greeting: 'Happy Mother’s Day', footer: 'You’re simply tea-rrific' },
  },
  {
    id: 'tea-for-teacher',
    title: 'Tea for Teacher',
    altText: 'A painted stack of teacups in an arched window',
    occasion: CARDS.teacher,
    subjects: { primarySubject: teacupStack },
    layout: 'archPoster',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [blush, navy],
    wording: { greeting: 'Tea-rrific Teacher', footer: 'Thank you for filling my cup' },
  },
  {
    id: 'a-quiet-cup',
    title: 'A Quiet Cup',
    altText: 'Watercolor roses, teacups and violet sprigs at two corners of a thin frame',
    occasion: CARDS.sympathy,
    subjects: TEA_PARTY_FLORAL_SUBJECTS,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [white],
    wording: { greeting: 'Thinking of You', footer: 'Here whenever you want to talk' },
  },
]);
