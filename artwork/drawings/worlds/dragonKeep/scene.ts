import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { RAFFERTY, SANAA, SIZZLET, SMOLDERBY, SOLENNE } from './characters';
import { CANDLE_LIGHTER_DRAWING } from './sceneDrawing';
import { MOSS_COLORS } from './scenery';

const { butter, cream, red, white, yellow } = COLORS;

export const CANDLE_LIGHTER: Scene = {
  id: 'the-candle-lighter',
  title: 'The Candle Lighter',
  occasion: INVITATIONS.childBirthday,
  characters: [SMOLDERBY, SANAA, RAFFERTY, SIZZLET, SOLENNE],
  isFeatured: true,
  tags: ['dragon', 'knight', 'castle', 'wizard', 'magic', 'medieval', 'phoenix', 'kids'],
  altText:
    'A dragon lights the candles of a cake while a knight and a wizard cheer below a castle and the words “A Legendary Party”.',
  colors: MOSS_COLORS,
  drawing: CANDLE_LIGHTER_DRAWING,
  headlines: [
    {
      text: 'A Legendary',
      fontId: 'YoungSerif_400Regular',
      fontSize: 70,
      x: 500,
      y: 124,
      arcRadius: 1000,
      fill: cream,
    },
    {
      text: 'PARTY',
      fontId: 'LilitaOne_400Regular',
      fontSize: 190,
      x: 500,
      y: 310,
      tilt: 3,
      trackingEm: 0.04,
      fill: yellow,
      shadowColor: red,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 200, y: 346, width: 600, height: 236 },
      title: { fontId: 'YoungSerif_400Regular', fontSize: 66, color: butter },
      detailColor: white,
    }),
    createSingleSlotBlock(
      { x: 170, y: 1326, width: 660, height: 64 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { replyPrompt: 'Send word to' },
  sampleText: {
    title: 'Callum turns seven',
    dateTime: 'Saturday, May 15 at 2 PM',
    location: 'The Keep, 12 Turret Lane',
    host: 'Send word to Imani by May 8',
  },
};
