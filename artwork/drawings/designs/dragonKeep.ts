import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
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
  ARCHERY_TARGET,
  HEAR_YE_RIBBON,
  JEWEL_CHEST,
  SPECKLED_EGG_NEST,
  SPELLBOOK_STACK,
  TURRET_CAKE,
} from '@/artwork/drawings/worlds/dragonKeep/props';
import { CANDLE_LIGHTER } from '@/artwork/drawings/worlds/dragonKeep/scene';
import { WIZARD_STUDY } from '@/artwork/drawings/worlds/dragonKeep/study';
import { TOURNEY_FIELD } from '@/artwork/drawings/worlds/dragonKeep/tourneyField';
import { DRAGON_KEEP } from '@/artwork/drawings/worlds/dragonKeep/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(DRAGON_KEEP, CANDLE_LIGHTER),
  ...createCharacterDesigns(DRAGON_KEEP, [
    {
      id: 'smolderbys-hoard',
      title: 'Smolderby’s Hoard',
      altText: 'A smiling dragon guards a chest of jewels in a cave full of gold',
      occasion: INVITATIONS.childBirthday,
      tags: ['treasure'],
      isFeatured: true,
      leadCharacter: SMOLDERBY,
      setting: TREASURE_CAVE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'A day to treasure' },
      placements: [
        { figure: SMOLDERBY, offset: [460, 1050], scale: 1.32, shadowRadius: 200 },
        { figure: JEWEL_CHEST, offset: [780, 1056], scale: 0.9, shadowRadius: 110 },
      ],
    },
    {
      id: 'sizzlet-hatches',
      title: 'Sizzlet Hatches',
      altText:
        'A baby wyvern with an eggshell on its head stands beside a nest in a cave full of gold',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: SIZZLET,
      setting: TREASURE_CAVE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our little dragon' },
      placements: [
        { figure: SPECKLED_EGG_NEST, offset: [770, 1046] },
        { figure: SIZZLET, offset: [420, 1052], scale: 1.6, shadowRadius: 140 },
      ],
    },
    {
      id: 'quillon-on-watch',
      title: 'Quillon on Watch',
      altText: 'A griffin stands on a castle wall under a ribbon that reads “Hear Ye, Hear Ye!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: QUILLON,
      setting: BATTLEMENTS,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Swoop in for a celebration' },
      placements: [
        { figure: HEAR_YE_RIBBON, offset: [500, 130] },
        { figure: QUILLON, offset: [530, 808], scale: 1.45, shadowRadius: 190 },
      ],
    },
    {
      id: 'solenne-rises',
      title: 'Solenne Rises',
      altText: 'A phoenix rises above a castle wall with its wings spread',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: SOLENNE,
      setting: BATTLEMENTS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Another year brighter' },
      placements: [{ figure: SOLENNE, offset: [500, 745], scale: 1.6 }],
    },
    {
      id: 'pumbles-picnic',
      title: 'Pumble’s Picnic',
      altText: 'A mossy troll offers a flower to a gnome in a field below a castle',
      occasion: INVITATIONS.gathering,
      tags: ['playdate'],
      leadCharacter: PUMBLE,
      setting: TOURNEY_FIELD,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Stomp over and play' },
      sample: { title: 'A Castle Playdate' },
      placements: [
        { figure: PUMBLE, offset: [360, 1320], scale: 1.45, shadowRadius: 170 },
        { figure: RADISH, offset: [790, 1330], scale: 0.85, isFlipped: true, shadowRadius: 90 },
      ],
    },
    {
      id: 'radish-lights-the-way',
      title: 'Radish Lights the Way',
      altText: 'A gnome lifts a lantern over a chest of jewels in a crystal cave',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: RADISH,
      setting: TREASURE_CAVE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'There’s gnome party like it' },
      placements: [
        { figure: JEWEL_CHEST, offset: [750, 1056], scale: 0.95, shadowRadius: 115 },
        { figure: RADISH, offset: [410, 1056], scale: 1.5, shadowRadius: 140 },
      ],
    },
    {
      id: 'parsnips-tournament',
      title: 'Parsnip’s Tournament',
      altText:
        'A donkey in a starred saddlecloth trots up to a castle-shaped cake in a tournament field',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: PARSNIP,
      setting: TOURNEY_FIELD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Joust in time for cake' },
      placements: [
        { figure: TURRET_CAKE, offset: [800, 1330], scale: 0.9, shadowRadius: 100 },
        { figure: PARSNIP, offset: [390, 1320], scale: 1.5, shadowRadius: 210 },
      ],
    },
    {
      id: 'snortimer-the-jester',
      title: 'Snortimer the Jester',
      altText:
        'A boar in a jester’s cap winks on a castle wall under a ribbon that reads “Hear Ye, Hear Ye!”',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: SNORTIMER,
      setting: BATTLEMENTS,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Never a boar-ing moment' },
      placements: [
        { figure: HEAR_YE_RIBBON, offset: [500, 140] },
        { figure: SNORTIMER, offset: [500, 808], scale: 1.55, shadowRadius: 220 },
      ],
    },
    {
      id: 'sanaa-the-brave',
      title: 'Sanaa the Brave',
      altText:
        'A girl knight with cornrows raises a wooden sword beside an archery target below a castle',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SANAA,
      setting: TOURNEY_FIELD,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Calling all brave knights' },
      sample: { title: 'Nia turns six' },
      placements: [
        { figure: ARCHERY_TARGET, offset: [790, 1310], scale: 1.05, shadowRadius: 100 },
        { figure: SANAA, offset: [390, 1325], scale: 1.6, shadowRadius: 140 },
      ],
    },
    {
      id: 'raffertys-first-spell',
      title: 'Rafferty’s First Spell',
      altText: 'A freckled boy wizard waves a wand beside a stack of spellbooks in a study',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: RAFFERTY,
      setting: WIZARD_STUDY,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Come and stay a spell' },
      placements: [
        { figure: SPELLBOOK_STACK, offset: [720, 1320], scale: 1.05, shadowRadius: 120 },
        { figure: RAFFERTY, offset: [420, 1330], scale: 1.38, shadowRadius: 120 },
      ],
    },
  ]),
];
