import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationCard } from '@/components/events/InvitationCard';
import { PhotoField, type PhotoOptions } from '@/components/photos/PhotoField';
import type { TextField } from '@/domain/cardText';
import type { EventContent } from '@/domain/event';
import type { ContentErrors } from '@/domain/eventValidation';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { useNow } from '@/hooks/useNow';
import { EditorPanel } from './EditorPanel';
import { EditorPreview } from './EditorPreview';
import { InvitationForm } from './InvitationForm';
import { WordingForm } from './WordingForm';

interface EventEditorProps {
  content: EventContent;
  errors: ContentErrors;
  /** The form scrolls to its top when this changes. */
  scrollResetKey: number;
  /** Placed above the form. */
  banners: ReactNode;
  photoOptions: PhotoOptions;
  /** The main button. */
  action: ReactNode;
  onChange: (changes: Partial<EventContent>) => void;
  onChangeDesign: () => void;
}

/** The live card above the form of a draft or a sent event. */
export function EventEditor({
  content,
  errors,
  scrollResetKey,
  banners,
  photoOptions,
  action,
  onChange,
  onChangeDesign,
}: EventEditorProps): ReactElement {
  const { t } = useTranslation('editor');
  const template = useDesignTemplate(content.designId).data;
  const now = useNow();
  const [focusedField, setFocusedField] = useState<TextField | null>(null);
  return (
    <>
      <EditorPreview onChangeDesign={onChangeDesign}>
        <InvitationCard
          content={content}
          template={template}
          placeholders={t('cardPlaceholders', { returnObjects: true })}
          highlightedField={focusedField}
        />
      </EditorPreview>
      <EditorPanel scrollResetKey={scrollResetKey} action={action}>
        {banners}
        {template?.photoSlot && (
          <PhotoField
            {...photoOptions}
            photo={content.photo}
            slot={template.photoSlot}
            renderCard={(photoView) => (
              <InvitationCard content={content} template={template} photoView={photoView} />
            )}
          />
        )}
        <InvitationForm
          content={content}
          errors={errors}
          now={now}
          onChange={onChange}
          onFocusField={setFocusedField}
        />
        {template && (
          <WordingForm
            template={template}
            wording={content.wording}
            onChange={(wording) => onChange({ wording })}
            onFocusField={setFocusedField}
          />
        )}
      </EditorPanel>
    </>
  );
}
