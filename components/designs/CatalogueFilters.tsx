import GiftIcon from 'lucide-react-native/icons/gift';
import HeartIcon from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Carousel } from '@/components/ui/Carousel';
import { Chip } from '@/components/ui/Chip';
import { Tabs } from '@/components/ui/Tabs';
import { SPACING } from '@/constants/layout';
import type { Design } from '@/domain/design';
import {
  DESIGN_CATEGORIES,
  DESIGN_KINDS,
  DESIGN_SUBCATEGORIES,
  type DesignCategory,
} from '@/domain/designCategories';
import type { BrowserFilter } from '@/hooks/useCatalogueSearch';
import { CATEGORY_ICONS } from './categoryIcons';

/** Leaves part of the previous chip visible when the selected one is scrolled into view. */
const SCROLL_MARGIN = 96;

const TOGGLES = [
  { name: 'isFree', labelKey: 'free', icon: GiftIcon },
  { name: 'hasPhoto', labelKey: 'photo', icon: ImageIcon },
  { name: 'isFavorite', labelKey: 'favorites', icon: HeartIcon },
] as const;

interface FilterProps {
  /** Only the values that these designs have are offered. */
  designs: Design[];
  filter: BrowserFilter;
  onChange: (filter: BrowserFilter) => void;
}

export function KindTabs({ designs, filter, onChange }: FilterProps): ReactElement | null {
  const { t } = useTranslation('catalogue');
  const kinds = DESIGN_KINDS.filter((kind) => designs.some((design) => design.kind === kind));
  if (kinds.length < 2) return null;
  return (
    <Tabs
      options={kinds.map((kind) => ({ value: kind, label: t(`kinds.${kind}`) }))}
      value={filter.kind}
      onChange={(kind) =>
        onChange({ ...filter, kind, category: undefined, subcategory: undefined })
      }
    />
  );
}

export function CategoryChips({ designs, filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const carousel = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<DesignCategory, number>>>({});
  const selectedOffset = (filter.category && offsets[filter.category]) ?? 0;
  const categories = useMemo(() => {
    const offered = new Set(designs.map(({ kind, category }) => kind === filter.kind && category));
    return DESIGN_CATEGORIES.filter((category) => offered.has(category));
  }, [designs, filter.kind]);
  const selectCategory = (category?: DesignCategory): void =>
    onChange({ ...filter, category, subcategory: undefined });

  useEffect(() => {
    carousel.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <Carousel ref={carousel} role="radiogroup" contentContainerStyle={styles.chips}>
      <Chip
        label={t('allCategories')}
        isSelected={!filter.category}
        onPress={() => selectCategory()}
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

/** The switches for free, photo and favourite designs, and the subdivisions of the category. */
export function RefinementChips({ designs, filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const subcategories = useMemo(() => {
    const offered = new Set(
      designs.map(
        ({ kind, category, subcategory }) =>
          kind === filter.kind && category === filter.category && subcategory,
      ),
    );
    return DESIGN_SUBCATEGORIES.filter((subcategory) => offered.has(subcategory));
  }, [designs, filter.kind, filter.category]);

  return (
    <View>
      {subcategories.length > 1 && (
        <Carousel>
          {subcategories.map((subcategory) => (
            <Chip
              key={subcategory}
              role="checkbox"
              label={t(`subcategories.${subcategory}`)}
              isSelected={subcategory === filter.subcategory}
              onPress={() =>
                onChange({
                  ...filter,
                  subcategory: subcategory === filter.subcategory ? undefined : subcategory,
                })
              }
            />
          ))}
        </Carousel>
      )}
      <Carousel>
        {TOGGLES.map(({ name, labelKey, icon }) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`filters.${labelKey}`)}
            icon={icon}
            isSelected={filter[name] ?? false}
            onPress={() => onChange({ ...filter, [name]: !filter[name] })}
          />
        ))}
      </Carousel>
    </View>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: SPACING.sm } });
