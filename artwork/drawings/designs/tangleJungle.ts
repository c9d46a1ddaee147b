import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { JUNGLE_CANOPY } from '@/artwork/drawings/worlds/tangleJungle/canopy';
import {
  LARIAT,
  LOQUAT,
  LYCHEE,
  MARACA,
  MASALA,
  MELLOW,
  MOSEY,
  MOTLEY,
  NIKHIL,
  OKRA,
} from '@/artwork/drawings/worlds/tangleJungle/characters';
import { JUNGLE_CLEARING } from '@/artwork/drawings/worlds/tangleJungle/clearing';
import { JUNGLE_FALLS } from '@/artwork/drawings/worlds/tangleJungle/falls';
import {
  FALLEN_TRUNK,
  FRUIT_FEAST,
  GO_BANANAS_RIBBON,
  JUNGLE_BONGOS,
  MORPHO_PAIR,
  SLOTH_BOUGH,
} from '@/artwork/drawings/worlds/tangleJungle/props';
import { JUNGLE_ROPE_BRIDGE } from '@/artwork/drawings/worlds/tangleJungle/ropeBridge';
import { JUNGLE_JAM } from '@/artwork/drawings/worlds/tangleJungle/scene';
import { TANGLE_JUNGLE } from '@/artwork/drawings/worlds/tangleJungle/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(TANGLE_JUNGLE, JUNGLE_JAM),
  ...createCharacterDesigns(TANGLE_JUNGLE, [
    {
      id: 'loquat-goes-bananas',
      title: 'Loquat Goes Bananas',
      altText:
        'A monkey skips over a rope bridge with a banana, under a ribbon that reads “Go bananas!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: LOQUAT,
      setting: JUNGLE_ROPE_BRIDGE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Come and monkey around' },
      placements: [
        { figure: GO_BANANAS_RIBBON, offset: [500, 400], scale: 0.95 },
        { figure: LOQUAT, offset: [520, 1000], scale: 1.48 },
      ],
    },
    {
      id: 'masalas-mighty-roar',
      title: 'Masala’s Mighty Roar',
      altText: 'A tiger cub in a party hat stands by a pair of drums in a frame of jungle leaves',
      occasion: INVITATIONS.childBirthday,
      isFeatured: true,
      leadCharacter: MASALA,
      setting: JUNGLE_CLEARING,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Prowl on over' },
      placements: [
        { figure: JUNGLE_BONGOS, offset: [790, 1274], scale: 0.9, shadowRadius: 110 },
        { figure: MASALA, offset: [420, 1266], scale: 1.58, shadowRadius: 220 },
        { figure: MORPHO_PAIR, offset: [230, 790], scale: 0.8 },
      ],
    },
    {
      id: 'mosey-hangs-out',
      title: 'Mosey Hangs Out',
      altText: 'A sloth in a flower crown hangs from a branch above a bowl of tropical fruit',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: MOSEY,
      setting: JUNGLE_CLEARING,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Come and hang out' },
      placements: [
        { figure: SLOTH_BOUGH, offset: [500, 690] },
        { figure: MOSEY, offset: [440, 690], scale: 1.55 },
        { figure: FRUIT_FEAST, offset: [250, 1290], scale: 0.75, shadowRadius: 100 },
        { figure: GIFT_STACK, offset: [760, 1286], scale: 0.7, shadowRadius: 90 },
      ],
    },
    {
      id: 'maracas-treetop-fiesta',
      title: 'Maraca’s Treetop Fiesta',
      altText: 'A toucan in a party hat perches on a branch above a hanging sign',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: MARACA,
      setting: JUNGLE_CANOPY,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Toucan come to my party' },
      placements: [
        { figure: MARACA, offset: [460, 746], scale: 1.52 },
        { figure: MORPHO_PAIR, offset: [730, 600], scale: 0.9 },
      ],
    },
    {
      id: 'lychees-panda-monium',
      title: 'Lychee’s Panda-monium',
      altText: 'A panda sits on a rope bridge between bamboo canes, holding a leafy shoot',
      occasion: INVITATIONS.childBirthday,
      tags: ['bamboo'],
      leadCharacter: LYCHEE,
      setting: JUNGLE_ROPE_BRIDGE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'It’s going to be panda-monium' },
      placements: [
        { figure: LYCHEE, offset: [485, 1002], scale: 1.6 },
        { figure: MORPHO_PAIR, offset: [190, 560], scale: 0.85 },
      ],
    },
    {
      id: 'lariats-reptile-party',
      title: 'Lariat’s Reptile Party',
      altText: 'A coiled snake and a chameleon on a log wear party hats beside a waterfall',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: LARIAT,
      setting: JUNGLE_FALLS,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Slither on over' },
      placements: [
        {
          figure: FALLEN_TRUNK,
          offset: [760, 1280],
          scale: 0.68,
          isFlipped: true,
          shadowRadius: 190,
        },
        { figure: MOTLEY, offset: [750, 1208], scale: 0.85, isFlipped: true },
        { figure: LARIAT, offset: [350, 1276], scale: 1.52, shadowRadius: 220 },
      ],
    },
    {
      id: 'motleys-true-colors',
      title: 'Motley’s True Colors',
      altText: 'A striped chameleon in a party hat walks along a branch towards two butterflies',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: MOTLEY,
      setting: JUNGLE_CANOPY,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Wear your brightest colors' },
      placements: [
        { figure: MOTLEY, offset: [500, 746], scale: 1.6 },
        { figure: MORPHO_PAIR, offset: [290, 330], scale: 0.95 },
      ],
    },
    {
      id: 'mellows-capy-birthday',
      title: 'Mellow’s Capy Birthday',
      altText: 'A capybara balances a tangerine on its head beside a bowl of fruit and a waterfall',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: MELLOW,
      setting: JUNGLE_FALLS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Don’t worry, be capy' },
      placements: [
        { figure: MELLOW, offset: [380, 1270], scale: 1.6, shadowRadius: 240 },
        { figure: FRUIT_FEAST, offset: [790, 1284], scale: 0.95, shadowRadius: 120 },
      ],
    },
    {
      id: 'okra-beats-the-drum',
      title: 'Okra Beats the Drum',
      altText: 'A gorilla in a flower crown waves beside a pair of drums on a rope bridge',
      occasion: INVITATIONS.childBirthday,
      tags: ['drums'],
      leadCharacter: OKRA,
      setting: JUNGLE_ROPE_BRIDGE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Drumroll, please' },
      placements: [
        { figure: OKRA, offset: [400, 998], scale: 1.55 },
        { figure: JUNGLE_BONGOS, offset: [730, 998], scale: 1.15 },
      ],
    },
    {
      id: 'nikhils-expedition',
      title: 'Nikhil’s Expedition',
      altText:
        'A boy explorer in glasses lifts a magnifying glass to butterflies by a waterfall, watched by a toucan',
      occasion: INVITATIONS.childBirthday,
      tags: ['explorer', 'adventure'],
      isPremium: true,
      leadCharacter: NIKHIL,
      setting: JUNGLE_FALLS,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Explorers wanted' },
      placements: [
        { figure: NIKHIL, offset: [310, 1276], scale: 1.6, shadowRadius: 130 },
        { figure: MARACA, offset: [790, 1284], scale: 0.85, isFlipped: true, shadowRadius: 90 },
        { figure: MORPHO_PAIR, offset: [660, 760] },
      ],
    },
  ]),
];
