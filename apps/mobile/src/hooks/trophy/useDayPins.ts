import type { SessionStats } from '@traccia/domain/tracking';
import {
  forecastDayPins,
  isWithinSeason,
  type DayPinsForecast,
  type PinCandidate,
} from '@traccia/domain/trophy';
import { useUser } from '../useUser';
import { usePinDays, useTrophyCalendar } from './trophyQueries';

export interface DaySession extends Omit<PinCandidate, 'verticalM'> {
  stats: Pick<SessionStats, 'verticalM'>;
}

/** Returns `null` until the seasons are known, and while the day's pins first load. */
export function useDayPins(
  localDate: string,
  sessions: readonly DaySession[],
): DayPinsForecast | null {
  const hasJoined = useUser()?.trophyJoined ?? false;
  const seasons = useTrophyCalendar().copy?.value.seasons;
  const season =
    seasons?.find((candidate) => sessions.some((session) => isWithinSeason(session, candidate))) ??
    null;
  const pinDays = usePinDays(
    hasJoined && season ? season.id : null,
    sessions.filter(({ synced }) => synced).map(({ id }) => id),
  );
  if (pinDays.isLoading) return null;
  if (!seasons && !sessions.every(({ ineligibleReason }) => ineligibleReason)) return null;

  // Only an answer that covers the upload can show that an uploaded session earned nothing.
  const hasCurrentAnswer = pinDays.data !== undefined && !pinDays.isPlaceholderData;
  return forecastDayPins({
    sessions: sessions.map((session) => ({
      ...session,
      verticalM: session.stats.verticalM,
      synced: session.synced && hasCurrentAnswer,
    })),
    season,
    hasJoined,
    confirmedDay: pinDays.data?.find((day) => day.localDate === localDate) ?? null,
  });
}
