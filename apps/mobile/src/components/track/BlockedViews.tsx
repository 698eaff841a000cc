import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ExplainedBlocker } from '../../hooks/track/useTrack';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useUser';
import { EmptyState, Screen, ScrollContent, TabHeader } from '../ui';
import { SosPill } from './TrackPills';

const BLOCKER_ICONS = {
  permissionDenied: undefined,
  impreciseLocation: 'locate-outline',
  servicesDisabled: 'location-outline',
  trackingFailed: 'warning-outline',
  storageFull: 'server-outline',
} as const;

function BlockedLayout({ onSos, children }: { onSos(): void; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Track')}>
        <SosPill onPress={onSos} />
      </TabHeader>
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

interface BlockerViewProps {
  blocker: ExplainedBlocker;
  onRetry(): void;
  onDismiss(): void;
  onSos(): void;
}

export function BlockerView({
  blocker,
  onRetry,
  onDismiss,
  onSos,
}: BlockerViewProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const action =
    blocker === 'trackingFailed' || blocker === 'storageFull'
      ? { label: t('common.retry'), onPress: onRetry }
      : { label: t('common.openSettings'), onPress: () => void links.openSystemSettings() };
  return (
    <BlockedLayout onSos={onSos}>
      <EmptyState
        icon={BLOCKER_ICONS[blocker]}
        tone="warning"
        title={t(`track.blockers.${blocker}.title`)}
        message={t(`track.blockers.${blocker}.message`)}
        action={action}
        secondaryAction={{ label: t('common.notNow'), onPress: onDismiss }}
      />
    </BlockedLayout>
  );
}

/** Shows nothing of the session, whose owner is not signed in. */
export function OtherAccountView({
  onStop,
  onSos,
}: {
  onStop(): void;
  onSos(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stopAction = { label: t('track.otherAccount.stop'), onPress: onStop };
  const state = useUser()
    ? {
        title: t('track.otherAccount.title'),
        message: t('track.otherAccount.message'),
        action: stopAction,
      }
    : {
        title: t('track.otherAccount.signedOutTitle'),
        message: t('track.otherAccount.signedOutMessage'),
        action: { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') },
        secondaryAction: stopAction,
      };
  return (
    <BlockedLayout onSos={onSos}>
      <EmptyState icon="lock-closed-outline" {...state} />
    </BlockedLayout>
  );
}
