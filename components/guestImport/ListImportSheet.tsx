import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import FileSpreadsheetIcon from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { FormSheet } from '@/components/ui/FormSheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { parseGuestList, type GuestImport } from '@/domain/guestImport';
import { LIMITS } from '@/domain/limits';
import type { NewRecipient } from '@/domain/recipient';
import { useAction } from '@/hooks/useAction';
import { useDeviceLocale } from '@/hooks/useDeviceLocale';
import { useServices } from '@/hooks/useServices';
import { ImportReview } from './ImportReview';

export interface ImportSheetProps {
  onImport: (guests: NewRecipient[]) => void;
  onClose: () => void;
}

/** A native input stalls on much more text than this, so a longer file is not copied into it. */
const MAX_EDITABLE_LENGTH = 50_000;

/** Takes a pasted list or a CSV file, and shows its guests for review. */
export function ListImportSheet({ onImport, onClose }: ImportSheetProps): ReactElement {
  const { t } = useTranslation('guests', { keyPrefix: 'import' });
  const { sharing } = useServices();
  const { region } = useDeviceLocale();
  const [text, setText] = useState('');
  const [result, setResult] = useState<GuestImport | null>(null);
  const [isFileTooLarge, setIsFileTooLarge] = useState(false);
  const pickFile = useAction(async () => {
    const file = await sharing.pickTextFile(LIMITS.importLength);
    setIsFileTooLarge(file === 'tooLarge');
    if (!file || file === 'tooLarge') return;

    if (file.text.length <= MAX_EDITABLE_LENGTH) setText(file.text);
    setResult(parseGuestList(file.text, region));
  });

  const actions = (
    <ButtonRow>
      {text === '' ? (
        <Button
          label={t('pickFile')}
          icon={FileSpreadsheetIcon}
          variant="tinted"
          isLoading={pickFile.isPending}
          onPress={pickFile.run}
        />
      ) : (
        <Button label={t('clear')} variant="tinted" onPress={() => setText('')} />
      )}
      <Button
        label={t('review')}
        trailingIcon={ArrowRightIcon}
        isDisabled={text.trim() === ''}
        onPress={() => setResult(parseGuestList(text, region))}
      />
    </ButtonRow>
  );

  if (result) {
    return (
      <FormSheet
        title={t('reviewTitle')}
        isFullHeight
        hasChanges={false}
        onClose={() => setResult(null)}
      >
        <ImportReview
          {...result}
          backLabel={t('editList')}
          onBack={() => setResult(null)}
          onImport={onImport}
        />
      </FormSheet>
    );
  }
  return (
    <FormSheet title={t('title')} hasChanges={text !== ''} actions={actions} onClose={onClose}>
      {pickFile.failure && <Banner tone="error" message={t('fileFailed')} />}
      {isFileTooLarge && <Banner tone="error" message={t('fileTooLarge')} />}
      <FieldGroup>
        <TextField
          label={t('input')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={setText}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.input}
        />
      </FieldGroup>
      <Text variant="footnote" color="textMuted" align="center">
        {t('hint')}
      </Text>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 132, textAlignVertical: 'top' } });
