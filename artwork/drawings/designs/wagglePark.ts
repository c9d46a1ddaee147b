import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TANGELO,
  TEACAKE,
  TIBBET,
  TOGGLE,
  TRILLO,
  VIVETTE,
  WHEEKIE,
  WONTON,
  ZAIRE,
  ZIGZAG,
} from '@/artwork/drawings/worlds/wagglePark/characters';
import { DOGHOUSE } from '@/artwork/drawings/worlds/wagglePark/doghouse';
import { LIVING_ROOM } from '@/artwork/drawings/worlds/wagglePark/livingRoom';
import { PARK_LAWN } from '@/artwork/drawings/worlds/wagglePark/parkLawn';
import {
  BISCUIT_CAKE,
  PAW_BALLOONS,
  PAWTY_HEADLINE,
  PURRFECT_HEADLINE,
  YARN_BALLS,
} from '@/artwork/drawings/worlds/wagglePark/props';
import { PET_PARADE } from '@/artwork/drawings/worlds/wagglePark/scene';
import { TREAT_FRAME } from '@/artwork/drawings/worlds/wagglePark/treatFrame';
import { WAGGLE_PARK } from '@/artwork/drawings/worlds/wagglePark/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(WAGGLE_PARK, PET_PARADE),
  ...createCharacterDesigns(WAGGLE_PARK, [
    {
      id: 'long-on-fun',
      title: 'Long on Fun',
      altText:
        'A dachshund in a sweater and party hat trots through a park with a budgie on his back',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: TOGGLE,
      setting: PARK_LAWN,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Hot dog, it’s a party!' },
      placements: [
        { figure: TOGGLE, offset: [450, 1280], scale: 1.6, shadowRadius: 300 },
        { figure: TRILLO, offset: [350, 1060], scale: 0.66 },
      ],
    },
    {
      id: 'oodles-of-poodle',
      title: 'Oodles of Poodle',
      altText:
        'A poodle with a bow lifts her paw beside paw-print balloons, in a border of pet treats',
      occasion: INVITATIONS.childBirthday,
      tags: ['fancy'],
      isPremium: true,
      leadCharacter: VIVETTE,
      setting: TREAT_FRAME,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Oodles of fun await' },
      placements: [
        { figure: PAW_BALLOONS, offset: [740, 975], scale: 0.95, shadowRadius: 60 },
        { figure: VIVETTE, offset: [400, 985], scale: 1.45, shadowRadius: 190 },
      ],
    },
    {
      id: 'his-royal-pugness',
      title: 'His Royal Pugness',
      altText:
        'A crowned pug sits on a sofa beside a biscuit cake, below the words “Let’s paw-ty!”',
      occasion: INVITATIONS.childBirthday,
      tags: ['crown'],
      leadCharacter: WONTON,
      setting: LIVING_ROOM,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'By royal invitation' },
      placements: [
        { figure: WONTON, offset: [380, 700], scale: 1.42, shadowRadius: 170 },
        { figure: BISCUIT_CAKE, offset: [700, 700], scale: 1.05, shadowRadius: 140 },
        { figure: PAWTY_HEADLINE, offset: [500, 100], scale: 0.95, rotation: -3 },
      ],
    },
    {
      id: 'corgi-cake-day',
      title: 'Corgi Cake Day',
      altText: 'A laughing corgi stands by a biscuit cake in front of a doghouse',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: TEACAKE,
      setting: DOGHOUSE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Waggle on over' },
      placements: [
        { figure: BISCUIT_CAKE, offset: [790, 1280], scale: 1.1, shadowRadius: 150 },
        { figure: TEACAKE, offset: [350, 1284], scale: 1.5, shadowRadius: 230 },
      ],
    },
    {
      id: 'spot-the-birthday-pup',
      title: 'Spot the Birthday Pup',
      altText: 'A winking dalmatian raises a paw beside paw-print balloons in a park',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ZIGZAG,
      setting: PARK_LAWN,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'We saved you a spot' },
      placements: [
        { figure: PAW_BALLOONS, offset: [790, 1274], scale: 1.2, shadowRadius: 80 },
        { figure: ZIGZAG, offset: [370, 1280], scale: 1.6, shadowRadius: 220 },
      ],
    },
    {
      id: 'a-purr-fect-tangle',
      title: 'A Purr-fect Tangle',
      altText: 'A tabby kitten waves from a sofa beside balls of yarn, below the word “Purr-fect!”',
      occasion: INVITATIONS.childBirthday,
      tags: ['yarn'],
      isPremium: true,
      leadCharacter: TIBBET,
      setting: LIVING_ROOM,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Come party right meow' },
      placements: [
        { figure: TIBBET, offset: [410, 700], scale: 1.45, shadowRadius: 140 },
        { figure: YARN_BALLS, offset: [690, 704], scale: 1.25 },
        { figure: PURRFECT_HEADLINE, offset: [510, 100], rotation: -3 },
      ],
    },
    {
      id: 'wheek-wheek-hooray',
      title: 'Wheek Wheek Hooray',
      altText:
        'A guinea pig in a party hat waits by a cake with one candle, in a border of pet treats',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: WHEEKIE,
      setting: TREAT_FRAME,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our pipsqueak is one' },
      placements: [
        { figure: BISCUIT_CAKE, offset: [760, 978], scale: 0.95, shadowRadius: 120 },
        { figure: WHEEKIE, offset: [370, 985], scale: 1.6, shadowRadius: 220 },
      ],
    },
    {
      id: 'o-fish-ally-one',
      title: 'O-fish-ally One',
      altText: 'A goldfish in a party hat smiles from a bowl on a sofa beside a kitten',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      leadCharacter: TANGELO,
      setting: LIVING_ROOM,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'It’s o-fish-al' },
      placements: [
        { figure: TANGELO, offset: [370, 704], scale: 1.5, shadowRadius: 150 },
        { figure: TIBBET, offset: [730, 702], scale: 0.95, isFlipped: true, shadowRadius: 90 },
      ],
    },
    {
      id: 'a-little-budgie-told-me',
      title: 'A Little Budgie Told Me',
      altText: 'A budgie waves a wing at a stack of presents in front of a doghouse',
      occasion: SAVE_THE_DATES.childBirthday,
      leadCharacter: TRILLO,
      setting: DOGHOUSE,
      typePairing: TYPE_PAIRINGS.brush,
      placements: [
        { figure: GIFT_STACK, offset: [770, 1276], scale: 1.15, shadowRadius: 130 },
        { figure: TRILLO, offset: [420, 1284], scale: 1.6, shadowRadius: 120 },
      ],
    },
    {
      id: 'zaires-game-of-fetch',
      title: 'Zaire’s Game of Fetch',
      altText: 'A boy holds up a ball for a happy corgi in a park',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: ZAIRE,
      setting: PARK_LAWN,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Come have a ball' },
      placements: [
        { figure: ZAIRE, offset: [300, 1280], scale: 1.6, shadowRadius: 130 },
        { figure: TEACAKE, offset: [730, 1282], scale: 1.05, isFlipped: true, shadowRadius: 170 },
      ],
    },
  ]),
];
