import type { ReactElement } from 'react';
import { PeopleSkeleton } from '@/components/guests/PeopleSkeleton';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { RADII } from '@/constants/layout';

export function ToolSkeleton(): ReactElement {
  return (
    <ScrollBody>
      <SkeletonBlock height={116} radius={RADII.lg} />
      <PeopleSkeleton />
    </ScrollBody>
  );
}
