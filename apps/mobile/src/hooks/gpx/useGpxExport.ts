import { writeGpx } from '@traccia/domain/trackFiles';
import { useTranslation } from 'react-i18next';
import type { LoadedDay } from '../../services/journal';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that opens the share sheet with a day as a GPX file. It never rejects. */
export function useGpxExport(): (day: LoadedDay) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices().platform;
  const showToast = useToast();

  return async ({ localDate, resortName, sessions }) => {
    const recordings = sessions.flatMap(({ recording }) => recording ?? []);
    if (recordings.length < sessions.length) return showToast(t('gpx.exportIncomplete'), 'error');
    try {
      await sharing.shareTextFile({
        name: `traccia-${localDate}.gpx`,
        mimeType: 'application/gpx+xml',
        text: writeGpx(`${resortName ?? t('journal.unknownResort')} ${localDate}`, recordings),
      });
    } catch {
      showToast(t('gpx.exportFailed'), 'error');
    }
  };
}
