import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { AURORA_SHORE } from '@/artwork/drawings/worlds/frostyBay/auroraShore';
import {
  AURELIO,
  BARNABUS,
  BRINY,
  BRRNARD,
  CLOVE,
  DIBBS,
  DOLLOP,
  DRIFTY,
  EMIKO,
} from '@/artwork/drawings/worlds/frostyBay/characters';
import { ICEBERG } from '@/artwork/drawings/worlds/frostyBay/iceberg';
import {
  ICE_CAKE,
  SNOW_FUN_HEADLINE,
  SNOW_IGLOO,
  TRIMMED_FIR,
} from '@/artwork/drawings/worlds/frostyBay/props';
import { SKATING_POND } from '@/artwork/drawings/worlds/frostyBay/skatingPond';
import { SNOW_GLOBE } from '@/artwork/drawings/worlds/frostyBay/snowGlobe';
import { FROSTY_BAY } from '@/artwork/drawings/worlds/frostyBay/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(FROSTY_BAY, [
  {
    id: 'trimming-the-bay-tree',
    title: 'Trimming the Bay Tree',
    altText: 'A polar bear and a reindeer admire a trimmed tree on a frozen pond',
    occasion: INVITATIONS.christmas,
    isPremium: true,
    setting: SKATING_POND,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Come deck the halls' },
    placements: [
      { figure: TRIMMED_FIR, offset: [500, 1180], scale: 1.18 },
      { figure: AURELIO, offset: [210, 1222], scale: 1.05, shadowRadius: 110 },
      { figure: CLOVE, offset: [800, 1222], scale: 1.02, isFlipped: true, shadowRadius: 130 },
    ],
  },
  {
    id: 'coolest-one-around',
    title: 'Coolest One Around',
    altText: 'A penguin and a puffin stand beside a round picture inside a snow globe',
    occasion: INVITATIONS.firstBirthday,
    setting: SNOW_GLOBE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Our little snowflake' },
    sample: { startsAt: '2027-02-06T11:00' },
    placements: [
      {
        box: { x: 200, y: 420, width: 600, height: 600 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: DOLLOP, offset: [480, 920], scale: 1.6 }],
      },
      { figure: DIBBS, offset: [230, 1082], scale: 0.66 },
      { figure: BRINY, offset: [770, 1082], scale: 0.72, isFlipped: true },
    ],
  },
  {
    id: 'polar-portrait',
    title: 'Polar Portrait',
    altText: 'A yeti and a walrus flank an arched picture on an ice floe',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: ICEBERG,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Bundle up for a party' },
    sample: { startsAt: '2027-12-04T15:00' },
    placements: [
      {
        box: { x: 220, y: 80, width: 560, height: 640 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.teal,
        picture: [{ figure: AURELIO, offset: [490, 780], scale: 1.5 }],
      },
      { figure: BRRNARD, offset: [170, 792], scale: 0.72, shadowRadius: 90 },
      { figure: BARNABUS, offset: [820, 792], scale: 0.7, isFlipped: true, shadowRadius: 120 },
    ],
  },
  {
    id: 'a-little-snow-pup',
    title: 'A Little Snow Pup',
    altText: 'A seal pup rests outside an igloo under the northern lights',
    occasion: INVITATIONS.babyShower,
    setting: AURORA_SHORE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { overline: 'A little snowflake is on the way' },
    sample: { startsAt: '2027-01-31T13:00' },
    placements: [
      { figure: SNOW_IGLOO, offset: [770, 1200], scale: 1.05 },
      { figure: DOLLOP, offset: [330, 1276], scale: 1.4, shadowRadius: 200 },
    ],
  },
  {
    id: 'freeze-the-date',
    title: 'Freeze the Date',
    altText: 'A puffin and a penguin meet inside a snow globe',
    occasion: SAVE_THE_DATES.childBirthday,
    isPremium: true,
    setting: SNOW_GLOBE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Freeze the date' },
    sample: { startsAt: '2027-02-20T14:00' },
    placements: [
      { figure: BRINY, offset: [340, 1030], scale: 1.02, shadowRadius: 100 },
      { figure: DIBBS, offset: [664, 1036], scale: 1.08, shadowRadius: 120 },
    ],
  },
  {
    id: 'snow-day-social',
    title: 'Snow Day Social',
    altText: 'A girl, a snowman and a puffin play on an ice floe below the words “Snow much fun!”',
    occasion: INVITATIONS.gathering,
    setting: ICEBERG,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Mittens on, everyone' },
    sample: { title: 'Snow Day Playdate', startsAt: '2027-02-06T10:30' },
    placements: [
      { figure: SNOW_FUN_HEADLINE, offset: [500, 160] },
      { figure: DRIFTY, offset: [510, 740], scale: 1.2, shadowRadius: 140 },
      { figure: EMIKO, offset: [190, 786], scale: 0.98, shadowRadius: 80 },
      { figure: BRINY, offset: [830, 790], scale: 0.74, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'the-ice-dancers',
    title: 'The Ice Dancers',
    altText: 'A yeti and a young skater dance beside a cake on a frozen pond',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: SKATING_POND,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Twirl, glide and celebrate' },
    tags: ['ice skating'],
    sample: { startsAt: '2027-02-06T11:00' },
    placements: [
      { figure: ICE_CAKE, offset: [520, 1130], scale: 0.7 },
      { figure: BRRNARD, offset: [250, 1216], scale: 1.12, shadowRadius: 140 },
      { figure: EMIKO, offset: [750, 1224], scale: 1.2, isFlipped: true, shadowRadius: 90 },
    ],
  },
]);
