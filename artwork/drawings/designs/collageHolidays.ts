import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { COLLAGE_PALETTES } from '@/artwork/drawings/palettes/collage';
import { STOCKS } from '@/artwork/drawings/stocks';
import { paradeDrum, paradeRosette } from '@/artwork/drawings/subjects/independenceDay';
import { icePop } from '@/artwork/drawings/subjects/sweets';
import { HOLI_THEME } from '@/artwork/drawings/themes/holi';
import { INDEPENDENCE_DAY_THEME } from '@/artwork/drawings/themes/independenceDay';
import { KWANZAA_THEME } from '@/artwork/drawings/themes/kwanzaa';
import { SHAMROCKS_THEME } from '@/artwork/drawings/themes/shamrocks';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = [
  ...createLayeredDesigns(INDEPENDENCE_DAY_THEME, [
    {
      id: 'porch-parade',
      title: 'Porch Parade',
      altText: 'Torn-paper rosettes, drums, ice pops and fireworks above and below a slanted band',
      occasion: INVITATIONS.otherHoliday,
      tags: ['barbecue'],
      layout: 'patternBands',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.retro,
      colorways: [
        { name: 'Sky', palette: COLLAGE_PALETTES.starSpangled, stock: STOCKS.sky },
        { name: 'Cream', palette: COLLAGE_PALETTES.starSpangled, stock: STOCKS.cream },
      ],
      wording: { overline: 'Burgers, then fireworks' },
      sample: { title: '4th of July', startsAt: '2027-07-04T16:00' },
    },
    {
      id: 'rosettes-and-drums',
      title: 'Rosettes and Drums',
      altText: 'A ring of torn-paper rosettes, drums and ice pops in red, white and blue',
      occasion: INVITATIONS.otherHoliday,
      isPremium: true,
      tags: ['block party'],
      subjects: { focalSubjects: [paradeRosette, paradeDrum, paradeRosette, icePop] },
      layout: 'subjectRing',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.poster,
      colorways: [
        {
          name: 'Navy',
          palette: COLLAGE_PALETTES.starSpangled,
          stock: STOCKS.navy,
          bandStock: STOCKS.coral,
        },
        { name: 'Cream', palette: COLLAGE_PALETTES.starSpangled, stock: STOCKS.cream },
      ],
      wording: { overline: 'Red, white and you' },
      sample: {
        title: 'July 4th Block Party',
        startsAt: '2027-07-04T15:00',
        location: 'Linden Avenue',
      },
    },
  ]),
  ...createLayeredDesigns(SHAMROCKS_THEME, [
    {
      id: 'rainbows-end-gold',
      title: 'Rainbow’s End Gold',
      altText: 'A torn-paper pot of gold between two shamrocks under a rainbow',
      occasion: INVITATIONS.otherHoliday,
      layout: 'rainbowArches',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.oldStyle,
      colorways: [
        { name: 'Sky', palette: COLLAGE_PALETTES.emeraldIsle, stock: STOCKS.sky },
        {
          name: 'Cream',
          palette: COLLAGE_PALETTES.emeraldIsle,
          stock: STOCKS.cream,
          bandStock: STOCKS.navy,
        },
      ],
      wording: { overline: 'Wear something green' },
      sample: { title: 'St. Patrick’s Day', startsAt: '2027-03-17T17:00', host: 'Maeve' },
    },
    {
      id: 'shamrock-shindig',
      title: 'Shamrock Shindig',
      altText: 'An arch of torn-paper shamrocks around the text',
      occasion: INVITATIONS.otherHoliday,
      isPremium: true,
      layout: 'balloonArch',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Cream', palette: COLLAGE_PALETTES.emeraldIsle, stock: STOCKS.cream },
        { name: 'Navy', palette: COLLAGE_PALETTES.emeraldIsle, stock: STOCKS.navy },
      ],
      wording: { overline: 'On St. Patrick’s Day' },
      sample: { title: 'Shamrock Supper', startsAt: '2027-03-17T18:00', host: 'Niall' },
    },
  ]),
  ...createLayeredDesigns(KWANZAA_THEME, [
    {
      id: 'kinara-light',
      title: 'Kinara Light',
      altText: 'A torn-paper kinara with seven lit candles, between a unity cup and an ear of corn',
      occasion: INVITATIONS.otherHoliday,
      isFeatured: true,
      layout: 'rays',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.editorial,
      colorways: [
        { name: 'Butter', palette: COLLAGE_PALETTES.kinaraGlow, stock: STOCKS.butter },
        {
          name: 'Cream',
          palette: COLLAGE_PALETTES.kinaraGlow,
          stock: STOCKS.cream,
          bandStock: STOCKS.crimson,
        },
      ],
      wording: { overline: 'Habari gani?' },
      sample: { title: 'A Kwanzaa Celebration', startsAt: '2027-12-26T17:00', host: 'Imani' },
    },
    {
      id: 'karamu-table',
      title: 'Karamu Table',
      altText: 'A torn-paper kinara inside a border of unity cups, corn, woven mats and pears',
      occasion: INVITATIONS.otherHoliday,
      isPremium: true,
      layout: 'subjectBorder',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.oldStyle,
      colorways: [
        { name: 'Green', palette: COLLAGE_PALETTES.kinaraGlow, stock: STOCKS.grass },
        { name: 'Butter', palette: COLLAGE_PALETTES.kinaraGlow, stock: STOCKS.butter },
      ],
      wording: { overline: 'Come share the feast' },
      sample: { title: 'Kwanzaa Karamu', startsAt: '2027-12-31T18:00', host: 'Nia' },
    },
  ]),
  ...createLayeredDesigns(HOLI_THEME, [
    {
      id: 'gulal-and-giggles',
      title: 'Gulal and Giggles',
      altText: 'A torn-paper tray with bowls of colored powder and a pichkari on a sunburst',
      occasion: INVITATIONS.otherHoliday,
      layout: 'rays',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.retro,
      colorways: [
        { name: 'Butter', palette: COLLAGE_PALETTES.gulal, stock: STOCKS.butter },
        { name: 'Navy', palette: COLLAGE_PALETTES.gulal, stock: STOCKS.navy },
      ],
      wording: { overline: 'Wear white, leave bright' },
      sample: { title: 'Holi Hai!', startsAt: '2027-03-22T11:00', host: 'Priya' },
    },
    {
      id: 'colors-in-the-air',
      title: 'Colors in the Air',
      altText:
        'Torn-paper bowls of colored powder, pichkaris and bursts of color falling like confetti',
      occasion: INVITATIONS.otherHoliday,
      isPremium: true,
      layout: 'confetti',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.brush,
      colorways: [
        { name: 'White', palette: COLLAGE_PALETTES.gulal, stock: STOCKS.cotton },
        { name: 'Navy', palette: COLLAGE_PALETTES.gulal, stock: STOCKS.navy },
      ],
      wording: { overline: 'Come play with color' },
      sample: { title: 'Holi Party', startsAt: '2027-03-27T11:00', host: 'Ravi' },
    },
  ]),
];
