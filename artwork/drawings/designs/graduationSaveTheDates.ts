import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { diploma, mortarboard, rosette } from '@/artwork/drawings/subjects/graduation';
import { sealedCertificate } from '@/artwork/drawings/subjects/graduationRegalia';
import {
  CAMPUS_SUBJECTS,
  GRADUATION_COLORWAYS,
  GRADUATION_THEME,
} from '@/artwork/drawings/themes/graduation';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(GRADUATION_THEME, [
  {
    id: 'campus-mail',
    title: 'Campus Mail',
    altText: 'Postage stamps of a painted college hall, cap, certificate and gown',
    occasion: SAVE_THE_DATES.graduation,
    isPremium: true,
    tags: ['college', 'stamps'],
    subjects: CAMPUS_SUBJECTS,
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.editorial,
    colorways: [GRADUATION_COLORWAYS.cream, GRADUATION_COLORWAYS.navy],
    sample: { title: 'Elio’s Graduation' },
  },
  {
    id: 'commencement-ticket',
    title: 'Commencement Ticket',
    altText: 'A ticket with a painted cap on books between a certificate and a diploma',
    occasion: SAVE_THE_DATES.graduation,
    tags: ['ticket'],
    subjects: { groundSubjects: [sealedCertificate, diploma] },
    layout: 'ticket',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.poster,
    colorways: [GRADUATION_COLORWAYS.creamAndNavy, GRADUATION_COLORWAYS.scholarMint],
  },
  {
    id: 'pomp-and-argyle',
    title: 'Pomp and Argyle',
    altText: 'Block-printed caps, diplomas and rosettes in a diamond trellis',
    occasion: SAVE_THE_DATES.graduation,
    tags: ['pattern'],
    subjects: { focalSubjects: [mortarboard, diploma, rosette] },
    layout: 'wallpaper',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.antique,
    colorways: [GRADUATION_COLORWAYS.skyAndNavy, GRADUATION_COLORWAYS.cream],
    sample: { title: 'Cleo’s Graduation' },
  },
]);
