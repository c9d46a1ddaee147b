import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FATHOM,
  MARISOL,
  MUNCHIE,
  NOODLE,
  OBINNA,
  PADDLE,
} from '@/artwork/drawings/worlds/coralCove/characters';
import { COVE_PEARL_SHELL } from '@/artwork/drawings/worlds/coralCove/pearlShell';
import { COVE_PORTHOLE } from '@/artwork/drawings/worlds/coralCove/porthole';
import { BRIGHT_SHOAL } from '@/artwork/drawings/worlds/coralCove/props';
import { COVE_SEABED } from '@/artwork/drawings/worlds/coralCove/seabed';
import { CORAL_COVE } from '@/artwork/drawings/worlds/coralCove/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CORAL_COVE, [
  {
    id: 'fishy-birthday-wishes',
    title: 'Fishy Birthday Wishes',
    altText: 'A grinning shark in a party hat swims past a submarine porthole',
    occasion: CARDS.childBirthday,
    tags: ['submarine'],
    setting: COVE_PORTHOLE,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday!', footer: 'Hope your day is fin-tastic' },
    placements: [{ figure: MUNCHIE, offset: [508, 950], scale: 1.36, rotation: -6 }],
  },
  {
    id: 'oceans-of-thanks',
    title: 'Oceans of Thanks',
    altText: 'An octopus and a mer-boy wave beside an arched picture on the sea floor',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: COVE_SEABED,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Oceans of Thanks', footer: 'for making such a splash' },
    placements: [
      {
        box: { x: 260, y: 600, width: 480, height: 600 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: MARISOL, offset: [520, 1230], scale: 1.6 }],
      },
      { figure: NOODLE, offset: [190, 1296], scale: 0.82, shadowRadius: 130 },
      { figure: OBINNA, offset: [815, 1290], scale: 0.95, isFlipped: true },
    ],
  },
  {
    id: 'top-of-the-school',
    title: 'Top of the School',
    altText: 'A sea turtle leads a school of little fish under a giant scallop shell',
    occasion: CARDS.teacher,
    setting: COVE_PEARL_SHELL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Best in the School', footer: 'Thank you for helping me swim' },
    placements: [
      { figure: PADDLE, offset: [640, 1260], scale: 1.45, rotation: -4 },
      { figure: BRIGHT_SHOAL, offset: [270, 900], scale: 1.1 },
      { figure: BRIGHT_SHOAL, offset: [300, 1230], scale: 0.85 },
    ],
  },
  {
    id: 'whaley-love-you-mom',
    title: 'Whaley Love You, Mom',
    altText: 'A crowned whale swims with her calf under a giant scallop shell',
    occasion: CARDS.mothersDay,
    isPremium: true,
    setting: COVE_PEARL_SHELL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Happy Mother’s Day', footer: 'I whaley, whaley love you' },
    placements: [
      { figure: FATHOM, offset: [390, 1330], scale: 1.3 },
      { figure: FATHOM, offset: [790, 1090], scale: 0.62, isFlipped: true, rotation: -10 },
    ],
  },
]);
