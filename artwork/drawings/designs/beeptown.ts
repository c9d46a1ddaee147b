import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FLASHBY,
  GAUZY,
  GUSHER,
  HAIRPIN,
  HALFLOOP,
  HARJOT,
  HOVERLY,
  HUFFKIN,
  JITNEY,
  JUMBLE,
} from '@/artwork/drawings/worlds/beeptown/characters';
import { MAIN_STREET } from '@/artwork/drawings/worlds/beeptown/mainStreet';
import {
  ALL_ABOARD_HEADLINE,
  CAKE_WAGON,
  CHECKERED_FLAG,
  HELMET_HYDRANT,
  PARACHUTE_GIFT,
  RECYCLING_BINS,
  TRAFFIC_LIGHT,
} from '@/artwork/drawings/worlds/beeptown/props';
import { RING_ROAD } from '@/artwork/drawings/worlds/beeptown/ringRoad';
import { RIVER_BRIDGE } from '@/artwork/drawings/worlds/beeptown/riverBridge';
import { STATION_HOUSE } from '@/artwork/drawings/worlds/beeptown/stationHouse';
import { BEEPTOWN } from '@/artwork/drawings/worlds/beeptown/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';

export const DESIGNS = createCharacterDesigns(BEEPTOWN, [
  {
    id: 'gusher-to-the-rescue',
    title: 'Gusher to the Rescue',
    altText: 'A smiling fire truck rolls out of its station past a hydrant wearing a helmet',
    occasion: INVITATIONS.childBirthday,
    tags: ['rescue', 'firefighter'],
    leadCharacter: GUSHER,
    setting: STATION_HOUSE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Sound the alarm' },
    placements: [
      { figure: GUSHER, offset: [440, 1326], scale: 1.6, shadowRadius: 360 },
      { figure: HELMET_HYDRANT, offset: [890, 1364], scale: 1.05, shadowRadius: 60 },
    ],
  },
  {
    id: 'gauzy-on-call',
    title: 'Gauzy on Call',
    altText: 'An ambulance with a heart on its side tows a cake down a street of shops',
    occasion: INVITATIONS.childBirthday,
    tags: ['rescue', 'doctor'],
    isPremium: true,
    leadCharacter: GAUZY,
    setting: MAIN_STREET,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'It’s a party emergency' },
    placements: [
      { figure: CAKE_WAGON, offset: [130, 1270], scale: 0.85, shadowRadius: 100 },
      { figure: GAUZY, offset: [590, 1272], scale: 1.58, shadowRadius: 330 },
    ],
  },
  {
    id: 'flashby-on-patrol',
    title: 'Flashby on Patrol',
    altText: 'A smiling police car with flashing lights pulls up at a traffic light',
    occasion: INVITATIONS.childBirthday,
    tags: ['rescue'],
    leadCharacter: FLASHBY,
    setting: MAIN_STREET,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Calling all units' },
    placements: [
      { figure: TRAFFIC_LIGHT, offset: [880, 1250], scale: 1.25 },
      { figure: FLASHBY, offset: [420, 1274], scale: 1.6, shadowRadius: 340 },
    ],
  },
  {
    id: 'hoverlys-special-drop',
    title: 'Hoverly’s Special Drop',
    altText: 'A laughing helicopter drops a present by parachute over a stone bridge',
    occasion: INVITATIONS.childBirthday,
    tags: ['rescue'],
    isPremium: true,
    leadCharacter: HOVERLY,
    setting: RIVER_BRIDGE,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Whirl on over' },
    placements: [
      { figure: PARACHUTE_GIFT, offset: [830, 690], scale: 1.05, rotation: 8 },
      { figure: HOVERLY, offset: [450, 620], scale: 1.5, rotation: 5 },
    ],
  },
  {
    id: 'huffkins-cake-express',
    title: 'Huffkin’s Cake Express',
    altText: 'A steam train pulls a cake across a stone bridge under the words “All aboard!”',
    occasion: INVITATIONS.childBirthday,
    isFeatured: true,
    leadCharacter: HUFFKIN,
    setting: RIVER_BRIDGE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Chugga chugga, it’s a party' },
    placements: [
      { figure: ALL_ABOARD_HEADLINE, offset: [500, 150] },
      { figure: CAKE_WAGON, offset: [150, 770], scale: 1.1 },
      { figure: HUFFKIN, offset: [620, 770], scale: 1.42 },
    ],
  },
  {
    id: 'next-stop-with-jitney',
    title: 'Next Stop with Jitney',
    altText: 'A double-decker bus trailing balloons drives down a street of shops',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: JITNEY,
    setting: MAIN_STREET,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Next stop: the party' },
    placements: [
      { figure: BALLOON_BUNCH, offset: [240, 1150], rotation: -14 },
      { figure: JITNEY, offset: [580, 1274], scale: 1.55, shadowRadius: 340 },
    ],
  },
  {
    id: 'halfloop-takes-off',
    title: 'Halfloop Takes Off',
    altText: 'A smiling biplane climbs over mountains and a stone bridge as a present floats down',
    occasion: INVITATIONS.firstBirthday,
    leadCharacter: HALFLOOP,
    setting: RIVER_BRIDGE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Time flies' },
    placements: [
      { figure: PARACHUTE_GIFT, offset: [220, 730], scale: 0.8, rotation: -8 },
      { figure: HALFLOOP, offset: [560, 610], scale: 1.55, rotation: -10 },
    ],
  },
  {
    id: 'hairpin-wins-the-race',
    title: 'Hairpin Wins the Race',
    altText: 'A winking race car speeds past a checkered flag inside a racetrack border',
    occasion: INVITATIONS.childBirthday,
    leadCharacter: HAIRPIN,
    setting: RING_ROAD,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Start your engines' },
    placements: [
      { figure: CHECKERED_FLAG, offset: [660, 1190], scale: 1.1 },
      { figure: HAIRPIN, offset: [496, 1244], scale: 1.46, shadowRadius: 330 },
    ],
  },
  {
    id: 'jumbles-trash-bash',
    title: 'Jumble’s Trash Bash',
    altText: 'A laughing recycling truck in a party hat collects two bins inside a road border',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: JUMBLE,
    setting: RING_ROAD,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'It’s a trash bash' },
    placements: [
      { figure: RECYCLING_BINS, offset: [792, 1236], scale: 0.9 },
      { figure: JUMBLE, offset: [440, 1244], scale: 1.3, shadowRadius: 290 },
    ],
  },
  {
    id: 'harjot-saves-the-cake',
    title: 'Harjot Saves the Cake',
    altText:
      'A boy firefighter in a patka aims his hose at birthday candles outside the fire station',
    occasion: INVITATIONS.childBirthday,
    tags: ['rescue', 'patka'],
    leadCharacter: HARJOT,
    setting: STATION_HOUSE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Calling all firefighters' },
    placements: [
      { figure: HELMET_HYDRANT, offset: [120, 1344], scale: 1.2, shadowRadius: 60 },
      { figure: CAKE_WAGON, offset: [780, 1340], isFlipped: true, shadowRadius: 120 },
      { figure: HARJOT, offset: [390, 1330], scale: 1.5, shadowRadius: 120 },
    ],
  },
]);
