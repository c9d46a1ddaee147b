import type { LucideIcon } from 'lucide-react-native';
import BabyIcon from 'lucide-react-native/icons/baby';
import CakeIcon from 'lucide-react-native/icons/cake';
import FlowerIcon from 'lucide-react-native/icons/flower-2';
import GemIcon from 'lucide-react-native/icons/gem';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import type { DesignCategory } from '@/domain/design';

export const CATEGORY_ICONS: Record<DesignCategory, LucideIcon> = {
  birthday: CakeIcon,
  babyShower: BabyIcon,
  wedding: GemIcon,
  bridalShower: FlowerIcon,
  graduation: GraduationCapIcon,
  holiday: PartyPopperIcon,
  gathering: UtensilsIcon,
};
