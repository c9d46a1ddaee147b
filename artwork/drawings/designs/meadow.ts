import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { sunflower } from '@/artwork/drawings/subjects/autumn';
import { anemone, floret } from '@/artwork/drawings/subjects/flowers';
import { bee, butterfly, daisy, ladybird } from '@/artwork/drawings/subjects/meadow';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { MEADOW_THEME } from '@/artwork/drawings/themes/meadow';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(MEADOW_THEME, [
  {
    id: 'flutter-by',
    title: 'Flutter By',
    altText: 'A folk frame of painted butterflies, daisies and tulips',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['butterfly', 'butterflies', 'fairy', 'kids'],
    subjects: { focalSubjects: [butterfly, daisy, butterfly] },
    layout: 'mirrorFrame',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Lilac', palette: PALETTES.sorbet, stock: STOCKS.lilac },
      { name: 'Forest', palette: PALETTES.dahlia, stock: STOCKS.forest },
    ],
    wording: { overline: 'Flutter on over', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Anaya turns four',
      startsAt: '2027-05-08T14:00',
      location: 'The Butterfly House',
      host: 'Kavya',
    },
  },
  {
    id: 'sweet-as-honey',
    title: 'Sweet as Honey',
    altText: 'A cut-paper wreath of daisies, bumblebees and a sunflower',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    tags: ['bee', 'honey', 'daisy', 'gender neutral'],
    subjects: {
      focalSubjects: [sunflower, daisy, bee],
      fillers: [daisy, floret],
      sprigs: [leafSprig, eucalyptus],
    },
    layout: 'wreath',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [
      { name: 'Butter', palette: PALETTES.honey, stock: STOCKS.butter },
      { name: 'Sky', palette: PALETTES.honey, stock: STOCKS.sky },
      { name: 'Navy', palette: PALETTES.honey, stock: STOCKS.navy },
    ],
    wording: { overline: 'Sweet as can bee', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Tamar’s Baby Shower',
      startsAt: '2027-05-16T13:00',
      location: 'Clover Hill Farm',
      host: 'Noa',
    },
  },
  {
    id: 'tulip-time',
    title: 'Tulip Time',
    altText: 'A cut-paper bed of tulips, daisies and butterflies',
    occasion: INVITATIONS.easter,
    tags: ['easter', 'egg hunt', 'brunch', 'tulips', 'mothers day'],
    subjects: {
      focalSubjects: [daisy, anemone],
      fillers: [butterfly, ladybird, floret],
    },
    layout: 'bottomBorder',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Sky', palette: PALETTES.dahlia, stock: STOCKS.sky },
      { name: 'Butter', palette: PALETTES.dahlia, stock: STOCKS.butter },
    ],
    wording: { overline: 'Spring has sprung', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Egg Hunt and Brunch',
      startsAt: '2027-03-28T10:00',
      location: '18 Meadow Way',
      host: 'Joy',
    },
  },
]);
