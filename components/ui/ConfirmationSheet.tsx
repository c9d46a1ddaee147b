import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a step that cannot be undone. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={confirmLabel} variant="destructive" onPress={onConfirm} />
      <Button label={t('cancel')} variant="text" onPress={onCancel} />
    </>
  );
  return (
    <Sheet title={title} onClose={onCancel} actions={actions}>
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
