import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemEditor, type ItemEditorProps } from '@/components/editor/ItemEditor';
import { FieldGroup, FieldRow } from '@/components/ui/FieldGroup';
import { TextField } from '@/components/ui/TextField';
import type { CardContent } from '@/domain/card';
import type { TextField as CardField } from '@/domain/cardText';
import { hasSenderName } from '@/domain/cardValidation';
import { LIMITS } from '@/domain/limits';

export function CardEditor({
  showsErrors,
  ...props
}: ItemEditorProps<CardContent> & { showsErrors: boolean }): ReactElement {
  const { t } = useTranslation(['cards', 'validation']);
  const { content, onChange } = props;

  function renderForm(onFocusField: (field: CardField | null) => void): ReactElement {
    const nameProps = {
      maxLength: LIMITS.nameLength,
      autoCapitalize: 'words',
      onBlur: () => onFocusField(null),
    } as const;
    return (
      <FieldGroup>
        <FieldRow>
          {!content.thankYou && (
            <TextField
              {...nameProps}
              label={t('editor.to')}
              placeholder={t('editor.toPlaceholder')}
              value={content.recipientName}
              onChangeText={(recipientName) => onChange({ recipientName })}
              onFocus={() => onFocusField('recipient')}
            />
          )}
          <TextField
            {...nameProps}
            label={t('editor.from')}
            placeholder={t('editor.fromPlaceholder')}
            value={content.senderName}
            error={
              showsErrors && !hasSenderName(content)
                ? t('validation:senderNameRequired')
                : undefined
            }
            onChangeText={(senderName) => onChange({ senderName })}
            onFocus={() => onFocusField('sender')}
          />
        </FieldRow>
        <TextField
          label={t('editor.message')}
          placeholder={t('editor.messagePlaceholder')}
          value={content.message}
          maxLength={LIMITS.cardMessageLength}
          multiline
          onChangeText={(message) => onChange({ message })}
        />
      </FieldGroup>
    );
  }

  return <ItemEditor {...props} renderForm={renderForm} />;
}
