import { CARDS } from '@/artwork/drawings/occasions/cards';
import { sunburst } from '@/artwork/drawings/subjects/backdrops';
import {
  CAMPING_COLORWAYS,
  CAMPING_LINOCUT_SUBJECTS,
  CAMPING_THEME,
} from '@/artwork/drawings/themes/camping';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(CAMPING_THEME, [
  {
    id: 'dad-our-trail-guide',
    title: 'Dad, Our Trail Guide',
    altText: 'A block-printed mountain campsite in a sunburst',
    occasion: CARDS.fathersDay,
    subjects: { ...CAMPING_LINOCUT_SUBJECTS, backdrop: sunburst },
    layout: 'medallion',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CAMPING_COLORWAYS.cream],
    wording: { greeting: 'Happy Father’s Day', footer: 'Thanks for showing me the way' },
  },
  {
    id: 'smore-love-for-dad',
    title: 'S’more Love for Dad',
    altText: 'Painted tents, canoes and lanterns around a notched label',
    occasion: CARDS.fathersDay,
    isPremium: true,
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CAMPING_COLORWAYS.navy],
    wording: { greeting: 'Best Dad in the Woods', footer: 'Couldn’t love you s’more' },
  },
  {
    id: 'an-in-tents-birthday',
    title: 'An In-Tents Birthday',
    altText: 'Painted tents, canoes and campfires above and below a slanted band',
    occasion: CARDS.adultBirthday,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CAMPING_COLORWAYS.charcoal],
    wording: { greeting: 'Happy Birthday', footer: 'Hope the fun is in-tents' },
  },
]);
