import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplyFields } from '@/components/replies/ReplyFields';
import { SubmitButton } from '@/components/ui/ActionControls';
import { Banner } from '@/components/ui/Banner';
import { ConflictBanner } from '@/components/ui/ConflictBanner';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatReply } from '@/domain/guestText';
import { getDisplayName } from '@/domain/recipient';
import {
  getFieldErrors,
  getInitialValues,
  readReplyForm,
  type ReplyFormErrors,
  type ReplyFormValues,
} from '@/domain/replyForm';
import { replySchema } from '@/domain/rsvp';
import { useCallable } from '@/hooks/useCallable';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';

interface RecordReplySheetProps {
  event: PublishedEvent;
  guest: Guest;
  onClose: () => void;
}

export function RecordReplySheet({ event, guest, onClose }: RecordReplySheetProps): ReactElement {
  const { t } = useTranslation('replies', { keyPrefix: 'record' });
  const { region } = useDeviceLocale();
  const [initialValues] = useState(
    getInitialValues(guest, guest.rsvp === 'pending' ? 'yes' : undefined),
  );
  const [respondedAt, setRespondedAt] = useState(guest.respondedAt);
  const [changes, setChanges] = useState<ReplyFormValues>();
  const [errors, setErrors] = useState<ReplyFormErrors>({});
  const record = useCallable('updateGuests', onClose);
  const values = { ...initialValues, ...changes };
  // A host who hears of an allergy can note it, whether or not guests were asked.
  const options = { ...event.replyOptions, asksAllergies: true };
  const hasConflict = guest.respondedAt !== respondedAt && !record.isPending;

  // The field that has the error can be scrolled out of view.
  const [firstError] = Object.values(errors);

  function submitReply(): void {
    const { data: reply, error } = replySchema.safeParse(
      readReplyForm(values, { options, region, previousAnswers: guest.answers }),
    );
    setErrors(error ? getFieldErrors(error) : {});
    if (reply)
      record.run({
        action: 'recordReply',
        eventId: event.id,
        guestId: guest.id,
        reply,
        respondedAt,
      });
  }

  const actions = (
    <>
      {hasConflict && guest.rsvp !== 'pending' && (
        <ConflictBanner
          message={t('conflict', {
            reply: [formatReply({ ...guest, rsvp: guest.rsvp }), guest.answers.allergies]
              .filter(Boolean)
              .join(' · '),
          })}
          onKeepOwn={() => setRespondedAt(guest.respondedAt)}
        />
      )}
      {!!firstError && <Banner tone="error" message={firstError} />}
      <SubmitButton
        action={record}
        label={t('save')}
        isDisabled={hasConflict}
        onPress={submitReply}
      />
    </>
  );

  return (
    <FormSheet
      action={record}
      title={t('title', { name: getDisplayName(guest, region) })}
      hasChanges={changes !== undefined}
      actions={actions}
      onClose={onClose}
    >
      <ReplyFields
        options={options}
        values={values}
        errors={errors}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      <Text variant="footnote" color="textMuted" align="center">
        {t('hint')}
      </Text>
    </FormSheet>
  );
}
