import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BIRTHDAY_CAKE } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { ISLE_BEACH } from '@/artwork/drawings/worlds/treasureIsle/beach';
import {
  LADLE,
  LANYARD,
  MAKOA,
  MIZZEN,
  MUDLARK,
} from '@/artwork/drawings/worlds/treasureIsle/characters';
import { ISLE_CHART } from '@/artwork/drawings/worlds/treasureIsle/chart';
import { ISLE_DECK } from '@/artwork/drawings/worlds/treasureIsle/deck';
import { ISLE_GROTTO } from '@/artwork/drawings/worlds/treasureIsle/grotto';
import { DECK_BARREL, LOOT_CHEST } from '@/artwork/drawings/worlds/treasureIsle/props';
import { TREASURE_ISLE } from '@/artwork/drawings/worlds/treasureIsle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(TREASURE_ISLE, [
  {
    id: 'yo-ho-ho-birthday',
    title: 'Yo Ho Ho, Birthday',
    altText: 'A crocodile captain admires a birthday cake on a barrel',
    occasion: CARDS.childBirthday,
    setting: ISLE_DECK,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Happy Birthday, Matey!', footer: 'Yo ho ho and a slice of cake' },
    placements: [
      { figure: DECK_BARREL, offset: [770, 1268], scale: 1.15, shadowRadius: 120 },
      { figure: BIRTHDAY_CAKE, offset: [770, 1052], scale: 0.85 },
      { figure: MUDLARK, offset: [330, 1272], scale: 1.45, shadowRadius: 150 },
    ],
  },
  {
    id: 'you-arrr-a-treasure',
    title: 'You Arrr a Treasure',
    altText: 'An otter and a treasure chest flank an oval picture in a sea cave',
    occasion: CARDS.thankYou,
    setting: ISLE_GROTTO,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Thanks, Matey!', footer: 'You arrr a real treasure' },
    placements: [
      {
        box: { x: 275, y: 665, width: 450, height: 550 },
        outline: 'oval',
        frameColor: COLORS.yellow,
        fill: COLORS.mint,
        picture: [{ figure: MAKOA, offset: [505, 1300], scale: 1.55 }],
      },
      { figure: LANYARD, offset: [190, 1284], shadowRadius: 90 },
      { figure: LOOT_CHEST, offset: [800, 1288], scale: 0.85, shadowRadius: 130 },
    ],
  },
  {
    id: 'back-on-deck-soon',
    title: 'Back on Deck Soon',
    altText: 'A ship’s rat brings a wedge of cheese to a pelican on a palm island',
    occasion: CARDS.getWell,
    isPremium: true,
    setting: ISLE_BEACH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Get Well Soon', footer: 'You’ll be shipshape in no time' },
    placements: [
      { figure: LADLE, offset: [750, 850], scale: 1.35, isFlipped: true, shadowRadius: 130 },
      { figure: MIZZEN, offset: [260, 852], scale: 1.1, shadowRadius: 100 },
    ],
  },
  {
    id: 'captain-of-our-crew',
    title: 'Captain of Our Crew',
    altText: 'A big crocodile captain and a little one stand together on a treasure map',
    occasion: CARDS.fathersDay,
    tags: ['map'],
    setting: ISLE_CHART,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Happy Father’s Day', footer: 'to the captain of our crew' },
    placements: [
      { figure: MUDLARK, offset: [620, 1024], scale: 1.5, isFlipped: true, shadowRadius: 150 },
      { figure: MUDLARK, offset: [270, 1034], scale: 0.72, shadowRadius: 70 },
    ],
  },
]);
