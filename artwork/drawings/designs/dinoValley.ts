import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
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
import {
  BIG_DIG_HEADLINE,
  DINO_MITE_HEADLINE,
  DINO_NEST,
  FOSSIL_BOULDER,
  LOG_DRUM,
  STOMP_HEADLINE,
  VOLCANO_CAKE,
} from '@/artwork/drawings/worlds/dinoValley/props';
import { DINO_ROAR_SCENES } from '@/artwork/drawings/worlds/dinoValley/scene';
import { DINO_VALLEY } from '@/artwork/drawings/worlds/dinoValley/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  ...DINO_ROAR_SCENES.map((scene) => createSceneDesign(DINO_VALLEY, scene)),
  ...createCharacterDesigns(DINO_VALLEY, [
    {
      id: 'rumpus-wants-cake',
      title: 'Rumpus Wants Cake',
      altText: 'A tyrannosaurus stomps toward a volcano cake beside a lagoon',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: RUMPUS,
      setting: FERN_LAGOON,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Tiny arms, huge party' },
      placements: [
        { figure: VOLCANO_CAKE, offset: [790, 1270], scale: 1.15, shadowRadius: 150 },
        { figure: RUMPUS, offset: [370, 1272], scale: 1.42, shadowRadius: 190 },
      ],
    },
    {
      id: 'willas-tall-order',
      title: 'Willa’s Tall Order',
      altText: 'A brachiosaurus in a scarf stands over a pile of gifts beside a lagoon',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: WILLA,
      isPremium: true,
      setting: FERN_LAGOON,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Look who’s getting big' },
      placements: [
        { figure: WILLA, offset: [340, 1280], scale: 1.27, shadowRadius: 200 },
        { figure: GIFT_STACK, offset: [720, 1266], scale: 1.1, shadowRadius: 130 },
      ],
    },
    {
      id: 'kumquats-three-rex',
      title: 'Kumquat’s Three-Rex',
      altText: 'A laughing triceratops brings balloons to the mouth of a crystal cave',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: KUMQUAT,
      setting: CRYSTAL_CAVE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Three horns, three cheers' },
      sample: { title: 'Mateo is three!' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [330, 900], scale: 0.85, rotation: -6 },
        { figure: KUMQUAT, offset: [520, 1062], scale: 1.55, shadowRadius: 240 },
      ],
    },
    {
      id: 'swoopsy-drops-in',
      title: 'Swoopsy Drops In',
      altText: 'A pteranodon swoops over a nest and a cake below the words “Dino-mite!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SWOOPSY,
      isPremium: true,
      setting: DIG_SITE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Swoop on over' },
      placements: [
        { figure: DINO_MITE_HEADLINE, offset: [500, 186] },
        { figure: DINO_NEST, offset: [190, 780], scale: 0.95, shadowRadius: 120 },
        { figure: VOLCANO_CAKE, offset: [830, 782], scale: 0.85, shadowRadius: 120 },
        { figure: SWOOPSY, offset: [480, 750], scale: 1.45 },
      ],
    },
    {
      id: 'doodles-full-plate',
      title: 'Doodle’s Full Plate',
      altText:
        'A stegosaurus in a party hat strolls above buried fossils, below the words “Dino-mite!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: DOODLE,
      isFeatured: true,
      setting: DIG_SITE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Plates are set for a party' },
      placements: [
        { figure: DINO_MITE_HEADLINE, offset: [500, 186] },
        { figure: DOODLE, offset: [490, 768], scale: 1.55, shadowRadius: 250 },
      ],
    },
    {
      id: 'clonk-keeps-the-beat',
      title: 'Clonk Keeps the Beat',
      altText: 'An ankylosaurus swings its tail beside a drum below the words “Let’s stomp!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CLONK,
      isPremium: true,
      setting: DIG_SITE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Shake your tail' },
      tags: ['music', 'dance'],
      placements: [
        { figure: STOMP_HEADLINE, offset: [500, 210] },
        { figure: LOG_DRUM, offset: [860, 782], scale: 0.85, shadowRadius: 80 },
        { figure: CLONK, offset: [410, 768], scale: 1.5, shadowRadius: 230 },
      ],
    },
    {
      id: 'calliopes-cave-concert',
      title: 'Calliope’s Cave Concert',
      altText: 'A parasaurolophus in a flower garland sings beside a drum in a crystal cave',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CALLIOPE,
      isPremium: true,
      setting: CRYSTAL_CAVE,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Toot, hoot and roar' },
      tags: ['music'],
      placements: [
        { figure: LOG_DRUM, offset: [760, 1066], shadowRadius: 90 },
        { figure: CALLIOPE, offset: [420, 1072], scale: 1.38, shadowRadius: 170 },
      ],
    },
    {
      id: 'breaker-sets-sail',
      title: 'Breaker Sets Sail',
      altText: 'A spinosaurus grins at a volcano cake in front of a giant speckled egg',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: BREAKER,
      setting: GIANT_EGG,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Spine-tingling fun ahead' },
      placements: [
        { figure: VOLCANO_CAKE, offset: [820, 1320], scale: 0.9, shadowRadius: 120 },
        { figure: BREAKER, offset: [400, 1322], scale: 1.32, shadowRadius: 190 },
      ],
    },
    {
      id: 'egglet-turns-one',
      title: 'Egglet Turns One',
      altText: 'A baby dinosaur waves from its shell between a nest and gifts',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: EGGLET,
      setting: GIANT_EGG,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our little one-a-saurus' },
      placements: [
        { figure: DINO_NEST, offset: [180, 1290], shadowRadius: 130 },
        { figure: GIFT_STACK, offset: [790, 1286], shadowRadius: 120 },
        { figure: EGGLET, offset: [490, 1322], scale: 1.6, shadowRadius: 150 },
      ],
    },
    {
      id: 'anjalis-fossil-hunt',
      title: 'Anjali’s Fossil Hunt',
      altText:
        'A girl with braids and glasses brushes a fossil skull below the words “The big dig”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ANJALI,
      setting: DIG_SITE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Calling all fossil hunters' },
      tags: ['fossil', 'science', 'museum'],
      placements: [
        { figure: BIG_DIG_HEADLINE, offset: [500, 160] },
        { figure: FOSSIL_BOULDER, offset: [720, 764], scale: 1.15, shadowRadius: 200 },
        { figure: ANJALI, offset: [310, 780], scale: 1.45, shadowRadius: 120 },
      ],
    },
  ]),
];
