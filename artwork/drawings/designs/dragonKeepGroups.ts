import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BATTLEMENTS } from '@/artwork/drawings/worlds/dragonKeep/battlements';
import { TREASURE_CAVE } from '@/artwork/drawings/worlds/dragonKeep/cave';
import {
  PARSNIP,
  PUMBLE,
  QUILLON,
  RADISH,
  RAFFERTY,
  SANAA,
  SIZZLET,
  SMOLDERBY,
  SNORTIMER,
  SOLENNE,
} from '@/artwork/drawings/worlds/dragonKeep/characters';
import {
  JEWEL_CHEST,
  QUEST_RIBBON,
  SPECKLED_EGG_NEST,
  TURRET_CAKE,
} from '@/artwork/drawings/worlds/dragonKeep/props';
import { WIZARD_STUDY } from '@/artwork/drawings/worlds/dragonKeep/study';
import { TOURNEY_FIELD } from '@/artwork/drawings/worlds/dragonKeep/tourneyField';
import { DRAGON_KEEP } from '@/artwork/drawings/worlds/dragonKeep/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

const { lilac, sky, white } = COLORS;

export const DESIGNS = createCharacterDesigns(DRAGON_KEEP, [
  {
    id: 'knight-meets-dragon',
    title: 'Knight Meets Dragon',
    altText:
      'A dragon and a girl knight stand on a castle wall under a ribbon that reads “A Quest Awaits!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BATTLEMENTS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Adventurers wanted' },
    placements: [
      { figure: QUEST_RIBBON, offset: [500, 130] },
      { figure: SMOLDERBY, offset: [400, 812], scale: 1.12, shadowRadius: 170 },
      { figure: SANAA, offset: [720, 814], scale: 1.02, shadowRadius: 90 },
    ],
  },
  {
    id: 'spell-school-graduate',
    title: 'Spell School Graduate',
    altText: 'A griffin and a boy wizard stand in a study lined with books and potions',
    occasion: INVITATIONS.graduation,
    tags: ['preschool'],
    setting: WIZARD_STUDY,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Preschool was magical' },
    placements: [
      { figure: QUILLON, offset: [350, 1320], scale: 1.1, shadowRadius: 150 },
      { figure: RAFFERTY, offset: [720, 1330], scale: 1.12, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'the-royal-procession',
    title: 'The Royal Procession',
    altText:
      'A donkey, a boar jester and a girl knight parade through a field as a phoenix flies overhead',
    occasion: SAVE_THE_DATES.childBirthday,
    setting: TOURNEY_FIELD,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Hear ye! Save the date' },
    placements: [
      { figure: SOLENNE, offset: [470, 880], scale: 0.58, rotation: 8 },
      { figure: PARSNIP, offset: [230, 1290], scale: 0.98, shadowRadius: 140 },
      { figure: SANAA, offset: [810, 1330], scale: 1.02, shadowRadius: 90 },
      { figure: SNORTIMER, offset: [530, 1340], scale: 0.8, shadowRadius: 120 },
    ],
  },
  {
    id: 'a-dragon-egg-is-due',
    title: 'A Dragon Egg Is Due',
    altText: 'A baby wyvern waits beside a nest of dragon eggs in a wizard’s study',
    occasion: INVITATIONS.babyShower,
    setting: WIZARD_STUDY,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'Someone is about to hatch' },
    placements: [
      { figure: SPECKLED_EGG_NEST, offset: [690, 1326], scale: 1.5 },
      { figure: SIZZLET, offset: [340, 1326], scale: 1.25, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'hero-of-the-keep',
    title: 'Hero of the Keep',
    altText:
      'A knight and a wizard flank an arched picture on a castle wall under a ribbon that reads “A Quest Awaits!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BATTLEMENTS,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Join the quest' },
    placements: [
      { figure: QUEST_RIBBON, offset: [500, 120] },
      {
        box: { x: 280, y: 250, width: 440, height: 540 },
        outline: 'arch',
        frameColor: white,
        fill: sky,
        picture: [{ figure: SMOLDERBY, offset: [410, 900], scale: 1.3 }],
      },
      { figure: SANAA, offset: [160, 820], scale: 0.85, isFlipped: true, shadowRadius: 70 },
      { figure: RAFFERTY, offset: [830, 820], scale: 0.8, shadowRadius: 70 },
    ],
  },
  {
    id: 'our-greatest-treasure',
    title: 'Our Greatest Treasure',
    altText: 'A dragon and a chest of jewels flank a round picture in a cave full of gold',
    occasion: INVITATIONS.firstBirthday,
    setting: TREASURE_CAVE,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'One legendary year' },
    placements: [
      {
        box: { x: 250, y: 430, width: 540, height: 540 },
        outline: 'oval',
        frameColor: white,
        fill: lilac,
        picture: [{ figure: SIZZLET, offset: [520, 1010], scale: 1.5 }],
      },
      { figure: SMOLDERBY, offset: [170, 1066], scale: 0.64, shadowRadius: 100 },
      { figure: JEWEL_CHEST, offset: [800, 1064], scale: 0.8, shadowRadius: 100 },
    ],
  },
  {
    id: 'feast-at-the-keep',
    title: 'Feast at the Keep',
    altText: 'A troll and a gnome stand by a castle-shaped cake in a wizard’s study',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: WIZARD_STUDY,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'You are summoned to a feast' },
    placements: [
      { figure: PUMBLE, offset: [270, 1326], scale: 1.05, shadowRadius: 120 },
      { figure: TURRET_CAKE, offset: [570, 1340], scale: 0.85, shadowRadius: 100 },
      { figure: RADISH, offset: [780, 1326], scale: 1.02, shadowRadius: 90 },
    ],
  },
]);
