import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TEACAKE,
  TIBBET,
  TOGGLE,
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
  BUBBLE_TUB,
  PAW_BALLOONS,
  PAWTY_HEADLINE,
  PET_WAGON,
} from '@/artwork/drawings/worlds/wagglePark/props';
import { TREAT_FRAME } from '@/artwork/drawings/worlds/wagglePark/treatFrame';
import { WAGGLE_PARK } from '@/artwork/drawings/worlds/wagglePark/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(WAGGLE_PARK, [
  {
    id: 'bubble-bath-pups',
    title: 'Bubble Bath Pups',
    altText: 'A dalmatian and a pug share a tub of bubbles, in a border of pet treats',
    occasion: INVITATIONS.childBirthday,
    tags: ['bubbles'],
    isPremium: true,
    isFeatured: true,
    setting: TREAT_FRAME,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Splish, splash, birthday bash' },
    placements: [
      { figure: ZIGZAG, offset: [350, 900], scale: 1.05 },
      { figure: WONTON, offset: [630, 880], scale: 1.05, isFlipped: true },
      { figure: BUBBLE_TUB, offset: [500, 990], scale: 1.25, shadowRadius: 270 },
    ],
  },
  {
    id: 'wagonload-of-pets',
    title: 'Wagonload of Pets',
    altText: 'A boy leads a wagon carrying a kitten and a guinea pig through a park',
    occasion: INVITATIONS.childBirthday,
    tags: ['wagon'],
    setting: PARK_LAWN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Roll on over' },
    placements: [
      { figure: TIBBET, offset: [220, 1150], scale: 1.05 },
      { figure: WHEEKIE, offset: [450, 1140], scale: 0.85 },
      { figure: PET_WAGON, offset: [330, 1282], scale: 1.25, shadowRadius: 260 },
      { figure: ZAIRE, offset: [790, 1282], scale: 1.3, shadowRadius: 100 },
    ],
  },
  {
    id: 'sofa-full-of-friends',
    title: 'Sofa Full of Friends',
    altText: 'A corgi, a guinea pig and a poodle share a sofa, below the words “Let’s paw-ty!”',
    occasion: INVITATIONS.gathering,
    tags: ['playdate'],
    setting: LIVING_ROOM,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Come, sit, stay' },
    sample: { title: 'Puppy Playdate' },
    placements: [
      { figure: TEACAKE, offset: [280, 698], scale: 1.05, shadowRadius: 150 },
      { figure: VIVETTE, offset: [730, 698], scale: 1.05, isFlipped: true, shadowRadius: 130 },
      { figure: WHEEKIE, offset: [500, 716], scale: 0.66, shadowRadius: 100 },
      { figure: PAWTY_HEADLINE, offset: [500, 140], scale: 1.05, rotation: -3 },
    ],
  },
  {
    id: 'happy-howlidays-party',
    title: 'Happy Howlidays Party',
    altText: 'A dachshund and a pug wait with presents outside a doghouse',
    occasion: INVITATIONS.christmas,
    tags: ['snow'],
    setting: DOGHOUSE,
    firstBackdropIndex: 1,
    hasSingleBackdrop: true,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Happy howlidays' },
    placements: [
      { figure: GIFT_STACK, offset: [540, 1180], scale: 1.05 },
      { figure: TOGGLE, offset: [220, 1286], scale: 0.96, shadowRadius: 180 },
      { figure: WONTON, offset: [820, 1286], scale: 1.12, isFlipped: true, shadowRadius: 130 },
    ],
  },
  {
    id: 'top-dog-portrait',
    title: 'Top Dog Portrait',
    altText: 'A kitten and a pug sit beside a round picture frame, in a border of pet treats',
    occasion: INVITATIONS.childBirthday,
    setting: TREAT_FRAME,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Our top dog is celebrating' },
    placements: [
      {
        box: { x: 230, y: 410, width: 540, height: 540 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: TEACAKE, offset: [390, 1020], scale: 1.6 }],
      },
      { figure: TIBBET, offset: [200, 1000], scale: 0.72, shadowRadius: 70 },
      { figure: WONTON, offset: [800, 1000], scale: 0.72, isFlipped: true, shadowRadius: 85 },
    ],
  },
  {
    id: 'leader-of-the-pup-pack',
    title: 'Leader of the Pup Pack',
    altText: 'A dalmatian and a poodle stand beside an arched picture frame in a park',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: PARK_LAWN,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Join the pack' },
    placements: [
      {
        box: { x: 240, y: 630, width: 520, height: 600 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: ZAIRE, offset: [480, 1300], scale: 1.6 }],
      },
      { figure: ZIGZAG, offset: [150, 1286], scale: 0.85, shadowRadius: 120 },
      { figure: VIVETTE, offset: [850, 1286], scale: 0.82, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'newest-pup-in-the-pack',
    title: 'Newest Pup in the Pack',
    altText: 'A poodle and a dalmatian bring paw-print balloons to a doghouse',
    occasion: INVITATIONS.babyShower,
    setting: DOGHOUSE,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Our pack is growing' },
    placements: [
      { figure: PAW_BALLOONS, offset: [500, 1240], scale: 1.05, shadowRadius: 60 },
      { figure: VIVETTE, offset: [210, 1286], scale: 1.1, shadowRadius: 150 },
      { figure: ZIGZAG, offset: [790, 1286], scale: 1.12, isFlipped: true, shadowRadius: 150 },
    ],
  },
]);
