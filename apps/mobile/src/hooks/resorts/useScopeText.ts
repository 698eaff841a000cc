import type { DangerRating, ElevationBound } from '@traccia/domain/conditions';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

type Scope = Omit<DangerRating, 'dangerLevel'>;

/** Returns a function that words where and when a rating applies: "above 2,200 m, in the morning". */
export function useScopeText(): (scope: Scope) => string {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();

  function formatBound(bound: NonNullable<ElevationBound>): string {
    return bound === 'treeline' ? t('resorts.safety.treeline') : formatHeight(bound).text;
  }

  function formatElevation({ lowerBound, upperBound }: Scope): string {
    if (lowerBound !== null && upperBound !== null) {
      return t('resorts.safety.between', {
        lower: formatBound(lowerBound),
        upper: formatBound(upperBound),
      });
    }
    if (lowerBound !== null) return t('resorts.safety.above', { bound: formatBound(lowerBound) });
    if (upperBound !== null) return t('resorts.safety.below', { bound: formatBound(upperBound) });
    return t('resorts.safety.allElevations');
  }

  return (scope) =>
    scope.period === 'allDay'
      ? formatElevation(scope)
      : `${formatElevation(scope)}, ${t(`resorts.safety.periods.${scope.period}`)}`;
}
