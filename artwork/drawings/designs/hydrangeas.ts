import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { FLORAL_PALETTES } from '@/artwork/drawings/palettes/weddingFlorals';
import { STOCKS } from '@/artwork/drawings/stocks';
import { gingerJar, porcelainPlate, porcelainVase } from '@/artwork/drawings/subjects/gingerJars';
import {
  hydrangeaLeafSprig,
  lacecapSprig,
  leafyHydrangea,
} from '@/artwork/drawings/subjects/hydrangeas';
import { HYDRANGEAS_THEME } from '@/artwork/drawings/themes/hydrangeas';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const BUTTER: Colorway = {
  name: 'Butter',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.butter,
};
const CREAM: Colorway = {
  name: 'Cream',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.cream,
};
const FOREST: Colorway = {
  name: 'Forest',
  palette: FLORAL_PALETTES.pinkMophead,
  stock: STOCKS.forest,
};
const LINEN: Colorway = {
  name: 'Linen',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.linen,
};
const MINT: Colorway = { name: 'Mint', palette: FLORAL_PALETTES.pinkMophead, stock: STOCKS.mint };
const NAVY: Colorway = { name: 'Navy', palette: FLORAL_PALETTES.pinkMophead, stock: STOCKS.navy };
const PINK_MOPHEAD_ON_BLUSH: Colorway = {
  name: 'Blush',
  palette: FLORAL_PALETTES.pinkMophead,
  stock: STOCKS.blush,
};
const PINK_MOPHEAD_ON_DENIM: Colorway = {
  name: 'Denim',
  palette: FLORAL_PALETTES.pinkMophead,
  stock: STOCKS.denim,
};
const PINK_MOPHEAD_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.pinkMophead,
  stock: STOCKS.cotton,
};
const PORCELAIN_BLUE_ON_BLUSH: Colorway = {
  name: 'Blush',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.blush,
};
const PORCELAIN_BLUE_ON_DENIM: Colorway = {
  name: 'Denim',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.denim,
};
const PORCELAIN_BLUE_ON_WHITE: Colorway = {
  name: 'White',
  palette: FLORAL_PALETTES.porcelainBlue,
  stock: STOCKS.cotton,
};
const SKY: Colorway = { name: 'Sky', palette: FLORAL_PALETTES.porcelainBlue, stock: STOCKS.sky };

const BLUE_HEADS = { focalSubjects: [leafyHydrangea], sprigs: [hydrangeaLeafSprig, lacecapSprig] };
const PORCELAIN = { focalSubjects: [gingerJar, leafyHydrangea, porcelainVase, porcelainPlate] };

export const DESIGNS = createLayeredDesigns(HYDRANGEAS_THEME, [
  {
    id: 'hydrangea-lane',
    title: 'Hydrangea Lane',
    altText: 'Watercolor hydrangeas over two corners of a thin frame',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    layout: 'cornerSprays',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PORCELAIN_BLUE_ON_WHITE, SKY],
    wording: { overline: 'Together with their families', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'porcelain-crest',
    title: 'Porcelain Crest',
    altText: 'An oval crest of a porcelain jar of hydrangeas, framed by watercolor hydrangeas',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    tags: ['crest'],
    layout: 'ovalCrest',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.engraved,
    colorways: [SKY, PORCELAIN_BLUE_ON_WHITE],
    wording: { overline: 'Celebrate the marriage of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'hydrangea-arbor',
    title: 'Hydrangea Arbor',
    altText: 'An arch of painted hydrangeas',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    layout: 'floralArch',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [NAVY, PINK_MOPHEAD_ON_WHITE],
    wording: { overline: 'The wedding of', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'indigo-mopheads',
    title: 'Indigo Mopheads',
    altText: 'Block-printed blue hydrangeas cascading down one side',
    occasion: INVITATIONS.wedding,
    isFeatured: true,
    subjects: BLUE_HEADS,
    layout: 'sideCascade',
    technique: 'linocut',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [CREAM, SKY],
    wording: { overline: 'Join us as we wed', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'summer-on-the-cape',
    title: 'Summer on the Cape',
    altText: 'A hexagonal frame with painted hydrangeas at two corners',
    occasion: INVITATIONS.wedding,
    layout: 'hexagonSprays',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [PINK_MOPHEAD_ON_DENIM, PINK_MOPHEAD_ON_BLUSH],
    wording: { overline: 'Celebrate with us', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'hydrangea-cameo',
    title: 'Hydrangea Cameo',
    altText: 'An oval picture framed by painted hydrangeas',
    occasion: INVITATIONS.wedding,
    isPremium: true,
    layout: 'cameoPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PORCELAIN_BLUE_ON_WHITE, BUTTER],
    wording: { overline: 'We’re getting married', replyPrompt: 'Kindly reply to' },
  },
  {
    id: 'something-blue',
    title: 'Something Blue',
    altText: 'A porcelain jar of hydrangeas in an arch on gingham',
    occasion: INVITATIONS.bridalShower,
    tags: ['gingham'],
    layout: 'gingham',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [SKY, PORCELAIN_BLUE_ON_BLUSH],
    wording: { overline: 'Something blue before I do' },
  },
  {
    id: 'the-wedding-china',
    title: 'The Wedding China',
    altText:
      'A border of watercolor porcelain jars, plates and hydrangeas around a porcelain jar of hydrangeas',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    subjects: PORCELAIN,
    layout: 'subjectBorder',
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [SKY, BUTTER],
    wording: { overline: 'Tea with the bride' },
  },
  {
    id: 'hydrangea-brunch',
    title: 'Hydrangea Brunch',
    altText: 'A canopy of painted hydrangeas',
    occasion: INVITATIONS.bridalShower,
    isPremium: true,
    layout: 'topGarland',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.handwritten,
    colorways: [PINK_MOPHEAD_ON_BLUSH, FOREST, MINT],
    wording: { overline: 'Brunch and blooms' },
  },
  {
    id: 'little-mopheads',
    title: 'Little Mopheads',
    altText: 'Embroidered blue hydrangeas around a white oval',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    subjects: BLUE_HEADS,
    layout: 'ovalLabel',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [LINEN, PORCELAIN_BLUE_ON_DENIM],
    wording: { overline: 'A baby is blooming' },
  },
  {
    id: 'forty-in-full-bloom',
    title: 'Forty in Full Bloom',
    altText: 'A large number 40 trimmed with watercolor hydrangeas',
    occasion: INVITATIONS.adultBirthday,
    layout: 'floralNumeral',
    age: 40,
    technique: 'watercolour',
    typePairing: TYPE_PAIRINGS.copperplate,
    colorways: [PORCELAIN_BLUE_ON_WHITE, SKY],
    wording: { overline: 'Forty and flourishing' },
    sample: { title: 'Joanna turns 40' },
  },
]);
