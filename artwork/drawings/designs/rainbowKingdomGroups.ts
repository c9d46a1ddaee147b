import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { PALACE_BALLROOM } from '@/artwork/drawings/worlds/rainbowKingdom/ballroom';
import {
  AMARA,
  PIROUETTE,
  POMELINE,
  PUFFALOO,
  PURRLA,
  RIBBITON,
  SORBETTA,
  SUYIN,
} from '@/artwork/drawings/worlds/rainbowKingdom/characters';
import { CLOUD_TOPS } from '@/artwork/drawings/worlds/rainbowKingdom/cloudTops';
import { CASTLE_MEADOW } from '@/artwork/drawings/worlds/rainbowKingdom/meadow';
import {
  DREAM_BIG_LETTERING,
  MAGICAL_DAY_RIBBON,
  ROYAL_CARRIAGE,
  ROYAL_TEA_TABLE,
} from '@/artwork/drawings/worlds/rainbowKingdom/props';
import { RAINBOW_KINGDOM } from '@/artwork/drawings/worlds/rainbowKingdom/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { lilac, plum, white } = COLORS;

export const DESIGNS = createCharacterDesigns(RAINBOW_KINGDOM, [
  {
    id: 'princess-and-unicorn',
    title: 'Princess and Unicorn',
    altText: 'A princess greets a unicorn under a rainbow in a meadow',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: CASTLE_MEADOW,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Our fairy tale begins' },
    sample: { title: 'Mina is turning 5' },
    placements: [
      { figure: SORBETTA, offset: [330, 1300], scale: 1.28, shadowRadius: 190 },
      { figure: SUYIN, offset: [740, 1320], scale: 1.2, isFlipped: true, shadowRadius: 170 },
    ],
  },
  {
    id: 'tiaras-and-teacups',
    title: 'Tiaras and Teacups',
    altText: 'A princess and a fairy meet at a tea table in a palace ballroom',
    occasion: INVITATIONS.gathering,
    tags: ['tea party', 'playdate'],
    isPremium: true,
    setting: PALACE_BALLROOM,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Wear your fanciest things' },
    sample: { title: 'A Royal Playdate' },
    placements: [
      { figure: ROYAL_TEA_TABLE, offset: [500, 1290], scale: 0.95, shadowRadius: 100 },
      { figure: SUYIN, offset: [236, 1335], scale: 1.2, shadowRadius: 160 },
      { figure: AMARA, offset: [770, 1335], scale: 1.15, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'unicorn-and-foal',
    title: 'Unicorn and Foal',
    altText: 'A unicorn and her foal rest on the clouds under a rainbow and the words “Dream Big”',
    occasion: INVITATIONS.babyShower,
    setting: CLOUD_TOPS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.handwritten,
    wording: { overline: 'A little magic is on the way' },
    placements: [
      { figure: DREAM_BIG_LETTERING, offset: [500, 160] },
      { figure: SORBETTA, offset: [360, 836], scale: 1.2 },
      { figure: POMELINE, offset: [690, 846], scale: 0.78, isFlipped: true },
    ],
  },
  {
    id: 'carriage-awaits',
    title: 'Carriage Awaits',
    altText: 'A princess and a frog prince wait beside a carriage under a rainbow',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    setting: CASTLE_MEADOW,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.copperplate,
    wording: { overline: 'Save the royal date' },
    placements: [
      { figure: ROYAL_CARRIAGE, offset: [500, 1270], scale: 1.2, shadowRadius: 240 },
      { figure: SUYIN, offset: [200, 1330], scale: 1.02, shadowRadius: 140 },
      { figure: RIBBITON, offset: [810, 1330], scale: 0.7, shadowRadius: 130 },
    ],
  },
  {
    id: 'royal-portrait',
    title: 'Royal Portrait',
    altText: 'A princess and a dancing mouse stand beside an arched picture in a palace ballroom',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: PALACE_BALLROOM,
    typePairing: TYPE_PAIRINGS.copperplate,
    wording: { overline: 'Presenting our guest of honor' },
    sample: { title: 'Princess Ada is 4' },
    placements: [
      {
        box: { x: 280, y: 715, width: 440, height: 560 },
        outline: 'arch',
        frameColor: white,
        fill: lilac,
        picture: [{ figure: POMELINE, offset: [505, 1350], scale: 1.45 }],
      },
      { figure: SUYIN, offset: [160, 1360], scale: 0.92, shadowRadius: 125 },
      { figure: PIROUETTE, offset: [850, 1360], scale: 0.85, isFlipped: true, shadowRadius: 60 },
    ],
  },
  {
    id: 'our-little-rainbow',
    title: 'Our Little Rainbow',
    altText:
      'A unicorn foal and a rainbow cloud sit beside a round picture under a ribbon that reads “A Magical Day”',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: CLOUD_TOPS,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'A year of sunshine' },
    placements: [
      { figure: MAGICAL_DAY_RIBBON, offset: [500, 130] },
      {
        box: { x: 235, y: 290, width: 530, height: 530 },
        outline: 'oval',
        frameColor: white,
        fill: plum,
        picture: [{ figure: PURRLA, offset: [500, 850], scale: 1.38 }],
      },
      { figure: POMELINE, offset: [160, 870], scale: 0.8 },
      { figure: PUFFALOO, offset: [850, 470], scale: 0.6, rotation: 8 },
    ],
  },
]);
