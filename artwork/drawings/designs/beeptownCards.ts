import { CARDS } from '@/artwork/drawings/occasions/cards';
import { BALLOON_BUNCH } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  GAUZY,
  GUSHER,
  HOVERLY,
  HUFFKIN,
  JITNEY,
} from '@/artwork/drawings/worlds/beeptown/characters';
import { CAKE_WAGON, CHECKERED_FLAG } from '@/artwork/drawings/worlds/beeptown/props';
import { RING_ROAD } from '@/artwork/drawings/worlds/beeptown/ringRoad';
import { RIVER_BRIDGE } from '@/artwork/drawings/worlds/beeptown/riverBridge';
import { STATION_HOUSE } from '@/artwork/drawings/worlds/beeptown/stationHouse';
import { BEEPTOWN } from '@/artwork/drawings/worlds/beeptown/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(BEEPTOWN, [
  {
    id: 'honk-for-the-birthday',
    title: 'Honk for the Birthday',
    altText: 'A fire truck tows a birthday cake out of the fire station',
    occasion: CARDS.childBirthday,
    setting: STATION_HOUSE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { footer: 'Hope it’s a five-alarm day of fun' },
    placements: [
      { figure: CAKE_WAGON, offset: [170, 1326], scale: 0.95, shadowRadius: 110 },
      { figure: GUSHER, offset: [640, 1326], scale: 1.4, shadowRadius: 310 },
    ],
  },
  {
    id: 'wheelie-big-thanks',
    title: 'Wheelie Big Thanks',
    altText: 'A steam train and a bus cross a stone bridge below a round picture',
    occasion: CARDS.thankYou,
    isPremium: true,
    setting: RIVER_BRIDGE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { footer: 'I had a wheelie great time' },
    placements: [
      {
        box: { x: 225, y: 70, width: 550, height: 550 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: HOVERLY, offset: [450, 600], scale: 1.4 }],
      },
      { figure: HUFFKIN, offset: [170, 772], scale: 0.64 },
      { figure: JITNEY, offset: [830, 772], scale: 0.62, isFlipped: true },
    ],
  },
  {
    id: 'gauzys-get-well-run',
    title: 'Gauzy’s Get-Well Run',
    altText: 'An ambulance with a heart on its side brings balloons inside a road border',
    occasion: CARDS.getWell,
    setting: RING_ROAD,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { footer: 'Wishing you a speedy recovery' },
    placements: [
      { figure: BALLOON_BUNCH, offset: [290, 1080], scale: 0.9, rotation: -8 },
      { figure: GAUZY, offset: [540, 1244], scale: 1.42, shadowRadius: 300 },
    ],
  },
  {
    id: 'on-the-right-track',
    title: 'On the Right Track',
    altText: 'A steam train reaches a checkered flag on a stone bridge',
    occasion: CARDS.congratulations,
    setting: RIVER_BRIDGE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Way to Go!', footer: 'Full steam ahead' },
    placements: [
      { figure: CHECKERED_FLAG, offset: [790, 766], scale: 1.05 },
      { figure: HUFFKIN, offset: [390, 770], scale: 1.52 },
    ],
  },
]);
