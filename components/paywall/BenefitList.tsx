import CalendarClockIcon from 'lucide-react-native/icons/calendar-clock';
import ChartBarBigIcon from 'lucide-react-native/icons/chart-bar-big';
import ImageIcon from 'lucide-react-native/icons/image';
import MegaphoneOffIcon from 'lucide-react-native/icons/megaphone-off';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import UserPlusIcon from 'lucide-react-native/icons/user-plus';
import UsersIcon from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { PAID_FEATURES, type PaidFeature } from '@/domain/plans';

const FEATURE_ICONS = {
  premiumDesigns: { icon: SparklesIcon, tone: 'lilac' },
  photos: { icon: ImageIcon, tone: 'coral' },
  coHosts: { icon: UserPlusIcon, tone: 'turquoise' },
  polls: { icon: ChartBarBigIcon, tone: 'yellow' },
  cardScheduling: { icon: CalendarClockIcon, tone: 'lilac' },
  noAds: { icon: MegaphoneOffIcon, tone: 'orange' },
  moreRecipients: { icon: UsersIcon, tone: 'turquoise' },
} as const;

export function BenefitList({
  leadingFeature = PAID_FEATURES[0],
}: {
  leadingFeature?: PaidFeature;
}): ReactElement {
  const { t } = useTranslation('paywall');
  const features = [
    leadingFeature,
    // The plans' rows state their recipient limits.
    ...PAID_FEATURES.filter(
      (feature) => feature !== leadingFeature && feature !== 'moreRecipients',
    ),
  ];
  return (
    <Row gap="sm" style={styles.list}>
      {features.map((feature) => (
        <Row key={feature} gap="sm" style={styles.benefit}>
          <IconTile {...FEATURE_ICONS[feature]} size={30} />
          <Column fill>
            <Text variant="label" weight="medium">
              {t(`benefits.${feature}`)}
            </Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { flexWrap: 'wrap', paddingLeft: SPACING.md, marginBottom: SPACING.xs },
  benefit: { flexGrow: 1, flexBasis: '40%' },
});
