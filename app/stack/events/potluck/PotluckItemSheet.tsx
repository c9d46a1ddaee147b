import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionBanner, ActionButton } from '@/components/ui/ActionControls';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ConflictBanner } from '@/components/ui/ConflictBanner';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { Stepper } from '@/components/ui/Stepper';
import { LIMITS } from '@/domain/limits';
import { getClaimedQuantity, potluckItemInputSchema, type PotluckItem } from '@/domain/potluck';
import { useCallable } from '@/hooks/useCallable';

interface PotluckItemSheetProps {
  eventId: string;
  itemId: string;
  /** The item as it is now. Undefined while it is being added. */
  item: PotluckItem | undefined;
  onClose: () => void;
}

export function PotluckItemSheet({
  item,
  onClose,
  ...target
}: PotluckItemSheetProps): ReactElement {
  const { t } = useTranslation(['potluck', 'common']);
  const [previous, setPrevious] = useState(item && potluckItemInputSchema.parse(item));
  const [isRemoving, setIsRemoving] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(potluckItemInputSchema),
    defaultValues: previous ?? { name: '', qtyNeeded: 1 },
  });
  const {
    field: { value: quantity, onChange: setQuantity },
  } = useController({ control, name: 'qtyNeeded' });
  const update = useCallable('updatePotluck', onClose);
  const claimedCount = item ? getClaimedQuantity(item) : 0;
  const hasConflict =
    item &&
    previous &&
    !update.isPending &&
    (item.name !== previous.name || item.qtyNeeded !== previous.qtyNeeded);

  function submitForm(): void {
    // A new item exists already if the response to its first attempt was lost.
    const stored = previous ?? item;
    void handleSubmit((values) =>
      update.run(
        stored
          ? { action: 'edit', ...target, item: values, previous: stored }
          : { action: 'add', ...target, item: values },
      ),
    )();
  }

  if (isRemoving) {
    return (
      <ConfirmationSheet
        title={t('removal.title')}
        message={t('removal.message', { count: item?.claims.length ?? 0 })}
        confirmLabel={t('removal.confirm')}
        action={update}
        onConfirm={() => update.run({ action: 'remove', ...target })}
        onCancel={() => setIsRemoving(false)}
      />
    );
  }
  const actions = (
    <>
      <ActionBanner action={update} />
      <ButtonRow>
        {previous && (
          <Button
            label={t('form.remove')}
            variant="destructive"
            onPress={() => setIsRemoving(true)}
          />
        )}
        <ActionButton
          action={update}
          label={t(previous ? 'common:save' : 'form.add')}
          isDisabled={hasConflict}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );
  return (
    <FormSheet
      action={update}
      title={t(previous ? 'form.editTitle' : 'add')}
      hasChanges={formState.isDirty}
      actions={actions}
      onClose={onClose}
    >
      {hasConflict && (
        <ConflictBanner
          message={t('form.conflict', { name: item.name, qtyNeeded: item.qtyNeeded })}
          onKeepOwn={() => setPrevious(potluckItemInputSchema.parse(item))}
        />
      )}
      <FieldGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('form.name')}
          placeholder={t('form.namePlaceholder')}
          maxLength={LIMITS.potluckNameLength}
          autoFocus={!previous}
          enterKeyHint="done"
        />
        <Stepper
          label={t('form.quantity')}
          description={claimedCount > 0 ? t('form.claimed', { count: claimedCount }) : undefined}
          value={quantity}
          min={Math.max(1, claimedCount)}
          max={LIMITS.potluckQuantity}
          onChange={setQuantity}
        />
      </FieldGroup>
    </FormSheet>
  );
}
