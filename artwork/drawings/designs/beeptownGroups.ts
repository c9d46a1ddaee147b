import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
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
  CHECKERED_FLAG,
  HELMET_HYDRANT,
  OFF_WE_GO_HEADLINE,
  PARACHUTE_GIFT,
  TRAFFIC_LIGHT,
} from '@/artwork/drawings/worlds/beeptown/props';
import { RING_ROAD } from '@/artwork/drawings/worlds/beeptown/ringRoad';
import { RIVER_BRIDGE } from '@/artwork/drawings/worlds/beeptown/riverBridge';
import { BEEPTOWN_PARADE } from '@/artwork/drawings/worlds/beeptown/scene';
import { STATION_HOUSE } from '@/artwork/drawings/worlds/beeptown/stationHouse';
import { BEEPTOWN } from '@/artwork/drawings/worlds/beeptown/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(BEEPTOWN, BEEPTOWN_PARADE),
  ...createCharacterDesigns(BEEPTOWN, [
    {
      id: 'beeptown-rescue-crew',
      title: 'Beeptown Rescue Crew',
      altText:
        'A helicopter hovers over a fire truck, a police car and an ambulance at their station',
      occasion: INVITATIONS.childBirthday,
      tags: ['rescue', 'emergency'],
      setting: STATION_HOUSE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'The whole crew is coming' },
      placements: [
        { figure: HOVERLY, offset: [720, 900], scale: 0.66, isFlipped: true, rotation: -6 },
        { figure: GUSHER, offset: [390, 1230], scale: 1.05, shadowRadius: 230 },
        { figure: FLASHBY, offset: [170, 1384], scale: 0.62, shadowRadius: 130 },
        { figure: GAUZY, offset: [770, 1370], scale: 0.88, isFlipped: true, shadowRadius: 190 },
      ],
    },
    {
      id: 'planes-trains-and-cake',
      title: 'Planes, Trains and Cake',
      altText: 'A biplane flies over a steam train and a race car under the words “Off we go!”',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: RIVER_BRIDGE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'By road, rail or air' },
      placements: [
        { figure: OFF_WE_GO_HEADLINE, offset: [500, 156] },
        { figure: HALFLOOP, offset: [710, 490], scale: 0.85, rotation: -8 },
        { figure: HUFFKIN, offset: [260, 770] },
        { figure: HAIRPIN, offset: [750, 770], scale: 0.86 },
      ],
    },
    {
      id: 'junior-fire-chief',
      title: 'Junior Fire Chief',
      altText: 'A fire truck and a hydrant flank an arched picture in the door of a fire station',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: STATION_HOUSE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Meet our fire chief' },
      placements: [
        {
          box: { x: 240, y: 690, width: 520, height: 560 },
          outline: 'arch',
          frameColor: COLORS.red,
          fill: COLORS.cream,
          picture: [{ figure: HARJOT, offset: [470, 1340], scale: 1.6 }],
        },
        { figure: HELMET_HYDRANT, offset: [860, 1360], scale: 1.15, shadowRadius: 60 },
        { figure: GUSHER, offset: [210, 1376], scale: 0.76, shadowRadius: 170 },
      ],
    },
    {
      id: 'one-fast-lap-photo',
      title: 'One Fast Lap Photo',
      altText: 'A race car and a checkered flag flank a round picture inside a racetrack border',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      setting: RING_ROAD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'That was one fast year' },
      placements: [
        { figure: CHECKERED_FLAG, offset: [210, 1250], scale: 0.8, isFlipped: true, rotation: 4 },
        {
          box: { x: 240, y: 660, width: 520, height: 520 },
          outline: 'oval',
          frameColor: COLORS.white,
          fill: COLORS.butter,
          picture: [{ figure: FLASHBY, offset: [490, 1190], scale: 1.5 }],
        },
        { figure: HAIRPIN, offset: [720, 1270], scale: 0.62, shadowRadius: 140 },
      ],
    },
    {
      id: 'green-light-ahead',
      title: 'Green Light Ahead',
      altText: 'A double-decker bus waits at a traffic light inside a road border',
      occasion: SAVE_THE_DATES.childBirthday,
      setting: RING_ROAD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Stop and save the date' },
      placements: [
        { figure: TRAFFIC_LIGHT, offset: [790, 1236], scale: 1.25 },
        { figure: JITNEY, offset: [420, 1244], scale: 1.28, shadowRadius: 280 },
      ],
    },
    {
      id: 'precious-cargo-by-air',
      title: 'Precious Cargo by Air',
      altText: 'A biplane drops a present by parachute over a town, inside a road border',
      occasion: INVITATIONS.babyShower,
      isPremium: true,
      setting: RING_ROAD,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'Precious cargo is on the way' },
      placements: [
        { figure: HALFLOOP, offset: [580, 1060], scale: 1.2, rotation: -8 },
        { figure: PARACHUTE_GIFT, offset: [290, 1230], scale: 0.9, rotation: -8 },
      ],
    },
    {
      id: 'wheels-around-town',
      title: 'Wheels Around Town',
      altText: 'A recycling truck and a race car drive through town under a helicopter',
      occasion: INVITATIONS.gathering,
      tags: ['playdate'],
      setting: MAIN_STREET,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Bring your favorite wheels' },
      sample: { title: 'A Wheelie Fun Playdate' },
      placements: [
        { figure: HOVERLY, offset: [500, 884], scale: 0.66, rotation: 6 },
        { figure: JUMBLE, offset: [260, 1230], shadowRadius: 220 },
        { figure: HAIRPIN, offset: [730, 1290], scale: 0.92, shadowRadius: 210 },
      ],
    },
  ]),
];
