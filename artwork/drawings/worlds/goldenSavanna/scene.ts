import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { LUMO, MOPANE, NASRA, NUDGE } from './characters';
import { SAFARI_RIDE_DRAWING } from './sceneDrawing';
import { SAVANNA_ENVELOPES } from './scenery';

const { cocoa, cream } = COLORS;

const OVERLINE = 'Hop in! We’re going on';

export const SAFARI_RIDE: Scene = {
  id: 'the-big-safari-ride',
  title: 'The Big Safari Ride',
  occasion: INVITATIONS.childBirthday,
  characters: [NASRA, LUMO, MOPANE, NUDGE],
  isFeatured: true,
  tags: ['safari', 'zoo', 'wild one', 'animals', 'lion', 'giraffe', 'meerkat', 'kids'],
  altText:
    'A ranger in a hijab drives a lion, a giraffe and a meerkat across the savanna at sunrise, under the word “Safari!”.',
  colors: SAVANNA_ENVELOPES.clay,
  drawing: SAFARI_RIDE_DRAWING,
  headlines: [
    {
      text: 'SAFARI!',
      fontId: 'Chewy_400Regular',
      fontSize: 200,
      x: 500,
      y: 326,
      tilt: 4,
      trackingEm: 0.04,
      fill: ['#cf5a36', '#e89a2c', '#3f9488', '#728f4a'],
      shadowColor: cocoa,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 230, y: 92, width: 540, height: 56 },
      { field: 'overline', color: cocoa, fontSize: 29, trackingEm: 0.12, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 170, y: 356, width: 660, height: 236 },
      title: { fontId: 'Chewy_400Regular', fontSize: 78, color: '#2b6b57' },
      detailColor: cocoa,
    }),
    createSingleSlotBlock(
      { x: 160, y: 1326, width: 680, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Save a seat with' },
  sampleText: {
    overline: OVERLINE,
    title: 'Imani is turning 4',
    dateTime: 'Saturday, May 15 at 11 AM',
    location: 'Acacia Park Pavilion',
    host: 'Save a seat with Joy by May 8',
  },
};
