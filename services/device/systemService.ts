import Constants from 'expo-constants';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { getCanonicalTimeZone } from '@/domain/timeZones';
import type { SystemService } from '@/services/services';

export const systemService: SystemService = {
  getRegion: () => getLocales()[0].regionCode,
  getTimeZone: () => getCanonicalTimeZone(getCalendars()[0].timeZone ?? ''),
  appVersion: Constants.expoConfig?.version ?? '',
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success),
};
