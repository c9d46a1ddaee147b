import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  PEEKLEY,
  PIPISTREL,
  RATTLEBY,
  RAVEL,
  RINDY,
  ROCIO,
  SCRUFFLE,
  STRAWBERT,
} from '@/artwork/drawings/worlds/pumpkinHollow/characters';
import { CANDY_COBWEB } from '@/artwork/drawings/worlds/pumpkinHollow/cobweb';
import { HAUNTED_HILL } from '@/artwork/drawings/worlds/pumpkinHollow/hauntedHill';
import { MOON_PATCH } from '@/artwork/drawings/worlds/pumpkinHollow/moonPatch';
import { TREAT_PORCH } from '@/artwork/drawings/worlds/pumpkinHollow/porch';
import {
  BOO_LETTERING,
  TRICK_OR_TREAT_LETTERING,
} from '@/artwork/drawings/worlds/pumpkinHollow/props';
import { PUMPKIN_HOLLOW } from '@/artwork/drawings/worlds/pumpkinHollow/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { mint, plum, white } = COLORS;

export const DESIGNS = createCharacterDesigns(PUMPKIN_HOLLOW, [
  {
    id: 'knock-knock-treat',
    title: 'Knock, Knock, Treat',
    altText: 'A mummy, a young witch and a skeleton trick-or-treat at a decorated front door',
    occasion: INVITATIONS.halloween,
    tags: ['trick or treat', 'witch'],
    isPremium: true,
    setting: TREAT_PORCH,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Costumes on, pails ready' },
    placements: [
      { figure: ROCIO, offset: [490, 1290], scale: 1.15, shadowRadius: 100 },
      { figure: RAVEL, offset: [196, 1345], scale: 0.92, isFlipped: true, shadowRadius: 90 },
      { figure: RATTLEBY, offset: [820, 1345], scale: 0.92, shadowRadius: 100 },
    ],
  },
  {
    id: 'the-hollow-parade',
    title: 'The Hollow Parade',
    altText:
      'A young witch, a jack-o’-lantern and a bat pass a crooked house under the words “Trick or Treat!”',
    occasion: INVITATIONS.halloween,
    tags: ['trick or treat', 'witch'],
    setting: HAUNTED_HILL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Join the costume parade' },
    sample: { title: 'Halloween Block Party' },
    placements: [
      { figure: TRICK_OR_TREAT_LETTERING, offset: [500, 150] },
      { figure: PIPISTREL, offset: [500, 410], scale: 0.55, rotation: 10 },
      { figure: ROCIO, offset: [240, 864], scale: 1.18, shadowRadius: 100 },
      { figure: RINDY, offset: [660, 872], scale: 0.88, shadowRadius: 100 },
    ],
  },
  {
    id: 'a-little-boo-is-due',
    title: 'A Little Boo Is Due',
    altText: 'A large ghost and a tiny ghost float before a cobweb inside a border of candy',
    occasion: INVITATIONS.babyShower,
    setting: CANDY_COBWEB,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'A little boo is almost due' },
    sample: { startsAt: '2027-10-23T14:00' },
    placements: [
      { figure: PEEKLEY, offset: [400, 960], scale: 1.25, rotation: -4 },
      { figure: PEEKLEY, offset: [730, 950], scale: 0.55, isFlipped: true, rotation: 6 },
    ],
  },
  {
    id: 'best-costume-portrait',
    title: 'Best Costume Portrait',
    altText: 'A skeleton and a mummy flank a round picture inside a border of candy',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    setting: CANDY_COBWEB,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Dress up and drop in' },
    placements: [
      {
        box: { x: 240, y: 400, width: 520, height: 520 },
        outline: 'oval',
        frameColor: white,
        fill: plum,
        picture: [{ figure: PEEKLEY, offset: [480, 1020], scale: 1.36 }],
      },
      { figure: RATTLEBY, offset: [215, 1072], scale: 0.72 },
      { figure: RAVEL, offset: [785, 1072], scale: 0.78, isFlipped: true },
    ],
  },
  {
    id: 'the-spooky-one',
    title: 'The Spooky One',
    altText: 'A ghost and a jack-o’-lantern flank an arched picture under the word “Boo!”',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: HAUNTED_HILL,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Our little boo' },
    sample: { startsAt: '2027-10-23T14:00' },
    placements: [
      { figure: BOO_LETTERING, offset: [500, 205] },
      {
        box: { x: 270, y: 290, width: 460, height: 550 },
        outline: 'arch',
        frameColor: white,
        fill: mint,
        picture: [{ figure: SCRUFFLE, offset: [500, 900], scale: 1.4 }],
      },
      { figure: PEEKLEY, offset: [140, 840], scale: 0.72, rotation: -6 },
      { figure: RINDY, offset: [830, 876], scale: 0.72, shadowRadius: 90 },
    ],
  },
  {
    id: 'save-the-fright',
    title: 'Save the Fright',
    altText: 'A furry monster and a ghost wave in a moonlit pumpkin patch',
    occasion: SAVE_THE_DATES.childBirthday,
    setting: MOON_PATCH,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Save the date, if you dare' },
    sample: { startsAt: '2027-10-23T14:00' },
    placements: [
      { figure: SCRUFFLE, offset: [290, 1320], scale: 1.15, shadowRadius: 140 },
      { figure: PEEKLEY, offset: [730, 1250], scale: 1.08, isFlipped: true, rotation: 5 },
    ],
  },
  {
    id: 'carving-night',
    title: 'Carving Night',
    altText: 'A scarecrow and a jack-o’-lantern wait at a decorated front door',
    occasion: INVITATIONS.halloween,
    isPremium: true,
    setting: TREAT_PORCH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Bring your best gourd' },
    sample: { title: 'Pumpkin Carving Party' },
    placements: [
      { figure: STRAWBERT, offset: [290, 1325], scale: 1.3, shadowRadius: 110 },
      { figure: RINDY, offset: [680, 1335], scale: 1.05, shadowRadius: 120 },
    ],
  },
]);
