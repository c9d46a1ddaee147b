import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import UtensilsIcon from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Span, Text } from '@/components/ui/Text';
import { RADII, SPACING } from '@/constants/layout';
import { describeAllergyCoverage, getFamilyName, type PartyDay } from '@/domain/partyDay';
import type { ReplyOptions } from '@/domain/replyOptions';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useTheme } from '@/hooks/useTheme';
import { CallButton } from './CallButton';

export function AllergyCard({
  plan,
  options,
}: {
  plan: PartyDay;
  options: ReplyOptions;
}): ReactElement {
  const { t } = useTranslation('partyDay');
  const { colors } = useTheme();
  const { region } = useDeviceLocale();
  const title = t('allergies', { count: plan.allergicGuests.length });
  const coverage = describeAllergyCoverage(plan, options);
  if (plan.allergicGuests.length === 0)
    return (
      <Banner
        tone={plan.unansweredCount > 0 ? 'warning' : 'success'}
        icon={UtensilsIcon}
        title={title}
        message={coverage}
      />
    );

  const rowStyle = [styles.row, { borderColor: colors.surface }];
  return (
    <View style={[styles.card, { backgroundColor: colors.errorTint }]}>
      <Row gap="sm" style={styles.heading}>
        <Icon icon={TriangleAlertIcon} color="error" />
        <Text role="heading" variant="title3" color="error">
          {title}
        </Text>
      </Row>
      {plan.allergicGuests.map((guest) => (
        <Row key={guest.id} gap="sm" style={rowStyle}>
          <Column fill accessible>
            <Text variant="headline">
              {getFamilyName(guest, region)} · <Span color="error">{guest.answers.allergies}</Span>
            </Text>
            <Text variant="footnote" color="textMuted">
              {[guest.name, guest.note].filter(Boolean).join(' · ')}
            </Text>
          </Column>
          <CallButton guest={guest} variant="error" />
        </Row>
      ))}
      {plan.unansweredCount > 0 && (
        <View style={rowStyle}>
          <Text variant="footnote">{coverage}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs, borderRadius: RADII.lg },
  heading: { paddingVertical: SPACING.md },
  row: { paddingVertical: SPACING.sm, borderTopWidth: 1 },
});
