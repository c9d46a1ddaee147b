import CloudOffIcon from 'lucide-react-native/icons/cloud-off';
import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDateAtTime } from '@/domain/dateFormat';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import type { QueryState } from '@/hooks/useQuery';
import { Banner } from './Banner';
import { Button } from './Button';
import { Message } from './Message';

const PROBLEM_ICONS = { offline: WifiOffIcon, failed: CloudOffIcon };

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Draws a query's data, its skeleton, or its problem with a retry. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, problem, retry } = query;
  if (data !== undefined) return children(data);
  if (!problem) return skeleton;
  return (
    <Message
      icon={PROBLEM_ICONS[problem]}
      tone="warning"
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
    >
      <Button label={t('retry')} variant="tinted" onPress={retry} />
    </Message>
  );
}

/** Says when the data on screen was received, if it may be out of date. */
export function StaleDataBanner({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useDeviceLocale();
  const { problem, receivedAt, retry } = query;
  if (!problem) return null;

  const message = receivedAt
    ? t('lastUpdated', { time: formatDateAtTime(receivedAt, timeZone, 'short') })
    : t(`problems.${problem}.message`);
  return (
    <Banner
      tone="warning"
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      message={message}
    >
      {problem === 'failed' && (
        <Button label={t('retry')} variant="text" size="small" onPress={retry} />
      )}
    </Banner>
  );
}
