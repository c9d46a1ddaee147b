import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { FRUIT_THEME } from '@/artwork/drawings/themes/fruit';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(FRUIT_THEME, [
  {
    id: 'tutti-frutti',
    title: 'Tutti Frutti',
    altText: 'Painted watermelon, pineapples, cherries and strawberries',
    occasion: INVITATIONS.childBirthday,
    tags: ['watermelon', 'pineapple', 'tropical', 'kids'],
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Pink', palette: PALETTES.strawberry, stock: STOCKS.blush, bandStock: STOCKS.grass },
    ],
    wording: { overline: 'Sweet and juicy', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Leilani is two!',
      startsAt: '2027-08-14T11:00',
      location: 'Sunset Beach Park',
      host: 'Malia',
    },
  },
  {
    id: 'picnic-blanket',
    title: 'Picnic Blanket',
    altText: 'Block-printed summer fruit around a white oval',
    occasion: INVITATIONS.gathering,
    tags: ['picnic', 'barbecue', 'bbq', 'block party', 'potluck'],
    layout: 'ovalLabel',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ name: 'Butter', palette: PALETTES.strawberry, stock: STOCKS.butter }],
    wording: { overline: 'Bring a blanket', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Summer Picnic',
      startsAt: '2027-07-24T12:00',
      location: 'Riverside Green',
      host: 'Tess',
    },
  },
]);
