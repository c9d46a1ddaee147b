import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { cloud, rainbow } from '@/artwork/drawings/subjects/sky';
import { sun } from '@/artwork/drawings/subjects/space';
import { SKY_THEME } from '@/artwork/drawings/themes/sky';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(SKY_THEME, [
  {
    id: 'moon-mobile',
    title: 'Moon Mobile',
    altText: 'A sleeping moon, clouds and stars hanging from threads',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    tags: ['moon', 'twinkle', 'mobile'],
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
    occasion: INVITATIONS.babyShower,
    tags: ['hot air balloon', 'rainbow', 'adventure'],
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
    occasion: SAVE_THE_DATES.babyShower,
    isFeatured: true,
    tags: ['moon', 'night', 'twinkle', 'save the date'],
    layout: 'archPoster',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [
      { name: 'Sky', palette: PALETTES.dusk, stock: STOCKS.sky },
      { name: 'Butter', palette: PALETTES.dusk, stock: STOCKS.butter },
    ],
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
    occasion: INVITATIONS.childBirthday,
    isPremium: true,
    tags: ['rainbow', 'sunshine', 'toddler', 'kids'],
    subjects: { focalSubjects: [rainbow, sun, cloud] },
    layout: 'halfPattern',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [
      { name: 'Linen', palette: PALETTES.carnival, stock: STOCKS.linen, bandStock: STOCKS.denim },
      { name: 'Denim', palette: PALETTES.carnival, stock: STOCKS.denim },
    ],
    wording: { overline: 'Come rain or shine', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Isla is three!',
      startsAt: '2027-04-17T10:00',
      location: 'Maple Park Pavilion',
      host: 'Fiona',
    },
  },
  {
    id: 'hello-little-one',
    title: 'Hello, Little One',
    altText: 'A round picture among painted hot air balloons, rainbows and clouds',
    occasion: INVITATIONS.babyShower,
    tags: ['sip and see', 'sonogram', 'rainbow'],
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Peach', palette: PALETTES.dawn, stock: STOCKS.cotton },
      { name: 'Blue', palette: PALETTES.dusk, stock: STOCKS.cotton },
    ],
    wording: { overline: 'Hello, little one', replyPrompt: 'RSVP to' },
    sample: {
      title: 'A Shower for Hana',
      startsAt: '2027-04-18T11:00',
      location: '8 Larkspur Court',
      host: 'Mei',
    },
  },
]);
