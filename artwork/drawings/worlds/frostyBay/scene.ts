import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { AURELIO, DIBBS, DOLLOP, DRIFTY, EMIKO } from './characters';
import { SKATING_PARTY_DRAWING } from './sceneDrawing';

const { butter, navy, pink, white } = COLORS;

export const WONDERLAND_ON_ICE: Scene = {
  id: 'wonderland-on-ice',
  title: 'Wonderland on Ice',
  occasion: INVITATIONS.childBirthday,
  characters: [EMIKO, AURELIO, DIBBS, DOLLOP, DRIFTY],
  isFeatured: true,
  tags: ['winter', 'arctic', 'snow', 'ice skating', 'penguin', 'polar bear', 'snowman', 'seal'],
  altText:
    'A girl skates with a polar bear, a penguin and a seal pup while a snowman waves, below the words “Winter wonderland”.',
  colors: { envelope: '#1d2c66', liner: '#e9f4fc', accent: '#e85c7c', tint: '#eaf2fb' },
  drawing: SKATING_PARTY_DRAWING,
  headlines: [
    {
      text: 'WINTER',
      fontId: 'LilitaOne_400Regular',
      fontSize: 150,
      x: 500,
      y: 232,
      tilt: 2,
      trackingEm: 0.06,
      fill: [white, '#bfe6f7'],
      shadowColor: '#4f7fc0',
    },
    {
      text: 'wonderland',
      fontId: 'Pacifico_400Regular',
      fontSize: 112,
      x: 500,
      y: 352,
      fill: pink,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 190, y: 392, width: 620, height: 256 },
      title: { fontId: 'Chewy_400Regular', fontSize: 74, color: butter },
      detailColor: white,
    }),
    createSingleSlotBlock(
      { x: 185, y: 1322, width: 630, height: 66 },
      { field: 'host', color: navy },
    ),
  ],
  defaultWording: { replyPrompt: 'Slide a reply to' },
  sampleText: {
    title: 'Mina is turning 6',
    dateTime: 'Saturday, January 23 at 2 PM',
    location: 'Willow Pond Ice Rink',
    host: 'Slide a reply to Grace by January 16',
  },
};
