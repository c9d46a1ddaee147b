import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { FLASHBY, GUSHER, HALFLOOP, HARJOT, HOVERLY, JITNEY } from './characters';
import { BEEPTOWN_PARADE_DRAWING } from './sceneDrawing';

const { cream, navy, orange, red, teal } = COLORS;

const OVERLINE = 'Sound the sirens';

export const BEEPTOWN_PARADE: Scene = {
  id: 'beeptown-parade',
  title: 'Beeptown Parade',
  occasion: INVITATIONS.childBirthday,
  characters: [GUSHER, HARJOT, JITNEY, FLASHBY, HOVERLY, HALFLOOP],
  isFeatured: true,
  tags: [
    'transportation',
    'vehicles',
    'fire truck',
    'firefighter',
    'rescue',
    'police car',
    'bus',
    'airplane',
  ],
  altText:
    'A young firefighter rides a fire truck that tows a cake past a bus and a police car. A plane and a helicopter fly by the words “Beep beep!”',
  colors: { envelope: '#b23628', liner: '#fdf0d0', accent: '#f9c13f', tint: '#e8f4f9' },
  drawing: BEEPTOWN_PARADE_DRAWING,
  headlines: [
    {
      text: 'BEEP BEEP!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 152,
      x: 500,
      y: 422,
      trackingEm: 0.03,
      tilt: 3,
      fill: [red, orange, teal, '#3f7fd0'],
      shadowColor: navy,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 200, y: 238, width: 600, height: 56 },
      { field: 'overline', color: navy, fontSize: 30, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 150, y: 446, width: 700, height: 230 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 72, color: navy },
      detailColor: navy,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1328, width: 700, height: 62 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Honk back to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Arjun is turning 3',
    dateTime: 'Saturday, April 17 at 11 AM',
    location: '25 Ladderback Lane',
    host: 'Honk back to Simran by April 10',
  },
};
