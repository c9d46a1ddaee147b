import { SANS_CAPITALS, SERIF_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintRoseWreath } from './artwork';

const WINE = '#6d2f42';
const CHARCOAL = '#3f4a44';
const OVERLINE = 'Please join us';
const FOOTER = 'dinner and dancing to follow';

export const ROSE_WREATH: BespokeComposition = {
  id: 'rose-wreath',
  title: 'Rose Wreath',
  collection: 'watercolour',
  occasion: INVITATIONS.wedding,
  theme: 'Rose Garden',
  isFeatured: true,
  tags: [
    'roses',
    'floral',
    'flowers',
    'wreath',
    'eucalyptus',
    'botanical',
    'garden',
    'romantic',
    'elegant',
    'blush',
    'pink',
    'spring',
    'engagement',
    'anniversary',
    'christening',
  ],
  altText: 'A watercolour wreath of blush, peach and wine roses with anemones and eucalyptus.',
  colors: { envelope: WINE, liner: '#fbeee8', accent: '#d9868c', tint: '#f7e9e7' },
  artwork: { seed: 'rose-wreath-3', paper: 'coldPress', paint: paintRoseWreath },
  textBlocks: [
    {
      box: { x: 286, y: 362, width: 432, height: 342 },
      align: 'center',
      slots: [
        { ...SERIF_CAPITALS, field: 'overline', color: CHARCOAL, fontSize: 28 },
        {
          field: 'title',
          fontId: 'GreatVibes_400Regular',
          color: WINE,
          fontSize: 112,
          lineHeight: 1.12,
          marginTop: 20,
        },
      ],
    },
    {
      box: { x: 90, y: 1055, width: 820, height: 295 },
      align: 'center',
      slots: [
        { ...SANS_CAPITALS, field: 'dateTime', color: WINE, fontSize: 32 },
        { ...SERIF_ITALIC, field: 'location', color: CHARCOAL },
        { ...SERIF_ITALIC, field: 'host', color: CHARCOAL, fontSize: 35, marginTop: 8 },
        {
          field: 'footer',
          fontId: 'Allura_400Regular',
          color: WINE,
          fontSize: 50,
          lineHeight: 1.1,
          marginTop: 20,
        },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'Kindly reply to', footer: FOOTER },
  sampleText: {
    overline: OVERLINE,
    title: 'Eleanor & Julian',
    dateTime: 'Saturday, June 12 at 5 PM',
    location: 'Larkmere Gardens, Alder Cove',
    host: 'Kindly reply to Eleanor by May 15',
    footer: FOOTER,
  },
};
