import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DURATIONS_MS } from '@/constants/motion';
import type { Design } from '@/domain/design';
import { findBundledDesign } from '@/services/catalogue/bundledDesigns';
import { Paper, type PaperProps } from './Paper';

interface DesignThumbnailProps extends Pick<PaperProps, 'shadow'> {
  design: Design | undefined;
}

export function DesignThumbnail({
  design,
  shadow = 'thumbnail',
}: DesignThumbnailProps): ReactElement {
  return (
    <Paper shadow={shadow}>
      <Image
        source={design && (findBundledDesign(design.id) ?? design).thumbUrl}
        alt=""
        recyclingKey={design?.id}
        transition={DURATIONS_MS.press}
        cachePolicy="memory-disk"
        style={[StyleSheet.absoluteFill, { backgroundColor: design?.placeholderColor }]}
      />
    </Paper>
  );
}
