import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '@/components/ui/Tile';

export function PlanEventPrompt({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('events');
  return (
    <TileGrid>
      <Tile
        title={t('planPrompt.title')}
        caption={t('planPrompt.caption')}
        icon={CalendarPlusIcon}
        tone="lilac"
        onPress={onPress}
      />
    </TileGrid>
  );
}
