import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { gift, partyHat } from '@/artwork/drawings/subjects/party';
import { PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(PARTY_THEME, [
  {
    id: 'say-cheese',
    title: 'Say Cheese',
    altText: 'A snapshot on candy stripes, between a cut-paper present and a party hat',
    occasion: INVITATIONS.childBirthday,
    tags: ['cake', 'presents', 'stripes', 'kids'],
    subjects: { focalSubjects: [gift, partyHat] },
    layout: 'snapshot',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [
      { name: 'Butter', palette: PALETTES.carnival, stock: STOCKS.butter },
      { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint },
    ],
    wording: { overline: 'Look who’s celebrating', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Nora turns three',
      startsAt: '2027-05-22T14:00',
      location: '27 Juniper Lane',
      host: 'Imani',
    },
  },
]);
