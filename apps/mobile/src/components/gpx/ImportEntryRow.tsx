import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportEntry } from '../../hooks/gpx/useGpxImport';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ui';

interface ImportEntryRowProps {
  entry: ImportEntry;
  onOpenDay(localDate: string): void;
}

export function ImportEntryRow({ entry, onOpenDay }: ImportEntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatHeight } = useFormatters();
  if (entry.status === 'failed') {
    return (
      <ListRow
        icon="alert-circle"
        tone="error"
        title={entry.fileName}
        isTitleTruncated
        subtitle={t(`gpx.failures.${entry.reason}`)}
      />
    );
  }

  const date = formatDate(entry.localDate, 'dayMonthYear');
  const openDay = (): void => onOpenDay(entry.localDate);
  if (entry.status === 'duplicate') {
    return (
      <ListRow
        icon="copy-outline"
        tone="neutral"
        title={entry.fileName}
        isTitleTruncated
        subtitle={t('gpx.duplicate', { date })}
        onPress={openDay}
      />
    );
  }
  const { runCount, verticalM } = entry.stats;
  return (
    <ListRow
      icon="checkmark"
      tone="success"
      title={entry.resortName ?? t('journal.unknownResort')}
      subtitle={t('gpx.imported', {
        date,
        count: runCount,
        vertical: formatHeight(verticalM).text,
      })}
      onPress={openDay}
    />
  );
}
