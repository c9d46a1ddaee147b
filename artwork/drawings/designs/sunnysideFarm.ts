import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { BIRTHDAY_CAKE } from '@/artwork/drawings/props/party';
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
  HAY_BALE,
  HAY_HEADLINE,
  MUD_PUDDLE,
  OINK_MOO_HEADLINE,
  PAINTED_EGG_BASKET,
} from '@/artwork/drawings/worlds/sunnysideFarm/props';
import { RANCH } from '@/artwork/drawings/worlds/sunnysideFarm/ranch';
import { BARNYARD_HAYRIDE } from '@/artwork/drawings/worlds/sunnysideFarm/scene';
import { SUNNYSIDE_FARM } from '@/artwork/drawings/worlds/sunnysideFarm/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(SUNNYSIDE_FARM, BARNYARD_HAYRIDE),
  ...createCharacterDesigns(SUNNYSIDE_FARM, [
    {
      id: 'buttermilks-big-moo',
      title: 'Buttermilk’s Big Moo',
      altText: 'A spotted cow with a bell finds a cake on a hay bale outside a barn',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: BUTTERMILK,
      isFeatured: true,
      setting: BIG_BARN,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Holy cow, one already' },
      placements: [
        { figure: HAY_BALE, offset: [820, 1316], scale: 0.9, shadowRadius: 130 },
        { figure: BIRTHDAY_CAKE, offset: [820, 1212], scale: 0.75 },
        { figure: BUTTERMILK, offset: [390, 1320], scale: 1.45, shadowRadius: 220 },
      ],
    },
    {
      id: 'dumpling-pigs-out',
      title: 'Dumpling Pigs Out',
      altText: 'A pig in overalls dances in a puddle below the words “Oink, baa, moo!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: DUMPLING,
      setting: PASTURE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Come and pig out' },
      placements: [
        { figure: OINK_MOO_HEADLINE, offset: [500, 130] },
        { figure: MUD_PUDDLE, offset: [480, 780], scale: 1.1 },
        { figure: DUMPLING, offset: [490, 784], scale: 1.4 },
        { figure: DABBLE, offset: [860, 806], scale: 0.6, isFlipped: true, shadowRadius: 60 },
      ],
    },
    {
      id: 'bobbin-little-lamb',
      title: 'Bobbin, Little Lamb',
      altText: 'A lamb in a bow stands among sunflowers below a patchwork quilt',
      occasion: INVITATIONS.babyShower,
      leadCharacter: BOBBIN,
      isPremium: true,
      setting: CLOTHESLINE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A little lamb is on the way' },
      placements: [{ figure: BOBBIN, offset: [490, 1296], scale: 1.6, shadowRadius: 210 }],
    },
    {
      id: 'cayennes-egg-hunt',
      title: 'Cayenne’s Egg Hunt',
      altText: 'A hen shows off a basket of painted eggs below a patchwork quilt',
      occasion: INVITATIONS.easter,
      leadCharacter: CAYENNE,
      setting: CLOTHESLINE,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Bring your basket' },
      tags: ['egg hunt'],
      sample: { title: 'Easter Egg Hunt' },
      placements: [
        { figure: PAINTED_EGG_BASKET, offset: [730, 1300], scale: 1.2, shadowRadius: 130 },
        { figure: CAYENNE, offset: [380, 1296], scale: 1.55, shadowRadius: 150 },
      ],
    },
    {
      id: 'dabbles-new-boots',
      title: 'Dabble’s New Boots',
      altText: 'A duckling in rain boots splashes in a puddle among sunflowers',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: DABBLE,
      isPremium: true,
      setting: CLOTHESLINE,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'One lucky duck' },
      placements: [
        { figure: MUD_PUDDLE, offset: [500, 1280], scale: 1.15 },
        { figure: DABBLE, offset: [490, 1286], scale: 1.6 },
      ],
    },
    {
      id: 'chicorys-pony-party',
      title: 'Chicory’s Pony Party',
      altText: 'A saddled pony in a bandana prances inside a rope frame',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CHICORY,
      isPremium: true,
      setting: RANCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.oldStyle,
      wording: { overline: 'Saddle up' },
      tags: ['cowboy', 'western', 'rodeo'],
      placements: [{ figure: CHICORY, offset: [510, 1276], scale: 1.45, shadowRadius: 200 }],
    },
    {
      id: 'caper-kids-around',
      title: 'Caper Kids Around',
      altText: 'A winking goat chews a flower on top of hay bales outside a barn',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CAPER,
      setting: BIG_BARN,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'You’ve goat to be there' },
      placements: [
        { figure: HAY_BALE, offset: [370, 1330], shadowRadius: 150 },
        { figure: HAY_BALE, offset: [630, 1330], shadowRadius: 150 },
        { figure: CAPER, offset: [490, 1212], scale: 1.18 },
      ],
    },
    {
      id: 'churros-llama-fiesta',
      title: 'Churro’s Llama Fiesta',
      altText: 'A llama in a tasseled blanket stands by a flowering cactus inside a rope frame',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CHURRO,
      isPremium: true,
      setting: RANCH,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'A whole llama fun' },
      tags: ['fiesta', 'cactus'],
      placements: [
        { figure: BLOOMING_CACTUS, offset: [750, 1262], scale: 1.1, shadowRadius: 80 },
        { figure: CHURRO, offset: [420, 1280], scale: 1.3, shadowRadius: 170 },
      ],
    },
    {
      id: 'chugwell-rolls-in',
      title: 'Chugwell Rolls In',
      altText: 'A smiling tractor drives past the fields below the words “Hip, hip, hay!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: CHUGWELL,
      setting: PASTURE,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Start your tractors' },
      placements: [
        { figure: HAY_HEADLINE, offset: [500, 156] },
        { figure: CHUGWELL, offset: [490, 796], scale: 1.4, shadowRadius: 300 },
      ],
    },
    {
      id: 'ayanas-rodeo',
      title: 'Ayana’s Rodeo',
      altText:
        'A cowgirl with box braids kicks up her boots between a cactus and a hen on a hay bale',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: AYANA,
      isFeatured: true,
      setting: RANCH,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Yeehaw, y’all' },
      tags: ['cowboy', 'western', 'rodeo'],
      placements: [
        { figure: BLOOMING_CACTUS, offset: [200, 1230], scale: 0.8, shadowRadius: 60 },
        { figure: HAY_BALE, offset: [790, 1276], scale: 0.72, shadowRadius: 100 },
        { figure: CAYENNE, offset: [790, 1192], scale: 0.5, isFlipped: true },
        { figure: AYANA, offset: [480, 1280], scale: 1.5, shadowRadius: 130 },
      ],
    },
  ]),
];
