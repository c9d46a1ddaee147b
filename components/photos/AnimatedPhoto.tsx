import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { DEFAULT_CROP, type Photo, type Size } from '@/domain/photo';
import { getPhotoBox } from '@/domain/photoCrop';
import { usePhotoUri } from '@/hooks/usePhotos';

interface AnimatedPhotoProps {
  photo: Photo;
  /** Replaces `photo.crop`. */
  crop: SharedValue<Photo['crop']>;
  /** The size of the parent view, in points. */
  slot: Size;
}

/** Like `CroppedPhoto`, but it follows a gesture on the UI thread, with no layout pass. */
export function AnimatedPhoto({ photo, crop, slot }: AnimatedPhotoProps): ReactElement {
  const uri = usePhotoUri(photo.key);
  const { width, height } = getPhotoBox({ ...photo, crop: DEFAULT_CROP }, slot);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = getPhotoBox({ ...photo, crop: crop.get() }, slot);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: crop.get().zoom }] };
  });

  return (
    <Animated.View style={[styles.photo, { width, height }, animatedStyle]}>
      <Image
        source={uri}
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ photo: { position: 'absolute', transformOrigin: 'left top' } });
