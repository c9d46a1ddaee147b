import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TEACAKE,
  TIBBET,
  TOGGLE,
  TRILLO,
  VIVETTE,
  WHEEKIE,
  WONTON,
  ZIGZAG,
} from '@/artwork/drawings/worlds/wagglePark/characters';
import { DOGHOUSE } from '@/artwork/drawings/worlds/wagglePark/doghouse';
import { LIVING_ROOM } from '@/artwork/drawings/worlds/wagglePark/livingRoom';
import { PARK_LAWN } from '@/artwork/drawings/worlds/wagglePark/parkLawn';
import { BISCUIT_CAKE } from '@/artwork/drawings/worlds/wagglePark/props';
import { TREAT_FRAME } from '@/artwork/drawings/worlds/wagglePark/treatFrame';
import { WAGGLE_PARK } from '@/artwork/drawings/worlds/wagglePark/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(WAGGLE_PARK, [
  {
    id: 'yappy-birthday-pups',
    title: 'Yappy Birthday Pups',
    altText: 'A dalmatian and a dachshund present a biscuit cake outside a doghouse',
    occasion: CARDS.childBirthday,
    isPremium: true,
    setting: DOGHOUSE,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Yappy Birthday!', footer: 'Hope it’s full of treats' },
    placements: [
      { figure: BISCUIT_CAKE, offset: [500, 1180], scale: 1.05 },
      { figure: ZIGZAG, offset: [190, 1286], scale: 1.08, shadowRadius: 150 },
      { figure: TOGGLE, offset: [800, 1288], scale: 0.9, isFlipped: true, shadowRadius: 170 },
    ],
  },
  {
    id: 'thanks-fur-everything',
    title: 'Thanks Fur Everything',
    altText:
      'A budgie and a guinea pig sit beside an arched picture frame, in a border of pet treats',
    occasion: CARDS.thankYou,
    setting: TREAT_FRAME,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Thank You', footer: 'fur everything you do' },
    placements: [
      {
        box: { x: 240, y: 410, width: 520, height: 550 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.pink,
        picture: [{ figure: TIBBET, offset: [505, 1030], scale: 1.6 }],
      },
      { figure: TRILLO, offset: [215, 1000], scale: 0.68, shadowRadius: 50 },
      { figure: WHEEKIE, offset: [790, 1002], scale: 0.7, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'pugs-and-kisses',
    title: 'Pugs and Kisses',
    altText: 'A pug and a kitten keep each other company on a sofa',
    occasion: CARDS.getWell,
    setting: LIVING_ROOM,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { greeting: 'Feel Better Soon', footer: 'Sit, stay, heal. Pugs and kisses!' },
    placements: [
      { figure: WONTON, offset: [330, 700], scale: 1.35, shadowRadius: 160 },
      { figure: TIBBET, offset: [680, 700], scale: 1.25, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'puppy-love-in-the-park',
    title: 'Puppy Love in the Park',
    altText: 'A corgi and a poodle touch paws in a park',
    occasion: CARDS.valentinesDay,
    setting: PARK_LAWN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'I Woof You', footer: 'Be my valentine fur-ever' },
    placements: [
      { figure: TEACAKE, offset: [290, 1282], scale: 1.3, shadowRadius: 200 },
      { figure: VIVETTE, offset: [730, 1282], scale: 1.4, isFlipped: true, shadowRadius: 180 },
    ],
  },
]);
