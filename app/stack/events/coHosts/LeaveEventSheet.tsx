import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useCallable } from '@/hooks/useCallable';

export function LeaveEventSheet({
  eventId,
  onClose,
}: {
  eventId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('coHosts');
  const navigation = useNavigation<MainNavigation>();
  const leave = useCallable('updateCoHosts', () => navigation.popTo('Tabs'));
  return (
    <ConfirmationSheet
      {...t('leave', { returnObjects: true })}
      action={leave}
      onConfirm={() => leave.run({ action: 'leave', eventId })}
      onCancel={onClose}
    />
  );
}
