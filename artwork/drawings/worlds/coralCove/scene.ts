import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { CLACKETY, FATHOM, MARISOL, NOODLE, PADDLE, WIBBLE } from './characters';
import { UNDER_THE_SEA_DRAWING } from './sceneDrawing';

const { navy, white } = COLORS;

const OVERLINE = 'Dive in! It’s a party';

export const UNDER_THE_SEA: Scene = {
  id: 'under-the-sea',
  title: 'Under the Sea',
  occasion: INVITATIONS.childBirthday,
  characters: [MARISOL, FATHOM, NOODLE, CLACKETY, PADDLE, WIBBLE],
  isFeatured: true,
  tags: [
    'ocean',
    'sea',
    'mermaid',
    'whale',
    'octopus',
    'turtle',
    'crab',
    'fish',
    'pool party',
    'swimming',
    'beach',
    'aquarium',
    'summer',
    'blue',
    'kids',
  ],
  altText:
    'A mermaid, a crab and an octopus wave from the sea floor, while a crowned whale and a turtle swim above the words “Under the sea”.',
  colors: { envelope: '#176a7e', liner: '#fcf0d2', accent: '#f0806c', tint: '#e4f5f3' },
  drawing: UNDER_THE_SEA_DRAWING,
  headlines: [
    {
      text: 'under the sea',
      fontId: 'Pacifico_400Regular',
      fontSize: 118,
      x: 500,
      y: 604,
      fill: '#23508f',
      shadowColor: white,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 180, y: 430, width: 640, height: 56 },
      { field: 'overline', color: '#17656f', fontSize: 30, trackingEm: 0.16, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 140, y: 626, width: 720, height: 246 },
      title: { fontId: 'Fraunces_600SemiBold', fontSize: 70, color: '#c53a3c' },
      detailColor: navy,
    }),
    createSingleSlotBlock(
      { x: 200, y: 1306, width: 610, height: 76 },
      { field: 'host', color: navy },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Wave to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Isla is turning 3',
    dateTime: 'Saturday, July 17 at 10 AM',
    location: 'Pebble Cove Splash Park',
    host: 'Wave to Jo by July 8',
  },
};
