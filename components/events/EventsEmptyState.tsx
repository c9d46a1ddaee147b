import ArrowRightIcon from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORY_ICONS } from '@/components/designs/categoryIcons';
import { EmptyStateIllustration } from '@/components/designs/EmptyStateIllustration';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { MessageText } from '@/components/ui/Message';
import { Column } from '@/components/ui/Stack';
import { Tile, TileGrid } from '@/components/ui/Tile';
import type { DesignCategory } from '@/domain/designCategories';

const DESIGN_IDS = { left: 'over-the-moon', center: 'woodland-tea', right: 'unicorn-tale' };

const SHORTCUTS = [
  { category: 'birthday', tone: 'coral' },
  { category: 'babyShower', tone: 'turquoise' },
  { category: 'wedding', tone: 'lilac' },
  { category: 'holiday', tone: 'orange' },
] as const;

interface EventsEmptyStateProps {
  onBrowse: () => void;
  onSelectCategory: (category: DesignCategory) => void;
}

export function EventsEmptyState({
  onBrowse,
  onSelectCategory,
}: EventsEmptyStateProps): ReactElement {
  const { t } = useTranslation(['events', 'catalogue']);
  return (
    <Column gap="lg" style={styles.content}>
      <EmptyStateIllustration designIds={DESIGN_IDS} />
      <Entrance>
        <MessageText title={t('empty.title')} message={t('empty.message')} />
      </Entrance>
      <Entrance staggerIndex={1}>
        <TileGrid>
          {SHORTCUTS.map(({ category, tone }) => (
            <Tile
              key={category}
              title={t(`catalogue:categories.${category}`)}
              caption={t(`empty.captions.${category}`)}
              icon={CATEGORY_ICONS[category]}
              tone={tone}
              onPress={() => onSelectCategory(category)}
            />
          ))}
        </TileGrid>
      </Entrance>
      <Entrance staggerIndex={2}>
        <Button label={t('empty.browse')} trailingIcon={ArrowRightIcon} onPress={onBrowse} />
      </Entrance>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
