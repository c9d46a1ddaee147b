import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { BIG_BARN } from '@/artwork/drawings/worlds/sunnysideFarm/bigBarn';
import {
  BOBBIN,
  BUTTERMILK,
  CAPER,
  CAYENNE,
  CHURRO,
  DABBLE,
  DUMPLING,
} from '@/artwork/drawings/worlds/sunnysideFarm/characters';
import { CLOTHESLINE } from '@/artwork/drawings/worlds/sunnysideFarm/clothesline';
import { PASTURE } from '@/artwork/drawings/worlds/sunnysideFarm/pasture';
import {
  HAY_BALE,
  HAY_HEADLINE,
  OINK_MOO_HEADLINE,
  PAINTED_EGG_BASKET,
} from '@/artwork/drawings/worlds/sunnysideFarm/props';
import { SUNNYSIDE_FARM } from '@/artwork/drawings/worlds/sunnysideFarm/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(SUNNYSIDE_FARM, [
  {
    id: 'happy-birthday-to-moo',
    title: 'Happy Birthday to Moo',
    altText: 'A cow and a dancing pig celebrate below the words “Oink, baa, moo!”',
    occasion: CARDS.childBirthday,
    setting: PASTURE,
    typePairing: TYPE_PAIRINGS.rounded,
    wording: { greeting: 'Happy Birthday to Moo!', footer: 'From the whole herd' },
    placements: [
      { figure: OINK_MOO_HEADLINE, offset: [500, 160] },
      { figure: BUTTERMILK, offset: [300, 796], scale: 1.2, shadowRadius: 190 },
      { figure: DUMPLING, offset: [740, 800], scale: 1.2, isFlipped: true, shadowRadius: 110 },
    ],
  },
  {
    id: 'thank-ewe-kindly',
    title: 'Thank Ewe Kindly',
    altText: 'A duckling and a hen stand beside a framed picture below a patchwork quilt',
    occasion: CARDS.thankYou,
    setting: CLOTHESLINE,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Thank Ewe!', footer: 'You made my day' },
    placements: [
      {
        box: { x: 240, y: 710, width: 520, height: 540 },
        outline: 'rectangle',
        frameColor: COLORS.white,
        fill: COLORS.teal,
        picture: [{ figure: BOBBIN, offset: [470, 1226], scale: 1.35 }],
      },
      { figure: DABBLE, offset: [170, 1326], scale: 0.8, shadowRadius: 75 },
      { figure: CAYENNE, offset: [830, 1326], scale: 0.8, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'no-prob-llama',
    title: 'No Prob-Llama',
    altText: 'A goat brings a flower to a llama outside a barn',
    occasion: CARDS.getWell,
    isPremium: true,
    setting: BIG_BARN,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.brush,
    wording: { footer: 'Sending a whole llama love' },
    placements: [
      { figure: CHURRO, offset: [320, 1316], scale: 1.18, shadowRadius: 150 },
      { figure: CAPER, offset: [730, 1320], scale: 1.08, isFlipped: true, shadowRadius: 130 },
    ],
  },
  {
    id: 'sunnyside-easter',
    title: 'Sunnyside Easter',
    altText:
      'A duckling on a hay bale and a lamb admire a basket of painted eggs below the words “Hip, hip, hay!”',
    occasion: CARDS.easter,
    setting: PASTURE,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.storybook,
    wording: { footer: 'Have an egg-cellent day' },
    placements: [
      { figure: HAY_HEADLINE, offset: [500, 170] },
      { figure: BOBBIN, offset: [220, 800], scale: 1.05, shadowRadius: 140 },
      { figure: HAY_BALE, offset: [770, 804], shadowRadius: 140 },
      { figure: DABBLE, offset: [760, 688], scale: 1.05, isFlipped: true },
      { figure: PAINTED_EGG_BASKET, offset: [520, 812], scale: 0.9, shadowRadius: 100 },
    ],
  },
]);
