import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Carousel } from '@/components/ui/Carousel';
import { Chip } from '@/components/ui/Chip';
import { Tabs } from '@/components/ui/Tabs';
import { SPACING } from '@/constants/layout';
import type { CatalogueFilter } from '@/domain/catalogueSearch';
import type { Design } from '@/domain/design';
import { DESIGN_CATEGORIES, DESIGN_KINDS, type DesignCategory } from '@/domain/designCategories';
import { CATEGORY_ICONS } from './categoryIcons';

/** Leaves part of the previous chip visible when the selected one is scrolled into view. */
const SCROLL_MARGIN = 96;

export interface FilterProps {
  /** Only the values that these designs have are offered. */
  designs: Design[];
  filter: CatalogueFilter;
  onChange: (filter: CatalogueFilter) => void;
}

export function KindTabs({ designs, filter, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation('catalogue');
  const kinds = DESIGN_KINDS.filter((kind) => designs.some((design) => design.kind === kind));
  if (kinds.length < 2) return null;
  return (
    <Tabs
      options={kinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
      value={filter.kind}
      onChange={(kind) => onChange({ kind, category: null, collection: null })}
    />
  );
}

export function CategoryChips({ designs, filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const carousel = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<DesignCategory, number>>>({});
  const selectedOffset = (filter.category && offsets[filter.category]) ?? 0;
  const categories = DESIGN_CATEGORIES.filter((category) =>
    designs.some((design) => design.kind === filter.kind && design.category === category),
  );
  const selectCategory = (category: DesignCategory | null): void =>
    onChange({ ...filter, category, collection: null });

  useEffect(() => {
    carousel.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <Carousel ref={carousel} role="radiogroup" contentContainerStyle={styles.chips}>
      <Chip
        label={t('allCategories')}
        isSelected={!filter.category}
        onPress={() => selectCategory(null)}
      />
      {categories.map((category) => (
        <View
          key={category}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets((previous) => ({ ...previous, [category]: layout.x }))
          }
        >
          <Chip
            label={t(`categories.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === filter.category}
            onPress={() => selectCategory(category)}
          />
        </View>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: SPACING.sm } });
