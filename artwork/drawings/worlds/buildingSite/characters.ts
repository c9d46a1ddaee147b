import { createPartyHat, HARD_HAT } from '@/artwork/drawings/accessories/hats';
import { createOveralls } from '@/artwork/drawings/accessories/outfits';
import { createGift } from '@/artwork/drawings/scenery/party';
import { BEAVER } from '@/artwork/drawings/species/beaver';
import { createChild } from '@/artwork/drawings/species/child';
import { EXCAVATOR } from '@/artwork/drawings/species/excavator';
import { MOLE } from '@/artwork/drawings/species/mole';
import {
  BULLDOZER,
  FORKLIFT,
  MOBILE_CRANE,
  ROAD_ROLLER,
} from '@/artwork/drawings/species/siteMachines';
import { DUMP_TRUCK, MIXER_TRUCK } from '@/artwork/drawings/species/trucks';
import type { BipedCharacter } from '@/artwork/engine/characters/biped';
import type { FreeformCharacter } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { CLAW_HAMMER, createSafetyVest, HAND_SAW, SITE_SHOVEL } from './workwear';

const { cream, lilac, lime, orange, red, teal } = COLORS;

export const GRAVEL: FreeformCharacter = {
  name: 'Gravel',
  species: DUMP_TRUCK,
  expression: 'laugh',
  hat: HARD_HAT,
};

export const SWIRL: FreeformCharacter = {
  name: 'Swirl',
  species: MIXER_TRUCK,
  expression: 'wink',
  hat: createPartyHat(red),
};

export const TRUNDLE: FreeformCharacter = {
  name: 'Trundle',
  species: EXCAVATOR,
  expression: 'joy',
  hat: createPartyHat(teal),
};

export const HEFT: FreeformCharacter = { name: 'Heft', species: BULLDOZER, expression: 'joy' };

export const JIBBY: FreeformCharacter = {
  name: 'Jibby',
  species: MOBILE_CRANE,
  expression: 'smile',
  heldItem: createGift(teal),
};

export const GRIDDLE: FreeformCharacter = {
  name: 'Griddle',
  species: ROAD_ROLLER,
  expression: 'joy',
  hat: createPartyHat(teal),
};

export const HOICK: FreeformCharacter = {
  name: 'Hoick',
  species: FORKLIFT,
  expression: 'wink',
  hat: HARD_HAT,
  heldItem: createGift(red),
};

export const JOIST: BipedCharacter = {
  name: 'Joist',
  species: BEAVER,
  expression: 'joy',
  pose: 'wave',
  outfit: createSafetyVest({ color: lime, shirtColor: teal }),
  hat: HARD_HAT,
  heldItem: HAND_SAW,
};

export const FURROW: BipedCharacter = {
  name: 'Furrow',
  species: MOLE,
  expression: 'joy',
  pose: 'offer',
  outfit: createOveralls({ color: teal, shirtColor: cream }),
  hat: HARD_HAT,
  heldItem: { shovel: { parts: SITE_SHOVEL, rotation: 24 } },
};

export const GRETA: BipedCharacter = {
  name: 'Greta',
  expression: 'joy',
  pose: 'handOnHip',
  outfit: createSafetyVest({ color: orange, shirtColor: lilac }),
  hat: { hardHat: { parts: HARD_HAT, offset: [-2, 14], scale: 1.16 } },
  heldItem: CLAW_HAMMER,
  species: createChild({
    skinColor: '#f9d5bb',
    hairColor: '#dfa846',
    hasLashes: true,
    hairStyle: {
      back: [{ center: [0, -20], radius: [82, 62] }],
      fringe: '-78,-2! -68,-54 0,-82 68,-54 80,-2! 52,-22 26,-42! -26,-24',
      trailing: {
        outline: '-70,-46! -112,-62 -148,-24 -146,30 -162,66! -118,52 -104,4 -76,-18!',
        strands: ['-104,-44 -128,-14 -132,36'],
      },
    },
    features: {
      hearingAid: { shape: { tube: '-80,-2,8 -93,4,12 -96,22,11' }, fill: teal },
      soundTube: { line: '-80,-2 -75,6 -79,16', stroke: cream, width: 3 },
      earMold: { shape: { center: [-80, 18], radius: 6 }, fill: teal },
    },
  }),
};
