import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  compareSession,
  createRouteOutline,
  type SessionComparison,
} from '@traccia/domain/journal';
import { getLocalDate } from '@traccia/domain/time';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionPhoto } from '../../components/session/Photos';
import type { SessionRoute } from '../../components/session/sessionRoutes';
import type { RootScreenProps } from '../../navigation/routes';
import { findLocalIneligibleReason } from '../../services/journal';
import { useIsJournalRestored } from '../journal/useIsJournalRestored';
import { useSavedSessions } from '../journal/useSavedSessions';
import type { DaySession } from '../trophy/useDayPins';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import type { StoppedSession } from './useStoppedSession';

export interface SummaryControls {
  routes: SessionRoute[];
  photos: SessionPhoto[];
  localDate: string;
  /** This session and the saved ones of its date, since pins are counted per day. */
  daySessions: DaySession[];
  /** `null` until the journal has been read, and for a session whose figures prove nothing. */
  comparison: SessionComparison | null;
  /** False for a session without a route, which can only be discarded. */
  canSave: boolean;
  canChallenge: boolean;
  pendingAction: 'save' | 'challenge' | 'discard' | null;
  hasSaveFailed: boolean;
  hasDiscardFailed: boolean;
  save(): void;
  discard(): void;
  share(): void;
  /** A challenge's target comes from a saved session, so this saves first. */
  challenge(): void;
  openTrim(): void;
}

export function useSessionSummary({ session, summary }: StoppedSession): SummaryControls {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'SessionSummary'>['navigation']>();
  const showToast = useToast();
  const { recorder, platform } = useServices();
  const { data: savedSessions, refetch: refetchSavedSessions } = useSavedSessions();
  // A new phone does not know the user's records until it has downloaded the journal.
  const isJournalComplete = useIsJournalRestored().data;
  const { analysis, recording, resortName, timeZone } = summary;
  const { stats, resortId, isSuspect } = analysis;
  const localDate = getLocalDate(recording.startT, timeZone);
  const { hasMockLocation } = session;
  const ineligibleReason = findLocalIneligibleReason({
    ...summary,
    hasMockLocation,
    source: 'recorded',
  });
  const isCredible = stats.runCount > 0 && ineligibleReason === null;
  const { startT, endT } = recording;
  const journalSession = {
    id: session.id,
    startT,
    endT,
    localDate,
    resortId,
    resortName,
    stats,
    isSuspect,
  };
  const comparison =
    savedSessions && isJournalComplete && isCredible
      ? compareSession(journalSession, savedSessions)
      : null;

  const otherDaySessions = (savedSessions ?? []).filter(
    (saved) => saved.localDate === localDate && saved.id !== session.id,
  );

  const saving = useMutation({
    mutationFn: (_action: 'save' | 'challenge') => recorder.save(),
    onSuccess: async ({ sessionId }, action) => {
      // The next screen reads this query, and must not open on the list without the new session.
      await refetchSavedSessions();
      platform.haptics.play('success');
      showToast(t('session.summary.saved'));
      navigation.popTo('Tabs', { screen: 'Journal' });
      if (action === 'challenge') navigation.navigate('NewChallenge', { sessionId });
    },
  });
  const discarding = useMutation({
    mutationFn: () => recorder.discard(),
    onSuccess: () => navigation.popTo('Tabs', { screen: 'Track' }),
  });

  function getPendingAction(): SummaryControls['pendingAction'] {
    if (discarding.isPending || discarding.isSuccess) return 'discard';
    return saving.isPending || saving.isSuccess ? saving.variables : null;
  }

  return {
    routes: useMemo(() => [analysis], [analysis]),
    photos: session.photos.map((photo) => ({ ...photo, uri: platform.files.getUri(photo.path) })),
    localDate,
    daySessions: [...otherDaySessions, { ...journalSession, ineligibleReason, synced: false }],
    comparison,
    canSave: analysis.route.length > 0,
    canChallenge: isCredible,
    pendingAction: getPendingAction(),
    hasSaveFailed: saving.isError,
    hasDiscardFailed: discarding.isError,
    save: () => saving.mutate('save'),
    challenge: () => saving.mutate('challenge'),
    discard: () => discarding.mutate(),
    share: () =>
      navigation.navigate('Share', {
        localDate,
        resortName,
        stats,
        outline: createRouteOutline(analysis),
      }),
    openTrim: () => navigation.navigate('TrimSession'),
  };
}
