import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { diya, marigold } from '@/artwork/drawings/subjects/festivals';
import { MARIGOLDS_THEME } from '@/artwork/drawings/themes/marigolds';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(MARIGOLDS_THEME, [
  {
    id: 'rows-of-light',
    title: 'Rows of Light',
    altText: 'Cut-paper diya lamps and marigolds on plum',
    occasion: INVITATIONS.diwali,
    tags: ['diwali', 'deepavali', 'diya', 'lamps'],
    subjects: { focalSubjects: [diya, marigold, diya] },
    layout: 'mirrorFrame',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [{ name: 'Plum', palette: PALETTES.marigold, stock: STOCKS.plum }],
    wording: { overline: 'Light and sweets', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Diwali at Our Home',
      startsAt: '2027-10-29T18:30',
      location: '52 Lotus Court',
      host: 'Anika',
    },
  },
  {
    id: 'marigold-garland',
    title: 'Marigold Garland',
    altText: 'A garland of painted marigolds on deep green',
    occasion: INVITATIONS.bridalShower,
    tags: ['mehndi', 'sangeet', 'haldi', 'fiesta', 'bride'],
    layout: 'topGarland',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Forest', palette: PALETTES.marigold, stock: STOCKS.forest }],
    wording: { overline: 'Music and color', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Riya’s Mehndi Night',
      startsAt: '2027-08-19T18:00',
      location: 'The Courtyard',
      host: 'Sunita',
    },
  },
]);
