import { AXOLOTL } from '@/artwork/drawings/species/axolotl';
import { BISON } from '@/artwork/drawings/species/bison';
import { createChild, HAIR_STYLES, type HairStyle } from '@/artwork/drawings/species/child';
import { GOOSE } from '@/artwork/drawings/species/goose';
import { KANGAROO } from '@/artwork/drawings/species/kangaroo';
import { KOALA } from '@/artwork/drawings/species/koala';
import { PLATYPUS } from '@/artwork/drawings/species/platypus';
import { RAM } from '@/artwork/drawings/species/ram';
import { WOMBAT } from '@/artwork/drawings/species/wombat';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  BASEBALL_BAT,
  BASKETBALL_DRAWING,
  FOOTBALL_DRAWING,
  GYMNASTICS_RIBBON,
  TENNIS_RACKET,
} from './equipment';
import {
  BASEBALL_CAP,
  BASEBALL_UNIFORM,
  createBladeRunnerLegs,
  createSweatband,
  createTeamKit,
  KARATE_UNIFORM,
  LEOTARD,
  SWIM_CAP,
  SWIMSUIT,
} from './kits';

const { butter, forest, navy, plum, rose, teal, white, yellow } = COLORS;

const RUNNER_SKIN = '#a96c45';

const HIGH_PUFF: HairStyle = {
  back: [
    { center: [-4, -112], radius: [58, 50], lobeCount: 12, lobeDepth: 0.1 },
    { center: [0, -14], radius: [82, 70] },
  ],
  fringe: '-80,2! -66,-54 0,-82 66,-54 80,2! 52,-34 2,-46 -50,-34',
};

export const YARRA: FreeformCharacter = {
  name: 'Yarra',
  species: KANGAROO,
  expression: 'joy',
  hat: createSweatband(teal),
  heldItem: { ball: { parts: BASKETBALL_DRAWING, offset: [26, -46], rotation: 20, scale: 0.86 } },
};

export const WATTLE: BipedCharacter = {
  name: 'Wattle',
  species: KOALA,
  expression: 'joy',
  pose: 'skip',
  outfit: LEOTARD,
  heldItem: GYMNASTICS_RIBBON,
};

export const TUCKETT: BipedCharacter = {
  name: 'Tuckett',
  species: WOMBAT,
  expression: 'wink',
  pose: 'handOnHip',
  outfit: BASEBALL_UNIFORM,
  hat: BASEBALL_CAP,
  heldItem: BASEBALL_BAT,
};

export const TORRENS: BipedCharacter = {
  name: 'Torrens',
  species: PLATYPUS,
  expression: 'joy',
  pose: 'cheer',
  outfit: SWIMSUIT,
  hat: SWIM_CAP,
};

export const TACKLETON: BipedCharacter = {
  name: 'Tackleton',
  species: BISON,
  expression: 'joy',
  pose: 'wave',
  outfit: createTeamKit({ color: yellow, trimColor: forest, shortsColor: forest }),
  heldItem: { ball: { parts: FOOTBALL_DRAWING, offset: [26, -30], rotation: -50, scale: 0.9 } },
};

export const WOOLSEY: BipedCharacter = {
  name: 'Woolsey',
  species: RAM,
  expression: 'smile',
  pose: 'skip',
  outfit: KARATE_UNIFORM,
};

export const VOLLEY: FreeformCharacter = {
  name: 'Volley',
  species: GOOSE,
  expression: 'smile',
  hat: createSweatband(rose),
  heldItem: TENNIS_RACKET,
};

export const XOCHI: BipedCharacter = {
  name: 'Xochi',
  species: AXOLOTL,
  expression: 'laugh',
  pose: 'jump',
  outfit: createTeamKit({ color: teal, trimColor: butter, shortsColor: navy }),
};

export const TEMI: BipedCharacter = {
  name: 'Temi',
  species: createChild({
    skinColor: RUNNER_SKIN,
    hairColor: '#33222a',
    hairStyle: HIGH_PUFF,
    hasLashes: true,
    features: { hairBand: { line: '-36,-78 -2,-86 32,-79', stroke: yellow, width: 12 } },
  }),
  expression: 'joy',
  pose: 'run',
  outfit: {
    ...createTeamKit({ color: rose, trimColor: white, shortsColor: plum }),
    lowerBody: createBladeRunnerLegs(RUNNER_SKIN),
  },
};

export const TORBEN: BipedCharacter = {
  name: 'Torben',
  species: createChild({
    skinColor: '#f9d3b4',
    hairColor: '#e9b94e',
    hairStyle: HAIR_STYLES.tousled,
  }),
  expression: 'laugh',
  pose: 'skip',
  outfit: createTeamKit({ color: '#3473c9', trimColor: white, shortsColor: white }),
};
