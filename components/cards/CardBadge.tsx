import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import ClockIcon from 'lucide-react-native/icons/clock';
import MailOpenIcon from 'lucide-react-native/icons/mail-open';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { CardRecipient, SubmittedCard } from '@/domain/card';

const BADGES = {
  scheduled: { tone: 'primary', icon: ClockIcon },
  queued: { tone: 'primary' },
  sent: { tone: 'neutral', icon: CheckIcon },
  opened: { tone: 'success', icon: MailOpenIcon },
  failed: { tone: 'error', icon: CircleAlertIcon },
  cancelled: { tone: 'neutral', icon: XIcon },
} as const;

interface CardBadgeProps {
  card: SubmittedCard;
  /** The recipients that the badge describes. */
  recipients: CardRecipient[];
}

function getState({ card, recipients }: CardBadgeProps): keyof typeof BADGES {
  if (card.status !== 'sent') return card.status;
  if (recipients.some(({ delivery }) => delivery.status === 'queued')) return 'queued';
  return recipients.some(({ openedAt }) => openedAt) ? 'opened' : 'sent';
}

export function CardBadge(props: CardBadgeProps): ReactElement {
  const { t } = useTranslation('cards');
  const state = getState(props);
  const count = props.recipients.filter(({ openedAt }) => openedAt).length;
  const isPartlyOpened = state === 'opened' && count < props.recipients.length;

  return (
    <Badge
      label={isPartlyOpened ? t('openedCount', { count }) : t(`badges.${state}`)}
      {...BADGES[state]}
    />
  );
}
