import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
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
  AHOY_RIBBON,
  DECK_BARREL,
  LOOT_CHEST,
  PLANTED_FLAG,
  TREASURE_RIBBON,
} from '@/artwork/drawings/worlds/treasureIsle/props';
import { TREASURE_ISLE } from '@/artwork/drawings/worlds/treasureIsle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(TREASURE_ISLE, [
  {
    id: 'first-mate-turns-one',
    title: 'First Mate Turns One',
    altText: 'An otter and a parrot stand either side of a barrel piled with presents',
    occasion: INVITATIONS.firstBirthday,
    tags: ['nautical'],
    setting: ISLE_DECK,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Ahoy! Our first mate' },
    placements: [
      { figure: AHOY_RIBBON, offset: [500, 668], scale: 0.95 },
      { figure: DECK_BARREL, offset: [505, 1272], scale: 0.9, shadowRadius: 100 },
      { figure: GIFT_STACK, offset: [488, 1102], scale: 0.6 },
      { figure: LANYARD, offset: [235, 1274], scale: 1.2, shadowRadius: 110 },
      { figure: NATTER, offset: [785, 1274], scale: 1.05, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'littlest-buccaneer',
    title: 'Littlest Buccaneer',
    altText: 'A parrot and a lobster stand beside an arched picture on a palm island',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: ISLE_BEACH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Our greatest treasure' },
    placements: [
      {
        box: { x: 260, y: 190, width: 480, height: 610 },
        outline: 'arch',
        frameColor: COLORS.cream,
        fill: COLORS.mint,
        picture: [{ figure: LANYARD, offset: [505, 850], scale: 1.6 }],
      },
      { figure: NATTER, offset: [180, 862], scale: 0.85, shadowRadius: 80 },
      { figure: NIPKIN, offset: [820, 862], scale: 0.8, shadowRadius: 80 },
    ],
  },
  {
    id: 'shipmates-strike-gold',
    title: 'Shipmates Strike Gold',
    altText: 'A girl pirate and a boy pirate cheer over a chest of gold in a sea cave',
    occasion: INVITATIONS.childBirthday,
    tags: ['treasure hunt', 'cave'],
    isPremium: true,
    setting: ISLE_GROTTO,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'There’s loot for everyone' },
    placements: [
      { figure: NARI, offset: [190, 1272], scale: 1.2, shadowRadius: 100 },
      { figure: MAKOA, offset: [795, 1272], scale: 1.2, isFlipped: true, shadowRadius: 100 },
      { figure: LOOT_CHEST, offset: [490, 1290], shadowRadius: 150 },
    ],
  },
  {
    id: 'wanted-birthday-pirate',
    title: 'Wanted: Birthday Pirate',
    altText: 'A crocodile captain and a ship’s rat flank a picture pinned to a treasure map',
    occasion: INVITATIONS.childBirthday,
    tags: ['map'],
    setting: ISLE_CHART,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Wanted on the high seas' },
    placements: [
      {
        box: { x: 250, y: 390, width: 500, height: 620 },
        outline: 'rectangle',
        frameColor: COLORS.cream,
        fill: COLORS.sky,
        picture: [{ figure: NARI, offset: [460, 1090], scale: 1.55 }],
      },
      { figure: MUDLARK, offset: [190, 1104], scale: 0.85 },
      { figure: MIZZEN, offset: [820, 1104], scale: 0.85, isFlipped: true },
    ],
  },
  {
    id: 'the-whole-motley-crew',
    title: 'The Whole Motley Crew',
    altText:
      'A flamingo, a crocodile captain and a pelican gather on an island under a ribbon that reads “Ahoy, matey!”',
    occasion: INVITATIONS.childBirthday,
    tags: ['island'],
    setting: ISLE_BEACH,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Join our jolly crew' },
    placements: [
      { figure: AHOY_RIBBON, offset: [500, 150], scale: 1.05 },
      { figure: MAMBO, offset: [165, 836], scale: 1.02, shadowRadius: 70 },
      { figure: LADLE, offset: [840, 850], scale: 0.78, isFlipped: true, shadowRadius: 80 },
      { figure: MUDLARK, offset: [490, 860], scale: 1.3, shadowRadius: 130 },
    ],
  },
  {
    id: 'mark-your-map',
    title: 'Mark Your Map',
    altText:
      'A parrot guards a pirate flag on a treasure map, under a ribbon that reads “X marks the spot”',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['map'],
    isPremium: true,
    setting: ISLE_CHART,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    placements: [
      { figure: PLANTED_FLAG, offset: [720, 1020] },
      { figure: NATTER, offset: [390, 1024], scale: 1.25, shadowRadius: 110 },
      { figure: TREASURE_RIBBON, offset: [500, 384], scale: 0.72 },
    ],
  },
  {
    id: 'pirate-playdate',
    title: 'Pirate Playdate',
    altText: 'A boy pirate and a squid play on the deck of a ship',
    occasion: INVITATIONS.gathering,
    tags: ['playdate'],
    setting: ISLE_DECK,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Come and walk the plank' },
    sample: { title: 'Pirate Playdate' },
    placements: [
      { figure: MAKOA, offset: [260, 1272], scale: 1.3, shadowRadius: 110 },
      { figure: OODLES, offset: [755, 1276], scale: 1.15, shadowRadius: 150 },
    ],
  },
]);
