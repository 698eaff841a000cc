import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalPlan } from '../../hooks/rentals/useRentalPlan';
import { useRentalStateUpdate } from '../../hooks/rentals/useRentalStateUpdate';
import { Button, Sheet } from '../ui';
import { TripFields } from './TripFields';

export function TripSheet({ plan, onClose }: { plan: RentalPlan; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const updateRentalState = useRentalStateUpdate();
  return (
    <Sheet
      isVisible
      title={t('rentals.trip.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <TripFields
        today={plan.today}
        trip={plan.trip}
        onChange={(trip) => void updateRentalState(trip)}
      />
    </Sheet>
  );
}
