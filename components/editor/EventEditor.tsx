import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { EventContent } from '@/domain/event';
import type { ContentErrors } from '@/domain/eventValidation';
import { useNow } from '@/hooks/useNow';
import { InvitationForm } from './InvitationForm';
import { ItemEditor, type ItemEditorProps } from './ItemEditor';

export function EventEditor({
  errors,
  banners,
  ...props
}: ItemEditorProps<EventContent> & { errors: ContentErrors }): ReactElement {
  const { t } = useTranslation('editor');
  const now = useNow();
  const { content, onChange } = props;
  const placeholders = t('cardPlaceholders', { returnObjects: true });
  // A refused form scrolls to its top, from where a small phone does not show these fields.
  const offscreenError = errors.hostName ?? errors.rsvpDeadline;

  return (
    <ItemEditor
      {...props}
      banners={
        <>
          {banners}
          {!!offscreenError && <Banner tone="error" message={offscreenError} />}
        </>
      }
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
