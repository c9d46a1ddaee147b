import { SERIF_CAPITALS, SERIF_ITALIC } from '@/artwork/drawings/bespoke/textStyles';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import type { BespokeComposition } from '@/artwork/engine/bespoke/composition';
import { paintPressedPeony } from './artwork';

const SLATE = '#2c4152';
const COPPER = '#874a31';
const FOOTER = 'Invitation to follow';

export const PRESSED_PEONY: BespokeComposition = {
  id: 'pressed-peony',
  title: 'Pressed Peony',
  collection: 'letterpress',
  occasion: SAVE_THE_DATES.wedding,
  theme: 'Rose Garden',
  isFeatured: true,
  isPremium: true,
  tags: [
    'save the date',
    'peony',
    'floral',
    'flowers',
    'fern',
    'embossed',
    'ivory',
    'white',
    'classic',
    'formal',
    'elegant',
    'minimal',
    'engagement',
  ],
  altText:
    'Peonies and ferns embossed in ivory cotton paper, beside the words “Save the Date” pressed in slate blue and copper.',
  colors: { envelope: '#3d586e', liner: '#f7f2e8', accent: '#b0735a', tint: '#e6eaec' },
  artwork: { seed: 'pressed-peony-1', paper: 'cotton', paint: paintPressedPeony },
  textBlocks: [
    {
      box: { x: 128, y: 610, width: 520, height: 410 },
      align: 'left',
      slots: [
        { ...SERIF_CAPITALS, field: 'title', color: SLATE, fontSize: 50 },
        { ...SERIF_ITALIC, field: 'dateTime', color: COPPER, marginTop: 26 },
        { ...SERIF_ITALIC, field: 'location', color: SLATE, marginTop: 6 },
        { ...SERIF_ITALIC, field: 'host', color: SLATE, fontSize: 34, marginTop: 22 },
        { ...SERIF_CAPITALS, field: 'footer', color: COPPER, fontSize: 27, marginTop: 20 },
      ],
    },
  ],
  defaultWording: { replyPrompt: 'Kindly reply to', footer: FOOTER },
  sampleText: {
    title: 'Margot Ellery & Theo Ashby',
    dateTime: 'Saturday, September 18 at 4 PM',
    location: 'Alder Cove, Maine',
    host: 'Kindly reply to Margot by June 1',
    footer: FOOTER,
  },
};
