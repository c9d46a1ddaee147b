import type { LucideIcon } from 'lucide-react-native';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { Tone } from '@/constants/colors';
import type { Channel } from '@/domain/contactChannels';

export const CHANNEL_ICONS: Record<Channel, { icon: LucideIcon; tone: Tone }> = {
  email: { icon: MailIcon, tone: 'lilac' },
  sms: { icon: MessageCircleIcon, tone: 'turquoise' },
};
