import { useNavigation } from '@react-navigation/native';
import { mergeStats, type RecordMetric, type TrackedDay } from '@traccia/domain/journal';
import { useTranslation } from 'react-i18next';
import { useServices } from '../useServices';
import { useToast } from '../useToast';
import { useUser } from '../useUser';

/** Returns a function that opens the share card of a saved day, or of a record that it holds. */
export function useShareDay(): (day: TrackedDay, recordMetric?: RecordMetric) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { journal } = useServices();
  const user = useUser();
  const showToast = useToast();

  return ({ localDate, resortName, sessions }, recordMetric) => {
    if (!user) return;
    // A suspect session is part of its day, but of no record.
    const sharedSessions = recordMetric ? sessions.filter(({ isSuspect }) => !isSuspect) : sessions;
    const stats = mergeStats(sharedSessions.map((session) => session.stats));
    journal.getDayOutline(user.id, localDate).then(
      (outline) =>
        navigation.navigate('Share', { localDate, resortName, stats, outline, recordMetric }),
      () => showToast(t('common.errors.unknown'), 'error'),
    );
  };
}
