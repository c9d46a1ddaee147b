import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemonTree } from '@/artwork/drawings/subjects/citrus';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';
import { SAVE_THE_DATE_WORDING } from './wording';

export const CITRUS_COMPOSITIONS: Composition[] = [
  {
    id: 'la-dolce-vita',
    title: 'La Dolce Vita',
    altText: 'Painted lemons, citrus slices and blossoms down one side',
    category: 'bridalShower',
    tags: ['amalfi', 'bride', 'brunch'],
    theme: CITRUS_THEME,
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [
      { name: 'Cream', palette: PALETTES.grapefruit, stock: STOCKS.cream },
      { name: 'Navy', palette: PALETTES.lemon, stock: STOCKS.navy },
    ],
    wording: { overline: 'Love is sweet', replyPrompt: 'RSVP to' },
    sample: {
      title: 'A Shower for Nina',
      startsAt: '2027-05-16T12:00',
      location: 'Villa Serafina Terrace',
      host: 'Gia',
    },
  },
  {
    id: 'lemon-grove',
    title: 'Lemon Grove',
    altText: 'A cut-paper lemon tree in a navy arch',
    category: 'bridalShower',
    tags: ['tree', 'bride', 'luncheon'],
    theme: { ...CITRUS_THEME, primarySubject: lemonTree },
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.deco,
    colorways: [{ name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky }],
    wording: { overline: 'A toast to the bride', replyPrompt: 'Kindly reply to' },
    sample: {
      title: 'Esme’s Luncheon',
      startsAt: '2027-06-13T12:30',
      location: 'The Lemon House',
      host: 'Odette',
    },
  },
  {
    id: 'al-fresco',
    title: 'Al Fresco',
    altText: 'A block-printed lemon bough framed in yellow gingham',
    category: 'gathering',
    tags: ['gingham', 'dinner', 'supper', 'garden party'],
    theme: CITRUS_THEME,
    layout: 'gingham',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Butter', palette: PALETTES.lemon, stock: STOCKS.butter }],
    wording: { overline: 'Pull up a chair', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Summer Supper',
      startsAt: '2027-07-31T18:30',
      location: 'The back porch, 6 Vine Street',
      host: 'Paolo',
    },
  },
  {
    id: 'amalfi',
    title: 'Amalfi',
    altText: 'A canopy of watercolor lemons and leaves',
    kind: 'saveTheDate',
    category: 'wedding',
    tags: ['destination', 'garland', 'save the date'],
    theme: CITRUS_THEME,
    layout: 'topGarland',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [{ name: 'Cotton', palette: PALETTES.lemon, stock: STOCKS.cotton }],
    wording: SAVE_THE_DATE_WORDING,
    sample: {
      title: 'Chiara & Kwame',
      startsAt: '2027-07-03T17:00',
      location: 'Ravello, Italy',
      host: 'Chiara',
    },
  },
];
