import { useTranslation } from 'react-i18next';
import { social } from '../../i18n/en/social';
import { getErrorCode } from '../../services/api/ApiError';
import { useErrorMessage } from '../useErrorMessage';

interface SocialErrorMessages {
  getErrorMessage(error: unknown): string;
  getCodeMessage(code: string): string;
}

function hasMessage(code: string | null): code is keyof typeof social.errors {
  return code !== null && code in social.errors;
}

/** Describes the refusals of the friend and challenge routes in the user's words. */
export function useSocialErrorMessages(): SocialErrorMessages {
  const { t } = useTranslation();
  const getGenericMessage = useErrorMessage();
  return {
    getErrorMessage: (error) => {
      const code = getErrorCode(error);
      return hasMessage(code) ? t(`social.errors.${code}`) : getGenericMessage(error);
    },
    getCodeMessage: (code) =>
      t(hasMessage(code) ? `social.errors.${code}` : 'common.errors.unknown'),
  };
}
