import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet, type SheetProps } from './Sheet';

/** A sheet that asks before it closes over unsaved changes. */
export function FormSheet({
  hasChanges,
  discardTitle,
  onClose,
  ...props
}: SheetProps & { hasChanges: boolean; discardTitle?: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  if (!isConfirming)
    return <Sheet {...props} onClose={hasChanges ? () => setIsConfirming(true) : onClose} />;

  const keepEditing = (): void => setIsConfirming(false);
  const actions = (
    <ButtonRow>
      <Button label={t('unsavedChanges.discard')} variant="destructive" onPress={onClose} />
      <Button label={t('unsavedChanges.keep')} onPress={keepEditing} />
    </ButtonRow>
  );
  return (
    <Sheet
      {...props}
      title={discardTitle ?? t('unsavedChanges.title')}
      actions={actions}
      onClose={keepEditing}
    />
  );
}
