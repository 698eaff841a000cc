import { useTranslation } from 'react-i18next';
import { capitalizeText } from '../../i18n/dateFormatters';
import type { SessionSummary } from '../../store/recordingStore';
import { useFormatters } from '../useFormatters';

/** "Zoncolan" and "Sunday 22 December · 08:53–16:19". */
export function useSummaryHeading({ recording, resortName, timeZone }: SessionSummary): {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { startT, endT } = recording.trim ?? recording;
  const date = capitalizeText(formatDate(recording.startT, 'full', timeZone));
  return {
    title: resortName ?? t('session.untitled'),
    subtitle: `${date} · ${formatTime(startT, timeZone)}–${formatTime(endT, timeZone)}`,
  };
}
