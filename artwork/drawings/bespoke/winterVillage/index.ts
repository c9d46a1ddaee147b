import { SANS_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintWinterVillage } from './artwork';

const CREAM = '#fbf3e2';
const GOLD = '#f3dba6';
const OVERLINE = 'Come in from the cold';

export const WINTER_VILLAGE: BespokeComposition = {
  id: 'winter-village',
  title: 'Winter Village',
  collection: 'paperCut',
  occasion: INVITATIONS.christmas,
  theme: 'Evergreens',
  isFeatured: true,
  tags: [
    'christmas',
    'xmas',
    'winter',
    'snow',
    'village',
    'deer',
    'reindeer',
    'holly',
    'pine trees',
    'moon',
    'red',
    'festive',
    'carols',
    'open house',
    'solstice',
  ],
  altText:
    'A snowy cut-paper village with two deer under a full moon, seen through an oval window in a red card trimmed with holly.',
  colors: { envelope: '#8f2429', liner: CREAM, accent: '#3f8272', tint: '#f6ebe4' },
  artwork: { seed: 'winter-village-1', paper: 'coldPress', paint: paintWinterVillage },
  textBlocks: [
    {
      box: { x: 70, y: 1010, width: 860, height: 340 },
      align: 'center',
      slots: [
        { ...SANS_CAPITALS, field: 'overline', color: GOLD, fontSize: 26 },
        {
          field: 'title',
          fontId: 'GreatVibes_400Regular',
          color: CREAM,
          fontSize: 108,
          lineHeight: 1.15,
          marginTop: 16,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: GOLD },
        { ...SERIF_ITALIC, field: 'location', color: CREAM, marginTop: 6 },
        { ...SERIF_ITALIC, field: 'host', color: CREAM, fontSize: 35, marginTop: 4 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Winter Gathering',
    dateTime: 'Saturday, December 18 at 6 PM',
    location: '27 Juniper Hollow',
    host: 'RSVP to Ingrid by December 10',
  },
};
