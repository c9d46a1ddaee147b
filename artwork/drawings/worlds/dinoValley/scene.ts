import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import {
  createDetailsBlock,
  createSingleSlotBlock,
} from '@/artwork/drawings/worlds/sceneTextBlocks';
import { COLORS } from '@/artwork/engine/characters/palette';
import type { Scene } from '@/artwork/engine/characters/scene';
import { KUMQUAT, RUMPUS, SWOOPSY, WILLA } from './characters';
import { DINO_ROAR_COLORWAYS, type DinoRoarColorway } from './sceneColorways';
import { createDinoRoarDrawing } from './sceneDrawing';

const { cream } = COLORS;

function createDinoRoar({
  palette,
  settingDescription,
  tags,
  ...listing
}: DinoRoarColorway): Scene {
  return {
    ...listing,
    compositionId: 'dino-roar',
    title: 'Dino Roar',
    occasion: INVITATIONS.childBirthday,
    characters: [RUMPUS, WILLA, KUMQUAT, SWOOPSY],
    isFeatured: true,
    tags: [
      'dinosaur',
      'dino',
      't-rex',
      'tyrannosaurus',
      'triceratops',
      'brachiosaurus',
      'prehistoric',
      'volcano',
      'cake',
      'kids',
      'toddler',
      ...tags,
    ],
    altText: `Dinosaurs in party hats gather round a birthday cake ${settingDescription}, below the words “Stomp, chomp, roar!”`,
    drawing: createDinoRoarDrawing(palette),
    headlines: [
      {
        text: 'STOMP, CHOMP,',
        fontId: 'Chewy_400Regular',
        fontSize: 50,
        x: 500,
        y: 104,
        trackingEm: 0.08,
        arcRadius: 1300,
        fill: palette.title,
      },
      {
        text: 'ROAR!',
        fontId: 'Chewy_400Regular',
        fontSize: 214,
        x: 500,
        y: 310,
        trackingEm: 0.055,
        tilt: 3,
        fill: palette.headline,
        shadowColor: palette.headlineShadow,
      },
    ],
    textBlocks: [
      createDetailsBlock({
        box: { x: 236, y: 338, width: 528, height: 270 },
        title: { fontId: 'Chewy_400Regular', fontSize: 74, color: palette.title },
        detailColor: palette.details,
      }),
      createSingleSlotBlock(
        { x: 185, y: 1310, width: 630, height: 74 },
        { field: 'host', color: cream },
      ),
    ],
    defaultWording: { replyPrompt: 'Roar back to' },
    sampleText: {
      title: 'Theo is turning 4',
      dateTime: 'Saturday, May 15 at 2 PM',
      location: '48 Fernhollow Lane',
      host: 'Roar back to Dana by May 6',
    },
  };
}

export const DINO_ROAR_SCENES: Scene[] = DINO_ROAR_COLORWAYS.map(createDinoRoar);
