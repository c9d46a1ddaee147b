import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { oakSprig, sunflower, sunflowerJug, wheat } from '@/artwork/drawings/subjects/autumn';
import { anemone, rose } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { AUTUMN_THEME } from '@/artwork/drawings/themes/autumn';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.harvest;
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const DENIM = { name: 'Denim', palette: PALETTE, stock: STOCKS.denim };
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const LINEN = { name: 'Linen', palette: PALETTE, stock: STOCKS.linen };
const ORCHARD_COTTON = { name: 'Cotton', palette: PALETTES.orchard, stock: STOCKS.cotton };
const ORCHARD_FOREST = { name: 'Forest', palette: PALETTES.orchard, stock: STOCKS.forest };
const ORCHARD_MINT = { name: 'Mint', palette: PALETTES.orchard, stock: STOCKS.mint };
const ORCHARD_PLUM = { name: 'Plum', palette: PALETTES.orchard, stock: STOCKS.plum };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };
const SAGE = { name: 'Sage', palette: PALETTE, stock: STOCKS.sage };

export const DESIGNS = createLayeredDesigns(AUTUMN_THEME, [
  {
    id: 'harvest-wreath',
    title: 'Harvest Wreath',
    altText: 'A painted wreath of oak leaves, sunflowers and a pumpkin',
    occasion: INVITATIONS.thanksgiving,
    tags: ['thanksgiving', 'friendsgiving', 'wreath'],
    subjects: { sprigs: [leafSprig, oakSprig, leafSprig, wheat, oakSprig] },
    layout: 'wreath',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, FOREST],
    wording: { overline: 'With grateful hearts', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Our Family Feast',
      startsAt: '2027-11-25T16:00',
      location: '9 Millrace Lane',
      host: 'Adaeze',
    },
  },
  {
    id: 'little-pumpkin',
    title: 'Little Pumpkin',
    altText: 'A watercolor pumpkin patch with sunflowers and wheat',
    occasion: INVITATIONS.babyShower,
    tags: ['baby', 'gender neutral'],
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [ORCHARD_COTTON, ORCHARD_MINT],
    wording: { overline: 'A little pumpkin is on the way', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Marisol’s Baby Shower',
      startsAt: '2027-10-10T14:00',
      location: 'Hollis Orchard Barn',
      host: 'Inés',
    },
  },
  {
    id: 'forest-floor',
    title: 'Forest Floor',
    altText: 'Painted toadstools, pumpkins and sunflowers around a notched label',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['mushroom', 'dinner', 'friendsgiving', 'potluck'],
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [ORCHARD_PLUM, ORCHARD_FOREST],
    wording: { overline: 'Cider and pie', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Harvest Supper',
      startsAt: '2027-10-23T18:00',
      location: '2 Cider Mill Road',
      host: 'Owen',
    },
  },
  {
    id: 'sunflower-jug',
    title: 'Sunflower Jug',
    altText: 'An embroidered jug of sunflowers and wheat in an arch',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    tags: ['sunflower', 'housewarming', 'open house', 'reunion'],
    subjects: { primarySubject: sunflowerJug },
    layout: 'archPoster',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [LINEN, DENIM],
    wording: { overline: 'Our door is open', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Housewarming',
      startsAt: '2027-09-19T15:00',
      location: '41 Hawthorn Street',
      host: 'Jamal',
    },
  },
  {
    id: 'golden-hour',
    title: 'Golden Hour',
    altText: 'Block-printed sunflowers, wheat and oak leaves in two corners',
    occasion: SAVE_THE_DATES.wedding,
    isFeatured: true,
    tags: ['sunflower', 'rustic', 'barn', 'save the date'],
    subjects: { focalSubjects: [sunflower, rose, anemone] },
    layout: 'cornerSprays',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, SAGE],
    sample: {
      title: 'Wren & Santiago',
      startsAt: '2027-10-02T16:00',
      location: 'Stowe, Vermont',
      host: 'Wren',
    },
  },
  {
    id: 'family-album',
    title: 'Family Album',
    altText: 'A round picture in a painted wreath of oak leaves, wheat and sunflowers',
    occasion: INVITATIONS.gathering,
    tags: ['wreath', 'reunion', 'family', 'thanksgiving'],
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, PLUM],
    wording: { overline: 'Together again', replyPrompt: 'RSVP to' },
    sample: {
      title: 'The Alvarez Reunion',
      startsAt: '2027-10-09T13:00',
      location: 'Cedar Hollow Farm',
      host: 'Teresa',
    },
  },
]);
