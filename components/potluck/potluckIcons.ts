import type { LucideIcon } from 'lucide-react-native';
import CakeSliceIcon from 'lucide-react-native/icons/cake-slice';
import CarrotIcon from 'lucide-react-native/icons/carrot';
import CherryIcon from 'lucide-react-native/icons/cherry';
import CookieIcon from 'lucide-react-native/icons/cookie';
import CupSodaIcon from 'lucide-react-native/icons/cup-soda';
import SandwichIcon from 'lucide-react-native/icons/sandwich';
import ShoppingBasketIcon from 'lucide-react-native/icons/shopping-basket';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import type { Tone } from '@/constants/colors';
import { splitSearchTerms } from '@/domain/searchText';
import { translate } from '@/locales/i18n';

const ITEM_ICONS = [
  { kind: 'drinks', icon: CupSodaIcon, tone: 'turquoise' },
  { kind: 'cake', icon: CakeSliceIcon, tone: 'coral' },
  { kind: 'snacks', icon: CookieIcon, tone: 'orange' },
  { kind: 'fruit', icon: CherryIcon, tone: 'coral' },
  { kind: 'vegetables', icon: CarrotIcon, tone: 'orange' },
  { kind: 'mains', icon: SandwichIcon, tone: 'yellow' },
  { kind: 'tableware', icon: UtensilsIcon, tone: 'lilac' },
] as const;

/** Chooses a decorative icon by the words that the item's name starts with. */
export function getPotluckIcon(name: string): { icon: LucideIcon; tone: Tone } {
  const terms = splitSearchTerms(name);
  const match = ITEM_ICONS.find(({ kind }) =>
    splitSearchTerms(translate(`potluck:iconKeywords.${kind}`)).some((keyword) =>
      terms.some((term) => term.startsWith(keyword)),
    ),
  );
  return { icon: match?.icon ?? ShoppingBasketIcon, tone: match?.tone ?? 'turquoise' };
}
