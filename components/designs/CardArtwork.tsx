import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_SIZE } from '@/domain/design';
import { getBoxStyle } from './boxStyle';
import { CardTextLayer, type CardTextLayerProps } from './CardTextLayer';
import { Paper, type PaperProps } from './Paper';

export interface CardArtworkProps extends CardTextLayerProps, Pick<PaperProps, 'shadow'> {
  /** Drawn in the design's photo slot, if it has one. */
  photoView?: ReactNode;
}

/** A design's bitmap with live text over it. It takes the width of its parent. */
export function CardArtwork({ shadow, photoView, ...textProps }: CardArtworkProps): ReactElement {
  const { designId, artUrl, placeholderUri, altText, photoSlot } = textProps.template;
  return (
    <Paper shadow={shadow}>
      <Image
        source={artUrl}
        placeholder={{ uri: placeholderUri }}
        placeholderContentFit="fill"
        accessible
        alt={[altText, ...Object.values(textProps.text)].filter(Boolean).join('. ')}
        recyclingKey={designId}
        cachePolicy="memory-disk"
        style={StyleSheet.absoluteFill}
      />
      {photoSlot && (
        <>
          <View
            style={[
              styles.photoSlot,
              getBoxStyle(photoSlot.box, CARD_SIZE),
              { transform: [{ rotate: `${photoSlot.rotation}deg` }] },
            ]}
          >
            {photoView}
          </View>
          <Image
            source={photoSlot.overlayUrl}
            alt=""
            recyclingKey={designId}
            cachePolicy="memory-disk"
            style={StyleSheet.absoluteFill}
          />
        </>
      )}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {/* `useFonts` loads only the fonts of its first render. */}
        <CardTextLayer key={designId} {...textProps} />
      </View>
    </Paper>
  );
}

const styles = StyleSheet.create({ photoSlot: { overflow: 'hidden' } });
