import { TORSO } from '@/artwork/drawings/accessories/outfits';
import { createFace } from '@/artwork/engine/characters/face';
import type { FreeformSpecies } from '@/artwork/engine/characters/freeform';

const BANDAGE_COLOR = '#f4ead2';
const SEAM_COLOR = '#c9b691';

export const MUMMY: FreeformSpecies = {
  name: 'mummy',
  tags: ['bandages'],
  color: BANDAGE_COLOR,
  neckwearAnchor: { offset: [56, -338], rotation: 28, scale: 1.15 },
  heldItemAnchor: { offset: [138, -196] },
  createBody: ({ color, expression }) => ({
    looseEnds: {
      shape: [
        { tube: '-100,-150,20 -116,-110,20 -104,-80,20 -128,-48,20', hasFlatEnd: true },
        { tube: '-70,-310,20 -114,-312,20 -132,-282,20 -160,-276,20', hasFlatEnd: true },
      ],
      fill: '#e3d4b2',
      shadowWidth: 4,
    },
    arms: {
      shape: [
        { tube: '-40,-166,40 -90,-154,36 -130,-172,38' },
        { tube: '40,-166,40 96,-166,36 134,-194,38' },
      ],
      fill: color,
      shadowWidth: 6,
      markings: {
        seams: {
          line: [
            '-70,-190 -78,-130',
            '-100,-190 -92,-130',
            '-108,-196 -126,-140',
            '72,-196 78,-140',
            '102,-200 94,-140',
            '106,-206 132,-160',
          ],
          stroke: SEAM_COLOR,
          width: 3,
        },
      },
    },
    body: {
      shape: [
        TORSO,
        { tube: '-28,-84,50 -34,-18,42' },
        { tube: '28,-84,50 42,-18,42' },
        { center: [-44, -12], radius: [33, 16] },
        { center: [54, -12], radius: [33, 16] },
      ],
      fill: color,
      shadowWidth: 10,
      markings: {
        darkStrip: { line: '-64,-140 64,-112', stroke: '#e3d4b2', width: 18 },
        seams: {
          line: [
            '-64,-160 64,-176',
            '-64,-150 64,-122',
            '-64,-130 64,-102',
            '0,-136 64,-152',
            '-64,-92 10,-114',
            '-64,-84 70,-72',
            '-64,-48 70,-62',
            '-64,-38 70,-26',
          ],
          stroke: SEAM_COLOR,
          width: 3,
        },
      },
    },
    head: {
      shape: { center: [4, -266], radius: [96, 86] },
      fill: color,
      shadowWidth: 9,
      markings: {
        darkStrip: { line: '-90,-330 100,-304', stroke: '#e3d4b2', width: 18 },
        opening: {
          shape: '-78,-284! 4,-292 86,-296! 84,-246! 4,-244 -74,-238!',
          fill: '#7fae8e',
          outset: 3,
        },
        seams: {
          line: [
            '-96,-284 104,-300',
            '-90,-340 100,-314',
            '-96,-304 40,-356',
            '-96,-236 104,-244',
            '-80,-222 -10,-180',
            '20,-184 96,-226',
          ],
          stroke: SEAM_COLOR,
          width: 3,
        },
      },
    },
    face: {
      parts: createFace({
        expression,
        eyeDistance: 48,
        hasSclera: true,
        mouth: { offset: [0, 27], scale: 0.75 },
      }),
      offset: [8, -266],
      scale: 1.6,
    },
  }),
};
