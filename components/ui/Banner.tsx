import type { LucideIcon } from 'lucide-react-native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Tone } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface BannerProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** Small buttons, placed under the message. */
  children?: ReactNode;
}

export function Banner({
  tone,
  icon = CircleAlertIcon,
  title,
  message,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title ?? message);
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon icon={icon} color={tone} size={22} />
      <Column fill>
        {!!title && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        <Text variant="footnote">{message}</Text>
        {!!children && <Row style={styles.actions}>{children}</Row>}
      </Column>
    </Row>
  );
}

export function OfflineBanner({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={WifiOffIcon}
      title={t('problems.offline.title')}
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.md, paddingVertical: SPACING.md, paddingHorizontal: 14 },
  actions: { flexWrap: 'wrap', columnGap: SPACING.xl, marginBottom: -SPACING.md },
});
