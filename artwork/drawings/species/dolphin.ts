import { createBlush, createEye } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getHighlightColor, getShadowColor } from '@/artwork/engine/characters/palette';

export const DOLPHIN: FreeformSpecies = {
  name: 'dolphin',
  color: '#58a9dd',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [72, -316], rotation: 16, scale: 0.8 },
  createBody: ({ color, expression }) => ({
    farFins: {
      shape: [
        '6,-316! -44,-362 -108,-368! -84,-326 -86,-264!',
        '60,-190! 84,-146 76,-112! 36,-150 26,-186!',
      ],
      fill: getShadowColor(color, 0.55),
      shadowWidth: 5,
    },
    body: {
      shape:
        '156,-258 114,-308 20,-324 -80,-278 -140,-182 -152,-96! -190,-76 -212,-28! -164,-30 -134,-52! -104,-24 -56,-26! -80,-74 -116,-96! -82,-144 -10,-170 70,-172 140,-180 200,-192 218,-212 198,-228 160,-232!',
      fill: color,
      shadowWidth: 13,
      highlightWidth: 10,
      markings: {
        belly: {
          shape: '224,-210! 160,-206 104,-212 30,-208 -56,-190 -120,-104! -60,-100! 220,-150!',
          fill: '#e9f6f6',
        },
        spots: {
          shape: { dots: '-30,-282,7 -56,-264,5 -34,-260,4 -78,-238,4' },
          fill: getHighlightColor(color, 0.45),
        },
      },
    },
    flipper: { shape: '34,-208 10,-150 -50,-116! -38,-170 -8,-216', fill: color, shadowWidth: 8 },
    mouth: {
      shape: '112,-220! 156,-212 208,-212! 160,-194 128,-198',
      fill: COLORS.mouth,
      markings: {
        tongue: { shape: { center: [146, -194], radius: [20, 9] }, fill: COLORS.tongue },
      },
    },
    cheek: createBlush({ center: [76, -228], radius: 18, color: '#f79aa8' }),
    face: { parts: createEye({ expression, hasLashes: true }), offset: [104, -256], scale: 1.4 },
  }),
};
