import { CARDS } from '@/artwork/drawings/occasions/cards';
import { gameController } from '@/artwork/drawings/subjects/gamingGear';
import { pixelTrophy } from '@/artwork/drawings/subjects/gamingPixels';
import {
  GAMING_COLORWAYS,
  GAMING_RISOGRAPH_SUBJECTS,
  GAMING_THEME,
} from '@/artwork/drawings/themes/gaming';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { cream, lilac, mint, navy, sky } = GAMING_COLORWAYS;

export const DESIGNS = createLayeredDesigns(GAMING_THEME, [
  {
    id: 'level-up-birthday',
    title: 'Level Up Birthday',
    altText: 'A painted arcade cabinet under retro rainbow arches',
    occasion: CARDS.childBirthday,
    isPremium: true,
    layout: 'rainbowArches',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [sky, lilac],
    wording: { greeting: 'Level Up!', footer: 'Happy birthday, champion' },
  },
  {
    id: 'vintage-player',
    title: 'Vintage Player',
    altText: 'A diamond wallpaper of risograph game controllers, pixel hearts and joysticks',
    occasion: CARDS.adultBirthday,
    isPremium: true,
    subjects: GAMING_RISOGRAPH_SUBJECTS,
    layout: 'wallpaper',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [cream, sky],
    wording: { greeting: 'Happy Birthday', footer: 'You’re not old, you’re a classic' },
  },
  {
    id: 'good-game-thanks',
    title: 'Good Game Thanks',
    altText:
      'A painted game controller in a heart filled with game controllers, pixel hearts and headsets',
    occasion: CARDS.thankYou,
    subjects: { primarySubject: gameController },
    layout: 'heart',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [lilac, navy, mint],
    wording: { greeting: 'Thank You!', footer: 'You’re the best teammate' },
  },
  {
    id: 'best-player-two',
    title: 'Best Player Two',
    altText: 'A painted arcade cabinet inside a border of game controllers and pixel trophies',
    occasion: CARDS.fathersDay,
    subjects: { focalSubjects: [gameController, pixelTrophy] },
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [navy, sky],
    wording: { greeting: 'Top Score, Dad', footer: 'Happy Father’s Day' },
  },
]);
