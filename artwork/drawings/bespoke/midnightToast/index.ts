import { SANS_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintMidnightToast } from './artwork';

const GOLD = '#f0d182';
const CHAMPAGNE = '#e9dbb4';
const OVERLINE = 'Raise a glass with us';

export const MIDNIGHT_TOAST: BespokeComposition = {
  id: 'midnight-toast',
  title: 'Midnight Toast',
  collection: 'foil',
  occasion: INVITATIONS.newYear,
  theme: 'Cake and Balloons',
  isFeatured: true,
  isPremium: true,
  tags: [
    'new year',
    'new year’s eve',
    'nye',
    'champagne',
    'cocktails',
    'cheers',
    'art deco',
    'twenties',
    'gold',
    'black tie',
    'gala',
    'anniversary',
    'milestone',
    'adult',
  ],
  altText:
    'A gold foil tower of champagne glasses under an Art Deco arch and sunburst, on midnight green paper.',
  colors: { envelope: '#15343a', liner: '#f7ecc9', accent: '#c59a48', tint: '#efeadb' },
  artwork: { seed: 'midnight-toast-1', paper: 'smooth', paint: paintMidnightToast },
  textBlocks: [
    {
      box: { x: 135, y: 808, width: 730, height: 272 },
      align: 'center',
      slots: [
        { ...SANS_CAPITALS, field: 'overline', color: CHAMPAGNE, fontSize: 26, trackingEm: 0.24 },
        {
          field: 'title',
          fontId: 'Italiana_400Regular',
          color: GOLD,
          fontSize: 104,
          lineHeight: 1.02,
          trackingEm: 0.06,
          isUppercase: true,
          marginTop: 10,
        },
      ],
    },
    {
      box: { x: 175, y: 1120, width: 650, height: 170 },
      align: 'center',
      slots: [
        { ...SANS_CAPITALS, field: 'dateTime', color: CHAMPAGNE },
        { ...SERIF_ITALIC, field: 'location', color: CHAMPAGNE, fontSize: 38, marginTop: 6 },
        { ...SERIF_ITALIC, field: 'host', color: GOLD, fontSize: 34, marginTop: 4 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'New Year’s Eve Party',
    dateTime: 'Friday, December 31 at 9 PM',
    location: 'The Halcyon Room, 12 Meridian Street',
    host: 'RSVP to Vivian by December 20',
  },
};
