import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '@/components/ui/IconLabel';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Surface } from '@/components/ui/Surface';
import { SPACING } from '@/constants/layout';

export function CoHostPermissions(): ReactElement {
  const { t } = useTranslation('coHosts', { keyPrefix: 'permissions' });
  return (
    <View>
      <SectionHeader title={t('title')} />
      <Surface style={styles.list}>
        {t('allowed', { returnObjects: true }).map((label) => (
          <IconLabel key={label} icon={CheckIcon} label={label} color="text" variant="subhead" />
        ))}
        <IconLabel icon={XIcon} label={t('denied')} variant="subhead" />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md, padding: SPACING.lg } });
