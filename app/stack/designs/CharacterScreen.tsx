import WifiOffIcon from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { KindTabs } from '@/components/designs/CatalogueFilters';
import { CharacterPortrait } from '@/components/designs/CharacterFace';
import { DesignGrid } from '@/components/designs/DesignGrid';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { GUTTER, SPACING } from '@/constants/layout';
import { filterCompositions, type CatalogueFilter } from '@/domain/catalogueFilter';
import { listCharacters } from '@/domain/characters';
import { useDesigns } from '@/hooks/useDesigns';
import { useDesignGridProps } from './useDesignGridProps';

export function CharacterScreen({ navigation, route }: MainScreenProps<'Character'>): ReactElement {
  const { t } = useTranslation(['catalogue', 'common']);
  const { name, kind, target } = route.params;
  const [filter, setFilter] = useState<CatalogueFilter>({ kind });
  const designs = (useDesigns().data ?? [])
    .filter(({ characters }) => characters.includes(name))
    .sort((first, second) => first.characters.indexOf(name) - second.characters.indexOf(name));
  const character = listCharacters(designs, kind).find(({ id }) => id === name);
  const gridProps = useDesignGridProps(target);

  const header = (
    <Column gap="xs" style={styles.header}>
      {character && (
        <Row gap="lg" style={styles.profile}>
          <View style={styles.portrait}>
            <CharacterPortrait character={character} />
          </View>
          <Column fill>
            <Text role="heading" variant="title1">
              {name}
            </Text>
            <Text color="textMuted">{t('characters.from', { world: character.world })}</Text>
          </Column>
        </Row>
      )}
      {!target && <KindTabs designs={designs} filter={filter} onChange={setFilter} />}
    </Column>
  );

  return (
    <Screen>
      <ScreenHeader title={t('collections.characters')} onExit={() => navigation.goBack()} />
      <DesignGrid
        {...gridProps}
        designs={filterCompositions(designs, filter)}
        header={header}
        emptyState={
          <Message
            icon={WifiOffIcon}
            tone="warning"
            {...t('common:problems.offline', { returnObjects: true })}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xl },
  profile: { paddingHorizontal: GUTTER },
  portrait: { width: 84 },
});
