import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventContent } from '@/domain/event';
import type { ContentErrors } from '@/domain/eventValidation';
import { useNow } from '@/hooks/useNow';
import { InvitationForm } from './InvitationForm';
import { ItemEditor, type ItemEditorProps } from './ItemEditor';

export function EventEditor({
  errors,
  ...props
}: ItemEditorProps<EventContent> & { errors: ContentErrors }): ReactElement {
  const { t } = useTranslation('editor');
  const now = useNow();
  const { content, onChange } = props;
  const placeholders = t('cardPlaceholders', { returnObjects: true });

  return (
    <ItemEditor
      {...props}
      placeholders={
        content.kind === 'invitation' ? placeholders : { ...placeholders, location: '' }
      }
      renderForm={(onFocusField) => (
        <InvitationForm
          content={content}
          errors={errors}
          now={now}
          onChange={onChange}
          onFocusField={onFocusField}
        />
      )}
    />
  );
}
