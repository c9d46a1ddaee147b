import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { SINGLE_BALLOONS } from '@/artwork/drawings/subjects/balloons';
import { sparkle, star } from '@/artwork/drawings/subjects/party';
import { PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';

export const PARTY_COMPOSITIONS: Composition[] = [
  {
    id: 'make-a-wish',
    title: 'Make a Wish',
    altText: 'A cut-paper layer cake under bunting, between a present and a party hat',
    category: 'birthday',
    tags: ['cake', 'candles', 'bunting', 'kids'],
    theme: PARTY_THEME,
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
    category: 'birthday',
    tags: ['balloons', 'first birthday', 'kids'],
    theme: { ...PARTY_THEME, focalSubjects: SINGLE_BALLOONS, fillers: [star] },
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
    category: 'birthday',
    tags: ['balloons', 'presents', 'confetti', 'kids'],
    theme: PARTY_THEME,
    layout: 'mirrorFrame',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [{ name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream }],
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
    category: 'birthday',
    tags: ['cake', 'adult', 'milestone', 'elegant', 'sweet sixteen'],
    theme: { ...PARTY_THEME, fillers: [sparkle] },
    layout: 'medallion',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.deco,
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
    category: 'birthday',
    tags: ['cake', 'candles', 'retro', 'kids', 'teen'],
    theme: PARTY_THEME,
    layout: 'rays',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { name: 'Cream', palette: PALETTES.carnival, stock: STOCKS.cream, bandStock: STOCKS.cobalt },
    ],
    wording: { overline: 'Let’s eat cake', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Kenji is ten!',
      startsAt: '2027-02-20T13:00',
      location: '48 Alder Street',
      host: 'Yumi',
    },
  },
];
