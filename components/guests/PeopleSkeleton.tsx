import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ListCell } from '@/components/ui/ListCell';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { SIZES } from '@/constants/layout';

const NAME_WIDTHS = ['50%', '38%', '56%', '44%', '52%'] as const;

export function PeopleSkeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Skeleton style={style}>
      {NAME_WIDTHS.map((width, index) => (
        <ListCell key={width} index={index} itemCount={NAME_WIDTHS.length}>
          <Row gap="md" style={styles.row}>
            <SkeletonBlock width={SIZES.avatar} height={SIZES.avatar} />
            <Column fill gap="sm">
              <SkeletonBlock width={width} />
              <SkeletonBlock width="68%" height={9} />
            </Column>
          </Row>
        </ListCell>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ row: { height: SIZES.listRow, paddingHorizontal: 14 } });
