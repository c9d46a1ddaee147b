import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SWEETS_THEME } from '@/artwork/drawings/themes/sweets';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';

export const SWEETS_COMPOSITIONS: Composition[] = [
  {
    id: 'heres-the-scoop',
    title: 'Here’s the Scoop',
    altText: 'A triple ice cream cone with a cupcake and a donut against rays',
    category: 'birthday',
    tags: ['ice cream', 'summer'],
    theme: SWEETS_THEME,
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Strawberry', palette: PALETTES.sorbet, stock: STOCKS.blush },
      { name: 'Mint', palette: PALETTES.carnival, stock: STOCKS.mint },
    ],
    wording: { overline: 'Here’s the scoop', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Maya turns six',
      startsAt: '2027-07-17T14:00',
      location: 'Dolly’s Creamery',
      host: 'Dana',
    },
  },
  {
    id: 'sugar-rush',
    title: 'Sugar Rush',
    altText: 'Cut-paper donuts, cupcakes, lollipops and ice creams',
    category: 'birthday',
    tags: ['donut', 'doughnut', 'candy', 'ice cream', 'two sweet'],
    theme: SWEETS_THEME,
    layout: 'notchedLabel',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [{ name: 'Lilac', palette: PALETTES.sorbet, stock: STOCKS.lilac }],
    wording: { overline: 'Something sweet', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Aaliyah is turning 8',
      startsAt: '2027-03-06T15:00',
      location: '9 Orchard Lane',
      host: 'Renee',
    },
  },
  {
    id: 'the-bake-shop',
    title: 'The Bake Shop',
    altText: 'Shelves of watercolor cakes, donuts and lollipops',
    category: 'birthday',
    tags: ['baking', 'bakery', 'cupcake', 'cake'],
    theme: SWEETS_THEME,
    layout: 'rows',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Cotton', palette: PALETTES.carnival, stock: STOCKS.cotton, bandStock: STOCKS.teal },
    ],
    wording: { overline: 'Aprons on', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Elodie’s Baking Birthday',
      startsAt: '2027-01-30T11:00',
      location: 'Little Whisk Kitchen',
      host: 'Camille',
    },
  },
];
