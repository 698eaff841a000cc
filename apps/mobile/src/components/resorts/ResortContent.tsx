import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResourceState } from '../../hooks/useResourceState';
import { spacing } from '../../theme';
import {
  EmptyState,
  ErrorState,
  PullToRefresh,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
  type IconName,
} from '../ui';

interface TabContentProps {
  onRefresh(): Promise<unknown>;
  children: ReactNode;
}

/** The scrolling frame of a resort tab. */
export function TabContent({ onRefresh, children }: TabContentProps): ReactElement {
  return (
    <ScrollContent
      contentContainerStyle={{ paddingTop: spacing.lg }}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    >
      {children}
    </ScrollContent>
  );
}

interface PendingContentProps {
  resource: ResourceState<unknown>;
  /** The heights of the cards that will replace the skeleton. */
  blockHeights: number[];
}

/** The loading or failed state of a resource that has no cached copy. */
export function PendingContent({ resource, blockHeights }: PendingContentProps): ReactElement {
  if (resource.error) return <ErrorState error={resource.error} onRetry={resource.refresh} />;
  return (
    <Skeleton>
      {blockHeights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

interface MissingContentProps {
  tab: 'map' | 'weather' | 'snow' | 'cameras';
  icon: IconName;
  onRefresh(): void;
}

/** The state of content that the resort has not published. */
export function MissingContent({ tab, icon, onRefresh }: MissingContentProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t(`resorts.${tab}.emptyTitle`)}
      message={t(`resorts.${tab}.emptyMessage`)}
      action={{ label: t('resorts.refresh'), onPress: onRefresh }}
    />
  );
}
