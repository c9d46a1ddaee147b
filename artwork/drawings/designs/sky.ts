import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cloud, rainbow } from '@/artwork/drawings/subjects/sky';
import { sun } from '@/artwork/drawings/subjects/space';
import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Composition } from '@/artwork/engine/layered/composition';
import { SAVE_THE_DATE_WORDING } from './wording';

export const SKY_COMPOSITIONS: Composition[] = [
  {
    id: 'moon-mobile',
    title: 'Moon Mobile',
    altText: 'A sleeping moon, clouds and stars hanging from threads',
    category: 'babyShower',
    tags: ['moon', 'twinkle', 'mobile'],
    theme: SKY_THEME,
    layout: 'pendants',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [
      { name: 'Slate', palette: PALETTES.dawn, stock: STOCKS.slate },
      { name: 'Blush', palette: PALETTES.dawn, stock: STOCKS.blush },
      { name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky },
    ],
    wording: { overline: 'We’re over the moon', replyPrompt: 'RSVP to' },
    sample: {
      title: 'A Shower for Amara',
      startsAt: '2027-04-25T14:00',
      location: 'The Glasshouse',
      host: 'Chioma',
    },
  },
  {
    id: 'up-and-away',
    title: 'Up and Away',
    altText: 'Watercolor hot air balloons, rainbows and clouds around an arch',
    category: 'babyShower',
    tags: ['hot air balloon', 'rainbow', 'adventure'],
    theme: SKY_THEME,
    layout: 'archLabel',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Peach', palette: PALETTES.dawn, stock: STOCKS.blush },
      { name: 'Blue', palette: PALETTES.dusk, stock: STOCKS.sky },
    ],
    wording: { overline: 'Adventure awaits', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Baby Nguyen',
      startsAt: '2027-03-14T11:00',
      location: '31 Harbor View',
      host: 'Linh',
    },
  },
  {
    id: 'little-dreamer',
    title: 'Little Dreamer',
    altText: 'A cut-paper moon asleep on clouds in a starry arched window',
    kind: 'saveTheDate',
    category: 'babyShower',
    tags: ['moon', 'night', 'twinkle', 'save the date'],
    theme: SKY_THEME,
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [{ name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky }],
    wording: SAVE_THE_DATE_WORDING,
    sample: {
      title: 'Sofia’s Baby Shower',
      startsAt: '2027-08-08T13:00',
      location: '12 Primrose Court',
      host: 'Elena',
    },
  },
  {
    id: 'rainbow-days',
    title: 'Rainbow Days',
    altText: 'Embroidered rainbows, suns and smiling clouds on linen',
    category: 'birthday',
    tags: ['rainbow', 'sunshine', 'toddler', 'kids'],
    theme: { ...SKY_THEME, focalSubjects: [rainbow, sun, cloud] },
    layout: 'halfPattern',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Linen', palette: PALETTES.carnival, stock: STOCKS.linen, bandStock: STOCKS.denim },
    ],
    wording: { overline: 'Come rain or shine', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Isla is three!',
      startsAt: '2027-04-17T10:00',
      location: 'Maple Park Pavilion',
      host: 'Fiona',
    },
  },
];
