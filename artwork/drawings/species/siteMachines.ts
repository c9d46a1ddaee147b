import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS, getShadowColor } from '@/artwork/engine/characters/palette';
import { mapRange } from '@/artwork/engine/core/geometry';
import { createBeacon, createFaceWindow, createTruckCab, createWheelRow } from './vehicleParts';

const { butter, cream, ink, orange, red, silver, slate, tan, white, yellow } = COLORS;

const TRACK = { x: -196, y: -86, width: 296, height: 84, cornerRadius: 42 };

export const BULLDOZER: FreeformSpecies = {
  name: 'bulldozer',
  tags: ['dozer'],
  color: orange,
  portraitSize: 'fullFigure',
  createBody: ({ color, expression }) => ({
    exhaust: { line: '48,-180 48,-250 36,-266', stroke: slate, width: 13 },
    smoke: { shape: { dots: '34,-292,11 48,-318,15 66,-314,11' }, fill: white },
    body: {
      shape: [
        { x: -40, y: -188, width: 146, height: 112, cornerRadius: 26 },
        'M-182,-76V-160L-168,-284H-10L8,-160V-76Z',
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        vents: {
          line: ['30,-164 30,-134', '50,-164 50,-134', '70,-164 70,-134'],
          stroke: getShadowColor(color, 1.6),
          width: 7,
        },
        stripe: { line: '-190,-112 110,-112', stroke: cream, width: 11 },
      },
    },
    roof: {
      shape: { x: -186, y: -302, width: 196, height: 26, cornerRadius: 13 },
      fill: cream,
      shadowWidth: 5,
    },
    beacon: createBeacon(red, [-88, -302]),
    window: createFaceWindow({
      shape: { x: -154, y: -262, width: 134, height: 114, cornerRadius: 24 },
      faceOffset: [-85, -212],
      expression,
    }),
    headlight: { shape: { center: [105, -156], radius: [9, 14] }, fill: butter },
    track: { shape: TRACK, fill: slate, shadowWidth: 7 },
    treads: { line: TRACK, stroke: slate, width: 9, dashArray: '6 16' },
    rollers: {
      shape: { dots: '-150,-44,27 54,-44,27 -92,-38,17 -48,-38,17 -4,-38,17' },
      fill: cream,
    },
    hubs: { shape: { dots: '-150,-44,11 -92,-38,6 -48,-38,6 -4,-38,6' }, fill: color },
    piston: { line: '96,-124 156,-116', stroke: silver, width: 12 },
    pushArm: { shape: { tube: '54,-44,24 160,-62,24' }, fill: color, shadowWidth: 5 },
    blade: {
      shape: 'M140,-176H204Q160,-84 232,-4H150Q124,-90 140,-176Z',
      fill: yellow,
      shadowWidth: 12,
      outset: 2,
    },
    bladeEdge: { line: 'M204,-176Q160,-84 232,-5', stroke: slate, width: 10 },
    bolts: { shape: { dots: '158,-146,5 154,-92,5 166,-36,5 54,-44,6' }, fill: slate },
  }),
};

export const MOBILE_CRANE: FreeformSpecies = {
  name: 'crane truck',
  tags: ['crane'],
  color: '#8a6cc4',
  portraitSize: 'fullFigure',
  heldItemAnchor: { offset: [-214, -178] },
  createBody: ({ color, expression }) => ({
    cable: { line: '-214,-384 -214,-300', stroke: slate, width: 5 },
    hook: { line: '-214,-290 -214,-278 -202,-266 -214,-254 -226,-264', stroke: slate, width: 7 },
    hookBlock: { shape: { center: [-214, -300], radius: 15 }, fill: red, shadowWidth: 4 },
    piston: { line: '-110,-120 -100,-240', stroke: silver, width: 13 },
    upperBoom: {
      shape: { tube: '-110,-262,30 -204,-384,26' },
      fill: cream,
      shadowWidth: 5,
      markings: {
        stripes: { line: ['-200,-344 -150,-344', '-180,-318 -130,-318'], stroke: red, width: 11 },
      },
    },
    lowerBoom: {
      shape: { tube: '-20,-146,54 -132,-290,44', hasFlatEnd: true },
      fill: yellow,
      shadowWidth: 9,
    },
    braces: {
      line: '-24,-172! -60,-178! -54,-210! -90,-216! -84,-248! -118,-254! -114,-282!',
      stroke: getShadowColor(yellow, 1.6),
      width: 4,
    },
    pulley: { shape: { center: [-204, -384], radius: 20 }, fill: color },
    pulleyPin: { shape: { center: [-204, -384], radius: 7 }, fill: cream },
    turret: { shape: 'M-76,-120V-140Q-76,-176 -30,-176Q22,-176 22,-140V-120Z', fill: slate },
    deck: {
      shape: { x: -190, y: -132, width: 222, height: 52, cornerRadius: 12 },
      fill: color,
      shadowWidth: 9,
    },
    pivot: { shape: { center: [-26, -152], radius: 10 }, fill: cream },
    cab: { parts: createTruckCab({ color, expression }) },
    beacon: createBeacon(orange, [104, -256]),
    wheels: createWheelRow({ radius: 44, hubColor: color, axleXs: [-136, -42, 120] }),
  }),
};

export const ROAD_ROLLER: FreeformSpecies = {
  name: 'road roller',
  tags: ['steamroller'],
  color: '#ee7f9d',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [-78, -316], rotation: -6, scale: 0.9 },
  createBody: ({ color, expression }) => ({
    exhaust: { line: '-184,-160 -184,-222 -196,-234', stroke: slate, width: 11 },
    body: {
      shape: [
        'M-204,-70V-150Q-204,-176 -178,-176H60Q110,-176 124,-150L40,-70Z',
        'M-160,-150L-152,-300H-4L12,-150Z',
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        vents: { line: ['-20,-132 22,-132', '-20,-114 12,-114'], stroke: cream, width: 7 },
      },
    },
    roof: {
      shape: { x: -172, y: -316, width: 190, height: 26, cornerRadius: 13 },
      fill: yellow,
      shadowWidth: 5,
    },
    window: createFaceWindow({
      shape: { x: -140, y: -280, width: 126, height: 108, cornerRadius: 24 },
      faceOffset: [-76, -232],
      expression,
      hasLashes: true,
    }),
    drum: {
      shape: { center: [128, -86], radius: 86 },
      fill: '#9daac2',
      shadowWidth: 16,
      highlightWidth: 8,
    },
    drumFace: { shape: { center: [128, -86], radius: 62 }, fill: silver },
    drumGlint: { line: '152,-156 182,-138 198,-110', stroke: white, width: 6 },
    yoke: { shape: { tube: '62,-166,36 128,-86,44' }, fill: yellow, shadowWidth: 7 },
    pins: { shape: { dots: '128,-86,11 64,-164,7' }, fill: slate },
    wheel: createWheelRow({ radius: 68, hubColor: color, axleXs: [-112] }),
  }),
};

export const FORKLIFT: FreeformSpecies = {
  name: 'forklift',
  color: '#4f94d4',
  portraitSize: 'fullFigure',
  hatAnchor: { offset: [-50, -316], rotation: -4 },
  heldItemAnchor: { offset: [152, -172], scale: 1.4 },
  createBody: ({ color, expression }) => ({
    mastBrace: { line: '30,-90 72,-90', stroke: ink, width: 22 },
    mast: { shape: { x: 60, y: -340, width: 26, height: 312, cornerRadius: 9 }, fill: slate },
    chain: { line: '73,-322 73,-50', stroke: silver, width: 5, dashArray: '4 11' },
    body: {
      shape: [
        'M-186,-46V-128Q-186,-176 -134,-176H46V-46Z',
        'M-128,-150V-272Q-128,-304 -96,-304H-8Q24,-304 30,-272L46,-170Z',
      ],
      fill: color,
      shadowWidth: 14,
      markings: {
        band: { line: '-190,-128 50,-128', stroke: yellow, width: 24 },
        hazardStripes: {
          shape: '-190,-116! -176,-140! -162,-140! -176,-116!',
          fill: slate,
          copies: mapRange(8, (index) => ({ offset: [index * 30, 0] })),
        },
      },
    },
    window: createFaceWindow({
      shape: { x: -111, y: -282, width: 128, height: 116, cornerRadius: 24 },
      faceOffset: [-45, -230],
      expression,
    }),
    fork: { line: '90,-236! 90,-140! 222,-140!', stroke: slate, width: 12 },
    pallet: {
      shape: { x: 98, y: -172, width: 116, height: 26, cornerRadius: 3 },
      fill: tan,
      markings: {
        slots: {
          line: ['118,-157 144,-157', '168,-157 194,-157'],
          stroke: getShadowColor(tan, 2),
          width: 9,
        },
      },
    },
    rearWheel: createWheelRow({ radius: 42, hubColor: color, axleXs: [-128] }),
    frontWheel: createWheelRow({ radius: 50, hubColor: color, axleXs: [2] }),
  }),
};
