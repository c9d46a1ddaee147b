import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { ROSALIE, SCOOPERT, SEEDIE, SWIRLINA } from './characters';
import { CAKE_PARADE_DRAWING } from './sceneDrawing';
import { RASPBERRY_COLORS } from './scenery';

const { cocoa, cream, white } = COLORS;

export const CAKE_PARADE: Scene = {
  id: 'the-great-cake-parade',
  title: 'The Great Cake Parade',
  occasion: INVITATIONS.childBirthday,
  characters: [ROSALIE, SWIRLINA, SCOOPERT, SEEDIE],
  isFeatured: true,
  tags: ['bakery', 'candy', 'sweets', 'baking', 'cake', 'cupcake', 'ice cream', 'kids'],
  altText:
    'A young baker, a cupcake, a strawberry and an ice cream cone wheel a tall cake past frosted shops, under the words “Oh So Sweet!”',
  colors: RASPBERRY_COLORS,
  drawing: CAKE_PARADE_DRAWING,
  headlines: [
    {
      text: 'Oh So Sweet!',
      fontId: 'Pacifico_400Regular',
      fontSize: 128,
      x: 500,
      y: 292,
      fill: '#d6457a',
      shadowColor: white,
    },
  ],
  textBlocks: [
    createDetailsBlock({
      box: { x: 200, y: 340, width: 600, height: 260 },
      title: { fontId: 'Chewy_400Regular', fontSize: 80, color: '#1c7a77' },
      detailColor: cocoa,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1328, width: 700, height: 62 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { replyPrompt: 'RSVP to' },
  sampleText: {
    title: 'Maisie is turning 5',
    dateTime: 'Sunday, June 6 at 11 AM',
    location: '24 Sugarloaf Street',
    host: 'RSVP to Tess by May 30',
  },
};
