import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { TADAH, TIMPANI, VELVETTO, WINIFRED, ZANDRO } from './characters';
import { GRAND_OPENING_DRAWING } from './sceneDrawing';
import { BIG_TOP } from './world';

const { cream, white } = COLORS;

const OVERLINE = 'Come one, come all';

export const GRAND_OPENING: Scene = {
  id: 'opening-night-circus',
  title: 'Opening Night Circus',
  occasion: INVITATIONS.childBirthday,
  characters: [WINIFRED, ZANDRO, TADAH, TIMPANI, VELVETTO],
  isFeatured: true,
  isPremium: true,
  tags: [...BIG_TOP.tags, 'ringmaster', 'tent', 'juggling'],
  altText:
    'A young ringmaster presents a juggling lemur, a sea lion, a drumming porcupine and a chinchilla magician in a striped tent, below the words “Step right up!”',
  colors: { envelope: '#b3342e', liner: '#fdeec0', accent: '#1f7a7a', tint: '#fdf0e6' },
  drawing: GRAND_OPENING_DRAWING,
  headlines: [
    {
      text: 'STEP RIGHT UP!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 94,
      x: 500,
      y: 219,
      trackingEm: 0.03,
      arcRadius: 1220,
      fill: white,
      shadowColor: '#134c54',
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 230, y: 376, width: 540, height: 64 },
      { field: 'overline', color: white, fontSize: 29, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 210, y: 442, width: 580, height: 244 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 78, color: '#fdd668' },
      detailColor: white,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1324, width: 700, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Save a seat with' },
  sampleText: {
    overline: OVERLINE,
    title: 'Josie is turning 6',
    dateTime: 'Saturday, June 12 at 3 PM',
    location: '52 Carousel Court',
    host: 'Save a seat with Tom by June 5',
  },
};
