import SendIcon from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { RecipientSheet } from '@/components/guests/RecipientSheet';
import { Banner } from '@/components/ui/Banner';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ConflictBanner } from '@/components/ui/ConflictBanner';
import { getErrorMessage } from '@/domain/errorMessage';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import {
  formatAddress,
  getDisplayName,
  recipientSchema,
  type NewRecipient,
} from '@/domain/recipient';
import { useCallable } from '@/hooks/useCallable';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/stores/toastStore';
import { GuestDetailsSheet } from './GuestDetailsSheet';
import { RecordReplySheet } from './RecordReplySheet';

export type GuestSheetStep = 'details' | 'reply' | 'edit' | 'remove';

interface GuestSheetsProps {
  event: PublishedEvent;
  guest: Guest;
  initialStep: GuestSheetStep;
  onClose: () => void;
}

/** Everything that a host can see of, and do for, one invited guest. */
export function GuestSheets({
  event,
  guest,
  initialStep,
  onClose,
}: GuestSheetsProps): ReactElement {
  const { t } = useTranslation('guests');
  const { callFunction } = useServices();
  const { region } = useDeviceLocale();
  const [step, setStep] = useState(initialStep);
  const remove = useCallable('updateGuests', onClose);
  const current = recipientSchema.parse(guest);
  const [previous, setPrevious] = useState(current);
  const [isSaving, setIsSaving] = useState(false);
  const hasConflict = !isSaving && !shallow(current, previous);
  const eventId = event.id;

  function selectStep(nextStep: GuestSheetStep): void {
    setPrevious(current);
    setStep(nextStep);
  }

  async function saveGuest(values: NewRecipient): Promise<null> {
    setIsSaving(true);
    const response = await callFunction('updateGuests', {
      action: 'edit',
      eventId,
      guest: { ...values, id: guest.id },
      previous,
    }).finally(() => setIsSaving(false));
    if (response?.mergedCount) showToast({ message: t('merged', { count: response.mergedCount }) });
    else if (response?.invitedCount) showToast({ message: t('details.reinvited') });
    return null;
  }

  switch (step) {
    case 'details':
      return (
        <GuestDetailsSheet
          event={event}
          guest={guest}
          onSelectStep={selectStep}
          onClose={onClose}
        />
      );
    case 'reply':
      return <RecordReplySheet event={event} guest={guest} onClose={onClose} />;
    case 'edit':
      return (
        <RecipientSheet
          role="guest"
          recipient={previous}
          notice={
            hasConflict ? (
              <ConflictBanner
                message={t('details.conflict', {
                  name: guest.name,
                  address: formatAddress(guest, region),
                })}
                onKeepOwn={() => setPrevious(current)}
              />
            ) : (
              <Banner tone="primary" icon={SendIcon} message={t('details.editNotice')} />
            )
          }
          onSave={(values) => saveGuest(values).catch(getErrorMessage)}
          onClose={onClose}
        />
      );
    case 'remove':
      return (
        <ConfirmationSheet
          {...t('removal', { name: getDisplayName(guest, region), returnObjects: true })}
          action={remove}
          onConfirm={() => remove.run({ action: 'remove', eventId, guestId: guest.id })}
          onCancel={onClose}
        />
      );
  }
}
