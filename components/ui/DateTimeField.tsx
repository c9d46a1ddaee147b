import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import XIcon from 'lucide-react-native/icons/x';
import { SPACING } from '@/constants/layout';
import type { LocalDateTime } from '@/domain/localDateTime';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/services';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

type PickerOptions = Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate' | 'maximumDate'>;

interface PickerPromptProps {
  title: string;
  picker: PickerOptions;
  onConfirm: (value: LocalDateTime) => void;
  onDismiss: () => void;
}

function PickerPrompt({ title, picker, onConfirm, onDismiss }: PickerPromptProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { presentation, Picker } = useServices().dateTimePicker;
  const [value, setValue] = useState(picker.value);
  const pickerProps = { ...picker, value, accentColor: colors.primary, onDismiss };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      actions={<Button label={t('confirm')} onPress={() => onConfirm(value)} />}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setValue} />
      </View>
    </Sheet>
  );
}

interface DateTimeFieldProps extends Omit<SelectFieldProps, 'onPress'> {
  picker: PickerOptions;
  onChange: (value: LocalDateTime) => void;
  /** Makes the value optional. */
  onClear?: () => void;
}

/** A field that opens the system's date or time picker. */
export function DateTimeField({
  picker,
  onChange,
  onClear,
  icon,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const canClear = onClear !== undefined && fieldProps.displayValue !== null;

  function confirmValue(value: LocalDateTime): void {
    setIsOpen(false);
    onChange(value);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={canClear ? undefined : icon}
        onPress={() => setIsOpen(true)}
      />
      {canClear && (
        <IconButton
          label={t('clearField', { label: fieldProps.label })}
          icon={XIcon}
          variant="plain"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
      {isOpen && (
        <PickerPrompt
          title={fieldProps.label}
          picker={picker}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
  clearButton: { position: 'absolute', top: SPACING.sm, right: 0 },
});
