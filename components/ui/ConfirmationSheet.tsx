import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActionState } from '@/hooks/useAction';
import { SubmitButton } from './ActionControls';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The request that `onConfirm` starts, if it needs the server. */
  action?: ActionState;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a step that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  action,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmProps = { label: confirmLabel, variant: 'destructive', onPress: onConfirm } as const;
  const actions = (
    <>
      {action ? <SubmitButton {...confirmProps} action={action} /> : <Button {...confirmProps} />}
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="text"
        isDisabled={action?.isPending}
        onPress={onCancel}
      />
    </>
  );
  return (
    <Sheet title={title} action={action} onClose={onCancel} actions={actions}>
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
