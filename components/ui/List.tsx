import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { GUTTER, SPACING } from '@/constants/layout';

interface ListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  bottomInset?: number;
  horizontalInset?: number;
}

/** A virtualised list. */
export function List<Item extends { id: string }>({
  scrollResetKey,
  bottomInset = SPACING.lg,
  horizontalInset = GUTTER,
  ...props
}: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      keyExtractor={(item) => item.id}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: horizontalInset, paddingBottom: bottomInset }}
      {...props}
    />
  );
}
