import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACING } from '@/constants/layout';
import {
  WORDING_FIELDS,
  type TextField as CardField,
  type Wording,
  type WordingField,
} from '@/domain/cardText';
import type { DesignTemplate } from '@/domain/design';
import { LIMITS } from '@/domain/limits';

const CARD_FIELDS: Record<WordingField, CardField> = {
  overline: 'overline',
  replyPrompt: 'host',
  footer: 'footer',
  greeting: 'title',
  signOff: 'sender',
};

interface WordingFormProps {
  template: DesignTemplate;
  wording: Wording;
  onChange: (wording: Wording) => void;
  onFocusField: (field: CardField | null) => void;
}

/** An input for each piece of default wording that the design has a slot for. */
export function WordingForm({
  template,
  wording,
  onChange,
  onFocusField,
}: WordingFormProps): ReactElement {
  const { t } = useTranslation('editor');
  const slotFields = template.textBlocks.flatMap(({ slots }) => slots.map(({ field }) => field));

  return (
    <>
      <Text role="heading" variant="overline" color="textMuted" style={styles.heading}>
        {t('wording.heading')}
      </Text>
      <FieldGroup>
        {WORDING_FIELDS.filter((field) => slotFields.includes(CARD_FIELDS[field])).map((field) => (
          <TextField
            key={field}
            label={t(`wording.${field}`)}
            placeholder={t('wording.placeholder')}
            value={wording[field] ?? template.defaultWording[field] ?? ''}
            maxLength={LIMITS.wordingLength}
            onChangeText={(text) => onChange({ ...wording, [field]: text })}
            onFocus={() => onFocusField(CARD_FIELDS[field])}
            onBlur={() => onFocusField(null)}
          />
        ))}
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.xs, marginLeft: SPACING.xs } });
