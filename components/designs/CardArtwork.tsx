import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardTextLayer, type CardTextLayerProps } from './CardTextLayer';
import { Paper, type PaperProps } from './Paper';

export type CardArtworkProps = CardTextLayerProps & Pick<PaperProps, 'shadow'>;

/** A design's bitmap with live text over it. It takes the width of its parent. */
export function CardArtwork({ shadow, ...textProps }: CardArtworkProps): ReactElement {
  const { designId, artUrl, altText } = textProps.template;
  return (
    <Paper shadow={shadow}>
      <Image
        source={artUrl}
        alt={altText}
        recyclingKey={designId}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* `useFonts` loads only the fonts of its first render. */}
        <CardTextLayer key={designId} {...textProps} />
      </View>
    </Paper>
  );
}
