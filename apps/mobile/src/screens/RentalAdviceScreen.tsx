import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AdviceCard } from '../components/rentals/AdviceCard';
import { AdviceReasonList } from '../components/rentals/AdviceReasonList';
import { AvalancheNotice } from '../components/rentals/AvalancheNotice';
import { InvitationCard } from '../components/rentals/InvitationCard';
import { MemberChips } from '../components/rentals/MemberChips';
import {
  BottomBar,
  Button,
  IconButton,
  Screen,
  ScrollContent,
  SectionHeading,
  StackHeader,
  Text,
} from '../components/ui';
import { useMemberSelection } from '../hooks/rentals/useMemberSelection';
import { useRentalPlan } from '../hooks/rentals/useRentalPlan';
import type { RootScreenProps } from '../navigation/routes';

export function RentalAdviceScreen({
  navigation,
  route,
}: RootScreenProps<'RentalAdvice'>): ReactElement {
  const { t } = useTranslation();
  const { resort } = route.params;
  const { party, snowfall } = useRentalPlan(resort);
  const selection = useMemberSelection(party, route.params.profileId);
  const { member } = selection;

  // The last profile was deleted from this screen's Edit button.
  if (!member) {
    return (
      <Screen>
        <StackHeader title={t('rentals.advice.title')} subtitle={resort.name} />
        <ScrollContent>
          <InvitationCard
            actionLabel={t('rentals.invitation.action')}
            onPress={() => navigation.navigate('RentalProfile', { resort })}
          />
        </ScrollContent>
      </Screen>
    );
  }

  const params = { resort, profileId: member.profile.id };
  return (
    <Screen>
      <StackHeader title={t('rentals.advice.title')} subtitle={resort.name}>
        <IconButton
          icon="create-outline"
          variant="plain"
          label={t('rentals.advice.edit', { name: member.displayName })}
          onPress={() => navigation.navigate('RentalProfile', params)}
        />
      </StackHeader>
      <ScrollContent>
        <MemberChips {...selection} />
        <AdviceCard member={member} snowfall={snowfall} />
        {member.advice.needsAvalancheKit && <AvalancheNotice resortId={resort.id} />}
        <SectionHeading title={t('rentals.advice.reasonsTitle')} />
        <AdviceReasonList member={member} snowfall={snowfall} />
        <Text variant="secondary">{t('rentals.advice.limits')}</Text>
      </ScrollContent>
      <BottomBar>
        <Button
          icon="id-card-outline"
          label={t('rentals.advice.showCounterCard')}
          style={styles.action}
          onPress={() => navigation.navigate('RentalCounter', params)}
        />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flex: 1 } });
