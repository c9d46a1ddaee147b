import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { createDetailsBlock } from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { FUZZWICK, KENJI, OHMLET, WHOOSH } from './characters';
import { BLAST_OFF_DRAWING } from './sceneDrawing';

const { navy, sky, white, yellow } = COLORS;

const FOOTER = 'Report to Mission Control';

export const BLAST_OFF: Scene = {
  id: 'blast-off',
  title: 'Blast Off',
  occasion: INVITATIONS.childBirthday,
  characters: [KENJI, OHMLET, FUZZWICK, WHOOSH],
  isFeatured: true,
  tags: [
    'space',
    'outer space',
    'rocket',
    'astronaut',
    'robot',
    'alien',
    'planets',
    'moon',
    'stars',
    'galaxy',
    'science',
    'navy',
    'blue',
    'kids',
  ],
  altText:
    'A young astronaut, a robot and a pink alien celebrate on the moon while a rocket flies past the words “3, 2, 1, blast off!”',
  colors: { envelope: '#26306e', liner: '#fcefc8', accent: '#ee7a5f', tint: '#e9ebf8' },
  drawing: BLAST_OFF_DRAWING,
  headlines: [
    {
      text: '3 · 2 · 1',
      fontId: 'LilitaOne_400Regular',
      fontSize: 54,
      x: 500,
      y: 398,
      trackingEm: 0.1,
      fill: sky,
    },
    {
      text: 'BLAST OFF!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 142,
      x: 500,
      y: 532,
      trackingEm: 0.02,
      tilt: 2.4,
      fill: yellow,
      shadowColor: '#d9574a',
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 135, y: 556, width: 730, height: 268 },
      title: { fontId: 'Pacifico_400Regular', fontSize: 72, lineHeight: 1.35, color: white },
      detailColor: '#c4ecd9',
    }),
    {
      box: { x: 200, y: 1284, width: 600, height: 100 },
      align: 'center',
      slots: [
        {
          field: 'footer',
          fontId: 'LilitaOne_400Regular',
          fontSize: 38,
          lineHeight: 1.1,
          trackingEm: 0.02,
          color: navy,
        },
        {
          field: 'host',
          fontId: 'Nunito_700Bold',
          fontSize: 32,
          lineHeight: 1.2,
          marginTop: 2,
          color: navy,
        },
      ],
    },
  ],
  defaultWording: { footer: FOOTER, replyPrompt: 'RSVP to' },
  sampleText: {
    title: 'Milo is turning five',
    dateTime: 'Sunday, October 10 at 11 AM',
    location: '12 Larkspur Court',
    footer: FOOTER,
    host: 'RSVP to Priya by October 1',
  },
};
