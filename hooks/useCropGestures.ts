import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Crop, Photo, Size } from '@/domain/photo';
import { adjustCrop, type CropChange } from '@/domain/photoCrop';

interface CropOptions {
  photo: Photo;
  /** The slot's size on screen, in points. */
  slot: Size;
  /** The slot's rotation, in degrees clockwise. */
  rotation: number;
  /** Called after each gesture and each step. */
  onChange: (crop: Crop) => void;
}

interface CropGestures {
  crop: SharedValue<Crop>;
  gesture: ComposedGesture;
  /** Makes a change without a gesture. */
  applyStep: (change: CropChange) => void;
}

export function useCropGestures({ photo, slot, rotation, onChange }: CropOptions): CropGestures {
  const crop = useSharedValue(photo.crop);
  const cosine = Math.cos((rotation * Math.PI) / 180);
  const sine = Math.sin((rotation * Math.PI) / 180);

  function applyChange(change: CropChange): Crop {
    'worklet';
    const nextCrop = adjustCrop({ ...photo, crop: crop.get() }, slot, change);
    crop.set(nextCrop);
    return nextCrop;
  }

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      applyChange({
        offsetX: changeX * cosine + changeY * sine,
        offsetY: changeY * cosine - changeX * sine,
      });
    })
    .onEnd(() => scheduleOnRN(onChange, crop.get()));
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      applyChange({ zoomFactor: scaleChange });
    })
    .onEnd(() => scheduleOnRN(onChange, crop.get()));

  return {
    crop,
    gesture: Gesture.Simultaneous(pan, pinch),
    applyStep: (change) => onChange(applyChange(change)),
  };
}
