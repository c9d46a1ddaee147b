import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  CLACKETY,
  LOOPSY,
  MARISOL,
  MINUET,
  MUNCHIE,
  OBINNA,
  OOMPH,
} from '@/artwork/drawings/worlds/coralCove/characters';
import { COVE_PEARL_SHELL } from '@/artwork/drawings/worlds/coralCove/pearlShell';
import { COVE_PORTHOLE } from '@/artwork/drawings/worlds/coralCove/porthole';
import {
  PEARL_CLAM,
  SEASHELL_CAKE,
  SHELLEBRATE_RIBBON,
  SPLASH_RIBBON,
} from '@/artwork/drawings/worlds/coralCove/props';
import { COVE_SEABED } from '@/artwork/drawings/worlds/coralCove/seabed';
import { COVE_SHALLOWS } from '@/artwork/drawings/worlds/coralCove/shallows';
import { CORAL_COVE } from '@/artwork/drawings/worlds/coralCove/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CORAL_COVE, [
  {
    id: 'merfolk-get-together',
    title: 'Merfolk Get-Together',
    altText:
      'A mermaid and a mer-boy meet over a cake, under a ribbon that reads “Let’s shellebrate”',
    occasion: INVITATIONS.childBirthday,
    tags: ['merman'],
    setting: COVE_SEABED,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Swim over for cake' },
    placements: [
      { figure: SHELLEBRATE_RIBBON, offset: [500, 612], scale: 0.95 },
      { figure: SEASHELL_CAKE, offset: [500, 1290], scale: 0.85, shadowRadius: 130 },
      { figure: MARISOL, offset: [260, 1240], scale: 1.25 },
      { figure: OBINNA, offset: [745, 1240], scale: 1.25, isFlipped: true },
    ],
  },
  {
    id: 'mermaid-and-dolphin',
    title: 'Mermaid and Dolphin',
    altText: 'A mermaid waves to a leaping dolphin under a giant scallop shell',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: COVE_PEARL_SHELL,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Let’s be mermaids' },
    placements: [
      { figure: LOOPSY, offset: [710, 1210], scale: 1.1, isFlipped: true, rotation: 6 },
      { figure: MARISOL, offset: [290, 1335], scale: 1.4 },
      { figure: PEARL_CLAM, offset: [640, 1360], scale: 0.7, shadowRadius: 90 },
    ],
  },
  {
    id: 'mermaid-portrait',
    title: 'Mermaid Portrait',
    altText: 'A mermaid and a seahorse float beside an oval picture on a reef',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: COVE_SHALLOWS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Making waves and growing up' },
    placements: [
      {
        box: { x: 260, y: 250, width: 480, height: 580 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: OBINNA, offset: [530, 850], scale: 1.5 }],
      },
      { figure: MARISOL, offset: [175, 890], scale: 0.92 },
      { figure: MINUET, offset: [830, 870], scale: 0.9, isFlipped: true },
    ],
  },
  {
    id: 'shark-reef-rumpus',
    title: 'Shark Reef Rumpus',
    altText:
      'A shark and a pufferfish in party hats swim under a ribbon that reads “Make a splash!”',
    occasion: INVITATIONS.childBirthday,
    tags: ['pool party'],
    isPremium: true,
    setting: COVE_SHALLOWS,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Chomp, chomp, hooray' },
    placements: [
      { figure: SPLASH_RIBBON, offset: [500, 300] },
      { figure: MUNCHIE, offset: [350, 830], scale: 1.25, rotation: -5 },
      { figure: OOMPH, offset: [790, 780], scale: 0.9, isFlipped: true, rotation: 6 },
    ],
  },
  {
    id: 'mermaid-at-the-porthole',
    title: 'Mermaid at the Porthole',
    altText: 'A mermaid and a little seahorse wave through a submarine porthole',
    occasion: SAVE_THE_DATES.childBirthday,
    tags: ['submarine'],
    setting: COVE_PORTHOLE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    placements: [
      { figure: MARISOL, offset: [480, 1000], scale: 1.5 },
      { figure: MINUET, offset: [700, 985], scale: 0.58, isFlipped: true },
    ],
  },
  {
    id: 'porthole-snapshot',
    title: 'Porthole Snapshot',
    altText: 'A crab and a pufferfish flank a picture framed by a submarine porthole',
    occasion: INVITATIONS.childBirthday,
    tags: ['submarine'],
    isPremium: true,
    setting: COVE_PORTHOLE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Dive, dive, dive' },
    placements: [
      {
        box: { x: 150, y: 366, width: 700, height: 700 },
        outline: 'oval',
        frameColor: COLORS.cream,
        fill: COLORS.mint,
        picture: [{ figure: LOOPSY, offset: [500, 990], scale: 1.45 }],
      },
      { figure: CLACKETY, offset: [190, 1120], scale: 0.8, rotation: 14 },
      { figure: OOMPH, offset: [830, 1130], scale: 0.8, isFlipped: true },
    ],
  },
]);
