import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { cream, pink } = COLORS;

const NEAR_ARMS = [
  { tube: '-50,-150,44 -120,-132,36 -172,-160,26 -176,-204,17 -152,-210,9' },
  { tube: '50,-150,44 120,-138,36 166,-172,26 170,-220,17 192,-236,9' },
  { tube: '-30,-140,48 -66,-70,38 -122,-42,27 -158,-66,17 -142,-88,9' },
  { tube: '30,-140,48 62,-72,38 116,-44,27 156,-62,17 146,-88,9' },
  { tube: '0,-140,46 4,-70,36 -10,-22,24 -42,-12,11' },
];

export const OCTOPUS: FreeformSpecies = {
  name: 'octopus',
  color: '#f5837c',
  hatAnchor: { offset: [16, -316], rotation: 10, scale: 1.1 },
  heldItemAnchor: { offset: [172, -224] },
  createBody: ({ color, expression }) => ({
    farArms: {
      shape: [
        { tube: '-20,-130,36 -40,-56,30 -74,-16,20 -102,-16,9' },
        { tube: '20,-130,36 38,-50,30 66,-14,20 96,-18,9' },
        { tube: '40,-140,34 120,-104,26 180,-112,17 204,-96,8' },
      ],
      fill: getShadowColor(color),
    },
    body: {
      shape: ['0,-326 82,-294 104,-216 70,-146 0,-120 -70,-146 -104,-216 -82,-294', ...NEAR_ARMS],
      fill: color,
      shadowWidth: 12,
    },
    spots: { shape: { dots: '-56,-278,11 -30,-298,7 -74,-250,6 -36,-268,4' }, fill: pink },
    suckers: NEAR_ARMS.flatMap(({ tube }) => distributeAlong(tube, 10).slice(3)).map(
      ({ offset, size }) => ({
        shape: { center: [0, size * 0.12], radius: size * 0.2 },
        fill: cream,
        offset,
      }),
    ),
    face: {
      parts: createFace({
        expression,
        eyeDistance: 70,
        browColor: '#c9506a',
        blushColor: '#e9536a',
      }),
      offset: [8, -212],
      rotation: 3,
      scale: 1.15,
    },
  }),
};
