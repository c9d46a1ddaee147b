import MapPinIcon from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplyOptionsField } from '@/components/replies/ReplyOptionsField';
import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import type { TextField as CardField } from '@/domain/cardText';
import type { EventContent } from '@/domain/event';
import type { ContentErrors } from '@/domain/eventValidation';
import { LIMITS } from '@/domain/limits';
import type { Instant } from '@/domain/primitives';
import { DeadlineField, EventDateField } from './DateFields';
import { TimeField } from './TimeField';

interface InvitationFormProps {
  content: EventContent;
  errors: ContentErrors;
  now: Instant;
  onChange: (changes: Partial<EventContent>) => void;
  /** Reports the card slot that shows the focused input. */
  onFocusField: (field: CardField | null) => void;
}

export function InvitationForm({
  content,
  errors,
  now,
  onChange,
  onFocusField,
}: InvitationFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const scheduleProps = { schedule: content, errors, now, onChange };
  const isSaveTheDate = content.kind === 'saveTheDate';

  function getTextProps(
    name: 'title' | 'location' | 'hostName' | 'details',
    cardField: CardField | null,
  ): TextFieldProps {
    return {
      label: t(`fields.${name}.label`),
      placeholder:
        isSaveTheDate && name === 'location' ? t('optional') : t(`fields.${name}.placeholder`),
      value: content[name],
      error: errors[name],
      onChangeText: (text) => onChange({ [name]: text }),
      onFocus: () => onFocusField(cardField),
      onBlur: () => onFocusField(null),
    };
  }

  return (
    <FieldGroup>
      <TextField {...getTextProps('title', 'title')} maxLength={LIMITS.titleLength} />
      <FieldRow>
        <EventDateField {...scheduleProps} isTimeOptional={isSaveTheDate} />
        <TimeField {...scheduleProps} isTimeOptional={isSaveTheDate} />
      </FieldRow>
      <TextField
        {...getTextProps('location', 'location')}
        maxLength={LIMITS.locationLength}
        icon={MapPinIcon}
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <FieldRow>
        <TextField
          {...getTextProps('hostName', 'host')}
          maxLength={LIMITS.nameLength}
          autoCapitalize="words"
        />
        {!isSaveTheDate && <DeadlineField {...scheduleProps} />}
      </FieldRow>
      <TextField {...getTextProps('details', null)} maxLength={LIMITS.detailsLength} multiline />
      {!isSaveTheDate && (
        <ReplyOptionsField
          content={content}
          onChange={(replyOptions) => onChange({ replyOptions })}
        />
      )}
    </FieldGroup>
  );
}
