import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createBeacon, createFaceWindow, createTruckCab, createWheelRow } from './vehicleParts';

const { butter, coral, cream, navy, red, silver, sky, slate, teal, white, yellow } = COLORS;

const BEACON_BLUE = '#4f94d4';

export const FIRE_ENGINE: FreeformSpecies = {
  name: 'fire truck',
  tags: ['fire engine', 'firetruck'],
  color: red,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    ladderMount: { line: ['-30,-214 -30,-246', '-120,-214 -104,-270'], stroke: slate, width: 16 },
    ladder: {
      offset: [10, -246],
      rotation: 18,
      parts: {
        rungs: {
          line: mapRange(8, (index) => `${-18 - index * 31},-17 ${-18 - index * 31},17`),
          stroke: getShadowColor(silver),
          width: 7,
        },
        rails: { line: ['0,-18 -254,-18', '0,18 -254,18'], stroke: silver, width: 10 },
      },
    },
    body: {
      shape: { x: -226, y: -218, width: 258, height: 156, cornerRadius: 20 },
      fill: color,
      shadowWidth: 14,
      markings: { stripe: { line: '-230,-104 40,-104', stroke: yellow, width: 14 } },
    },
    locker: {
      shape: { x: -88, y: -198, width: 100, height: 72, cornerRadius: 9 },
      fill: silver,
      markings: {
        slats: {
          line: ['-90,-180 14,-180', '-90,-162 14,-162', '-90,-144 14,-144'],
          stroke: getShadowColor(silver),
          width: 3,
        },
      },
    },
    hoseReel: { shape: { center: [-158, -164], radius: 42 }, fill: cream, shadowWidth: 4 },
    hoseCoils: {
      line: { dots: '-158,-164,31 -158,-164,19 -158,-164,6' },
      stroke: '#cf9c62',
      width: 4,
    },
    cab: { parts: createTruckCab({ color, expression }) },
    beacon: createBeacon(BEACON_BLUE, [106, -256]),
    rearStep: { line: '-236,-68 -200,-68', stroke: silver, width: 16 },
    wheels: createWheelRow({ radius: 50, hubColor: color, axleXs: [-124, 118] }),
  }),
};

export const AMBULANCE: FreeformSpecies = {
  name: 'ambulance',
  color: white,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    beacon: createBeacon(red, [70, -262]),
    body: {
      shape:
        'M-200,-76V-250Q-200,-282 -168,-282H-6Q14,-282 18,-262H112Q146,-262 156,-228L176,-156Q208,-148 208,-116V-76Q208,-54 186,-54H-178Q-200,-54 -200,-76Z',
      fill: color,
      shadowWidth: 14,
      markings: {
        roof: { line: '-210,-278 14,-278', stroke: teal, width: 26 },
        skirt: { shape: { x: -210, y: -124, width: 430, height: 80, cornerRadius: 0 }, fill: teal },
        checks: {
          shape: { x: -200, y: -124, width: 26, height: 22, cornerRadius: 0 },
          fill: yellow,
          copies: mapRange(8, (index) => ({ offset: [index * 52, 0] })),
        },
      },
    },
    heart: {
      shape:
        'M-92,-226C-66,-262 -22,-236 -38,-196Q-52,-166 -92,-142Q-132,-166 -146,-196C-162,-236 -118,-262 -92,-226Z',
      fill: coral,
      shadowWidth: 7,
    },
    pulse: {
      line: '-138,-196! -112,-196! -102,-212! -88,-174! -76,-196! -46,-196!',
      stroke: white,
      width: 6,
    },
    window: createFaceWindow({
      shape:
        'M16,-162V-222Q16,-244 38,-244H108Q130,-244 137,-220L152,-164Q158,-138 132,-138H40Q16,-138 16,-162Z',
      faceOffset: [82, -197],
      expression,
      hasLashes: true,
    }),
    windowFrame: {
      line: 'M16,-162V-222Q16,-244 38,-244H108Q130,-244 137,-220L152,-164Q158,-138 132,-138H40Q16,-138 16,-162Z',
      stroke: teal,
      width: 5,
    },
    headlight: { shape: { center: [204, -116], radius: [10, 14] }, fill: butter },
    bumpers: { line: ['180,-60 216,-60', '-208,-60 -180,-60'], stroke: silver, width: 18 },
    wheels: createWheelRow({ radius: 48, hubColor: coral, axleXs: [-112, 116] }),
  }),
};

export const POLICE_CAR: FreeformSpecies = {
  name: 'police car',
  color: '#35508f',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    beacons: [createBeacon(red, [-34, -254]), createBeacon(sky, [14, -254])],
    cabin: {
      shape: 'M-156,-130Q-140,-256 -60,-256H40Q108,-256 134,-130Z',
      fill: color,
      shadowWidth: 9,
    },
    body: {
      shape:
        'M-204,-66V-100Q-204,-146 -150,-146H124Q208,-140 208,-90V-66Q208,-42 184,-42H-180Q-204,-42 -204,-66Z',
      fill: color,
      shadowWidth: 12,
      markings: {
        door: { shape: { x: -62, y: -124, width: 128, height: 90, cornerRadius: 10 }, fill: white },
      },
    },
    rearWindow: { shape: 'M-126,-146Q-112,-232 -58,-236V-146Z', fill: sky, outset: 2 },
    window: createFaceWindow({
      shape:
        'M-40,-156V-218Q-40,-238 -20,-238H38Q84,-238 104,-160Q108,-136 84,-136H-20Q-40,-136 -40,-156Z',
      faceOffset: [25, -193],
      expression,
    }),
    badge: {
      shape: '2,-114! 28,-104! 24,-70 2,-52! -20,-70 -24,-104!',
      fill: yellow,
      shadowWidth: 4,
    },
    badgeStar: { shape: { center: [2, -85], radius: 15, tipCount: 5 }, fill: navy },
    headlight: { shape: { center: [198, -104], radius: [11, 14] }, fill: butter },
    taillight: { shape: { center: [-200, -104], radius: [8, 13] }, fill: coral },
    bumpers: { line: ['180,-52 216,-52', '-212,-52 -180,-52'], stroke: silver, width: 18 },
    wheels: createWheelRow({ radius: 47, hubColor: red, axleXs: [-120, 124] }),
  }),
};

export const HELICOPTER: FreeformSpecies = {
  name: 'helicopter',
  color: yellow,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    skid: {
      line: ['-6,-70 -20,-8', '96,-70 108,-8', '-70,-6! 150,-6 180,-26'],
      stroke: slate,
      width: 12,
    },
    mast: { line: '36,-270 36,-322', stroke: slate, width: 14 },
    engine: {
      shape: { x: -16, y: -292, width: 104, height: 50, cornerRadius: 24 },
      fill: coral,
      shadowWidth: 6,
    },
    blades: {
      shape: '0,0! 110,-13 196,-8 196,8 110,9',
      fill: teal,
      markings: { tip: { line: '170,-20 170,20', stroke: cream, width: 14 } },
      offset: [36, -322],
      copies: [{}, { isFlipped: true }],
    },
    rotorHub: { shape: { center: [36, -323], radius: 14 }, fill: coral },
    fuselage: {
      shape: [
        '40,-266 140,-240 186,-150 150,-74 40,-56 -52,-88 -84,-170 -46,-244',
        '-50,-222! -216,-214! -236,-266! -258,-262! -246,-180! -50,-110!',
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        belly: { shape: '-90,-112! 50,-104 200,-116! 200,-40! -90,-40!', fill: coral },
        bands: { line: ['-140,-230 -140,-130', '-180,-230 -180,-140'], stroke: coral, width: 18 },
      },
    },
    tailRotor: { line: ['-268,-236 -212,-176', '-270,-178 -210,-234'], stroke: teal, width: 11 },
    tailHub: { shape: { center: [-240, -206], radius: 9 }, fill: cream },
    lifebuoy: { line: { center: [-26, -168], radius: 22 }, stroke: white, width: 14 },
    lifebuoyBands: {
      line: { center: [-26, -168], radius: 22 },
      stroke: red,
      width: 13,
      dashArray: '2 32.5',
    },
    window: createFaceWindow({
      shape:
        'M24,-150V-218Q24,-242 52,-242Q150,-238 166,-154Q168,-126 140,-126H48Q24,-126 24,-150Z',
      faceOffset: [88, -184],
      expression,
    }),
  }),
};
