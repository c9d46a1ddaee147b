import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { bowTieTeddy } from '@/artwork/drawings/subjects/nurseryTeddy';
import {
  NURSERY_COLORWAYS,
  NURSERY_THEME,
  ROCKING_HORSE_SUBJECTS,
} from '@/artwork/drawings/themes/nursery';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(NURSERY_THEME, [
  {
    id: 'rocking-into-one',
    title: 'Rocking Into One',
    altText: 'A painted rocking horse, teddy bear and blocks on a hill',
    occasion: INVITATIONS.firstBirthday,
    isFeatured: true,
    tags: ['rocking horse'],
    subjects: ROCKING_HORSE_SUBJECTS,
    layout: 'stage',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [NURSERY_COLORWAYS.duskSky, NURSERY_COLORWAYS.peachAndTeal],
    wording: { overline: 'Rocking a whole year' },
  },
  {
    id: 'one-beary-big-year',
    title: 'One Beary Big Year',
    altText: 'A polka-dot number one among a painted teddy bear and toys',
    occasion: INVITATIONS.firstBirthday,
    subjects: { primarySubject: bowTieTeddy },
    layout: 'standingNumeral',
    age: 1,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [NURSERY_COLORWAYS.mintAndTeal, NURSERY_COLORWAYS.duskButter],
    wording: { overline: 'A beary first birthday' },
    sample: { title: 'Otis is one!' },
  },
  {
    id: 'teddys-rainbow',
    title: 'Teddy’s Rainbow',
    altText: 'A painted teddy bear between toys under a rainbow',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    tags: ['rainbow'],
    subjects: { primarySubject: bowTieTeddy },
    layout: 'rainbowArches',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [NURSERY_COLORWAYS.creamAndTerracotta, NURSERY_COLORWAYS.duskSkyAndCobalt],
    wording: { overline: 'Bring your teddy' },
  },
  {
    id: 'baby-book-snapshot',
    title: 'Baby Book Snapshot',
    altText: 'A taped instant print on a pattern of painted toys',
    occasion: INVITATIONS.firstBirthday,
    subjects: ROCKING_HORSE_SUBJECTS,
    layout: 'instantPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.marker,
    colorways: [NURSERY_COLORWAYS.duskButter, NURSERY_COLORWAYS.blush],
    wording: { overline: 'Look who’s one' },
  },
]);
