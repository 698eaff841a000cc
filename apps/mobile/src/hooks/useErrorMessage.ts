import { useTranslation } from 'react-i18next';
import { ApiError } from '../services/api/ApiError';

/** Returns a function that describes any failure in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (!(error instanceof ApiError)) return t('common.errors.unknown');
    if (error.kind === 'network' || error.kind === 'timeout')
      return t(`common.errors.${error.kind}`);
    return t(error.status === 429 ? 'common.errors.rateLimited' : 'common.errors.server');
  };
}
