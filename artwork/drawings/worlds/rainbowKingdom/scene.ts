import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { AMARA, SORBETTA } from './characters';
import { UNICORN_TALE_DRAWING } from './sceneDrawing';

const { plum, white } = COLORS;

export const UNICORN_TALE: Scene = {
  id: 'unicorn-tale',
  title: 'Unicorn Tale',
  occasion: INVITATIONS.childBirthday,
  characters: [SORBETTA, AMARA],
  isFeatured: true,
  tags: [
    'unicorn',
    'rainbow',
    'fairy',
    'princess',
    'castle',
    'fairy tale',
    'magic',
    'pony',
    'dress-up',
    'pastel',
    'pink',
    'purple',
    'kids',
  ],
  altText:
    'A unicorn and a fairy dance in a meadow below a castle. A pastel rainbow arches over the words “Once upon a time”.',
  colors: { envelope: '#74498c', liner: '#fdeaf0', accent: '#ea86a6', tint: '#f5eefb' },
  drawing: UNICORN_TALE_DRAWING,
  headlines: [
    {
      text: 'Once upon a time',
      fontId: 'Fraunces_500Medium_Italic',
      fontSize: 50,
      x: 500,
      y: 262,
      arcRadius: 620,
      fill: plum,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 210, y: 306, width: 580, height: 382 },
      title: { fontId: 'Pacifico_400Regular', fontSize: 112, lineHeight: 1.3, color: '#d94f7e' },
      detailColor: '#5c4590',
    }),
    createSingleSlotBlock(
      { x: 190, y: 1318, width: 620, height: 68 },
      { field: 'host', fontId: 'Fraunces_500Medium_Italic', color: white },
    ),
  ],
  defaultWording: { replyPrompt: 'Send word to' },
  sampleText: {
    title: 'Aurelia turns six!',
    dateTime: 'Saturday, April 24 at 1 PM',
    location: 'The Castle, 3 Wishing Way',
    host: 'Send word to Bea by April 15',
  },
};
