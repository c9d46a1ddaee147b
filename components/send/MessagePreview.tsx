import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { CHANNELS, type Channel } from '@/domain/contactChannels';
import { EmailPreview, type PreviewProps } from './EmailPreview';
import { SmsPreview } from './SmsPreview';

export function MessagePreview({
  initialChannel,
  ...previewProps
}: PreviewProps & { initialChannel: Channel }): ReactElement {
  const { t } = useTranslation(['send', 'common']);
  const [channel, setChannel] = useState(initialChannel);
  return (
    <>
      <SectionHeader title={t('preview.title')}>
        <SegmentedControl
          options={CHANNELS.map((value) => ({ value, label: t(`common:channels.${value}`) }))}
          value={channel}
          onChange={setChannel}
        />
      </SectionHeader>
      {channel === 'email' ? <EmailPreview {...previewProps} /> : <SmsPreview {...previewProps} />}
    </>
  );
}
