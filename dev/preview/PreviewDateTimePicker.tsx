import type { ReactElement } from 'react';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import type { DateTimePickerProps } from '@/services/services';

const MAX_DATE = '2100-12-31';

export function PreviewDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate = MAX_DATE,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      autoFocus
      required
      defaultValue={value[mode]}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) =>
        target.validity.valid && onChange({ ...value, [mode]: target.value })
      }
      style={{
        alignSelf: 'stretch',
        padding: 16,
        border: `2px solid ${accentColor}`,
        borderRadius: 16,
        outline: 'none',
        background: 'none',
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `20px ${FONT_FAMILIES.medium}`,
      }}
    />
  );
}
