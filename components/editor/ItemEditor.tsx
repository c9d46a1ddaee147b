import { useState, type ReactElement, type ReactNode } from 'react';
import { ItemCard } from '@/components/designs/ItemCard';
import { PhotoField, type PhotoOptions } from '@/components/photos/PhotoField';
import type { CardText, TextField } from '@/domain/cardText';
import type { ContentChanges, ItemContent } from '@/domain/item';
import { useDesignTemplate } from '@/hooks/useDesigns';
import { EditorPanel } from './EditorPanel';
import { EditorPreview } from './EditorPreview';
import { WordingForm } from './WordingForm';

export interface ItemEditorProps<Content extends ItemContent> {
  content: Content;
  /** The form scrolls to its top when this changes. */
  scrollResetKey: number;
  /** Placed above the form. */
  banners: ReactNode;
  photoOptions: PhotoOptions;
  /** The main button. */
  action: ReactNode;
  onChange: (changes: ContentChanges) => void;
  onChangeDesign: () => void;
}

interface FormOptions {
  placeholders?: CardText;
  /** `onFocusField` takes the card slot that shows the focused input. */
  renderForm: (onFocusField: (field: TextField | null) => void) => ReactNode;
}

/** The live card above a form, with the photo and wording fields that its design has. */
export function ItemEditor({
  content,
  scrollResetKey,
  banners,
  photoOptions,
  action,
  placeholders,
  renderForm,
  onChange,
  onChangeDesign,
}: ItemEditorProps<ItemContent> & FormOptions): ReactElement {
  const template = useDesignTemplate(content.designId).data;
  const [focusedField, setFocusedField] = useState<TextField | null>(null);

  return (
    <>
      <EditorPreview
        envelopeColors={content.kind === 'card' ? template?.colors : undefined}
        onChangeDesign={onChangeDesign}
      >
        <ItemCard
          content={content}
          template={template}
          placeholders={placeholders}
          highlightedField={focusedField}
        />
      </EditorPreview>
      <EditorPanel kind={content.kind} scrollResetKey={scrollResetKey} action={action}>
        {banners}
        {template?.photoSlot && (
          <PhotoField
            {...photoOptions}
            photo={content.photo}
            slot={template.photoSlot}
            renderCard={(photoView) => (
              <ItemCard content={content} template={template} photoView={photoView} />
            )}
          />
        )}
        {renderForm(setFocusedField)}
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
