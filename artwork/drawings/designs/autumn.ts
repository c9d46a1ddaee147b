import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { oakSprig, sunflower, sunflowerJug, wheat } from '@/artwork/drawings/subjects/autumn';
import { anemone, rose } from '@/artwork/drawings/subjects/flowers';
import { leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { AUTUMN_THEME } from '@/artwork/drawings/themes/autumn';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';
import { SAVE_THE_DATE_WORDING } from './wording';

export const AUTUMN_COMPOSITIONS: Composition[] = [
  {
    id: 'harvest-wreath',
    title: 'Harvest Wreath',
    altText: 'A painted wreath of oak leaves, sunflowers and a pumpkin',
    category: 'holiday',
    tags: ['thanksgiving', 'friendsgiving', 'wreath'],
    theme: { ...AUTUMN_THEME, sprigs: [leafSprig, oakSprig, leafSprig, wheat, oakSprig] },
    layout: 'wreath',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Cream', palette: PALETTES.harvest, stock: STOCKS.cream }],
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
    category: 'babyShower',
    tags: ['baby', 'gender neutral'],
    theme: AUTUMN_THEME,
    layout: 'bottomBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [{ name: 'Cotton', palette: PALETTES.orchard, stock: STOCKS.cotton }],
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
    altText: 'Painted toadstools, pumpkins and sunflowers on plum',
    category: 'gathering',
    tags: ['mushroom', 'dinner', 'friendsgiving', 'potluck'],
    theme: AUTUMN_THEME,
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [{ name: 'Plum', palette: PALETTES.orchard, stock: STOCKS.plum }],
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
    altText: 'An embroidered jug of sunflowers and wheat in a green arch',
    category: 'gathering',
    tags: ['sunflower', 'housewarming', 'open house', 'reunion'],
    theme: { ...AUTUMN_THEME, primarySubject: sunflowerJug },
    layout: 'archPoster',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Linen', palette: PALETTES.harvest, stock: STOCKS.linen }],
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
    kind: 'saveTheDate',
    category: 'wedding',
    tags: ['sunflower', 'rustic', 'barn', 'save the date'],
    theme: { ...AUTUMN_THEME, focalSubjects: [sunflower, rose, anemone] },
    layout: 'cornerSprays',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Cream', palette: PALETTES.harvest, stock: STOCKS.cream }],
    wording: SAVE_THE_DATE_WORDING,
    sample: {
      title: 'Wren & Santiago',
      startsAt: '2027-10-02T16:00',
      location: 'Stowe, Vermont',
      host: 'Wren',
    },
  },
];
