import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BANDWAGON } from '@/artwork/drawings/worlds/bigTop/bandwagon';
import { CENTER_RING } from '@/artwork/drawings/worlds/bigTop/centerRing';
import {
  TADAH,
  UMPAH,
  VELVETTO,
  WINIFRED,
  YICHEN,
  ZANDRO,
} from '@/artwork/drawings/worlds/bigTop/characters';
import { FAIRGROUND } from '@/artwork/drawings/worlds/bigTop/fairground';
import { CONJURING_HAT } from '@/artwork/drawings/worlds/bigTop/props';
import { SHOW_POSTER } from '@/artwork/drawings/worlds/bigTop/showPoster';
import { BIG_TOP } from '@/artwork/drawings/worlds/bigTop/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BIG_TOP, [
  {
    id: 'a-birthday-spectacular',
    title: 'A Birthday Spectacular',
    altText: 'A lemur juggles and a sea lion balances a ball on top of a circus wagon',
    occasion: CARDS.childBirthday,
    setting: BANDWAGON,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Happy Birthday!', footer: 'You’re the star of the show' },
    placements: [
      { figure: ZANDRO, offset: [330, 642], scale: 1.25 },
      { figure: TADAH, offset: [730, 642], scale: 1.15, isFlipped: true },
    ],
  },
  {
    id: 'a-round-of-applause',
    title: 'A Round of Applause',
    altText: 'An acrobat and a ringmaster flank an arched picture frame at a fairground',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: FAIRGROUND,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Thank You', footer: 'You deserve a round of applause' },
    placements: [
      {
        box: { x: 240, y: 170, width: 520, height: 600 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: UMPAH, offset: [470, 850], scale: 1.35 }],
      },
      { figure: YICHEN, offset: [180, 812], scale: 0.85, isFlipped: true, shadowRadius: 70 },
      { figure: WINIFRED, offset: [830, 812], scale: 0.85, shadowRadius: 70 },
    ],
  },
  {
    id: 'bravo-from-the-big-top',
    title: 'Bravo from the Big Top',
    altText: 'A sea lion balances a ball on its nose on a circus poster',
    occasion: CARDS.congratulations,
    setting: SHOW_POSTER,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Bravo!', footer: 'You get our seal of approval' },
    placements: [{ figure: TADAH, offset: [500, 1014], scale: 1.5, shadowRadius: 200 }],
  },
  {
    id: 'you-make-learning-magic',
    title: 'You Make Learning Magic',
    altText: 'A chinchilla magician conjures hearts from a hat in a circus ring',
    occasion: CARDS.teacher,
    tags: ['magician'],
    setting: CENTER_RING,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Thank You, Teacher', footer: 'You make learning magical' },
    placements: [
      { figure: VELVETTO, offset: [360, 1262], scale: 1.45, shadowRadius: 140 },
      { figure: CONJURING_HAT, offset: [770, 1256], scale: 1.15, shadowRadius: 110 },
    ],
  },
]);
