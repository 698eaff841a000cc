import type { User } from '@traccia/domain/accounts';
import type { Friend } from '@traccia/domain/social';
import { SUSPECT_SPEED_KMH } from '@traccia/domain/tracking';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listChallengeDays, type ChallengeDay } from '../../services/social/challengeDays';
import { useSavedRuns } from '../journal/useSavedRuns';
import { useSavedSessions } from '../journal/useSavedSessions';
import { useFormatters } from '../useFormatters';
import { useFriendList } from './useFriendList';

type NewChallenge =
  | { status: 'loading' }
  | { status: 'failed'; error: Error; retry(): void }
  | {
      status: 'ready';
      friends: Friend[];
      /** The days with a result, latest first. */
      days: ChallengeDay[];
      /** Why the day of the requested session is not among `days`. */
      unusableDayMessage: string | null;
    };

export function useNewChallenge(user: User, sessionId: string | undefined): NewChallenge {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatters();
  const friendList = useFriendList(user);
  const sessions = useSavedSessions();
  const runs = useSavedRuns();
  const days = useMemo(
    () => sessions.data && runs.data && listChallengeDays(sessions.data, runs.data),
    [sessions.data, runs.data],
  );

  if (!friendList.copy || !days) {
    const error = (friendList.copy ? null : friendList.error) ?? sessions.error ?? runs.error;
    const retry = (): void =>
      void Promise.all([friendList.refresh(), sessions.refetch(), runs.refetch()]);
    return error ? { status: 'failed', error, retry } : { status: 'loading' };
  }

  const reason = days.find(({ sessionIds }) =>
    sessionIds.includes(sessionId ?? ''),
  )?.unusableReason;
  const speed = formatSpeed(SUSPECT_SPEED_KMH).text;
  return {
    status: 'ready',
    friends: friendList.copy.value.friends,
    days: days.filter(({ unusableReason }) => unusableReason === null),
    unusableDayMessage: reason ? t(`social.newChallenge.unusableDay.${reason}`, { speed }) : null,
  };
}
