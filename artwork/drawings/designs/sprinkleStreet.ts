import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { GIFT_STACK } from '@/artwork/drawings/props/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { CAKE_TOP } from '@/artwork/drawings/worlds/sprinkleStreet/cakeTop';
import { CANDY_HILLS } from '@/artwork/drawings/worlds/sprinkleStreet/candyHills';
import {
  PALTA,
  PLEATS,
  RINGLET,
  ROMANO,
  ROSALIE,
  SCOOPERT,
  SEEDIE,
  SNICKERBY,
  SPLOSH,
  SWIRLINA,
} from '@/artwork/drawings/worlds/sprinkleStreet/characters';
import { BAKERY_KITCHEN } from '@/artwork/drawings/worlds/sprinkleStreet/kitchen';
import {
  BAMBOO_STEAMER,
  BATTER_BOWL,
  MACARON_TOWER,
  TALL_MILKSHAKE,
  TOWERING_CAKE,
  TREAT_TIME_LETTERING,
} from '@/artwork/drawings/worlds/sprinkleStreet/props';
import { CAKE_PARADE } from '@/artwork/drawings/worlds/sprinkleStreet/scene';
import { BAKERY_SHOPFRONT } from '@/artwork/drawings/worlds/sprinkleStreet/shopfront';
import { SPRINKLE_STREET } from '@/artwork/drawings/worlds/sprinkleStreet/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(SPRINKLE_STREET, CAKE_PARADE),
  ...createCharacterDesigns(SPRINKLE_STREET, [
    {
      id: 'swirlinas-sweet-shop',
      title: 'Swirlina’s Sweet Shop',
      altText: 'A cupcake cheers beside a stack of macarons outside a bakery',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SWIRLINA,
      setting: BAKERY_SHOPFRONT,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'With a cherry on top' },
      placements: [
        { figure: MACARON_TOWER, offset: [770, 1330], scale: 1.05, shadowRadius: 90 },
        { figure: SWIRLINA, offset: [410, 1340], scale: 1.5, shadowRadius: 140 },
      ],
    },
    {
      id: 'ringlets-donut-dance',
      title: 'Ringlet’s Donut Dance',
      altText: 'A winking donut dances on top of a giant cake under the words “Treat Time!”',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: RINGLET,
      setting: CAKE_TOP,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Donut miss this party' },
      placements: [
        { figure: TREAT_TIME_LETTERING, offset: [500, 190] },
        { figure: RINGLET, offset: [495, 800], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'scooperts-big-scoop',
      title: 'Scoopert’s Big Scoop',
      altText: 'An ice cream cone waves beside a milkshake on a candy path among lollipop trees',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: SCOOPERT,
      setting: CANDY_HILLS,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Here’s the scoop' },
      placements: [
        { figure: TALL_MILKSHAKE, offset: [750, 1320], shadowRadius: 70 },
        { figure: SCOOPERT, offset: [420, 1340], scale: 1.55, shadowRadius: 120 },
      ],
    },
    {
      id: 'one-smart-cookie',
      title: 'One Smart Cookie',
      altText: 'A chocolate chip cookie waves beside a mixing bowl on a kitchen counter',
      occasion: INVITATIONS.graduation,
      tags: ['preschool'],
      isPremium: true,
      leadCharacter: SNICKERBY,
      setting: BAKERY_KITCHEN,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'One smart cookie' },
      placements: [
        { figure: BATTER_BOWL, offset: [800, 1030], scale: 0.9, shadowRadius: 110 },
        { figure: SNICKERBY, offset: [420, 1030], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'seedies-berry-first',
      title: 'Seedie’s Berry First',
      altText: 'A strawberry with a blossom waves on a candy path among lollipop trees',
      occasion: INVITATIONS.firstBirthday,
      leadCharacter: SEEDIE,
      setting: CANDY_HILLS,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Our berry sweet one' },
      placements: [{ figure: SEEDIE, offset: [500, 1330], scale: 1.6, shadowRadius: 130 }],
    },
    {
      id: 'romanos-pizza-party',
      title: 'Romano’s Pizza Party',
      altText: 'A winking pizza slice cheers beside a milkshake on a kitchen counter',
      occasion: INVITATIONS.childBirthday,
      leadCharacter: ROMANO,
      setting: BAKERY_KITCHEN,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Grab a slice of the fun' },
      placements: [
        { figure: TALL_MILKSHAKE, offset: [790, 1030], scale: 0.85, shadowRadius: 60 },
        { figure: ROMANO, offset: [450, 1032], scale: 1.55, shadowRadius: 140 },
      ],
    },
    {
      id: 'paltas-fiesta',
      title: 'Palta’s Fiesta',
      altText: 'An avocado in a party hat waves beside gifts on top of a giant cake',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: PALTA,
      setting: CAKE_TOP,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Let’s avo party' },
      placements: [
        { figure: GIFT_STACK, offset: [690, 796], scale: 0.85, shadowRadius: 100 },
        { figure: PALTA, offset: [420, 802], scale: 1.55, shadowRadius: 130 },
      ],
    },
    {
      id: 'our-little-dumpling',
      title: 'Our Little Dumpling',
      altText: 'A laughing dumpling stands in a bamboo steamer on a kitchen counter',
      occasion: INVITATIONS.babyShower,
      isPremium: true,
      leadCharacter: PLEATS,
      setting: BAKERY_KITCHEN,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.storybook,
      wording: { overline: 'A little dumpling is on the way' },
      placements: [
        { figure: BAMBOO_STEAMER, offset: [500, 1036], scale: 1.15 },
        { figure: PLEATS, offset: [500, 936], scale: 1.6 },
      ],
    },
    {
      id: 'sploshs-milk-bar',
      title: 'Splosh’s Milk Bar',
      altText: 'A milk carton and a small cookie wave outside a bakery',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      leadCharacter: SPLOSH,
      setting: BAKERY_SHOPFRONT,
      typePairing: TYPE_PAIRINGS.retro,
      wording: { overline: 'Milk, cookies and you' },
      placements: [
        { figure: SPLOSH, offset: [380, 1335], scale: 1.5, shadowRadius: 140 },
        { figure: SNICKERBY, offset: [760, 1345], scale: 0.85, shadowRadius: 80 },
      ],
    },
    {
      id: 'rosalie-bakes',
      title: 'Rosalie Bakes',
      altText:
        'A young baker with pigtails holds a whisk beside a three-tier cake outside a bakery',
      occasion: INVITATIONS.childBirthday,
      tags: ['cooking'],
      leadCharacter: ROSALIE,
      setting: BAKERY_SHOPFRONT,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.brush,
      wording: { overline: 'Aprons on, little bakers' },
      placements: [
        { figure: TOWERING_CAKE, offset: [780, 1335], shadowRadius: 165 },
        { figure: ROSALIE, offset: [300, 1345], scale: 1.52, shadowRadius: 120 },
      ],
    },
  ]),
];
