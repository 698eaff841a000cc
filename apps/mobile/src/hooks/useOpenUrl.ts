import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns a function that opens a URL in another app, and tells the user when none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const { links } = useServices().platform;
  const showToast = useToast();
  return (url) => {
    links.openUrl(url).catch(() => showToast(t('common.errors.link'), 'error'));
  };
}
