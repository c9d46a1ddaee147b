import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { pumpkin } from '@/artwork/drawings/subjects/autumn';
import { bat, ghost, jackOLantern, smallJackOLantern } from '@/artwork/drawings/subjects/halloween';
import { halloweenCat } from '@/artwork/drawings/subjects/halloweenCat';
import { candyCorn, potionBottle, wrappedTreat } from '@/artwork/drawings/subjects/halloweenTreats';
import { bubblingCauldron, witchHat } from '@/artwork/drawings/subjects/halloweenWitchery';
import { star } from '@/artwork/drawings/subjects/party';
import { HALLOWEEN_THEME } from '@/artwork/drawings/themes/halloween';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const PALETTE = PALETTES.midnight;
const AUBERGINE = { name: 'Aubergine', palette: PALETTE, stock: STOCKS.aubergine };
const AUBERGINE_GRASS = {
  name: 'Aubergine',
  palette: PALETTE,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.grass,
};
const BLUSH = { name: 'Blush', palette: PALETTE, stock: STOCKS.blush };
const CHARCOAL = { name: 'Charcoal', palette: PALETTE, stock: STOCKS.charcoal };
const CHARCOAL_TERRACOTTA = {
  name: 'Charcoal',
  palette: PALETTE,
  stock: STOCKS.charcoal,
  bandStock: STOCKS.terracotta,
};
const CREAM = { name: 'Cream', palette: PALETTE, stock: STOCKS.cream };
const CREAM_AUBERGINE = {
  name: 'Aubergine',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.aubergine,
};
const CREAM_TERRACOTTA = {
  name: 'Cream',
  palette: PALETTE,
  stock: STOCKS.cream,
  bandStock: STOCKS.terracotta,
};
const LILAC = { name: 'Lilac', palette: PALETTE, stock: STOCKS.lilac };
const LILAC_CHARCOAL = {
  name: 'Lilac',
  palette: PALETTE,
  stock: STOCKS.lilac,
  bandStock: STOCKS.charcoal,
};
const MINT = { name: 'Mint', palette: PALETTE, stock: STOCKS.mint };
const MINT_CHARCOAL = {
  name: 'Mint',
  palette: PALETTE,
  stock: STOCKS.mint,
  bandStock: STOCKS.charcoal,
};
const PEACH = { name: 'Peach', palette: PALETTE, stock: STOCKS.peach };
const SAGE = { name: 'Sage', palette: PALETTE, stock: STOCKS.sage };
const SKY = { name: 'Sky', palette: PALETTE, stock: STOCKS.sky };
const TEAL = { name: 'Teal', palette: PALETTE, stock: STOCKS.teal };
const TEAL_AUBERGINE = {
  name: 'Teal',
  palette: PALETTE,
  stock: STOCKS.teal,
  bandStock: STOCKS.aubergine,
};

export const DESIGNS = createLayeredDesigns(HALLOWEEN_THEME, [
  {
    id: 'little-boo',
    title: 'Little Boo',
    altText: 'Friendly painted ghosts, bats and jack-o’-lanterns',
    occasion: INVITATIONS.halloween,
    tags: ['ghost', 'bat', 'pumpkin', 'trick or treat'],
    layout: 'archLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [AUBERGINE, TEAL],
    wording: { overline: 'Costumes, please', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Halloween Bash',
      startsAt: '2027-10-30T17:00',
      location: '13 Raven Road',
      host: 'Morgan',
    },
  },
  {
    id: 'haunted-hill',
    title: 'Haunted Hill',
    altText: 'A painted haunted house under a full moon between a black cat and a cauldron',
    occasion: INVITATIONS.halloween,
    isFeatured: true,
    tags: ['haunted house', 'cat'],
    subjects: { groundSubjects: [halloweenCat, bubblingCauldron], fillers: [bat, star] },
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [TEAL_AUBERGINE, PEACH, LILAC_CHARCOAL],
    wording: { overline: 'Enter if you dare' },
    sample: { title: 'Haunted House Party' },
  },
  {
    id: 'witchs-pantry',
    title: 'Witch’s Pantry',
    altText: 'A cauldron, a black cat, potions and pumpkins on two shelves',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['witch', 'potions'],
    subjects: {
      primarySubject: bubblingCauldron,
      groundSubjects: [halloweenCat, potionBottle, jackOLantern, witchHat, pumpkin, ghost],
    },
    layout: 'shelves',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [AUBERGINE_GRASS, LILAC],
    wording: { overline: 'Something good is brewing' },
    sample: { title: 'Potions and Pizza' },
  },
  {
    id: 'candy-corn-shower',
    title: 'Candy Corn Shower',
    altText: 'Painted candy, bats and jack-o’-lanterns falling from the top edge',
    occasion: INVITATIONS.halloween,
    tags: ['candy', 'trick or treat'],
    subjects: { focalSubjects: [jackOLantern, wrappedTreat, bat], fillers: [candyCorn] },
    layout: 'confetti',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CHARCOAL, MINT],
    wording: { overline: 'Bring your biggest bag' },
    sample: { title: 'Trick or Treat!' },
  },
  {
    id: 'ghoul-gang',
    title: 'Ghoul Gang',
    altText: 'Risograph ghosts, bats and jack-o’-lanterns above and below a slanted band',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['ghost', 'retro'],
    subjects: { focalSubjects: [ghost, smallJackOLantern, bat], fillers: [star] },
    layout: 'patternBands',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [BLUSH, SKY],
    wording: { overline: 'Dance till you drop' },
    sample: { title: 'Monster Disco' },
  },
  {
    id: 'big-grin',
    title: 'Big Grin',
    altText: 'A painted jack-o’-lantern on a sunburst between a ghost and a black cat',
    occasion: INVITATIONS.halloween,
    tags: ['pumpkin', 'carving'],
    subjects: {
      primarySubject: jackOLantern,
      groundSubjects: [ghost, halloweenCat],
      fillers: [candyCorn, star],
    },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [LILAC, MINT_CHARCOAL, TEAL_AUBERGINE],
    wording: { overline: 'We have pumpkins to spare' },
    sample: { title: 'Carving Party' },
  },
  {
    id: 'spooky-sampler',
    title: 'Spooky Sampler',
    altText: 'A patchwork of black cats, cauldrons, witch hats, bats and jack-o’-lanterns',
    occasion: INVITATIONS.halloween,
    tags: ['school', 'kids'],
    subjects: { focalSubjects: [bat, wrappedTreat] },
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [CREAM],
    wording: { overline: 'More cute than scary' },
    sample: { title: 'Class Costume Party' },
  },
  {
    id: 'fright-night-ticket',
    title: 'Fright Night Ticket',
    altText: 'A ticket with a haunted house between a black cat and a jack-o’-lantern',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['movie', 'haunted house'],
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [LILAC_CHARCOAL, CREAM_TERRACOTTA],
    wording: { overline: 'Admit one brave soul' },
    sample: { title: 'Spooky Movie Night' },
  },
  {
    id: 'witching-circle',
    title: 'Witching Circle',
    altText: 'A ring of painted witch hats, cauldrons, potions and black cats',
    occasion: INVITATIONS.halloween,
    tags: ['witch'],
    subjects: { focalSubjects: [witchHat, potionBottle, halloweenCat, bubblingCauldron] },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PEACH, MINT],
    wording: { overline: 'Park your broom outside' },
    sample: { title: 'Witches’ Night Out' },
  },
  {
    id: 'bats-in-the-attic',
    title: 'Bats in the Attic',
    altText: 'Painted ghosts, bats and jack-o’-lanterns hanging on two lines',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['ghost', 'bat'],
    subjects: { pendants: [ghost, bat, jackOLantern, bat, jackOLantern, ghost] },
    layout: 'clothesline',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [AUBERGINE, CHARCOAL_TERRACOTTA, TEAL_AUBERGINE],
    wording: { overline: 'Come hang out with us' },
    sample: { title: 'A Boo Bash' },
  },
  {
    id: 'trunk-or-treat',
    title: 'Trunk or Treat',
    altText: 'A haunted house, a cat, a cauldron and a pumpkin on blocks of color',
    occasion: INVITATIONS.halloween,
    tags: ['trunk or treat', 'kids'],
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [CREAM_AUBERGINE],
    wording: { overline: 'Costumes and candy' },
    sample: { title: 'Trunk or Treat' },
  },
  {
    id: 'midnight-woodcut',
    title: 'Midnight Woodcut',
    altText: 'A symmetric block-printed frame of jack-o’-lanterns, black cats and bats',
    occasion: INVITATIONS.halloween,
    tags: ['cat', 'vintage'],
    subjects: { focalSubjects: [smallJackOLantern, bat, halloweenCat], fillers: [star] },
    layout: 'mirrorFrame',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, SAGE],
    wording: { overline: 'Eat, drink and be scary' },
    sample: { title: 'A Spooky Supper' },
  },
  {
    id: 'ghost-parade',
    title: 'Ghost Parade',
    altText: 'A column of painted ghosts, bats and candy beside a jack-o’-lantern',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    tags: ['ghost', 'parade'],
    subjects: {
      primarySubject: jackOLantern,
      focalSubjects: [ghost, bat, wrappedTreat],
      fillers: [candyCorn, star],
    },
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CHARCOAL, TEAL],
    wording: { overline: 'March with us' },
    sample: { title: 'Costume Parade' },
  },
]);
