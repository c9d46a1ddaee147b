import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { BARBECUE_COLORWAYS, BARBECUE_THEME } from '@/artwork/drawings/themes/barbecue';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { cream, navy, sky } = BARBECUE_COLORWAYS;

export const DESIGNS = createLayeredDesigns(BARBECUE_THEME, [
  {
    id: 'reunion-cookout',
    title: 'Reunion Cookout',
    altText:
      'Postage stamps that show a painted kettle grill and lemonade, picnic baskets and burgers',
    occasion: SAVE_THE_DATES.gathering,
    isPremium: true,
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.oldStyle,
    colorways: [cream, navy],
    sample: { title: 'Rivera Family Reunion' },
  },
  {
    id: 'save-your-appetite',
    title: 'Save Your Appetite',
    altText: 'Painted burgers, corn and hot dogs above and below a slanted band',
    occasion: SAVE_THE_DATES.graduation,
    layout: 'patternBands',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.retro,
    colorways: [navy, sky],
  },
]);
