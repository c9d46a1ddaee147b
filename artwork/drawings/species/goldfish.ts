import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';
import { COLORS } from '@/artwork/engine/characters/palette';
import { distributeAlong } from '@/artwork/engine/characters/placement';
import { getItem } from '@/artwork/engine/core/random';

const { butter, glass, lilac, pink, white } = COLORS;

export const GOLDFISH: FreeformSpecies = {
  name: 'goldfish',
  tags: ['fish'],
  color: '#f78b32',
  portraitSize: 230,
  hatAnchor: { offset: [44, -180], rotation: 16, scale: 0.55 },
  createBody: ({ color, expression }) => ({
    bowl: {
      shape: '-92,-272! 92,-272! 152,-150 76,0! -76,0! -152,-150',
      fill: glass,
      markings: {
        water: {
          shape: '-160,-226! -80,-234 0,-226 80,-234 160,-226! 160,10! -160,10!',
          fill: { gradient: ['#a9e0ee', '#5bb7d8'] },
        },
        weed: {
          line: [
            '-84,-20 -98,-54 -86,-80',
            '-62,-20 -54,-46 -62,-68',
            '92,-20 106,-56 100,-84 114,-110',
          ],
          stroke: '#3f9c72',
          width: 11,
        },
        gravel: distributeAlong('-110,-18 0,-12 110,-18', 10).map(({ offset }, index) => ({
          shape: { center: offset, radius: 16 + (index % 3) * 2 },
          fill: getItem([pink, butter, lilac, white], index),
        })),
      },
    },
    outline: {
      line: '92,-272 152,-150 76,0! -76,0! -152,-150 -92,-272',
      stroke: '#7bbbd3',
      width: 5,
    },
    fins: {
      shape: [
        '-30,-134! -66,-186 -118,-196! -108,-160 -88,-136! -108,-112 -112,-80! -66,-90',
        '-14,-172! -10,-208! 34,-186!',
        '4,-92! 0,-60! 40,-84!',
      ],
      fill: '#fbb450',
      outset: 3,
      markings: {
        rays: {
          line: ['-40,-138 -100,-180', '-40,-134 -84,-136', '-40,-130 -98,-94'],
          stroke: color,
          width: 3,
        },
      },
    },
    fish: {
      shape: { center: [26, -134], radius: [68, 55] },
      fill: color,
      shadowWidth: 8,
      highlightWidth: 8,
      markings: {
        scales: {
          line: ['-12,-160 -20,-150 -12,-140', '-14,-132 -22,-122 -14,-112'],
          stroke: butter,
          width: 3,
        },
      },
    },
    face: {
      parts: createFace({ expression, eyeDistance: 52, hasSclera: true }),
      offset: [44, -142],
      scale: 0.85,
    },
    bubbles: { line: { dots: '112,-166,7 104,-196,10' }, stroke: white, width: 3 },
    reflection: { line: '-128,-170 -118,-208 -96,-240', stroke: white, width: 8, opacity: 0.8 },
    rim: { shape: { tube: '-98,-274,20 98,-274,20' }, fill: '#c4e6f0', shadowWidth: 5 },
  }),
};
