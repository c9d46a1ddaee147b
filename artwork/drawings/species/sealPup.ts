import { createFace, createMuzzle } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';

const { slate, white } = COLORS;

export const SEAL_PUP: FreeformSpecies = {
  name: 'seal',
  color: '#c4cee2',
  portraitSize: 250,
  hatAnchor: { offset: [56, -238], rotation: -8, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    farFlipper: {
      shape: '96,-70! 146,-40 170,-4! 120,-2 80,-24!',
      fill: getShadowColor(color, 0.6),
    },
    tailFlippers: {
      shape: [
        '-142,-84! -186,-98 -206,-138! -154,-130',
        '-150,-88! -150,-138 -120,-166! -116,-112',
      ],
      fill: getShadowColor(color, 0.5),
      outset: 3,
    },
    body: {
      shape: '-152,-104! -90,-92 -24,-130 60,-170 126,-120 114,-40 50,-2 -56,-4 -128,-40',
      fill: color,
      shadowWidth: 12,
      markings: {
        chest: { shape: { center: [84, -70], radius: [48, 64] }, fill: '#eef1f8' },
        spots: {
          shape: { dots: '-96,-68,7 -66,-76,5 -62,-48,8 -30,-90,8 -24,-60,4 -108,-50,3' },
          fill: getShadowColor(color, 0.9),
        },
      },
    },
    nearFlipper: { shape: '6,-66 46,-54 34,-10 -34,4! -14,-28', fill: color, shadowWidth: 7 },
    head: {
      shape: { center: [62, -170], radius: [88, 74] },
      fill: '#d5ddec',
      shadowWidth: 6,
      markings: {
        snout: { shape: { dots: '54,-142,20 84,-142,20' }, fill: white },
        brows: { shape: { dots: '36,-206,5 102,-206,5' }, fill: getShadowColor(color) },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 62, mouth: null }),
      offset: [69, -176],
      scale: 1.2,
    },
    muzzle: { parts: createMuzzle(expression), offset: [69, -156] },
    whiskers: {
      line: ['36,-144 -4,-148', '38,-134 2,-124', '102,-144 146,-150', '100,-134 140,-126'],
      stroke: slate,
      width: 2,
    },
  }),
};
