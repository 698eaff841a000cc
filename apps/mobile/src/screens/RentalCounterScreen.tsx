import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CounterCard } from '../components/rentals/CounterCard';
import { MemberChips } from '../components/rentals/MemberChips';
import { EmptyState, Screen, ScrollContent, StackHeader } from '../components/ui';
import { useMemberSelection } from '../hooks/rentals/useMemberSelection';
import { useRentalPlan } from '../hooks/rentals/useRentalPlan';
import type { RootScreenProps } from '../navigation/routes';

export function RentalCounterScreen({
  navigation,
  route,
}: RootScreenProps<'RentalCounter'>): ReactElement {
  const { t } = useTranslation();
  const { resort, profileId } = route.params;
  const { party, trip } = useRentalPlan(resort);
  const selection = useMemberSelection(party, profileId);
  const { member } = selection;

  return (
    <Screen>
      <StackHeader title={t('rentals.counter.title')} subtitle={t('rentals.counter.subtitle')} />
      <ScrollContent>
        <MemberChips {...selection} />
        {member && member.advice.rentalItems.length > 0 ? (
          <CounterCard member={member} dayCount={trip.dayCount} />
        ) : (
          <EmptyState
            icon="checkmark-circle"
            tone="success"
            title={t('rentals.counter.nothingToRent')}
            message={t('rentals.counter.nothingToRentMessage')}
            action={{
              label: t('rentals.form.editTitle'),
              onPress: () =>
                navigation.navigate('RentalProfile', { resort, profileId: member?.profile.id }),
            }}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
