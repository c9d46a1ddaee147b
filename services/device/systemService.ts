import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { getCanonicalTimeZone } from '@/domain/timeZones';
import type { SystemService } from '@/services/services';

export const systemService: SystemService = {
  getRegion: () => getLocales()[0].regionCode,
  getTimeZone: () => getCanonicalTimeZone(getCalendars()[0].timeZone ?? ''),
  openSettings: () => Linking.openSettings(),
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};
