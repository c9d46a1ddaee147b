import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { arcadeCabinet, arcadeJoystick } from '@/artwork/drawings/subjects/gamingArcade';
import { gameController, pocketConsole } from '@/artwork/drawings/subjects/gamingGear';
import { pixelHeart, pixelTrophy } from '@/artwork/drawings/subjects/gamingPixels';
import {
  GAMING_COLORWAYS,
  GAMING_PAPER_CUT_SUBJECTS,
  GAMING_RISOGRAPH_SUBJECTS,
  GAMING_THEME,
} from '@/artwork/drawings/themes/gaming';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { black, butter, cobalt, cream, lilac, mint, navy, sky, violet } = GAMING_COLORWAYS;

export const DESIGNS = createLayeredDesigns(GAMING_THEME, [
  {
    id: 'insert-coin',
    title: 'Insert Coin',
    altText: 'A risograph arcade cabinet in an arched window',
    occasion: INVITATIONS.teenBirthday,
    isPremium: true,
    subjects: GAMING_RISOGRAPH_SUBJECTS,
    layout: 'archPoster',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [cream, cobalt],
    wording: { overline: 'Insert coin to party' },
  },
  {
    id: 'button-masher',
    title: 'Button Masher',
    altText: 'A notched label on a pattern of painted game controllers, pixel hearts and headsets',
    occasion: INVITATIONS.teenBirthday,
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [black, lilac, butter],
    wording: { overline: 'Press start' },
  },
  {
    id: 'high-score',
    title: 'High Score',
    altText: 'Risograph game controllers, pixel hearts and joysticks above a scalloped band',
    occasion: INVITATIONS.teenBirthday,
    subjects: GAMING_RISOGRAPH_SUBJECTS,
    layout: 'halfPattern',
    technique: 'risograph',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [cream, sky],
    wording: { overline: 'A new high score' },
  },
  {
    id: 'squad-up',
    title: 'Squad Up',
    altText:
      'A cut-paper game controller beside a scalloped column of game controllers, headsets and pixel hearts',
    occasion: INVITATIONS.teenBirthday,
    isPremium: true,
    subjects: GAMING_PAPER_CUT_SUBJECTS,
    layout: 'sideColumn',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [black, butter],
    wording: { overline: 'Squad up' },
  },
  {
    id: 'extra-lives',
    title: 'Extra Lives',
    altText: 'A ring of painted pixel hearts and game controllers',
    occasion: INVITATIONS.teenBirthday,
    subjects: { focalSubjects: [pixelHeart, gameController] },
    layout: 'subjectRing',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [navy, mint],
    wording: { overline: 'Join the game' },
  },
  {
    id: 'retro-arcade-row',
    title: 'Retro Arcade Row',
    altText: 'Rows of painted arcade cabinets, game controllers and pixel trophies',
    occasion: INVITATIONS.teenBirthday,
    isPremium: true,
    subjects: {
      groundSubjects: [arcadeCabinet, gameController, pixelTrophy, arcadeJoystick, pocketConsole],
    },
    layout: 'rows',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [black, lilac],
    wording: { overline: 'Meet at the arcade' },
  },
  {
    id: 'gamer-profile',
    title: 'Gamer Profile',
    altText: 'An instant photo taped over painted game controllers, pixel hearts and headsets',
    occasion: INVITATIONS.teenBirthday,
    isPremium: true,
    subjects: { primarySubject: gameController },
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [violet, mint],
    wording: { overline: 'Join my party' },
  },
  {
    id: 'co-op-mode',
    title: 'Co-op Mode',
    altText: 'Cut-paper game controllers, headsets and pixel hearts above and below a slanted band',
    occasion: INVITATIONS.teenBirthday,
    subjects: GAMING_PAPER_CUT_SUBJECTS,
    layout: 'patternBands',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [navy, butter],
    wording: { overline: 'Bring your controller' },
  },
]);
