import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { balloons, SINGLE_BALLOONS } from '@/artwork/drawings/subjects/balloons';
import { gift, partyHat, sparkle, star } from '@/artwork/drawings/subjects/party';
import { confettiPopper, paperPinwheel } from '@/artwork/drawings/subjects/partyFavors';
import { partyPinata } from '@/artwork/drawings/subjects/partyPinata';
import {
  PARTY_FAVOR_SUBJECTS,
  PARTY_FOIL_SUBJECTS,
  PARTY_THEME,
} from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER_AND_MAGENTA: Colorway = {
  name: 'Butter',
  palette: PALETTES.carnival,
  stock: STOCKS.butter,
  bandStock: STOCKS.magenta,
};
const BUTTER_AND_TEAL: Colorway = {
  name: 'Butter',
  palette: PALETTES.carnival,
  stock: STOCKS.butter,
  bandStock: STOCKS.teal,
};
const CREAM: Colorway = { name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream };
const CREAM_AND_TEAL: Colorway = {
  name: 'Cream',
  palette: PALETTES.carnival,
  stock: STOCKS.cream,
  bandStock: STOCKS.teal,
};
const NAVY: Colorway = { name: 'Navy', palette: PALETTES.carnival, stock: STOCKS.navy };
const NAVY_AND_CORAL: Colorway = {
  name: 'Navy',
  palette: PALETTES.carnival,
  stock: STOCKS.navy,
  bandStock: STOCKS.coral,
};
const SKY: Colorway = { name: 'Sky', palette: PALETTES.carnival, stock: STOCKS.sky };
const SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: PALETTES.carnival,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const SORBET_AUBERGINE: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.sorbet,
  stock: STOCKS.aubergine,
};
const SORBET_COTTON_AND_MAGENTA: Colorway = {
  name: 'Cotton',
  palette: PALETTES.sorbet,
  stock: STOCKS.cotton,
  bandStock: STOCKS.magenta,
};
const SORBET_LILAC: Colorway = { name: 'Lilac', palette: PALETTES.sorbet, stock: STOCKS.lilac };
const SORBET_MINT_AND_MAGENTA: Colorway = {
  name: 'Mint',
  palette: PALETTES.sorbet,
  stock: STOCKS.mint,
  bandStock: STOCKS.magenta,
};
const SORBET_PLUM: Colorway = { name: 'Plum', palette: PALETTES.sorbet, stock: STOCKS.plum };
const SORBET_SKY: Colorway = { name: 'Sky', palette: PALETTES.sorbet, stock: STOCKS.sky };

export const DESIGNS = createLayeredDesigns(PARTY_THEME, [
  {
    id: 'make-a-wish',
    title: 'Make a Wish',
    altText: 'A cut-paper layer cake under bunting, between a present and a party hat',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['cake', 'candles', 'bunting', 'kids'],
    layout: 'stage',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint },
      { name: 'Butter', palette: PALETTES.carnival, stock: STOCKS.butter },
      { name: 'Navy', palette: PALETTES.carnival, stock: STOCKS.navy },
    ],
    wording: { overline: 'Hip hip hooray', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Ada turns five',
      startsAt: '2027-05-15T14:00',
      location: '16 Clover Row',
      host: 'Dana',
    },
  },
  {
    id: 'balloon-arch',
    title: 'Balloon Arch',
    altText: 'An arch of painted balloons sprinkled with stars',
    occasion: INVITATIONS.firstBirthday,
    isFeatured: true,
    tags: ['balloons', 'first birthday', 'kids'],
    subjects: { focalSubjects: SINGLE_BALLOONS, fillers: [star] },
    layout: 'balloonArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Carnival', palette: PALETTES.carnival, stock: STOCKS.cream },
      { name: 'Sorbet', palette: PALETTES.sorbet, stock: STOCKS.cotton },
      { name: 'Blue', palette: PALETTES.dusk, stock: STOCKS.cotton },
      { name: 'Peach', palette: PALETTES.dawn, stock: STOCKS.cotton },
    ],
    wording: { overline: 'Come celebrate', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Zuri’s First Birthday',
      startsAt: '2027-03-20T11:00',
      location: 'The Garden Room',
      host: 'Nia',
    },
  },
  {
    id: 'confetti-pop',
    title: 'Confetti Pop',
    altText: 'Bright printed balloons, presents and party hats around the edge',
    occasion: INVITATIONS.childBirthday,
    tags: ['balloons', 'presents', 'confetti', 'kids'],
    layout: 'mirrorFrame',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [{ name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream }, SKY],
    wording: { overline: 'It’s party time', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Mateo is turning 7!',
      startsAt: '2027-07-10T15:00',
      location: 'Jump Town, Bay 2',
      host: 'Rosa',
    },
  },
  {
    id: 'golden-candles',
    title: 'Golden Candles',
    altText: 'A gold foil birthday cake in a burst of rays',
    occasion: INVITATIONS.adultBirthday,
    isPremium: true,
    tags: ['cake', 'adult', 'milestone', 'elegant', 'sweet sixteen'],
    subjects: { fillers: [sparkle] },
    layout: 'medallion',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [
      { name: 'Navy', palette: PALETTES.carnival, stock: STOCKS.navy },
      { name: 'Plum', palette: PALETTES.sorbet, stock: STOCKS.plum },
    ],
    wording: { overline: 'Please join us', replyPrompt: 'Kindly reply to' },
    sample: {
      title: 'Simone at Forty',
      startsAt: '2027-10-16T19:30',
      location: 'The Halcyon Room',
      host: 'Andre',
    },
  },
  {
    id: 'piece-of-cake',
    title: 'Piece of Cake',
    altText: 'A bright printed cake, present and party hat against pink rays',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['cake', 'candles', 'retro', 'kids', 'teen'],
    layout: 'rays',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream, bandStock: STOCKS.cobalt },
      BUTTER_AND_MAGENTA,
    ],
    wording: { overline: 'Let’s eat cake', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Kenji is ten!',
      startsAt: '2027-02-20T13:00',
      location: '48 Alder Street',
      host: 'Yumi',
    },
  },
  {
    id: 'swing-for-the-candy',
    title: 'Swing for the Candy',
    altText: 'A painted donkey piñata under bunting, between a present and a party hat',
    occasion: INVITATIONS.childBirthday,
    isFeatured: true,
    tags: ['piñata', 'pinata', 'fiesta'],
    subjects: PARTY_FAVOR_SUBJECTS,
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [NAVY, SKY_AND_MAGENTA, BUTTER_AND_TEAL],
    wording: { overline: 'Come take a swing' },
  },
  {
    id: 'favor-quilt',
    title: 'Favor Quilt',
    altText: 'A patchwork of painted presents, crowns, pinwheels, poppers and cake slices',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['crown', 'pinwheel', 'pastel'],
    subjects: PARTY_FAVOR_SUBJECTS,
    layout: 'patchwork',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [CREAM, SORBET_LILAC],
    wording: { overline: 'Games, cake and prizes' },
  },
  {
    id: 'poppers-at-the-ready',
    title: 'Poppers at the Ready',
    altText: 'Painted poppers, crowns, pinwheels and presents tumbling from the top edge',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['crown', 'pinwheel'],
    subjects: PARTY_FAVOR_SUBJECTS,
    layout: 'confetti',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [NAVY_AND_CORAL, SORBET_COTTON_AND_MAGENTA],
  },
  {
    id: 'party-by-post',
    title: 'Party by Post',
    altText: 'A painted piñata and balloons bursting out of an envelope',
    occasion: SAVE_THE_DATES.firstBirthday,
    isPremium: true,
    tags: ['piñata', 'envelope'],
    subjects: { primarySubject: partyPinata, focalSubjects: SINGLE_BALLOONS },
    layout: 'envelope',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [SORBET_MINT_AND_MAGENTA, CREAM_AND_TEAL],
  },
  {
    id: 'gilded-poppers',
    title: 'Gilded Poppers',
    altText: 'Gold foil party hats, poppers and streamers around a notched label',
    occasion: INVITATIONS.teenBirthday,
    isPremium: true,
    tags: ['gold', 'sweet sixteen'],
    subjects: PARTY_FOIL_SUBJECTS,
    layout: 'notchedLabel',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [NAVY, SORBET_PLUM],
    wording: { overline: 'A night to sparkle' },
  },
  {
    id: 'any-excuse-for-cake',
    title: 'Any Excuse for Cake',
    altText: 'A scalloped label on stripes with painted balloons, party favors and a layer cake',
    occasion: INVITATIONS.gathering,
    tags: ['cake', 'stripes'],
    subjects: { focalSubjects: [balloons, paperPinwheel, partyHat, confettiPopper, gift] },
    layout: 'scallopFrame',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [SORBET_SKY, SORBET_AUBERGINE],
    wording: { overline: 'Any excuse for cake' },
    sample: { title: 'Family Fun Day' },
  },
]);
