import PencilIcon from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailedAvatar } from '@/components/guests/FailedAvatar';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { CardRecipient, SubmittedCard } from '@/domain/card';
import { formatDateAtTime } from '@/domain/dateFormat';
import { formatDeliveryFailure, isUndelivered } from '@/domain/delivery';
import { formatAddress, getDisplayName, type Recipient } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { CardBadge } from './CardBadge';

interface CardRecipientRowProps {
  card: SubmittedCard;
  recipient: Recipient;
  /** Undefined until the card has been sent. */
  state: CardRecipient | undefined;
  onFix: () => void;
}

export function CardRecipientRow({
  card,
  recipient,
  state,
  onFix,
}: CardRecipientRowProps): ReactElement {
  const { t } = useTranslation(['cards', 'guests']);
  const { region, timeZone } = useDeviceLocale();
  const text = {
    title: getDisplayName(recipient, region),
    subtitle: recipient.name && formatAddress(recipient, region),
  };

  if (state && isUndelivered(state.delivery)) {
    return (
      <ListRow
        {...text}
        leading={<FailedAvatar name={recipient.name} />}
        trailing={
          <Button
            label={t('details.fix')}
            hint={text.title}
            icon={PencilIcon}
            variant="outline"
            size="small"
            onPress={onFix}
          />
        }
      >
        <Text variant="footnote" weight="semiBold" color="error">
          {formatDeliveryFailure(state.delivery)}
        </Text>
      </ListRow>
    );
  }
  return (
    <View accessible>
      <ListRow
        {...text}
        leading={<Avatar name={recipient.name} />}
        trailing={<CardBadge card={card} recipients={state ? [state] : []} />}
      >
        {!!state?.openedAt && (
          <Text variant="footnote" color="textMuted">
            {t('guests:details.history.openedAt', {
              time: formatDateAtTime(state.openedAt, timeZone, 'short'),
            })}
          </Text>
        )}
      </ListRow>
    </View>
  );
}
