import type { Friend } from '@traccia/domain/social';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import { useUser } from '../useUser';

/** Where the friend is or was. `undefined` for a user who does not share, and so learns nothing. */
export function useFriendStatus({ location, isLocationShared }: Friend): string | undefined {
  const { t } = useTranslation();
  const { formatAge, formatRecentTime } = useFormatters();
  if (!useUser()?.shareLocation) return undefined;
  if (!location)
    return t(isLocationShared ? 'social.friends.noPosition' : 'social.friends.notSharing');

  const resort = location.resortName;
  const seenT = Date.parse(location.seenAt);
  return location.point
    ? t('social.friends.seenAt', { resort, time: formatAge(seenT) })
    : t('social.friends.lastSeenAt', { resort, time: formatRecentTime(seenT) });
}
