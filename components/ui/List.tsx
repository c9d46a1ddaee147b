import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { GUTTER, SPACING } from '@/constants/layout';

/** Fills the tallest phone with the shortest rows. */
const INITIAL_ROW_COUNT = 14;
/** In screen heights. A mounted row can hold a listener or download an image. */
const WINDOW_SIZE = 5;

interface ListProps<Item> extends Omit<FlatListProps<Item>, 'contentContainerStyle'> {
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
  const list = useRef<FlatList<Item>>(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={list}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: horizontalInset, paddingBottom: bottomInset }}
      {...props}
    />
  );
}
