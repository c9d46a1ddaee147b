import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { AURORA_SHORE } from '@/artwork/drawings/worlds/frostyBay/auroraShore';
import {
  AURELIO,
  BARNABUS,
  BRINY,
  BRRNARD,
  CLOVE,
  CORALIE,
  DIBBS,
  DOLLOP,
  DRIFTY,
  EMIKO,
} from '@/artwork/drawings/worlds/frostyBay/characters';
import { ICEBERG } from '@/artwork/drawings/worlds/frostyBay/iceberg';
import {
  CHILL_HEADLINE,
  COCOA_MUG,
  FISHING_HOLE,
  GIFT_SLED,
  ICE_CAKE,
  SNOW_FUN_HEADLINE,
  SNOW_IGLOO,
  TRIMMED_FIR,
} from '@/artwork/drawings/worlds/frostyBay/props';
import { WONDERLAND_ON_ICE } from '@/artwork/drawings/worlds/frostyBay/scene';
import { SKATING_POND } from '@/artwork/drawings/worlds/frostyBay/skatingPond';
import { SNOW_GLOBE } from '@/artwork/drawings/worlds/frostyBay/snowGlobe';
import { FROSTY_BAY } from '@/artwork/drawings/worlds/frostyBay/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(FROSTY_BAY, WONDERLAND_ON_ICE),
  ...createCharacterDesigns(FROSTY_BAY, [
    {
      id: 'dibbs-on-the-cake',
      title: 'Dibbs on the Cake',
      altText: 'A penguin waves beside a cake on an ice floe below the words “Come and chill!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: DIBBS,
      isFeatured: true,
      setting: ICEBERG,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Waddle on over' },
      sample: { startsAt: '2027-12-04T15:00' },
      placements: [
        { figure: CHILL_HEADLINE, offset: [500, 160] },
        { figure: ICE_CAKE, offset: [750, 770], scale: 1.05, shadowRadius: 140 },
        { figure: DIBBS, offset: [370, 784], scale: 1.45, shadowRadius: 160 },
      ],
    },
    {
      id: 'aurelios-cocoa-club',
      title: 'Aurelio’s Cocoa Club',
      altText:
        'A polar bear in a striped sweater waves beside a giant mug of cocoa under the northern lights',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: AURELIO,
      setting: AURORA_SHORE,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Warm up with us' },
      tags: ['hot chocolate'],
      sample: { startsAt: '2027-01-31T13:00' },
      placements: [
        { figure: COCOA_MUG, offset: [760, 1266], scale: 1.3, shadowRadius: 120 },
        { figure: AURELIO, offset: [370, 1274], scale: 1.55, shadowRadius: 170 },
      ],
    },
    {
      id: 'dollops-onederland',
      title: 'Dollop’s Onederland',
      altText: 'A seal pup holds three balloons inside a snow globe',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: DOLLOP,
      isPremium: true,
      setting: SNOW_GLOBE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A winter onederland' },
      sample: { startsAt: '2027-02-20T14:00' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [350, 900], scale: 0.9, rotation: -2 },
        { figure: DOLLOP, offset: [520, 1046], scale: 1.5, shadowRadius: 210 },
      ],
    },
    {
      id: 'barnabus-breaks-the-ice',
      title: 'Barnabus Breaks the Ice',
      altText:
        'A laughing walrus in a party hat waves from an ice floe below the words “Snow much fun!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: BARNABUS,
      isPremium: true,
      setting: ICEBERG,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'The coolest party around' },
      sample: { startsAt: '2027-01-23T14:00' },
      placements: [
        { figure: SNOW_FUN_HEADLINE, offset: [500, 140] },
        { figure: GIFT_STACK, offset: [790, 756], scale: 0.8, shadowRadius: 100 },
        { figure: BARNABUS, offset: [440, 786], scale: 1.36, shadowRadius: 240 },
      ],
    },
    {
      id: 'coralie-makes-a-splash',
      title: 'Coralie Makes a Splash',
      altText: 'A narwhal leaps from a hole in the ice under the northern lights',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CORALIE,
      isPremium: true,
      setting: AURORA_SHORE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'A whale of a time awaits' },
      sample: { startsAt: '2027-02-06T11:00' },
      placements: [
        { figure: FISHING_HOLE, offset: [500, 1236], scale: 1.4 },
        { figure: CORALIE, offset: [540, 1170], scale: 1.4, rotation: -6 },
      ],
    },
    {
      id: 'cloves-christmas-run',
      title: 'Clove’s Christmas Run',
      altText: 'A reindeer prances ahead of a sled of gifts under the northern lights',
      occasion: INVITATIONS.christmas,
      leadCharacter: CLOVE,
      setting: AURORA_SHORE,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Dash on over' },
      placements: [
        { figure: GIFT_SLED, offset: [220, 1266], scale: 1.1, shadowRadius: 170 },
        { figure: CLOVE, offset: [640, 1272], scale: 1.38, shadowRadius: 180 },
      ],
    },
    {
      id: 'brinys-special-delivery',
      title: 'Briny’s Special Delivery',
      altText: 'A puffin in a scarf stands by a sled of gifts on a frozen pond',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: BRINY,
      setting: SKATING_POND,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Much ado about puffin' },
      sample: { startsAt: '2027-01-31T13:00' },
      placements: [
        { figure: GIFT_SLED, offset: [750, 1206], scale: 1.1, isFlipped: true, shadowRadius: 170 },
        { figure: BRINY, offset: [350, 1216], scale: 1.52, shadowRadius: 140 },
      ],
    },
    {
      id: 'driftys-christmas-globe',
      title: 'Drifty’s Christmas Globe',
      altText: 'A snowman in a bobble hat waves beside a trimmed tree inside a snow globe',
      occasion: INVITATIONS.christmas,
      leadCharacter: DRIFTY,
      setting: SNOW_GLOBE,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Be merry with us' },
      placements: [
        { figure: TRIMMED_FIR, offset: [690, 1010], scale: 1.05 },
        { figure: DRIFTY, offset: [420, 1050], scale: 1.35, shadowRadius: 150 },
      ],
    },
    {
      id: 'brrnard-is-ready',
      title: 'Brrnard Is Ready',
      altText: 'A shaggy yeti cheers outside an igloo under the northern lights',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: BRRNARD,
      setting: AURORA_SHORE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Yeti or not, let’s party' },
      sample: { startsAt: '2027-01-23T14:00' },
      placements: [
        { figure: SNOW_IGLOO, offset: [790, 1220], scale: 0.95 },
        { figure: BRRNARD, offset: [390, 1276], scale: 1.45, shadowRadius: 180 },
      ],
    },
    {
      id: 'emikos-skating-party',
      title: 'Emiko’s Skating Party',
      altText: 'A girl in a parka and earmuffs glides past a penguin on a frozen pond',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: EMIKO,
      isFeatured: true,
      setting: SKATING_POND,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Lace up your skates' },
      tags: ['ice skating', 'rink'],
      sample: { startsAt: '2027-02-06T11:00' },
      placements: [
        { figure: DIBBS, offset: [780, 1180], scale: 0.8, isFlipped: true, shadowRadius: 90 },
        { figure: EMIKO, offset: [420, 1226], scale: 1.48, shadowRadius: 110 },
      ],
    },
  ]),
];
