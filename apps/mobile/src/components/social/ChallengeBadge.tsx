import type { Challenge } from '@traccia/domain/social';
import { HOUR_MS } from '@traccia/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Badge } from '../ui';

function TimeLeftBadge({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const hourCount = Math.max(1, Math.ceil((Date.parse(expiresAt) - useCurrentTime()) / HOUR_MS));
  const label =
    hourCount < 24
      ? t('social.challenges.hoursLeft', { count: hourCount })
      : t('social.challenges.daysLeft', { count: Math.round(hourCount / 24) });
  return <Badge tone="warning" label={label} />;
}

export function ChallengeBadge({ challenge }: { challenge: Challenge }): ReactElement {
  const { t } = useTranslation();
  const { state, pins, expiresAt } = challenge;
  if (state === 'open') return <TimeLeftBadge expiresAt={expiresAt} />;
  const label =
    pins > 0 ? t('social.challenges.wonPins', { pins }) : t(`social.challenges.${state}`);
  return <Badge tone={state === 'won' ? 'success' : 'neutral'} label={label} />;
}
