import { useNavigation } from '@react-navigation/native';
import type { DesignTarget, MainNavigation } from '@/app/navigation/routes';
import type { Design } from '@/domain/design';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useHasPaidAccess } from '@/hooks/useEntitlement';
import { useStoredItem } from '@/hooks/useItems';

/** Returns what each stacked screen with a grid of designs passes to it. */
export function useDesignGridProps(target: DesignTarget | undefined): {
  isSubscribed: boolean;
  bottomInset: number;
  onSelect: (design: Design) => void;
} {
  const navigation = useNavigation<MainNavigation>();
  return {
    isSubscribed: useHasPaidAccess(useStoredItem(target?.editor ? target.targetId : undefined)),
    bottomInset: useBottomInset(),
    onSelect: ({ id }) => navigation.navigate('DesignPreview', { designId: id, target }),
  };
}
