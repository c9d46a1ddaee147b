import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { GRAVEL, SWIRL, TRUNDLE } from './characters';
import { DIG_IT_DRAWING } from './sceneDrawing';

const { butter, orange, red, slate, teal, yellow } = COLORS;

const OVERLINE = 'Caution: party zone ahead';

export const DIG_IT: Scene = {
  id: 'dig-it',
  title: 'Dig It',
  occasion: INVITATIONS.childBirthday,
  characters: [GRAVEL, SWIRL, TRUNDLE],
  isFeatured: true,
  tags: [
    'construction',
    'digger',
    'excavator',
    'trucks',
    'dump truck',
    'cement mixer',
    'crane',
    'builder',
    'vehicles',
    'yellow',
    'kids',
    'toddler',
  ],
  altText:
    'A smiling digger, a cement mixer and a dump truck with a birthday cake work on a building site. A crane lifts a striped sign that reads “Dig it!”',
  colors: { envelope: '#41435c', liner: '#fdeab4', accent: '#f0913a', tint: '#e8f4f6' },
  drawing: DIG_IT_DRAWING,
  headlines: [
    {
      text: 'DIG IT!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 168,
      x: 540,
      y: 434,
      trackingEm: 0.05,
      tilt: 3,
      fill: [orange, teal, red, yellow],
      shadowColor: slate,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 230, y: 246, width: 620, height: 56 },
      { field: 'overline', color: '#c23f2a', fontSize: 30, trackingEm: 0.12, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 212, y: 454, width: 656, height: 236 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 70, color: slate },
      detailColor: slate,
    }),
    createSingleSlotBlock(
      { x: 140, y: 1312, width: 730, height: 72 },
      { field: 'host', color: butter },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Join the crew! Tell' },
  sampleText: {
    overline: OVERLINE,
    title: 'Mateo is turning 2',
    dateTime: 'Saturday, March 6 at 10 AM',
    location: '90 Quarrybell Street',
    host: 'Join the crew! Tell Sam by February 25',
  },
};
