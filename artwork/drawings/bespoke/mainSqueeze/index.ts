import { SANS_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintMainSqueeze } from './artwork';

const COBALT = '#24458c';
const LEAF_GREEN = '#456840';
const OVERLINE = 'she found her main squeeze';

export const MAIN_SQUEEZE: BespokeComposition = {
  id: 'main-squeeze',
  title: 'Main Squeeze',
  collection: 'watercolour',
  occasion: INVITATIONS.bridalShower,
  theme: 'Citrus',
  isFeatured: true,
  tags: [
    'lemons',
    'citrus',
    'fruit',
    'amalfi',
    'italian',
    'mediterranean',
    'tiles',
    'yellow',
    'blue',
    'summer',
    'brunch',
    'engagement',
    'garden party',
  ],
  altText:
    'Watercolour lemons and blossoms hang from leafy branches above a row of blue and white tiles.',
  colors: { envelope: COBALT, liner: '#fff8dc', accent: '#e6b422', tint: '#f8f4df' },
  artwork: { seed: 'main-squeeze-4', paper: 'coldPress', paint: paintMainSqueeze },
  textBlocks: [
    {
      box: { x: 100, y: 630, width: 800, height: 530 },
      align: 'center',
      slots: [
        { ...SERIF_ITALIC, field: 'overline', color: LEAF_GREEN, fontSize: 46 },
        {
          field: 'title',
          fontId: 'Allura_400Regular',
          color: COBALT,
          fontSize: 132,
          lineHeight: 0.96,
          marginTop: 24,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: COBALT, fontSize: 31, marginTop: 24 },
        { ...SERIF_ITALIC, field: 'location', color: COBALT, fontSize: 42 },
        { ...SANS_CAPITALS, field: 'host', color: LEAF_GREEN, fontSize: 26, marginTop: 20 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Celebrating Lucia',
    dateTime: 'Sunday, May 16 at 11 AM',
    location: 'The Terrace at Villa Serafina',
    host: 'RSVP to Gianna by May 2',
  },
};
