import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createLeaf } from '@/artwork/drawings/scenery/plants';
import type { Outfit } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { COLORS } from '@/artwork/engine/characters/palette';

const { cocoa, forest, glass, green, orange, red, sky, yellow } = COLORS;

/** In head coordinates. */
export const EXPLORER_GLASSES: Drawing = {
  frames: {
    line: [
      { center: [-26, 10], radius: 23 },
      { center: [38, 10], radius: 23 },
      '-3,7 6,3 15,7',
      '-49,6 -74,0',
      '61,6 77,0',
    ],
    stroke: '#1f6f78',
    width: 4.5,
  },
};

export const EXPLORER_VEST: Outfit = {
  sleeveColor: orange,
  trouserColor: '#4d6f8f',
  shoeColor: cocoa,
  back: {
    pack: {
      shape: { x: -84, y: -190, width: 80, height: 104, cornerRadius: 22 },
      fill: red,
      shadowWidth: 9,
    },
  },
  torso: {
    shirt: { shape: TORSO, fill: orange, shadowWidth: 7 },
    vest: {
      shape: '16,-198! 36,-194 56,-140 62,-76! 16,-68! 12,-140',
      fill: '#e6cf98',
      shadowWidth: 5,
      markings: {
        pocket: {
          shape: { x: 24, y: -118, width: 27, height: 28, cornerRadius: 5 },
          fill: '#c4a468',
        },
        button: { shape: { center: [37, -111], radius: 3 }, fill: cocoa },
      },
      copies: [{}, { isFlipped: true }],
    },
  },
};

export const EXPLORER_MAGNIFIER: Drawing = {
  handle: { line: '-4,14 12,-36', stroke: cocoa, width: 10 },
  lens: { shape: { center: [22, -66], radius: 30 }, fill: glass, opacity: 0.85 },
  rim: { line: { center: [22, -66], radius: 30 }, stroke: yellow, width: 7 },
  glint: { line: '24,-84 35,-79 40,-68', stroke: sky, width: 4 },
};

export const RIPE_BANANA: Drawing = {
  peel: { shape: { tube: '-14,18,8 14,-8,26 22,-48,27 4,-84,8' }, fill: '#fbd341', shadowWidth: 5 },
  tips: { shape: { dots: '3,-86,5 -15,19,4' }, fill: cocoa },
};

export const BAMBOO_SHOOT: Drawing = {
  cane: { line: '-8,70 16,-130', stroke: '#8fc253', width: 15 },
  nodes: { line: ['-13,40 5,42', '-2,-44 14,-42', '3,-90 20,-88'], stroke: forest, width: 4 },
  leaves: {
    parts: createLeaf('#7dbb58'),
    copies: [
      { offset: [16, -126], rotation: -14 },
      { offset: [16, -124], rotation: 44 },
      { offset: [12, -84], rotation: 70, scale: 0.9 },
    ],
  },
};

export const TANGERINE_HAT: Drawing = {
  fruit: { shape: { center: [0, -25], radius: [32, 28] }, fill: '#f9982f', shadowWidth: 7 },
  leaf: { parts: createLeaf(green), offset: [0, -50], rotation: 50, scale: 0.55 },
};
