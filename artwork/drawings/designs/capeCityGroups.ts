import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FENNEL,
  FLETCH,
  FREESIA,
  GLOAM,
  GRANITE,
  IDRIS,
  INES,
  INKWELL,
  JICAMA,
  KETTLE,
} from '@/artwork/drawings/worlds/capeCity/characters';
import { COMIC_BURST, COMIC_PANELS } from '@/artwork/drawings/worlds/capeCity/comicPages';
import { DOJO_GARDEN } from '@/artwork/drawings/worlds/capeCity/dojoGarden';
import {
  CAPED_CAKE,
  DOJO_GONG,
  HI_YAH_HEADLINE,
  POW_BURST,
  ZAP_BURST,
} from '@/artwork/drawings/worlds/capeCity/props';
import { HERO_ROOFTOP } from '@/artwork/drawings/worlds/capeCity/rooftop';
import { ROOFTOP_HEROES } from '@/artwork/drawings/worlds/capeCity/scene';
import { CAPE_CITY } from '@/artwork/drawings/worlds/capeCity/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';
import { createSceneDesign } from '@/artwork/engine/characters/scene';

export const DESIGNS = [
  createSceneDesign(CAPE_CITY, ROOFTOP_HEROES),
  ...createCharacterDesigns(CAPE_CITY, [
    {
      id: 'cape-city-squad',
      title: 'Cape City Squad',
      altText:
        'A wolf, a girl and a panther in masks and capes pose under the word “Pow!” in a comic panel',
      occasion: INVITATIONS.childBirthday,
      isPremium: true,
      setting: COMIC_PANELS,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'The squad is gathering' },
      placements: [
        { figure: POW_BURST, offset: [500, 190], rotation: -6 },
        { figure: GLOAM, offset: [230, 756], scale: 1.02, shadowRadius: 90 },
        { figure: INKWELL, offset: [790, 740], isFlipped: true, shadowRadius: 80 },
        { figure: INES, offset: [510, 764], scale: 1.12, shadowRadius: 90 },
      ],
    },
    {
      id: 'ninja-night-class',
      title: 'Ninja Night Class',
      altText:
        'A masked panther and a gecko practice ninja moves on a tiled roof under the word “Hi-yah!”',
      occasion: INVITATIONS.gathering,
      tags: ['ninja', 'playdate'],
      isPremium: true,
      setting: DOJO_GARDEN,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Tiptoe over to play' },
      sample: { title: 'Ninja Playdate' },
      placements: [
        { figure: HI_YAH_HEADLINE, offset: [490, 160] },
        { figure: INKWELL, offset: [310, 772], scale: 1.2 },
        { figure: JICAMA, offset: [720, 720], scale: 1.12, isFlipped: true, rotation: 8 },
      ],
    },
    {
      id: 'cover-star-hero',
      title: 'Cover Star Hero',
      altText: 'A gecko hero and the word “Zap!” flank a framed picture in a comic panel',
      occasion: INVITATIONS.childBirthday,
      setting: COMIC_PANELS,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Starring our favorite hero' },
      placements: [
        {
          box: { x: 230, y: 120, width: 540, height: 560 },
          outline: 'rectangle',
          frameColor: COLORS.white,
          fill: COLORS.sky,
          picture: [{ figure: FENNEL, offset: [510, 770], scale: 1.6 }],
        },
        { figure: ZAP_BURST, offset: [180, 160], scale: 0.72, rotation: -14 },
        { figure: JICAMA, offset: [800, 750], scale: 0.8, isFlipped: true },
      ],
    },
    {
      id: 'super-one-portrait',
      title: 'Super One Portrait',
      altText: 'An armadillo and a skunk in capes flank an arched picture on a rooftop',
      occasion: INVITATIONS.firstBirthday,
      isPremium: true,
      setting: HERO_ROOFTOP,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.rounded,
      wording: { overline: 'Our tiny hero is one' },
      placements: [
        {
          box: { x: 240, y: 660, width: 520, height: 570 },
          outline: 'arch',
          frameColor: COLORS.white,
          fill: COLORS.mint,
          picture: [{ figure: GRANITE, offset: [440, 1340], scale: 1.55 }],
        },
        { figure: KETTLE, offset: [160, 1284], scale: 0.78 },
        { figure: FREESIA, offset: [820, 1282], scale: 0.74, isFlipped: true, shadowRadius: 70 },
      ],
    },
    {
      id: 'littlest-sidekick',
      title: 'Littlest Sidekick',
      altText: 'A big rhino hero and a little armadillo hero rush toward a caped cake',
      occasion: INVITATIONS.firstBirthday,
      setting: COMIC_BURST,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'One year of saving the day' },
      placements: [
        { figure: GRANITE, offset: [270, 1330], scale: 1.25, shadowRadius: 130 },
        { figure: KETTLE, offset: [836, 1334], scale: 0.8, isFlipped: true, shadowRadius: 70 },
        { figure: CAPED_CAKE, offset: [560, 1346], scale: 0.8, shadowRadius: 110 },
      ],
    },
    {
      id: 'heroes-stand-by',
      title: 'Heroes, Stand By',
      altText: 'An eagle hero flies over a boy in a wheelchair and a girl in capes on a rooftop',
      occasion: SAVE_THE_DATES.childBirthday,
      setting: HERO_ROOFTOP,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Save the day, and the date' },
      placements: [
        { figure: FLETCH, offset: [520, 900], scale: 0.8, rotation: 6 },
        { figure: IDRIS, offset: [270, 1268], scale: 1.1, shadowRadius: 140 },
        { figure: INES, offset: [750, 1268], scale: 1.15, isFlipped: true, shadowRadius: 100 },
      ],
    },
    {
      id: 'hero-school-graduate',
      title: 'Hero School Graduate',
      altText:
        'A boy in a wheelchair and an armadillo in capes cheer beside a gong on a tiled roof',
      occasion: INVITATIONS.graduation,
      tags: ['preschool', 'ninja'],
      isPremium: true,
      setting: DOJO_GARDEN,
      firstBackdropIndex: 1,
      typePairing: TYPE_PAIRINGS.poster,
      wording: { overline: 'Hero training complete' },
      placements: [
        { figure: DOJO_GONG, offset: [830, 772], scale: 0.9 },
        { figure: KETTLE, offset: [170, 776], scale: 0.76 },
        { figure: IDRIS, offset: [520, 772], scale: 1.36 },
      ],
    },
  ]),
];
