import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Pressable } from '@/components/ui/Pressable';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import type { PushMessage } from '@/domain/notification';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

const TYPE_ICONS = {
  reply: { icon: MailCheckIcon, tone: 'success' },
  post: { icon: MessageCircleIcon, tone: 'turquoise' },
  deliveryFailure: { icon: CircleAlertIcon, tone: 'error' },
  cardFailure: { icon: CircleAlertIcon, tone: 'error' },
  coHostInvitation: { icon: UserPlusIcon, tone: 'yellow' },
} as const;

interface PushBannerProps {
  message: PushMessage;
  onOpen: () => void;
  onDismiss: () => void;
}

export function PushBanner({
  message: { id, type, title, body },
  onOpen,
  onDismiss,
}: PushBannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { colors, shadows } = useTheme();
  const top = useSafeAreaInsets().top + SPACING.xs;
  const label = `${title}: ${body}`;
  useAnnouncement(label);

  return (
    <Entrance
      key={id}
      style={[
        styles.banner,
        { top, backgroundColor: colors.surfaceRaised, boxShadow: shadows.floating },
      ]}
    >
      <Pressable aria-label={label} shrinksOnPress={false} onPress={onOpen} style={styles.content}>
        <IconTile {...TYPE_ICONS[type]} />
        <Column fill>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" numberOfLines={2}>
            {body}
          </Text>
        </Column>
      </Pressable>
      <IconButton label={t('dismiss')} icon={XIcon} variant="plain" onPress={onDismiss} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
});
