import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../ui';

export function TrophySkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={190} />
      <SkeletonRows rowCount={5} />
    </Skeleton>
  );
}
