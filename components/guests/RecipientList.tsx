import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Stack';
import { SwipeableRow } from '@/components/ui/SwipeableRow';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { listRecipients } from '@/domain/guestListing';
import { formatAddress, getDisplayName, type Recipient } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { CHANNEL_ICONS } from './channelIcons';
import { SearchableList } from './SearchableList';

interface RecipientListProps {
  recipients: Recipient[];
  onEdit: (recipient: Recipient) => void;
  onRemove: (recipient: Recipient) => void;
}

/** People who have not been contacted yet. A press edits one, and a swipe also offers removal. */
export function RecipientList({ recipients, onEdit, onRemove }: RecipientListProps): ReactElement {
  const { t } = useTranslation(['guests', 'common']);
  const { region } = useDeviceLocale();

  function renderRow(recipient: Recipient): ReactElement {
    const name = getDisplayName(recipient, region);
    const address = formatAddress(recipient, region);
    return (
      <SwipeableRow
        onEdit={() => onEdit(recipient)}
        onRemove={() => onRemove(recipient)}
        label={`${name}, ${address}`}
        hint={t('editHint')}
        onPress={() => onEdit(recipient)}
      >
        <ListRow
          leading={<Avatar name={recipient.name} />}
          title={name}
          subtitle={recipient.name && address}
          trailing={
            <Badge
              label={t(`common:channels.${recipient.channel}`)}
              {...CHANNEL_ICONS[recipient.channel]}
            />
          }
        />
      </SwipeableRow>
    );
  }

  const header = (
    <Row style={styles.header}>
      <Text variant="label">{t('common:guestCount', { count: recipients.length })}</Text>
      <Text variant="caption" color="textMuted">
        {t('swipeHint')}
      </Text>
    </Row>
  );
  return (
    <SearchableList
      findItems={(query) => listRecipients(recipients, query)}
      renderRow={renderRow}
      header={header}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
});
