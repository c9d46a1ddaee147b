import CheckIcon from 'lucide-react-native/icons/check';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import ClockIcon from 'lucide-react-native/icons/clock';
import CrownIcon from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';

const ROLE_BADGES = {
  owner: { tone: 'primary', icon: CrownIcon },
  accepted: { tone: 'success', icon: CheckIcon },
  invited: { tone: 'warning', icon: ClockIcon },
} as const;

interface HostRowProps {
  /** Empty for an invitee, who is known only by `email`. */
  name: string;
  email: string;
  role: keyof typeof ROLE_BADGES;
  onPress?: () => void;
}

export function HostRow({ name, email, role, onPress }: HostRowProps): ReactElement {
  const { t } = useTranslation('coHosts');
  const roleName = t(`roles.${role}`);
  const row = (
    <ListRow
      leading={<Avatar name={name} />}
      title={name || t('awaiting')}
      subtitle={email}
      trailing={
        <Row gap="xs">
          <Badge label={roleName} {...ROLE_BADGES[role]} />
          {onPress && <Icon icon={ChevronRightIcon} color="textMuted" />}
        </Row>
      }
    />
  );
  if (!onPress) return <View accessible>{row}</View>;
  return (
    <Pressable
      aria-label={`${name || email}, ${roleName}`}
      shrinksOnPress={false}
      onPress={onPress}
    >
      {row}
    </Pressable>
  );
}
