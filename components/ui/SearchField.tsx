import CircleXIcon from 'lucide-react-native/icons/circle-x';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { TextInput } from './TextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  placeholder?: string;
}

export function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusStyle = { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` };

  return (
    <Row
      style={[
        styles.field,
        { backgroundColor: colors.surface, borderColor: colors.inputBorder },
        isFocused && focusStyle,
      ]}
    >
      <Icon icon={SearchIcon} color="textMuted" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}

        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('clearSearch')}
          icon={CircleXIcon}
          variant="plain"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderWidth: 1, borderRadius: RADII.full, paddingLeft: 14 },
  input: { flex: 1, minHeight: SIZES.touchTarget, marginLeft: 8, fontSize: 15 },
});
