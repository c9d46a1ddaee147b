import { SAVE_THE_DATES } from '@/artwork/drawings/occasions/saveTheDates';
import { teacupStack } from '@/artwork/drawings/subjects/teaChina';
import { tieredCakeStand } from '@/artwork/drawings/subjects/teaTreats';
import { TEA_PARTY_COLORWAYS, TEA_PARTY_THEME } from '@/artwork/drawings/themes/teaParty';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { cream, mint, navy, plum } = TEA_PARTY_COLORWAYS;

export const DESIGNS = createLayeredDesigns(TEA_PARTY_THEME, [
  {
    id: 'teatime-post',
    title: 'Teatime Post',
    altText: 'Postage stamps that show a painted stack of teacups and teacups, posies and teapots',
    occasion: SAVE_THE_DATES.babyShower,
    subjects: { primarySubject: teacupStack },
    layout: 'postageStamps',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [cream, navy],
  },
  {
    id: 'put-the-kettle-on',
    title: 'Put the Kettle On',
    altText:
      'A painted tiered cake stand beside a scalloped column of teacups, teapots and macarons',
    occasion: SAVE_THE_DATES.adultBirthday,
    subjects: { primarySubject: tieredCakeStand },
    layout: 'sideColumn',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.classic,
    colorways: [plum, mint],
  },
]);
