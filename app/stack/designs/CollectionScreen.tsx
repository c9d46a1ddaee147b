import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainScreenProps } from '@/app/navigation/routes';
import { CategoryChips, RefinementChips } from '@/components/designs/CatalogueFilters';
import { CharacterFace } from '@/components/designs/CharacterFace';
import { CollectionHero } from '@/components/designs/CollectionHero';
import { DesignGrid, DesignGridSkeleton } from '@/components/designs/DesignGrid';
import { NoResults } from '@/components/designs/NoResults';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Carousel } from '@/components/ui/Carousel';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { GUTTER, SPACING } from '@/constants/layout';
import { filterCompositions } from '@/domain/catalogueFilter';
import { listCharacters } from '@/domain/characters';
import { useCatalogueSearch } from '@/hooks/useCatalogueSearch';
import { useDesignGridProps } from './useDesignGridProps';

const FACE_COUNT = 10;

/** The hero shows the last of this many designs, which are below the first screen of the grid. */
const HERO_CANDIDATE_COUNT = 8;

export function CollectionScreen({
  navigation,
  route,
}: MainScreenProps<'Collection'>): ReactElement {
  const { t } = useTranslation('catalogue');
  const {
    target,
    filter: { collection },
  } = route.params;
  const search = useCatalogueSearch(route.params.filter);
  const { catalogue, matches, results, filter, setFilter } = search;
  const { kind } = filter;
  const gridProps = useDesignGridProps(target);
  const members = useMemo(
    () => matches.filter((design) => design.collection === collection),
    [matches, collection],
  );
  const characters = listCharacters(members, kind);
  const filterProps = { designs: members, filter, onChange: setFilter };

  const header = (
    <View style={styles.header}>
      {catalogue.problem === 'offline' && (
        <View style={styles.banner}>
          <OfflineBanner message={t('offline')} />
        </View>
      )}
      <CollectionHero
        collection={collection}
        designs={filterCompositions(members, { kind }).slice(0, HERO_CANDIDATE_COUNT)}
      />
      {characters.length > 0 && (
        <>
          <View style={styles.section}>
            <SectionHeader title={t('characters.title')}>
              <Button
                label={t('characters.seeAll', { count: characters.length })}
                variant="text"
                size="small"
                onPress={() => navigation.navigate('Characters', { kind, target })}
              />
            </SectionHeader>
          </View>
          <Carousel contentContainerStyle={styles.faces}>
            {characters.slice(0, FACE_COUNT).map((character) => (
              <CharacterFace
                key={character.id}
                character={character}
                width={80}
                onSelect={(name) => navigation.navigate('Character', { name, kind, target })}
              />
            ))}
          </Carousel>
        </>
      )}

      <CategoryChips {...filterProps} />
      <RefinementChips {...filterProps} />
    </View>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`kinds.${kind}`)}
        subtitle={t('designCount', { count: results.length })}
        onExit={() => navigation.goBack()}
      />
      <QueryView query={catalogue} skeleton={<DesignGridSkeleton />}>
        {() => (
          <DesignGrid
            {...gridProps}
            designs={results}
            header={header}
            emptyState={<NoResults search={search} canChangeKind={false} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  banner: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  section: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
  faces: { gap: 0, paddingHorizontal: GUTTER - SPACING.xs },
});
