import { SANS_CAPITALS } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintLetsRoll, SLANT } from './artwork';
import { INKS, PAPER_COLOR } from './inks';

const OVERLINE = 'Lace up your skates';
const DETAIL_STYLE = {
  fontId: 'Jost_500Medium',
  color: PAPER_COLOR,
  fontSize: 34,
  lineHeight: 1.2,
  marginTop: 2,
} as const;

export const LETS_ROLL: BespokeComposition = {
  id: 'lets-roll',
  title: 'Let’s Roll',
  collection: 'risograph',
  occasion: INVITATIONS.childBirthday,
  theme: 'Sports',
  isFeatured: true,
  tags: [
    'roller skating',
    'skate',
    'rink',
    'disco',
    'retro',
    'eighties',
    'rainbow',
    'sports',
    'pink',
    'blue',
    'bold',
    'kids',
    'tween',
    'teen',
  ],
  altText: 'A pink and blue roller skate trails a rainbow under the words “Let’s Roll!”.',
  colors: { envelope: '#1556ad', liner: PAPER_COLOR, accent: INKS.pink.color, tint: '#fde9ef' },
  artwork: { seed: 'lets-roll-1', paper: 'smooth', paint: paintLetsRoll },
  textBlocks: [
    {
      box: { x: 135, y: 62, width: 700, height: 72 },
      align: 'center',
      rotation: SLANT,
      slots: [
        {
          ...SANS_CAPITALS,
          field: 'overline',
          color: INKS.blue.color,
          fontSize: 32,
          trackingEm: 0.24,
        },
      ],
    },
    {
      box: { x: 95, y: 1062, width: 820, height: 272 },
      align: 'center',
      rotation: SLANT,
      slots: [
        {
          field: 'title',
          fontId: 'Fraunces_900Black_Italic',
          color: PAPER_COLOR,
          fontSize: 88,
          lineHeight: 1.1,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: PAPER_COLOR, fontSize: 32, trackingEm: 0.1 },
        { ...DETAIL_STYLE, field: 'location' },
        { ...DETAIL_STYLE, field: 'host', fontSize: 31 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Juno is turning 8',
    dateTime: 'Saturday, March 6 at 2 PM',
    location: 'Moonbeam Roller Rink',
    host: 'RSVP to Dana by February 27',
  },
};
