import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INK_PALETTES } from '@/artwork/drawings/palettes/letterpress';
import { STOCKS } from '@/artwork/drawings/stocks';
import { lemon } from '@/artwork/drawings/subjects/citrus';
import { anemone } from '@/artwork/drawings/subjects/flowers';
import { oliveBough } from '@/artwork/drawings/subjects/hanukkah';
import { madonnaLily, speckledLily } from '@/artwork/drawings/subjects/lilies';
import { cuppedPeony, openPeony, waxflower } from '@/artwork/drawings/subjects/peonies';
import { peonyLeafSprig, silverLeafSprig } from '@/artwork/drawings/subjects/peonySprigs';
import { CITRUS_THEME } from '@/artwork/drawings/themes/citrus';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { PEONIES_THEME } from '@/artwork/drawings/themes/peonies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = [
  ...createLayeredDesigns(PEONIES_THEME, [
    {
      id: 'lasting-thanks',
      title: 'Lasting Thanks',
      altText: 'A garland of letterpress peonies and trailing leaves along the top edge',
      occasion: CARDS.thankYou,
      subjects: {
        focalSubjects: [cuppedPeony, openPeony, openPeony],
        sprigs: [peonyLeafSprig, silverLeafSprig],
      },
      layout: 'topGarland',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.copperplate,
      colorways: [
        { name: 'Claret', palette: INK_PALETTES.claretInk, stock: STOCKS.cotton },
        { name: 'Indigo', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
      ],
      wording: { greeting: 'Thank You', footer: 'Your kindness left a lasting impression' },
    },
  ]),
  ...createLayeredDesigns(CITRUS_THEME, [
    {
      id: 'freshly-pressed-thanks',
      title: 'Freshly Pressed Thanks',
      altText: 'Letterpress lemons, anemones and olive branches bursting from an envelope',
      occasion: CARDS.thankYou,
      isPremium: true,
      subjects: {
        primarySubject: lemon,
        focalSubjects: [anemone, lemon],
        fillers: [waxflower],
        sprigs: [oliveBough, silverLeafSprig],
      },
      layout: 'envelope',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.indigoInk, stock: STOCKS.cotton },
        { name: 'Sky', palette: INK_PALETTES.indigoInk, stock: STOCKS.sky },
      ],
      wording: { greeting: 'Many Thanks', footer: 'Freshly pressed, just for you' },
    },
  ]),
  ...createLayeredDesigns(LILIES_THEME, [
    {
      id: 'quiet-impression',
      title: 'Quiet Impression',
      altText: 'A bed of letterpress lilies, lily of the valley and blind-pressed ferns',
      occasion: CARDS.sympathy,
      isPremium: true,
      subjects: { focalSubjects: [madonnaLily, speckledLily] },
      layout: 'bottomBorder',
      technique: 'letterpress',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Cotton', palette: INK_PALETTES.fernInk, stock: STOCKS.cotton },
        { name: 'Sage', palette: INK_PALETTES.fernInk, stock: STOCKS.sage },
      ],
      wording: { greeting: 'With Deepest Sympathy', footer: 'We are here, today and always' },
    },
  ]),
];
