import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, BIRTHDAY_CAKE } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BURR, CRUMPET, OATCAKE, SORREL } from '@/artwork/drawings/worlds/brambleWood/characters';
import { GLADE } from '@/artwork/drawings/worlds/brambleWood/glade';
import { WOODLAND_TEA } from '@/artwork/drawings/worlds/brambleWood/scene';
import { BRAMBLE_WOOD } from '@/artwork/drawings/worlds/brambleWood/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(BRAMBLE_WOOD, WOODLAND_TEA),
  ...createCharacterDesigns(BRAMBLE_WOOD, [
    {
      id: 'sorrels-surprise',
      title: 'Sorrel’s Surprise',
      altText: 'A fox in a striped sweater waves beside a cake and balloons in a forest glade',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SORREL,
      setting: GLADE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Trot on over' },
      placements: [
        { figure: BALLOON_BUNCH, offset: [800, 1220], rotation: 4 },
        { figure: BIRTHDAY_CAKE, offset: [770, 1264], shadowRadius: 140 },
        { figure: SORREL, offset: [380, 1270], scale: 1.5, shadowRadius: 140 },
      ],
    },
    {
      id: 'forest-friends-photo',
      title: 'Forest Friends',
      altText: 'A rabbit and a hedgehog stand beside a framed picture in a forest glade',
      occasion: CARDS.thankYou,
      setting: GLADE,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { footer: 'for coming to my party' },
      placements: [
        {
          box: { x: 270, y: 690, width: 460, height: 550 },
          outline: 'arch',
          frameColor: COLORS.white,
          fill: COLORS.mint,
          picture: [{ figure: OATCAKE, offset: [500, 1370], scale: 1.6 }],
        },
        { figure: CRUMPET, offset: [165, 1284], scale: 1.1, shadowRadius: 100 },
        { figure: BURR, offset: [820, 1284], scale: 0.9, isFlipped: true, shadowRadius: 120 },
      ],
    },
  ]),
];
