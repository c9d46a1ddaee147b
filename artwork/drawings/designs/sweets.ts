import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { macaronTrio, twistCandy } from '@/artwork/drawings/subjects/candyCounter';
import { parlorSundae } from '@/artwork/drawings/subjects/sundae';
import { cupcake, doughnut, icePop, lollipop } from '@/artwork/drawings/subjects/sweets';
import {
  CANDY_SHOP_SUBJECTS,
  SWEETS_RISOGRAPH_SUBJECTS,
  SWEETS_THEME,
} from '@/artwork/drawings/themes/sweets';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const AUBERGINE: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.sorbet,
  stock: STOCKS.aubergine,
};
const BLUSH: Colorway = { name: 'Blush', palette: PALETTES.sorbet, stock: STOCKS.blush };
const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.sorbet, stock: STOCKS.butter };
const BUTTER_AND_MAGENTA: Colorway = {
  name: 'Butter',
  palette: PALETTES.sorbet,
  stock: STOCKS.butter,
  bandStock: STOCKS.magenta,
};
const CARNIVAL_BLUSH: Colorway = { name: 'Blush', palette: PALETTES.carnival, stock: STOCKS.blush };
const CARNIVAL_BUTTER_AND_CORAL: Colorway = {
  name: 'Butter',
  palette: PALETTES.carnival,
  stock: STOCKS.butter,
  bandStock: STOCKS.coral,
};
const CARNIVAL_CREAM: Colorway = { name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream };
const CARNIVAL_MINT: Colorway = { name: 'Mint', palette: PALETTES.carnival, stock: STOCKS.mint };
const CARNIVAL_SKY: Colorway = { name: 'Sky', palette: PALETTES.carnival, stock: STOCKS.sky };
const LILAC: Colorway = { name: 'Lilac', palette: PALETTES.sorbet, stock: STOCKS.lilac };
const MINT: Colorway = { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint };
const PLUM: Colorway = { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.plum };
const SKY_AND_MAGENTA: Colorway = {
  name: 'Sky',
  palette: PALETTES.sorbet,
  stock: STOCKS.sky,
  bandStock: STOCKS.magenta,
};
const TEAL: Colorway = { name: 'Teal', palette: PALETTES.sorbet, stock: STOCKS.teal };
const TEAL_BAND: Colorway = {
  name: 'Teal',
  palette: PALETTES.sorbet,
  stock: STOCKS.cotton,
  bandStock: STOCKS.teal,
};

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
    colorways: [{ name: 'Lilac', palette: PALETTES.sorbet, stock: STOCKS.lilac }, TEAL],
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
      CARNIVAL_BUTTER_AND_CORAL,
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
    colorways: [{ name: 'Plum', palette: PALETTES.sorbet, stock: STOCKS.cream }, PLUM],
    wording: { overline: 'Life is sweet', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Poppy is two!',
      startsAt: '2027-07-24T15:00',
      location: '14 Maple Crescent',
      host: 'Erin',
    },
  },
  {
    id: 'corner-creamery',
    title: 'Corner Creamery',
    altText: 'A painted sundae, a gumball machine and macarons under a striped awning',
    occasion: INVITATIONS.childBirthday,
    tags: ['ice cream', 'sundae', 'gumball'],
    subjects: CANDY_SHOP_SUBJECTS,
    layout: 'shopfront',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [TEAL_BAND],
    wording: { overline: 'The sweet shop is open' },
    sample: { location: 'Dolly’s Creamery' },
  },
  {
    id: 'penny-candy-cabinet',
    title: 'Penny Candy Cabinet',
    altText: 'A painted sundae, gumballs, macarons and other treats on two shelves',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['sundae', 'gumball', 'macaron'],
    subjects: CANDY_SHOP_SUBJECTS,
    layout: 'shelves',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [LILAC, TEAL],
    wording: { overline: 'Pick your favorite' },
  },
  {
    id: 'brain-freeze',
    title: 'Brain Freeze',
    altText: 'Bright printed cones, ice pops and candy above and below a slanted band',
    occasion: INVITATIONS.childBirthday,
    tags: ['ice cream', 'ice pop', 'retro'],
    subjects: SWEETS_RISOGRAPH_SUBJECTS,
    layout: 'patternBands',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [CARNIVAL_CREAM, CARNIVAL_SKY],
    wording: { overline: 'Come chill with us' },
  },
  {
    id: 'donut-drop-in',
    title: 'Donut Drop-In',
    altText: 'An arch of cut-paper donuts, lollipops, cupcakes and ice pops',
    occasion: INVITATIONS.teenBirthday,
    tags: ['donut', 'doughnut'],
    subjects: { focalSubjects: [doughnut, lollipop, cupcake, doughnut, icePop] },
    layout: 'balloonArch',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [AUBERGINE, MINT],
    wording: { overline: 'Donut miss it' },
  },
  {
    id: 'sprinkled-with-sugar',
    title: 'Sprinkled with Sugar',
    altText: 'A watercolor sundae inside a border of cones, donuts and cupcakes',
    occasion: INVITATIONS.babyShower,
    tags: ['sprinkle', 'sundae', 'ice cream'],
    subjects: { primarySubject: parlorSundae },
    layout: 'subjectBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [CARNIVAL_BLUSH, CARNIVAL_MINT],
    wording: { overline: 'Something sweet is coming' },
  },
  {
    id: 'first-little-scoop',
    title: 'First Little Scoop',
    altText: 'A painted sundae, a cupcake and macarons under a rainbow',
    occasion: INVITATIONS.firstBirthday,
    tags: ['sundae', 'ice cream', 'rainbow'],
    subjects: { ...CANDY_SHOP_SUBJECTS, groundSubjects: [cupcake, macaronTrio] },
    layout: 'rainbowArches',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [BLUSH, SKY_AND_MAGENTA],
    wording: { overline: 'Our sweet one' },
  },
  {
    id: 'sugar-dusted-smile',
    title: 'Sugar-Dusted Smile',
    altText: 'A heart-shaped picture on stripes between a cut-paper cupcake and a donut',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['heart', 'cupcake', 'donut'],
    layout: 'heartPhoto',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [BLUSH, BUTTER_AND_MAGENTA],
    wording: { overline: 'One sweet year' },
  },
  {
    id: 'save-room-for-dessert',
    title: 'Save Room for Dessert',
    altText: 'A painted sundae on a pile of donuts, cupcakes, macarons and candy',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['sundae', 'donut'],
    subjects: {
      ...CANDY_SHOP_SUBJECTS,
      focalSubjects: [doughnut, cupcake, macaronTrio, twistCandy, lollipop],
    },
    layout: 'heap',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [AUBERGINE, BUTTER],
  },
  {
    id: 'sundae-best',
    title: 'Sundae Best',
    altText: 'A watercolor sundae in a tall arch on gingham',
    occasion: SAVE_THE_DATES.firstBirthday,
    tags: ['sundae', 'ice cream', 'gingham'],
    subjects: { primarySubject: parlorSundae },
    layout: 'gingham',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CARNIVAL_MINT, CARNIVAL_BLUSH],
  },
]);
