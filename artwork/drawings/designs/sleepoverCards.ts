import { CARDS } from '@/artwork/drawings/occasions/cards';
import { SLEEPOVER_COLORWAYS, SLEEPOVER_THEME } from '@/artwork/drawings/themes/sleepover';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

const { lilac, navy } = SLEEPOVER_COLORWAYS;

export const DESIGNS = createLayeredDesigns(SLEEPOVER_THEME, [
  {
    id: 'dreamy-birthday',
    title: 'Dreamy Birthday',
    altText:
      'A painted blanket fort full of pillows inside a border of sleep masks, popcorn and pillows',
    occasion: CARDS.childBirthday,
    layout: 'subjectBorder',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.brush,
    colorways: [navy],
    wording: { greeting: 'Happy Birthday!', footer: 'Hope it’s a total dream' },
  },
  {
    id: 'cozy-hideout',
    title: 'Cozy Hideout',
    altText: 'A painted blanket fort full of pillows in an arch on gingham',
    occasion: CARDS.getWell,
    layout: 'gingham',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [lilac],
    wording: { greeting: 'Get Cozy', footer: 'and feel better soon' },
  },
]);
