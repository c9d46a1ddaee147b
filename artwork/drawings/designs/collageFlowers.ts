import { CARDS } from '@/artwork/drawings/occasions/cards';
import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { madonnaLily, speckledLily } from '@/artwork/drawings/subjects/lilies';
import { butterfly } from '@/artwork/drawings/subjects/meadow';
import { eucalyptus, leafSprig } from '@/artwork/drawings/subjects/sprigs';
import { whiteDove } from '@/artwork/drawings/subjects/whiteDove';
import { buttercup } from '@/artwork/drawings/subjects/wildflowers';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { WILDFLOWERS_THEME } from '@/artwork/drawings/themes/wildflowers';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';
import type { ThemeSubjects } from '@/artwork/engine/layouts/layout';

const POPPY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: butterfly,
  fillers: [buttercup],
  sprigs: [leafSprig, eucalyptus],
};
const LILY_SUBJECTS: Partial<ThemeSubjects> = {
  primarySubject: whiteDove,
  focalSubjects: [madonnaLily, speckledLily],
  sprigs: [leafSprig, eucalyptus],
};

export const DESIGNS = [
  ...createLayeredDesigns(WILDFLOWERS_THEME, [
    {
      id: 'pieced-together',
      title: 'Pieced Together',
      altText: 'A hexagonal label with torn-paper poppies, cornflowers and cosmos at two corners',
      occasion: INVITATIONS.wedding,
      isPremium: true,
      isFeatured: true,
      subjects: POPPY_SUBJECTS,
      layout: 'hexagonSprays',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.handwritten,
      colorways: [
        { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy },
        { name: 'Blush', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.blush },
      ],
      wording: { overline: 'Join us as we marry' },
    },
    {
      id: 'poppy-scrapbook',
      title: 'Poppy Scrapbook',
      altText: 'A round photo in a wreath of torn-paper leaves and wildflowers',
      occasion: SAVE_THE_DATES.wedding,
      tags: ['engagement'],
      subjects: POPPY_SUBJECTS,
      layout: 'wreathPhoto',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy },
        { name: 'Blush', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.blush },
      ],
    },
    {
      id: 'time-to-garden',
      title: 'Time to Garden',
      altText: 'Tall torn-paper poppies, cornflowers and cosmos on leafy stems',
      occasion: INVITATIONS.gathering,
      tags: ['retirement', 'garden'],
      subjects: POPPY_SUBJECTS,
      layout: 'tallMeadow',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.storybook,
      colorways: [
        { name: 'Cream', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.cream },
        { name: 'Navy', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.navy },
      ],
      wording: { overline: 'Every day is Saturday now' },
      sample: {
        title: 'June’s Retirement',
        startsAt: '2027-06-05T15:00',
        location: 'Larkmere Gardens',
      },
    },
    {
      id: 'paper-anniversary',
      title: 'Paper Anniversary',
      altText: 'A cascade of torn-paper poppies, cornflowers and leaves down the right edge',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['anniversary', 'vow renewal'],
      subjects: POPPY_SUBJECTS,
      layout: 'sideCascade',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Teal', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.teal },
        { name: 'White', palette: FLORAL_PALETTES.poppyField, stock: STOCKS.cotton },
      ],
      wording: { overline: 'Ten years together' },
      sample: { title: 'Mina & Andre', startsAt: '2027-08-14T18:00', location: 'Osteria Bruna' },
    },
    {
      id: 'scraps-of-gratitude',
      title: 'Scraps of Gratitude',
      altText: 'Torn-paper wildflowers and a butterfly bursting from an envelope',
      occasion: CARDS.thankYou,
      subjects: POPPY_SUBJECTS,
      layout: 'envelope',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.marker,
      colorways: [
        {
          name: 'Butter',
          palette: FLORAL_PALETTES.poppyField,
          stock: STOCKS.butter,
          bandStock: STOCKS.teal,
        },
        {
          name: 'Sky',
          palette: FLORAL_PALETTES.poppyField,
          stock: STOCKS.sky,
          bandStock: STOCKS.navy,
        },
      ],
      wording: { greeting: 'Thanks a Bunch', footer: 'We love you to pieces' },
    },
  ]),
  ...createLayeredDesigns(LILIES_THEME, [
    {
      id: 'paper-dove-blessing',
      title: 'Paper Dove Blessing',
      altText: 'Three torn-paper doves in a symmetric frame of lilies and leaves',
      occasion: INVITATIONS.gathering,
      isPremium: true,
      tags: ['christening', 'first holy communion', 'church'],
      subjects: { ...LILY_SUBJECTS, focalSubjects: [madonnaLily, whiteDove, speckledLily] },
      layout: 'mirrorFrame',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Slate', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.slate },
        { name: 'Sage', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sage },
      ],
      wording: { overline: 'The baptism of' },
      sample: {
        title: 'Mateo Rivera',
        startsAt: '2027-06-06T11:00',
        location: 'St. Anne’s Church',
      },
    },
    {
      id: 'gently-gathered',
      title: 'Gently Gathered',
      altText: 'Torn-paper lilies and leaves at two corners of a fine frame',
      occasion: CARDS.sympathy,
      subjects: LILY_SUBJECTS,
      layout: 'cornerSprays',
      technique: 'collage',
      typePairing: TYPE_PAIRINGS.classic,
      colorways: [
        { name: 'Navy', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.navy },
        { name: 'Sage', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sage },
      ],
      wording: { greeting: 'Thinking of You', footer: 'With our deepest sympathy' },
    },
  ]),
];
