import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BIG_BARN } from '@/artwork/drawings/worlds/sunnysideFarm/bigBarn';
import {
  AYANA,
  BOBBIN,
  BUTTERMILK,
  CAPER,
  CAYENNE,
  CHICORY,
  CHUGWELL,
  CHURRO,
  DABBLE,
  DUMPLING,
} from '@/artwork/drawings/worlds/sunnysideFarm/characters';
import { CLOTHESLINE } from '@/artwork/drawings/worlds/sunnysideFarm/clothesline';
import { PASTURE } from '@/artwork/drawings/worlds/sunnysideFarm/pasture';
import {
  BLOOMING_CACTUS,
  HAY_HEADLINE,
  PRODUCE_WAGON,
} from '@/artwork/drawings/worlds/sunnysideFarm/props';
import { RANCH } from '@/artwork/drawings/worlds/sunnysideFarm/ranch';
import { SUNNYSIDE_FARM } from '@/artwork/drawings/worlds/sunnysideFarm/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(SUNNYSIDE_FARM, [
  {
    id: 'petting-zoo-pals',
    title: 'Petting Zoo Pals',
    altText: 'A llama, a goat, a lamb and a duckling crowd the door of a barn',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BIG_BARN,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Come meet the animals' },
    placements: [
      { figure: CHURRO, offset: [460, 1250], scale: 1.05, shadowRadius: 130 },
      { figure: CAPER, offset: [200, 1316], scale: 0.98, shadowRadius: 120 },
      { figure: BOBBIN, offset: [790, 1320], scale: 0.98, isFlipped: true, shadowRadius: 130 },
      { figure: DABBLE, offset: [520, 1346], scale: 0.55, shadowRadius: 55 },
    ],
  },
  {
    id: 'the-barn-dance',
    title: 'The Barn Dance',
    altText: 'A cowgirl and a pig dance with a duckling outside a barn',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: BIG_BARN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Kick up your boots' },
    tags: ['hoedown', 'cowboy'],
    placements: [
      { figure: AYANA, offset: [290, 1310], scale: 1.3, shadowRadius: 110 },
      { figure: DUMPLING, offset: [710, 1310], scale: 1.25, isFlipped: true, shadowRadius: 110 },
      { figure: DABBLE, offset: [500, 1346], scale: 0.5, shadowRadius: 50 },
    ],
  },
  {
    id: 'little-farmhand',
    title: 'Little Farmhand',
    altText: 'A lamb and a hen stand beside an arched picture in a pasture',
    occasion: INVITATIONS.childBirthday,
    setting: PASTURE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Moo-ve on over' },
    placements: [
      {
        box: { x: 220, y: 80, width: 560, height: 650 },
        outline: 'arch',
        frameColor: COLORS.white,
        fill: COLORS.teal,
        picture: [{ figure: BUTTERMILK, offset: [400, 760], scale: 1.6 }],
      },
      { figure: BOBBIN, offset: [160, 812], scale: 0.72, shadowRadius: 100 },
      { figure: CAYENNE, offset: [850, 812], scale: 0.75, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'most-wanted-buckaroo',
    title: 'Most Wanted Buckaroo',
    altText: 'A cowgirl and a cactus flank a framed picture inside a rope border',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: RANCH,
    typePairing: TYPE_PAIRINGS.oldStyle,
    wording: { overline: 'Wanted: party guests' },
    tags: ['cowboy', 'western', 'rodeo'],
    placements: [
      {
        box: { x: 240, y: 700, width: 520, height: 520 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.sky,
        picture: [{ figure: CHICORY, offset: [420, 1340], scale: 1.5 }],
      },
      { figure: BLOOMING_CACTUS, offset: [820, 1296], scale: 0.8, shadowRadius: 60 },
      { figure: AYANA, offset: [190, 1300], scale: 0.82, shadowRadius: 70 },
    ],
  },
  {
    id: 'hold-your-horses',
    title: 'Hold Your Horses',
    altText: 'A cowgirl greets her pony at a ranch inside a rope frame',
    occasion: SAVE_THE_DATES.childBirthday,
    setting: RANCH,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    tags: ['cowboy', 'western'],
    placements: [
      { figure: AYANA, offset: [270, 1280], scale: 1.15, shadowRadius: 100 },
      { figure: CHICORY, offset: [660, 1276], scale: 1.12, isFlipped: true, shadowRadius: 160 },
    ],
  },
  {
    id: 'wagonload-of-fun',
    title: 'Wagonload of Fun',
    altText: 'A tractor pulls a lamb in a hay wagon below the words “Hip, hip, hay!”',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    setting: PASTURE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Hop on the hayride' },
    tags: ['hayride'],
    placements: [
      { figure: HAY_HEADLINE, offset: [500, 180] },
      { figure: BOBBIN, offset: [240, 716], scale: 0.92 },
      { figure: PRODUCE_WAGON, offset: [250, 796], scale: 1.15, shadowRadius: 190 },
      { figure: CHUGWELL, offset: [720, 796], scale: 1.12, shadowRadius: 240 },
    ],
  },
  {
    id: 'down-on-the-farm',
    title: 'Down on the Farm',
    altText: 'A cow, a goat and a duckling meet below a patchwork quilt',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    setting: CLOTHESLINE,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'The herd is getting together' },
    sample: { title: 'A Day at the Farm', location: 'Clover Hill Farm' },
    placements: [
      { figure: BUTTERMILK, offset: [290, 1270], scale: 1.12, shadowRadius: 170 },
      { figure: CAPER, offset: [760, 1276], scale: 1.08, isFlipped: true, shadowRadius: 130 },
      { figure: DABBLE, offset: [520, 1326], scale: 0.55, shadowRadius: 55 },
    ],
  },
]);
