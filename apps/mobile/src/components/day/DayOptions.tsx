import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpxExport } from '../../hooks/gpx/useGpxExport';
import type { LoadedDay } from '../../services/journal';
import { CardGroup, IconButton, ListRow, Sheet } from '../ui';

interface DayOptionsProps {
  day: LoadedDay;
  canExport: boolean;
  onDelete(): void;
}

/** The button over the map, and the sheet that it opens. */
export function DayOptions({ day, canExport, onDelete }: DayOptionsProps): ReactElement {
  const { t } = useTranslation();
  const exportDay = useGpxExport();
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="floating"
        label={t('journal.day.options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={t('journal.day.options')} onClose={() => setIsOpen(false)}>
        <CardGroup>
          {canExport && (
            <ListRow
              icon="document-outline"
              title={t('journal.day.exportGpx')}
              subtitle={t('journal.day.exportGpxHint')}
              onPress={() => closeAndRun(() => void exportDay(day))}
            />
          )}
          <ListRow
            icon="trash-outline"
            tone="error"
            title={t('journal.day.delete')}
            onPress={() => closeAndRun(onDelete)}
          />
        </CardGroup>
      </Sheet>
    </>
  );
}
