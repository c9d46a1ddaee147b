import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BATTLEMENTS } from '@/artwork/drawings/worlds/dragonKeep/battlements';
import { TREASURE_CAVE } from '@/artwork/drawings/worlds/dragonKeep/cave';
import {
  QUILLON,
  RAFFERTY,
  SANAA,
  SIZZLET,
  SMOLDERBY,
} from '@/artwork/drawings/worlds/dragonKeep/characters';
import { SPELLBOOK_STACK, TURRET_CAKE } from '@/artwork/drawings/worlds/dragonKeep/props';
import { WIZARD_STUDY } from '@/artwork/drawings/worlds/dragonKeep/study';
import { TOURNEY_FIELD } from '@/artwork/drawings/worlds/dragonKeep/tourneyField';
import { DRAGON_KEEP } from '@/artwork/drawings/worlds/dragonKeep/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { coral, white } = COLORS;

export const DESIGNS = createCharacterDesigns(DRAGON_KEEP, [
  {
    id: 'dragon-size-wishes',
    title: 'Dragon-Size Wishes',
    altText: 'A dragon stands beside a castle-shaped cake in a field below a castle',
    occasion: CARDS.childBirthday,
    setting: TOURNEY_FIELD,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Happy Birthday!', footer: 'Let me help with those candles' },
    placements: [
      { figure: SMOLDERBY, offset: [400, 1325], scale: 1.42, shadowRadius: 210 },
      { figure: TURRET_CAKE, offset: [770, 1335], scale: 0.95, shadowRadius: 110 },
    ],
  },
  {
    id: 'a-knight-to-remember',
    title: 'A Knight to Remember',
    altText: 'A knight and a baby wyvern flank an arched picture in a cave full of gold',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: TREASURE_CAVE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { greeting: 'Thank You', footer: 'for joining my quest' },
    placements: [
      {
        box: { x: 280, y: 450, width: 440, height: 560 },
        outline: 'arch',
        frameColor: white,
        fill: coral,
        picture: [{ figure: QUILLON, offset: [410, 1090], scale: 1.45 }],
      },
      { figure: SANAA, offset: [180, 1066], scale: 0.88, isFlipped: true, shadowRadius: 80 },
      { figure: SIZZLET, offset: [810, 1066], scale: 0.8, shadowRadius: 70 },
    ],
  },
  {
    id: 'dad-the-legend',
    title: 'Dad the Legend',
    altText: 'A dragon and a baby wyvern stand together on a castle wall',
    occasion: CARDS.fathersDay,
    setting: BATTLEMENTS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { greeting: 'Happy Father’s Day', footer: 'You’re the stuff of legends' },
    placements: [
      { figure: SMOLDERBY, offset: [420, 812], scale: 1.35, shadowRadius: 200 },
      { figure: SIZZLET, offset: [750, 816], scale: 0.72, shadowRadius: 70 },
    ],
  },
  {
    id: 'a-wizard-of-a-teacher',
    title: 'A Wizard of a Teacher',
    altText: 'A boy wizard and a baby wyvern stand beside a stack of spellbooks in a study',
    occasion: CARDS.teacher,
    setting: WIZARD_STUDY,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Best Teacher Ever', footer: 'You make learning magical' },
    placements: [
      { figure: RAFFERTY, offset: [260, 1326], scale: 1.1, shadowRadius: 100 },
      { figure: SPELLBOOK_STACK, offset: [500, 1340], scale: 0.95, shadowRadius: 110 },
      { figure: SIZZLET, offset: [750, 1326], scale: 0.9, shadowRadius: 80 },
    ],
  },
]);
