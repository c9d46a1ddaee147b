import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { basketball, football, soccerBall } from '@/artwork/drawings/subjects/sports';
import { stitchedBaseball } from '@/artwork/drawings/subjects/sportsEquipment';
import {
  SPORTS_EMBROIDERY_SUBJECTS,
  SPORTS_LINOCUT_SUBJECTS,
  SPORTS_THEME,
} from '@/artwork/drawings/themes/sports';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = { name: 'Butter', palette: PALETTES.crayon, stock: STOCKS.butter };
const DENIM: Colorway = { name: 'Denim', palette: PALETTES.crayon, stock: STOCKS.denim };
const GRASS: Colorway = { name: 'Grass', palette: PALETTES.crayon, stock: STOCKS.grass };
const GRASS_BAND: Colorway = {
  name: 'Grass',
  palette: PALETTES.crayon,
  stock: STOCKS.cream,
  bandStock: STOCKS.grass,
};
const SKY_AND_CORAL: Colorway = {
  name: 'Sky',
  palette: PALETTES.crayon,
  stock: STOCKS.sky,
  bandStock: STOCKS.coral,
};

export const DESIGNS = createLayeredDesigns(SPORTS_THEME, [
  {
    id: 'winning-year',
    title: 'Winning Year',
    altText: 'A painted trophy, balls and sports gear on pastel blocks',
    occasion: CARDS.childBirthday,
    tags: ['trophy'],
    layout: 'colorBlocks',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GRASS_BAND],
    wording: { greeting: 'Happy Birthday, Champ!', footer: 'Here’s to another winning year' },
  },
  {
    id: 'have-a-ball-today',
    title: 'Have a Ball Today',
    altText: 'A ring of block-printed soccer balls, basketballs, baseballs and footballs',
    occasion: CARDS.childBirthday,
    isPremium: true,
    tags: ['soccer', 'basketball', 'football'],
    subjects: {
      ...SPORTS_LINOCUT_SUBJECTS,
      focalSubjects: [soccerBall, basketball, stitchedBaseball, football],
    },
    layout: 'subjectRing',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [SKY_AND_CORAL],
    wording: { greeting: 'Have a Ball!', footer: 'Happy birthday, all-star' },
  },
  {
    id: 'thanks-coach',
    title: 'Thanks, Coach',
    altText: 'A painted trophy inside a border of balls, jerseys, rackets and medals',
    occasion: CARDS.thankYou,
    tags: ['coach', 'trophy'],
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [GRASS, BUTTER],
    wording: { greeting: 'Thanks, Coach!', footer: 'for a season to remember' },
    sample: { recipient: 'Coach Kim' },
  },
  {
    id: 'hall-of-fame-dad',
    title: 'Hall of Fame Dad',
    altText: 'Embroidered jerseys, baseballs and medals around a label',
    occasion: CARDS.fathersDay,
    isPremium: true,
    tags: ['dad', 'baseball'],
    subjects: SPORTS_EMBROIDERY_SUBJECTS,
    layout: 'notchedLabel',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [DENIM],
    wording: { greeting: 'Happy Father’s Day', footer: 'from your biggest fan' },
  },
]);
