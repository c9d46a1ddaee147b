import { CARDS } from '@/artwork/drawings/occasions/cards';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { PARTY_FOIL_SUBJECTS, PARTY_THEME } from '@/artwork/drawings/themes/party';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import type { Colorway } from '@/artwork/engine/layered/composition';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const NAVY: Colorway = { name: 'Navy', palette: PALETTES.carnival, stock: STOCKS.navy };
const SORBET_AUBERGINE_AND_LILAC: Colorway = {
  name: 'Aubergine',
  palette: PALETTES.sorbet,
  stock: STOCKS.aubergine,
  bandStock: STOCKS.lilac,
};
const SORBET_MINT: Colorway = { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint };
const SORBET_PLUM: Colorway = { name: 'Plum', palette: PALETTES.sorbet, stock: STOCKS.plum };

export const DESIGNS = createLayeredDesigns(PARTY_THEME, [
  {
    id: 'cake-for-you',
    title: 'Cake for You',
    altText: 'A cut-paper birthday cake and gifts in front of sunbeams',
    occasion: CARDS.childBirthday,
    isFeatured: true,
    layout: 'rays',
    technique: 'paperCut',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [{ name: 'Butter', palette: PALETTES.carnival, stock: STOCKS.butter }, SORBET_MINT],
  },
  {
    id: 'birthday-snapshot',
    title: 'Birthday Snapshot',
    altText: 'A round frame among painted balloons, gifts and party hats',
    occasion: CARDS.childBirthday,
    layout: 'patternPhoto',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.rounded,
    colorways: [
      { name: 'Mint', palette: PALETTES.sorbet, stock: STOCKS.mint },
      SORBET_AUBERGINE_AND_LILAC,
    ],
  },
  {
    id: 'pop-pop-hooray',
    title: 'Pop, Pop, Hooray',
    altText: 'Gold foil poppers, party hats and streamers above the greeting',
    occasion: CARDS.congratulations,
    tags: ['gold'],
    subjects: PARTY_FOIL_SUBJECTS,
    layout: 'halfPattern',
    technique: 'foil',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [NAVY, SORBET_PLUM],
    wording: { greeting: 'Pop, Pop, Hooray!', footer: 'This calls for confetti' },
  },
]);
