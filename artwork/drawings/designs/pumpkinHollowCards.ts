import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  PEEKLEY,
  PIPISTREL,
  RINDY,
  ROCIO,
  SCRUFFLE,
  SOOTSY,
  SPINDLE,
} from '@/artwork/drawings/worlds/pumpkinHollow/characters';
import { CANDY_COBWEB } from '@/artwork/drawings/worlds/pumpkinHollow/cobweb';
import { HAUNTED_HILL } from '@/artwork/drawings/worlds/pumpkinHollow/hauntedHill';
import { MOON_PATCH } from '@/artwork/drawings/worlds/pumpkinHollow/moonPatch';
import { TREAT_PORCH } from '@/artwork/drawings/worlds/pumpkinHollow/porch';
import {
  CANDY_HAUL,
  GRINNING_PUMPKINS,
  TRICK_OR_TREAT_LETTERING,
} from '@/artwork/drawings/worlds/pumpkinHollow/props';
import { PUMPKIN_HOLLOW } from '@/artwork/drawings/worlds/pumpkinHollow/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { plum, white } = COLORS;

export const DESIGNS = createCharacterDesigns(PUMPKIN_HOLLOW, [
  {
    id: 'boo-to-you',
    title: 'Boo to You',
    altText: 'A ghost with a treat pail floats beside carved pumpkins under a full moon',
    occasion: CARDS.halloween,
    setting: MOON_PATCH,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Halloween', footer: 'Have a boo-tiful night' },
    placements: [
      { figure: GRINNING_PUMPKINS, offset: [770, 1325], scale: 1.05, shadowRadius: 130 },
      { figure: PEEKLEY, offset: [360, 1280], scale: 1.42, rotation: -4 },
    ],
  },
  {
    id: 'the-whole-boo-crew',
    title: 'The Whole Boo Crew',
    altText:
      'A young witch and a black cat flank a round picture under the words “Trick or Treat!”',
    occasion: CARDS.halloween,
    isPremium: true,
    setting: HAUNTED_HILL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Happy Halloween', footer: 'from our whole boo crew' },
    placements: [
      { figure: TRICK_OR_TREAT_LETTERING, offset: [500, 150] },
      {
        box: { x: 225, y: 260, width: 550, height: 550 },
        outline: 'oval',
        frameColor: white,
        fill: plum,
        picture: [{ figure: RINDY, offset: [500, 790], scale: 1.4 }],
      },
      { figure: ROCIO, offset: [150, 872], scale: 0.85, isFlipped: true, shadowRadius: 80 },
      { figure: SOOTSY, offset: [830, 872], scale: 0.75, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'monster-size-birthday',
    title: 'Monster-Size Birthday',
    altText:
      'A furry one-eyed monster cheers beside a spider in a party hat at a decorated front door',
    occasion: CARDS.childBirthday,
    setting: TREAT_PORCH,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Happy Birthday!', footer: 'Eye hope it’s scary good' },
    placements: [
      { figure: SCRUFFLE, offset: [420, 1310], scale: 1.45, shadowRadius: 170 },
      { figure: SPINDLE, offset: [770, 1350], scale: 0.68, shadowRadius: 100 },
    ],
  },
  {
    id: 'fangs-a-lot',
    title: 'Fangs a Lot',
    altText: 'A bat flies above a pail of candy before a cobweb inside a border of sweets',
    occasion: CARDS.thankYou,
    setting: CANDY_COBWEB,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Fangs a Lot!', footer: 'You are a real treat' },
    placements: [
      { figure: CANDY_HAUL, offset: [500, 1056], scale: 0.72 },
      { figure: PIPISTREL, offset: [500, 850], scale: 1.36, rotation: 4 },
    ],
  },
]);
