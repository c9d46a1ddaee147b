import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { BOBBIN, BUTTERMILK, CAYENNE, CHUGWELL, DABBLE, DUMPLING } from './characters';
import { HAYRIDE_DRAWING } from './sceneDrawing';

const { cocoa, cream, forest, white } = COLORS;

export const BARNYARD_HAYRIDE: Scene = {
  id: 'barnyard-hayride',
  title: 'Barnyard Hayride',
  occasion: INVITATIONS.childBirthday,
  characters: [CHUGWELL, BUTTERMILK, DUMPLING, CAYENNE, BOBBIN, DABBLE],
  isFeatured: true,
  tags: ['farm', 'barnyard', 'petting zoo', 'tractor', 'cow', 'pig', 'sheep', 'animals'],
  altText:
    'A smiling tractor with a hen on its roof pulls a cow and a pig in a hay wagon, below the words “Oink, baa, moo! Barnyard bash”.',
  colors: { envelope: '#a3302b', liner: '#fff3dc', accent: '#f0b23c', tint: '#eef7f4' },
  drawing: HAYRIDE_DRAWING,
  headlines: [
    {
      text: 'OINK, BAA, MOO!',
      fontId: 'Chewy_400Regular',
      fontSize: 48,
      x: 500,
      y: 86,
      trackingEm: 0.08,
      arcRadius: 1400,
      fill: forest,
    },
    {
      text: 'BARNYARD',
      fontId: 'LilitaOne_400Regular',
      fontSize: 128,
      x: 490,
      y: 222,
      tilt: 2,
      trackingEm: 0.02,
      fill: '#cf4234',
      shadowColor: white,
    },
    {
      text: 'bash',
      fontId: 'Pacifico_400Regular',
      fontSize: 116,
      x: 500,
      y: 346,
      fill: '#2f7fb0',
      shadowColor: white,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 190, y: 370, width: 620, height: 252 },
      title: { fontId: 'Chewy_400Regular', fontSize: 76, color: forest },
      detailColor: cocoa,
    }),
    createSingleSlotBlock(
      { x: 185, y: 1324, width: 630, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { replyPrompt: 'Give a holler to' },
  sampleText: {
    title: 'Wyatt is turning 3',
    dateTime: 'Saturday, May 15 at 11 AM',
    location: '5 Clover Hill Road',
    host: 'Give a holler to June by May 8',
  },
};
