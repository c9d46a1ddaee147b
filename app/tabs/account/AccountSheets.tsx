import MoonIcon from 'lucide-react-native/icons/moon';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import SunIcon from 'lucide-react-native/icons/sun';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameField } from '@/components/account/NameField';
import { ActionBanner } from '@/components/ui/ActionControls';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { RadioList } from '@/components/ui/RadioList';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useSignedInUser } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNameForm } from '@/hooks/useNameForm';
import { useServices } from '@/hooks/useServices';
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

export function NotificationsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'notifications' });
  const { database } = useServices();
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const [requestedValue, setRequestedValue] = useState(user.receivesDigest);
  const save = useAction((receivesDigest: boolean) => {
    setRequestedValue(receivesDigest);
    return database.updateUser(user.id, { receivesDigest });
  });
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <ActionBanner action={save} />
      <ListGroup>
        <SwitchRow
          title={t('digest')}
          description={t('digestDescription', { email: user.email })}
          value={save.isPending ? requestedValue : user.receivesDigest}
          isDisabled={!isOnline}
          onChange={save.run}
        />
      </ListGroup>
      <Text variant="footnote" color="textMuted" align="center">
        {t('hint')}
      </Text>
    </Sheet>
  );
}
