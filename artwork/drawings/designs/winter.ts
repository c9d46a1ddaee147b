import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { anemone, blossom, floret, rose } from '@/artwork/drawings/subjects/flowers';
import { WINTER_THEME } from '@/artwork/drawings/themes/winter';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.festive;
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const FOREST = { name: 'Forest', palette: PALETTE, stock: STOCKS.forest };
const FROST_NAVY = { name: 'Navy', palette: PALETTES.frost, stock: STOCKS.navy };
const IVORY_NAVY = { name: 'Navy', palette: PALETTES.ivory, stock: STOCKS.navy };
const IVORY_PLUM = { name: 'Plum', palette: PALETTES.ivory, stock: STOCKS.plum };
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const NAVY = { name: 'Navy', palette: PALETTE, stock: STOCKS.navy };
const PLUM = { name: 'Plum', palette: PALETTE, stock: STOCKS.plum };

export const DESIGNS = createLayeredDesigns(WINTER_THEME, [
  {
    id: 'trim-the-tree',
    title: 'Trim the Tree',
    altText: 'A decorated cut-paper Christmas tree among snowflakes',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['tree', 'snow', 'presents'],
    layout: 'stage',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [FROST_NAVY, MINT],
    wording: { overline: 'Cocoa and carols', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Tree Trimming',
      startsAt: '2027-12-11T16:00',
      location: '27 Juniper Hollow',
      host: 'Astrid',
    },
  },
  {
    id: 'deck-the-halls',
    title: 'Deck the Halls',
    altText: 'Painted poinsettias, holly and fir down one side',
    occasion: INVITATIONS.christmas,
    isFeatured: true,
    tags: ['poinsettia', 'holly', 'dinner'],
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [CREAM, NAVY],
    wording: { overline: 'Merry and bright', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Christmas Eve Supper',
      startsAt: '2027-12-24T18:00',
      location: '4 Chapel Lane',
      host: 'Maria',
    },
  },
  {
    id: 'gilded-holly',
    title: 'Gilded Holly',
    altText: 'Gold foil holly, ornaments and fir on deep green',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    tags: ['holly', 'ornaments', 'elegant', 'cocktails'],
    layout: 'halfPattern',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [FOREST],
    wording: { overline: 'Raise a glass', replyPrompt: 'Kindly reply to' },
    sample: {
      title: 'Holiday Cocktails',
      startsAt: '2027-12-18T19:00',
      location: '60 Beacon Street',
      host: 'Victor',
    },
  },
  {
    id: 'evergreen',
    title: 'Evergreen',
    altText: 'Cut-paper ivory roses and fir in two corners of a dark card',
    occasion: INVITATIONS.wedding,
    tags: ['roses', 'fir', 'elegant'],
    subjects: { focalSubjects: [rose, anemone], fillers: [blossom, floret] },
    layout: 'cornerSprays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [IVORY_PLUM, IVORY_NAVY],
    wording: { overline: 'Please join us', replyPrompt: 'Kindly reply to' },
    sample: {
      title: 'Ingrid & Tobias',
      startsAt: '2027-12-04T16:00',
      location: 'Pinecrest Lodge',
      host: 'Ingrid',
    },
  },
  {
    id: 'merry-and-bright',
    title: 'Merry and Bright',
    altText: 'A round picture in a painted wreath of fir, holly and poinsettias',
    occasion: INVITATIONS.christmas,
    tags: ['wreath', 'family', 'open house'],
    layout: 'wreathPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, PLUM],
    wording: { overline: 'Merry and bright', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Cocoa with the Okafors',
      startsAt: '2027-12-18T16:00',
      location: '5 Holly Hill',
      host: 'Ngozi',
    },
  },
]);
