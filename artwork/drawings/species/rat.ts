import type { BipedSpecies } from '@/artwork/engine/characters/biped';
import { createFace } from '@/artwork/engine/characters/face';
import { COLORS } from '@/artwork/engine/characters/palette';

const { pink, rose, slate, white, yellow } = COLORS;

export const RAT: BipedSpecies = {
  name: 'rat',
  color: '#9d97a8',
  pawColor: pink,
  portraitSize: 290,
  proportions: { width: 0.92, height: 0.92, limbWidth: 0.72 },
  hatAnchor: { offset: [6, -54], rotation: 8, scale: 0.8 },
  createTail: () => ({
    tail: {
      shape: { tube: '-36,-72,17 -110,-44,14 -160,-84,11 -140,-140,8 -168,-178,4' },
      fill: '#f2a3ab',
      shadowWidth: 3,
    },
  }),
  createHead: ({ color, expression }) => ({
    ears: {
      shape: { center: [0, 0], radius: [36, 42] },
      fill: color,
      markings: { lining: { shape: { center: [0, 2], radius: [23, 29] }, fill: pink } },
      copies: [
        { offset: [-66, -58], rotation: -24 },
        { offset: [62, -66], rotation: 20, scale: 0.9 },
      ],
    },
    earring: { line: { center: [-98, -30], radius: 11 }, stroke: yellow, width: 5 },
    teeth: {
      shape: [
        { x: 66, y: 46, width: 11, height: 24, cornerRadius: 3 },
        { x: 79, y: 44, width: 11, height: 24, cornerRadius: 3 },
      ],
      fill: white,
    },
    head: {
      shape: '-6,-62 52,-44 88,-4 134,22 96,48 30,70 -40,62 -78,14 -60,-40',
      fill: color,
      shadowWidth: 8,
      markings: {
        snout: { shape: { center: [70, 56], radius: [80, 38] }, fill: '#e9e0e0', edgeBlur: 4 },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 56,
        mouth: { offset: [22, 40], rotation: 4 },
        browColor: slate,
      }),
      offset: [16, -2],
    },
    whiskers: {
      line: ['104,18 122,-12 146,-24', '98,16 104,-14 118,-36', '104,36 126,54 150,58'],
      stroke: slate,
      width: 2,
    },
    nose: { shape: { center: [132, 20], radius: 13 }, fill: rose },
  }),
};
