import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { LANYARD, MAKOA, MUDLARK, NARI, NATTER, NIPKIN, OODLES } from './characters';
import { ALL_ABOARD_DRAWING } from './sceneDrawing';
import { ISLE_ENVELOPES } from './scenery';

const { cocoa, cream, navy, orange, red, teal } = COLORS;

const OVERLINE = 'All hands on deck';

export const AHOY_MATEY: Scene = {
  id: 'ahoy-me-hearties',
  title: 'Ahoy, Me Hearties',
  occasion: INVITATIONS.childBirthday,
  characters: [NARI, MAKOA, MUDLARK, LANYARD, NATTER, OODLES, NIPKIN],
  isFeatured: true,
  tags: ['pirate', 'treasure', 'ship', 'beach', 'boat', 'parrot', 'crocodile', 'kids'],
  altText:
    'Two child pirates, an otter and a crocodile sail a galleon past a squid and a lobster, under a sail that reads “Ahoy!”.',
  colors: ISLE_ENVELOPES.sea,
  drawing: ALL_ABOARD_DRAWING,
  headlines: [
    {
      text: 'AHOY!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 190,
      x: 500,
      y: 420,
      tilt: 4,
      trackingEm: 0.03,
      fill: [red, teal, orange, '#3d86cf', red],
      shadowColor: navy,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 210, y: 204, width: 580, height: 56 },
      { field: 'overline', color: cocoa, fontSize: 30, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 180, y: 434, width: 640, height: 244 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 68, color: navy },
      detailColor: cocoa,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1326, width: 700, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Say aye to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Captain Remy is 6',
    dateTime: 'Saturday, June 12 at 2 PM',
    location: '18 Anchor Lane',
    host: 'Say aye to Tess by June 5',
  },
};
