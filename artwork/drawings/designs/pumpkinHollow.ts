import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BIRTHDAY_CAKE, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  PEEKLEY,
  PIPISTREL,
  RATTLEBY,
  RAVEL,
  RINDY,
  ROCIO,
  SCRUFFLE,
  SOOTSY,
  SPINDLE,
  STRAWBERT,
} from '@/artwork/drawings/worlds/pumpkinHollow/characters';
import { CANDY_COBWEB } from '@/artwork/drawings/worlds/pumpkinHollow/cobweb';
import { HAUNTED_HILL } from '@/artwork/drawings/worlds/pumpkinHollow/hauntedHill';
import { MOON_PATCH } from '@/artwork/drawings/worlds/pumpkinHollow/moonPatch';
import { TREAT_PORCH } from '@/artwork/drawings/worlds/pumpkinHollow/porch';
import {
  BOO_LETTERING,
  BUBBLING_CAULDRON,
  CANDY_HAUL,
  GRINNING_PUMPKINS,
  HARVEST_BALE,
  MONSTER_BASH_LETTERING,
} from '@/artwork/drawings/worlds/pumpkinHollow/props';
import { SOMETHING_BREWING } from '@/artwork/drawings/worlds/pumpkinHollow/scene';
import { PUMPKIN_HOLLOW } from '@/artwork/drawings/worlds/pumpkinHollow/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(PUMPKIN_HOLLOW, SOMETHING_BREWING),
  ...createCharacterDesigns(PUMPKIN_HOLLOW, [
    {
      id: 'peekley-says-boo',
      title: 'Peekley Says Boo',
      altText: 'A ghost with a treat pail floats before a crooked house under the word “Boo!”',
      occasion: INVITATIONS.halloween,
      isFeatured: true,
      leadCharacter: PEEKLEY,
      setting: HAUNTED_HILL,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Float on over' },
      sample: { title: 'Halloween Party' },
      placements: [
        { figure: BOO_LETTERING, offset: [560, 210] },
        { figure: PEEKLEY, offset: [310, 830], scale: 1.35, rotation: -5 },
      ],
    },
    {
      id: 'pipistrels-night-out',
      title: 'Pipistrel’s Night Out',
      altText: 'A bat in a bow tie flies over a pail of candy in a moonlit pumpkin patch',
      occasion: INVITATIONS.halloween,
      isPremium: true,
      leadCharacter: PIPISTREL,
      setting: MOON_PATCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Let’s go batty' },
      sample: { title: 'Moonlight Bash' },
      placements: [
        { figure: CANDY_HAUL, offset: [500, 1360], scale: 0.8, shadowRadius: 100 },
        { figure: PIPISTREL, offset: [500, 1150], scale: 1.55, rotation: -5 },
      ],
    },
    {
      id: 'sootsy-on-the-step',
      title: 'Sootsy on the Step',
      altText: 'A black cat in a bow tie waits by a pail of candy at a decorated front door',
      occasion: INVITATIONS.halloween,
      leadCharacter: SOOTSY,
      setting: TREAT_PORCH,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'No scaredy-cats here' },
      placements: [
        { figure: SOOTSY, offset: [430, 1310], scale: 1.55, shadowRadius: 210 },
        { figure: CANDY_HAUL, offset: [770, 1340], scale: 0.85, shadowRadius: 100 },
      ],
    },
    {
      id: 'rindys-first-harvest',
      title: 'Rindy’s First Harvest',
      altText: 'A grinning jack-o’-lantern in boots waves in a moonlit pumpkin patch',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: RINDY,
      setting: MOON_PATCH,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our little pumpkin' },
      sample: { startsAt: '2027-10-23T14:00' },
      placements: [{ figure: RINDY, offset: [500, 1320], scale: 1.6, shadowRadius: 180 }],
    },
    {
      id: 'spindles-web',
      title: 'Spindle’s Web',
      altText: 'A spider in eight shoes and a party hat dances on a web inside a border of candy',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: SPINDLE,
      setting: CANDY_COBWEB,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Swing by for a spin' },
      sample: { startsAt: '2027-10-23T14:00' },
      placements: [{ figure: SPINDLE, offset: [500, 910], scale: 1.55, rotation: -4 }],
    },
    {
      id: 'ravel-unravels',
      title: 'Ravel Unravels',
      altText:
        'A mummy with a bow and a lollipop stands by a stack of gifts at a decorated front door',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: RAVEL,
      setting: TREAT_PORCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Time to unwind and unwrap' },
      sample: { startsAt: '2027-10-23T14:00' },
      placements: [
        { figure: GIFT_STACK, offset: [700, 1320], scale: 0.95, shadowRadius: 110 },
        { figure: RAVEL, offset: [390, 1325], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'rattlebys-boogie',
      title: 'Rattleby’s Boogie',
      altText: 'A skeleton in a top hat dances before a cobweb inside a border of candy',
      occasion: INVITATIONS.halloween,
      tags: ['dance'],
      leadCharacter: RATTLEBY,
      setting: CANDY_COBWEB,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Come shake your bones' },
      placements: [{ figure: RATTLEBY, offset: [495, 1020], scale: 1.48, shadowRadius: 150 }],
    },
    {
      id: 'scruffles-monster-bash',
      title: 'Scruffle’s Monster Bash',
      altText:
        'A furry one-eyed monster cheers before a crooked house under the words “Monster Bash”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SCRUFFLE,
      setting: HAUNTED_HILL,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Calling all little monsters' },
      sample: { startsAt: '2027-10-23T14:00' },
      placements: [
        { figure: MONSTER_BASH_LETTERING, offset: [500, 160] },
        { figure: SCRUFFLE, offset: [340, 860], scale: 1.42, shadowRadius: 170 },
        { figure: BIRTHDAY_CAKE, offset: [730, 868], scale: 0.85, shadowRadius: 120 },
      ],
    },
    {
      id: 'strawberts-patch',
      title: 'Strawbert’s Patch',
      altText: 'A scarecrow waves beside carved pumpkins on a hay bale in a moonlit pumpkin patch',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: STRAWBERT,
      setting: MOON_PATCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Hay there, it’s a party' },
      sample: { startsAt: '2027-10-23T14:00' },
      placements: [
        { figure: HARVEST_BALE, offset: [730, 1320], shadowRadius: 150 },
        { figure: GRINNING_PUMPKINS, offset: [730, 1202], scale: 0.9 },
        { figure: STRAWBERT, offset: [350, 1325], scale: 1.55, shadowRadius: 120 },
      ],
    },
    {
      id: 'rocios-potion-party',
      title: 'Rocío’s Potion Party',
      altText: 'A young witch with long curls stands by a bubbling cauldron under a full moon',
      occasion: INVITATIONS.halloween,
      tags: ['witch'],
      isPremium: true,
      leadCharacter: ROCIO,
      setting: MOON_PATCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Fly by for a spell' },
      sample: { title: 'Potions and Pumpkins' },
      placements: [
        { figure: BUBBLING_CAULDRON, offset: [760, 1325], scale: 1.08, shadowRadius: 140 },
        { figure: ROCIO, offset: [340, 1330], scale: 1.5, shadowRadius: 130 },
      ],
    },
  ]),
];
