import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface AspectFitProps {
  aspectRatio: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills the available space and centres in it the largest box of `aspectRatio` that fits. */
export function AspectFit({ aspectRatio, style, children }: AspectFitProps): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      style={[styles.space, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width, layout.height * aspectRatio))
      }
    >
      <View style={[styles.box, { width, height: width / aspectRatio }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
