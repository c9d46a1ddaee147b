import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FUZZWICK,
  GLISTEN,
  HUSHABY,
  IMANI,
  IMZO,
  JOUNCE,
  KERNEL,
} from '@/artwork/drawings/worlds/moonBase/characters';
import { CRATER_PLAIN } from '@/artwork/drawings/worlds/moonBase/craterPlain';
import { FLIGHT_DECK } from '@/artwork/drawings/worlds/moonBase/flightDeck';
import {
  MOON_CRYSTALS,
  PLANET_CAKE,
  RAINBOW_COMET,
  STAR_TELESCOPE,
} from '@/artwork/drawings/worlds/moonBase/props';
import { SOLAR_ORBIT } from '@/artwork/drawings/worlds/moonBase/solarOrbit';
import { MOON_BASE } from '@/artwork/drawings/worlds/moonBase/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(MOON_BASE, [
  {
    id: 'stellar-birthday-wishes',
    title: 'Stellar Birthday Wishes',
    altText: 'A furry alien and a hamster astronaut cheer beside a planet cake aboard a spaceship',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: FLIGHT_DECK,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { footer: 'Have a blast today' },
    placements: [
      { figure: RAINBOW_COMET, offset: [560, 270], scale: 0.95, rotation: -14 },
      { figure: FUZZWICK, offset: [230, 822], scale: 1.15, shadowRadius: 110 },
      { figure: KERNEL, offset: [780, 826], scale: 1.1, isFlipped: true },
      { figure: PLANET_CAKE, offset: [510, 826], scale: 0.95, shadowRadius: 120 },
    ],
  },
  {
    id: 'cosmic-thanks-photo',
    title: 'Cosmic Thanks Photo',
    altText: 'A rover and a hamster astronaut stand beside an arched picture on a cratered plain',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: CRATER_PLAIN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { footer: 'for making my day out of this world' },
    placements: [
      {
        box: { x: 240, y: 660, width: 520, height: 570 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.navy,
        picture: [{ figure: IMZO, offset: [500, 1270], scale: 1.6 }],
      },
      { figure: JOUNCE, offset: [160, 1284], scale: 0.68, shadowRadius: 130 },
      { figure: KERNEL, offset: [850, 1290], scale: 0.82, isFlipped: true },
    ],
  },
  {
    id: 'star-teacher-telescope',
    title: 'Star Teacher Telescope',
    altText: 'A girl astronaut with a telescope waves to a smiling star under the sun',
    occasion: CARDS.teacher,
    setting: SOLAR_ORBIT,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'You’re a Star', footer: 'Thank you for helping me shine' },
    placements: [
      { figure: GLISTEN, offset: [800, 1110], scale: 0.74, rotation: 14 },
      { figure: STAR_TELESCOPE, offset: [550, 1330], scale: 1.05, shadowRadius: 90 },
      { figure: IMANI, offset: [250, 1340], scale: 1.2, shadowRadius: 100 },
    ],
  },
  {
    id: 'to-the-moon-mom',
    title: 'To the Moon, Mom',
    altText: 'A sleepy crescent moon and a little star glow outside the window of a spaceship',
    occasion: CARDS.mothersDay,
    setting: FLIGHT_DECK,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { footer: 'I love you to the moon' },
    placements: [
      { figure: HUSHABY, offset: [400, 690], scale: 1.3 },
      { figure: GLISTEN, offset: [690, 620], scale: 0.72, rotation: 14 },
      { figure: MOON_CRYSTALS, offset: [860, 826], scale: 0.9 },
    ],
  },
]);
