import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { FENNEL, FLETCH, GRANITE, IDRIS, INES, JICAMA } from './characters';
import { ROOFTOP_HEROES_DRAWING } from './sceneDrawing';

const { cream, white, yellow } = COLORS;

const OVERLINE = 'Calling all heroes';

export const ROOFTOP_HEROES: Scene = {
  id: 'rooftop-heroes',
  title: 'Rooftop Heroes',
  occasion: INVITATIONS.childBirthday,
  characters: [IDRIS, INES, GRANITE, FENNEL, FLETCH, JICAMA],
  isFeatured: true,
  tags: ['superhero', 'hero', 'comic', 'cape', 'city', 'wheelchair', 'rhino', 'red panda'],
  altText:
    'A masked boy in a wheelchair, a girl, a rhino and a red panda cheer for a flying cake on a rooftop. An eagle and a gecko soar over the words “Capes on!”',
  colors: { envelope: '#243672', liner: '#fdefc0', accent: '#f47c64', tint: '#e9eefa' },
  drawing: ROOFTOP_HEROES_DRAWING,
  headlines: [
    {
      text: 'CAPES ON!',
      fontId: 'LilitaOne_400Regular',
      fontSize: 160,
      x: 500,
      y: 438,
      trackingEm: 0.03,
      tilt: 3,
      fill: yellow,
      shadowColor: '#d9473a',
    },
  ],
  textBlocks: [
    createSingleSlotBlock(
      { x: 200, y: 250, width: 600, height: 56 },
      { field: 'overline', color: cream, fontSize: 30, trackingEm: 0.14, isUppercase: true },
    ),
    createDetailsBlock({
      box: { x: 160, y: 452, width: 680, height: 198 },
      title: { fontId: 'LilitaOne_400Regular', fontSize: 70, color: white },
      detailColor: white,
    }),
    createSingleSlotBlock(
      { x: 150, y: 1324, width: 700, height: 64 },
      { field: 'host', color: cream },
    ),
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Send a signal to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Zara is turning 6',
    dateTime: 'Saturday, May 22 at 2 PM',
    location: '60 Skyline Terrace',
    host: 'Send a signal to Omar by May 15',
  },
};
