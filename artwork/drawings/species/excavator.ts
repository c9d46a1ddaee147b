import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';

const { brown, cream, glass, ink, orange, silver, slate, yellow } = COLORS;

const TRACK = { x: -200, y: -70, width: 256, height: 68, cornerRadius: 34 };

export const EXCAVATOR: FreeformSpecies = {
  name: 'excavator',
  tags: ['digger'],
  color: yellow,
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [-64, -286], rotation: -8, scale: 0.95 },
  createBody: ({ color, expression }) => ({
    pistonRod: { line: '20,-130 84,-320', stroke: getShadowColor(silver), width: 8 },
    cylinder: { line: '20,-130 52,-226', stroke: slate, width: 15 },
    boom: { shape: { tube: '0,-140,46 40,-280,42 120,-346,34' }, fill: color, shadowWidth: 10 },
    arm: { shape: { tube: '112,-362,28 196,-226,26' }, fill: orange, shadowWidth: 7 },
    armPin: { shape: { center: [121, -346], radius: 8 }, fill: slate },
    bucketTeeth: { line: ['122,-172 104,-176', '128,-156 110,-154'], stroke: slate, width: 10 },
    bucket: {
      shape: '190,-236! 232,-200 222,-144 170,-128 118,-150! 126,-186! 172,-190',
      fill: slate,
      shadowWidth: 10,
    },
    bucketPin: { shape: { center: [195, -224], radius: 7 }, fill: cream },
    exhaust: { line: '-168,-160 -168,-208 -180,-220', stroke: slate, width: 11 },
    turntable: { shape: { x: -140, y: -90, width: 150, height: 30, cornerRadius: 8 }, fill: ink },
    cab: {
      shape: [
        { x: -196, y: -172, width: 130, height: 92, cornerRadius: 26 },
        'M-136,-80V-254Q-136,-288 -102,-288H-36Q0,-288 8,-252L28,-150V-102Q28,-80 6,-80Z',
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        vents: { line: ['-178,-144 -150,-144', '-178,-128 -150,-128'], stroke: brown, width: 5 },
        hazardStripes: {
          shape: '-196,-80! -182,-104! -168,-104! -182,-80!',
          fill: slate,
          copies: mapRange(8, (index) => ({ offset: [index * 30, 0] })),
        },
      },
    },
    window: {
      shape:
        'M-118,-180V-248Q-118,-270 -96,-270H-38Q-14,-270 -9,-246L4,-182Q8,-156 -18,-156H-94Q-118,-156 -118,-180Z',
      fill: glass,
      shadowWidth: 5,
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 54,
        mouth: { offset: [2, 23], scale: 1.1 },
        browColor: slate,
      }),
      offset: [-57, -220],
      scale: 0.92,
    },
    track: { shape: TRACK, fill: slate, shadowWidth: 7 },
    treads: { line: TRACK, stroke: slate, width: 8, dashArray: '6 15' },
    rollers: { shape: { dots: '-160,-35,22 16,-35,22 -102,-35,16 -44,-35,16' }, fill: cream },
    hubs: { shape: { dots: '-160,-35,9 16,-35,9 -102,-35,6 -44,-35,6' }, fill: orange },
  }),
};
