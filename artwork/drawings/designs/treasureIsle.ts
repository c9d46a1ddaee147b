import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { ISLE_BEACH } from '@/artwork/drawings/worlds/treasureIsle/beach';
import {
  LADLE,
  LANYARD,
  MAKOA,
  MAMBO,
  MIZZEN,
  MUDLARK,
  NARI,
  NATTER,
  NIPKIN,
  OODLES,
} from '@/artwork/drawings/worlds/treasureIsle/characters';
import { ISLE_CHART } from '@/artwork/drawings/worlds/treasureIsle/chart';
import { ISLE_DECK } from '@/artwork/drawings/worlds/treasureIsle/deck';
import { ISLE_GROTTO } from '@/artwork/drawings/worlds/treasureIsle/grotto';
import {
  CONFETTI_CANNON,
  DECK_BARREL,
  HORIZON_SHIP,
  LOOT_CHEST,
  PLANTED_FLAG,
  SHIP_HELM,
  TREASURE_RIBBON,
} from '@/artwork/drawings/worlds/treasureIsle/props';
import { AHOY_MATEY } from '@/artwork/drawings/worlds/treasureIsle/scene';
import { TREASURE_ISLE } from '@/artwork/drawings/worlds/treasureIsle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(TREASURE_ISLE, AHOY_MATEY),
  ...createCharacterDesigns(TREASURE_ISLE, [
    {
      id: 'captain-naris-voyage',
      title: 'Captain Nari’s Voyage',
      altText: 'A girl pirate captain raises her spyglass beside the ship’s wheel',
      occasion: INVITATIONS.childBirthday,
      tags: ['captain', 'girl pirate'],
      leadCharacter: NARI,
      setting: ISLE_DECK,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Captain’s orders: come aboard' },
      sample: { title: 'Captain Mia is 5' },
      placements: [
        { figure: SHIP_HELM, offset: [760, 1262], scale: 1.15, shadowRadius: 100 },
        { figure: NARI, offset: [370, 1272], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'makoas-treasure-hunt',
      title: 'Makoa’s Treasure Hunt',
      altText:
        'A boy pirate skips across an island chart with a map in his hand, towards a treasure chest',
      occasion: INVITATIONS.childBirthday,
      tags: ['treasure hunt', 'map'],
      leadCharacter: MAKOA,
      setting: ISLE_CHART,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Follow the map' },
      placements: [
        { figure: LOOT_CHEST, offset: [270, 1024], scale: 0.8, shadowRadius: 120 },
        { figure: MAKOA, offset: [560, 1020], scale: 1.55, isFlipped: true, shadowRadius: 130 },
      ],
    },
    {
      id: 'natters-big-squawk',
      title: 'Natter’s Big Squawk',
      altText:
        'A parrot in a pirate hat spreads its wings beside a treasure chest on a palm island',
      occasion: INVITATIONS.childBirthday,
      tags: ['island'],
      leadCharacter: NATTER,
      setting: ISLE_BEACH,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Squawk! It’s a party' },
      placements: [
        { figure: LOOT_CHEST, offset: [770, 846], scale: 0.8, shadowRadius: 120 },
        { figure: NATTER, offset: [410, 850], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'mudlarks-hidden-hoard',
      title: 'Mudlark’s Hidden Hoard',
      altText: 'A crocodile captain shows off a chest of gold in a sea cave',
      occasion: INVITATIONS.childBirthday,
      tags: ['cave'],
      isPremium: true,
      leadCharacter: MUDLARK,
      setting: ISLE_GROTTO,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Make it snappy, matey' },
      placements: [
        { figure: LOOT_CHEST, offset: [720, 1276], scale: 1.1, shadowRadius: 170 },
        { figure: MUDLARK, offset: [350, 1274], scale: 1.45, shadowRadius: 150 },
      ],
    },
    {
      id: 'lanyards-party-cannon',
      title: 'Lanyard’s Party Cannon',
      altText: 'An otter deckhand waves as a cannon fires confetti across the deck',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: LANYARD,
      setting: ISLE_DECK,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'You otter join the crew' },
      placements: [
        { figure: CONFETTI_CANNON, offset: [680, 1268], scale: 1.05, shadowRadius: 130 },
        { figure: LANYARD, offset: [320, 1272], scale: 1.55, shadowRadius: 140 },
      ],
    },
    {
      id: 'ladles-special-delivery',
      title: 'Ladle’s Special Delivery',
      altText: 'A pelican in a pirate hat stands beside a pile of presents on a palm island',
      occasion: INVITATIONS.babyShower,
      tags: ['nautical'],
      isPremium: true,
      leadCharacter: LADLE,
      setting: ISLE_BEACH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A new mate is joining the crew' },
      placements: [
        { figure: GIFT_STACK, offset: [700, 846], scale: 1.05, shadowRadius: 130 },
        { figure: LADLE, offset: [400, 852], scale: 1.55, shadowRadius: 140 },
      ],
    },
    {
      id: 'nipkin-digs-for-gold',
      title: 'Nipkin Digs for Gold',
      altText:
        'A lobster raises its claws beside a pirate flag, under a ribbon that reads “X marks the spot”',
      occasion: INVITATIONS.childBirthday,
      tags: ['treasure hunt'],
      leadCharacter: NIPKIN,
      setting: ISLE_BEACH,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Get cracking, crew' },
      placements: [
        { figure: TREASURE_RIBBON, offset: [500, 150] },
        { figure: PLANTED_FLAG, offset: [750, 850] },
        { figure: NIPKIN, offset: [370, 850], scale: 1.4, shadowRadius: 130 },
      ],
    },
    {
      id: 'mizzens-midnight-feast',
      title: 'Mizzen’s Midnight Feast',
      altText: 'A ship’s rat runs off with a wedge of cheese past a barrel in a sea cave',
      occasion: INVITATIONS.childBirthday,
      tags: ['cave'],
      leadCharacter: MIZZEN,
      setting: ISLE_GROTTO,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Scurry aboard for a feast' },
      placements: [
        { figure: HORIZON_SHIP, offset: [790, 956], scale: 0.7 },
        { figure: DECK_BARREL, offset: [790, 1276], scale: 0.9, shadowRadius: 90 },
        { figure: MIZZEN, offset: [390, 1274], scale: 1.6, shadowRadius: 150 },
      ],
    },
    {
      id: 'oodles-of-treasure',
      title: 'Oodles of Treasure',
      altText: 'A winking squid waves a spyglass on a treasure map',
      occasion: INVITATIONS.childBirthday,
      tags: ['map'],
      isPremium: true,
      leadCharacter: OODLES,
      setting: ISLE_CHART,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Let’s get kraken' },
      placements: [{ figure: OODLES, offset: [480, 1050], scale: 1.55, shadowRadius: 200 }],
    },
    {
      id: 'mambos-pirate-luau',
      title: 'Mambo’s Pirate Luau',
      altText: 'A flamingo in a pirate hat stands on one leg beside a treasure chest in a sea cave',
      occasion: INVITATIONS.childBirthday,
      tags: ['luau'],
      isPremium: true,
      leadCharacter: MAMBO,
      setting: ISLE_GROTTO,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Shake a tail feather, matey' },
      placements: [
        { figure: HORIZON_SHIP, offset: [720, 956] },
        { figure: LOOT_CHEST, offset: [680, 1284], scale: 0.85, shadowRadius: 130 },
        { figure: MAMBO, offset: [360, 1276], scale: 1.32, shadowRadius: 100 },
      ],
    },
  ]),
];
