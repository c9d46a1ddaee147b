import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import appIcon from '@/assets/icon.png';
import wren from '@/assets/wren.png';

const WREN_ASPECT_RATIO = 5 / 4;
const ICON_RADIUS_RATIO = 0.225;

export function Wren({
  width,
  tintColor,
}: {
  width: DimensionValue;
  tintColor?: string;
}): ReactElement {
  return (
    <Image
      source={wren}
      alt=""
      tintColor={tintColor}
      style={{ width, aspectRatio: WREN_ASPECT_RATIO }}
    />
  );
}

export function AppIcon({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={appIcon}
      alt=""
      style={{ width: size, height: size, borderRadius: size * ICON_RADIUS_RATIO }}
    />
  );
}
