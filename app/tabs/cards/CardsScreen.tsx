import PlusIcon from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TabScreenProps } from '@/app/navigation/routes';
import { AdSlot } from '@/app/tabs/AdSlot';
import { EmptyStateIllustration } from '@/components/designs/EmptyStateIllustration';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { Button } from '@/components/ui/Button';
import { MessageText } from '@/components/ui/Message';
import { QueryView, StaleDataBanner } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, SPACING } from '@/constants/layout';
import { isCardDraft } from '@/domain/draft';
import { useTabBarInset } from '@/hooks/useBottomInset';
import { useCards } from '@/hooks/useCards';
import { useVisibleDrafts } from '@/hooks/useDrafts';
import { useEntitlement } from '@/hooks/useEntitlement';
import { CardList } from './CardList';
import { listCardItems } from './cardListItems';

const DESIGN_IDS = { left: 'posy-of-thanks', center: 'cake-for-you', right: 'roses-for-mom' };

export function CardsScreen({ navigation }: TabScreenProps<'Cards'>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const { isSubscribed } = useEntitlement();
  const tabBarInset = useTabBarInset();
  const cards = useCards();
  const items = listCardItems(cards.data ?? [], useVisibleDrafts().filter(isCardDraft));

  const header = (
    <Column gap="md" style={styles.header}>
      <Text role="heading" variant="title1">
        {t('common:tabs.Cards')}
      </Text>
      {(cards.data || items.length > 0) && <StaleDataBanner query={cards} />}
    </Column>
  );

  return (
    <Screen>
      {items.length > 0 ? (
        <CardList items={items} header={header} />
      ) : (
        <ScrollBody>
          {header}
          <QueryView query={cards} skeleton={<PeopleSkeleton />}>
            {() => (
              <Column gap="xxl" style={styles.empty}>
                <EmptyStateIllustration designIds={DESIGN_IDS} />
                <MessageText title={t('empty.title')} message={t('empty.message')} />
              </Column>
            )}
          </QueryView>
        </ScrollBody>
      )}
      <View style={[styles.action, isSubscribed && { paddingBottom: tabBarInset }]}>
        <Button
          label={t('new')}
          icon={PlusIcon}
          onPress={() => navigation.navigate('Catalogue', { kind: 'card' })}
        />
      </View>
      {!isSubscribed && <AdSlot />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  empty: { flexGrow: 1, justifyContent: 'center' },
  action: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
