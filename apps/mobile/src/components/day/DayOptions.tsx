import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LoadedDay } from '../../services/journal';
import { CardGroup, IconButton, ListRow, Sheet } from '../ui';

interface DayOptionsProps {
  day: LoadedDay;
  canExport: boolean;
  onDelete(): void;
}

/** The button over the map, and the sheet that it opens. */
export function DayOptions({ onDelete }: DayOptionsProps): ReactElement {
  const { t } = useTranslation();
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
