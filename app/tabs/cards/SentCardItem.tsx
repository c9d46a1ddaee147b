import { useNavigation } from '@react-navigation/native';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import PencilIcon from 'lucide-react-native/icons/pencil';
import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainNavigation } from '@/app/navigation/routes';
import { CardBadge } from '@/components/cards/CardBadge';
import { ItemThumbnail } from '@/components/designs/ItemCard';
import { ActionButton } from '@/components/ui/ActionControls';
import { Button } from '@/components/ui/Button';
import { IconLabel } from '@/components/ui/IconLabel';
import { ListRow } from '@/components/ui/ListRow';
import { Pressable } from '@/components/ui/Pressable';
import { Row } from '@/components/ui/Stack';
import { SPACING } from '@/constants/layout';
import { formatCardTitle, type SubmittedCard } from '@/domain/card';
import { formatZonedDate } from '@/domain/dateFormat';
import { useCardRecipients, useRetryCard } from '@/hooks/useCards';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useFailureToast } from '@/hooks/useFailureToast';

/** Each item loads its own recipients, so only the cards on screen have a listener. */
export const SentCardItem = memo(function SentCardItem({
  card,
}: {
  card: SubmittedCard;
}): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation<MainNavigation>();
  const { region, timeZone } = useDeviceLocale();
  const recipients = useCardRecipients(card);
  const retry = useRetryCard(card);
  useFailureToast(retry);
  const title = formatCardTitle(card, card.recipients, region);
  const status = t(`status.${card.status}`, {
    time: formatZonedDate(card.sendAt, timeZone, 'short'),
  });
  const failedCount = card.failedRecipientIds.length;
  const failure = failedCount > 0 ? t('undeliveredCount', { count: failedCount }) : '';
  const openDetails = (): void => navigation.navigate('CardDetails', { cardId: card.id });

  function renderTrailing(): ReactElement {
    if (!failure) return <CardBadge card={card} recipients={recipients} />;
    if (recipients.some(({ delivery }) => delivery.status === 'bounced'))
      return (
        <Button
          label={t('details.fix')}
          hint={title}
          icon={PencilIcon}
          variant="destructive"
          size="small"
          onPress={openDetails}
        />
      );
    return (
      <ActionButton
        action={retry}
        label={t('retry')}
        hint={title}
        icon={RotateCwIcon}
        variant="destructive"
        size="small"
        onPress={retry.run}
      />
    );
  }

  return (
    <Row style={styles.row}>
      <Pressable
        aria-label={[title, status, failure].filter(Boolean).join(', ')}
        shrinksOnPress={false}
        onPress={openDetails}
        style={styles.summary}
      >
        <ListRow
          leading={
            <View style={styles.card}>
              <ItemThumbnail content={card} />
            </View>
          }
          title={title}
          subtitle={status}
        >
          {failure !== '' && <IconLabel icon={CircleAlertIcon} label={failure} color="error" />}
        </ListRow>
      </Pressable>
      {renderTrailing()}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.md },
  summary: { flex: 1 },
  card: { width: 44, marginVertical: 10 },
});
