import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';

const { brown, butter, cream } = COLORS;

export const PARASAUROLOPHUS: FreeformSpecies = {
  name: 'parasaurolophus',
  color: '#f592a8',
  portraitSize: 300,
  neckwearAnchor: { offset: [54, -246], rotation: 6, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    crest: {
      shape: { tube: '84,-366,50 20,-412,40 -40,-424,36 -78,-404,32' },
      fill: '#8f62b0',
      shadowWidth: 7,
      markings: {
        bands: {
          line: ['30,-440 6,-384', '-10,-452 -16,-392', '-58,-446 -42,-394'],
          stroke: butter,
          width: 9,
        },
      },
    },
    farLimbs: {
      shape: [
        { tube: '76,-200,26 120,-204,21 146,-236,19' },
        { tube: '36,-100,66 50,-24,42' },
        '28,0! 34,-28 74,-28 100,0!',
      ],
      fill: getShadowColor(color),
    },
    body: {
      shape:
        '22,-340 58,-386 116,-382 152,-350 196,-334 200,-298 150,-282 94,-280! 94,-220 104,-140 70,-70 0,-54 -80,-66 -160,-100 -212,-176! -140,-144 -70,-172 -4,-216 18,-276',
      fill: color,
      shadowWidth: 16,
      markings: {
        belly: { shape: { tube: '98,-250,30 92,-170,64 60,-84,70' }, fill: cream, edgeBlur: 3 },
        bill: { shape: { center: [204, -312], radius: [48, 50] }, fill: butter, edgeBlur: 3 },
        stripes: {
          shape: [
            { tube: '-136,-152,20 -134,-118,5' },
            { tube: '-98,-164,22 -88,-126,5' },
            { tube: '-60,-186,22 -44,-154,5' },
            { tube: '-22,-210,22 0,-180,5' },
          ],
          fill: '#8f62b0',
        },
      },
    },
    nearLeg: {
      shape: [
        { center: [-22, -94], radius: 50 },
        { tube: '-26,-80,60 -34,-22,42' },
        '-58,0! -52,-30 -10,-32 18,0!',
      ],
      fill: color,
      shadowWidth: 10,
    },
    toes: {
      shape: '-7,0! 0,-13 8,0!',
      fill: cream,
      copies: [...distributeAlong('-31,0 17,0', 3), ...distributeAlong('54,0 100,0', 3)],
    },
    nearArm: { shape: { tube: '34,-190,28 52,-158,23 82,-156,20' }, fill: color, shadowWidth: 5 },
    nostril: { shape: { dots: '180,-322,4' }, fill: brown },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        mouth: { offset: [22, 32], rotation: -6, scale: 1.1 },
        hasLashes: true,
        blushColor: '#ee6683',
      }),
      offset: [94, -340],
      scale: 0.9,
    },
  }),
};
