import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  TACKLETON,
  TEMI,
  TORBEN,
  TORRENS,
  TUCKETT,
  VOLLEY,
  WATTLE,
  WOOLSEY,
  XOCHI,
  YARRA,
} from '@/artwork/drawings/worlds/championField/characters';
import { GYMNASIUM } from '@/artwork/drawings/worlds/championField/gymnasium';
import {
  BALANCE_BEAM,
  GO_TEAM_HEADLINE,
  GOLD_TROPHY,
  MATCH_BALL,
  ROUND_TRAMPOLINE,
  SOCCER_GOAL,
  SPLASH_HEADLINE,
} from '@/artwork/drawings/worlds/championField/props';
import { RUNNING_TRACK } from '@/artwork/drawings/worlds/championField/runningTrack';
import { VICTORY_PODIUM } from '@/artwork/drawings/worlds/championField/scene';
import { STADIUM } from '@/artwork/drawings/worlds/championField/stadium';
import { SWIMMING_POOL } from '@/artwork/drawings/worlds/championField/swimmingPool';
import { CHAMPION_FIELD } from '@/artwork/drawings/worlds/championField/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(CHAMPION_FIELD, VICTORY_PODIUM),
  ...createCharacterDesigns(CHAMPION_FIELD, [
    {
      id: 'yarras-slam-dunk',
      title: 'Yarra’s Slam Dunk',
      altText: 'A kangaroo with a joey in her pouch lines up a basketball shot in a gym',
      occasion: INVITATIONS.childBirthday,
      tags: ['basketball'],
      leadCharacter: YARRA,
      setting: GYMNASIUM,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'It’s a slam dunk' },
      placements: [{ figure: YARRA, offset: [590, 1276], scale: 1.48, shadowRadius: 210 }],
    },
    {
      id: 'wattle-on-the-beam',
      title: 'Wattle on the Beam',
      altText: 'A koala gymnast twirls a ribbon on a balance beam',
      occasion: INVITATIONS.childBirthday,
      tags: ['gymnastics'],
      leadCharacter: WATTLE,
      setting: GYMNASIUM,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Tumble on over' },
      placements: [
        { figure: BALANCE_BEAM, offset: [570, 1284], scale: 1.15 },
        { figure: WATTLE, offset: [650, 1146], scale: 1.26 },
      ],
    },
    {
      id: 'tuckett-at-bat',
      title: 'Tuckett at Bat',
      altText: 'A wombat in a baseball uniform raises his bat beside a trophy below a scoreboard',
      occasion: INVITATIONS.childBirthday,
      tags: ['baseball', 't-ball'],
      leadCharacter: TUCKETT,
      setting: STADIUM,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Batter up!' },
      placements: [
        { figure: GOLD_TROPHY, offset: [810, 1274], shadowRadius: 100 },
        { figure: TUCKETT, offset: [370, 1278], scale: 1.6, shadowRadius: 160 },
      ],
    },
    {
      id: 'platypus-pool-party',
      title: 'Platypus Pool Party',
      altText: 'A platypus in a swim cap and ring cheers beside a pool, below the word “Splash!”',
      occasion: INVITATIONS.childBirthday,
      tags: ['swimming', 'pool party'],
      leadCharacter: TORRENS,
      setting: SWIMMING_POOL,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Dive on in' },
      placements: [
        { figure: TORRENS, offset: [490, 800], scale: 1.5, shadowRadius: 140 },
        { figure: SPLASH_HEADLINE, offset: [480, 212], scale: 0.98, rotation: -4 },
      ],
    },
    {
      id: 'touchdown-bison',
      title: 'Touchdown Bison',
      altText:
        'A bison holds up a football below a stadium scoreboard, beside a pennant that reads “Go, team!”',
      occasion: INVITATIONS.childBirthday,
      tags: ['football'],
      isPremium: true,
      leadCharacter: TACKLETON,
      setting: STADIUM,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Down, set, party!' },
      placements: [
        { figure: TACKLETON, offset: [260, 1278], scale: 1.5, shadowRadius: 170 },
        { figure: GO_TEAM_HEADLINE, offset: [760, 1010], scale: 0.68 },
      ],
    },
    {
      id: 'woolseys-karate-kick',
      title: 'Woolsey’s Karate Kick',
      altText: 'A ram in a karate uniform kicks beside a trophy in a gym',
      occasion: INVITATIONS.childBirthday,
      tags: ['karate', 'martial arts'],
      isPremium: true,
      leadCharacter: WOOLSEY,
      setting: GYMNASIUM,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Kick off the fun' },
      placements: [
        { figure: GOLD_TROPHY, offset: [810, 1272], scale: 1.1, shadowRadius: 110 },
        { figure: WOOLSEY, offset: [440, 1276], scale: 1.55, shadowRadius: 120 },
      ],
    },
    {
      id: 'game-set-goose',
      title: 'Game, Set, Goose',
      altText: 'A goose in sneakers holds up a tennis racket inside a running track',
      occasion: SAVE_THE_DATES.childBirthday,
      tags: ['tennis'],
      leadCharacter: VOLLEY,
      setting: RUNNING_TRACK,
      typePairing: TYPE_PAIRINGS.retro,
      placements: [{ figure: VOLLEY, offset: [450, 1004], scale: 1.42, shadowRadius: 150 }],
    },
    {
      id: 'xochis-big-bounce',
      title: 'Xochi’s Big Bounce',
      altText: 'A laughing axolotl bounces high above a trampoline in a gym',
      occasion: INVITATIONS.childBirthday,
      tags: ['trampoline', 'jump'],
      isPremium: true,
      leadCharacter: XOCHI,
      setting: GYMNASIUM,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Jump, bounce, flip' },
      placements: [
        { figure: ROUND_TRAMPOLINE, offset: [600, 1288], scale: 1.2, shadowRadius: 290 },
        { figure: XOCHI, offset: [630, 1110], scale: 1.35, rotation: 6 },
      ],
    },
    {
      id: 'temi-takes-the-lead',
      title: 'Temi Takes the Lead',
      altText: 'A girl with a running blade sprints toward a trophy inside a running track',
      occasion: INVITATIONS.childBirthday,
      tags: ['running', 'track', 'prosthetic'],
      leadCharacter: TEMI,
      setting: RUNNING_TRACK,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Ready, set, go!' },
      placements: [
        { figure: GOLD_TROPHY, offset: [740, 1000], scale: 0.9, shadowRadius: 90 },
        { figure: TEMI, offset: [380, 1006], scale: 1.34, shadowRadius: 110 },
      ],
    },
    {
      id: 'torben-scores',
      title: 'Torben Scores',
      altText: 'A laughing boy kicks a soccer ball toward a goal below a scoreboard',
      occasion: INVITATIONS.childBirthday,
      tags: ['soccer'],
      leadCharacter: TORBEN,
      setting: STADIUM,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Let’s kick it' },
      placements: [
        { figure: SOCCER_GOAL, offset: [740, 1200], scale: 1.1 },
        { figure: TORBEN, offset: [290, 1278], scale: 1.6, shadowRadius: 110 },
        { figure: MATCH_BALL, offset: [560, 1230], scale: 1.05 },
      ],
    },
  ]),
];
