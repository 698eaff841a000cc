import type { TrophySeason } from '@traccia/domain/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { Notice } from '../ui';

export function NextSeasonNotice({ season }: { season: TrophySeason | null }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const message = season
    ? t('trophy.season.next', {
        name: season.name,
        date: formatDate(Date.parse(season.startsAt), 'dayMonthYear'),
      })
    : t('trophy.season.nextUnknown');
  return <Notice tone="primary" icon="calendar-outline" message={message} />;
}
