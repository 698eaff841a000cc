import type { RankingScope, Standing } from '@traccia/domain/trophy';
import { useTranslation } from 'react-i18next';
import { getCountryName } from '../../i18n/countries';
import { useFormatters } from '../useFormatters';

/** Returns a function that names the user's own ranking of a scope, such as "Kronplatz" or "Italy". */
export function useRankingName(standing: Standing | null): (scope: RankingScope) => string {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const names = {
    resort: standing?.resortName,
    country: standing && getCountryName(standing.countryCode, language),
    world: null,
  };
  return (scope) => names[scope] ?? t(`trophy.scope.${scope}`);
}
