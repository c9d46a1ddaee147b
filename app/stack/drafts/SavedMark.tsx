import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconLabel } from '@/components/ui/IconLabel';
import { isUnedited, type Draft } from '@/domain/draft';
import { useHasSaveFailed } from '@/hooks/useDrafts';

export function SavedMark({ draft }: { draft: Draft }): ReactElement | null {
  const { t } = useTranslation('editor');
  if (useHasSaveFailed() || isUnedited(draft)) return null;
  return <IconLabel icon={CheckIcon} label={t('saved')} variant="caption" />;
}
