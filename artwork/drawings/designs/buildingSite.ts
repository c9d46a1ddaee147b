import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BALLOON_BUNCH, GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { SITE_BLUEPRINT } from '@/artwork/drawings/worlds/buildingSite/blueprint';
import {
  FURROW,
  GRAVEL,
  GRETA,
  GRIDDLE,
  HEFT,
  HOICK,
  JIBBY,
  JOIST,
  SWIRL,
  TRUNDLE,
} from '@/artwork/drawings/worlds/buildingSite/characters';
import { HOUSE_LOT } from '@/artwork/drawings/worlds/buildingSite/houseLot';
import {
  BRICK_STACK,
  CANDLE_HEAP,
  CONE_CAKE,
  CONE_PAIR,
  GIFT_BARROW,
  PARTY_ZONE_HEADLINE,
  ROAD_BARRIER,
} from '@/artwork/drawings/worlds/buildingSite/props';
import { BRICK_SCAFFOLD } from '@/artwork/drawings/worlds/buildingSite/scaffold';
import { UNDERGROUND_DIG } from '@/artwork/drawings/worlds/buildingSite/underground';
import { BUILDING_SITE } from '@/artwork/drawings/worlds/buildingSite/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';

export const DESIGNS = createCharacterDesigns(BUILDING_SITE, [
  {
    id: 'trundle-digs-deep',
    title: 'Trundle Digs Deep',
    altText:
      'An excavator in a party hat digs at a heap topped with candles under the words “Party zone”',
    occasion: INVITATIONS.childBirthday,
    leadCharacter: TRUNDLE,
    setting: UNDERGROUND_DIG,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'We’d dig it if you came' },
    placements: [
      { figure: PARTY_ZONE_HEADLINE, offset: [500, 170] },
      { figure: CANDLE_HEAP, offset: [820, 806], scale: 0.95 },
      { figure: TRUNDLE, offset: [380, 800], scale: 1.48, shadowRadius: 280 },
    ],
  },
  {
    id: 'gravels-big-delivery',
    title: 'Gravel’s Big Delivery',
    altText: 'A laughing dump truck hauls a cake past a half-built house',
    occasion: INVITATIONS.childBirthday,
    leadCharacter: GRAVEL,
    setting: HOUSE_LOT,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Loads of fun ahead' },
    placements: [
      { figure: CONE_CAKE, offset: [350, 956], rotation: -7 },
      { figure: GRAVEL, offset: [510, 1264], scale: 1.6, shadowRadius: 320 },
    ],
  },
  {
    id: 'swirl-mixes-it-up',
    title: 'Swirl Mixes It Up',
    altText: 'A winking cement mixer parks by traffic cones on a girder in front of building plans',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: SWIRL,
    setting: SITE_BLUEPRINT,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'We’re mixing up some fun' },
    placements: [
      { figure: CONE_PAIR, offset: [850, 1250] },
      { figure: SWIRL, offset: [420, 1250], scale: 1.55 },
    ],
  },
  {
    id: 'heft-clears-the-way',
    title: 'Heft Clears the Way',
    altText: 'A smiling bulldozer pushes a heap of earth topped with candles across a building lot',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: HEFT,
    setting: HOUSE_LOT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Push your plans aside' },
    placements: [
      { figure: CANDLE_HEAP, offset: [830, 1270], scale: 1.1 },
      { figure: HEFT, offset: [370, 1266], scale: 1.55, shadowRadius: 320 },
    ],
  },
  {
    id: 'jibby-lifts-a-gift',
    title: 'Jibby Lifts a Gift',
    altText: 'A crane truck dangles a present above a banner on a brick wall',
    occasion: INVITATIONS.childBirthday,
    leadCharacter: JIBBY,
    setting: BRICK_SCAFFOLD,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Let’s raise the roof' },
    placements: [
      { figure: JIBBY, offset: [520, 632], scale: 1.42 },
      { figure: ROAD_BARRIER, offset: [190, 1376], scale: 0.9 },
      { figure: CONE_PAIR, offset: [820, 1376], scale: 1.1 },
    ],
  },
  {
    id: 'griddle-rolls-in',
    title: 'Griddle Rolls In',
    altText:
      'A road roller in a party hat rolls toward balloons on a girder in front of building plans',
    occasion: INVITATIONS.childBirthday,
    tags: ['girl'],
    leadCharacter: GRIDDLE,
    setting: SITE_BLUEPRINT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { overline: 'Let the good times roll' },
    placements: [
      { figure: BALLOON_BUNCH, offset: [810, 1190], scale: 0.95 },
      { figure: BRICK_STACK, offset: [820, 1250], scale: 0.75 },
      { figure: GRIDDLE, offset: [400, 1250], scale: 1.48 },
    ],
  },
  {
    id: 'hoicks-heavy-lifting',
    title: 'Hoick’s Heavy Lifting',
    altText: 'A winking forklift in a hard hat raises a present beside a stack of gifts',
    occasion: INVITATIONS.firstBirthday,
    leadCharacter: HOICK,
    setting: UNDERGROUND_DIG,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'One year on the job' },
    placements: [
      { figure: GIFT_STACK, offset: [830, 800], scale: 0.95 },
      { figure: HOICK, offset: [370, 802], scale: 1.58, shadowRadius: 280 },
    ],
  },
  {
    id: 'joist-gets-busy',
    title: 'Joist Gets Busy',
    altText: 'A beaver in a hard hat holds up a saw on scaffolding above a banner',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: JOIST,
    setting: BRICK_SCAFFOLD,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { overline: 'Calling all busy beavers' },
    placements: [
      { figure: BRICK_STACK, offset: [810, 632] },
      { figure: JOIST, offset: [480, 632], scale: 1.5 },
      { figure: GIFT_BARROW, offset: [240, 1380], scale: 0.9 },
      { figure: CONE_PAIR, offset: [800, 1376], scale: 1.1 },
    ],
  },
  {
    id: 'furrow-breaks-ground',
    title: 'Furrow Breaks Ground',
    altText: 'A mole in glasses and a hard hat holds a shovel between a cake and a road barrier',
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    leadCharacter: FURROW,
    setting: UNDERGROUND_DIG,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { overline: 'Holy moly, it’s a party' },
    placements: [
      { figure: ROAD_BARRIER, offset: [140, 796], scale: 0.95 },
      { figure: CONE_CAKE, offset: [840, 806], scale: 0.95, shadowRadius: 120 },
      { figure: FURROW, offset: [450, 804], scale: 1.6, shadowRadius: 150 },
    ],
  },
  {
    id: 'gretas-grand-plan',
    title: 'Greta’s Grand Plan',
    altText:
      'A girl builder with a ponytail and a hearing aid raises a hammer beside a wheelbarrow of presents',
    occasion: INVITATIONS.childBirthday,
    tags: ['girl', 'hearing aid'],
    leadCharacter: GRETA,
    setting: HOUSE_LOT,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { overline: 'Hard hats on' },
    placements: [
      { figure: GIFT_BARROW, offset: [780, 1268], scale: 1.25, shadowRadius: 150 },
      { figure: GRETA, offset: [370, 1268], scale: 1.55, shadowRadius: 130 },
    ],
  },
]);
