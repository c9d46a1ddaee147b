import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { filmClapper, popcornTub } from '@/artwork/drawings/subjects/sleepoverMovies';
import {
  SLEEPOVER_COLORWAYS,
  SLEEPOVER_MOVIE_SUBJECTS,
  SLEEPOVER_THEME,
} from '@/artwork/drawings/themes/sleepover';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { blush, butter, lilac, mint, navy } = SLEEPOVER_COLORWAYS;

export const DESIGNS = createLayeredDesigns(SLEEPOVER_THEME, [
  {
    id: 'movie-night-ticket',
    title: 'Movie Night Ticket',
    altText: 'An admission ticket that shows a cut-paper tub of popcorn',
    occasion: INVITATIONS.gathering,
    subjects: SLEEPOVER_MOVIE_SUBJECTS,
    layout: 'ticket',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [lilac, mint],
    wording: { overline: 'Admit one' },
    sample: { title: 'Family Movie Night', startsAt: '2027-05-21T18:30' },
  },
  {
    id: 'popcorn-stand',
    title: 'Popcorn Stand',
    altText: 'A painted tub of popcorn under a striped awning',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    subjects: SLEEPOVER_MOVIE_SUBJECTS,
    layout: 'shopfront',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [lilac],
    wording: { overline: 'Now showing' },
    sample: { title: 'Backyard Movies', startsAt: '2027-08-14T19:30' },
  },
  {
    id: 'double-feature',
    title: 'Double Feature',
    altText: 'Cut-paper popcorn and film clappers above and below a slanted band',
    occasion: INVITATIONS.gathering,
    subjects: SLEEPOVER_MOVIE_SUBJECTS,
    layout: 'patternBands',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [navy, blush],
    wording: { overline: 'We’ll bring the popcorn' },
    sample: { title: 'A Double Feature', startsAt: '2027-04-24T19:00' },
  },
  {
    id: 'living-room-cinema',
    title: 'Living Room Cinema',
    altText: 'A painted blanket fort full of pillows on a sunburst',
    occasion: INVITATIONS.gathering,
    isPremium: true,
    subjects: { groundSubjects: [popcornTub, filmClapper] },
    layout: 'rays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [navy, butter],
    wording: { overline: 'The comfiest seats in town' },
    sample: { title: 'Movies in Pajamas', startsAt: '2027-09-18T18:00' },
  },
]);
