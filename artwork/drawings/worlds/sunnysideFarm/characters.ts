import { createPartyHat } from '@/artwork/drawings/accessories/hats';
import { createBowTie } from '@/artwork/drawings/accessories/neckwear';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { COW } from '@/artwork/drawings/species/cow';
import { GOAT } from '@/artwork/drawings/species/goat';
import { LLAMA } from '@/artwork/drawings/species/llama';
import { PIG } from '@/artwork/drawings/species/pig';
import { PONY } from '@/artwork/drawings/species/pony';
import { DUCKLING, HEN } from '@/artwork/drawings/species/poultry';
import { SHEEP } from '@/artwork/drawings/species/sheep';
import { TRACTOR } from '@/artwork/drawings/species/tractor';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { COWBELL, createBandana, RANCH_HAT, RANCHER } from './ranchGear';

const { butter, coral, pink, red, rose, teal } = COLORS;

export const BUTTERMILK: FreeformCharacter = {
  name: 'Buttermilk',
  species: COW,
  expression: 'joy',
  neckwear: COWBELL,
};

export const DUMPLING: BipedCharacter = {
  name: 'Dumpling',
  species: PIG,
  expression: 'laugh',
  pose: 'skip',
  outfit: { ...createOveralls({ color: '#3f9a7c', shirtColor: butter }), shoeColor: coral },
  hat: createPartyHat(teal),
};

export const BOBBIN: FreeformCharacter = {
  name: 'Bobbin',
  species: SHEEP,
  expression: 'smile',
  neckwear: createBowTie(rose),
};

export const CAYENNE: FreeformCharacter = { name: 'Cayenne', species: HEN, expression: 'smile' };

export const DABBLE: FreeformCharacter = { name: 'Dabble', species: DUCKLING, expression: 'joy' };

export const CHICORY: FreeformCharacter = {
  name: 'Chicory',
  species: PONY,
  expression: 'joy',
  isForelegRaised: true,
  neckwear: createBandana(red),
};

export const CAPER: FreeformCharacter = { name: 'Caper', species: GOAT, expression: 'wink' };

export const CHURRO: FreeformCharacter = { name: 'Churro', species: LLAMA, expression: 'calm' };

export const CHUGWELL: FreeformCharacter = {
  name: 'Chugwell',
  species: TRACTOR,
  expression: 'joy',
};

export const AYANA: BipedCharacter = {
  name: 'Ayana',
  species: RANCHER,
  expression: 'joy',
  pose: 'float',
  outfit: { ...createOveralls({ color: '#4d7fbd', shirtColor: pink }), shoeColor: red },
  hat: RANCH_HAT,
  neckwear: createBandana(rose),
};
