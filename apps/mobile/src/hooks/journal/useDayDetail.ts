import { findPersonalRecords, type PersonalRecord } from '@traccia/domain/journal';
import type { TrailMap } from '@traccia/domain/trailMaps';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionPhoto } from '../../components/session/Photos';
import { capitalizeText } from '../../i18n/dateFormatters';
import type { LoadedDay } from '../../services/journal';
import { useNearbyTrailMaps } from '../track/useNearbyTrailMaps';
import { useCurrentTime } from '../useCurrentTime';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useSavedSessions } from './useSavedSessions';

interface DayDetail {
  title: string;
  subtitle: string;
  timeZone: string;
  photos: SessionPhoto[];
  trailMaps: readonly TrailMap[];
  /** The records that this day holds today. The only day of a journal holds none. */
  records: PersonalRecord[];
  /** Every track is on this phone, and there is a route to play or export. */
  hasRoute: boolean;
  /** A session whose figures can set a challenge. */
  challengeSessionId: string | undefined;
}

function useDaySubtitle({ localDate, sessions }: LoadedDay, timeZone: string): string {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isCurrentYear = formatDate(useCurrentTime(), 'year') === formatDate(localDate, 'year');
  const date = capitalizeText(formatDate(localDate, 'full'));
  const parts = [isCurrentYear ? date : `${date} ${formatDate(localDate, 'year')}`];

  // Segments cover the trimmed sessions, which `startT` and `endT` do not.
  const segments = sessions.flatMap((session) => session.segments);
  if (segments.length > 0) {
    const startT = Math.min(...segments.map((segment) => segment.startT));
    const endT = Math.max(...segments.map((segment) => segment.endT));
    parts.push(`${formatTime(startT, timeZone)}–${formatTime(endT, timeZone)}`);
  }
  if (sessions.length > 1) parts.push(t('journal.day.sessionCount', { count: sessions.length }));
  return parts.join(' · ');
}

export function useDayDetail(day: LoadedDay): DayDetail {
  const { t } = useTranslation();
  const { files } = useServices().platform;
  const { localDate, sessions } = day;
  const { timeZone } = sessions.find(({ resortId }) => resortId === day.resortId) ?? sessions[0]!;
  const route = sessions.find((session) => session.route.length > 0)?.route ?? [];
  const savedSessions = useSavedSessions().data;

  const records = useMemo(() => {
    const hasOtherDay = savedSessions?.some((session) => session.localDate !== localDate);
    const allRecords = savedSessions && hasOtherDay ? findPersonalRecords(savedSessions) : [];
    return allRecords.filter((record) => record.localDate === localDate);
  }, [savedSessions, localDate]);

  return {
    title: day.resortName ?? t('journal.unknownResort'),
    subtitle: useDaySubtitle(day, timeZone),
    timeZone,
    photos: sessions
      .flatMap(({ photos }) => photos)
      .map((photo) => ({ ...photo, uri: photo.path && files.getUri(photo.path) })),
    trailMaps: useNearbyTrailMaps(route[Math.floor(route.length / 2)] ?? null),
    records,
    hasRoute: route.length > 0 && sessions.every(({ recording }) => recording !== null),
    challengeSessionId: sessions.find(
      ({ ineligibleReason, stats }) => ineligibleReason === null && stats.runCount > 0,
    )?.id,
  };
}
