import { SANS_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintOverTheMoon } from './artwork';

const DENIM = '#314b72';
const WALNUT = '#463c33';

export const OVER_THE_MOON: BespokeComposition = {
  id: 'over-the-moon',
  title: 'Over the Moon',
  collection: 'embroidery',
  occasion: INVITATIONS.babyShower,
  theme: 'Moon and Clouds',
  isFeatured: true,
  tags: [
    'moon',
    'stars',
    'cloud',
    'celestial',
    'twinkle',
    'baby',
    'sprinkle',
    'gender neutral',
    'nursery',
    'flowers',
    'cross stitch',
    'linen',
    'blue',
    'sip and see',
  ],
  altText:
    'An embroidery hoop with a golden crescent moon, roses and a cloud of hanging stars, above the stitched words “Over the Moon”.',
  colors: { envelope: '#3f5c88', liner: '#f8f1e3', accent: '#dba640', tint: '#e9eef5' },
  artwork: { seed: 'over-the-moon-1', paper: 'smooth', paint: paintOverTheMoon },
  textBlocks: [
    {
      box: { x: 80, y: 950, width: 840, height: 302 },
      align: 'center',
      slots: [
        {
          field: 'title',
          fontId: 'CormorantGaramond_600SemiBold',
          color: WALNUT,
          fontSize: 70,
          lineHeight: 1.05,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: DENIM, fontSize: 30, marginTop: 16 },
        { ...SERIF_ITALIC, field: 'location', color: WALNUT, marginTop: 6 },
        { ...SANS_CAPITALS, field: 'host', color: DENIM, fontSize: 26 },
      ],
    },
  ],
  defaultWording: { replyPrompt: 'RSVP to' },
  sampleText: {
    title: 'A Baby Shower for Priya',
    dateTime: 'Sunday, April 25 at 2 PM',
    location: 'The Glasshouse, 5 Wren Street',
    host: 'RSVP to Meera by April 15',
  },
};
