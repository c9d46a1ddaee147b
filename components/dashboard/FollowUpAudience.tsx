import type { LucideIcon } from 'lucide-react-native';
import BellOffIcon from 'lucide-react-native/icons/bell-off';
import BellRingIcon from 'lucide-react-native/icons/bell-ring';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/colors';
import { formatDateAtTime } from '@/domain/dateFormat';
import { getFollowUpTime, type FollowUpPlan } from '@/domain/followUp';
import type { Guest } from '@/domain/guest';
import { formatNameList } from '@/domain/personNames';
import { getDisplayName } from '@/domain/recipient';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

const MAX_NAME_COUNT = 12;

interface AudienceRowProps {
  title: string;
  guests: Guest[];
  reason?: string;
  icon: LucideIcon;
  tone: Tone;
}

function AudienceRow({ title, guests, reason, ...iconProps }: AudienceRowProps): ReactElement {
  const { region } = useDeviceLocale();
  return (
    <ListRow leading={<IconTile {...iconProps} />} title={title}>
      <Text variant="footnote">
        {formatNameList(
          guests.map((guest) => getDisplayName(guest, region)).sort(),
          MAX_NAME_COUNT,
        )}
      </Text>
      {!!reason && (
        <Text variant="footnote" color="textMuted">
          {reason}
        </Text>
      )}
    </ListRow>
  );
}

/** Says who gets a follow-up, who is skipped, and when those can be reminded. */
export function FollowUpAudience({
  plan: { recipients, recentlyContacted, unreachable },
}: {
  plan: FollowUpPlan;
}): ReactElement {
  const { t } = useTranslation('followUp');
  const { timeZone } = useDeviceLocale();
  const availableTimes = [...new Set(recentlyContacted.map(getFollowUpTime))].sort();
  return (
    <ListGroup>
      {recipients.length > 0 && (
        <AudienceRow
          title={t('recipients')}
          guests={recipients}
          icon={BellRingIcon}
          tone="success"
        />
      )}
      {availableTimes.map((time) => (
        <AudienceRow
          key={time}
          title={t('recentlyContacted')}
          guests={recentlyContacted.filter((guest) => getFollowUpTime(guest) === time)}
          reason={t('nextTime', { time: formatDateAtTime(time, timeZone, 'short') })}
          icon={ClockIcon}
          tone="warning"
        />
      ))}
      {unreachable.length > 0 && (
        <AudienceRow
          title={t('unreachable')}
          guests={unreachable}
          reason={t('unreachableReason')}
          icon={BellOffIcon}
          tone="neutral"
        />
      )}
    </ListGroup>
  );
}
