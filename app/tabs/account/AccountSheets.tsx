import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SunIcon from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/account/NameField';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconTile } from '@/components/ui/IconTile';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { useNameForm } from '@/hooks/useNameForm';
import { APPEARANCES, changePreferences, usePreferenceStore } from '@/stores/preferenceStore';

const APPEARANCE_ICONS = {
  system: { icon: SmartphoneIcon, tone: 'turquoise' },
  light: { icon: SunIcon, tone: 'yellow' },
  dark: { icon: MoonIcon, tone: 'lilac' },
} as const;

export function NameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const form = useNameForm(onClose);
  return (
    <FormSheet
      title={t('editName')}
      hasChanges={form.hasChanges}
      onClose={onClose}
      actions={
        <Button
          label={t('saveName')}
          isDisabled={form.isOffline}
          isLoading={form.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <NameField form={form} />
    </FormSheet>
  );
}

export function AppearanceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const selectedAppearance = usePreferenceStore((preferences) => preferences.appearance);
  return (
    <Sheet title={t('appearance.title')} onClose={onClose}>
      <RadioList
        options={APPEARANCES.map((value) => ({
          value,
          title: t(`appearance.${value}`),
          leading: <IconTile {...APPEARANCE_ICONS[value]} />,
        }))}
        value={selectedAppearance}
        onChange={(appearance) => changePreferences({ appearance })}
      />
    </Sheet>
  );
}
