import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MainNavigation } from '@/app/navigation/routes';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useEntitlement } from '@/hooks/useEntitlement';

/** Warns as soon as a guest list is longer than what is left of the month's allowance. */
export function AllowanceBanner({ guestCount }: { guestCount: number }): ReactElement | null {
  const { t } = useTranslation('send');
  const navigation = useNavigation<MainNavigation>();
  const { remainingRecipientCount } = useEntitlement();
  if (guestCount <= remainingRecipientCount) return null;
  return (
    <Banner tone="warning" message={t('overAllowance', { count: remainingRecipientCount })}>
      <Button
        label={t('seePlans')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Paywall', { feature: 'moreRecipients' })}
      />
    </Banner>
  );
}
