import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useCallable } from '@/hooks/useCallable';

export function CancelCardSheet({
  cardId,
  onClose,
}: {
  cardId: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('cards');
  const cancel = useCallable('updateCard', onClose);
  return (
    <ConfirmationSheet
      {...t('cancellation', { returnObjects: true })}
      action={cancel}
      onConfirm={() => cancel.run({ action: 'cancel', cardId })}
      onCancel={onClose}
    />
  );
}
