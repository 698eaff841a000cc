import { sumPins } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayPins, type DaySession } from '../../hooks/trophy/useDayPins';
import { Badge } from '../ui';

interface PinsBadgeProps {
  localDate: string;
  sessions: readonly DaySession[];
}

/** The day's pin total, which the card further down explains. */
export function PinsBadge({ localDate, sessions }: PinsBadgeProps): ReactElement | null {
  const { t } = useTranslation();
  const forecast = useDayPins(localDate, sessions);
  const count = forecast ? sumPins(forecast) : 0;
  return count > 0 ? (
    <Badge tone="gold" icon="ribbon-outline" label={t('session.summary.pins', { count })} />
  ) : null;
}
