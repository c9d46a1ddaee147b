import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { TANGELO, TIBBET, TOGGLE, TRILLO, VIVETTE, WONTON, ZAIRE, ZIGZAG } from './characters';
import { PET_PARADE_DRAWING } from './sceneDrawing';
import { WAGGLE_PARK } from './world';

const { cream, navy, orange, red, rose, teal, white } = COLORS;

const OVERLINE = 'Sit, stay, celebrate';

export const PET_PARADE: Scene = {
  id: 'the-great-pet-parade',
  title: 'The Great Pet Parade',
  occasion: INVITATIONS.childBirthday,
  characters: [ZAIRE, TOGGLE, ZIGZAG, WONTON, VIVETTE, TIBBET, TANGELO, TRILLO],
  isFeatured: true,
  tags: [...WAGGLE_PARK.tags, 'dachshund', 'pug', 'poodle'],
  altText:
    'A boy leads four dogs, a budgie and a wagon with a kitten and a goldfish past a cake in a park, below the words “Paw-ty time!”',
  colors: { envelope: '#b3342e', liner: '#dff1f6', accent: '#2a9d9a', tint: '#e9f6f8' },
  drawing: PET_PARADE_DRAWING,
  headlines: [
    {
      text: 'PAW-TY TIME!',
      fontId: 'Chewy_400Regular',
      fontSize: 138,
      x: 500,
      y: 296,
      trackingEm: 0.03,
      tilt: 3,
      arcRadius: 2400,
      fill: [red, '#3f7fc4', orange, teal, rose],
      shadowColor: white,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 250, y: 100, width: 500, height: 68 },
      { field: 'overline', color: navy, fontSize: 30, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 200, y: 350, width: 600, height: 260 },
      title: { fontId: 'Chewy_400Regular', fontSize: 78, color: navy },
      detailColor: navy,
    }),
    createSingleSlotBlock(
      { x: 180, y: 1322, width: 640, height: 68 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Bark back to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Miles is turning 5',
    dateTime: 'Saturday, May 15 at 2 PM',
    location: 'Linden Park, by the big oak',
    host: 'Bark back to Renee by May 8',
  },
};
