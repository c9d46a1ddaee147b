import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import {
  callaLilySprig,
  callaLilyTrio,
  fernFrondSprig,
  lilyOfTheValley,
  madonnaLily,
  speckledLily,
} from '@/artwork/drawings/subjects/lilies';
import { whiteDove } from '@/artwork/drawings/subjects/whiteDove';
import { LILIES_THEME } from '@/artwork/drawings/themes/lilies';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BLUSH: Colorway = { name: 'Blush', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.blush };
const CHARCOAL: Colorway = {
  name: 'Charcoal',
  palette: FLORAL_PALETTES.lilyWhite,
  stock: STOCKS.charcoal,
};
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.lilyWhite,
  stock: STOCKS.forest,
};
const LILY_NAVY_ON_NAVY: Colorway = {
  name: 'Navy',
  palette: FLORAL_PALETTES.lilyNavy,
  stock: STOCKS.navy,
};
const LILY_WHITE_ON_NAVY: Colorway = {
  name: 'Navy',
  palette: FLORAL_PALETTES.lilyWhite,
  stock: STOCKS.navy,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.mint };
const PLUM: Colorway = { name: 'Plum', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.plum };
const SAGE: Colorway = { name: 'Sage', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sage };
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.sky };
const SLATE: Colorway = { name: 'Slate', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.slate };
const TEAL: Colorway = { name: 'Teal', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.teal };
const WHITE: Colorway = { name: 'White', palette: FLORAL_PALETTES.lilyWhite, stock: STOCKS.cotton };

const WHITE_LILIES = { focalSubjects: [madonnaLily], sprigs: [lilyOfTheValley, fernFrondSprig] };
const CALLAS = { focalSubjects: [callaLilyTrio], sprigs: [fernFrondSprig, callaLilySprig] };
const DOVES = {
  primarySubject: whiteDove,
  focalSubjects: [madonnaLily, whiteDove],
  sprigs: [lilyOfTheValley, fernFrondSprig],
};
const PINK_LILIES = { focalSubjects: [speckledLily, madonnaLily] };

export const DESIGNS = createLayeredDesigns(LILIES_THEME, [
  {
    id: 'lily-of-the-valley',
    title: 'Lily of the Valley',
    altText: 'A wreath of painted lilies, ferns and lily of the valley',
    occasion: INVITATIONS.wedding,
    tags: ['wreath'],
    subjects: { ...WHITE_LILIES, sprigs: [fernFrondSprig, lilyOfTheValley] },
    layout: 'wreath',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [FOREST, SAGE, SLATE],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'calla-cascade',
    title: 'Calla Cascade',
    altText: 'Painted calla lilies and ferns cascading down one side',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    isFeatured: true,
    subjects: CALLAS,
    layout: 'sideCascade',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.titling,
    colorways: [CHARCOAL, SAGE],
    wording: { overline: 'Join us as we wed', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'gilded-lily',
    title: 'Gilded Lily',
    altText: 'Gold foil lilies, ferns and lily of the valley over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    subjects: WHITE_LILIES,
    layout: 'cornerSprays',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [FOREST, LILY_NAVY_ON_NAVY],
    wording: { overline: 'The marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'paper-doves',
    title: 'Paper Doves',
    altText: 'A symmetrical frame of cut-paper doves, lilies and ferns',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    subjects: DOVES,
    layout: 'mirrorFrame',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SLATE, SKY, BLUSH],
    wording: { overline: 'Two hearts, one home', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'chapel-lilies',
    title: 'Chapel Lilies',
    altText: 'An arch of watercolor lilies, callas and ferns',
    occasion: INVITATIONS.wedding,
    layout: 'floralArch',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [WHITE, MINT],
    wording: { overline: 'With joyful hearts', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'lily-cameo',
    title: 'Lily Cameo',
    altText: 'An oval picture framed by painted lilies, callas and ferns',
    occasion: INVITATIONS.wedding,
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [SAGE, LILY_WHITE_ON_NAVY],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'lilies-for-the-bride',
    title: 'Lilies for the Bride',
    altText: 'Painted pink and white lilies above and below a slanted band',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    subjects: PINK_LILIES,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [FOREST, SLATE],
    wording: { overline: 'Showering the bride' },
  },
  {
    id: 'calla-luncheon',
    title: 'Calla Luncheon',
    altText: 'A pattern of painted calla lilies and ferns above a scalloped band',
    occasion: INVITATIONS.bridalShower,
    subjects: CALLAS,
    layout: 'halfPattern',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [
      { ...FOREST, bandStock: STOCKS.blush },
      { ...BLUSH, bandStock: STOCKS.forest },
    ],
    wording: { overline: 'A toast to the bride' },
  },
  {
    id: 'stargazer-shower',
    title: 'Stargazer Shower',
    altText: 'A canopy of watercolor pink and white lilies',
    occasion: INVITATIONS.bridalShower,
    subjects: PINK_LILIES,
    layout: 'topGarland',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [WHITE, SKY],
    wording: { overline: 'Here comes the bride' },
  },
  {
    id: 'conservatory-evening',
    title: 'Conservatory Evening',
    altText: 'Painted lilies, callas and ferns scattered around a white label',
    occasion: INVITATIONS.adultBirthday,
    isPremium: true,
    layout: 'notchedLabel',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [PLUM, TEAL],
    wording: { overline: 'An evening in bloom' },
  },
  {
    id: 'thirty-among-lilies',
    title: 'Thirty Among Lilies',
    altText: 'A large number 30 trimmed with painted pink and white lilies',
    occasion: INVITATIONS.adultBirthday,
    isPremium: true,
    subjects: PINK_LILIES,
    layout: 'floralNumeral',
    age: 30,
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [BLUSH, FOREST],
    wording: { overline: 'Here’s to thirty' },
    sample: { title: 'Simone turns 30' },
  },
]);
