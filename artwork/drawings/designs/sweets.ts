import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SWEETS_THEME } from '@/artwork/drawings/themes/sweets';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SWEETS_THEME, [
  {
    id: 'heres-the-scoop',
    title: 'Here’s the Scoop',
    altText: 'A triple ice cream cone with a cupcake and a donut against rays',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['ice cream', 'summer'],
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
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['donut', 'doughnut', 'candy', 'ice cream', 'two sweet'],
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
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['baking', 'bakery', 'cupcake', 'cake'],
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
  {
    id: 'sweet-face',
    title: 'Sweet Face',
    altText: 'A large picture above a painted cupcake and a donut',
    occasion: INVITATIONS.childBirthday,
    tags: ['ice cream', 'donut', 'cupcake', 'two sweet'],
    layout: 'widePhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [{ name: 'Plum', palette: PALETTES.sorbet, stock: STOCKS.cream }],
    wording: { overline: 'Life is sweet', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Poppy is two!',
      startsAt: '2027-07-24T15:00',
      location: '14 Maple Crescent',
      host: 'Erin',
    },
  },
]);
