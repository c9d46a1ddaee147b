import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  ANJALI,
  BREAKER,
  CALLIOPE,
  CLONK,
  DOODLE,
  EGGLET,
  KUMQUAT,
  RUMPUS,
  SWOOPSY,
  WILLA,
} from '@/artwork/drawings/worlds/dinoValley/characters';
import { CRYSTAL_CAVE } from '@/artwork/drawings/worlds/dinoValley/crystalCave';
import { DIG_SITE } from '@/artwork/drawings/worlds/dinoValley/digSite';
import { FERN_LAGOON } from '@/artwork/drawings/worlds/dinoValley/fernLagoon';
import { GIANT_EGG } from '@/artwork/drawings/worlds/dinoValley/giantEgg';
import { DINO_NEST, FOSSIL_BOULDER, LOG_DRUM } from '@/artwork/drawings/worlds/dinoValley/props';
import { DINO_VALLEY } from '@/artwork/drawings/worlds/dinoValley/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(DINO_VALLEY, [
  {
    id: 'the-great-dino-stomp',
    title: 'The Great Dino Stomp',
    altText:
      'A brachiosaurus, a tyrannosaurus and a hatchling gather by a lagoon as a pteranodon flies over',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: FERN_LAGOON,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'The whole herd is coming' },
    placements: [
      { figure: SWOOPSY, offset: [450, 764], scale: 0.56 },
      { figure: WILLA, offset: [206, 1256], scale: 0.98, shadowRadius: 160 },
      { figure: RUMPUS, offset: [790, 1260], isFlipped: true, shadowRadius: 140 },
      { figure: EGGLET, offset: [500, 1286], scale: 0.85, shadowRadius: 90 },
    ],
  },
  {
    id: 'hatching-soon',
    title: 'Hatching Soon',
    altText: 'A parasaurolophus and a brachiosaurus watch over a nest of spotted eggs',
    occasion: INVITATIONS.babyShower,
    setting: GIANT_EGG,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'A little one is hatching soon' },
    placements: [
      { figure: CALLIOPE, offset: [220, 1290], scale: 1.02, shadowRadius: 130 },
      { figure: WILLA, offset: [790, 1286], scale: 0.98, isFlipped: true, shadowRadius: 150 },
      { figure: DINO_NEST, offset: [500, 1326], scale: 1.15, shadowRadius: 150 },
    ],
  },
  {
    id: 'one-a-saurus-snapshot',
    title: 'One-a-Saurus Snapshot',
    altText: 'A stegosaurus and a triceratops stand beside an arched picture above buried fossils',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    setting: DIG_SITE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'One year since hatching' },
    placements: [
      {
        box: { x: 220, y: 80, width: 560, height: 640 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: EGGLET, offset: [490, 720], scale: 1.6 }],
      },
      { figure: DOODLE, offset: [170, 786], scale: 0.66, shadowRadius: 110 },
      { figure: KUMQUAT, offset: [840, 786], scale: 0.7, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'rare-specimen',
    title: 'Rare Specimen',
    altText: 'A fossil hunter and a fossil skull flank a framed picture at a dig site',
    occasion: INVITATIONS.childBirthday,
    setting: DIG_SITE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'A roar-some discovery' },
    tags: ['fossil'],
    placements: [
      {
        box: { x: 220, y: 90, width: 560, height: 600 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: RUMPUS, offset: [450, 790], scale: 1.4 }],
      },
      { figure: ANJALI, offset: [130, 790], scale: 0.95, shadowRadius: 80 },
      { figure: FOSSIL_BOULDER, offset: [850, 782], scale: 0.72, shadowRadius: 125 },
    ],
  },
  {
    id: 'prehistoric-plans',
    title: 'Prehistoric Plans',
    altText: 'A spinosaurus and a hatchling meet at the mouth of a crystal cave',
    occasion: SAVE_THE_DATES.childBirthday,
    setting: CRYSTAL_CAVE,
    typePairing: TYPE_PAIRINGS.retro,
    placements: [
      { figure: BREAKER, offset: [370, 1066], scale: 1.2, shadowRadius: 170 },
      { figure: EGGLET, offset: [770, 1070], scale: 0.95, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'dino-playdate',
    title: 'Dino Playdate',
    altText: 'A girl in a sun hat waves to an ankylosaurus in a crystal cave',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    setting: CRYSTAL_CAVE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Come stomp with us' },
    sample: { title: 'A Dino Playdate' },
    placements: [
      { figure: ANJALI, offset: [250, 1066], scale: 1.25, shadowRadius: 100 },
      { figure: CLONK, offset: [640, 1072], scale: 1.1, isFlipped: true, shadowRadius: 170 },
    ],
  },
  {
    id: 'two-rex-too-loud',
    title: 'Two Rex, Too Loud',
    altText: 'A tyrannosaurus and a spinosaurus roar over a drum beside a lagoon',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: FERN_LAGOON,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Bring your biggest roar' },
    placements: [
      { figure: RUMPUS, offset: [230, 1264], scale: 1.1, shadowRadius: 150 },
      { figure: BREAKER, offset: [770, 1264], scale: 1.02, isFlipped: true, shadowRadius: 140 },
      { figure: LOG_DRUM, offset: [510, 1286], scale: 0.8, shadowRadius: 70 },
    ],
  },
]);
