import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { LOQUAT, MARACA, MASALA, MOSEY, OKRA } from './characters';
import { JUNGLE_JAM_DRAWING } from './sceneDrawing';
import { JUNGLE_ENVELOPES } from './scenery';

const { butter, coral, cream, mint, orange, pink, yellow } = COLORS;

const OVERLINE = 'Swing on by for a';

export const JUNGLE_JAM: Scene = {
  id: 'the-great-jungle-jam',
  title: 'The Great Jungle Jam',
  occasion: INVITATIONS.childBirthday,
  characters: [OKRA, MASALA, LOQUAT, MOSEY, MARACA],
  isFeatured: true,
  tags: ['jungle', 'rainforest', 'wild', 'animals', 'monkey', 'tiger', 'sloth', 'gorilla'],
  altText:
    'A gorilla plays drums for a tiger and a dancing monkey while a sloth and a toucan watch from a branch, under the words “Jungle jam”.',
  colors: JUNGLE_ENVELOPES.leaf,
  drawing: JUNGLE_JAM_DRAWING,
  headlines: [
    {
      text: 'JUNGLE JAM',
      fontId: 'Chewy_400Regular',
      fontSize: 132,
      x: 500,
      y: 350,
      tilt: 4,
      trackingEm: 0.02,
      fill: [yellow, coral, mint, orange, pink],
      shadowColor: '#0c2622',
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 240, y: 164, width: 520, height: 56 },
      { field: 'overline', color: mint, fontSize: 30, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 210, y: 376, width: 590, height: 250 },
      title: { fontId: 'Chewy_400Regular', fontSize: 78, color: butter },
      detailColor: COLORS.white,
    }),
    createSingleSlotBlock(
      { x: 160, y: 1326, width: 680, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Give a roar to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Arjun is turning 5',
    dateTime: 'Saturday, August 7 at 1 PM',
    location: '52 Banyan Court',
    host: 'Give a roar to Meera by July 31',
  },
};
