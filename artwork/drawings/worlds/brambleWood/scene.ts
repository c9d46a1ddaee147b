import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { BURR, CRUMPET, DAMSON, OATCAKE, SORREL } from './characters';
import { WOODLAND_TEA_DRAWING } from './sceneDrawing';

const { cocoa, cream, forest } = COLORS;

const OVERLINE = 'Please join us for a';

export const WOODLAND_TEA: Scene = {
  id: 'woodland-tea',
  title: 'Woodland Tea',
  occasion: INVITATIONS.childBirthday,
  characters: [SORREL, CRUMPET, OATCAKE, DAMSON, BURR],
  isFeatured: true,
  tags: [
    'woodland',
    'forest',
    'tea party',
    'picnic',
    'animals',
    'fox',
    'bear',
    'rabbit',
    'bunny',
    'owl',
    'hedgehog',
    'autumn',
    'fall',
    'green',
    'kids',
  ],
  altText:
    'A fox, a bear and a rabbit share tea and cake under string lights in a forest. A wreath of autumn leaves frames the words “Woodland tea party”.',
  colors: { envelope: '#1f5f47', liner: '#f8efd2', accent: '#c98f35', tint: '#e6f1ea' },
  drawing: WOODLAND_TEA_DRAWING,
  headlines: [
    {
      text: 'Woodland',
      fontId: 'Fraunces_600SemiBold',
      fontSize: 110,
      x: 500,
      y: 292,
      fill: forest,
    },
    {
      text: 'tea party',
      fontId: 'Fraunces_500Medium_Italic',
      fontSize: 100,
      x: 500,
      y: 382,
      fill: '#d65c45',
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 290, y: 136, width: 420, height: 68 },
      { field: 'overline', color: '#8f5230', fontSize: 27, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 226, y: 414, width: 548, height: 224 },
      title: { fontId: 'Fraunces_600SemiBold', fontSize: 54, color: cocoa },
      detailColor: forest,
    }),
    createSingleSlotBlock(
      { x: 195, y: 1318, width: 610, height: 68 },
      { field: 'host', fontId: 'Fraunces_500Medium_Italic', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Kindly reply to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Hazel’s fifth birthday',
    dateTime: 'Sunday, September 19 at 3 PM',
    location: '7 Bramblewick Road',
    host: 'Kindly reply to Nell by September 10',
  },
};
