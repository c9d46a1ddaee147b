import { INVITATIONS } from '@/artwork/drawings/occasions/invitations';
import { PALETTES } from '@/artwork/drawings/palettes';
import { STOCKS } from '@/artwork/drawings/stocks';
import { BERRIES_THEME } from '@/artwork/drawings/themes/berries';
import { TYPE_PAIRINGS } from '@/artwork/drawings/typePairings';
import { createLayeredDesigns } from '@/artwork/engine/layered/layeredDesigns';

export const DESIGNS = createLayeredDesigns(BERRIES_THEME, [
  {
    id: 'berry-sweet',
    title: 'Berry Sweet',
    altText: 'A painted wreath of strawberries, daisies and leaves',
    occasion: INVITATIONS.firstBirthday,
    isPremium: true,
    isFeatured: true,
    tags: ['berry first', 'first birthday', 'wreath', 'kids'],
    layout: 'wreath',
    technique: 'gouache',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Pink', palette: PALETTES.strawberry, stock: STOCKS.blush },
      { name: 'Sky', palette: PALETTES.strawberry, stock: STOCKS.sky },
    ],
    wording: { overline: 'A berry sweet day', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Poppy is One',
      startsAt: '2027-06-05T11:00',
      location: '3 Bramble Cottage',
      host: 'Hannah',
    },
  },
  {
    id: 'berry-patch',
    title: 'Berry Patch',
    altText: 'Embroidered strawberries and daisies in two corners of a linen card',
    occasion: INVITATIONS.babyShower,
    isPremium: true,
    tags: ['sprinkle', 'girl', 'cottage'],
    layout: 'cornerSprays',
    technique: 'embroidery',
    typePairing: TYPE_PAIRINGS.storybook,
    colorways: [
      { name: 'Linen', palette: PALETTES.strawberry, stock: STOCKS.linen },
      { name: 'Denim', palette: PALETTES.strawberry, stock: STOCKS.denim },
    ],
    wording: { overline: 'Someone sweet is coming', replyPrompt: 'RSVP to' },
    sample: {
      title: 'Yasmin’s Baby Shower',
      startsAt: '2027-06-27T14:00',
      location: '8 Fern Hollow',
      host: 'Dalia',
    },
  },
]);
