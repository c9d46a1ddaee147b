import { CARDS } from '@/artwork/drawings/occasions/cards';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import {
  FENNEL,
  FLETCH,
  FREESIA,
  GLOAM,
  INES,
  INKWELL,
  JICAMA,
} from '@/artwork/drawings/worlds/capeCity/characters';
import { COMIC_BURST, COMIC_PANELS } from '@/artwork/drawings/worlds/capeCity/comicPages';
import { DOJO_GARDEN } from '@/artwork/drawings/worlds/capeCity/dojoGarden';
import { CAPED_CAKE } from '@/artwork/drawings/worlds/capeCity/props';
import { HERO_ROOFTOP } from '@/artwork/drawings/worlds/capeCity/rooftop';
import { CAPE_CITY } from '@/artwork/drawings/worlds/capeCity/world';
import { createCharacterDesigns } from '@/artwork/engine/characters/characterDesigns';
import { COLORS } from '@/artwork/engine/characters/palette';

export const DESIGNS = createCharacterDesigns(CAPE_CITY, [
  {
    id: 'super-birthday-burst',
    title: 'Super Birthday Burst',
    altText: 'A gecko and a skunk in capes cheer for a flying cake over a city street',
    occasion: CARDS.childBirthday,
    setting: COMIC_BURST,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { footer: 'Have a super-powered day' },
    placements: [
      { figure: CAPED_CAKE, offset: [500, 1000], scale: 0.95, rotation: -8 },
      { figure: JICAMA, offset: [260, 1336], scale: 1.12, shadowRadius: 100 },
      { figure: FREESIA, offset: [720, 1336], scale: 1.1, isFlipped: true, shadowRadius: 100 },
    ],
  },
  {
    id: 'super-thanks-photo',
    title: 'Super Thanks Photo',
    altText: 'A red panda and a wolf in capes flank a round picture above a tiled roof',
    occasion: CARDS.thankYou,
    tags: ['ninja'],
    setting: DOJO_GARDEN,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { greeting: 'Super Thanks', footer: 'for joining my squad' },
    placements: [
      {
        box: { x: 220, y: 150, width: 560, height: 560 },
        outline: 'oval',
        frameColor: COLORS.white,
        fill: COLORS.butter,
        picture: [{ figure: INKWELL, offset: [470, 830], scale: 1.6 }],
      },
      { figure: FENNEL, offset: [170, 774], scale: 0.78 },
      { figure: GLOAM, offset: [840, 774], scale: 0.76, isFlipped: true },
    ],
  },
  {
    id: 'my-dad-my-hero',
    title: 'My Dad, My Hero',
    altText: 'A big wolf hero and a little one strike the same pose on a rooftop',
    occasion: CARDS.fathersDay,
    setting: HERO_ROOFTOP,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.poster,
    wording: { footer: 'You’re my hero, cape or no cape' },
    placements: [
      { figure: GLOAM, offset: [340, 1268], scale: 1.52, shadowRadius: 140 },
      { figure: GLOAM, offset: [770, 1268], scale: 0.92, isFlipped: true, shadowRadius: 80 },
    ],
  },
  {
    id: 'teachers-wear-capes',
    title: 'Teachers Wear Capes',
    altText: 'A girl hero salutes an eagle hero flying over the city in a comic panel',
    occasion: CARDS.teacher,
    isPremium: true,
    setting: COMIC_PANELS,
    firstBackdropIndex: 1,
    typePairing: TYPE_PAIRINGS.retro,
    wording: { greeting: 'Super Teacher', footer: 'Thank you for saving the day, every day' },
    placements: [
      { figure: FLETCH, offset: [670, 470], scale: 1.05, isFlipped: true, rotation: 8 },
      { figure: INES, offset: [300, 766], scale: 1.3, shadowRadius: 110 },
    ],
  },
]);
