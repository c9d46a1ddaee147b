import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemonTree } from '@/artwork/drawings/subjects/citrus';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(CITRUS_THEME, [
  {
    id: 'la-dolce-vita',
    title: 'La Dolce Vita',
    altText: 'Painted lemons, citrus slices and blossoms down one side',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    isFeatured: true,
    tags: ['amalfi', 'bride', 'brunch'],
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
    occasion: INVITATIONS.bridalShower,
    tags: ['tree', 'bride', 'luncheon'],
    subjects: { primarySubject: lemonTree },
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [
      { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky },
      { name: 'Butter', palette: PALETTES.lemon, stock: STOCKS.butter },
    ],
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
    altText: 'A block-printed lemon bough framed in gingham',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['gingham', 'dinner', 'supper', 'garden party'],
    layout: 'gingham',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [
      { name: 'Butter', palette: PALETTES.lemon, stock: STOCKS.butter },
      { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky },
    ],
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
    occasion: SAVE_THE_DATES.wedding,
    isPremium: true,
    isFeatured: true,
    tags: ['destination', 'garland', 'save the date'],
    layout: 'topGarland',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [
      { name: 'Cotton', palette: PALETTES.lemon, stock: STOCKS.cotton },
      { name: 'Sky', palette: PALETTES.lemon, stock: STOCKS.sky },
    ],
    sample: {
      title: 'Chiara & Kwame',
      startsAt: '2027-07-03T17:00',
      location: 'Ravello, Italy',
      host: 'Chiara',
    },
  },
  {
    id: 'zest-for-love',
    title: 'Zest for Love',
    altText: 'An arched picture with painted lemons and leaves at two corners',
    occasion: INVITATIONS.bridalShower,
    tags: ['arch', 'bride', 'brunch'],
    subjects: { primarySubject: lemonTree },
    layout: 'archPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [
      { name: 'Navy', palette: PALETTES.lemon, stock: STOCKS.navy },
      { name: 'Blush', palette: PALETTES.lemon, stock: STOCKS.blush },
    ],
    wording: { overline: 'Here comes the bride', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Brunch for Lucia',
      startsAt: '2027-05-23T11:00',
      location: 'The Terrace at Bellini’s',
      host: 'Carla',
    },
  },
]);
