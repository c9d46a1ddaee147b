import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListCell } from './ListCell';

/** A few rows on one surface. A long list uses `List` with `ListCell`. */
export function ListGroup({
  hasLeading,
  children,
}: {
  hasLeading?: boolean;
  children: ReactNode;
}): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <ListCell index={index} itemCount={rows.length} hasLeading={hasLeading}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}
