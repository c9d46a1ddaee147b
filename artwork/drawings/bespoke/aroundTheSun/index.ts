import { SANS_CAPITALS } from '@/artwork/drawings/bespoke/textStyles';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { formatOverlay, type BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { formatRectangle } from '@/artwork/engine/layouts/outlines';
import { paintAroundTheSun, paintOverlay, PHOTO_BOX, PHOTO_ROTATION } from './artwork';
import { CORAL, CREAM, NAVY } from './palette';

const BRICK = '#a83c27';
const OVERLINE = 'a trip around the sun';
const HANDWRITING = { fontId: 'Caveat_600SemiBold', color: NAVY, lineHeight: 1.05 } as const;

export const AROUND_THE_SUN: BespokeComposition = {
  id: 'around-the-sun',
  title: 'Around the Sun',
  collection: 'collage',
  occasion: INVITATIONS.firstBirthday,
  theme: 'Cake and Balloons',
  isFeatured: true,
  tags: [
    'first birthday',
    '1st birthday',
    'one',
    'sun',
    'sunshine',
    'cake',
    'cake smash',
    'candle',
    'bunting',
    'scrapbook',
    'torn paper',
    'baby',
    'kids',
    'summer',
  ],
  altText:
    'A torn-paper collage with a sun, bunting, a big number one in a party hat and a taped-on snapshot.',
  colors: { envelope: '#256b69', liner: CREAM, accent: CORAL, tint: '#e8f2ee' },
  artwork: { seed: 'around-the-sun-1', paper: 'cotton', paint: paintAroundTheSun },
  photo: {
    slot: { box: PHOTO_BOX, clipPath: formatRectangle(PHOTO_BOX), rotation: PHOTO_ROTATION },
    drawOverlay: () => formatOverlay({ seed: 'around-the-sun-1', paint: paintOverlay }),
  },
  textBlocks: [
    {
      box: { x: 195, y: 774, width: 460, height: 80 },
      align: 'center',
      rotation: PHOTO_ROTATION,
      slots: [{ ...HANDWRITING, field: 'overline', fontSize: 52 }],
    },
    {
      box: { x: 120, y: 1022, width: 760, height: 304 },
      align: 'center',
      slots: [
        {
          field: 'title',
          fontId: 'YoungSerif_400Regular',
          color: NAVY,
          fontSize: 102,
          lineHeight: 1.12,
        },
        { ...SANS_CAPITALS, field: 'dateTime', color: BRICK, fontSize: 30, marginTop: 8 },
        { ...HANDWRITING, field: 'location', fontSize: 46, marginTop: 6 },
        { ...SANS_CAPITALS, field: 'host', color: BRICK, fontSize: 26, marginTop: 10 },
      ],
    },
  ],
  defaultWording: { overline: OVERLINE, replyPrompt: 'RSVP to' },
  sampleText: {
    overline: OVERLINE,
    title: 'Milo is one!',
    dateTime: 'Saturday, July 10 at 11 AM',
    location: 'In the garden at 16 Clover Row',
    host: 'RSVP to Nell by July 1',
  },
};
