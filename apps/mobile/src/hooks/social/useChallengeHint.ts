import type { Challenge } from '@traccia/domain/social';
import { CHALLENGE_PINS, getSeasonStatus } from '@traccia/domain/trophy';
import { useTranslation } from 'react-i18next';
import { useTrophyCalendar } from '../trophy/trophyQueries';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useUser } from '../useUser';
import { useChallengeFormatters } from './useChallengeFormatters';

function useCanEarnPins(): boolean {
  const { clock } = useServices().platform;
  const isJoined = useUser()?.trophyJoined ?? false;
  const seasons = useTrophyCalendar().copy?.value.seasons ?? [];
  return isJoined && seasons.some((season) => getSeasonStatus(season, clock.getTime()) === 'open');
}

/** What has to happen next in an open challenge. */
export function useChallengeHint(challenge: Challenge): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatValue } = useChallengeFormatters();
  const keySuffix = useCanEarnPins() ? 'Pins' : '';
  const { role, opponent, metric, targetValue, responseValue, expiresAt } = challenge;

  if (role === 'sender') {
    const date = formatDate(Date.parse(expiresAt), 'full');
    return t('social.challenges.waitingFor', { username: opponent.username, date });
  }
  const pins = CHALLENGE_PINS;
  if (metric === 'slopeTime' && responseValue !== null) {
    const seconds = Math.floor(responseValue - targetValue) + 1;
    return t(`social.challenges.skiFaster${keySuffix}`, { seconds, pins });
  }
  const value = formatValue(metric, targetValue, responseValue).text;
  return t(`social.challenges.beatValue${keySuffix}`, { value, pins });
}
