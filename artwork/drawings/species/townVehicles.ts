import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { mapRange, type Transform } from '@/artwork/engine/core/geometry';
import { createFaceWindow, createTruckCab, createWheelRow } from './vehicleParts';

const { butter, coral, cream, green, navy, orange, red, silver, sky, slate, teal, white, yellow } =
  COLORS;

export const STEAM_TRAIN: FreeformSpecies = {
  name: 'train',
  tags: ['choo choo', 'locomotive'],
  color: '#8a58a6',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    steam: {
      shape: { dots: '116,-342,20 88,-366,27 52,-376,22 70,-352,18 4,-384,14' },
      fill: white,
      shadowWidth: 5,
    },
    funnel: {
      shape: '100,-200! 100,-244! 78,-294! 162,-294! 140,-244! 140,-200!',
      fill: slate,
      shadowWidth: 7,
    },
    funnelRim: { line: '80,-298 160,-298', stroke: yellow, width: 16 },
    dome: { shape: 'M-4,-206V-228C-4,-264 50,-264 50,-228V-206Z', fill: yellow, shadowWidth: 6 },
    lamp: { shape: { center: [190, -156], radius: [18, 22] }, fill: butter, shadowWidth: 4 },
    boiler: {
      shape: { x: -80, y: -216, width: 268, height: 126, cornerRadius: 48 },
      fill: teal,
      shadowWidth: 16,
      highlightWidth: 8,
      markings: {
        bands: {
          line: ['-8,-220 -8,-80', '62,-220 62,-80', '134,-220 134,-80'],
          stroke: yellow,
          width: 9,
        },
      },
    },
    cab: {
      shape: { x: -204, y: -296, width: 166, height: 216, cornerRadius: 14 },
      fill: color,
      shadowWidth: 14,
    },
    roof: {
      shape: '-222,-286! -206,-312 -120,-326 -36,-312 -20,-286!',
      fill: coral,
      shadowWidth: 6,
    },
    window: createFaceWindow({
      shape: { x: -186, y: -272, width: 130, height: 110, cornerRadius: 26 },
      faceOffset: [-120, -223],
      expression,
    }),
    cowcatcher: {
      shape: '164,-84! 186,-84! 234,-12! 164,-12!',
      fill: coral,
      outset: 3,
      markings: { bars: { line: ['178,-70 184,-16', '188,-66 208,-16'], stroke: cream, width: 5 } },
    },
    footplate: { line: '-210,-86 186,-86', stroke: coral, width: 20 },
    wheels: {
      parts: {
        tyre: { shape: { center: [0, 0], radius: 64 }, fill: slate },
        disc: { shape: { center: [0, 0], radius: 51 }, fill: red },
        spokes: {
          line: '-47,0 47,0',
          stroke: cream,
          width: 6,
          copies: mapRange(4, (index) => ({ rotation: index * 45 })),
        },
        hub: { shape: { center: [0, 0], radius: 15 }, fill: yellow },
      },
      copies: [
        { offset: [-122, -64] },
        { offset: [6, -45], scale: 0.7 },
        { offset: [106, -45], scale: 0.7 },
      ],
    },
    couplingRod: { line: '-104,-44 106,-36', stroke: silver, width: 10 },
  }),
};

export const DOUBLE_DECKER_BUS: FreeformSpecies = {
  name: 'bus',
  color: orange,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    body: {
      shape:
        'M-214,-66V-296Q-214,-340 -170,-340H150Q196,-340 200,-296L212,-130V-66Q212,-42 188,-42H-190Q-214,-42 -214,-66Z',
      fill: color,
      shadowWidth: 14,
      markings: {
        roof: { line: '-220,-336 220,-336', stroke: cream, width: 26 },
        waistline: { line: '-220,-234 220,-234', stroke: cream, width: 12 },
        skirt: { line: '-220,-56 220,-56', stroke: teal, width: 40 },
      },
    },
    windows: {
      shape: { x: 0, y: 0, width: 62, height: 56, cornerRadius: 13 },
      fill: sky,
      markings: { glint: { line: '20,60 54,-4', stroke: white, width: 12, opacity: 0.5 } },
      copies: [
        ...mapRange(5, (index): Transform => ({ offset: [-192 + index * 77, -310] })),
        { offset: [-192, -208] },
        { offset: [-115, -208] },
      ],
    },
    door: { shape: { x: -34, y: -210, width: 72, height: 156, cornerRadius: 10 }, fill: cream },
    doorPanes: { line: ['-15,-190 -15,-110', '19,-190 19,-110'], stroke: sky, width: 22 },
    window: createFaceWindow({
      shape: { x: 56, y: -218, width: 134, height: 108, cornerRadius: 24 },
      faceOffset: [124, -170],
      expression,
      hasLashes: true,
    }),
    headlight: { shape: { center: [208, -92], radius: [10, 13] }, fill: butter },
    wheels: createWheelRow({ radius: 47, hubColor: color, axleXs: [-124, 120] }),
  }),
};

export const BIPLANE: FreeformSpecies = {
  name: 'airplane',
  tags: ['plane', 'pilot'],
  color: '#5dbfae',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    landingGear: { line: ['60,-90 84,-30', '116,-90 84,-30'], stroke: slate, width: 9 },
    wheel: createWheelRow({ radius: 30, hubColor: coral, axleXs: [84] }),
    fin: {
      shape: '-216,-170! -232,-262 -196,-284 -134,-190!',
      fill: coral,
      shadowWidth: 8,
      markings: { stripe: { line: '-240,-240 -150,-240', stroke: cream, width: 13 } },
    },
    struts: { line: ['-54,-296 -40,-190', '124,-296 120,-190'], stroke: slate, width: 8 },
    fuselage: {
      shape: [
        '-226,-194! -60,-206 110,-208 184,-186 186,-106 110,-76 -40,-86 -220,-160!',
        { x: -46, y: -280, width: 160, height: 150, cornerRadius: 56 },
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        cowling: {
          shape: { x: 146, y: -220, width: 70, height: 160, cornerRadius: 0 },
          fill: yellow,
        },
      },
    },
    window: createFaceWindow({
      shape: { x: -32, y: -264, width: 132, height: 110, cornerRadius: 42 },
      faceOffset: [36, -215],
      expression,
    }),
    wings: {
      shape: [
        { tube: '-92,-296,20 40,-304,34 150,-302,30' },
        { tube: '-56,-104,20 30,-112,36 104,-114,32' },
        { tube: '-246,-172,14 -170,-176,20' },
      ],
      fill: coral,
      shadowWidth: 7,
      markings: {
        stripes: { line: ['-30,-330 -30,-80', '-4,-330 -4,-80'], stroke: cream, width: 11 },
      },
    },
    star: { shape: { center: [-100, -160], radius: 22, tipCount: 5 }, fill: cream, outset: 2 },
    propeller: {
      shape: '0,0! -13,-62 0,-104 13,-62',
      fill: '#c98450',
      shadowWidth: 4,
      offset: [210, -146],
      copies: [{ rotation: 4 }, { rotation: 184 }],
    },
    spinner: { shape: '194,-170! 222,-162 234,-146 222,-130 194,-122!', fill: red, shadowWidth: 4 },
  }),
};

export const RACE_CAR: FreeformSpecies = {
  name: 'race car',
  tags: ['racing', 'racecar'],
  color: '#3f8fd8',
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    spoilerStrut: { line: '-186,-120 -204,-196', stroke: slate, width: 13 },
    spoiler: {
      shape: '-250,-222! -156,-206! -156,-186! -246,-186!',
      fill: orange,
      outset: 4,
      shadowWidth: 5,
    },
    body: {
      shape: [
        'M-216,-56V-116Q-190,-150 -110,-168L60,-142Q190,-122 244,-66Q252,-38 220,-36H-196Q-216,-36 -216,-56Z',
        'M-134,-130Q-116,-250 -30,-250Q54,-250 84,-130Z',
      ],
      fill: color,
      shadowWidth: 12,
      markings: { stripe: { line: '-220,-92 60,-92 250,-62', stroke: yellow, width: 18 } },
    },
    window: createFaceWindow({
      shape: 'M-98,-156Q-90,-234 -28,-234Q38,-234 58,-158Q62,-134 36,-134H-76Q-100,-134 -98,-156Z',
      faceOffset: [-22, -187],
      expression,
    }),
    roundel: { shape: { center: [4, -84], radius: 36 }, fill: white },
    numeral: { line: '-10,-102! 18,-102! -1,-64!', stroke: navy, width: 10 },
    frontWing: { line: '206,-32 258,-34', stroke: orange, width: 15 },
    rearWheel: createWheelRow({ radius: 62, hubColor: orange, axleXs: [-140] }),
    frontWheel: createWheelRow({ radius: 50, hubColor: orange, axleXs: [140] }),
  }),
};

export const RECYCLING_TRUCK: FreeformSpecies = {
  name: 'garbage truck',
  tags: ['recycling', 'trash truck'],
  color: green,
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [108, -256], rotation: 8, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    hopper: {
      shape: 'M-150,-264Q-226,-240 -232,-140V-84H-150Z',
      fill: slate,
      shadowWidth: 8,
      markings: {
        chevrons: {
          line: ['-240,-110 -160,-150', '-240,-144 -160,-184'],
          stroke: yellow,
          width: 13,
        },
      },
    },
    container: {
      shape: { x: -176, y: -278, width: 204, height: 196, cornerRadius: 24 },
      fill: color,
      shadowWidth: 14,
      highlightWidth: 8,
    },
    arrows: {
      offset: [-72, -180],
      copies: mapRange(3, (index) => ({ rotation: index * 120 })),
      parts: {
        shaft: { line: 'M-26,-22L-9,-51Q0,-62 9,-51L20,-32', stroke: white, width: 13 },
        head: { shape: '3,-24! 37,-44! 33,-10!', fill: white, outset: 1 },
      },
    },
    cab: { parts: createTruckCab({ color: yellow, expression }) },
    wheels: createWheelRow({ radius: 44, hubColor: color, axleXs: [-140, -46, 120] }),
  }),
};
