import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { TEMI, TORBEN, TUCKETT, WATTLE, XOCHI } from './characters';
import { VICTORY_PODIUM_DRAWING } from './sceneDrawing';
import { CHAMPION_FIELD } from './world';

const { red, white, yellow } = COLORS;

const OVERLINE = 'Calling all champions';

export const VICTORY_PODIUM: Scene = {
  id: 'top-of-the-podium',
  title: 'Top of the Podium',
  occasion: INVITATIONS.childBirthday,
  characters: [TEMI, WATTLE, TUCKETT, TORBEN, XOCHI],
  isFeatured: true,
  tags: [...CHAMPION_FIELD.tags, 'soccer', 'baseball', 'gymnastics'],
  altText:
    'A girl with a running blade lifts a trophy on a stadium podium while her teammates cheer, below the words “Game on!”',
  colors: { envelope: '#1c3478', liner: '#fdeec0', accent: '#e2503f', tint: '#ebf0fa' },
  drawing: VICTORY_PODIUM_DRAWING,
  headlines: [
    {
      text: 'GAME ON!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 170,
      x: 500,
      y: 306,
      trackingEm: 0.02,
      arcRadius: 2600,
      fill: yellow,
      shadowColor: red,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 250, y: 96, width: 500, height: 68 },
      { field: 'overline', color: white, fontSize: 29, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 190, y: 350, width: 620, height: 250 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 76, color: white },
      detailColor: white,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1326, width: 700, height: 66 },
      { field: 'host', color: white },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Join the team! Tell' },
  sampleText: {
    overline: OVERLINE,
    title: 'Jordan is turning 7',
    dateTime: 'Saturday, July 17 at 10 AM',
    location: 'Maplecrest Sports Center',
    host: 'Join the team! Tell Alex by July 10',
  },
};
