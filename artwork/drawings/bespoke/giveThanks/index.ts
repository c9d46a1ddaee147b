import { SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintGiveThanks } from './artwork';

const RUST = '#9c3d16';
const CHARCOAL = '#2b2420';
const OVERLINE = 'pull up a chair and join us';
const SMALL_CAPITALS = {
  fontId: 'IMFellEnglishSC_400Regular',
  lineHeight: 1.08,
  trackingEm: 0.03,
} as const;

export const GIVE_THANKS: BespokeComposition = {
  id: 'give-thanks',
  title: 'Give Thanks',
  collection: 'linocut',
  occasion: INVITATIONS.thanksgiving,
  theme: 'Autumn',
  isFeatured: true,
  isPremium: true,
  tags: [
    'thanksgiving',
    'friendsgiving',
    'harvest',
    'autumn',
    'fall',
    'pumpkin',
    'sunflower',
    'wheat',
    'leaves',
    'rustic',
    'orange',
    'dinner',
    'potluck',
  ],
  altText:
    'A linocut of pumpkins, wheat, oak leaves and a sunflower under a banner that reads “Give Thanks”.',
  colors: { envelope: '#8f3d18', liner: '#f9f0dc', accent: '#d99a2b', tint: '#f5e8d8' },
  artwork: { seed: 'give-thanks-1', paper: 'cotton', paint: paintGiveThanks },
  textBlocks: [
    {
      box: { x: 65, y: 1042, width: 870, height: 320 },
      align: 'center',
      slots: [
        { ...SERIF_ITALIC, field: 'overline', color: CHARCOAL },
        { ...SMALL_CAPITALS, field: 'title', color: RUST, fontSize: 82, marginTop: 6 },
        { ...SMALL_CAPITALS, field: 'dateTime', color: CHARCOAL, fontSize: 37, marginTop: 10 },
        { ...SMALL_CAPITALS, field: 'location', color: CHARCOAL, fontSize: 37, marginTop: 6 },
        { ...SERIF_ITALIC, field: 'host', color: RUST, fontSize: 35 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Thanksgiving Supper',
    dateTime: 'Thursday, November 25 at 4 PM',
    location: '9 Millrace Lane',
    host: 'RSVP to Ada by November 18',
  },
};
