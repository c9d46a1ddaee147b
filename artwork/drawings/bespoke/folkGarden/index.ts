import { SANS_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintFolkGarden } from './artwork';
import { CREAM, OCHRE, PINK, RED } from './palette';

const OVERLINE = 'Come gather with us';

export const FOLK_GARDEN: BespokeComposition = {
  id: 'folk-garden',
  title: 'Folk Garden',
  collection: 'gouache',
  occasion: INVITATIONS.gathering,
  theme: 'Meadow',
  isFeatured: true,
  tags: [
    'folk art',
    'floral',
    'flowers',
    'birds',
    'tulips',
    'daisies',
    'scandinavian',
    'navy',
    'garden party',
    'dinner',
    'midsummer',
    'spring',
    'housewarming',
    'mother’s day',
  ],
  altText: 'Two folk-art birds and a border of red, pink and golden flowers, painted on navy blue.',
  colors: { envelope: '#243b5e', liner: CREAM, accent: RED, tint: '#e8ecf3' },
  artwork: { seed: 'folk-garden-1', paper: 'cotton', paint: paintFolkGarden },
  textBlocks: [
    {
      box: { x: 210, y: 515, width: 580, height: 460 },
      align: 'center',
      slots: [
        { ...SANS_CAPITALS, field: 'overline', color: OCHRE, fontSize: 26 },
        {
          field: 'title',
          fontId: 'GreatVibes_400Regular',
          color: CREAM,
          fontSize: 104,
          lineHeight: 1.1,
          marginTop: 20,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: OCHRE, trackingEm: 0.1, marginTop: 18 },
        { ...SERIF_ITALIC, field: 'location', color: CREAM },
        { ...SERIF_ITALIC, field: 'host', color: PINK, fontSize: 36, marginTop: 6 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Midsummer Garden Supper',
    dateTime: 'Saturday, June 19 at 6 PM',
    location: 'The orchard at 4 Linden Way',
    host: 'RSVP to Annika by June 10',
  },
};
