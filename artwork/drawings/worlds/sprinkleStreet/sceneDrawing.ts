import { createGroundShadow } from '@/artwork/drawings/scenery/ground';
import { CLOUD, createBackdrop } from '@/artwork/drawings/scenery/sky';
import { createCheckeredFloor, parseScaledCopies } from '@/artwork/drawings/scenery/storybook';
import { createSprinkleScatter } from '@/artwork/drawings/species/snackLimbs';
import { createBiped } from '@/artwork/engine/characters/biped';
import type { Drawing } from '@/artwork/engine/characters/drawing';
import { createFreeform } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Shape } from '@/artwork/engine/characters/shapes';
import { mapRange } from '@/artwork/engine/core/geometry';
import { ROSALIE, SCOOPERT, SEEDIE, SWIRLINA } from './characters';
import { TOWERING_CAKE } from './props';
import { createStripedAwning, ICING_DRIPS } from './scenery';

const { cocoa, coral, cream, orange, red, rose, tan, teal, white } = COLORS;

interface SweetShopOptions {
  wallColor: string;
  awningColor: string;
  height: number;
}

function createSweetShop({ wallColor, awningColor, height }: SweetShopOptions): Drawing {
  return {
    wall: { shape: `M-122 0V${-height}H122V0Z`, fill: wallColor, shadowWidth: 10 },
    roof: {
      offset: [0, -height],
      parts: {
        frosting: {
          shape: [
            { tube: '-104,0,56 104,0,56' },
            { tube: '-66,-40,52 66,-40,52' },
            { tube: '-24,-74,44 24,-74,44' },
          ],
          fill: white,
          shadowWidth: 9,
        },
        sprinkles: createSprinkleScatter({
          seed: wallColor,
          count: 9,
          area: { x: -76, y: -50, width: 152, height: 60 },
        }),
        cherry: { shape: { center: [0, -108], radius: 18 }, fill: red },
      },
    },
    windows: {
      shape: 'M-22 30V-8A22 22 0 0 1 22 -8V30Z',
      fill: cream,
      copies: [-66, 0, 66].map((x) => ({ offset: [x, 84 - height] })),
    },
    display: { shape: 'M-96 -150H96V-30H-96Z', fill: cream },
    awning: {
      parts: createStripedAwning({ color: awningColor, stripeCount: 7 }),
      offset: [-112, -186],
      scale: 0.32,
    },
  };
}

export const CAKE_PARADE_DRAWING: Drawing = {
  sky: createBackdrop(['#c4ebe6', '#f2faec', '#ffe9d6', '#ffe9d6']),
  icing: { shape: ICING_DRIPS, fill: '#f48fb0', offset: [0, -14], shadowWidth: 8 },
  icingSprinkles: createSprinkleScatter({
    seed: 'parade',
    count: 26,
    area: { x: 0, y: 2, width: 1000, height: 18 },
  }),
  clouds: { shape: CLOUD, fill: white, copies: parseScaledCopies('40,440,1.1 970,500,1') },
  shops: [
    { wallColor: '#f7b0c4', awningColor: teal, height: 380 },
    { wallColor: '#fbdc8a', awningColor: coral, height: 320 },
    { wallColor: '#a9d4f0', awningColor: rose, height: 320 },
    { wallColor: '#c9b2ec', awningColor: orange, height: 380 },
  ].map((shop, index) => ({ parts: createSweetShop(shop), offset: [122 + index * 252, 1090] })),
  haze: { shape: 'M-20 560H1020V1090H-20Z', fill: { gradient: ['#b79be000', '#b79be0b0'] } },
  street: createCheckeredFloor({ top: 1088, colors: ['#e4f4e8', '#b4e0d0'] }),
  shadows: [
    createGroundShadow({ center: [520, 1240], radius: 190 }),
    createGroundShadow({ center: [270, 1270], radius: 80 }),
    createGroundShadow({ center: [100, 1296], radius: 64 }),
    createGroundShadow({ center: [730, 1290], radius: 70 }),
    createGroundShadow({ center: [900, 1270], radius: 64 }),
  ],
  cake: { parts: TOWERING_CAKE.drawing, offset: [520, 1184], scale: 1.08 },
  wagon: {
    shape: { x: 336, y: 1176, width: 368, height: 34, cornerRadius: 12 },
    fill: coral,
    shadowWidth: 6,
  },
  wheels: {
    parts: {
      tire: { line: { center: [0, 0], radius: 26 }, stroke: tan, width: 26 },
      glaze: { line: { center: [0, 0], radius: 25 }, stroke: cocoa, width: 16 },
    },
    copies: parseScaledCopies('410,1212,1 630,1212,1'),
  },
  iceCream: { parts: createFreeform(SCOOPERT), offset: [890, 1266], scale: 0.7, isFlipped: true },
  baker: { parts: createBiped(ROSALIE), offset: [262, 1268], scale: 1.02 },
  strawberry: { parts: createFreeform(SEEDIE), offset: [104, 1294], scale: 0.5 },
  cupcake: { parts: createFreeform(SWIRLINA), offset: [730, 1288], scale: 0.64 },
  curb: {
    shape: [
      'M-20 1326H1020V1420H-20Z',
      ...mapRange(21, (index): Shape => ({ center: [index * 50, 1334], radius: 28 })),
    ],
    fill: cocoa,
  },
};
