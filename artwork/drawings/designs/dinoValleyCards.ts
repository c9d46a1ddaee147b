import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  CALLIOPE,
  DOODLE,
  EGGLET,
  KUMQUAT,
  RUMPUS,
  SWOOPSY,
} from '@/artwork/drawings/worlds/dinoValley/characters';
import { CRYSTAL_CAVE } from '@/artwork/drawings/worlds/dinoValley/crystalCave';
import { FERN_LAGOON } from '@/artwork/drawings/worlds/dinoValley/fernLagoon';
import { GIANT_EGG } from '@/artwork/drawings/worlds/dinoValley/giantEgg';
import { VOLCANO_CAKE } from '@/artwork/drawings/worlds/dinoValley/props';
import { DINO_VALLEY } from '@/artwork/drawings/worlds/dinoValley/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(DINO_VALLEY, [
  {
    id: 'roar-some-wishes',
    title: 'Roar-some Wishes',
    altText: 'A parasaurolophus and a triceratops bring a volcano cake to a lagoon',
    occasion: CARDS.childBirthday,
    setting: FERN_LAGOON,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { footer: 'Have a roar-some day' },
    placements: [
      { figure: SWOOPSY, offset: [400, 800], scale: 0.6 },
      { figure: CALLIOPE, offset: [220, 1262], scale: 1.05, shadowRadius: 130 },
      { figure: KUMQUAT, offset: [790, 1260], isFlipped: true, shadowRadius: 150 },
      { figure: VOLCANO_CAKE, offset: [490, 1286], scale: 0.9, shadowRadius: 120 },
    ],
  },
  {
    id: 'dino-size-thanks',
    title: 'Dino-Size Thanks',
    altText: 'A hatchling and a stegosaurus stand beside a round picture in a crystal cave',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: CRYSTAL_CAVE,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Dino-Size Thanks', footer: 'You made my day dino-mite' },
    placements: [
      {
        box: { x: 225, y: 480, width: 550, height: 550 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.mint,
        picture: [{ figure: KUMQUAT, offset: [450, 1020], scale: 1.4 }],
      },
      { figure: EGGLET, offset: [170, 1086], scale: 0.8, shadowRadius: 80 },
      { figure: DOODLE, offset: [810, 1090], scale: 0.62, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'newly-hatched',
    title: 'Newly Hatched',
    altText: 'A stegosaurus greets a baby dinosaur in front of a giant speckled egg',
    occasion: CARDS.newBaby,
    setting: GIANT_EGG,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { greeting: 'Look Who Hatched', footer: 'Welcome to the herd' },
    placements: [
      { figure: DOODLE, offset: [310, 1300], scale: 1.1, shadowRadius: 180 },
      { figure: EGGLET, offset: [760, 1320], scale: 1.3, isFlipped: true, shadowRadius: 130 },
    ],
  },
  {
    id: 'dad-a-saurus',
    title: 'Dad-a-Saurus',
    altText: 'A tyrannosaurus smiles at a hatchling in front of a giant speckled egg',
    occasion: CARDS.fathersDay,
    setting: GIANT_EGG,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { footer: 'You’re totally roar-some' },
    placements: [
      { figure: RUMPUS, offset: [350, 1320], scale: 1.18, shadowRadius: 160 },
      { figure: EGGLET, offset: [740, 1322], scale: 1.05, isFlipped: true, shadowRadius: 110 },
    ],
  },
]);
