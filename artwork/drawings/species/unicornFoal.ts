import { FLOWER_GARLAND } from '@/artwork/drawings/accessories/neckwear';
import type { Part } from '@/artwork/engine/characters/drawing';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import type { Spline } from '@/artwork/engine/characters/splines';

const { butter, cream, lilac, mint, pink, rose, sky, white, yellow } = COLORS;

const createManeLock = (tube: Spline, fill: string): Part => ({
  shape: { tube },
  fill,
  shadowWidth: 6,
});

export const UNICORN_FOAL: FreeformSpecies = {
  name: 'unicorn foal',
  tags: ['unicorn', 'pony'],
  color: white,
  portraitSize: 330,
  createBody: ({ color, expression }) => ({
    tail: [
      createManeLock('-60,-40,20 -120,-44,36 -150,-30,24 -184,-40,3', sky),
      createManeLock('-60,-46,20 -116,-84,40 -156,-76,28 -192,-92,3', butter),
      createManeLock('-60,-56,18 -96,-120,38 -144,-130,30 -168,-158,3', rose),
    ],
    mane: [
      createManeLock('-60,-220,40 -96,-176,44 -88,-146,26 -112,-128,3', sky),
      createManeLock('-60,-280,40 -106,-240,48 -112,-204,28 -140,-194,3', lilac),
      createManeLock('70,-270,36 108,-226,40 104,-184,26 128,-164,3', mint),
    ],
    body: {
      shape: [
        '0,-180 56,-150 74,-70 54,-8 0,-2 -54,-8 -74,-70 -56,-150',
        { tube: '-36,-40,72 -100,-28,52' },
        { tube: '36,-40,72 100,-28,52' },
      ],
      fill: color,
      shadowWidth: 12,
    },
    hindHooves: {
      shape: [
        { center: [-110, -30], radius: [23, 29] },
        { center: [110, -30], radius: [23, 29] },
      ],
      fill: yellow,
      shadowWidth: 6,
    },
    forelegs: {
      shape: { tube: '0,-112,40 0,0,44', hasFlatEnd: true },
      fill: color,
      markings: {
        outline: {
          line: ['-21,-90 -22,0', '21,-90 22,0'],
          stroke: getShadowColor(color),
          width: 8,
        },
        hoof: { line: '-30,-6 30,-6', stroke: yellow, width: 32 },
      },
      copies: [{ offset: [-26, 2] }, { offset: [28, 2] }],
    },
    garland: { parts: FLOWER_GARLAND, offset: [2, -144], scale: 0.9 },
    ears: {
      shape: '-70,-290! -98,-326 -98,-368! -58,-350 -40,-312!',
      fill: color,
      shadowWidth: 4,
      markings: { lining: { shape: '-64,-304! -86,-352! -56,-326', fill: pink } },
      copies: [{}, { offset: [6, 0], isFlipped: true }],
    },
    head: {
      shape: '2,-330 70,-306 94,-240 72,-172 4,-146 -66,-172 -90,-240 -66,-306',
      fill: color,
      shadowWidth: 8,
      markings: { snout: { shape: { center: [6, -174], radius: [58, 40] }, fill: '#fcd7d8' } },
    },
    forelock: [
      createManeLock('10,-322,30 50,-308,34 78,-276,3', butter),
      createManeLock('14,-322,34 -40,-312,44 -72,-282,26 -100,-278,3', lilac),
      createManeLock('22,-320,32 -6,-298,38 -46,-274,3', rose),
    ],
    horn: {
      shape: '-14,-322! 8,-424! 28,-322! 7,-314',
      fill: yellow,
      shadowWidth: 5,
      markings: {
        spiral: {
          line: ['-20,-332 34,-346', '-20,-356 34,-370', '-20,-380 34,-394'],
          stroke: cream,
          width: 4,
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 68,
        hasLashes: true,
        mouth: { offset: [0, 45], scale: 0.75 },
      }),
      offset: [5, -238],
      scale: 1.3,
    },
    nostrils: { shape: { dots: '-12,-196,3.5 22,-196,3.5' }, fill: rose },
  }),
};
