import { createHeroMask } from '@/artwork/drawings/accessories/heroMask';
import { createArmadillo } from '@/artwork/drawings/species/armadillo';
import { createChild, HAIR_STYLES } from '@/artwork/drawings/species/child';
import { createEagle } from '@/artwork/drawings/species/eagle';
import { createGecko } from '@/artwork/drawings/species/gecko';
import { createPanther } from '@/artwork/drawings/species/panther';
import { createRedPanda } from '@/artwork/drawings/species/redPanda';
import { createRhinoceros } from '@/artwork/drawings/species/rhinoceros';
import { createSkunk } from '@/artwork/drawings/species/skunk';
import { createWolf } from '@/artwork/drawings/species/wolf';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import {
  createHeroBadge,
  createHeroCape,
  createHeroSuit,
  createWheelchairHero,
  HERO_EMBLEMS,
} from './costumes';

const { coral, lime, mint, orange, plum, rose, teal, yellow } = COLORS;

const VIOLET = '#8a62c9';
const AZURE = '#3f9be0';

const createChildMask = (color: string): Drawing => ({
  mask: { parts: createHeroMask(color), offset: [6, 9], stretch: [0.92, 0.84] },
});

export const FENNEL: BipedCharacter = {
  name: 'Fennel',
  species: createRedPanda(teal),
  expression: 'joy',
  pose: 'handOnHip',
  outfit: createHeroSuit({ suitColor: yellow, capeColor: teal, emblem: HERO_EMBLEMS.leaf }),
};

export const GRANITE: BipedCharacter = {
  name: 'Granite',
  species: createRhinoceros(orange),
  expression: 'joy',
  pose: 'run',
  outfit: createHeroSuit({
    suitColor: teal,
    capeColor: orange,
    emblem: HERO_EMBLEMS.mountain,
    bodyWidth: 1.45,
  }),
};

export const GLOAM: BipedCharacter = {
  name: 'Gloam',
  species: createWolf(plum),
  expression: 'wink',
  pose: 'handOnHip',
  outfit: createHeroSuit({ suitColor: coral, capeColor: plum, emblem: HERO_EMBLEMS.moon }),
};

export const KETTLE: BipedCharacter = {
  name: 'Kettle',
  species: createArmadillo(AZURE),
  expression: 'joy',
  pose: 'float',
  outfit: createHeroSuit({ suitColor: lime, capeColor: AZURE, emblem: HERO_EMBLEMS.sun }),
};

export const FLETCH: FreeformCharacter = {
  name: 'Fletch',
  species: createEagle({
    maskColor: teal,
    cape: createHeroCape(coral),
    emblem: createHeroBadge(HERO_EMBLEMS.sparkle, coral),
  }),
  expression: 'smile',
};

export const JICAMA: BipedCharacter = {
  name: 'Jicama',
  species: createGecko(rose),
  expression: 'joy',
  pose: 'jump',
  outfit: createHeroSuit({
    suitColor: orange,
    capeColor: rose,
    emblem: HERO_EMBLEMS.drop,
    bodyWidth: 0.86,
  }),
};

export const INKWELL: BipedCharacter = {
  name: 'Inkwell',
  species: createPanther(coral),
  expression: 'smile',
  pose: 'run',
  outfit: createHeroSuit({ suitColor: mint, capeColor: coral, emblem: HERO_EMBLEMS.sparkle }),
};

export const FREESIA: BipedCharacter = {
  name: 'Freesia',
  species: createSkunk(yellow),
  expression: 'laugh',
  pose: 'wave',
  outfit: createHeroSuit({ suitColor: rose, capeColor: yellow, emblem: HERO_EMBLEMS.flower }),
};

export const IDRIS: FreeformCharacter = {
  name: 'Idris',
  expression: 'joy',
  species: createWheelchairHero({
    species: createChild({
      skinColor: '#a96c45',
      hairColor: '#2f2430',
      features: createChildMask(yellow),
      hairStyle: {
        back: [{ center: [0, -34], radius: [86, 66], lobeCount: 15, lobeDepth: 0.08 }],
        fringe: '-78,-4! -68,-56 0,-84 68,-56 80,-6! 58,-38 4,-46 -54,-38',
      },
    }),
    pose: 'cheer',
    outfit: createHeroSuit({
      suitColor: teal,
      capeColor: coral,
      emblem: HERO_EMBLEMS.sun,
      bodyWidth: 0.86,
    }),
  }),
};

export const INES: BipedCharacter = {
  name: 'Ines',
  expression: 'joy',
  pose: 'handOnHip',
  species: createChild({
    skinColor: '#d6a877',
    hairColor: '#43292b',
    features: createChildMask(rose),
    hairStyle: {
      ...HAIR_STYLES.long,
      trailing: {
        outline:
          '0,-90 74,-60 98,-6 92,24 110,56 92,92 40,100 -40,100 -92,98 -120,72 -152,58! -122,38 -118,6 -96,-20 -78,-60',
        strands: ['-92,4 -102,34 -98,54 -116,70', '86,34 94,58 82,82'],
      },
    },
  }),
  outfit: createHeroSuit({
    suitColor: VIOLET,
    capeColor: rose,
    emblem: HERO_EMBLEMS.heart,
    bodyWidth: 0.86,
  }),
};
