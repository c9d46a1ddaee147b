import { useEffect, useState, type ReactElement } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { getMediaFault, setMediaFault, type MediaFault } from '@/dev/media/mediaFault';
import { getCurrentStack, getMediaServerUrl } from '@/dev/stack/stack';

export function MediaFaultControl(): ReactElement {
  const serverUrl = getMediaServerUrl(getCurrentStack());
  const [fault, setFault] = useState<MediaFault>('none');
  useEffect(() => void getMediaFault(serverUrl).then(setFault), [serverUrl]);

  return (
    <>
      <Text variant="overline" color="textMuted">
        Photo storage
      </Text>
      <SegmentedControl
        options={[
          { value: 'none', label: 'Works' },
          { value: 'refusal', label: 'Refuses' },
          { value: 'timeout', label: 'Times out' },
        ]}
        value={fault}
        onChange={(value) => void setMediaFault(serverUrl, value).then(() => setFault(value))}
      />
    </>
  );
}
