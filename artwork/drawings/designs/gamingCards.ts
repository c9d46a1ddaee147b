import { CARDS } from '@/artwork/drawings/occasions/cards';
import { gameController } from '@/artwork/drawings/subjects/gamingGear';
import { pixelTrophy } from '@/artwork/drawings/subjects/gamingPixels';
import { GAMING_COLORWAYS, GAMING_THEME } from '@/artwork/drawings/themes/gaming';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { navy, sky } = GAMING_COLORWAYS;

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
    colorways: [sky],
    wording: { greeting: 'Level Up!', footer: 'Happy birthday, champion' },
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
    colorways: [navy],
    wording: { greeting: 'Top Score, Dad', footer: 'Happy Father’s Day' },
  },
]);
