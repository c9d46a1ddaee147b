import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { INK_PALETTES } from '@/artwork/drawings/palettes/letterpress';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemon } from '@/artwork/drawings/subjects/citrus';
import { anemone } from '@/artwork/drawings/subjects/flowers';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { kissingLovebirds } from '@/artwork/drawings/subjects/lovebirds';
import { cuppedPeony, openPeony, waxflower } from '@/artwork/drawings/subjects/peonies';
import { peonyLeafSprig, silverLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const PEONY_SUBJECTS: Partial<ThemeSubjects> = {
  focalSubjects: [cuppedPeony, openPeony, openPeony],
  sprigs: [peonyLeafSprig, silverLeafSprig],
};
const LEMON_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: lemon,
  focalSubjects: [lemon, anemone, lemon],
  fillers: [waxflower],
  sprigs: [oliveBough, silverLeafSprig],
};

export const DESIGNS = [
  ...createLayeredDesigns(PEONIES_THEME, [
    {
      id: 'deep-impression',
      title: 'Deep Impression',
      altText:
        'Letterpress peonies with inked and blind-pressed leaves at two corners of a fine frame',
      occasion: INVITATIONS.wedding,
      isFeatured: true,
      tags: ['elegant', 'classic'],
      subjects: PEONY_SUBJECTS,
      layout: 'cornerSprays',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.copperplate,
      colorways: [
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Together with their families' },
    },
    {
      id: 'inked-in',
      title: 'Inked In',
      altText: 'A cascade of letterpress peonies and leaves down the right edge',
      occasion: SAVE_THE_DATES.wedding,
      isPremium: true,
      tags: ['elegant', 'engagement'],
      subjects: PEONY_SUBJECTS,
      layout: 'sideCascade',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.blush },
      ],
    },
    {
      id: 'still-lovebirds',
      title: 'Still Lovebirds',
      altText: 'Two letterpress lovebirds in an oval crest of leaves and peonies',
      occasion: INVITATIONS.gathering,
      tags: ['anniversary', 'vow renewal'],
      subjects: { ...PEONY_SUBJECTS, primarySubject: kissingLovebirds },
      layout: 'ovalCrest',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Blush', palette: INK_PALETTES.claretInk, stock: STOCKS.blush },
        { name: 'Cotton', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Forty years of marriage' },
      sample: {
        title: 'Ruth & Samuel',
        startsAt: '2027-06-12T18:00',
        location: 'The Old Orangery',
      },
    },
  ]),
  ...createLayeredDesigns(CITRUS_THEME, [
    {
      id: 'lemon-press',
      title: 'Lemon Press',
      altText:
        'Two letterpress vines of lemons, anemones and olive leaves on either side of the text',
      occasion: INVITATIONS.wedding,
      tags: ['elegant', 'destination'],
      subjects: LEMON_SUBJECTS,
      layout: 'twinVines',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.titling,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { overline: 'Celebrate the marriage of' },
    },
    {
      id: 'proof-of-love',
      title: 'Proof of Love',
      altText: 'An arched photo with letterpress lemons and olive leaves at two corners',
      occasion: SAVE_THE_DATES.wedding,
      tags: ['engagement'],
      subjects: LEMON_SUBJECTS,
      layout: 'archPhoto',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.handwritten,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Cream', palette: INK_PALETTES.indigoInk, stock: STOCKS.cream },
      ],
      sample: { title: 'Nadia & Owen', host: 'Nadia' },
    },
  ]),
];
