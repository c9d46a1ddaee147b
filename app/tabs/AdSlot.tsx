import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MainNavigation } from '@/app/navigation/routes';
import { AdBanner } from '@/components/ads/AdBanner';
import { AppIcon } from '@/components/brand/Wren';
import { Avatar } from '@/components/ui/Avatar';
import { ReportSheet } from '@/components/ui/ReportSheet';
import { SPACING } from '@/constants/layout';
import { AD_REPORT_REASONS } from '@/domain/ad';
import { useAd, useReportAd } from '@/hooks/useAds';
import { useIsKeyboardVisible, useTabBarInset } from '@/hooks/useBottomInset';
import { useLinks } from '@/hooks/useLinks';
import { useTheme } from '@/hooks/useTheme';
import { showToast } from '@/stores/toastStore';

const LOGO_SIZE = 30;

function AdReportSheet({ adId, onClose }: { adId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation('ads');

  const report = useReportAd(adId, () => {
    onClose();
    showToast({ message: t('report.thanks') });
  });

  return (
    <ReportSheet
      title={t('report.title')}
      submitLabel={t('report.submit')}
      options={AD_REPORT_REASONS.map((value) => ({ value, title: t(`report.reasons.${value}`) }))}
      action={report}
      onSubmit={report.run}
      onClose={onClose}
    />
  );
}

/** Sits below a tab's content and extends behind the tab bar, so that it covers nothing. */
export function AdSlot(): ReactElement {
  const { t } = useTranslation('ads');
  const navigation = useNavigation<MainNavigation>();
  const { colors } = useTheme();
  const { openUrl } = useLinks();
  const ad = useAd();
  const paddingBottom = useTabBarInset() - SPACING.md;
  const isKeyboardVisible = useIsKeyboardVisible();
  const [reportedAdId, setReportedAdId] = useState<string | null>(null);

  return (
    <View
      style={[
        styles.slot,
        { borderColor: colors.divider, paddingBottom },
        isKeyboardVisible && styles.hidden,
      ]}
    >
      {ad ? (
        <AdBanner
          {...ad}
          logo={<Avatar name={ad.advertiser} size={LOGO_SIZE} />}
          onPress={() => openUrl(ad.url)}
          onReport={() => setReportedAdId(ad.id)}
        />
      ) : (
        <AdBanner
          {...t('upgrade', { returnObjects: true })}
          logo={<AppIcon size={LOGO_SIZE} />}
          onPress={() => navigation.navigate('Paywall', { feature: 'noAds' })}
        />
      )}
      {reportedAdId !== null && (
        <AdReportSheet adId={reportedAdId} onClose={() => setReportedAdId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { borderTopWidth: 1, paddingTop: SPACING.xs },
  hidden: { display: 'none' },
});
