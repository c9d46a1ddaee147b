import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { THRUM, TOTE, VERBENA, WHORL, WICKLET, WISTERIA, YESENIA, ZEPHYRINE } from './characters';
import { BUG_PICNIC_DRAWING } from './sceneDrawing';
import { CLOVER_PATCH } from './world';

const { cocoa, cream, forest, white } = COLORS;

const OVERLINE = 'Wiggle, flutter or crawl to';

export const BUG_PICNIC: Scene = {
  id: 'the-little-bug-picnic',
  title: 'The Little Bug Picnic',
  occasion: INVITATIONS.childBirthday,
  characters: [YESENIA, THRUM, WISTERIA, VERBENA, WHORL, TOTE, ZEPHYRINE, WICKLET],
  isFeatured: true,
  isPremium: true,
  tags: [...CLOVER_PATCH.tags, 'bee', 'butterfly', 'ladybug'],
  altText:
    'A young gardener and her bug friends gather around a cupcake on a toadstool, below the words “a Bug Picnic”.',
  colors: { envelope: '#2b6b57', liner: '#fdeec0', accent: '#e2503f', tint: '#f6f8e4' },
  drawing: BUG_PICNIC_DRAWING,
  headlines: [
    {
      text: 'a Bug Picnic',
      fontId: 'Pacifico_400Regular',
      fontSize: 124,
      x: 500,
      y: 318,
      fill: '#d6453a',
      shadowColor: white,
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 250, y: 120, width: 510, height: 68 },
      { field: 'overline', color: '#245243', fontSize: 27, trackingEm: 0.1, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 205, y: 396, width: 590, height: 250 },
      title: { fontId: 'Fraunces_600SemiBold', fontSize: 66, color: forest },
      detailColor: cocoa,
    }),
    createSingleSlotBlock(
      { x: 170, y: 1326, width: 660, height: 66 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Give a buzz to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Luna is turning four',
    dateTime: 'Saturday, April 10 at 11 AM',
    location: '18 Sweetpea Lane',
    host: 'Give a buzz to Elena by April 3',
  },
};
