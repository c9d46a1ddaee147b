import type { LucideIcon } from 'lucide-react-native';
import AppleIcon from 'lucide-react-native/icons/apple';
import AwardIcon from 'lucide-react-native/icons/award';
import BabyIcon from 'lucide-react-native/icons/baby';
import BandageIcon from 'lucide-react-native/icons/bandage';
import CakeIcon from 'lucide-react-native/icons/cake';
import FeatherIcon from 'lucide-react-native/icons/feather';
import FlowerIcon from 'lucide-react-native/icons/flower-2';
import GemIcon from 'lucide-react-native/icons/gem';
import GraduationCapIcon from 'lucide-react-native/icons/graduation-cap';
import HeartIcon from 'lucide-react-native/icons/heart';
import PartyPopperIcon from 'lucide-react-native/icons/party-popper';
import RoseIcon from 'lucide-react-native/icons/rose';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import type { DesignCategory } from '@/domain/designCategories';

export const CATEGORY_ICONS: Record<DesignCategory, LucideIcon> = {
  birthday: CakeIcon,
  babyShower: BabyIcon,
  wedding: GemIcon,
  bridalShower: FlowerIcon,
  graduation: GraduationCapIcon,
  holiday: PartyPopperIcon,
  gathering: UtensilsIcon,
  thankYou: HeartIcon,
  mothersDay: RoseIcon,
  fathersDay: AwardIcon,
  newBaby: BabyIcon,
  congratulations: TrophyIcon,
  teacher: AppleIcon,
  getWell: BandageIcon,
  sympathy: FeatherIcon,
};
