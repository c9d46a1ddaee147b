import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TabScreenProps } from '@/app/navigation/routes';
import { EmptyStateIllustration } from '@/components/designs/EmptyStateIllustration';
import { Button } from '@/components/ui/Button';
import { MessageText } from '@/components/ui/Message';
import { Column } from '@/components/ui/Stack';
import { useEntitlement } from '@/hooks/useEntitlement';
import { TabLayout } from './TabLayout';

const DESIGN_IDS = { left: 'rose-wreath', center: 'folk-garden', right: 'winter-village' };

export function CardsScreen({ navigation }: TabScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { isSubscribed } = useEntitlement();
  return (
    <TabLayout title={t('common:tabs.Cards')} showsAd={!isSubscribed}>
      <Column gap="xxl" style={styles.content}>
        <EmptyStateIllustration designIds={DESIGN_IDS} />
        <MessageText title={t('empty.title')} message={t('empty.message')} />
        <Button
          label={t('empty.browse')}
          trailingIcon={ArrowRightIcon}
          onPress={() => navigation.navigate('Catalogue')}
        />
      </Column>
    </TabLayout>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
