import BellIcon from 'lucide-react-native/icons/bell';
import CreditCardIcon from 'lucide-react-native/icons/credit-card';
import FileTextIcon from 'lucide-react-native/icons/file-text';
import LifeBuoyIcon from 'lucide-react-native/icons/life-buoy';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SparklesIcon from 'lucide-react-native/icons/sparkles';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabScreenProps } from '@/app/navigation/routes';
import { PlanCard } from '@/components/account/PlanCard';
import { ProfileRow } from '@/components/account/ProfileRow';
import { MenuList, type MenuItem } from '@/components/ui/MenuList';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { useSignedInUser } from '@/hooks/useAccount';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useLinks } from '@/hooks/useLinks';
import { useNow } from '@/hooks/useNow';
import { useManageSubscription } from '@/hooks/usePurchases';
import { useServices } from '@/hooks/useServices';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { AccountActions } from './AccountActions';
import { AppearanceSheet, NameSheet, NotificationsSheet } from './AccountSheets';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { system } = useServices();
  const user = useSignedInUser();
  const { isSubscribed } = useEntitlement();
  const now = useNow();
  const { openSitePage } = useLinks();
  const appearance = usePreferenceStore((preferences) => preferences.appearance);
  const [openSheet, setOpenSheet] = useState<'name' | 'notifications' | 'appearance' | null>(null);

  const manageSubscription = useManageSubscription();
  const paddingBottom = useTabBarInset();

  const management: MenuItem = {
    title: t('manageSubscription'),
    icon: CreditCardIcon,
    tone: 'lilac',
    onPress: manageSubscription,
  };
  const settings: MenuItem[] = [
    {
      title: t(isSubscribed ? 'changePlan' : 'seePlans'),
      icon: SparklesIcon,
      tone: 'coral',
      onPress: () => navigation.navigate('Paywall'),
    },
    ...(user.tierStore ? [management] : []),
    {
      title: t('notifications.title'),
      value: t(user.receivesDigest ? 'notifications.on' : 'notifications.off'),
      icon: BellIcon,
      tone: 'orange',
      onPress: () => setOpenSheet('notifications'),
    },
    {
      title: t('appearance.title'),
      value: t(`appearance.${appearance}`),
      icon: SunMoonIcon,
      tone: 'yellow',
      onPress: () => setOpenSheet('appearance'),
    },
  ];
  const pages: MenuItem[] = [
    {
      title: t('common:sitePages.help'),
      icon: LifeBuoyIcon,
      tone: 'turquoise',
      onPress: () => openSitePage('help'),
    },
    {
      title: t('common:sitePages.privacy'),
      icon: ShieldCheckIcon,
      tone: 'lilac',
      onPress: () => openSitePage('privacy'),
    },
    {
      title: t('common:sitePages.terms'),
      icon: FileTextIcon,
      tone: 'orange',
      onPress: () => openSitePage('terms'),
    },
  ];

  return (
    <Screen>
      <ScrollBody contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom }}>
        <Text role="heading" variant="title1">
          {t('common:tabs.Account')}
        </Text>
        <ProfileRow user={user} onEdit={() => setOpenSheet('name')} />
        <PlanCard user={user} now={now} />
        <MenuList items={settings} />
        <MenuList items={pages} />
        <AccountActions onDelete={() => navigation.navigate('DeleteAccount')} />
        <Text variant="caption" color="textMuted" align="center">
          {t('version', { version: system.appVersion })}
        </Text>
        {openSheet === 'name' && <NameSheet onClose={() => setOpenSheet(null)} />}
        {openSheet === 'notifications' && <NotificationsSheet onClose={() => setOpenSheet(null)} />}
        {openSheet === 'appearance' && <AppearanceSheet onClose={() => setOpenSheet(null)} />}
      </ScrollBody>
    </Screen>
  );
}
