import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { PEEKLEY, PIPISTREL, ROCIO, SOOTSY, SPINDLE } from './characters';
import { BREWING_DRAWING } from './sceneDrawing';
import { NIGHTSHADE_COLORS } from './scenery';

const { cream, ink, white } = COLORS;

export const SOMETHING_BREWING: Scene = {
  id: 'a-party-is-brewing',
  title: 'A Party Is Brewing',
  occasion: INVITATIONS.halloween,
  characters: [ROCIO, PEEKLEY, SOOTSY, PIPISTREL, SPINDLE],
  isFeatured: true,
  tags: ['halloween', 'spooky', 'costume', 'witch', 'ghost', 'black cat', 'bat', 'kids'],
  altText:
    'A young witch, a ghost and a black cat gather at a cauldron whose steam holds the words “A party is brewing!”',
  colors: NIGHTSHADE_COLORS,
  drawing: BREWING_DRAWING,
  headlines: [
    {
      text: 'A PARTY IS',
      fontId: 'Chewy_400Regular',
      fontSize: 58,
      x: 500,
      y: 176,
      arcRadius: 800,
      trackingEm: 0.08,
      fill: '#3d2668',
    },
    {
      text: 'Brewing!',
      fontId: 'Chewy_400Regular',
      fontSize: 164,
      x: 500,
      y: 330,
      tilt: 4,
      trackingEm: 0.02,
      fill: ['#e8701e', '#7444b4'],
      shadowColor: white,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 225, y: 385, width: 550, height: 225 },
      title: { fontId: 'Chewy_400Regular', fontSize: 66, color: '#3d2668' },
      detailColor: ink,
    }),
    createSingleSlotBlock(
      { x: 170, y: 1326, width: 660, height: 64 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { replyPrompt: 'RSVP to' },
  sampleText: {
    title: 'Luna’s Costume Party',
    dateTime: 'Saturday, October 30 at 5 PM',
    location: '13 Crooked Lane',
    host: 'RSVP to Elena by October 23',
  },
};
